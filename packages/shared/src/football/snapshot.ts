import { FIGURES, type Figure, type MatchFigure } from './figures';
import type { Stage, StageTable } from './stages';
import type { League, Referee, Standing, Team } from './types';

export const SNAPSHOT_FORMAT = 1;

export interface SnapshotLeague extends League {
    kind: 'league' | 'cup';
    /** The name of the stage that `standings` is of, where the season has several. */
    stage: string | null;
}

type FigureColumns = Partial<Record<MatchFigure, (number | null)[]>>;

/** One array per field, all of one length, ordered by kick-off and then id. A figure that no match has may have no columns. */
export interface MatchColumns extends FigureColumns {
    id: string[];
    /** Minutes since 1970, UTC. */
    kickoff: number[];
    timeKnown: (0 | 1)[];
    /** Whether the match belongs to `league.season`. */
    inSeason: (0 | 1)[];
    /** A position in `seasons`. */
    season: number[];
    /** A position in `stages`. `null` where no table counts the match. */
    stage: (number | null)[];
    /** Positions in `teams`. */
    home: number[];
    away: number[];
    /** A position in `MATCH_STATUSES`. */
    status: number[];
    /** A position in `referees`. */
    referee: (number | null)[];
}

export interface PlayerColumns {
    name: string[];
    /** A position in `teams`. */
    team: number[];
    goals: (number | null)[];
    assists: (number | null)[];
    yellowCards: (number | null)[];
}

/** All that a phone knows of one league. Live minutes and scores are left to `/live`, so that they do not change the version. */
export interface Snapshot {
    format: typeof SNAPSHOT_FORMAT;
    /** Whether the clubs and people are invented. */
    sample: boolean;
    league: SnapshotLeague;
    /** Oldest first. */
    seasons: string[];
    /** Oldest first, of the seasons since the history cut-off and of `league.season`. */
    stages: Stage[];
    /** The position of the stage that `standings` is of. */
    standingsStage: number | null;
    teams: Team[];
    /** That stage's tables, one after another. */
    standings: Standing[];
    referees: Referee[];
    matches: MatchColumns;
    players: PlayerColumns;
}

/** Goals, half-time goals, corners and cards: the HTTP API promises their columns, even when they are empty. */
export const ALWAYS_SENT_FIGURES = FIGURES.slice(0, 5);

/** The figure columns of a snapshot, given each one's cells. */
export function figureColumns(cellsOf: (figure: MatchFigure) => (number | null)[]): FigureColumns {
    const columnsOf = (figure: Figure): [MatchFigure, (number | null)[]][] => {
        const sides = [figure.home, figure.away].map((side): [MatchFigure, (number | null)[]] => [side, cellsOf(side)]);
        const isSent = ALWAYS_SENT_FIGURES.includes(figure) || sides.some(([, cells]) => cells.some((cell) => cell !== null));
        return isSent ? sides : [];
    };
    return Object.fromEntries(FIGURES.flatMap(columnsOf));
}

export function standingsOf(tables: readonly StageTable[], leagueId: string, teamIds: readonly string[]): Standing[] {
    return tables.flatMap(({ group, rows }) =>
        rows.map(({ team, position, played, points, goalDiff }) => ({
            leagueId,
            teamId: teamIds[team],
            group,
            position,
            played,
            points,
            goalDiff,
        }))
    );
}
