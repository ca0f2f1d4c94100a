import type { FootballIndex, MatchMeasureKey, StoredLeague } from '@football-filter/shared';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GridCell, GridRow, MAX_CELL_SCALE, MutedText, Panel, SectionHeading, Text, type Column } from '@/components/common';
import { useCriterionWording } from '@/hooks/useCriterionWording';
import { useFormats } from '@/hooks/useFormats';
import { space, tabular } from '@/styles';

const VENUES = ['all', 'home', 'away'] as const;
const FIGURE: Column = { width: 46, align: 'flex-end' };
const AVERAGED: MatchMeasureKey[] = [
    'goalsFor',
    'goalsAgainst',
    'xgFor',
    'xgAgainst',
    'shotsFor',
    'shotsOnTargetFor',
    'cornersFor',
    'cornersAgainst',
    'cardsFor',
    'foulsFor',
];

function Line({ name, note, cells }: { name: string; note?: string; cells: string[] }): ReactElement {
    return (
        <GridRow>
            <GridCell>
                <Text variant="bodyMedium">{name}</Text>
                {note && <MutedText>{note}</MutedText>}
            </GridCell>
            {cells.map((cell, at) => (
                <GridCell key={at} {...FIGURE}>
                    <Text variant="bodyMedium" maxFontSizeMultiplier={MAX_CELL_SCALE} style={tabular}>
                        {cell}
                    </Text>
                </GridCell>
            ))}
        </GridRow>
    );
}

interface TeamAveragesProps {
    index: FootballIndex;
    league: StoredLeague;
    teamId: string;
}

/** The team's averages this season in its own league, overall, at home and away. A figure that it lacks has no line. */
export function TeamAverages({ index, league, teamId }: TeamAveragesProps): ReactElement | null {
    const { t } = useTranslation();
    const formats = useFormats();
    const wording = useCriterionWording();
    const lines = useMemo(() => {
        const team = league.teamIds.indexOf(teamId);
        return AVERAGED.map((measure) => ({
            measure,
            averages: VENUES.map((venue) => index.teamAverages(league, measure, { venue })[team]),
        })).filter(({ averages: [overall] }) => overall);
    }, [index, league, teamId]);
    if (lines.length === 0) return null;

    const played = lines[0].averages.map((average) => average?.matches ?? 0);
    const title = t('team.averages');
    return (
        <>
            <SectionHeading title={title} />
            <Panel style={styles.panel}>
                <View role="table" aria-label={title} style={styles.table}>
                    <GridRow>
                        <GridCell heading={`${league.name} ${league.league.season}`} />
                        {VENUES.map((venue) => (
                            <GridCell key={venue} {...FIGURE} heading={t(`team.shortVenues.${venue}`)} />
                        ))}
                    </GridRow>
                    <Line name={t('team.matches')} cells={played.map(formats.number)} />
                    {lines.map(({ measure, averages }) => {
                        const count = averages[0]!.matches;
                        return (
                            <Line
                                key={measure}
                                name={wording.measureName(measure)}
                                note={count === played[0] ? undefined : t('leagueProfile.sample', { count })}
                                cells={averages.map((average) => (average ? formats.average(average.value) : '–'))}
                            />
                        );
                    })}
                </View>
            </Panel>
        </>
    );
}

const styles = StyleSheet.create({
    panel: { paddingVertical: 0, paddingHorizontal: space.m },
    // The first row's hairline lies under the card's own edge.
    table: { marginTop: -StyleSheet.hairlineWidth },
});
