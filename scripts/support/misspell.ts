// Seeded, synthetic misspellings. They know nothing of the costs that search ranks by.

import { randomLcg } from 'd3-random';

import type { Lang } from '@/models/entry';
import type { Random } from '@/study/draw';

const ALPHABETS: Record<Lang, string[]> = {
    en: [...'abcdefghijklmnopqrstuvwxyz'],
    kn: [...'ಅಆಇಈಉಊಎಏಐಒಓಔಕಖಗಘಚಛಜಝಟಠಡಢಣತಥದಧನಪಫಬಭಮಯರಲವಶಷಸಹಳಾಿೀುೂೃೆೇೈೊೋೌ್ಂ'],
};

const CONFUSED = 'ಕಖ ಗಘ ಚಛ ಜಝ ಟಠ ಡಢ ತಥ ದಧ ಪಫ ಬಭ ಿೀ ುೂ ೆೇ ೊೋ ಅಆ ಇಈ ಉಊ ಎಏ ಒಓ ಲಳ ನಣ ಸಶಷ'.split(' ');

/** The same `seed`, a whole number, gives the same series. */
export function seededRandom(seed: number): Random {
    return randomLcg(seed);
}

/** One of `items`, each as likely as another. */
export function pick<Item>(items: readonly Item[], random: Random): Item {
    return items[Math.floor(random() * items.length)];
}

/** One typing slip, anywhere: a letter dropped, added, changed or swapped. */
export function withTypingSlip(word: string, lang: Lang, random: Random): string {
    const at = Math.floor(random() * word.length);
    const [before, letter, after] = [word.slice(0, at), word[at], word.slice(at + 1)];
    const stray = pick(ALPHABETS[lang], random);
    const swapped = before + after.slice(0, 1) + letter + after.slice(1);
    return pick([before + after, before + stray + letter + after, before + stray + after, swapped], random);
}

/** One confusion of Kannada sounds: aspiration, vowel length, ಲ/ಳ, ನ/ಣ, ಸ/ಶ/ಷ or doubling. */
export function withSoundConfusion(word: string, random: Random): string {
    const variants = [...word].flatMap((letter, at) => {
        const others = [...(CONFUSED.find((group) => group.includes(letter)) ?? '')].filter(
            (x) => x !== letter,
        );
        const changed = others.map((other) => word.slice(0, at) + other + word.slice(at + 1));
        if (letter === 'ಾ') {
            changed.push(word.slice(0, at) + word.slice(at + 1));
        }
        if (word.startsWith(`${letter}್${letter}`, at)) {
            changed.push(word.slice(0, at) + word.slice(at + 2));
        }
        return changed;
    });
    return pick(variants, random) ?? word;
}
