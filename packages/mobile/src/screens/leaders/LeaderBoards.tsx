import { BOARD_LENGTH, countsTableOnly, type BoardQuery, type Ranking } from '@football-filter/shared';
import type { TFunction } from 'i18next';
import { startTransition, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Disclaimer, EmptyNotice, MutedText } from '@/components/common';
import { UnavailableLeague } from '@/components/leagues/UnavailableLeague';
import { MissingLeaguesNote } from '@/components/runs/MissingLeaguesNote';
import { useLeague } from '@/hooks/useFootball';
import { useAppSelector } from '@/state/hooks';
import { selectMissingCount } from '@/state/sync';
import { centredColumn, space } from '@/styles';
import { BoardControls } from './BoardControls';
import { LeaderRow } from './LeaderRow';
import { useBoard } from './useBoard';

/** At their least, so that the rows built at first always run past the screen's edge. */
const CONTROLS_HEIGHT = 220;
const ROW_HEIGHT = 52;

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
    const { height } = useWindowDimensions();
    const { query, ranking, choose } = useBoard();
    // A board is too short to repay a recycling list's layout passes. Rows below the screen wait for the first scroll.
    const [scrolled, setScrolled] = useState<BoardQuery>();
    const rowCount = scrolled === query ? BOARD_LENGTH : Math.ceil((height - CONTROLS_HEIGHT) / ROW_HEIGHT);

    return (
        <ScrollView
            testID="leaders"
            tabIndex={0}
            scrollEventThrottle={100}
            onScroll={() => startTransition(() => setScrolled(query))}
            contentContainerStyle={styles.page}
        >
            <BoardControls query={query} onChoose={choose} />
            {!query.leagueId && <MissingLeagues />}
            {ranking && (
                <>
                    <MutedText>{basisOf(t, ranking)}</MutedText>
                    <View>
                        {ranking.leaders.slice(0, rowCount).map((leader, at, { length }) => (
                            <LeaderRow key={at} leader={leader} query={ranking.query} first={at === 0} last={at === length - 1} />
                        ))}
                        {ranking.leaders.length === 0 && <NobodyRanked ranking={ranking} />}
                    </View>
                    {ranking.leaders.length <= rowCount && <Disclaimer />}
                </>
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    page: { ...centredColumn, gap: space.m, padding: space.page },
});
