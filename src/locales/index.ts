// Starts i18next with every feature's text. Keys are `<feature>.<key>`, and the type checker knows them.

import { use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Lang } from '@/models/entry';

import * as common from './common';
import * as diary from './diary';
import * as entry from './entry';
import * as pro from './pro';
import * as quiz from './quiz';
import * as search from './search';
import * as settings from './settings';
import * as speech from './speech';
import * as startup from './startup';
import * as study from './study';

const FEATURES = { common, diary, entry, pro, quiz, search, settings, speech, startup, study };

type InterfaceText = { [Name in keyof typeof FEATURES]: (typeof FEATURES)[Name]['en'] };

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: InterfaceText };
    }
}

function textIn(lang: Lang): Record<string, object> {
    return Object.fromEntries(Object.entries(FEATURES).map(([name, feature]) => [name, feature[lang]]));
}

// Hermes has no Intl.PluralRules. i18next then uses `_one` for 1 and `_other` for the rest, which suits both languages.
void addPlugin(initReactI18next).init({
    resources: { en: { translation: textIn('en') }, kn: { translation: textIn('kn') } },
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    // React escapes what it draws. A user's words are never read as keys or placeholders.
    interpolation: { escapeValue: false, skipOnVariables: true },
});
