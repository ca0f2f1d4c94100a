import {
    BOARD_MEASURES,
    BOARDS,
    LEAST_MATCHES,
    rankLeaders,
    type Board,
    type BoardMeasure,
    type Leader,
} from '@football-filter/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Disclaimer, EmptyNotice, FoundList, MutedText, Segments } from '@/components/common';
import { useLeagues } from '@/hooks/useFootball';
import { centredColumn, space } from '@/styles';
import { LeaderRow } from './LeaderRow';
import { LeagueChoice } from './LeagueChoice';
import { MeasureChoice } from './MeasureChoice';

const chooseLeague = (league: string): void => router.setParams({ league });

/** The league is part of the address, so that a league's profile can link here. */
export function LeaderBoards(): ReactElement {
    const { t } = useTranslation();
    const { league: leagueId = '' } = useLocalSearchParams<{ league?: string }>();
    const [wantedBoard, setWantedBoard] = useState<Board>('teams');
    const [wantedMeasure, setWantedMeasure] = useState<BoardMeasure>();
    const leagues = useLeagues();

    // One league has no rivals to be ranked among, so whichever of the two is chosen last undoes the other.
    const board = leagueId && wantedBoard === 'leagues' ? 'teams' : wantedBoard;
    const chooseBoard = (chosen: Board): void => {
        if (leagueId && chosen === 'leagues') chooseLeague('');
        setWantedBoard(chosen);
    };
    const measures: readonly BoardMeasure[] = BOARD_MEASURES[board];
    const measure = measures.find((key) => key === wantedMeasure) ?? measures[0];
    const basis = board === 'players' ? t('leaders.totals') : t('leaders.averages', { least: LEAST_MATCHES[board] });

    const leaders = useMemo(() => {
        const ranked = leagues.filter(({ league }) => !leagueId || league.id === leagueId);
        return rankLeaders(ranked, board, measure);
    }, [leagues, leagueId, board, measure]);
    const renderLeader = useCallback(
        ({ item, index }: { item: Leader; index: number }) => (
            <View style={styles.line}>
                <LeaderRow leader={item} first={index === 0} last={index === leaders.length - 1} />
            </View>
        ),
        [leaders]
    );

    return (
        <FoundList
            search={leagueId}
            testID="leaders"
            tabIndex={0}
            data={leaders}
            renderItem={renderLeader}
            ListHeaderComponent={
                <View style={[styles.line, styles.choices]}>
                    <Segments
                        label={t('common.tabs.leaders')}
                        value={board}
                        onChange={chooseBoard}
                        options={BOARDS.map((value) => ({ value, label: t(`leaders.boards.${value}`) }))}
                    />
                    <View style={styles.pickers}>
                        <MeasureChoice measures={measures} chosen={measure} basis={basis} onChoose={setWantedMeasure} />
                        <LeagueChoice leagueId={leagueId} onChoose={chooseLeague} />
                    </View>
                    <MutedText>{basis}</MutedText>
                </View>
            }
            ListEmptyComponent={<EmptyNotice icon="trophy-outline" title={t('common.noData')} message={t('leaders.empty')} />}
            ListFooterComponent={Disclaimer}
            ListFooterComponentStyle={[styles.line, styles.foot]}
        />
    );
}

const styles = StyleSheet.create({
    line: { ...centredColumn, paddingHorizontal: space.page },
    choices: { gap: space.m, paddingTop: space.page, paddingBottom: space.m },
    pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
    foot: { paddingVertical: space.m },
});
