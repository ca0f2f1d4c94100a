import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { LARGE_TEXT, space, useAppTheme } from '@/styles';
import { lineColor } from './colorStyles';
import { MutedText } from './Text';

/** Narrow columns grow with the text this far, at which four still share a line on a small phone. */
export const MAX_CELL_SCALE = 1.8;

export interface Column {
    /** Without one, the column takes the rest of the row or, once the text is large, a line of its own. */
    width?: number;
    align?: ViewStyle['alignItems'];
}

export function GridRow({ children }: PropsWithChildren): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View role="row" style={[styles.row, lineColor(colors.outlineVariant)]}>
            {children}
        </View>
    );
}

export function GridCell({ width, align, heading, children }: PropsWithChildren<Column & { heading?: string }>): ReactElement {
    const { fontScale } = useWindowDimensions();
    const wide = fontScale > LARGE_TEXT ? styles.ownLine : styles.wide;
    const size = width ? { width: width * Math.min(fontScale, MAX_CELL_SCALE) } : wide;
    return (
        <View role={heading ? 'columnheader' : 'cell'} style={[size, { alignItems: align }]}>
            {heading && (
                <MutedText variant="labelSmall" maxFontSizeMultiplier={MAX_CELL_SCALE}>
                    {heading}
                </MutedText>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: space.xs,
        paddingVertical: 6,
        borderTopWidth: StyleSheet.hairlineWidth,
    },
    wide: { flex: 1 },
    ownLine: { width: '100%' },
});
