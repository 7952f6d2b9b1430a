// A screen's body, kept to a readable width on tablets and in browsers.

import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const COLUMN = 'w-full max-w-[640px] self-center';

/** For a screen that brings its own list and margins. */
export function Page({ children }: { children: ReactNode }): ReactElement {
    return <View className={`flex-1 ${COLUMN}`}>{children}</View>;
}

/** Scrolls, with margins and gaps, and ends clear of the home bar. */
export function ScrollPage({ children }: { children: ReactNode }): ReactElement {
    const { bottom } = useSafeAreaInsets();
    return (
        <ScrollView keyboardShouldPersistTaps="handled">
            <View className={`gap-5 px-4 pt-3 ${COLUMN}`} style={{ paddingBottom: bottom + 24 }}>
                {children}
            </View>
        </ScrollView>
    );
}
