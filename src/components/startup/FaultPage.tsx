// A whole screen that says what went wrong, with one way onward.

import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

interface FaultPageProps {
    title: string;
    text: string;
    /** The error's own words, for a bug report. */
    detail: string;
    action: { label: string; onPress: () => void };
}

export function FaultPage({ title, text, detail, action }: FaultPageProps): ReactElement {
    const { top, bottom } = useSafeAreaInsets();
    return (
        <ScrollView className="flex-1 bg-page" contentContainerClassName="grow justify-center">
            <View
                role="alert"
                className="w-full max-w-[480px] self-center px-4"
                style={{ paddingTop: top, paddingBottom: bottom + 24 }}
            >
                <EmptyState icon="alert-circle-outline" title={title} text={text} />
                <Button {...action} className="mx-4" />
                {detail !== '' && (
                    <AppText size="small" tone="quiet" selectable className="mt-6 px-4 text-center">
                        {detail}
                    </AppText>
                )}
            </View>
        </ScrollView>
    );
}
