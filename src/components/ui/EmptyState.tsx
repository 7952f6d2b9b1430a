// What a screen shows when it has nothing to list, or could not load: centred, with a way onward.

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
    icon?: IconName;
    title?: string;
    text?: string;
    action?: { label: string; onPress: () => void };
    children?: ReactNode;
}

export function EmptyState({ icon, title, text, action, children }: EmptyStateProps): ReactElement {
    return (
        <View className="items-center gap-2 px-4 py-8">
            {icon && (
                <View className="mb-1 h-16 w-16 items-center justify-center rounded-full bg-tint">
                    <Icon name={icon} color="link" size={28} />
                </View>
            )}
            {title ? (
                <AppText size="word" face="bold" className="max-w-full text-center">
                    {title}
                </AppText>
            ) : null}
            {text ? (
                <AppText tone="quiet" className="max-w-full text-center">
                    {text}
                </AppText>
            ) : null}
            {action && <Button kind="plain" className="max-w-full" {...action} />}
            {children}
        </View>
    );
}
