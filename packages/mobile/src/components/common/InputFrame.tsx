import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useAppTheme } from '@/styles';

/** The outline and focus ring of the view that it is put in. As a layer of its own, it adds no height. */
export function InputFrame({ focused, invalid }: { focused: boolean; invalid?: boolean }): ReactElement {
    const { colors } = useAppTheme();
    const borderColor = invalid ? colors.error : focused ? colors.primary : colors.outline;
    return <View style={[StyleSheet.absoluteFill, styles.frame, { borderWidth: focused ? 2 : 1, borderColor }]} />;
}

const styles = StyleSheet.create({
    frame: { borderRadius: radius.control, pointerEvents: 'none' },
});
