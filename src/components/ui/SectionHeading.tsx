// The small uppercase heading over a group of rows or cards.

import type { ReactElement } from 'react';

import { AppText } from './AppText';

export function SectionHeading({ children }: { children: string }): ReactElement {
    return (
        <AppText
            role="heading"
            aria-level={2}
            size="small"
            face="bold"
            tone="quiet"
            className="ml-1 uppercase"
        >
            {children}
        </AppText>
    );
}
