import { BOARDS, boardVenues, canBeReversed, type BoardQuery, type WantedBoard } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, Segments } from '@/components/common';
import { space } from '@/styles';
import { LeagueChoice } from './LeagueChoice';
import { MeasureChoice } from './MeasureChoice';

export function BoardControls({ query, onChoose }: { query: BoardQuery; onChoose(change: WantedBoard): void }): ReactElement {
    const { t } = useTranslation();
    const { board, measure, leagueId, lowestFirst } = query;
    const venues = boardVenues(query);
    return (
        <>
            <Segments
                label={t('common.tabs.leaders')}
                value={board}
                onChange={(chosen) => onChoose({ board: chosen })}
                options={BOARDS.map((value) => ({ value, label: t(`leaders.boards.${value}`) }))}
            />
            <View style={styles.line}>
                <MeasureChoice board={board} chosen={measure} onChoose={(chosen) => onChoose({ measure: chosen })} />
                <LeagueChoice leagueId={leagueId} onChoose={(chosen) => onChoose({ leagueId: chosen })} />
            </View>
            {canBeReversed(board) && (
                <View style={styles.chips}>
                    {venues.length > 1 && (
                        <ChipRow wrap label={t('leaders.venue')} style={styles.venues}>
                            {venues.map((venue) => (
                                <Chip
                                    key={venue}
                                    label={t(`team.venues.${venue}`)}
                                    selected={venue === query.venue}
                                    onPress={() => onChoose({ venue })}
                                />
                            ))}
                        </ChipRow>
                    )}
                    <Chip
                        role="button"
                        icon={lowestFirst ? 'sort-ascending' : 'sort-descending'}
                        label={t(lowestFirst ? 'leaders.lowestFirst' : 'leaders.highestFirst')}
                        onPress={() => onChoose({ lowestFirst: !lowestFirst })}
                    />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
    chips: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: space.s,
        marginVertical: -space.xs,
    },
    venues: { flexShrink: 1 },
});
