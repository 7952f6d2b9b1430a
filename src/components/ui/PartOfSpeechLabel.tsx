// A part of speech: small, italic, and in its own colour.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartOfSpeech } from '@/models/entry';

import { AppText, type TextTone } from './AppText';

const TONES: Partial<Record<PartOfSpeech, TextTone>> = {
    noun: 'link',
    verb: 'success',
    adjective: 'amber',
    adverb: 'purple',
};

export function PartOfSpeechLabel({ pos }: { pos: PartOfSpeech }): ReactElement {
    const { t } = useTranslation();
    return (
        <AppText size="small" face="italic" tone={TONES[pos] ?? 'quiet'}>
            {t(`common.pos.${pos}`)}
        </AppText>
    );
}
