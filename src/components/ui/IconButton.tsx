// A round, 44-point button that shows only an icon.

import type { ReactElement } from 'react';
import { IconButton as PaperIconButton } from 'react-native-paper';

import { usePalette } from '@/context/theme';
import type { ColorRole } from '@/styles/palette';
import { TOUCH_TARGET } from '@/styles/sizes';

import type { IconName } from './Icon';

const STYLE = { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, margin: 0 };

interface IconButtonProps {
    icon: IconName;
    /** What a screen reader says. */
    label: string;
    onPress: () => void;
    color?: ColorRole;
    disabled?: boolean;
}

export function IconButton({
    icon,
    label,
    onPress,
    color = 'quiet',
    disabled,
}: IconButtonProps): ReactElement {
    const palette = usePalette();
    return (
        <PaperIconButton
            icon={icon}
            size={22}
            iconColor={palette[color]}
            accessibilityLabel={label}
            disabled={disabled}
            onPress={() => onPress()}
            style={STYLE}
        />
    );
}
