import { type FigureName, FIGURES, type MatchFigure } from '@football-filter/shared';
import { nameKey } from '../../catalogue';

type Side = 'home' | 'away';

const KICKOFF = ['kickoff utc', 'kickoff', 'kickoff time', 'start time'];
const YELLOW_CARDS = ['yellow cards', 'yellow', 'yellows'];

/**
 * Every figure is read under its own name: `home_shots_on_target`. These are its other headings. A word stands beside the side
 * (`corner_kicks_home`), and a pattern has `*` for the side or `?` for its initial (`?C` is `HC` and `AC`).
 */
// prettier-ignore
const OTHER_HEADINGS: Partial<Record<FigureName, string[]>> = {
    Goals: ['ft?g', '?g', 'g?', 'ft *', 'ft * goals', 'full time * goals', 'score', 'goal', 'goal count', 'goals ft', 'score ft', 'ft'],
    GoalsHT: [
        'ht?g', 'ht * goals', 'half time * goals', 'goals * ht', 'score ht', 'ht goals', 'ht score', 'half time goals', 'goals half time',
        'goal count half time', 'half time', 'ht',
    ],
    Corners: ['?c', 'corner', 'corner count', 'corner kicks'],
    CornersHT: ['corners * ht', 'ht corners', 'first half corners'],
    YellowCards: ['?y', ...YELLOW_CARDS],
    RedCards: ['?r', 'red', 'reds'],
    Shots: ['?s', 'total shots'],
    ShotsOnTarget: ['?st', 'shots on goal', 'sot'],
    Fouls: ['?f'],
    Xg: ['?xg', 'expected goals'],
    GoalsAET: ['score aet'],
    ShootOut: ['pens', 'penalty shoot out'],
};

/** Headings that number the sides or letter them. */
const UNEVEN_HEADINGS: Partial<Record<MatchFigure, string[]>> = {
    homeGoals: ['score 1', 'hgoal'],
    awayGoals: ['score 2', 'vgoal'],
    homeXg: ['team a xg'],
    awayXg: ['team b xg'],
};

function sided(side: Side, words: string[]): string[] {
    return words.flatMap((word) =>
        /[*?]/.test(word)
            ? word.replace('*', side).replace('?', side[0])
            : [`${side} ${word}`, `${word} ${side}`, `${side} team ${word}`, `${word} ${side} ft`]
    );
}

const FIGURE_HEADINGS = Object.fromEntries(
    FIGURES.flatMap((figure) =>
        (['home', 'away'] as const).map((side) => [
            figure[side],
            [...sided(side, [figure.name, ...(OTHER_HEADINGS[figure.name] ?? [])]), ...(UNEVEN_HEADINGS[figure[side]] ?? [])],
        ])
    )
) as Record<MatchFigure, string[]>;

const GOAL_MINUTES = ['goal minutes', 'goal timings', 'min goals'];

const LEAGUE_HEADINGS = {
    league: ['div', 'league', 'league id', 'competition', 'comp', 'division', 'league name', 'competition name', 'tournament'],
    country: ['country', 'country code'],
    season: ['season'],
};

