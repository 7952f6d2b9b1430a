import { appendFileSync, existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { newTestFolder } from '@/testing/folders';

import { openNodeDatabase } from '../support/node-database';
import { buildDictionary } from './build';
import { digest } from './digest';
import { locateSources, readSourceList } from './sources/locate';

const SOURCES = {
    'alar/chunk.json': JSON.stringify({ ಮರ: [{ type: 'noun', defs: ['a tall woody plant; a tree.'] }] }),
    'padakanaja/01.csv': 'ಅರ್ಥ (Kannada Meaning),ಪದ (English Word)\nಸೇತುವೆ,Bridge\n',
    'symspell-en/counts.txt': '\uFEFFtree 30\r\nhot 20\r\n',
    'leipzig-kn/counts.txt.gz': gzipSync('ಮರ 5\nಸೇತುವೆ 2\n'),
};

let root, server, served, requests, places, lines;

function write(path, content) {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), content);
}

function build(settings = {}) {
    lines = [];
    return buildDictionary(
        { kind: 'best', glossaries: true, ifStale: false, outDir: join(root, 'out'), ...settings },
        { dataDir: join(root, 'data'), places, report: (line) => lines.push(line) },
    );
}

const locate = (chosenDir) =>
    locateSources(readSourceList(join(root, 'data')), { ...places, chosenDir }, () => {});
const manifest = () => JSON.parse(readFileSync(join(root, 'out/manifest.json'), 'utf8'));
const copySources = (folder) =>
    Object.entries(SOURCES).forEach(([file, bytes]) => write(`${folder}/${file}`, bytes));

beforeEach(async () => {
    root = newTestFolder();
    const list = Object.entries(SOURCES).map(
        ([file, bytes]) => `${file}\tmaker/data\tabc\tಪದ ಕೋಶ/${file}\t${digest(bytes)}\n`,
    );
    write('data/sources.tsv', `file\trepository\tcommit\tpath\tsha256\n${list.join('')}`);
    write('data/vulgar.txt', '');
    write('data/core/en/a.tsv', 'hot\tadjective\tಬಿಸಿ\ncold\tadjective\tತಂಪು\nwater\tnoun\tನೀರು\n');

    served = { ...SOURCES };
    requests = 0;
    server = createServer((request, response) => {
        requests += 1;
        const bytes = served[decodeURIComponent(request.url).replace('/maker/data/abc/ಪದ ಕೋಶ/', '')];
        response.writeHead(bytes ? 200 : 404, { connection: 'close' }).end(bytes);
    });
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    places = {
        sharedDir: join(root, 'shared'),
        cacheDir: join(root, 'cache'),
        host: `http://127.0.0.1:${server.address().port}`,
    };
});

afterEach(() => new Promise((resolve) => server.close(resolve)));

describe('finding the sources', () => {
    it('prefers the chosen folder, then the shared one, and downloads nothing', async () => {
        copySources('chosen');
        copySources('shared');
        expect(await locate(join(root, 'chosen'))).toBe(join(root, 'chosen'));
        expect(await locate()).toBe(places.sharedDir);
        expect(requests).toBe(0);
    });

    it('downloads each file once, and again only if the cached copy is damaged', async () => {
        await locate();
        await locate();
        expect(requests).toBe(4);
        write('cache/alar/chunk.json', '{');
        await locate();
        expect(requests).toBe(5);
        expect(readFileSync(join(root, 'cache/alar/chunk.json'), 'utf8')).toBe(SOURCES['alar/chunk.json']);
    });

    it('names a local file that is changed or missing', async () => {
        copySources('shared');
        write('shared/padakanaja/01.csv', 'changed');
        await expect(build()).rejects.toThrow('01.csv has the wrong checksum');
        rmSync(join(root, 'shared/alar/chunk.json'));
        await expect(build()).rejects.toThrow('chunk.json is missing');
    });

    it('names a wrong download, keeps none of it, and does not fall back to the starter', async () => {
        served['alar/chunk.json'] = '{}';
        await expect(build()).rejects.toThrow(/alar\/chunk.json.*wrong checksum/);
        expect(existsSync(join(root, 'cache/alar/chunk.json'))).toBe(false);
    });
});

describe('the build', () => {
    it('writes linked entries, antonyms, romanization and a manifest that describes the file', async () => {
        await build();
        const path = join(root, 'out/dictionary.db');
        const db = openNodeDatabase(path);
        const meanings = await db.getAllAsync(
            `SELECT word.headword, target.romanized FROM Entry word JOIN Sense ON entryId = word.id
             JOIN Entry target ON target.id = targetEntryId WHERE word.headword IN ('water', 'tree', 'bridge') ORDER BY 1`,
            [],
        );
        const antonyms = await db.getAllAsync(
            `SELECT word.headword, other.headword AS antonym FROM Antonym JOIN Entry word ON word.id = entryId
             JOIN Entry other ON other.id = antonymEntryId ORDER BY 1`,
            [],
        );
        await db.closeAsync();
        expect(meanings.map(Object.values)).toEqual([
            ['bridge', 'sētuve'],
            ['tree', 'mara'],
            ['water', 'nīru'],
        ]);
        expect(antonyms.map(Object.values)).toEqual([
            ['cold', 'hot'],
            ['hot', 'cold'],
        ]);
        expect(manifest()).toMatchObject({
            version: digest(readFileSync(path)),
            kind: 'full',
            glossaries: true,
            headwords: { en: 5, kn: 5 },
        });
    });

    it('neither fetches nor uses the glossaries when they are excluded', async () => {
        await build({ glossaries: false });
        expect(requests).toBe(3);
        expect(manifest()).toMatchObject({ glossaries: false, headwords: { en: 4, kn: 4 } });
    });

    it('falls back to the starter and says so, unless the full dictionary is needed', async () => {
        served = {};
        await expect(build({ kind: 'full' })).rejects.toThrow('Could not download');
        await build();
        expect(manifest().kind).toBe('starter');
        expect(lines.at(-1)).toContain('STARTER');
    });

    it('skips a current dictionary, and rebuilds a damaged one to the same bytes', async () => {
        await build({ ifStale: true });
        const { version } = manifest();
        await build({ ifStale: true });
        expect(lines).toEqual(['The dictionary is up to date.']);
        write('out/dictionary.db', 'half a file');
        await build({ ifStale: true });
        expect(digest(readFileSync(join(root, 'out/dictionary.db')))).toBe(version);
    });

    it('rebuilds when the core list changes, and keeps the old dictionary if a line is malformed', async () => {
        await build({ kind: 'starter' });
        const { version } = manifest();
        appendFileSync(join(root, 'data/core/en/a.tsv'), 'milk\tnuon\tಹಾಲು\n');
        await expect(build({ kind: 'starter', ifStale: true })).rejects.toThrow('a.tsv:4');
        expect(digest(readFileSync(join(root, 'out/dictionary.db')))).toBe(version);
    });

    it.each(['milk noun ಹಾಲು', 'milk\tnoun\thaalu', 'milk\tnoun\tಹಾಲು,', 'ಹಾಲು\tnoun\tmilk'])(
        'stops at the core line %j, naming its file and number',
        async (line) => {
            write('data/core/en/m.tsv', `# a comment\n${line}\n`);
            await expect(build({ kind: 'starter' })).rejects.toThrow('m.tsv:2');
        },
    );
});
