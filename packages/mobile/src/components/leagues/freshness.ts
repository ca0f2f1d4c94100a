import { figureSetOf, type Kickoff, type StoredLeague, type TeamFigure } from '@football-filter/shared';
import type { TFunction } from 'i18next';
import type { Formats } from '@/i18n/formats';
import { needsYear } from '@/i18n/matchText';
import { latestResults, nextFixtures } from './leagueMatches';

/** The figures that people choose a league by. Every league has goals. */
const NAMED_FIGURES = {
    corners: 'cornersFor',
    cards: 'yellowCardsFor',
    shots: 'shotsFor',
    fouls: 'foulsFor',
    xg: 'xgFor',
    goalTimes: 'lateGoalsFor',
} satisfies Record<string, TeamFigure>;
const FIGURE_NAMES = Object.keys(NAMED_FIGURES) as (keyof typeof NAMED_FIGURES)[];

export const dayText = (formats: Formats, day: Kickoff, now: number): string =>
    needsYear(day, now) ? formats.shortDate(day) : formats.day(day);

/** "Last result Sun 3 Jan · next Sat 9 Jan". It describes what the phone holds, whatever the backend has by now. */
export function freshnessText(t: TFunction, formats: Formats, league: StoredLeague, now: number): string {
    const [latest] = latestResults(league, 1);
    const [next] = nextFixtures(league, now, 1);
    return [
        latest ? t('leagues.freshness.latest', { date: dayText(formats, latest, now) }) : t('leagues.freshness.noResults'),
        next ? t('leagues.freshness.next', { date: dayText(formats, next, now) }) : t('leagues.freshness.noFixtures'),
    ].join(' · ');
}

/** "Goals, corners, cards, xG", or "Goals only". */
export function figuresText(t: TFunction, league: StoredLeague): string {
    const held = FIGURE_NAMES.filter((name) => league.hasFigures(figureSetOf([NAMED_FIGURES[name]])));
    if (held.length === 0) return t('leagues.figures.goalsOnly');
    return [t('leagues.figures.goals'), ...held.map((name) => t(`leagues.figures.${name}`))].join(', ');
}
