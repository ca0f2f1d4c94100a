import type { Criterion, CriterionProof } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useCriterionWording } from '@/i18n/describeCriterion';
import { space } from '@/styles';
import { InlineNote, MutedText, Panel, ToneChip } from '../common';
import { CriterionBadge } from '../results/CriterionBadge';
import { BarStrip } from './BarStrip';
import { explain } from './explanations';
import { MatchesRead } from './MatchesRead';
import { Reckoning } from './Reckoning';
import { TableRowsRead } from './TableRowsRead';

export interface EvidenceProps {
    criterion: Criterion;
    evidence: CriterionProof;
}

/** One criterion: what it asks, what came out, and everything that was read on the way. */
export function CriterionEvidence({ position, ...props }: EvidenceProps & { position?: number }): ReactElement {
    const { t } = useTranslation();
    const wording = useCriterionWording();
    const { criterion, evidence } = props;
    const { passed, team, rows, table } = evidence;

    return (
        <Panel testID="criterion-proof" style={styles.panel}>
            <View style={styles.claim}>
                <View style={styles.subject}>
                    {position !== undefined && <CriterionBadge position={position} />}
                    <MutedText variant="labelLarge" style={styles.team}>
                        {team}
                    </MutedText>
                    <ToneChip
                        tone={passed ? 'pass' : 'fail'}
                        icon={passed ? 'check' : 'close'}
                        label={t(passed ? 'proof.pass' : 'proof.fail')}
                    />
                </View>
                <Text role="heading" variant="titleMedium">
                    {wording.sentence(criterion)}
                </Text>
            </View>

            <Reckoning {...props} />
            {explain(t, criterion, evidence).map((note) => (
                <InlineNote key={note.message} {...note} />
            ))}
            {rows.some(({ value }) => value !== null) && <BarStrip {...props} />}
            {rows.length > 0 && <MatchesRead {...props} />}
            {table && <TableRowsRead table={table} />}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { paddingHorizontal: space.m, paddingBottom: space.m },
    claim: { gap: space.xs },
    subject: { flexDirection: 'row', alignItems: 'center', gap: space.s },
    team: { flex: 1 },
});
