import type { Criterion } from '@football-filter/shared';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCriterionWording } from '@/hooks/useCriterionWording';
import { space } from '@/styles';
import { Text } from '../common';
import { CriterionBadge } from './CriterionBadge';

/** With more criteria than this, their sentences and a proof's tables wait for a tap, so that the answer is on the first screen. */
export const MOST_UNFOLDED = 2;

/** The filter in words, with the numbers that its columns and proofs go by. */
export const CriteriaKey = memo(function CriteriaKey({ criteria }: { criteria: readonly Criterion[] }): ReactElement {
    const wording = useCriterionWording();
    return (
        <View style={styles.key}>
            {criteria.map((criterion, position) => (
                <View key={position} style={styles.entry}>
                    {criteria.length > 1 && <CriterionBadge position={position} />}
                    <Text style={styles.sentence}>{wording.sentence(criterion)}</Text>
                </View>
            ))}
        </View>
    );
});

const styles = StyleSheet.create({
    key: { gap: 6, paddingBottom: space.s },
    entry: { flexDirection: 'row', alignItems: 'flex-start', gap: space.s },
    sentence: { flex: 1, fontSize: 13, lineHeight: 17 },
});
