import type { Criterion, Proof } from '@football-filter/shared';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, MutedText, Panel } from '@/components/common';
import { MOST_UNFOLDED } from '@/components/runs/CriteriaKey';
import { groupCriteria } from '@/components/runs/criterionGroups';
import { space } from '@/styles';
import { CriterionCard, type ProvedCriterion } from './CriterionCard';
import { Evidence } from './Evidence';
import type { ProofWords } from './proofWords';
import { hasStrip, perMatchLevel, showsChips } from './stripRules';

/** More cards than a phone shows at once. The others follow the first paint. */
const FIRST_CARDS = 5;

/** How to read the strips, as far as there are any. */
function legendOf(proved: ProvedCriterion[], { t }: ProofWords): string {
    const strips = proved.flatMap(({ criterion, proof }) =>
        proof.parts.filter(hasStrip).map((part) => !showsChips(criterion, part) && perMatchLevel(criterion, part) !== null)
    );
    return [strips.length > 0 && t('proof.strip.order'), strips.includes(true) && t('proof.strip.level')].filter(Boolean).join(' ');
}

interface ProofCardsProps {
    criteria: readonly Criterion[];
    proof: Proof;
    words: ProofWords;
}

/**
 * Every criterion's verdict comes first. With one or two criteria their tables follow; with more, each card opens onto its own.
 * What is open stays so from one fixture to the next.
 */
export function ProofCards({ criteria, proof, words }: ProofCardsProps): ReactElement {
    const { t } = words;
    const [opened, setOpened] = useState<readonly number[]>([]);
    const painted = useDeferredValue(true, false);
    const folds = criteria.length > MOST_UNFOLDED;
    const groups = useMemo(
        () =>
            groupCriteria(criteria).map((positions) =>
                positions.map((position): ProvedCriterion => ({
                    position: criteria.length > 1 ? position : undefined,
                    criterion: criteria[position],
                    proof: proof.criteria[position],
                }))
            ),
        [criteria, proof]
    );
    const allOpen = opened.length === groups.length;

    const tablesOf = (group: ProvedCriterion[]): ReactElement[] =>
        group
            .flatMap(({ position, criterion, proof: { parts } }) => parts.map((part) => ({ position, criterion, part })))
            .map((each, at) => <Evidence key={at} {...each} words={words} first={!folds && at === 0} />);

    function card(group: ProvedCriterion[], at: number): ReactElement {
        const open = opened.includes(at);
        const onToggle = (): void => setOpened(open ? opened.filter((other) => other !== at) : [...opened, at]);
        return (
            <CriterionCard key={at} group={group} words={words} folding={folds ? { open, onToggle } : undefined}>
                {open && tablesOf(group)}
            </CriterionCard>
        );
    }

    return (
        <>
            {(painted ? groups : groups.slice(0, FIRST_CARDS)).map(card)}
            <View style={styles.legend}>
                <MutedText style={styles.hint}>{legendOf(groups.flat(), words)}</MutedText>
                {folds && (
                    <ActionButton
                        mode="text"
                        icon={allOpen ? 'unfold-less-horizontal' : 'unfold-more-horizontal'}
                        label={t(allOpen ? 'proof.closeAll' : 'proof.openAll')}
                        onPress={() => setOpened(allOpen ? [] : groups.map((_, at) => at))}
                    />
                )}
            </View>
            {!folds && painted && groups.length > 0 && <Panel style={styles.tables}>{tablesOf(groups.flat())}</Panel>}
        </>
    );
}

const styles = StyleSheet.create({
    legend: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingLeft: space.xs },
    hint: { flexGrow: 1, flexBasis: 140, fontSize: 11, lineHeight: 15 },
    tables: { padding: 0, gap: 0 },
});
