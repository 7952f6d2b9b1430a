// One of a question's four options. After the answer, right and wrong show by a mark and by colour.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import type { SavedWord } from '@/models/study';

import { QuizWord } from './QuizWord';

const MARKS = {
    right: { box: 'border-success bg-successtint', color: 'success', icon: 'checkmark-circle' },
    wrong: { box: 'border-danger bg-dangertint', color: 'danger', icon: 'close-circle' },
} as const;

interface QuizOptionProps {
    word: SavedWord;
    mark: keyof typeof MARKS | null;
    disabled: boolean;
    onPress: () => void;
}

export function QuizOption({ word, mark, disabled, onPress }: QuizOptionProps): ReactElement {
    const { t } = useTranslation();
    const box = mark ? MARKS[mark].box : 'border-outline bg-field';
    return (
        <Tappable
            testID="quiz-option"
            disabled={disabled}
            onPress={() => onPress()}
            className={`flex-row items-center gap-2 rounded-card border px-3.5 py-2 ${box}`}
        >
            <View className="min-h-10 flex-1 justify-center">
                <QuizWord word={word} size="word" tone={mark ? MARKS[mark].color : 'ink'} />
            </View>
            {/* The mark's place is kept, so that the options don't move when it appears. */}
            <View className="w-6">
                {mark && (
                    <View accessible role="img" aria-label={t(`quiz.${mark}`)}>
                        <Icon name={MARKS[mark].icon} color={MARKS[mark].color} size={24} />
                    </View>
                )}
            </View>
        </Tappable>
    );
}
