// A round chip that offers one word.

import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Tappable } from './Tappable';

export function Chip({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
    return (
        <Tappable
            aria-label={label}
            onPress={() => onPress()}
            className="max-w-full items-center justify-center rounded-full border border-outline bg-field px-4"
        >
            <AppText>{label}</AppText>
        </Tappable>
    );
}
