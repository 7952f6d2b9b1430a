/** @jest-environment node */

import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHostedTransliteration } from './transliteration-hosted';

// expo/fetch is native on phones. Node's own stands in for it, over a real socket.
jest.mock('expo/fetch', () => ({
    fetch: (...args) => require('node:vm').runInThisContext('fetch')(...args),
}));

let server;
let requested;
let reply;

beforeAll(async () => {
    server = createServer((request, response) => {
        requested.push(request.url);
        reply(response);
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
});
beforeEach(() => {
    requested = [];
});
afterAll(() => server.close().closeAllConnections());

function transliterate(word) {
    const urlTemplate = `http://127.0.0.1:${server.address().port}/t?text={word}&to=kn`;
    return createHostedTransliteration({ urlTemplate, candidatesPath: 'result.0' }).transliterate(word);
}

test('only the word is sent, encoded, and up to five different candidates come back', async () => {
    reply = (response) =>
        response.end(JSON.stringify({ result: [['ಅ', 'ಅ', 'a', 'ಆ', 'ಇ', 'ಈ', 'ಉ', 'ಊ']] }));
    expect(await transliterate('nī&to=x $&#')).toEqual(['ಅ', 'ಆ', 'ಇ', 'ಈ', 'ಉ']);
    expect(requested).toEqual(['/t?text=n%C4%AB%26to%3Dx%20%24%26%23&to=kn']);
});

const GOOD = JSON.stringify({ result: [['ಮನೆ']] });

test.each([
    ['a refusal', (response) => response.writeHead(429).end(GOOD)],
    ['a redirect', (response) => response.writeHead(302, { location: '/elsewhere' }).end()],
    ['a dropped connection', (response) => response.destroy()],
    ['a reply that is not JSON', (response) => response.end('<html>')],
    ['a reply of another shape', (response) => response.end('{"result":[[1,2]]}')],
    ['an oversized reply', (response) => response.end(GOOD + ' '.repeat(100_000))],
    ['a stall', (response) => response.write('{')],
])('%s gives no candidates', async (_, answer) => {
    reply = answer;
    expect(await transliterate('mane')).toEqual([]);
    expect(requested).toHaveLength(1);
});

test.each([
    'http://provider.example/t?text={word}',
    'http://localhost.example/t?text={word}',
    'https://{word}.example/t',
    'https://provider.example/t',
])('the address %s is refused before anything is sent', (urlTemplate) => {
    expect(() => createHostedTransliteration({ urlTemplate, candidatesPath: '' })).toThrow('https address');
});
