import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, useAppTheme } from '@/styles';

export interface CardPlace {
    first: boolean;
    last: boolean;
}

/** A row of a long list that joins up with its neighbours into one card. */
export function CardRow({ first, last, style, ...props }: CardPlace & ViewProps): ReactElement {
    const { colors } = useAppTheme();
    const surface = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
    return <View {...props} style={[styles.row, first && styles.first, last && styles.last, surface, style]} />;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
    first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
