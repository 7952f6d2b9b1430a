// One row of a RowGroup: a label, with a value, a way onward or a control under it.

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface GroupRowProps {
    label: string;
    /** Shown at the right. */
    value?: string;
    /** A quiet line under the label. */
    detail?: string;
    onPress?: () => void;
    /** Marks a row that removes something: red, and with no chevron. */
    danger?: boolean;
    /** A control under the label, for a row with no `onPress`. */
    children?: ReactNode;
}

export function GroupRow({
    label,
    value,
    detail,
    onPress,
    danger = false,
    children,
}: GroupRowProps): ReactElement {
    const text = (
        <View className="shrink grow">
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
                <AppText tone={danger ? 'danger' : 'ink'} className="shrink">
                    {label}
                </AppText>
                {value ? (
                    <AppText tone="quiet" className="shrink">
                        {value}
                    </AppText>
                ) : null}
            </View>
            {detail ? (
                <AppText size="small" tone="quiet">
                    {detail}
                </AppText>
            ) : null}
        </View>
    );
    if (!onPress) {
        return (
            <View className="gap-2 px-3.5 py-3">
                {text}
                {children}
            </View>
        );
    }
    return (
        <Tappable onPress={() => onPress()} className="flex-row items-center gap-1.5 px-3.5 py-3">
            {text}
            {!danger && <Icon name="chevron-forward" size={16} />}
        </Tappable>
    );
}
