import type { Criterion } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useCriterionWording } from '@/i18n/describeCriterion';
import { space } from '@/styles';
import { CriterionBadge } from './CriterionBadge';

/** The filter in words, under the numbers that the rows' values carry. */
export function CriteriaKey({ criteria }: { criteria: readonly Criterion[] }): ReactElement {
    const wording = useCriterionWording();
    return (
        <View style={styles.key}>
            {criteria.map((criterion, position) => (
                <View key={position} style={styles.entry}>
                    {criteria.length > 1 && (
                        <View style={styles.badge}>
                            <CriterionBadge position={position} />
                        </View>
                    )}
                    <Text variant="bodyMedium" style={styles.sentence}>
                        {wording.sentence(criterion)}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    key: { gap: 6 },
    entry: { flexDirection: 'row', gap: space.s },
    badge: { paddingTop: 2 },
    sentence: { flex: 1 },
});