/** Every column of a match that is read, with its headings, best first. No odds are among them. */
// prettier-ignore
const MATCH_HEADINGS = {
    ...LEAGUE_HEADINGS,
    /** `ENGLAND 2`, in a file whose `Div` has the league's name. */
    tier: ['league'],
    stage: ['stage', 'phase'],
    group: ['group', 'conference'],
    round: ['round', 'round number', 'matchday'],
    date: ['date', 'match date', 'datetime', 'utc date', 'date utc', 'date gmt', 'fecha', 'datum', 'tarih', ...KICKOFF, 'data'],
    time: ['time', 'time utc', 'time gmt', 'match time', 'ko', 'hora', 'uhrzeit', 'heure', 'saat', ...KICKOFF],
    timezone: ['timezone'],
    home: ['home team', 'home', 'home team name', 'home name', 'team 1', 'heim', 'domicile', 'ev sahibi', 'mandante', 'local', 'ht'],
    away: ['away team', 'away', 'away team name', 'away name', 'team 2', 'gast', 'extérieur', 'deplasman', 'visitante', 'visitor', 'at'],
    homeIdent: ['home ident'],
    awayIdent: ['away ident'],
    homeCountry: ['home country'],
    awayCountry: ['away country'],
    status: ['status', 'match status'],
    /** `F`, `E` or `P`: how long the match went on. */
    ending: ['full time'],
    score: ['score', 'ft', 'final score', 'ft score', 'full time score', 'result', 'resultado', 'ergebnis', 'skor', 'placar'],
    halfTimeScore: ['ht', 'half time', 'ht score', 'half time score'],
    ...FIGURE_HEADINGS,
    homeGoalMinutes: sided('home', GOAL_MINUTES),
    awayGoalMinutes: sided('away', GOAL_MINUTES),
    referee: ['referee', 'ref'],
};

/** The same for lists of players, deductions and aliases. */
const LIST_HEADINGS = {
    ...LEAGUE_HEADINGS,
    player: ['player', 'player name', 'full name', 'name'],
    team: ['team', 'squad', 'club', 'current club', 'team name'],
    goals: ['goals', 'gls', 'goals overall'],
    assists: ['assists', 'ast', 'assists overall'],
    yellowCards: ['crdy', ...YELLOW_CARDS, 'yellow cards overall'],
    points: ['points', 'pts'],
    deducted: ['deduction', 'deducted', 'points deducted', 'points deduction'],
    /** Never read: it tells a league table, which has teams and points too, from a list of deductions. */
    played: ['played', 'pld', 'pl', 'mp', 'p', 'gp', 'won', 'w'],
    alias: ['alias', 'aliases'],
};

export type Column = keyof typeof MATCH_HEADINGS | keyof typeof LIST_HEADINGS;

/** Where each column stands in a row. */
export type Columns = Partial<Record<Column, number>>;

export type Layout = 'matches' | 'players' | 'deductions' | 'aliases';

/** A heading such as `kickoff` or `HT` can mean two things; it goes to the first column that needs it. */
function columnFinder(headings: Partial<Record<Column, string[]>>): (headingKeys: string[]) => Columns {
    const keysByColumn = Object.entries(headings).map(([column, texts]) => [column as Column, texts.map(nameKey)] as const);
    return (headingKeys) => {
        const unclaimed = new Map(headingKeys.map((key, position) => [key, position] as const).reverse());
        const columns: Columns = {};
        for (const [column, keys] of keysByColumn) {
            const key = keys.find((candidate) => unclaimed.has(candidate));
            if (key === undefined) continue;
            columns[column] = unclaimed.get(key);
            unclaimed.delete(key);
        }
        return columns;
    };
}

const [matchColumnsOf, listColumnsOf] = [MATCH_HEADINGS, LIST_HEADINGS].map(columnFinder);

/** What a file with these headings lists, and where its columns stand. */
export function layoutOf(headingKeys: string[]): { layout: Layout; columns: Columns } | undefined {
    const ofMatches = matchColumnsOf(headingKeys);
    if ('date' in ofMatches && 'home' in ofMatches && 'away' in ofMatches) return { layout: 'matches', columns: ofMatches };

    const columns = listColumnsOf(headingKeys);
    const has = (...any: Column[]): boolean => any.some((column) => column in columns);
    if (has('alias') && has('team', 'player')) return { layout: 'aliases', columns };
    if (has('player') && has('team') && has('goals', 'assists', 'yellowCards') && !('date' in ofMatches))
        return { layout: 'players', columns };
    if (has('team') && has('points', 'deducted') && !has('played')) return { layout: 'deductions', columns };
    return undefined;
}
