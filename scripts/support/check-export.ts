// Checks that an export holds the dictionary and the app's fonts, and no other font.

import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import type { DictionaryManifest } from '@/models/dictionary-manifest';

import { digest } from '../dictionary/digest';

/** The files of `FONT_FILES` in src/styles/fonts.ts, which only Metro can import. */
export const FONTS = [
    '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
    '@expo-google-fonts/noto-sans/400Regular_Italic/NotoSans_400Regular_Italic.ttf',
    '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf',
    '@expo-google-fonts/noto-sans-kannada/400Regular/NotoSansKannada_400Regular.ttf',
    '@expo-google-fonts/noto-sans-kannada/700Bold/NotoSansKannada_700Bold.ttf',
    '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
];

/** TrueType, OpenType, a collection, WOFF and WOFF2. */
const FONT_SIGNATURES = ['\0\x01\0\0', 'OTTO', 'ttcf', 'wOFF', 'wOF2'];

/** Goes by content, since a phone's export names each asset by its hash, with no extension. */
export function findExportFaults(folder: string, manifest: DictionaryManifest): string[] {
    const missing = new Map([
        [manifest.version, 'the dictionary'],
        ...FONTS.map((font) => [digest(readFileSync(require.resolve(font))), font] as const),
    ]);
    const unusedFonts: string[] = [];

    for (const entry of readdirSync(folder, { recursive: true, withFileTypes: true })) {
        if (!entry.isFile()) {
            continue;
        }
        const path = join(entry.parentPath, entry.name);
        const bytes = readFileSync(path);
        if (!missing.delete(digest(bytes)) && FONT_SIGNATURES.includes(bytes.toString('latin1', 0, 4))) {
            unusedFonts.push(relative(folder, path));
        }
    }
    return [
        ...[...missing.values()].map((name) => `It lacks ${name}.`),
        ...unusedFonts.map((path) => `It holds a font that the app does not use: ${path}`),
    ];
}
