import type { TableRow } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useFormats } from '@/hooks/useFormats';
import { LARGE_TEXT, strong, tabular } from '@/styles';
import { GridCell, GridRow, MAX_CELL_SCALE, type Column } from './Grid';
import { MutedText, Text } from './Text';

const FIGURE: Column = { width: 32, align: 'flex-end' };
const LAYOUT = { position: { width: 28 }, team: {}, played: FIGURE, goalDiff: FIGURE, points: FIGURE };
const FIGURES = ['played', 'goalDiff', 'points'] as const;

interface StandingsRow extends TableRow {
    /** Whether it is the row that the reader came for. */
    stressed?: boolean;
    /** Why the row is shown, under the team's name. */
    note?: string;
}

/** A league table, whole or in part. */
export function StandingsTable({ label, rows }: { label: string; rows: readonly StandingsRow[] }): ReactElement {
    const { t } = useTranslation();
    const { number } = useFormats();
    const { fontScale } = useWindowDimensions();
    // A name on a line of its own goes above all its figures.
    const columns =
        fontScale > LARGE_TEXT ? (['team', 'position', ...FIGURES] as const) : (['position', 'team', ...FIGURES] as const);
    return (
        <View role="table" aria-label={label}>
            <GridRow>
                {columns.map((column) => (
                    <GridCell key={column} {...LAYOUT[column]} heading={t(`leagueProfile.columns.${column}`)} />
                ))}
            </GridRow>
            {rows.map((row) => (
                <GridRow key={row.teamId}>
                    {columns.map((column) => (
                        <GridCell key={column} {...LAYOUT[column]}>
                            <Text
                                variant="bodyMedium"
                                maxFontSizeMultiplier={MAX_CELL_SCALE}
                                style={[tabular, (row.stressed || column === 'points') && strong]}
                            >
                                {column === 'team' ? row.team : number(row[column])}
                            </Text>
                            {column === 'team' && row.note && <MutedText>{row.note}</MutedText>}
                        </GridCell>
                    ))}
                </GridRow>
            ))}
        </View>
    );
}
