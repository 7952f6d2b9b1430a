// The bundled fonts, and which one draws a given text.

import { NotoSansKannada_400Regular } from '@expo-google-fonts/noto-sans-kannada/400Regular';
import { NotoSansKannada_700Bold } from '@expo-google-fonts/noto-sans-kannada/700Bold';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_400Regular_Italic } from '@expo-google-fonts/noto-sans/400Regular_Italic';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Platform, type TextStyle } from 'react-native';

import { hasKannada } from '@/language/kannada-script';

export const FONT_FILES = {
    NotoSans_400Regular,
    NotoSans_400Regular_Italic,
    NotoSans_700Bold,
    NotoSansKannada_400Regular,
    NotoSansKannada_700Bold,
    ...Ionicons.font,
};

export type FontFace = 'regular' | 'bold' | 'italic';

/** A phone takes one family, and finds missing letters in its own fonts. A browser takes a list. */
function stack(first: string, second: string): TextStyle {
    return { fontFamily: Platform.OS === 'web' ? `${first}, ${second}, sans-serif` : first };
}

const LATIN: Record<FontFace, TextStyle> = {
    regular: stack('NotoSans_400Regular', 'NotoSansKannada_400Regular'),
    bold: stack('NotoSans_700Bold', 'NotoSansKannada_700Bold'),
    italic: stack('NotoSans_400Regular_Italic', 'NotoSansKannada_400Regular'),
};

const KANNADA_REGULAR = stack('NotoSansKannada_400Regular', 'NotoSans_400Regular');
const KANNADA: Record<FontFace, TextStyle> = {
    regular: KANNADA_REGULAR,
    bold: stack('NotoSansKannada_700Bold', 'NotoSans_700Bold'),
    italic: KANNADA_REGULAR,
};

/**
 * Noto Sans Kannada has plain Latin letters but not ṁ, ḷ or ṣ, so it draws only text that holds Kannada.
 * Never add a `fontWeight`: Android would look for a file of that weight and fall back to its own font.
 */
export function fontFor(text: string, face: FontFace = 'regular'): TextStyle {
    return hasKannada(text) ? KANNADA[face] : LATIN[face];
}
