import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { STARTER_DICTIONARY } from '@/testing/folders';

function lookup(args, input = '') {
    const command = [
        '--import=tsx',
        path.join(__dirname, 'main.ts'),
        '--dictionary',
        STARTER_DICTIONARY,
        ...args,
    ];
    const { stdout, stderr, status } = spawnSync(process.execPath, command, { input, encoding: 'utf8' });
    return { lines: stdout.split('\n').slice(0, -1), stderr, status };
}

test('--json answers every line, blank and Windows ones too', () => {
    const answers = lookup(['--json'], '\ufeffWater\r\n\r\nಮನೆಯಲ್ಲಿ\nrecieve').lines.map((line) =>
        JSON.parse(line),
    );
    expect(answers).toHaveLength(4);
    expect(answers[0].matches[0]).toBe('water');
    expect(answers[1]).toEqual({
        query: '',
        lang: 'en',
        matches: [],
        baseForms: [],
        romanized: [],
        near: [],
    });
    expect([answers[2].lang, answers[2].baseForms[0]]).toEqual(['kn', 'ಮನೆ']);
    expect(answers[3].near[0]).toBe('receive');
});

test('--entry gives the entry of the word itself, and null for a mere beginning', () => {
    const [hot, water, beginning] = lookup(['--json', '--entry'], 'hot\nನೀರು.\nwate\n').lines.map((line) =>
        JSON.parse(line),
    );
    expect(hot.antonyms).toContain('cold');
    expect(water).toMatchObject({ headword: 'ನೀರು', romanized: 'nīru', pos: 'noun', antonyms: [] });
    expect(water.meanings[0]).toBe('water');
    expect(beginning).toBeNull();
});

test('--list gives each headword with its frequency', () => {
    const { lines } = lookup(['--list', 'kn']);
    expect(lines.filter((line) => !/^[^\t]+\t\d+$/.test(line))).toEqual([]);
    expect(lines.map((line) => line.split('\t')[0])).toContain('ನೀರು');
});

test('a word is printed for people', () => {
    expect(lookup(['water']).lines.slice(0, 2)).toEqual(['water, noun', '  1. ನೀರು (nīru)']);
});

test('a wrong option gets a message and no output', () => {
    const { lines, stderr, status } = lookup(['--json', '--direction', 'up']);
    expect({ lines, status }).toEqual({ lines: [], status: 1 });
    expect(stderr).toContain('en_kn');
});
