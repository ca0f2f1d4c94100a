import type { StageTableRow } from '@football-filter/shared';
import type { TFunction } from 'i18next';
import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type TextStyle } from 'react-native';
import { COLUMN_WIDTH, LARGE_TEXT, space, strong, tabular, TOUCH_TARGET, useAppTheme } from '@/styles';
import { lineColor, MAX_CELL_SCALE, MutedText, Tappable, Text } from '../common';
import { openTeam } from '../matches/openPages';
import { FormChips } from '../matches/OutcomeChip';
import { spokenForm, type Form } from '../matches/outcomes';

type Essentials = 'position' | 'played' | 'points' | 'goalDiff';

export interface StandingsRow extends Pick<StageTableRow, Essentials>, Partial<Omit<StageTableRow, Essentials | 'team'>> {
    teamId: string;
    team: string;
    form?: Form;
    /** Whether it is the row that the reader came for. */
    stressed?: boolean;
    /** Why the row is shown, under the team's name. */
    note?: string;
    /** The name of the part of a split table that starts with this row. */
    startsSection?: string;
}

const WIDTHS = { played: 22, won: 22, drawn: 22, lost: 22, goals: 50, goalDiff: 32, points: 28 };
type Figure = keyof typeof WIDTHS;
const ALL_FIGURES = Object.keys(WIDTHS) as Figure[];
const FEW_FIGURES: Figure[] = ['played', 'goalDiff', 'points'];

/** What the page and the card take from the screen's width. */
const MARGINS = 2 * (space.page + space.m);
/** Room for a position and "Wolverhampton". */
const LEAST_TEAM_WIDTH = 120;
const ROOMY = 1.3;

interface Layout {
    figures: Figure[];
    /** Whether a team has a line of its own above its figures. */
    stacked: boolean;
    /** How far the figures grow with the text before they would no longer share a line. */
    scale: number;
    /** How much wider than usual their columns are: as much as the figures, or more where there is room to spare. */
    stretch: number;
}

function layoutOf(figures: Figure[], width: number, fontScale: number): Layout {
    const room = Math.min(width, COLUMN_WIDTH) - MARGINS;
    const needed = figures.reduce((total, figure) => total + WIDTHS[figure], 0);
    const stacked = (needed + LEAST_TEAM_WIDTH) * fontScale > room;
    const scale = Math.max(1, Math.min(fontScale, MAX_CELL_SCALE, room / needed));
    const isRoomy = 2 * needed * ROOMY * scale < room;
    return { figures, stacked, scale, stretch: isRoomy ? ROOMY * scale : scale };
}

function figureText(row: StandingsRow, figure: Figure): string {
    if (figure === 'goals') return `${row.goalsFor}–${row.goalsAgainst}`;
    return `${figure === 'goalDiff' && row.goalDiff > 0 ? '+' : ''}${row[figure]}`.replace('-', '−');
}

const spokenRow = (t: TFunction, row: StandingsRow, figures: Figure[]): string =>
    [
        `${row.position}. ${row.team}`,
        row.note,
        ...figures.map((figure) => `${t(`leagueProfile.spokenColumns.${figure}`)} ${figureText(row, figure)}`),
        row.form && spokenForm(t, row.form),
    ]
        .filter(Boolean)
        .join(', ');

const cellStyle = (figure: Figure, { stacked, stretch }: Layout): StyleProp<TextStyle> => [
    styles.figure,
    stretch === 1 ? widths[figure] : { minWidth: Math.floor(WIDTHS[figure] * stretch) },
    stacked && styles.spread,
];

const Row = memo(function Row({ row, ...layout }: Layout & { row: StandingsRow }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { figures, stacked, scale } = layout;
    const position = (
        <MutedText role={stacked ? undefined : 'cell'} variant="labelMedium" style={styles.position}>
            {row.position}
        </MutedText>
    );
    return (
        <Tappable
            role="row"
            aria-label={spokenRow(t, row, figures)}
            onPress={() => openTeam(row.teamId)}
            style={[styles.row, stacked && styles.wrapped, lineColor(colors.outlineVariant)]}
        >
            {!stacked && position}
            <View role="cell" style={stacked ? styles.teamLine : styles.team}>
                {stacked && position}
                <Text
                    variant="bodyMedium"
                    style={[styles.name, stacked && (scale > LARGE_TEXT ? styles.largeName : styles.team), row.stressed && strong]}
                >
                    {row.team}
                </Text>
                {row.note && <MutedText>{row.note}</MutedText>}
                {row.form && <FormChips form={row.form} size={16} />}
            </View>
            {figures.map((figure) => (
                <Text
                    key={figure}
                    role="cell"
                    variant="bodySmall"
                    maxFontSizeMultiplier={scale}
                    style={[cellStyle(figure, layout), (row.stressed || figure === 'points') && strong]}
                >
                    {figureText(row, figure)}
                </Text>
            ))}
        </Tappable>
    );
});

/** A league table, whole or in part, with wins, draws, losses and goals where its rows have them. Each row opens its team. */
export function StandingsTable({ label, rows }: { label: string; rows: readonly StandingsRow[] }): ReactElement {
    const { t } = useTranslation();
    const { width, fontScale } = useWindowDimensions();
    const layout = layoutOf(rows.every(({ won }) => typeof won === 'number') ? ALL_FIGURES : FEW_FIGURES, width, fontScale);
    return (
        <View role="table" aria-label={label}>
            <View role="row" style={styles.headings}>
                {!layout.stacked && (
                    <>
                        <MutedText
                            role="columnheader"
                            aria-label={t('leagueProfile.columns.position')}
                            variant="labelSmall"
                            style={styles.position}
                        >
                            #
                        </MutedText>
                        <MutedText role="columnheader" variant="labelSmall" style={styles.team}>
                            {t('leagueProfile.columns.team')}
                        </MutedText>
                    </>
                )}
                {layout.figures.map((figure) => (
                    <MutedText
                        key={figure}
                        role="columnheader"
                        variant="labelSmall"
                        maxFontSizeMultiplier={layout.scale}
                        style={cellStyle(figure, layout)}
                    >
                        {t(`leagueProfile.columns.${figure}`)}
                    </MutedText>
                ))}
            </View>
            {rows.map((row) => (
                <Fragment key={row.teamId}>
                    {row.startsSection && (
                        <View role="row" style={styles.headings}>
                            <Text role="rowheader" variant="labelMedium">
                                {row.startsSection}
                            </Text>
                        </View>
                    )}
                    <Row row={row} {...layout} />
                </Fragment>
            ))}
        </View>
    );
}

const widths = StyleSheet.create(Object.fromEntries(ALL_FIGURES.map((figure) => [figure, { minWidth: WIDTHS[figure] }])));

const styles = StyleSheet.create({
    headings: { flexDirection: 'row', paddingVertical: space.s },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: TOUCH_TARGET,
        paddingVertical: space.xs,
        borderTopWidth: StyleSheet.hairlineWidth,
    },
    wrapped: { flexWrap: 'wrap', rowGap: 2, paddingVertical: 6 },
    position: { ...tabular, minWidth: 22, paddingRight: space.xs },
    team: { flex: 1, gap: 2 },
    teamLine: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
    // Large, it leaves the form no room, which then goes under it.
    largeName: { flexGrow: 1, flexBasis: '70%' },
    name: { fontSize: 13, lineHeight: 17 },
    figure: { ...tabular, textAlign: 'right' },
    spread: { flexGrow: 1 },
});
