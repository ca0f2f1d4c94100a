import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, TOUCH_TARGET, type AppTheme } from '@/styles';
import { fillColor, lineColor } from '../common';

export interface CardPlace {
    first: boolean;
    last: boolean;
}

/** For a row of a long list that joins up with its neighbours into one card. */
export function cardRowStyle({ first, last }: CardPlace, colors: AppTheme['colors']): StyleProp<ViewStyle> {
    return [styles.row, first && styles.first, last && styles.last, fillColor(colors.surface), lineColor(colors.outlineVariant)];
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: TOUCH_TARGET,
        borderWidth: 1,
        borderTopWidth: 0,
        overflow: 'hidden',
    },
    first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
