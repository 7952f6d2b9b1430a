// A question: its prompt, a speaker button and four options.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpeakerButton } from '@/components/speech/SpeakerButton';
import { Announcement } from '@/components/ui/Announcement';
import { Card } from '@/components/ui/Card';
import { PartOfSpeechLabel } from '@/components/ui/PartOfSpeechLabel';
import type { Question } from '@/models/quiz';

import { QuizOption } from './QuizOption';
import { QuizWord } from './QuizWord';

interface QuestionCardProps {
    question: Question;
    chosen: number | null;
    onChoose: (option: number) => void;
}

export function QuestionCard({ question, chosen, onChoose }: QuestionCardProps): ReactElement {
    const { t } = useTranslation();
    const { prompt, pos, options, rightOption } = question;
    const isAnswered = chosen !== null;
    const verdict =
        chosen === rightOption
            ? t('quiz.correct')
            : t('quiz.incorrect', { answer: options[rightOption].headword });

    function markOf(option: number): 'right' | 'wrong' | null {
        if (isAnswered && option === rightOption) {
            return 'right';
        }
        return option === chosen ? 'wrong' : null;
    }

    return (
        <View className="gap-2">
            <Card className="mb-1 flex-row items-center">
                <View className="flex-1">
                    <QuizWord word={prompt} size="display" face="bold" testID="quiz-prompt" />
                    {pos && <PartOfSpeechLabel pos={pos} />}
                </View>
                <SpeakerButton text={prompt.headword} lang={prompt.lang} />
            </Card>
            {options.map((word, option) => (
                <QuizOption
                    key={word.normalized}
                    word={word}
                    mark={markOf(option)}
                    disabled={isAnswered}
                    onPress={() => onChoose(option)}
                />
            ))}
            <Announcement text={isAnswered ? verdict : ''} />
        </View>
    );
}
