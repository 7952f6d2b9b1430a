// Anything that can be tapped: at least 44 points each way, and dimmed while it is pressed.

import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Style it by `className` alone: on phones NativeWind drops a `style` that is a function. */
export function Tappable({ className = '', ...props }: Omit<PressableProps, 'style'>): ReactElement {
    return (
        <Pressable role="button" {...props} className={`min-h-11 min-w-11 active:opacity-60 ${className}`} />
    );
}
