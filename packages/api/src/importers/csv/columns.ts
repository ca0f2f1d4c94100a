import { nameKey } from '../../catalogue';

/** The headings of a figure that each team has: `home_corners`, `corners_home`, and the like. */
function sided(side: 'home' | 'away', ...figures: string[]): string[] {
    return figures.flatMap((figure) => [`${side} ${figure}`, `${figure} ${side}`, `${side} team ${figure}`]);
}

const KICKOFF = ['kickoff utc', 'kickoff', 'kickoff time', 'start time'];
const GOALS = ['goals', 'score', 'goal', 'goal count', 'goals ft', 'score ft', 'ft'];
const HALF_TIME_GOALS = ['goals ht', 'score ht', 'ht goals', 'ht score', 'half time goals', 'goals half time', 'half time', 'ht'];
const CORNERS = ['corners', 'corner', 'corner count', 'corner kicks'];
const YELLOW_CARDS = ['yellow cards', 'yellow', 'yellows'];
const RED_CARDS = ['red cards', 'red', 'reds'];

/** Every column that is read, with its headings, best first. No odds are among them. */
// prettier-ignore
const HEADINGS = {
    league: ['div', 'league', 'league id', 'competition', 'comp', 'division', 'league name', 'competition name', 'tournament'],
    country: ['country', 'country code'],
    season: ['season'],
    stage: ['stage', 'phase'],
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
    homeGoals: ['fthg', 'hg', 'gh', 'score 1', 'hgoal', 'ft home', 'ft home goals', 'full time home goals', ...sided('home', ...GOALS)],
    awayGoals: ['ftag', 'ag', 'ga', 'score 2', 'vgoal', 'ft away', 'ft away goals', 'full time away goals', ...sided('away', ...GOALS)],
    homeGoalsHT: ['hthg', 'ht home goals', 'half time home goals', ...sided('home', ...HALF_TIME_GOALS)],
    awayGoalsHT: ['htag', 'ht away goals', 'half time away goals', ...sided('away', ...HALF_TIME_GOALS)],
    homeCorners: ['hc', ...sided('home', ...CORNERS)],
    awayCorners: ['ac', ...sided('away', ...CORNERS)],
    homeYellowCards: ['hy', ...sided('home', ...YELLOW_CARDS)],
    awayYellowCards: ['ay', ...sided('away', ...YELLOW_CARDS)],
    homeRedCards: ['hr', ...sided('home', ...RED_CARDS)],
    awayRedCards: ['ar', ...sided('away', ...RED_CARDS)],
    referee: ['referee', 'ref'],
    player: ['player', 'player name', 'name'],
    team: ['team', 'squad', 'club', 'team name'],
    goals: ['goals', 'gls'],
    assists: ['assists', 'ast'],
    yellowCards: ['crdy', ...YELLOW_CARDS],
    points: ['points', 'pts'],
    deducted: ['deduction', 'deducted', 'points deducted', 'points deduction'],
    /** Never read: it tells a league table, which has teams and points too, from a list of deductions. */
    played: ['played', 'pld', 'pl', 'mp', 'p', 'gp', 'won', 'w'],
    alias: ['alias', 'aliases'],
};

export type Column = keyof typeof HEADINGS;

/** Where each column stands in a row. */
export type Columns = Partial<Record<Column, number>>;

const KEYS = Object.entries(HEADINGS).map(([column, headings]) => [column as Column, headings.map(nameKey)] as const);

/** A heading such as `kickoff` or `HT` can mean two things; it goes to the first column that needs it. */
export function columnsOf(headingKeys: string[]): Columns {
    const columns: Columns = {};
    const taken = new Set<number>([-1]);
    for (const [column, keys] of KEYS) {
        const position = keys.map((key) => headingKeys.indexOf(key)).find((index) => !taken.has(index));
        if (position === undefined) continue;
        columns[column] = position;
        taken.add(position);
    }
    return columns;
}

export type Layout = 'matches' | 'players' | 'deductions' | 'aliases';

export function layoutOf(columns: Columns): Layout | undefined {
    const has = (...any: Column[]): boolean => any.some((column) => column in columns);
    if (has('date') && has('home') && has('away')) return 'matches';
    if (has('alias') && has('team', 'player')) return 'aliases';
    if (has('player') && has('team') && has('goals', 'assists', 'yellowCards') && !has('date')) return 'players';
    if (has('team') && has('points', 'deducted') && !has('played')) return 'deductions';
    return undefined;
}
