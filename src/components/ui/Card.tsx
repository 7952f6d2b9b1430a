// A flat card. With `onPress` it is one button, so it must then hold no other control.

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from './Tappable';

interface CardProps {
    children: ReactNode;
    onPress?: () => void;
    /** What a screen reader says of a card that is a button, where its text alone would not do. */
    label?: string;
    className?: string;
}

export function Card({ children, onPress, label, className = '' }: CardProps): ReactElement {
    const classes = `rounded-card bg-panel p-3.5 ${className}`;
    if (!onPress) {
        return <View className={classes}>{children}</View>;
    }
    return (
        <Tappable aria-label={label} onPress={() => onPress()} className={classes}>
            {children}
        </Tappable>
    );
}
