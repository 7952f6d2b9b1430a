// Says a text to a screen reader whenever it changes, and shows nothing.

import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, Text } from 'react-native';

/** Keep it mounted: a browser speaks only the changes to a live region that is already there. */
export function Announcement({ text }: { text: string }): ReactElement | null {
    useEffect(() => {
        if (text !== '') {
            AccessibilityInfo.announceForAccessibility(text);
        }
    }, [text]);

    // That call does nothing in a browser.
    return Platform.OS === 'web' ? (
        <Text role="status" className="web:sr-only">
            {text}
        </Text>
    ) : null;
}
