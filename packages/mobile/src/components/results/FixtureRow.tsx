import { SUBJECTS, type MatchSummary } from '@football-filter/shared';
import { router } from 'expo-router';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useFormats } from '@/hooks/useFormats';
import { useLiveMatch } from '@/hooks/useLiveMatch';
import { useCriterionWording } from '@/i18n/describeCriterion';
import { space, TOUCH_TARGET, useAppTheme } from '@/styles';
import { MutedText } from '../common';
import { StarToggle } from '../favourites/StarToggle';
import { MatchRow } from '../matches/MatchRow';
import type { HeldRun } from './useHeldRun';
import { useValueWording } from './useValueWording';
import { ValueChip } from './ValueChip';

/** With more values than this, their labels would bury the teams, so their numbers stand alone. */
const MOST_LABELLED = 4;

interface FixtureRowProps {
    run: HeldRun;
    match: MatchSummary;
}

/** A match with every value, or a miss with those that failed. The verdict is worked out only when the row comes on screen. */
export const FixtureRow = memo(function FixtureRow({ run, match }: FixtureRowProps): ReactElement | null {
    const { t } = useTranslation();
    const { tints } = useAppTheme();
    const formats = useFormats();
    const wording = useCriterionWording();
    const values = useValueWording();
    const live = useLiveMatch(match);
    const { criteria } = run.filter;
    const verdict = useMemo(() => run.index.verdict(run.filter.criteria, match.id, run.at), [run, match.id]);
    if (!verdict) return null;

    const isMiss = !verdict.passed;
    const chips = verdict.criteria
        .map((result, position) => ({
            position,
            passed: result.passed,
            label: wording.label(criteria[position]),
            value: values.value(criteria[position], result),
            needed: isMiss && result.value !== null ? t('results.needs', { threshold: values.threshold(criteria[position]) }) : '',
        }))
        .filter(({ passed }) => passed !== isMiss);
    const league = isMiss ? `${match.leagueName} · ${formats.country(match.countryCode)}` : '';
    const warnings = SUBJECTS.filter((subject) => verdict.unresolved[subject] > 0).map((subject) =>
        t('results.unresolved', { team: match[subject], count: verdict.unresolved[subject] })
    );
    const spoken = chips.map(({ label, value, needed }) => `${label} ${value} ${needed}`.trim());

    return (
        <MatchRow
            match={live}
            withDate={isMiss}
            trailing={<StarToggle match={live} />}
            onPress={() => router.navigate({ pathname: '/proof/[id]', params: { id: match.id } })}
            valuesLabel={[league, ...spoken, ...warnings].filter(Boolean).join(', ')}
            values={
                <View style={styles.values}>
                    {isMiss && <MutedText style={styles.line}>{league}</MutedText>}
                    {chips.map((chip) => (
                        <ValueChip
                            key={chip.position}
                            {...chip}
                            position={criteria.length > 1 ? chip.position : undefined}
                            label={chips.length <= MOST_LABELLED ? chip.label : undefined}
                        />
                    ))}
                    {warnings.map((warning) => (
                        <View key={warning} style={[styles.line, styles.warning]}>
                            <Icon source="timer-sand" size={14} color={tints.warning.text} />
                            <Text variant="bodySmall" style={[styles.warningText, { color: tints.warning.text }]}>
                                {warning}
                            </Text>
                        </View>
                    ))}
                </View>
            }
        />
    );
});

const styles = StyleSheet.create({
    // The values also take the room under the star.
    values: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginRight: space.s - TOUCH_TARGET },
    line: { width: '100%' },
    warning: { flexDirection: 'row', gap: space.xs },
    warningText: { flex: 1 },
});
