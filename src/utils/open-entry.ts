// The one way to a word's Entry Detail.

import { router } from 'expo-router';

import type { WordKey } from '@/models/entry';

export function openEntry({ lang, normalized }: WordKey): void {
    router.push({ pathname: '/entry', params: { lang, word: normalized } });
}
