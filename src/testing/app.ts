// Runs the whole app in a test. Timers are fake from the launch on.

import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { killProcess } from './device';
import { resetStores } from './stand-ins/zustand';

export type RunningApp = ReturnType<typeof renderRouter>;

/** Opens the app at `url`, and waits for its first screen to load. */
export async function launchApp(url = '/'): Promise<RunningApp> {
    const app = renderRouter('src/app', { initialUrl: url });
    await passTime();
    return app;
}

/** Kills the app, with no chance to save, and opens it again on the same files and settings. */
export async function relaunchApp(url = '/'): Promise<RunningApp> {
    killProcess();
    screen.unmount();
    jest.clearAllTimers();
    resetStores();
    return launchApp(url);
}

/** Lets `ms` go by, and waits for the queries and renders that follow. */
export async function passTime(ms = 0): Promise<void> {
    await act(() => jest.advanceTimersByTimeAsync(ms));
    // React holds effects back until an act ends, and each one may start another query.
    for (let round = 0; round < 4; round++) {
        await act(() => jest.advanceTimersByTimeAsync(0));
    }
}

export async function press(element: typeof screen.root): Promise<void> {
    fireEvent.press(element);
    await passTime();
}

/** Presses the control with that accessible name. */
export function tap(name: string | RegExp, role = 'button'): Promise<void> {
    return press(screen.getByRole(role, { name }));
}
