// Speaks a word or a meaning.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useSpeak } from '@/hooks/use-speech';
import type { Lang } from '@/models/entry';

export function SpeakerButton({ text, lang }: { text: string; lang: Lang }): ReactElement {
    const { t } = useTranslation();
    const speak = useSpeak();
    return (
        <IconButton
            icon="volume-medium-outline"
            color="link"
            label={t('speech.speak', { text })}
            onPress={() => void speak(text, lang)}
        />
    );
}
