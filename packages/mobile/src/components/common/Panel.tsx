import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, useAppTheme } from '@/styles';
import { fillColor, lineColor } from './colorStyles';

/** The app's card: a surface with a hairline round it. */
export function Panel({ style, ...props }: ViewProps): ReactElement {
    const { colors } = useAppTheme();
    return <View {...props} style={[styles.panel, fillColor(colors.surface), lineColor(colors.outlineVariant), style]} />;
}

const styles = StyleSheet.create({
    panel: { borderRadius: radius.card, borderWidth: 1, padding: space.page, gap: space.m, overflow: 'hidden' },
});
