// A card of rows with lines between them, under an optional heading.

import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeading } from './SectionHeading';

export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
    return (
        <View className="gap-2">
            {title ? <SectionHeading>{title}</SectionHeading> : null}
            <View className="overflow-hidden rounded-card bg-panel">
                {Children.map(children, (row, index) =>
                    row ? <View className={index > 0 ? 'border-t border-line' : ''}>{row}</View> : null,
                )}
            </View>
        </View>
    );
}
