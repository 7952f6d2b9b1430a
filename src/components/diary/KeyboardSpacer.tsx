// Keeps what is above it clear of the system's keyboard, or of the home bar. It goes at the foot of the screen.

import type { ReactElement } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function KeyboardSpacer(): ReactElement {
    const { bottom } = useSafeAreaInsets();
    // Negative while the keyboard is up. On an edge-to-edge Android screen it includes the navigation bar.
    const { height } = useReanimatedKeyboardAnimation();
    const style = useAnimatedStyle(() => ({ height: Math.max(bottom, -height.value) }));
    return <Animated.View style={style} />;
}
