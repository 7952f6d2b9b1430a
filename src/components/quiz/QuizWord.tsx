// A prompt or an option. Kannada has its romanization under it.

import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { romanize } from '@/language/romanize';
import type { SavedWord } from '@/models/study';

export function QuizWord({ word, ...props }: AppTextProps & { word: SavedWord }): ReactElement {
    return (
        <>
            <AppText {...props}>{word.headword}</AppText>
            {word.lang === 'kn' && (
                <AppText size="small" tone="quiet">
                    {romanize(word.headword)}
                </AppText>
            )}
        </>
    );
}
