// A button with a text label. Paper's own Button cuts its label to one line, which large Kannada text outgrows.

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const KINDS = {
    filled: { box: 'bg-fill', tone: 'onfill' },
    outlined: { box: 'border border-outline', tone: 'link' },
    plain: { box: '', tone: 'link' },
    danger: { box: 'border border-outline', tone: 'danger' },
} as const;

const DISABLED = { box: 'bg-line', tone: 'quiet' } as const;

interface ButtonProps {
    label: string;
    onPress: () => void;
    kind?: keyof typeof KINDS;
    icon?: IconName;
    disabled?: boolean;
    /** Layout only, such as `flex-1` or `self-center`. */
    className?: string;
}

export function Button({
    label,
    onPress,
    kind = 'filled',
    icon,
    disabled = false,
    className = '',
}: ButtonProps): ReactElement {
    const { box, tone } = disabled ? DISABLED : KINDS[kind];
    return (
        <View className={`overflow-hidden rounded-field ${box} ${className}`}>
            <TouchableRipple role="button" aria-label={label} disabled={disabled} onPress={() => onPress()}>
                <View className="min-h-12 flex-row items-center justify-center gap-2 px-4 py-2">
                    {icon && <Icon name={icon} color={tone} />}
                    <AppText face="bold" tone={tone} className="shrink text-center">
                        {label}
                    </AppText>
                </View>
            </TouchableRipple>
        </View>
    );
}
