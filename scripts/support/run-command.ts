// How every script ends: a failure is one message and a non-zero exit code, without a stack.

/** Runs a script's `main`. */
export function runCommand(main: () => Promise<void>): void {
    main().catch((error: Error) => {
        console.error(error.message);
        process.exitCode = 1;
    });
}
