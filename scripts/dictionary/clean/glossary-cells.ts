// Splits a glossary's two cells into plain English headwords and plain Kannada meanings.

import { countWords, isWellFormed, tidyKannada } from './kannada-text';

const MAX_TERM_WORDS = 4;
/** Longer Kannada is a paragraph of explanation. */
const MAX_MEANING_WORDS = 8;
const NOTE = /\([^()]*(?:\)|$)|\[[^\]]*\]/g;
/** A full stop after a whole word, which starts an explanation. Those of ಕಿ.ಮೀ. and "1." don't. */
const EXPLANATION = /(?<=[\u0C80-\u0CE3\u200C]{5})\s?\.\s[^]*/;
const SEPARATOR = /[;,:]|[\d೧-೯]+\s*[.):]|\s\d\s|\s[-–]\s.*/;
/** "or", which offers two words inside one phrase just as a slash does. */
const OR = /\s*\/\s*| (?:ಯಾ|ಅಥವಾ) /;
const ENGLISH_TERM = /^[a-z]+(?:(?:[ -]|'s? ?)[a-z]+)*$/i;

/** The English words of a cell. `areSynonyms` tells "Ovum, ova" from an index's "Forest, reserved". */
export function splitEnglishCell(cell: string, areSynonyms: (a: string, b: string) => boolean): string[] {
    const text = cell
        .normalize('NFD')
        .replace(/[\p{M}\p{Cf}]/gu, '')
        .replace(/[’‘`]/g, "'")
        .replace(/(?<=[a-z]) ?\([a-z]{1,2}\) ?(?=[a-z])/g, '') // Bacter (i) oid
        .replace(NOTE, ' ')
        .replace(/\s*[-–]\s*/g, '-')
        .replace(/\s+/g, ' ')
        .replace(/[\s.:?-]+$/, '');
    return text
        .split(';')
        .flatMap((part) => readCommas(part, areSynonyms))
        .flatMap((term) => expandAlternatives(term.split(/\s*\/\s*/)))
        .filter((term) => ENGLISH_TERM.test(term) && countWords(term) <= MAX_TERM_WORDS);
}

function readCommas(text: string, areSynonyms: (a: string, b: string) => boolean): string[] {
    const parts = text
        .split(',')
        .map((part) => part.trim())
        .filter((part) => part !== '');
    if (parts.length !== 2 || areSynonyms(parts[0], parts[1])) {
        return parts;
    }
    return parts[1].toLowerCase() === 'to' ? [parts[0]] : [`${parts[1]} ${parts[0]}`];
}

/** The Kannada meanings of a cell, in its order, without notes and explanations. */
export function splitKannadaCell(cell: string, englishWords: number): string[] {
    const meanings = tidyKannada(cell.replace(NOTE, ' ').replace(NOTE, ' '))
        .replace(EXPLANATION, '')
        .split(SEPARATOR)
        .map((part) => part.replace(/^[\s.-]+|[\s.?!-]+$/g, '').replace(/ (?=ಗಳು$)/, ''))
        .flatMap((part) => readAlternatives(part.split(OR), englishWords));
    return [...new Set(meanings)].filter(
        (meaning) => isWellFormed(meaning) && countWords(meaning) <= MAX_MEANING_WORDS,
    );
}

/** For a one-word headword, "ನಿರ್ಣಯ / ಅಂತಿಮ ತೀರ್ಪು" is more likely two meanings than one phrase twice. */
function readAlternatives(parts: string[], englishWords: number): string[] {
    return englishWords === 1 && countWords(parts[0]) === 1 ? parts : expandAlternatives(parts);
}

/** "lethal/deadly gene" is two phrases that share a word; "crop year/harvest season" is two whole ones. */
function expandAlternatives(parts: string[]): string[] {
    const first = parts[0].split(' ');
    const last = parts[parts.length - 1].split(' ');
    if (parts.length === 1 || (first.length > 1 && last.length > 1)) {
        return parts.length === 2 && first.length !== last.length ? [] : parts;
    }
    const choices = [first[first.length - 1], ...parts.slice(1, -1), last[0]];
    return choices.map((choice) => [...first.slice(0, -1), choice, ...last.slice(1)].join(' '));
}
