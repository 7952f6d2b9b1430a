// One key of the Kannada layout.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TURN_PAGE } from '@/language/key-layout';
import { BACKSPACE, JOINER, NON_JOINER } from '@/language/key-presses';
import type { en } from '@/locales/diary';

const NAMED_KEYS: Record<string, { name: keyof typeof en.keys; icon?: IconName; text?: string }> = {
    [BACKSPACE]: { name: 'backspace', icon: 'backspace-outline' },
    '\n': { name: 'newLine', icon: 'return-down-back' },
    ' ': { name: 'space', text: 'ಕನ್ನಡ' },
    [TURN_PAGE]: { name: 'turnPage', icon: 'swap-horizontal' },
    [NON_JOINER]: { name: 'nonJoiner', text: 'ZWNJ' },
    [JOINER]: { name: 'joiner', text: 'ZWJ' },
};

const MARK = /\p{M}/u;

interface KeyProps {
    character: string;
    onPress: (character: string) => void;
}

/** Not a Tappable: eight keys must share a screen 320 wide. Like a system keyboard's, their labels keep their size. */
export function Key({ character, onPress }: KeyProps): ReactElement {
    const { t } = useTranslation();
    const named = NAMED_KEYS[character];
    const isMark = MARK.test(character);
    return (
        <Pressable
            role="button"
            aria-label={named ? t(`diary.keys.${named.name}`) : character}
            onPress={() => onPress(character)}
            className={`h-11 p-0.5 active:opacity-40 ${character === ' ' ? 'grow' : 'w-[12.5%]'}`}
        >
            <View
                className={`flex-1 items-center justify-center rounded-field ${isMark ? 'bg-tint' : 'bg-page'}`}
            >
                {named?.icon ? (
                    <Icon name={named.icon} color="ink" />
                ) : (
                    <AppText allowFontScaling={false} style={{ fontSize: named ? 11 : 20, lineHeight: 36 }}>
                        {named?.text ?? (isMark ? `◌${character}` : character)}
                    </AppText>
                )}
            </View>
        </Pressable>
    );
}
