// The round "+" that floats at the bottom right. Give the list under it `pb-24`.

import type { ReactElement } from 'react';
import { FAB } from 'react-native-paper';

const STYLE = { position: 'absolute', right: 16, bottom: 16, borderRadius: 28 } as const;

export function AddButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
    return <FAB icon="add" accessibilityLabel={label} onPress={() => onPress()} style={STYLE} />;
}
