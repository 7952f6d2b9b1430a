import { readFileSync } from 'node:fs';

import { hex as contrast } from 'wcag-contrast';

import { PALETTES } from './palette';

const TEXTS = ['ink', 'quiet', 'link', 'danger', 'success', 'amber', 'purple'];
const GROUNDS = ['page', 'panel', 'field', 'tint', 'dangertint', 'successtint'];
const PAIRS = [...TEXTS.flatMap((text) => GROUNDS.map((ground) => [text, ground])), ['onfill', 'fill']];

test.each(Object.entries(PALETTES))(
    'in the %s theme, text has a contrast of 4.5 on every ground',
    (_name, colors) => {
        expect(PAIRS.filter(([text, ground]) => contrast(colors[text], colors[ground]) < 4.5)).toEqual([]);
    },
);

test('every colour role has its class, and no class lacks a colour', () => {
    const classes = [...readFileSync('global.css', 'utf8').matchAll(/--color-(\w+): var\(--\1\)/g)];

    expect(classes.map(([, role]) => role).sort()).toEqual(Object.keys(PALETTES.light).sort());
});
