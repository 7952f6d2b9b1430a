// One numbered meaning. It opens its own entry, where it has one.

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SpeakerButton } from '@/components/speech/SpeakerButton';
import { AppText } from '@/components/ui/AppText';
import { PartOfSpeechLabel } from '@/components/ui/PartOfSpeechLabel';
import { Tappable } from '@/components/ui/Tappable';
import { normalizeText } from '@/language/normalize';
import { otherLanguage, type Entry } from '@/models/entry';
import type { Meaning } from '@/models/entry-detail';
import { openEntry } from '@/utils/open-entry';

const TEXT_BOX = 'flex-1 flex-row items-baseline gap-2 py-2.5 pl-3.5';

export function MeaningRow({ meaning, entry }: { meaning: Meaning; entry: Entry }): ReactElement {
    const { order, gloss, romanized, pos, target } = meaning;
    // A word is itself the link. A definition stays in ink, and names the word that it leads to.
    const isWord = target?.normalized === normalizeText(gloss);
    const text = (
        <>
            <AppText size="small" tone="quiet" className="min-w-5">{`${order}.`}</AppText>
            <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
                <AppText
                    size={romanized || isWord ? 'word' : 'body'}
                    tone={isWord ? 'link' : 'ink'}
                    className="shrink"
                >
                    {gloss}
                </AppText>
                {romanized ? (
                    <AppText size="small" tone="quiet" className="shrink">
                        {romanized}
                    </AppText>
                ) : null}
                {pos && pos !== entry.pos ? <PartOfSpeechLabel pos={pos} /> : null}
                {target && !isWord ? (
                    <AppText tone="link" className="shrink">{`→ ${target.headword}`}</AppText>
                ) : null}
            </View>
        </>
    );
    return (
        <View testID="meaning" className="flex-row items-center pr-1">
            {target ? (
                <Tappable onPress={() => openEntry(target)} className={TEXT_BOX}>
                    {text}
                </Tappable>
            ) : (
                <View className={TEXT_BOX}>{text}</View>
            )}
            <SpeakerButton text={gloss} lang={otherLanguage(entry.lang)} />
        </View>
    );
}
