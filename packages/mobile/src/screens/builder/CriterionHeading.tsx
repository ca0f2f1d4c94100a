import type { Criterion } from '@football-filter/shared';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fillColor, Icon, MutedText, Tappable, Text, ToneChip } from '@/components/common';
import { useCriterionWording } from '@/hooks/useCriterionWording';
import { useFormats } from '@/hooks/useFormats';
import { MODEST_SCALE, space, tabular, useAppTheme } from '@/styles';

export interface AloneCount {
    /** How many of the candidates pass this criterion on its own; `null` where there is nothing to count. */
    passing: number | null;
    candidates: number;
}

interface CriterionHeadingProps extends AloneCount {
    criterion: Criterion;
    valid: boolean;
    number: number;
    open: boolean;
    onPress(): void;
}

/** The sentence and what it lets through. Folded, it is the whole card. */
export function CriterionHeading({
    criterion,
    valid,
    number,
    open,
    passing,
    candidates,
    onPress,
}: CriterionHeadingProps): ReactElement {
    const { t } = useTranslation();
    const { colors, tints } = useAppTheme();
    const formats = useFormats();
    const wording = useCriterionWording();
    const sentence = useMemo(() => wording.sentence(criterion), [wording, criterion]);

    return (
        <Tappable
            role="button"
            aria-expanded={open}
            onPress={onPress}
            style={[styles.heading, open && fillColor(colors.primaryContainer)]}
        >
            <View style={styles.caption}>
                <MutedText variant="labelMedium">{t('builder.criterion', { number })}</MutedText>
                <Icon source={open ? 'chevron-up' : 'pencil-outline'} size={18} color={colors.onSurfaceVariant} />
            </View>
            <Text
                {...(open && MODEST_SCALE)}
                variant={open ? 'titleMedium' : 'bodyMedium'}
                color={valid ? colors.onSurface : colors.onSurfaceVariant}
                style={open ? styles.hero : styles.folded}
            >
                {sentence}
            </Text>

            <View style={styles.reach}>
                {!valid && <ToneChip tone="fail" icon="alert-circle-outline" label={t('builder.needsFixing')} />}
                {valid && passing === 0 && <ToneChip tone="warning" icon="filter-remove-outline" label={t('builder.nonePass')} />}
                {valid && !!passing && (
                    <>
                        <View style={[styles.track, fillColor(open ? colors.surface : colors.outlineVariant)]}>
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
        </Tappable>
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
