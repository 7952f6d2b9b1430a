// Transliteration by the endpoint that the owner configures. See docs/services.md.

// React Native's own fetch follows every redirect, and cannot stop reading a reply halfway.
import { fetch } from 'expo/fetch';
import { z } from 'zod';

import { hasKannada } from '@/language/kannada-script';
import { assertSafeAddress, type Endpoint } from '@/models/endpoint';
import { MAX_QUERY_LENGTH } from '@/models/suggestions';

import { type Transliteration, withLimits } from './transliteration';

const MAX_REPLY_BYTES = 64 * 1024;
const CANDIDATES = z.array(z.string().trim().max(MAX_QUERY_LENGTH));

async function readText(body: ReadableStream<Uint8Array>): Promise<string> {
    const reader = body.getReader();
    const bytes = new Uint8Array(MAX_REPLY_BYTES);
    let length = 0;
    for (let part = await reader.read(); !part.done; part = await reader.read()) {
        // Throws once the reply outgrows the buffer.
        bytes.set(part.value, length);
        length += part.value.length;
    }
    return new TextDecoder().decode(bytes.subarray(0, length));
}

/** Throws if the address is not one that a word may be sent to. */
export function createHostedTransliteration({ urlTemplate, candidatesPath }: Endpoint): Transliteration {
    assertSafeAddress(urlTemplate);
    const steps = candidatesPath.split('.').filter(Boolean);

    return withLimits(async (latinWord, signal) => {
        const url = urlTemplate.replaceAll('{word}', encodeURIComponent(latinWord));
        // A redirect could lead away from HTTPS.
        const response = await fetch(url, { signal, redirect: 'error', credentials: 'omit' });
        if (!response.ok || !response.body) {
            throw new Error(`The endpoint answered ${response.status}.`);
        }
        const reply = JSON.parse(await readText(response.body));
        return CANDIDATES.parse(steps.reduce((value, step) => value[step], reply)).filter(hasKannada);
    });
}
