/* The class names that NativeWind offers. Colour values are in src/styles/palette.ts. */

@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/preflight.css' layer(base);
@import 'tailwindcss/utilities.css' source('./src');
@import 'nativewind/theme';

/* Phones would take a rem as 14. A browser keeps its own, so that text follows the reader's size. */
@media native {
    :root {
        font-size: 16px;
    }
}

@theme inline {
    /* In points, so that larger text does not also widen the margins. */
    --spacing: 4px;
    --radius-field: 8px;
    --radius-card: 10px;

    /* ThemeProvider sets each of these variables from the palette in use. */
    --color-*: initial;
    --color-page: var(--page);
    --color-panel: var(--panel);
    --color-field: var(--field);
    --color-line: var(--line);
    --color-outline: var(--outline);
    --color-ink: var(--ink);
    --color-quiet: var(--quiet);
    --color-brand: var(--brand);
    --color-link: var(--link);
    --color-fill: var(--fill);
    --color-onfill: var(--onfill);
    --color-tint: var(--tint);
    --color-gold: var(--gold);
    --color-danger: var(--danger);
    --color-dangertint: var(--dangertint);
    --color-success: var(--success);
    --color-successtint: var(--successtint);
    --color-amber: var(--amber);
    --color-purple: var(--purple);
}

/*
 * Kannada hangs consonants below the line (ಲಕ್ಷ್ಮಿ, ರಾಷ್ಟ್ರ), so every size has tall lines.
 * On phones react-native-css drops a line height unless it comes through var().
 */
@utility type-display {
    font-size: 1.875rem;
    line-height: var(--tall, 1.6);
}
@utility type-title {
    font-size: 1.25rem;
    line-height: var(--tall, 1.6);
}
@utility type-word {
    font-size: 1.0625rem;
    line-height: var(--tall, 1.6);
}
@utility type-body {
    font-size: 0.9375rem;
    line-height: var(--tall, 1.6);
}
@utility type-small {
    font-size: 0.8125rem;
    line-height: var(--tall, 1.6);
}

/* Noto Sans Kannada sets its letters high in the line. This lowers them, in a box of the same height. */
@utility lowered {
    margin-top: 0.1875rem;
    margin-bottom: -0.1875rem;
}
