// A decorative Ionicons glyph in a colour role. Screen readers skip it.

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { usePalette } from '@/context/theme';
import type { ColorRole } from '@/styles/palette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
    name: IconName;
    color?: ColorRole;
    size?: number;
}

export function Icon({ name, color = 'quiet', size = 20 }: IconProps): ReactElement {
    const palette = usePalette();
    return <Ionicons name={name} size={size} color={palette[color]} aria-hidden />;
}
