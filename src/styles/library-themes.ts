// The palette and fonts, in the shapes that Paper and React Navigation take.

import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Lighting } from '@/models/settings';

import { fontFor } from './fonts';
import { PALETTES } from './palette';

const PAPER_FONTS = configureFonts({
    config: { fontFamily: fontFor('').fontFamily, fontWeight: 'normal', letterSpacing: 0 },
});

export function paperTheme(scheme: Lighting): MD3Theme {
    const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
    const colors = PALETTES[scheme];
    const opposite = PALETTES[scheme === 'dark' ? 'light' : 'dark'];
    return {
        ...base,
        fonts: PAPER_FONTS,
        colors: {
            ...base.colors,
            primary: colors.link,
            onPrimary: colors.page,
            primaryContainer: colors.fill,
            onPrimaryContainer: colors.onfill,
            secondaryContainer: colors.tint,
            onSecondaryContainer: colors.ink,
            background: colors.page,
            onBackground: colors.ink,
            surface: colors.panel,
            onSurface: colors.ink,
            surfaceVariant: colors.line,
            onSurfaceVariant: colors.quiet,
            outline: colors.outline,
            outlineVariant: colors.line,
            error: colors.danger,
            inverseSurface: opposite.field,
            inverseOnSurface: opposite.ink,
            inversePrimary: opposite.link,
        },
    };
}

export function navigationTheme(scheme: Lighting): Theme {
    const colors = PALETTES[scheme];
    return {
        dark: scheme === 'dark',
        fonts: DefaultTheme.fonts,
        colors: {
            primary: colors.link,
            background: colors.page,
            card: colors.page,
            text: colors.ink,
            border: colors.line,
            notification: colors.danger,
        },
    };
}
