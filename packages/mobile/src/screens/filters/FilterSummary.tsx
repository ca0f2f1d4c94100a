import { findMeasure, validateFilter, type Filter } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { CATEGORY_ICONS, MutedText, Text, ToneChip } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';
import { useLeagueChoiceLabel } from '@/hooks/useLeagueChoiceLabel';
import { useCriterionWording } from '@/i18n/describeCriterion';
import { selectLastCount } from '@/state/filters/filtersSlice';
import { useAppSelector } from '@/state/hooks';
import { radius, space, useAppTheme } from '@/styles';

const SENTENCES_SHOWN = 3;

function StatusChip({ filter }: { filter: Filter }): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const count = useAppSelector((state) => selectLastCount(state, filter.id));
    if (validateFilter(filter).length > 0)
        return <ToneChip tone="fail" icon="alert-circle-outline" label={t('builder.needsFixing')} />;
    if (count === null) return <MutedText>{t('filters.notRun')}</MutedText>;
    return <ToneChip label={t('filters.lastCount', { count, matches: formats.number(count) })} />;
}

/** A filter's name, how its last run went, what it asks and where it looks. */
export function FilterSummary({ filter }: { filter: Filter }): ReactElement {
    const { t } = useTranslation();
    const { colors, tints } = useAppTheme();
    const wording = useCriterionWording();
    const leagues = useLeagueChoiceLabel(filter.leagueIds);
    const category = findMeasure(filter.criteria[0]?.measureKey)?.category;
    const more = filter.criteria.length - SENTENCES_SHOWN;

    return (
        <View style={styles.summary}>
            <View style={styles.heading}>
                <View style={[styles.emblem, { backgroundColor: tints.neutral.fill }]}>
                    <Icon source={category ? CATEGORY_ICONS[category] : 'help'} size={22} color={tints.neutral.text} />
                </View>
                <View style={styles.titles}>
                    <Text role="heading" variant="titleMedium" style={styles.name}>
                        {filter.name}
                    </Text>
                    <View style={styles.facts}>
                        <MutedText
                            style={styles.scope}
                        >{`${t('filters.days', { count: filter.daysAhead })} · ${leagues}`}</MutedText>
                        <StatusChip filter={filter} />
                    </View>
                </View>
            </View>
            {filter.criteria.slice(0, SENTENCES_SHOWN).map((criterion, position) => (
                <Text key={position} variant="bodyMedium" style={[styles.sentence, { borderColor: colors.outlineVariant }]}>
                    {wording.sentence(criterion)}
                </Text>
            ))}
            {more > 0 && <MutedText variant="labelMedium">{t('filters.moreCriteria', { count: more })}</MutedText>}
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { gap: space.s },
    heading: { flexDirection: 'row', gap: space.m },
    emblem: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
    titles: { flex: 1 },
    name: { lineHeight: 20 },
    facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s, rowGap: 2, minHeight: 22 },
    scope: { flexGrow: 1, maxWidth: '100%' },
    sentence: { borderLeftWidth: 3, paddingLeft: space.s },
});
