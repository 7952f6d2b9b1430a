// The user's choices: what each may be, and its default.

import { z } from 'zod';

import { LANGUAGES } from './entry';
import { SEARCH_DIRECTIONS } from './suggestions';

export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 1.5;

/** A missing or unreadable value becomes its default, and leaves the others alone. */
export const SETTINGS_SCHEMA = z.object({
    speechRate: z.number().min(MIN_SPEECH_RATE).max(MAX_SPEECH_RATE).catch(1),
    voiceEn: z.string().nullable().catch(null),
    voiceKn: z.string().nullable().catch(null),
    defaultDirection: z.enum(SEARCH_DIRECTIONS).catch('auto'),
    uiLang: z.enum(LANGUAGES).catch('en'),
    theme: z.enum(['system', 'light', 'dark']).catch('system'),
});

export type Settings = z.infer<typeof SETTINGS_SCHEMA>;
export type Lighting = Exclude<Settings['theme'], 'system'>;

export const DEFAULT_SETTINGS: Settings = SETTINGS_SCHEMA.parse({});
