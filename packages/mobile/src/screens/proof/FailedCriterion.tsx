import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple } from 'react-native-paper';
import { Text } from '@/components/common';
import { CriterionBadge } from '@/components/runs/CriterionBadge';
import { useValueWording } from '@/components/runs/useValueWording';
import { useCriterionWording } from '@/i18n/describeCriterion';
import { space, strong, TOUCH_TARGET, useAppTheme } from '@/styles';
import type { EvidenceProps } from './CriterionEvidence';

/** A line under the verdict that leads to a failed criterion, which may lie far down the page. */
export function FailedCriterion({
    criterion,
    evidence,
    position,
    onPress,
}: EvidenceProps & { position: number; onPress(): void }): ReactElement {
    const { colors, tints } = useAppTheme();
    const wording = useCriterionWording();
    const values = useValueWording();
    return (
        <TouchableRipple role="button" onPress={onPress}>
            <View style={[styles.line, { borderColor: colors.outlineVariant }]}>
                <CriterionBadge position={position} />
                <Text variant="bodySmall" style={styles.words}>
                    {`${wording.label(criterion)}  `}
                    <Text style={[strong, { color: tints.fail.text }]}>{values.value(criterion, evidence)}</Text>
                    {`  ${values.shortfall(criterion, evidence) ?? ''}`}
                </Text>
                <Icon source="arrow-down" size={18} color={colors.onSurfaceVariant} />
            </View>
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: space.page,
        paddingVertical: space.xs,
        borderTopWidth: StyleSheet.hairlineWidth,
    },
    words: { flex: 1, fontSize: 13, lineHeight: 18 },
});
