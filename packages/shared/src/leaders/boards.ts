import type { StoredLeague } from '../football';
import { isMeasureKey, roundedQuotient, type MeasureKey } from '../measures';
import { averageOf, readSeason, seasonAverage } from './season';

export const BOARD_MEASURES = {
    teams: ['points', 'goalsFor', 'goalsAgainst', 'totalGoals', 'cornersFor', 'totalCorners', 'cardsFor', 'totalCards'],
    players: ['goals', 'assists', 'yellowCards'],
    referees: ['totalYellowCards', 'totalRedCards'],
    leagues: ['totalGoals', 'totalCorners', 'totalCards', 'totalRedCards'],
} as const;
export type Board = keyof typeof BOARD_MEASURES;
export type BoardMeasure = (typeof BOARD_MEASURES)[Board][number];

export const MIN_LEADER_MATCHES = 5;
const BOARD_LENGTH = 50;

interface Entry {
    name: string;
    value: number;
    /** `null` for a player, whose value is a total. */
    matches: number | null;
    team?: string;
}
export type Leader = Entry & { rank: number; league: StoredLeague['league'] };

function teamEntries(league: StoredLeague, key: MeasureKey): Entry[] {
    const values = league.teamNames.map((): number[] => []);
    for (const { team, value } of [...readSeason(league, key, 'home'), ...readSeason(league, key, 'away')])
        values[team].push(value);
    return league.teamNames.flatMap((name, team) => {
        const average = averageOf(values[team]);
        return average ? [{ name, ...average }] : [];
    });
}

function entriesOf(league: StoredLeague, board: Board, key: BoardMeasure): Entry[] {
    if (!isMeasureKey(key)) {
        const { players, teamNames } = league;
        return players.name.flatMap((name, player) => {
            const value = players[key][player];
            return value ? [{ name, value, matches: null, team: teamNames[players.team[player]] }] : [];
        });
    }
    if (board === 'teams') return teamEntries(league, key);
    if (board === 'referees') {
        const figure = key === 'totalRedCards' ? 'avgRed' : 'avgYellow';
        return league.referees.map((one) => ({ name: one.name, matches: one.matches, value: roundedQuotient(one[figure], 1) }));
    }
    const average = seasonAverage(league, key);
    return average ? [{ name: league.league.name, ...average }] : [];
}

const known = new WeakMap<StoredLeague, Record<string, Entry[]>>();

function contenders(league: StoredLeague, board: Board, key: BoardMeasure): Entry[] {
    const lists = known.get(league) ?? {};
    known.set(league, lists);
    return (lists[`${board}.${key}`] ??= entriesOf(league, board, key).filter(
        ({ matches }) => matches === null || matches >= MIN_LEADER_MATCHES
    ));
}

/** The top 50, highest first. Equal values share a rank. */
export function rankLeaders(leagues: readonly StoredLeague[], board: Board, key: BoardMeasure): Leader[] {
    const top = leagues
        .flatMap((stored) => contenders(stored, board, key).map((entry) => ({ entry, league: stored.league })))
        .sort(({ entry: a }, { entry: b }) => b.value - a.value || (b.matches ?? 0) - (a.matches ?? 0))
        .slice(0, BOARD_LENGTH);
    return top.map(({ entry, league }) => ({
        ...entry,
        league,
        rank: 1 + top.findIndex((other) => other.entry.value === entry.value),
    }));
}
