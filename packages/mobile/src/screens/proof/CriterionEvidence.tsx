import type { Criterion, CriterionProof, FootballIndex } from '@football-filter/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InlineNote, MutedText, Panel, Text, ToneChip } from '@/components/common';
import { CriterionBadge } from '@/components/runs/CriterionBadge';
import { useCriterionWording } from '@/i18n/describeCriterion';
import { MODEST_SCALE, space } from '@/styles';
import { BarStrip } from './BarStrip';
import { explain } from './explanations';
import { MatchesRead } from './MatchesRead';
import { TableRowsRead } from './TableRowsRead';
import { ValueVsThreshold } from './ValueVsThreshold';

export interface EvidenceProps {
    criterion: Criterion;
    evidence: CriterionProof;
}

interface CriterionEvidenceProps extends EvidenceProps {
    index: FootballIndex;
    /** Left out where the filter has one criterion. */
    position?: number;
}

/** One criterion: what it asks, what came out, and everything that was read on the way. */
export const CriterionEvidence = memo(function CriterionEvidence({
    position,
    index,
    ...props
}: CriterionEvidenceProps): ReactElement {
    const { t } = useTranslation();
    const wording = useCriterionWording();
    const { criterion, evidence } = props;
    const { passed, team, rows, table, unresolved } = evidence;
    const explanation = explain(t, criterion, evidence);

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
                <Text role="heading" variant="titleMedium" {...MODEST_SCALE}>
                    {wording.sentence(criterion)}
                </Text>
            </View>

            <ValueVsThreshold {...props} />
            {explanation !== '' && <InlineNote message={explanation} />}
            {unresolved > 0 && (
                <InlineNote tone="warning" icon="timer-sand" message={t('proof.notes.unresolved', { team, count: unresolved })} />
            )}
            {rows.some(({ value }) => value !== null) && <BarStrip {...props} />}
            {rows.length > 0 && <MatchesRead {...props} index={index} />}
            {table && <TableRowsRead table={table} />}
        </Panel>
    );
});

const styles = StyleSheet.create({
    panel: { paddingHorizontal: space.m, paddingBottom: space.m },
    claim: { gap: space.xs },
    subject: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
    team: { flexGrow: 1, maxWidth: '100%' },
});
