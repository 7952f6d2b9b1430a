// Draws the message of `showMessage`, above the tab bar.

import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, Text } from 'react-native';
import { Snackbar, useTheme } from 'react-native-paper';

import { dismissMessage, useMessage } from '@/stores/messages';
import { fontFor } from '@/styles/fonts';
import { TAB_STRIP_HEIGHT, TOUCH_TARGET } from '@/styles/sizes';

const DEFAULT_DURATION_MS = 5000;

export function MessageBar(): ReactElement | null {
    const message = useMessage((state) => state.message);
    const { colors } = useTheme();

    // The snackbar is a live region, which iOS does not have.
    useEffect(() => {
        if (message && Platform.OS === 'ios') {
            AccessibilityInfo.announceForAccessibility(message.text);
        }
    }, [message]);

    if (!message) {
        return null;
    }
    const { id, text, action, durationMs = DEFAULT_DURATION_MS } = message;
    return (
        <Snackbar
            key={id}
            visible
            duration={durationMs}
            onDismiss={() => dismissMessage(id)}
            wrapperStyle={{ bottom: TAB_STRIP_HEIGHT, maxWidth: 640, alignSelf: 'center' }}
            action={
                action && {
                    ...action,
                    contentStyle: { minHeight: TOUCH_TARGET },
                    labelStyle: [fontFor(action.label, 'bold'), { lineHeight: 24 }],
                }
            }
        >
            <Text className="type-body" style={[fontFor(text), { color: colors.inverseOnSurface }]}>
                {text}
            </Text>
        </Snackbar>
    );
}
