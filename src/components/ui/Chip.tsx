// A round chip that offers one word.

import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface ChipProps {
    label: string;
    onPress: () => void;
    highlighted?: boolean;
    testID?: string;
}

export function Chip({ label, onPress, highlighted = false, testID }: ChipProps): ReactElement {
    const colors = highlighted ? 'border-brand bg-tint' : 'border-outline bg-field';
    return (
        <Tappable
            aria-label={label}
            testID={testID}
            onPress={() => onPress()}
            className={`max-w-full items-center justify-center rounded-full border px-4 ${colors}`}
        >
            <AppText>{label}</AppText>
        </Tappable>
    );
}
