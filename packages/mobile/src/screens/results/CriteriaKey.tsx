import type { Criterion } from '@football-filter/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton, Text } from '@/components/common';
import { CriterionBadge } from '@/components/runs/CriterionBadge';
import { useCriterionWording } from '@/i18n/describeCriterion';
import { space } from '@/styles';

const MOST_SHOWN = 3;

/** The filter in words. A long one starts folded, so that the first rows are on screen. */
export function CriteriaKey({ criteria }: { criteria: readonly Criterion[] }): ReactElement {
    const { t } = useTranslation();
    const wording = useCriterionWording();
    const [folded, setFolded] = useState(criteria.length > MOST_SHOWN);
    const shown = folded ? criteria.slice(0, MOST_SHOWN - 1) : criteria;
    return (
        <View style={styles.key}>
            {shown.map((criterion, position) => (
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
            {folded && (
                <ActionButton
                    mode="text"
                    icon="chevron-down"
                    label={t('filters.moreCriteria', { count: criteria.length - shown.length })}
                    onPress={() => setFolded(false)}
                    style={styles.more}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    key: { gap: 6 },
    entry: { flexDirection: 'row', gap: space.s },
    badge: { paddingTop: 2 },
    sentence: { flex: 1 },
    more: { alignSelf: 'flex-start', marginLeft: -space.m, marginTop: -6, marginBottom: -space.m },
});
