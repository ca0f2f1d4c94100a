import { groupBy } from '../../utils/collections';
import type { AliasRecord, PlayerRecord, StandingsRecord } from '../records';
import { compareVersions, type VersionChange } from './matchVersions';
import { teamKey } from './names';
import { NO_LINE, type Records } from './source';

/** A new version replaces what the old one said of the same days or season if it repeats this share of it. */
const VERSION_SHARE = 1 / 2;
/** Version 1.1 merged many files of a league into one, so a file that repeats half of that may be one of two conferences. */
const RELEASE_SHARE = 3 / 4;

interface NextVersion extends Omit<VersionChange, 'kept'> {
    records: Records;
}

/** What a source says once a new version of it has come. Aliases and deductions are the operator's lists, and are replaced whole. */
export function nextVersion(older: Records, newer: Records): NextVersion {
    const { kept, outdated, withdrawn } = compareVersions(older.matches, newer.matches, VERSION_SHARE);
    const records = {
        ...newer,
        matches: [...kept.map(withoutLine), ...newer.matches.filter((match) => !outdated.has(match))],
        players: [...remainingPlayers(older.players, newer.players, VERSION_SHARE).map(withoutLine), ...newer.players],
        standings: [...without(older.standings, newer.standings, tableKey).map(withoutLine), ...newer.standings],
    };
    const inUse = new Set([...records.matches, ...records.players, ...records.standings].map(({ leagueId }) => leagueId));
    const named = without(older.competitions, newer.competitions, ({ leagueId }) => leagueId);
    const competitions = [...newer.competitions, ...named.filter(({ leagueId }) => inUse.has(leagueId))];
    return { records: { ...records, competitions }, outdated, withdrawn };
}

/** The feed has no versions: a call adds to what the earlier ones said, and replaces only what it repeats. */
export function addedTo(older: Records, call: Records): Records {
    return {
        ...older,
        competitions: [...call.competitions, ...without(older.competitions, call.competitions, ({ leagueId }) => leagueId)],
        players: [...without(older.players, call.players, playerKey), ...call.players],
        standings: [...without(older.standings, call.standings, tableKey), ...call.standings],
    };
}

/** What a source's earlier versions said, without its present one. */
export function earlierVersions(records: Records): Records {
    const isEarlier = ({ line }: { line: number }): boolean => line === NO_LINE;
    const { matches, players, standings } = records;
    return {
        ...records,
        matches: matches.filter(isEarlier),
        players: players.filter(isEarlier),
        standings: standings.filter(isEarlier),
    };
}

/** What a file leaves of the records that version 1.1 stored from files of its kind. */
export function remainderOfRelease(released: Records, file: Records): Records {
    const seasons = new Set(file.players.map(({ leagueId, season }) => season ?? leagueId));
    const dated = (player: PlayerRecord): PlayerRecord => (seasons.has(player.leagueId) ? { ...player, season: null } : player);
    const remaining = new Set(remainingPlayers(released.players.map(dated), file.players, RELEASE_SHARE).map(playerKey));
    return {
        ...released,
        matches: compareVersions(released.matches, file.matches, RELEASE_SHARE).kept,
        players: released.players.filter((player) => remaining.has(playerKey(dated(player)))),
        deductions: without(released.deductions, file.deductions, (row) => `${seasonKey(row)} ${teamKey(row.team)}`),
        aliases: without<AliasRecord>(released.aliases, file.aliases, teamKey),
    };
}

function remainingPlayers(older: PlayerRecord[], newer: PlayerRecord[], leastShare: number): PlayerRecord[] {
    const repeated = new Set(newer.map(playerKey));
    return [...groupBy(older, seasonKey).values()].flatMap((squads) => {
        const missing = squads.filter((player) => !repeated.has(playerKey(player)));
        return squads.length - missing.length >= leastShare * squads.length ? [] : missing;
    });
}

function without<Item>(items: Item[], others: Item[], keyOf: (item: Item) => string): Item[] {
    const keys = new Set(others.map(keyOf));
    return items.filter((item) => !keys.has(keyOf(item)));
}

function withoutLine<Item extends { line: number }>(record: Item): Item {
    return { ...record, line: NO_LINE };
}

function seasonKey({ leagueId, season }: Pick<PlayerRecord, 'leagueId' | 'season'>): string {
    return `${leagueId} ${season}`;
}

function playerKey(player: PlayerRecord): string {
    return `${seasonKey(player)} ${teamKey(player.team)} ${player.name}`;
}

function tableKey(table: StandingsRecord): string {
    return `${seasonKey(table)} ${table.stage} ${table.group}`;
}
