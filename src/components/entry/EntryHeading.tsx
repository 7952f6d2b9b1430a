// The top of Entry Detail: the word, how it reads, and what can be done with it.

import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpeakerButton } from '@/components/speech/SpeakerButton';
import { StarButton } from '@/components/study/StarButton';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { PartOfSpeechLabel } from '@/components/ui/PartOfSpeechLabel';
import type { EntryDetail } from '@/models/entry-detail';
import { showMessage } from '@/stores/messages';

function asPlainText({ headword, meanings }: EntryDetail): string {
    return [headword, ...meanings.map(({ order, gloss }) => `${order}. ${gloss}`)].join('\n');
}

export function EntryHeading({ entry }: { entry: EntryDetail }): ReactElement {
    const { t } = useTranslation();

    async function copy(): Promise<void> {
        const copied = await setStringAsync(asPlainText(entry)).catch(() => false);
        showMessage(t(copied ? 'entry.copied' : 'entry.copyFailed'));
    }

    return (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <View className="ml-1 shrink">
                <AppText role="heading" aria-level={2} size="display" face="bold" selectable>
                    {entry.headword}
                </AppText>
                <View className="flex-row flex-wrap items-baseline gap-x-2">
                    {entry.romanized ? (
                        <AppText size="word" tone="quiet" className="shrink" selectable>
                            {entry.romanized}
                        </AppText>
                    ) : null}
                    {entry.pos ? <PartOfSpeechLabel pos={entry.pos} /> : null}
                </View>
            </View>
            <View className="ml-auto flex-row rounded-full bg-panel px-1">
                <SpeakerButton text={entry.headword} lang={entry.lang} />
                <StarButton entry={entry} />
                <IconButton icon="copy-outline" label={t('entry.copy')} onPress={() => void copy()} />
            </View>
        </View>
    );
}
