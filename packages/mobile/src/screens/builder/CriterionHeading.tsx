import { isValidCriterion, type Criterion } from '@football-filter/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple } from 'react-native-paper';
import { MutedText, Text, ToneChip } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';
import { useCriterionWording } from '@/i18n/describeCriterion';
import { MODEST_SCALE, space, tabular, useAppTheme } from '@/styles';

export interface AloneCount {
    /** How many of the candidates pass this criterion on its own; `null` where there is nothing to count. */
    passing: number | null;
    candidates: number;
}

interface CriterionHeadingProps extends AloneCount {
    criterion: Criterion;
    number: number;
    open: boolean;
    onPress(): void;
}

/** The sentence and what it lets through. Folded, it is the whole card. */
export function CriterionHeading({ criterion, number, open, passing, candidates, onPress }: CriterionHeadingProps): ReactElement {
    const { t } = useTranslation();
    const { colors, tints } = useAppTheme();
    const formats = useFormats();
    const wording = useCriterionWording();
    const valid = isValidCriterion(criterion);
    // A half-typed number gives a shorter sentence, which must not move the field that is being typed in.
    const [sentenceHeight, setSentenceHeight] = useState(0);

    return (
        <TouchableRipple
            role="button"
            aria-expanded={open}
            onPress={onPress}
            style={open && { backgroundColor: colors.primaryContainer }}
        >
            <View style={styles.heading}>
                <View style={styles.caption}>
                    <MutedText variant="labelMedium">{t('builder.criterion', { number })}</MutedText>
                    <Icon source={open ? 'chevron-up' : 'pencil-outline'} size={18} color={colors.onSurfaceVariant} />
                </View>
                <Text
                    {...(open && MODEST_SCALE)}
                    variant={open ? 'titleMedium' : 'bodyMedium'}
                    onLayout={({ nativeEvent }) => open && valid && setSentenceHeight(nativeEvent.layout.height)}
                    style={open ? [styles.hero, !valid && { minHeight: sentenceHeight }] : styles.folded}
                >
                    {wording.sentence(criterion)}
                </Text>

                <View style={styles.reach}>
                    {!valid && <ToneChip tone="fail" icon="alert-circle-outline" label={t('builder.needsFixing')} />}
                    {valid && passing === 0 && (
                        <ToneChip tone="warning" icon="filter-remove-outline" label={t('builder.nonePass')} />
                    )}
                    {valid && !!passing && (
                        <>
                            <View style={[styles.track, { backgroundColor: open ? colors.surface : colors.outlineVariant }]}>
                                <View
                                    style={[
                                        styles.share,
                                        { backgroundColor: tints.neutral.mark, width: `${(100 * passing) / candidates}%` },
                                    ]}
                                />
                            </View>
                            <MutedText style={styles.count}>
                                {t('builder.passAlone', { count: passing, passing: formats.number(passing) })}
                            </MutedText>
                        </>
                    )}
                </View>
            </View>
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    heading: { gap: space.xs, padding: space.m },
    caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    hero: { fontSize: 18, lineHeight: 24 },
    folded: { fontSize: 15, lineHeight: 21 },
    // As high as a chip, so that the controls below stay under the thumb when the count gives way to one.
    reach: { flexDirection: 'row', alignItems: 'center', gap: space.s, minHeight: 22 },
    track: { width: 72, height: 6, borderRadius: 3, overflow: 'hidden' },
    share: { height: '100%', minWidth: 3, borderRadius: 3 },
    count: { ...tabular, flex: 1 },
});
