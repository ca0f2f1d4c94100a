import type { Leader } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MutedText, Text } from '@/components/common';
import { CardRow, type CardPlace } from '@/components/leagues/CardRow';
import { useFormats } from '@/hooks/useFormats';
import { LARGE_TEXT, space, tabular } from '@/styles';

const RANK_WIDTH = 20;

export function LeaderRow({ leader, ...place }: CardPlace & { leader: Leader }): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { fontScale } = useWindowDimensions();
    const { rank, name, team, league, matches, value } = leader;
    const stacked = fontScale > LARGE_TEXT;
    const origin = [team, league.name !== name && league.name, formats.country(league.countryCode), league.season];

    return (
        <CardRow {...place} accessible testID="leader" style={[styles.row, stacked && styles.stacked]}>
            <MutedText variant="titleSmall" style={[styles.rank, { minWidth: RANK_WIDTH * fontScale }]}>
                {rank}
            </MutedText>
            <View style={styles.words}>
                <Text variant="titleSmall">{name}</Text>
                <MutedText>{origin.filter(Boolean).join(' · ')}</MutedText>
            </View>
            <View style={[styles.figure, stacked && styles.ownLine]}>
                <Text variant="titleMedium" style={styles.value}>
                    {matches === null ? formats.number(value) : formats.average(value)}
                </Text>
                {matches !== null && <MutedText>{t('leagueProfile.sample', { count: matches })}</MutedText>}
            </View>
        </CardRow>
    );
}

const styles = StyleSheet.create({
    row: { columnGap: space.m, paddingHorizontal: space.m, paddingVertical: space.s },
    stacked: { flexWrap: 'wrap' },
    rank: { ...tabular, textAlign: 'center' },
    words: { flex: 1 },
    figure: { alignItems: 'flex-end' },
    ownLine: { width: '100%', flexDirection: 'row-reverse', alignItems: 'baseline', gap: space.m },
    value: { ...tabular, lineHeight: 20 },
});
