import type { TableProof } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fillColor, MutedText } from '@/components/common';
import { useAppTheme } from '@/styles';
import type { ProofWords } from './proofWords';

const DOT = 12;

/** "Results up to Sun 3 Jan": a table is only as current as its latest result. */
export function tableDate({ t, formats }: ProofWords, { latestResult }: TableProof): string {
    if (latestResult === null) return t('proof.standings.noResults');
    return t('proof.standings.upTo', { date: formats.shortDate({ kickoff: latestResult, timeKnown: true }) });
}

/** Where the team stands between first and last, and as of when. */
export function TableStrip({ table, words, width }: { table: TableProof; words: ProofWords; width: number }): ReactElement {
    const { colors } = useAppTheme();
    const { row, teamCount } = table;
    const left = ((row.position - 1) / Math.max(1, teamCount - 1)) * (width - DOT);
    return (
        <View style={{ width }}>
            <View style={[styles.track, fillColor(colors.outlineVariant)]}>
                <View style={[styles.dot, fillColor(colors.primary), { left }]} />
            </View>
            <MutedText style={styles.caption}>
                {`${words.t('proof.standings.place', { position: row.position, total: teamCount })}\n${tableDate(words, table)}`}
            </MutedText>
        </View>
    );
}

const styles = StyleSheet.create({
    track: { height: 4, marginVertical: 6, borderRadius: 2 },
    dot: { position: 'absolute', top: -4, width: DOT, height: DOT, borderRadius: DOT / 2 },
    caption: { fontSize: 11, lineHeight: 14 },
});
