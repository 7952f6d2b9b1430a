// Menus and confirmations in an action sheet, which unlike `Alert` also works in a browser.

import { useActionSheet } from '@expo/react-native-action-sheet';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette, useScheme } from '@/context/theme';
import { fontFor } from '@/styles/fonts';

interface Heading {
    title: string;
    message?: string;
}

interface MenuItem {
    label: string;
    danger?: boolean;
}

export interface Sheets {
    /** Resolves to the chosen item, or to null if the sheet is cancelled. */
    choose<Item extends MenuItem>(menu: Heading & { items: readonly Item[] }): Promise<Item | null>;
    /** Asks before something that cannot be undone. */
    confirm(question: Heading & { confirmLabel: string }): Promise<boolean>;
}

/** The library gives its dialog no name, so a browser's screen reader would have none to say. */
function nameDialog(title: string): void {
    if (Platform.OS === 'web') {
        requestAnimationFrame(() =>
            document.querySelector('[aria-modal]')?.setAttribute('aria-label', title),
        );
    }
}

export function useSheets(): Sheets {
    const { t } = useTranslation();
    const { showActionSheetWithOptions } = useActionSheet();
    const { bottom } = useSafeAreaInsets();
    const scheme = useScheme();
    const palette = usePalette();

    const choose: Sheets['choose'] = ({ title, message, items }) => {
        const options = [...items.map((item) => item.label), t('common.cancel')];
        // Android's sheet is drawn by the app, so the keyboard would cover it.
        Keyboard.dismiss();
        nameDialog(title);
        return new Promise((resolve) => {
            showActionSheetWithOptions(
                {
                    title,
                    message,
                    options,
                    cancelButtonIndex: items.length,
                    destructiveButtonIndex: items.flatMap((item, index) => (item.danger ? [index] : [])),
                    userInterfaceStyle: scheme,
                    useModal: true,
                    destructiveColor: palette.danger,
                    containerStyle: { backgroundColor: palette.panel, paddingBottom: bottom },
                    titleTextStyle: { ...fontFor(title, 'bold'), color: palette.ink, lineHeight: 26 },
                    messageTextStyle: { ...fontFor(message ?? ''), color: palette.quiet, lineHeight: 23 },
                    textStyle: { ...fontFor(options.join('')), color: palette.ink, lineHeight: 26 },
                },
                (index = items.length) => resolve(items[index] ?? null),
            );
        });
    };

    const confirm: Sheets['confirm'] = async ({ confirmLabel, ...heading }) =>
        (await choose({ ...heading, items: [{ label: confirmLabel, danger: true }] })) !== null;

    return { choose, confirm };
}
