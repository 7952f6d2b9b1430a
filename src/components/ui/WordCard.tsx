// A word in a list: headword, romanization, part of speech and a meaning on one line.

import type { ReactElement, ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';

import type { PartOfSpeech } from '@/models/entry';

import { AppText } from './AppText';
import { PartOfSpeechLabel } from './PartOfSpeechLabel';
import { Tappable } from './Tappable';

interface WordCardProps extends Pick<PressableProps, 'accessibilityActions' | 'onAccessibilityAction'> {
    word: { headword: string; romanized?: string | null; pos?: PartOfSpeech | null; meaning?: string | null };
    onPress?: () => void;
    /** A line under the meaning, such as a status. It is part of the card's button. */
    children?: ReactNode;
    /** Controls at the right, beside the card's button and not inside it. */
    trailing?: ReactNode;
}

export function WordCard({ word, onPress, children, trailing, ...props }: WordCardProps): ReactElement {
    const content = (
        <>
            <View className="flex-row flex-wrap items-baseline gap-x-2">
                <AppText size="word" face="bold" className="shrink">
                    {word.headword}
                </AppText>
                {word.romanized ? (
                    <AppText size="small" tone="quiet" className="shrink">
                        {word.romanized}
                    </AppText>
                ) : null}
                {word.pos ? <PartOfSpeechLabel pos={word.pos} /> : null}
            </View>
            {word.meaning ? <AppText numberOfLines={1}>{word.meaning}</AppText> : null}
            {children}
        </>
    );
    return (
        <View className="flex-row items-center rounded-card bg-panel">
            {onPress ? (
                <Tappable {...props} onPress={() => onPress()} className="flex-1 px-3.5 py-2.5">
                    {content}
                </Tappable>
            ) : (
                <View className="flex-1 px-3.5 py-2.5">{content}</View>
            )}
            {trailing ? <View className="flex-row items-center pr-1">{trailing}</View> : null}
        </View>
    );
}
