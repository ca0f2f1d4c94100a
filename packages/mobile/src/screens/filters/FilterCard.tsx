import { findMeasure, validateFilter, type Filter } from '@football-filter/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
    ActionButton,
    CATEGORY_ICONS,
    Icon,
    IconAction,
    MutedText,
    Panel,
    Tappable,
    Text,
    lineColor,
    useIsCramped,
} from '@/components/common';
import { openInBuilder } from '@/components/filters/openInBuilder';
import { useRunFilter } from '@/components/filters/useRunFilter';
import { useCriterionWording } from '@/hooks/useCriterionWording';
import { useFormats } from '@/hooks/useFormats';
import { useLeagueChoiceLabel } from '@/hooks/useLeagueChoiceLabel';
import { selectLastCount } from '@/state/filters/filtersSlice';
import { useAppSelector } from '@/state/hooks';
import { radius, space, useAppTheme } from '@/styles';

const SENTENCES_SHOWN = 3;

function LastCount({ filterId }: { filterId: string }): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const count = useAppSelector((state) => selectLastCount(state, filterId));
    if (count === null) return <MutedText>{t('filters.notRun')}</MutedText>;
    return <Text variant="labelMedium">{t('filters.lastCount', { count, matches: formats.number(count) })}</Text>;
}

interface FilterCardProps {
    filter: Filter;
    onMenu(filter: Filter): void;
}

/** A filter's name, what it asks, where it looks and how its last run went. One that cannot run can be mended instead. */
export const FilterCard = memo(function FilterCard({ filter, onMenu }: FilterCardProps): ReactElement {
    const { t } = useTranslation();
    const { colors, tints } = useAppTheme();
    const wording = useCriterionWording();
    const runFilter = useRunFilter();
    const cramped = useIsCramped();
    const { id, name, criteria, daysAhead, leagueIds } = filter;
    const leagues = useLeagueChoiceLabel(leagueIds);
    const category = findMeasure(criteria[0]?.measureKey)?.category;
    const more = criteria.length - SENTENCES_SHOWN;
    const valid = validateFilter(filter).length === 0;
    const edit = (): void => openInBuilder({ id });
    const run = (): void => runFilter(filter);

    return (
        <Panel style={styles.card}>
            <View style={styles.row}>
                <Icon source={category ? CATEGORY_ICONS[category] : 'help'} size={20} color={tints.neutral.mark} />
                <Text role="heading" variant="titleMedium" style={styles.name}>
                    {name}
                </Text>
                <IconAction icon="dots-vertical" label={t('filters.actions.more', { name })} onPress={() => onMenu(filter)} />
            </View>
            {/* A larger target for the last button below, which is what screen readers and keyboards use. */}
            <Tappable accessible={false} tabIndex={-1} onPress={valid ? run : edit} style={styles.sentences}>
                {criteria.slice(0, SENTENCES_SHOWN).map((criterion, position) => (
                    <Text key={position} variant="bodyMedium" style={[styles.sentence, lineColor(colors.outlineVariant)]}>
                        {wording.sentence(criterion)}
                    </Text>
                ))}
                {more > 0 && <MutedText variant="labelMedium">{t('filters.moreCriteria', { count: more })}</MutedText>}
            </Tappable>
            <View style={[styles.row, styles.footer]}>
                <View style={styles.facts}>
                    <MutedText>{[t('filters.days', { count: daysAhead }), leagues].join(cramped ? '\n' : ' · ')}</MutedText>
                    {valid ? (
                        <LastCount filterId={id} />
                    ) : (
                        <Text variant="labelMedium" color={colors.error}>
                            {t('builder.needsFixing')}
                        </Text>
                    )}
                </View>
                {valid && <IconAction icon="pencil-outline" label={t('filters.actions.edit', { name })} onPress={edit} />}
                <ActionButton
                    mode={valid ? 'tonal' : 'outlined'}
                    icon={cramped ? undefined : valid ? 'play' : 'wrench-outline'}
                    label={t(valid ? 'filters.run' : 'filters.fix')}
                    accessibilityLabel={t(valid ? 'filters.actions.run' : 'filters.actions.fix', { name })}
                    onPress={valid ? run : edit}
                />
            </View>
        </Panel>
    );
});

const styles = StyleSheet.create({
    card: { flexGrow: 1, gap: 0, padding: 0, paddingTop: space.xs, paddingLeft: space.m, paddingBottom: space.m },
    row: { flexDirection: 'row', alignItems: 'center', columnGap: space.s },
    name: { flex: 1, lineHeight: 20, paddingVertical: 6 },
    sentences: { flexGrow: 1, gap: space.s, paddingRight: space.m, paddingBottom: space.s, borderRadius: radius.chip },
    sentence: { borderLeftWidth: 3, paddingLeft: space.s },
    footer: { flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.xs, paddingRight: space.m },
    facts: { flexGrow: 1, flexBasis: 110, gap: 2 },
});
