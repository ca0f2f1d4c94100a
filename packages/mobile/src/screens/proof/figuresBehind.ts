import { findMeasure, type FootballIndex, type ProofRow, type TeamFigure } from '@football-filter/shared';
import type { TFunction } from 'i18next';

/** The pairs that a score does not tell: the team's figure, then its opponent's. */
const PAIRS = {
    halfTime: ['goalsForHT', 'goalsAgainstHT'],
    corners: ['cornersFor', 'cornersAgainst'],
    yellowCards: ['yellowCardsFor', 'yellowCardsAgainst'],
    redCards: ['redCardsFor', 'redCardsAgainst'],
} satisfies Record<string, [TeamFigure, TeamFigure]>;

const NAMES = Object.keys(PAIRS) as (keyof typeof PAIRS)[];

/** "Corners 9–6": what a match's value was worked out from. Empty where the score says it all, or there is no value. */
export function figuresBehind(t: TFunction, index: FootballIndex, measureKey: string, row: ProofRow): string {
    const measure = findMeasure(measureKey);
    const league = index.findLeague(row.leagueId);
    if (!measure || measure.kind === 'table' || !league || row.value === null) return '';

    const needed = NAMES.filter((name) => PAIRS[name].some((figure) => measure.needs.includes(figure)));
    if (needed.length === 0) return '';
    const figures = league.teamFigures(league.findMatch(row.matchId), row.venue);
    return needed
        .map((name) => t(`proof.figures.${name}`, { score: PAIRS[name].map((figure) => figures[figure] ?? '?').join('–') }))
        .join(' · ');
}
