import {
    figureColumns,
    MATCH_FIGURES,
    MATCH_STATUSES,
    MINUTE,
    SNAPSHOT_FORMAT,
    standingsOf,
    type MatchStatus,
    type Referee,
    type Snapshot,
    type SnapshotLeague,
    type Stage,
    type StageTable,
    type StageTableRow,
    type TieBreak,
} from '../football';

/** The hosts' figure, then the visitors'. */
type Pair = readonly [number | null, number | null];

/** In the order of `FIGURES`. Expected goals are in hundredths. */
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

export interface MatchSketch extends Partial<Record<(typeof PAIRS)[number], Pair>> {
    /** By default `<league id>-<position in the list, from 1>`. */
    id?: string;
    /** Milliseconds or an ISO time. */
    kickoff: number | string;
    timeKnown?: boolean;
    /** By default the league's own, or an earlier one with `inSeason: false`. */
    season?: string;
    inSeason?: boolean;
    /** The name of one of the league's `stages`. By default the first of its season. */
    stage?: string;
    /** No table counts it. */
    playOff?: boolean;
    /** A team's name is also its id, so the same name in two leagues is one club. */
    home: string;
    away: string;
    /** By default `finished` with a score, and `scheduled` without. */
    status?: MatchStatus;
    /** A name. One who is not among the league's `referees` is added, with the name as id. */
    referee?: string;
}

/** Rows with the same `group` make one table, from first to last. */
export type RowSketch = { team: string; group?: string } & Pick<StageTableRow, 'played' | 'points' | 'goalDiff'> &
    Partial<Omit<StageTableRow, 'team'>>;

export interface StageSketch extends Partial<Pick<Stage, 'name' | 'carries'>>, Partial<Pick<StageTable, 'published' | 'sections'>> {
    season?: string;
    /** Milliseconds or an ISO time. */
    currentFrom?: number | string;
    table: RowSketch[];
    adjustments?: Record<string, number>;
}

export interface LeagueSketch extends Partial<SnapshotLeague> {
    sample?: boolean;
    matches?: MatchSketch[];
    /** Short for one stage of the league's season. */
    table?: RowSketch[];
    /** Oldest first. The standings are of the one named by `stage`, or else the season's last. */
    stages?: StageSketch[];
    tieBreak?: TieBreak;
    players?: { name: string; team: string; goals?: number; assists?: number; yellowCards?: number }[];
    referees?: Referee[];
    /** By team. */
    spellings?: Record<string, string[]>;
}

const EARLIER_SEASON = '2000/01';
const UNKNOWN_RECORD = { won: null, drawn: null, lost: null, goalsFor: null, goalsAgainst: null };

const distinct = <Item>(items: Item[]): Item[] => [...new Set(items)];
const positionOrNull = (position: number): number | null => (position < 0 ? null : position);

function tablesOf({ table, published = false, sections = [] }: StageSketch, teams: string[]): StageTable[] {
    return distinct(table.map(({ group }) => group)).map((name) => ({
        group: name ?? null,
        published,
        sections,
        rows: table
            .filter(({ group }) => group === name)
            .map(({ team, group: _, ...record }, above) => ({
                ...UNKNOWN_RECORD,
                ...record,
                team: teams.indexOf(team),
                position: above + 1,
            })),
    }));
}

/** A valid snapshot from a readable list of matches, in any order. */
export function buildSnapshot(sketch: LeagueSketch = {}): Snapshot {
    const { sample = false, matches = [], table = [], players = [], referees: known = [], spellings = {}, ...rest } = sketch;
    const {
        tieBreak = 'goalDifference',
        stages: sketched = table.length > 0 ? [{ name: rest.stage, table }] : [],
        ...named
    } = rest;
    const league: SnapshotLeague = {
        id: 'eng.1',
        name: 'Premier League',
        countryCode: 'GB-ENG',
        season: '2026/27',
        kind: 'league',
        stage: null,
        ...named,
    };
    const rows = matches
        .map((match, position) => ({
            ...match,
            id: match.id ?? `${league.id}-${position + 1}`,
            kickoff: new Date(match.kickoff).getTime(),
            season: match.season ?? (match.inSeason === false ? EARLIER_SEASON : league.season),
        }))
        .sort((a, b) => a.kickoff - b.kickoff || (a.id < b.id ? -1 : 1));

    const listed = [...sketched.flatMap((stage) => stage.table), ...players].map(({ team }) => team);
    const teams = distinct([...matches.flatMap(({ home, away }) => [home, away]), ...listed]);
    const seasons = distinct([league, ...rows, ...sketched].map(({ season }) => season ?? league.season)).sort();
    const refereeNames = distinct([...known.map(({ name }) => name), ...rows.flatMap(({ referee }) => referee ?? [])]);
    const stages = sketched.map((stage: StageSketch): Stage => ({
        season: seasons.indexOf(stage.season ?? league.season),
        name: stage.name ?? null,
        currentFrom: new Date(stage.currentFrom ?? 0).getTime() / MINUTE,
        tieBreak,
        carries: stage.carries ?? null,
        adjustments: Object.entries(stage.adjustments ?? {}).map(([team, points]) => ({ team: teams.indexOf(team), points })),
        tables: tablesOf(stage, teams),
    }));
    const stagesOf = (season: string, name?: string | null): number[] =>
        [...stages.keys()].filter((at) => seasons[stages[at].season] === season && (!name || stages[at].name === name));
    const standingsStage = stagesOf(league.season, league.stage).pop() ?? null;

    return {
        format: SNAPSHOT_FORMAT,
        sample,
        league,
        seasons,
        stages,
        standingsStage,
        teams: teams.map((name) => ({ id: name, name, leagueId: league.id, spellings: spellings[name] ?? [] })),
        standings: standingsOf(standingsStage === null ? [] : stages[standingsStage].tables, league.id, teams),
        referees: refereeNames.map((name, at) => known[at] ?? { id: name, name, matches: 0, avgYellow: 0, avgRed: 0 }),
        matches: {
            id: rows.map((row) => row.id),
            kickoff: rows.map((row) => Math.floor(row.kickoff / MINUTE)),
            timeKnown: rows.map((row) => (row.timeKnown === false ? 0 : 1)),
            inSeason: rows.map((row) => (row.season === league.season ? 1 : 0)),
            season: rows.map((row) => seasons.indexOf(row.season)),
            stage: rows.map((row) => (row.playOff ? null : (stagesOf(row.season, row.stage)[0] ?? null))),
            home: rows.map((row) => teams.indexOf(row.home)),
            away: rows.map((row) => teams.indexOf(row.away)),
            status: rows.map((row) => MATCH_STATUSES.indexOf(row.status ?? (row.score ? 'finished' : 'scheduled'))),
            referee: rows.map((row) => positionOrNull(refereeNames.findIndex((name) => name === row.referee))),
            ...figureColumns((figure) => {
                const place = MATCH_FIGURES.indexOf(figure);
                return rows.map((row) => row[PAIRS[place >> 1]]?.[place & 1] ?? null);
            }),
        },
        players: {
            name: players.map((player) => player.name),
            team: players.map((player) => teams.indexOf(player.team)),
            goals: players.map((player) => player.goals ?? null),
            assists: players.map((player) => player.assists ?? null),
            yellowCards: players.map((player) => player.yellowCards ?? null),
        },
    };
}
