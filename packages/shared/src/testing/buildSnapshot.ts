import {
    MATCH_FIGURES,
    MATCH_STATUSES,
    MINUTE,
    SNAPSHOT_FORMAT,
    type MatchFigure,
    type MatchStatus,
    type Referee,
    type Snapshot,
    type SnapshotLeague,
    type Standing,
} from '../football';

/** The hosts' figure, then the visitors'. */
type Pair = readonly [number | null, number | null];

export interface MatchSketch {
    /** By default `<league id>-<position in the list, from 1>`. */
    id?: string;
    /** Milliseconds or an ISO time. */
    kickoff: number | string;
    timeKnown?: boolean;
    inSeason?: boolean;
    /** A team's name is also its id, so the same name in two leagues is one club. */
    home: string;
    away: string;
    /** By default `finished` with a score, and `scheduled` without. */
    status?: MatchStatus;
    score?: Pair;
    halfTime?: Pair;
    corners?: Pair;
    yellowCards?: Pair;
    redCards?: Pair;
    cornersHT?: Pair;
    shots?: Pair;
    shotsOnTarget?: Pair;
    fouls?: Pair;
    xg?: Pair;
    earlyGoals?: Pair;
    lateGoals?: Pair;
    scoredFirst?: Pair;
    extraTime?: Pair;
    shootOut?: Pair;
}

export interface LeagueSketch extends Partial<SnapshotLeague> {
    sample?: boolean;
    matches?: MatchSketch[];
    /** From first to last. */
    table?: ({ team: string } & Pick<Standing, 'played' | 'points' | 'goalDiff'>)[];
    players?: { name: string; team: string; goals?: number; assists?: number; yellowCards?: number }[];
    referees?: Referee[];
}

const PAIRS = [
    'score',
    'halfTime',
    'corners',
    'yellowCards',
    'redCards',
    'cornersHT',
    'shots',
    'shotsOnTarget',
    'fouls',
    'xg',
    'earlyGoals',
    'lateGoals',
    'scoredFirst',
    'extraTime',
    'shootOut',
] as const;

/** A valid snapshot from a readable list of matches, in any order. */
export function buildSnapshot(sketch: LeagueSketch = {}): Snapshot {
    const { sample = false, matches = [], table = [], players = [], referees = [], ...named } = sketch;
    const league: SnapshotLeague = {
        id: 'eng.1',
        name: 'Premier League',
        countryCode: 'GB-ENG',
        season: '2026/27',
        kind: 'league',
        stage: null,
        ...named,
    };
    const teams = [
        ...new Set([...matches.flatMap(({ home, away }) => [home, away]), ...[...table, ...players].map(({ team }) => team)]),
    ];
    const rows = matches
        .map((match, position) => ({
            ...match,
            id: match.id ?? `${league.id}-${position + 1}`,
            kickoff: new Date(match.kickoff).getTime(),
        }))
        .sort((a, b) => a.kickoff - b.kickoff || (a.id < b.id ? -1 : 1));
    const figures = MATCH_FIGURES.map((figure, position) => [
        figure,
        rows.map((row) => row[PAIRS[position >> 1]]?.[position & 1] ?? null),
    ]);

    return {
        format: SNAPSHOT_FORMAT,
        sample,
        league,
        teams: teams.map((name) => ({ id: name, name, leagueId: league.id })),
        standings: table.map(({ team, ...record }, above) => ({
            leagueId: league.id,
            teamId: team,
            position: above + 1,
            ...record,
        })),
        referees,
        matches: {
            id: rows.map(({ id }) => id),
            kickoff: rows.map(({ kickoff }) => Math.floor(kickoff / MINUTE)),
            timeKnown: rows.map(({ timeKnown = true }) => (timeKnown ? 1 : 0)),
            inSeason: rows.map(({ inSeason = true }) => (inSeason ? 1 : 0)),
            home: rows.map(({ home }) => teams.indexOf(home)),
            away: rows.map(({ away }) => teams.indexOf(away)),
            status: rows.map(({ status, score }) => MATCH_STATUSES.indexOf(status ?? (score ? 'finished' : 'scheduled'))),
            referee: rows.map(() => null),
            ...(Object.fromEntries(figures) as Record<MatchFigure, (number | null)[]>),
        },
        players: {
            name: players.map(({ name }) => name),
            team: players.map(({ team }) => teams.indexOf(team)),
            goals: players.map(({ goals }) => goals ?? null),
            assists: players.map(({ assists }) => assists ?? null),
            yellowCards: players.map(({ yellowCards }) => yellowCards ?? null),
        },
    };
}
