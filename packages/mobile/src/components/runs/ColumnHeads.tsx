import type { Criterion } from '@football-filter/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCriterionWording } from '@/hooks/useCriterionWording';
import { regular, space, strong, TOUCH_TARGET, useAppTheme } from '@/styles';
import { fillColor, lineColor, Tappable, Text } from '../common';
import type { RowLayout, ValueColumn } from './useRowLayout';

/** Of a letter in a column's name. */
const LETTER_WIDTH = 5.7;

/** Shortens each word that is wider than its column, which would otherwise break anywhere: "Unbeat. streak". */
function fitWords(name: string, width: number): string {
    const most = Math.floor(width / LETTER_WIDTH);
    return name.replace(/[^\s-]+/g, (word) => (word.length > most ? `${word.slice(0, most - 1)}.` : word));
}

interface ColumnHeadsProps {
    criteria: readonly Criterion[];
    layout: RowLayout;
    /** Over the teams, and over the stars. A list with no stars leaves `trailing` out. */
    leading: ReactNode;
    trailing?: ReactNode;
    sortedBy?: { position: number; descending: boolean };
    onSort?(positions: number[]): void;
}

/** Names the columns of a list, each by its criteria's numbers and their quantity. */
export function ColumnHeads({ criteria, layout, leading, trailing, sortedBy, onSort }: ColumnHeadsProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const wording = useCriterionWording();

    function head({ positions, width }: ValueColumn): ReactElement {
        const name = wording.quantity(criteria[positions[0]]);
        const isSorted = !!sortedBy && positions.includes(sortedBy.position);
        const arrow = sortedBy?.descending ? '↓' : '↑';
        const numbers = positions.map((at) => `${criteria.length > 1 ? at + 1 : ''}${at === sortedBy?.position ? arrow : ''}`);
        const words = (
            <Text numberOfLines={4} color={isSorted ? colors.onSurface : colors.onSurfaceVariant} style={styles.name}>
                {numbers[0] !== '' && <Text color={colors.primary} style={styles.numbers}>{`${numbers.join(' · ')}\n`}</Text>}
                {fitWords(name, width / layout.fontScale)}
            </Text>
        );
        const style = [styles.head, layout.columns?.length === 1 && styles.alone, { width }];
        return onSort ? (
            <Tappable
                key={positions[0]}
                role="button"
                aria-label={t('results.sort.byColumn', { name })}
                onPress={() => onSort(positions)}
                style={style}
            >
                {words}
            </Tappable>
        ) : (
            <View key={positions[0]} style={style}>
                {words}
            </View>
        );
    }

    const heads = layout.columns?.map(head);
    const end = trailing === undefined ? space.m : TOUCH_TARGET;
    return (
        <View style={[styles.heads, fillColor(colors.surface), lineColor(colors.outlineVariant)]}>
            <View style={styles.leading}>{leading}</View>
            {!layout.columnsBelow && heads}
            <View style={[styles.trailing, { width: end }]}>{trailing}</View>
            {layout.columnsBelow && <View style={[styles.below, { paddingRight: end }]}>{heads}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    heads: { flexDirection: 'row', flexWrap: 'wrap', borderTopWidth: StyleSheet.hairlineWidth, borderBottomWidth: 1 },
    leading: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', paddingLeft: space.page },
    head: { minHeight: TOUCH_TARGET, paddingVertical: 4 },
    alone: { justifyContent: 'center' },
    name: { ...regular, fontSize: 10, lineHeight: 11, textAlign: 'center' },
    numbers: { ...strong, fontSize: 10, lineHeight: 12 },
    trailing: { justifyContent: 'center' },
    below: { width: '100%', flexDirection: 'row', justifyContent: 'flex-end' },
});
