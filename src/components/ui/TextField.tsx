// A labelled text input, on one line or many, with an optional icon and clear button.

import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { usePalette } from '@/context/theme';
import { hasKannada } from '@/language/kannada-script';
import { fontFor } from '@/styles/fonts';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

// Android ignores `px-*` and `py-*` on an input, and iOS draws a single line too low if it has a line height.
const INPUT = 'min-w-0 flex-1 pl-3 pr-3 text-ink web:outline-none';
const ONE_LINE = 'min-h-12 text-[1.0625rem] web:text-ellipsis web:leading-[1.6]';
const MANY_LINES = 'type-word self-stretch pb-3 pt-3';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
    /** What a screen reader says, and the placeholder unless one is given. */
    label: string;
    value: string;
    onChangeText: (text: string) => void;
    icon?: IconName;
    clearable?: boolean;
    /** Layout of the box around the input, such as `flex-1`. */
    className?: string;
    ref?: Ref<TextInput | null>;
}

export function TextField({
    label,
    icon,
    clearable = false,
    className = '',
    placeholder = label,
    ref,
    onFocus,
    onBlur,
    ...props
}: TextFieldProps): ReactElement {
    const { t } = useTranslation();
    const palette = usePalette();
    const input = useRef<TextInput>(null);
    const [focused, setFocused] = useState(false);
    useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);

    function clear(): void {
        props.onChangeText('');
        input.current?.focus();
    }

    const shown = props.value || placeholder;
    // Noto Sans Kannada sets its letters high in the line.
    const padding = hasKannada(shown) ? 'pb-1 pt-2' : 'pb-1.5 pt-1.5';
    const border = focused ? 'border-brand' : 'border-outline';
    return (
        <View className={`flex-row items-center rounded-field border bg-field ${border} ${className}`}>
            {icon && (
                <View className="pl-3">
                    <Icon name={icon} />
                </View>
            )}
            <TextInput
                aria-label={label}
                placeholder={placeholder}
                placeholderTextColor={palette.quiet}
                textAlignVertical={props.multiline ? 'top' : 'center'}
                {...props}
                ref={input}
                onFocus={(event) => {
                    setFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setFocused(false);
                    onBlur?.(event);
                }}
                className={`${INPUT} ${props.multiline ? MANY_LINES : `${ONE_LINE} ${padding}`}`}
                style={fontFor(shown)}
            />
            {clearable && props.value !== '' && (
                <IconButton icon="close-circle" label={t('common.clear')} onPress={clear} />
            )}
        </View>
    );
}
