// The one place that chooses each service's version. See docs/services.md.
// app.config.js stops the store variant while this file imports the local ads or billing.

import { searcherFor } from '@/search/searcher';
import type { SqlDatabase } from '@/storage/sql-database';

import type { AdSlot } from './ads';
import { createLocalAds } from './ads-local';
import type { Billing } from './billing';
import { createLocalBilling } from './billing-local';
import { deviceSharing, type Sharing } from './sharing';
import type { SpeechService } from './speech';
import { deviceSpeech } from './speech-device';
import type { Transliteration } from './transliteration';
import { createHostedTransliteration } from './transliteration-hosted';
import { createLocalTransliteration } from './transliteration-local';

export interface Services {
    speech: SpeechService;
    transliteration: Transliteration;
    ads: AdSlot;
    billing: Billing;
    sharing: Sharing;
}

export function chooseServices(db: SqlDatabase): Services {
    const urlTemplate = process.env.EXPO_PUBLIC_TRANSLITERATION_URL;
    const candidatesPath = process.env.EXPO_PUBLIC_TRANSLITERATION_CANDIDATES ?? '';
    return {
        speech: deviceSpeech,
        transliteration: urlTemplate
            ? createHostedTransliteration({ urlTemplate, candidatesPath })
            : createLocalTransliteration(searcherFor(db)),
        ads: createLocalAds(),
        billing: createLocalBilling(),
        sharing: deviceSharing,
    };
}
