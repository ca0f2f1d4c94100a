import { LOOK_BACK_DAYS, type LookBack } from '@football-filter/shared';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Disclaimer, EmptyNotice, FoundList, MutedText, Segments, Text } from '@/components/common';
import { ColumnHeads } from '@/components/runs/ColumnHeads';
import { DayHeading } from '@/components/runs/DayHeading';
import { FixtureRow } from '@/components/runs/FixtureRow';
import {
    HEADS_ITEM,
    keyOfItem,
    STICKY_HEADS,
    toMatchItems,
    typeOfItem,
    withDayHeadings,
    type DayItem,
    type MatchItem,
} from '@/components/runs/listItems';
import { useFirstRows, useListPadding } from '@/components/runs/listMetrics';
import { AwaitingLeagues, lacksFixtures, LeagueGapsNote } from '@/components/runs/MissingLeaguesNote';
import { NewerAnswerOffer } from '@/components/runs/NewerAnswerOffer';
import { RunHeadline } from '@/components/runs/RunHeadline';
import type { FrozenRun } from '@/components/runs/useFrozenRun';
import { useRowContext } from '@/components/runs/useRowContext';
import { AppHeader } from '@/components/shell/AppHeader';
import { useFormats } from '@/hooks/useFormats';
import { space } from '@/styles';
import { LookBackProgress } from './LookBackProgress';
import { OutcomeTallies } from './OutcomeTallies';
import { useLookBackRun, type LookBackRequest } from './useLookBackRun';

/** At their lowest. */
const TALLY_HEIGHT = 480;
const ROW_HEIGHT = 68;
/** Half a year can hold tens of thousands, so the list grows as it is scrolled. */
const FIRST_MATCHES = 200;
const AT_FIRST: LookBackRequest = { days: 30 };

type Item = DayItem | MatchItem | typeof HEADS_ITEM;

/** The played matches that a filter would have found, and how they ended. */
export const LookBackPage = memo(function LookBackPage({ run }: { run: FrozenRun }): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const padding = useListPadding();
    const firstRows = useFirstRows(TALLY_HEIGHT, ROW_HEIGHT);
    const { name, criteria } = run.filter;
    const [request, setRequest] = useState(AT_FIRST);
    const { days } = request;
    const state = useLookBackRun(run, request);
    const lookBack = state.status === 'done' ? state.lookBack : undefined;

    const [most, setMost] = useState(FIRST_MATCHES);
    const shown = useMemo(() => lookBack?.latest(most) ?? [], [lookBack, most]);
    const data = useMemo(
        (): Item[] => (shown.length > 0 ? [HEADS_ITEM, ...withDayHeadings(toMatchItems(shown, formats))] : []),
        [formats, shown]
    );
    const context = useRowContext(run, { kind: 'played', shown, withDay: false, withLeague: true });

    const renderItem = useCallback(
        ({ item }: { item: Item }): ReactElement => {
            if (item.type === 'match') return <FixtureRow match={item.match} context={context} />;
            if (item.type === 'day') return <DayHeading day={item.day} />;
            const title = <Text variant="labelMedium">{t('lookBack.matches')}</Text>;
            return <ColumnHeads criteria={criteria} layout={context.layout} leading={title} />;
        },
        [context, criteria, t]
    );

    function choosePeriod(value: string): void {
        setRequest({ days: Number(value) });
        setMost(FIRST_MATCHES);
    }

    function answer({ found, all, since }: LookBack): ReactElement {
        if (all.matches === 0 && lacksFixtures(run.gaps)) return <AwaitingLeagues />;
        if (all.matches === 0) {
            return <EmptyNotice icon="calendar-blank-outline" title={t('lookBack.noResults')} message={t('lookBack.tryLonger')} />;
        }
        const counts = { count: all.matches, found: formats.number(found.matches), total: formats.number(all.matches) };
        return (
            <RunHeadline
                title={t('lookBack.headline', counts)}
                detail={t('lookBack.since', { date: formats.day({ kickoff: since, timeKnown: true }) })}
                criteria={criteria}
            />
        );
    }

    const header = (
        <View style={styles.header}>
            <Segments
                label={t('lookBack.period')}
                options={LOOK_BACK_DAYS.map((count) => ({ value: String(count), label: t('lookBack.days', { count }) }))}
                value={String(days)}
                onChange={choosePeriod}
            />
            <LeagueGapsNote gaps={run.gaps} />
            {state.status === 'working' && (
                <LookBackProgress progress={state.progress} onCancel={() => setRequest({ days, cancelled: true })} />
            )}
            {state.status === 'cancelled' && (
                <EmptyNotice
                    icon="history"
                    title={t('lookBack.cancelled')}
                    action={{ label: t('lookBack.restart'), onPress: () => setRequest({ days }) }}
                />
            )}
            {lookBack && (
                <View>
                    {answer(lookBack)}
                    {lookBack.found.matches > 0 && <OutcomeTallies lookBack={lookBack} />}
                    {lookBack.found.matches === 0 && lookBack.all.matches > 0 && (
                        <EmptyNotice
                            icon="filter-remove-outline"
                            title={t('lookBack.noneFound')}
                            message={t('lookBack.tryLonger')}
                        />
                    )}
                </View>
            )}
            {lookBack && lookBack.found.matches > 0 && <MutedText style={styles.method}>{t('lookBack.method')}</MutedText>}
        </View>
    );

    return (
        <>
            <AppHeader title={name ? t('lookBack.titleOf', { name }) : t('lookBack.title')} />
            <FoundList
                testID="look-back"
                firstRows={firstRows}
                onEndReached={() => setMost(Math.max(most, 2 * shown.length))}
                search={`${days} ${state.status}`}
                data={data}
                keyExtractor={keyOfItem}
                getItemType={typeOfItem}
                renderItem={renderItem}
                stickyHeaderIndices={STICKY_HEADS}
                contentContainerStyle={padding}
                ListHeaderComponent={header}
                ListFooterComponent={Disclaimer}
                ListFooterComponentStyle={styles.footer}
            />
            <NewerAnswerOffer run={run} showsNothing={lookBack?.all.matches === 0} ignoresClock />
        </>
    );
});

const styles = StyleSheet.create({
    header: { gap: space.s, paddingHorizontal: space.page, paddingVertical: space.m },
    method: { fontSize: 11, lineHeight: 15, paddingHorizontal: space.xs },
    footer: { paddingHorizontal: space.page, paddingTop: space.s },
});
