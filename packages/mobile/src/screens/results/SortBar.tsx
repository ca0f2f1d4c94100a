import type { Criterion } from '@football-filter/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionSheet, Icon, IconAction, Tappable, Text, type SheetItem } from '@/components/common';
import { ColumnHeads } from '@/components/runs/ColumnHeads';
import type { RowLayout } from '@/components/runs/useRowLayout';
import { useCriterionWording } from '@/hooks/useCriterionWording';
import { MODEST_SCALE, TOUCH_TARGET, useAppTheme } from '@/styles';
import { nextColumnSort, sortByValue } from './arrangement';
import type { ResultsView } from './useResultsView';

interface SortBarProps {
    criteria: readonly Criterion[];
    layout: RowLayout;
    view: ResultsView;
}

/** The line over the list: how it is sorted, the names of its columns, and the way to fold every league. */
export function SortBar({ criteria, layout, view: { sort, items, change } }: SortBarProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const wording = useCriterionWording();
    const [choosing, setChoosing] = useState(false);
    const byValue = sort.by === 'value' ? sort : undefined;
    const order = (descending: boolean): string => t(descending ? 'results.sort.highest' : 'results.sort.lowest');
    const label = sort.by === 'value' ? wording.label(criteria[sort.position]) : t(`results.sort.${sort.by}`);

    const choices = (): SheetItem[] => [
        ...(['league', 'time'] as const).map((by) => ({
            label: t(`results.sort.${by}`),
            selected: sort.by === by,
            onPress: () => change({ sort: { by } }),
        })),
        ...criteria.map((criterion, position) => ({
            label: criteria.length > 1 ? `${position + 1}. ${wording.label(criterion)}` : wording.label(criterion),
            detail: order((byValue?.position === position ? byValue : sortByValue(criteria, position)).descending),
            selected: byValue?.position === position,
            onPress: () => change({ sort: byValue?.position === position ? byValue : sortByValue(criteria, position) }),
        })),
    ];

    function foldAll(): ReactElement {
        const leagues = items.filter((item) => item.type === 'league');
        const unfolds = leagues.every(({ folded }) => folded);
        return (
            <IconAction
                icon={unfolds ? 'unfold-more-horizontal' : 'unfold-less-horizontal'}
                label={t(unfolds ? 'results.unfoldAll' : 'results.foldAll')}
                onPress={() => change({ folded: new Set(unfolds ? [] : leagues.map(({ match }) => match.leagueId)) })}
            />
        );
    }

    const reverse = byValue && (
        <IconAction
            icon={byValue.descending ? 'arrow-down' : 'arrow-up'}
            label={t('results.sort.reverse', { order: order(byValue.descending) })}
            onPress={() => change({ sort: { ...byValue, descending: !byValue.descending } })}
        />
    );
    return (
        <>
            <ColumnHeads
                criteria={criteria}
                layout={layout}
                sortedBy={byValue}
                onSort={(positions) => change({ sort: nextColumnSort(criteria, positions, sort) })}
                leading={
                    <Tappable
                        role="button"
                        aria-label={`${t('results.sort.title')}: ${label}`}
                        onPress={() => setChoosing(true)}
                        style={styles.button}
                    >
                        <Icon source="swap-vertical" size={18} color={colors.primary} />
                        <Text variant="labelMedium" color={colors.primary} numberOfLines={2} {...MODEST_SCALE} style={styles.label}>
                            {label}
                        </Text>
                    </Tappable>
                }
                trailing={sort.by === 'league' ? foldAll() : (reverse ?? null)}
            />
            {choosing && <ActionSheet title={t('results.sort.title')} items={choices()} onClose={() => setChoosing(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    button: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: TOUCH_TARGET },
    label: { flexShrink: 1, fontSize: 13 },
});
