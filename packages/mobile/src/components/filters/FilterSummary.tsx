import { validateFilter, type Filter } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useFormats } from '@/hooks/useFormats';
import { useLeagueChoiceLabel } from '@/hooks/useLeagueChoiceLabel';
import { useCriterionWording } from '@/i18n/describeCriterion';
import { selectLastCount } from '@/state/filters/filtersSlice';
import { useAppSelector } from '@/state/hooks';
import { space, useAppTheme } from '@/styles';
import { MutedText, ToneChip } from '../common';

const SENTENCES_SHOWN = 3;

function StatusChip({ filter }: { filter: Filter }): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const count = useAppSelector((state) => selectLastCount(state, filter.id));
    if (validateFilter(filter).length > 0)
        return <ToneChip tone="fail" icon="alert-circle-outline" label={t('builder.needsFixing')} />;
    if (count === null) return <MutedText>{t('filters.notRun')}</MutedText>;
    return <ToneChip icon="history" label={t('filters.lastCount', { count, matches: formats.number(count) })} />;
}

/** A filter's name, how its last run went, what it asks and where it looks. */
export function FilterSummary({ filter }: { filter: Filter }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const wording = useCriterionWording();
    const leagues = useLeagueChoiceLabel(filter.leagueIds);
    const more = filter.criteria.length - SENTENCES_SHOWN;

    return (
        <View style={styles.summary}>
            <View style={styles.heading}>
                <Text role="heading" variant="titleMedium" style={styles.name}>
                    {filter.name}
                </Text>
                <StatusChip filter={filter} />
            </View>
            {filter.criteria.slice(0, SENTENCES_SHOWN).map((criterion, position) => (
                <Text key={position} variant="bodyMedium" style={[styles.sentence, { borderColor: colors.outlineVariant }]}>
                    {wording.sentence(criterion)}
                </Text>
            ))}
            {more > 0 && <MutedText variant="labelMedium">{t('filters.moreCriteria', { count: more })}</MutedText>}
            <MutedText>{`${t('filters.days', { count: filter.daysAhead })} · ${leagues}`}</MutedText>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { gap: space.s },
    heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: space.s },
    name: { maxWidth: '100%' },
    sentence: { borderLeftWidth: 3, paddingLeft: space.s },
});
