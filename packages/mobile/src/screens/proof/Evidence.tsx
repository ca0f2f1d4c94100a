import { modeOf, scopeOf } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fillColor, InlineNote, lineColor, MutedText, Text } from '@/components/common';
import { CriterionBadge } from '@/components/runs/CriterionBadge';
import { radius, space, tabular, useAppTheme } from '@/styles';
import { calculationText } from './calculations';
import { explain } from './explanations';
import { MatchesRead } from './MatchesRead';
import { isOfATeam, type PartProps } from './proofWords';
import { TableRowsRead, tableTitle } from './TableRowsRead';
import { tableDate } from './TableStrip';

function whichMatches({ criterion, part, words: { t } }: PartProps): string {
    const { subject, value, skipped, available: count } = part;
    if (value === null) return t('proof.table.examined');
    const venue = criterion.venue === 'asFixture' ? (subject === 'away' ? 'away' : 'home') : criterion.venue;
    if (scopeOf(criterion) === 'season') return t(`proof.table.season.${venue}`, { count });
    if (skipped > 0) return t('proof.table.lastWithData', { count });
    return t(subject === 'headToHead' ? 'proof.table.meetings' : `proof.table.last.${venue}`, { count });
}

function captionOf(props: PartProps): string | null {
    const { criterion, part, words } = props;
    if (part.table) return `${tableTitle(words.t, part.table)} · ${tableDate(words, part.table)}`;
    if (modeOf(criterion) === 'table' || part.rows.length === 0) return null;
    const orientation = isOfATeam(part) ? words.t('proof.table.orientation') : null;
    return [whichMatches(props), orientation].filter(Boolean).join(' · ');
}

/** Everything that was read for one value: the arithmetic, what it leaves out, and the matches or table rows themselves. */
export function Evidence({ position, first, ...props }: PartProps & { position?: number; first?: boolean }): ReactElement {
    const { criterion, part, words } = props;
    const { colors } = useAppTheme();
    const title = part.name || words.wording.subject(criterion);
    const caption = captionOf(props);
    const calculation = calculationText(props);
    const explanation = explain(props);

    return (
        <View testID="evidence" style={[styles.evidence, !first && styles.ruled, lineColor(colors.outlineVariant)]}>
            <View>
                <View style={styles.heading}>
                    {position !== undefined && <CriterionBadge position={position} />}
                    <Text role="heading" variant="titleSmall" style={styles.title}>
                        {title}
                    </Text>
                </View>
                {caption && <MutedText>{caption}</MutedText>}
            </View>
            {calculation && (
                <Text variant="bodySmall" style={[styles.calculation, fillColor(colors.background)]}>
                    {calculation}
                </Text>
            )}
            {explanation !== '' && <InlineNote message={explanation} />}
            {part.table ? <TableRowsRead table={part.table} words={words} /> : <MatchesRead {...props} label={title} />}
        </View>
    );
}

const styles = StyleSheet.create({
    evidence: { gap: space.s, padding: space.m, paddingBottom: space.xs },
    ruled: { borderTopWidth: 1 },
    heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    title: { flex: 1 },
    calculation: { ...tabular, padding: space.s, borderRadius: radius.chip, overflow: 'hidden' },
});
