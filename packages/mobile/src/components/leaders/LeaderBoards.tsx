import {
    BOARD_MEASURES,
    isMeasureKey,
    MIN_LEADER_MATCHES,
    rankLeaders,
    type Board,
    type BoardMeasure,
} from '@football-filter/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useLeagues } from '@/hooks/useFootball';
import { useFormats } from '@/hooks/useFormats';
import { useCriterionWording } from '@/i18n/describeCriterion';
import { space, tabular } from '@/styles';
import { Disclaimer, EmptyNotice, MutedText, Page, Segments } from '../common';
import { LeagueChoice } from './LeagueChoice';

const BOARDS = Object.keys(BOARD_MEASURES) as Board[];

export function LeaderBoards(): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { measureName } = useCriterionWording();
    const { league: leagueId = '' } = useLocalSearchParams<{ league?: string }>();
    const [board, setBoard] = useState<Board>('teams');
    const [wanted, setWanted] = useState<BoardMeasure>('points');
    const measures: readonly BoardMeasure[] = BOARD_MEASURES[board];
    const measure = measures.includes(wanted) ? wanted : measures[0];
    const leagues = useLeagues();
    const leaders = useMemo(
        () =>
            rankLeaders(
                leagues.filter(({ league }) => !leagueId || league.id === leagueId),
                board,
                measure
            ),
        [leagues, leagueId, board, measure]
    );
    return (
        <Page>
            <Segments<Board>
                label={t('common.tabs.leaders')}
                value={board}
                onChange={setBoard}
                options={BOARDS.map((value) => ({ value, label: t(`leaders.${value}`) }))}
            />
            <LeagueChoice leagueId={leagueId} onChange={(league) => router.setParams({ league })} />
            <Segments<BoardMeasure>
                quiet
                label={t('leaders.measure')}
                value={measure}
                onChange={setWanted}
                options={measures.map((value) => ({
                    value,
                    label: isMeasureKey(value) ? measureName(value) : t(`leaders.${value}`),
                }))}
            />
            <MutedText>
                {board === 'players' ? t('leaders.totals') : t('leaders.averages', { least: MIN_LEADER_MATCHES })}
            </MutedText>
            {leaders.length === 0 && <EmptyNotice icon="trophy-outline" title={t('common.noData')} message={t('leaders.empty')} />}
            {leaders.map(({ rank, name, team, league, matches, value }, place) => (
                <View key={place} style={styles.row}>
                    <Text variant="titleSmall" style={[tabular, styles.rank]}>
                        {rank}
                    </Text>
                    <View style={styles.words}>
                        <Text variant="titleSmall">{name}</Text>
                        <MutedText>
                            {[
                                team,
                                board !== 'leagues' && league.name,
                                formats.country(league.countryCode),
                                matches && t('leaders.sample', { matches }),
                            ]
                                .filter(Boolean)
                                .join(' · ')}
                        </MutedText>
                    </View>
                    <Text variant="titleMedium" style={tabular}>
                        {matches === null ? formats.number(value) : formats.average(value)}
                    </Text>
                </View>
            ))}
            <Disclaimer />
        </Page>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
    rank: { minWidth: space.section, textAlign: 'right' },
    words: { flex: 1 },
});
