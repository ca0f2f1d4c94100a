import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

/** Android answers a touch with its own ripple. Elsewhere the control dims. */
const RIPPLE = Platform.OS === 'android' ? { foreground: true } : undefined;

interface TappableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. Paper's ripple mixes colours on every render, and needs a view round its children. */
export function Tappable({ style, ...props }: TappableProps): ReactElement {
    return (
        <Pressable
            {...props}
            android_ripple={RIPPLE}
            style={RIPPLE ? [styles.clipped, style] : ({ pressed }) => [style, pressed && styles.pressed]}
        />
    );
}

const styles = StyleSheet.create({
    clipped: { overflow: 'hidden' },
    pressed: { opacity: 0.6 },
});
