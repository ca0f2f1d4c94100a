import { z } from 'zod';
import { SNAPSHOT_FORMAT, type MatchColumns, type PlayerColumns, type Snapshot } from './snapshot';
import { MATCH_FIGURES, MAX_FIGURE } from './figures';
import { MATCH_STATUSES } from './types';

/** Per league, and far above real use. Sixteen bits then number both sides of every match. */
const MAX_ROWS = 32_000;
const MAX_KICKOFF = 2 ** 31 - 1;
const MAX_PLAYER_TOTAL = 2 ** 15 - 1;
const MATCH_ID = /^[!-~]{1,64}$/;

export type ParsedSnapshot =
    { status: 'ok'; snapshot: Snapshot } | { status: 'newerFormat' } | { status: 'damaged'; reason: string };

/** Cells are checked in plain loops below: zod would take seconds over a million of them on a phone. */
const column = z.custom<unknown[]>((cells) => Array.isArray(cells) && cells.length <= MAX_ROWS, `expected up to ${MAX_ROWS} cells`);

function columns(...names: string[]): z.ZodType<Record<string, unknown[]>> {
    return z.object(Object.fromEntries(names.map((name) => [name, column])));
}

const id = z.string().min(1);
const formatSchema = z.object({ format: z.int() });

const envelopeSchema = z.object({
    format: z.literal(SNAPSHOT_FORMAT),
    sample: z.boolean(),
    league: z.object({
        id,
        name: z.string(),
        countryCode: z.string(),
        season: z.string(),
        kind: z.enum(['league', 'cup']),
        stage: z.string().nullable(),
    }),
    teams: z.array(z.object({ id, name: z.string(), leagueId: id })).max(MAX_ROWS),
    standings: z.array(
        z.object({ leagueId: id, teamId: id, position: z.int().min(1), played: z.int().min(0), points: z.int(), goalDiff: z.int() })
    ),
    referees: z.array(z.object({ id, name: z.string(), matches: z.int().min(0), avgYellow: z.number(), avgRed: z.number() })),
    matches: columns('id', 'kickoff', 'timeKnown', 'inSeason', 'home', 'away', 'status', 'referee', ...MATCH_FIGURES),
    players: columns('name', 'team', 'goals', 'assists', 'yellowCards'),
});

function isWholeUpTo(cells: unknown[], most: number, nullable = false): boolean {
    for (let row = 0, { length } = cells; row < length; row++) {
        const cell = cells[row];
        const fits = typeof cell === 'number' ? cell >= 0 && cell <= most && cell === (cell | 0) : nullable && cell === null;
        if (!fits) return false;
    }
    return true;
}

const isDistinct = (cells: unknown[]): boolean => new Set(cells).size === cells.length;

/** The name of the first column that failed its check, or is not as long as the others. */
function firstDamaged<Name extends string>(table: Record<Name, unknown[]>, checks: Record<Name, boolean>): Name | undefined {
    const names = Object.keys(checks) as Name[];
    return names.find((name) => !checks[name] || table[name].length !== table[names[0]].length);
}

function damagedMatchColumn({ matches, teams, referees }: Snapshot): keyof MatchColumns | undefined {
    const { id: ids, kickoff, home, away } = matches;
    const figures = MATCH_FIGURES.map((figure) => [figure, isWholeUpTo(matches[figure], MAX_FIGURE, true)]);
    return firstDamaged<keyof MatchColumns>(matches, {
        id: ids.every((cell) => typeof cell === 'string' && MATCH_ID.test(cell)) && isDistinct(ids),
        kickoff: isWholeUpTo(kickoff, MAX_KICKOFF) && kickoff.every((time, row) => row === 0 || time >= kickoff[row - 1]),
        timeKnown: isWholeUpTo(matches.timeKnown, 1),
        inSeason: isWholeUpTo(matches.inSeason, 1),
        home: isWholeUpTo(home, teams.length - 1),
        away: isWholeUpTo(away, teams.length - 1) && away.every((team, row) => team !== home[row]),
        status: isWholeUpTo(matches.status, MATCH_STATUSES.length - 1),
        referee: isWholeUpTo(matches.referee, referees.length - 1, true),
        ...Object.fromEntries(figures),
    });
}

function damagedPlayerColumn({ players, teams }: Snapshot): keyof PlayerColumns | undefined {
    return firstDamaged<keyof PlayerColumns>(players, {
        name: players.name.every((cell) => typeof cell === 'string'),
        team: isWholeUpTo(players.team, teams.length - 1),
        goals: isWholeUpTo(players.goals, MAX_PLAYER_TOTAL, true),
        assists: isWholeUpTo(players.assists, MAX_PLAYER_TOTAL, true),
        yellowCards: isWholeUpTo(players.yellowCards, MAX_PLAYER_TOTAL, true),
    });
}

function findDamage(snapshot: Snapshot): string | null {
    const teamIds = new Set(snapshot.teams.map((team) => team.id));
    if (teamIds.size < snapshot.teams.length) return 'teams: an id repeats';

    const ranked = snapshot.standings.map((standing) => standing.teamId);
    if (!isDistinct(ranked) || !ranked.every((teamId) => teamIds.has(teamId))) return 'standings: a team is unknown or repeats';

    const matchColumn = damagedMatchColumn(snapshot);
    if (matchColumn) return `matches.${matchColumn}: a cell is missing or out of range`;

    const playerColumn = damagedPlayerColumn(snapshot);
    return playerColumn ? `players.${playerColumn}: a cell is missing or out of range` : null;
}

/** Checks a downloaded snapshot, so that nothing after it has to. */
export function parseSnapshot(body: unknown): ParsedSnapshot {
    const format = formatSchema.safeParse(body).data?.format;
    if (format !== undefined && format > SNAPSHOT_FORMAT) return { status: 'newerFormat' };

    const envelope = envelopeSchema.safeParse(body);
    if (!envelope.success) {
        const [{ path, message }] = envelope.error.issues;
        return { status: 'damaged', reason: `${path.join('.') || 'snapshot'}: ${message}` };
    }

    const snapshot = envelope.data as unknown as Snapshot;
    const reason = findDamage(snapshot);
    return reason ? { status: 'damaged', reason } : { status: 'ok', snapshot };
}
