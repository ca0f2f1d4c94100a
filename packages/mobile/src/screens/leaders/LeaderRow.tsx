import { findMeasure, type BoardQuery, type Leader } from '@football-filter/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MutedText, Tappable, Text } from '@/components/common';
import { cardRowStyle, type CardPlace } from '@/components/leagues/cardRow';
import { stageName } from '@/components/leagues/stageName';
import { openLeague, openTeam } from '@/components/matches/openPages';
import { useFormats } from '@/hooks/useFormats';
import type { Formats } from '@/i18n/formats';
import { LARGE_TEXT, space, tabular, useAppTheme } from '@/styles';

const RANK_WIDTH = 20;

function valueText(formats: Formats, { measure: key }: BoardQuery, value: number): string {
    const measure = findMeasure(key);
    if (!measure) return formats.number(value);
    if (measure.yesNo) return formats.percent(100 * value);
    return 'percent' in measure && measure.percent ? formats.percent(value) : formats.average(value);
}

interface LeaderRowProps extends CardPlace {
    leader: Leader;
    query: BoardQuery;
}

/** A team or a player leads to the team's page, and a referee or a league to the league's. */
export const LeaderRow = memo(function LeaderRow({ leader, query, ...place }: LeaderRowProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const formats = useFormats();
    const { fontScale } = useWindowDimensions();
    const { rank, name, team, teamId, league, stage, matches, value } = leader;
    const stacked = fontScale > LARGE_TEXT;
    const origin = [
        team,
        query.board !== 'leagues' && league.name,
        formats.country(league.countryCode),
        league.season,
        stage && stageName(t, stage),
    ];

    return (
        <Tappable
            role="button"
            testID="leader"
            onPress={() => (teamId ? openTeam(teamId) : openLeague(league.id))}
            style={[cardRowStyle(place, colors), styles.row, stacked && styles.stacked]}
        >
            <MutedText variant="titleSmall" style={[styles.rank, fontScale > 1 && { minWidth: RANK_WIDTH * fontScale }]}>
                {rank}
            </MutedText>
            <View style={styles.words}>
                <Text variant="titleSmall">{name}</Text>
                <MutedText>{origin.filter(Boolean).join(' · ')}</MutedText>
            </View>
            <View style={stacked ? styles.ownLine : styles.figure}>
                <Text variant="titleMedium" style={styles.value}>
                    {valueText(formats, query, value)}
                </Text>
                {matches > 0 && <MutedText>{t('leagueProfile.sample', { count: matches })}</MutedText>}
            </View>
        </Tappable>
    );
});

const styles = StyleSheet.create({
    row: { columnGap: space.m, paddingHorizontal: space.m, paddingVertical: space.s },
    stacked: { flexWrap: 'wrap' },
    rank: { ...tabular, minWidth: RANK_WIDTH, textAlign: 'center' },
    words: { flex: 1 },
    figure: { alignItems: 'flex-end' },
    ownLine: { width: '100%', flexDirection: 'row-reverse', alignItems: 'baseline', gap: space.m },
    value: { ...tabular, lineHeight: 20 },
});
