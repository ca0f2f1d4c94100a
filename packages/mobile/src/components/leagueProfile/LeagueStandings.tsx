import type { StoredLeague } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { strong, tabular } from '@/styles';
import { GridCell, GridRow, MAX_CELL_SCALE, MutedText, Panel, SectionHeading, type Column } from '../common';

const COLUMNS = ['position', 'team', 'played', 'goalDiff', 'points'] as const;
const FIGURE: Column = { width: 32, align: 'flex-end' };
const LAYOUT = { position: { width: 28 }, team: {}, played: FIGURE, goalDiff: FIGURE, points: FIGURE };

export function LeagueStandings({ league }: { league: StoredLeague }): ReactElement {
    const { t } = useTranslation();
    const title = [t('leagueProfile.standings'), league.league.stage].filter(Boolean).join(' · ');
    const rows = league.standings.map((standing, place) => ({ ...standing, team: league.teamNames[league.ranking[place]] }));
    return (
        <>
            <SectionHeading title={title} />
            <MutedText>{t(league.hasTable ? 'leagueProfile.computed' : 'common.noData')}</MutedText>
            {league.hasTable && (
                <Panel>
                    <View role="table" aria-label={title}>
                        <GridRow>
                            {COLUMNS.map((column) => (
                                <GridCell key={column} {...LAYOUT[column]} heading={t(`proof.standings.${column}`)} />
                            ))}
                        </GridRow>
                        {rows.map((row) => (
                            <GridRow key={row.teamId}>
                                {COLUMNS.map((column) => (
                                    <GridCell key={column} {...LAYOUT[column]}>
                                        <Text
                                            variant="bodyMedium"
                                            maxFontSizeMultiplier={MAX_CELL_SCALE}
                                            style={[tabular, column === 'points' && strong]}
                                        >
                                            {row[column]}
                                        </Text>
                                    </GridCell>
                                ))}
                            </GridRow>
                        ))}
                    </View>
                </Panel>
            )}
        </>
    );
}
