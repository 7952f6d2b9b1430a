// The root of the app: its providers, and the stack that pushes screens over the tabs.

import '../../global.css';
import '@/locales';

import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { MessageBar } from '@/components/ui/MessageBar';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { DatabaseProvider } from '@/context/database';
import { ServicesProvider } from '@/context/services';
import { ThemeProvider } from '@/context/theme';
import { useEntitlementRefresh } from '@/hooks/use-entitlement-refresh';
import { useLaunch } from '@/hooks/use-launch';
import { useQuizRecovery } from '@/hooks/use-quiz-recovery';
import { useUnloadGuard } from '@/hooks/use-unload-guard';

export { CrashScreen as ErrorBoundary } from '@/components/startup/CrashScreen';

/** Puts the tabs under a screen that is opened by a link or a reload. */
export const unstable_settings = { anchor: '(tabs)' };

function Screens(): ReactElement {
    useQuizRecovery();
    useEntitlementRefresh();
    useUnloadGuard();
    return (
        <Stack
            screenOptions={{
                header: ({ options }) => (
                    <ScreenHeader pushed title={options.title} actions={options.headerRight?.({})} />
                ),
            }}
        >
            <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
        </Stack>
    );
}

export default function RootLayout(): ReactElement {
    const ready = useLaunch();
    return (
        <GestureHandlerRootView>
            <KeyboardProvider>
                <ThemeProvider>
                    <ActionSheetProvider>
                        <>
                            <DatabaseProvider>
                                <ServicesProvider>{ready && <Screens />}</ServicesProvider>
                            </DatabaseProvider>
                            <MessageBar />
                        </>
                    </ActionSheetProvider>
                </ThemeProvider>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}
