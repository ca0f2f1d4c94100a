import { forOtherTeam, joinsTwoTeams, type Criterion, type CriterionProof } from '@football-filter/shared';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Icon, lineColor, MutedText, Panel, Tappable, Text } from '@/components/common';
import { CriterionBadge } from '@/components/runs/CriterionBadge';
import { COLUMN_WIDTH, LARGE_TEXT, space, strong, useAppTheme } from '@/styles';
import { joiningText } from './calculations';
import { PartSummary, ValueAgainstThreshold } from './PartSummary';
import type { ProofWords } from './proofWords';

const PADDING = space.m;
const BETWEEN_TEAMS = space.page;

export interface ProvedCriterion {
    /** Left out where the filter has one criterion. */
    position?: number;
    criterion: Criterion;
    proof: CriterionProof;
}

interface CriterionCardProps {
    /** One criterion, or a mirrored pair. */
    group: ProvedCriterion[];
    words: ProofWords;
    /** Where the card opens onto its tables by a tap. */
    folding?: { open: boolean; onToggle(): void };
    children?: ReactNode;
}

/** Two criteria that ask exactly the same of either team are said once, as a criterion about both. */
function claimsOf(group: ProvedCriterion[]): { positions: (number | undefined)[]; criterion: Criterion }[] {
    const [home, away] = group.map(({ criterion }) => criterion);
    if (!away || home.venue === 'away' || !shallowEqual(forOtherTeam(home), away)) {
        return group.map(({ position, criterion }) => ({ positions: [position], criterion }));
    }
    const ofBoth: Criterion = { ...home, subject: 'both', venue: home.venue === 'home' ? 'asFixture' : 'all' };
    return [{ positions: group.map(({ position }) => position), criterion: ofBoth }];
}

/** What a criterion asks and what came out, with two teams side by side. */
export function CriterionCard({ group, words, folding, children }: CriterionCardProps): ReactElement {
    const { colors } = useAppTheme();
    const { width, fontScale } = useWindowDimensions();
    const large = fontScale > LARGE_TEXT;
    const inside = Math.min(width, COLUMN_WIDTH) - 2 * (space.page + PADDING + 1);
    const stripWidth = large ? inside : Math.floor((inside - BETWEEN_TEAMS) / 2);
    const parts = group.flatMap(({ criterion, proof }) => proof.parts.map((part) => ({ criterion, part })));
    const [{ criterion, proof }] = group;

    // With `both` and `either`, each team passes or fails by itself, and the criterion needs a word of its own only if they differ.
    const teamsDiffer = proof.parts.some(({ passed }) => passed !== null && passed !== proof.passed);
    const joining = joiningText(criterion, proof, words);

    const summary = (
        <>
            {claimsOf(group).map((claim, line) => (
                <View key={line} style={styles.claim}>
                    {claim.positions.map(
                        (position) => position !== undefined && <CriterionBadge key={position} position={position} />
                    )}
                    <Text style={styles.sentence}>{words.wording.sentence(claim.criterion)}</Text>
                    {folding && line === 0 && (
                        <Icon source={folding.open ? 'chevron-up' : 'chevron-down'} size={18} color={colors.onSurfaceVariant} />
                    )}
                </View>
            ))}
            <View style={large ? styles.stacked : styles.sideBySide}>
                {parts.map((each, at) => (
                    <PartSummary
                        key={at}
                        {...each}
                        words={words}
                        stripWidth={stripWidth}
                        alongside={parts[1 - at]?.part.rows ?? []}
                        upright={large || parts.length > 1}
                    />
                ))}
            </View>
            {joinsTwoTeams(criterion.subject) && (
                <View style={[styles.joined, lineColor(colors.outlineVariant)]}>
                    <ValueAgainstThreshold
                        value={proof.value === null ? words.t('common.noData') : words.values.value(criterion, proof)}
                        isMissing={proof.value === null}
                        passed={proof.passed}
                        needs={words.values.needs(criterion)}
                        words={words}
                    />
                    <MutedText style={[styles.joining, { width: stripWidth }]}>
                        {joining ?? words.t('proof.needsBothValues')}
                    </MutedText>
                </View>
            )}
            {teamsDiffer && <MutedText>{words.t(proof.passed ? 'proof.oneIsEnough' : 'proof.bothMustPass')}</MutedText>}
        </>
    );

    return (
        <Panel testID="criterion-proof" style={styles.card}>
            {folding ? (
                <Tappable role="button" aria-expanded={folding.open} onPress={folding.onToggle} style={styles.summary}>
                    {summary}
                </Tappable>
            ) : (
                <View style={styles.summary}>{summary}</View>
            )}
            {children}
        </Panel>
    );
}

const styles = StyleSheet.create({
    card: { padding: 0, gap: 0 },
    summary: { gap: 6, paddingHorizontal: PADDING, paddingVertical: 10 },
    claim: { flexDirection: 'row', alignItems: 'flex-start', gap: 5 },
    sentence: { ...strong, flex: 1, fontSize: 13, lineHeight: 17 },
    sideBySide: { flexDirection: 'row', justifyContent: 'space-between' },
    stacked: { gap: space.m },
    joining: { fontSize: 11, lineHeight: 14 },
    joined: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingTop: 6,
        borderTopWidth: StyleSheet.hairlineWidth,
    },
});
