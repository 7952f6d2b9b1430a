// A fault, shown in the page. The message bar would be behind a phone's keyboard.

import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

export function Warning({ text }: { text: string }): ReactElement {
    // Phones do not speak an alert by themselves.
    useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
    return (
        <View role="alert" className="rounded-field bg-dangertint px-3 py-1">
            <AppText size="small" tone="danger">
                {text}
            </AppText>
        </View>
    );
}
