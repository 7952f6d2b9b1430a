// The transliteration endpoint that the owner configures. See docs/services.md.

export interface Endpoint {
    /** Holds `{word}` in its path or query. */
    urlTemplate: string;
    /** The keys and indexes that lead to the list in the reply, as in `1.0.1`. Empty if the reply is the list. */
    candidatesPath: string;
}

const URL_TEMPLATE =
    /^(https:\/\/[^/?#{]+|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?)[/?][^#]*\{word\}/;

/** Throws if the address is not one that a word may be sent to. */
export function assertSafeAddress(urlTemplate: string): void {
    if (!URL_TEMPLATE.test(urlTemplate)) {
        throw new Error(
            'EXPO_PUBLIC_TRANSLITERATION_URL must be an https address with {word} in its path or query.',
        );
    }
}
