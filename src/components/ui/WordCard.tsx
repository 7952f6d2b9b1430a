// A word in a list: headword, romanization, part of speech and a meaning on one line.

import type { ReactElement, ReactNode, Ref } from 'react';
import { View, type PressableProps } from 'react-native';

import type { PartOfSpeech } from '@/models/entry';

import { AppText } from './AppText';
import { PartOfSpeechLabel } from './PartOfSpeechLabel';
import { Tappable } from './Tappable';

interface WordCardProps extends Pick<
    PressableProps,
    'accessibilityActions' | 'onAccessibilityAction' | 'testID'
> {
    word: { headword: string; romanized?: string | null; pos?: PartOfSpeech | null; meaning?: string | null };
    onPress?: () => void;
    /** The start of the headword that stays bold, where the rest should not. */
    emphasis?: string;
    /** A short mark at the end of the first line. */
    tag?: string;
    highlighted?: boolean;
    /** A line under the meaning, such as a status. It is part of the card's button. */
    children?: ReactNode;
    /** Controls at the right, beside the card's button and not inside it. */
    trailing?: ReactNode;
    ref?: Ref<View>;
}

export function WordCard({
    word,
    onPress,
    emphasis,
    tag,
    highlighted = false,
    children,
    trailing,
    ref,
    ...props
}: WordCardProps): ReactElement {
    const bold = emphasis || word.headword;
    const rest = word.headword.slice(bold.length);
    const content = (
        <>
            <View className="flex-row flex-wrap items-baseline gap-x-2">
                <AppText size="word" face="bold" className="shrink">
                    {bold}
                    {rest ? <AppText size="word">{rest}</AppText> : null}
                </AppText>
                {word.romanized ? (
                    <AppText size="small" tone="quiet" className="shrink">
                        {word.romanized}
                    </AppText>
                ) : null}
                {word.pos ? <PartOfSpeechLabel pos={word.pos} /> : null}
                {tag ? (
                    <AppText
                        size="small"
                        tone="link"
                        className="ml-auto overflow-hidden rounded-card bg-tint px-2"
                    >
                        {tag}
                    </AppText>
                ) : null}
            </View>
            {word.meaning ? <AppText numberOfLines={1}>{word.meaning}</AppText> : null}
            {children}
        </>
    );
    const colors = highlighted ? 'border-brand bg-tint' : 'border-panel bg-panel';
    return (
        <View ref={ref} className={`flex-row items-center rounded-card border ${colors}`}>
            {onPress ? (
                <Tappable {...props} onPress={() => onPress()} className="flex-1 px-3.5 py-2">
                    {content}
                </Tappable>
            ) : (
                <View className="flex-1 px-3.5 py-2">{content}</View>
            )}
            {trailing ? <View className="flex-row items-center pr-1">{trailing}</View> : null}
        </View>
    );
}
