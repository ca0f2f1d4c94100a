import { countsTableOnly, type Leader, type Ranking } from '@football-filter/shared';
import type { TFunction } from 'i18next';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Disclaimer, EmptyNotice, FoundList, MutedText } from '@/components/common';
import { cardColumn } from '@/components/leagues/cardRow';
import { UnavailableLeague } from '@/components/leagues/UnavailableLeague';
import { MissingLeaguesNote } from '@/components/runs/MissingLeaguesNote';
import { useLeague } from '@/hooks/useFootball';
import { useAppSelector } from '@/state/hooks';
import { selectMissingCount } from '@/state/sync';
import { space } from '@/styles';
import { BoardControls } from './BoardControls';
import { LeaderRow } from './LeaderRow';
import { useBoardQuery } from './useBoardQuery';
import { useRanking } from './useRanking';

const NOBODY: Leader[] = [];

/** Which matches the board counts. */
function basisOf(t: TFunction, { query, leastMatches }: Ranking): string {
    if (query.board === 'players') return t('leaders.totals');
    const counted = t(countsTableOnly(query.measure) ? 'leaders.tableMatches' : 'leaders.seasonMatches');
    return leastMatches > 1 ? `${counted} ${t('leaders.leastMatches', { least: leastMatches })}` : counted;
}

function MissingLeagues(): ReactElement {
    return <MissingLeaguesNote count={useAppSelector(selectMissingCount)} />;
}

function NobodyRanked({ ranking: { query } }: { ranking: Ranking }): ReactElement {
    const { t } = useTranslation();
    const league = useLeague(query.leagueId);
    if (query.leagueId && !league) return <UnavailableLeague id={query.leagueId} />;
    const isCupPoints = league?.kind === 'cup' && countsTableOnly(query.measure);
    return (
        <EmptyNotice
            icon="trophy-outline"
            title={t(isCupPoints ? 'leaders.cupPoints' : 'common.noData')}
            message={t('leaders.empty')}
        />
    );
}

export function LeaderBoards(): ReactElement {
    const { t } = useTranslation();
    const [query, choose] = useBoardQuery();
    const ranking = useRanking(query);
    const renderLeader = useCallback(
        ({ item, index }: { item: Leader; index: number }) =>
            ranking && (
                <LeaderRow leader={item} query={ranking.query} first={index === 0} last={index === ranking.leaders.length - 1} />
            ),
        [ranking]
    );

    return (
        <FoundList
            search={query.leagueId}
            testID="leaders"
            tabIndex={0}
            data={ranking?.leaders ?? NOBODY}
            renderItem={renderLeader}
            contentContainerStyle={styles.list}
            ListHeaderComponent={
                <View style={styles.header}>
                    <BoardControls query={query} onChoose={choose} />
                    {!query.leagueId && <MissingLeagues />}
                    {ranking && <MutedText>{basisOf(t, ranking)}</MutedText>}
                </View>
            }
            ListEmptyComponent={ranking && <NobodyRanked ranking={ranking} />}
            ListFooterComponent={ranking && Disclaimer}
            ListFooterComponentStyle={styles.foot}
        />
    );
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: space.page },
    header: { ...cardColumn, gap: space.m, paddingTop: space.page, paddingBottom: space.m },
    foot: { ...cardColumn, paddingVertical: space.m },
});
