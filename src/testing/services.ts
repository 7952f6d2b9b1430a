// The local versions of the services, which every test of the app runs on.

import { searcherFor } from '@/search/searcher';
import { createLocalAds } from '@/services/ads-local';
import { createLocalBilling } from '@/services/billing-local';
import type { Services } from '@/services/choose-services';
import { deviceSharing } from '@/services/sharing';
import { createLocalSpeech } from '@/services/speech-local';
import { createLocalTransliteration, type TransliterationFault } from '@/services/transliteration-local';
import type { SqlDatabase } from '@/storage/sql-database';

function freshServices() {
    return {
        speech: createLocalSpeech(),
        ads: createLocalAds(),
        billing: createLocalBilling(),
        transliterationFault: undefined as TransliterationFault | undefined,
    };
}

/** New for each test, and kept over a relaunch, as the phone's engine and the store are. */
export const localServices = freshServices();

export function resetServices(): void {
    Object.assign(localServices, freshServices());
}

export function chooseServices(db: SqlDatabase): Services {
    const { speech, ads, billing } = localServices;
    const fault = () => localServices.transliterationFault;
    const transliteration = createLocalTransliteration(searcherFor(db), fault);
    return { speech, ads, billing, transliteration, sharing: deviceSharing };
}
