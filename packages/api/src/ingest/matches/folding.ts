import type { Queryable } from '../../db/database';
import { groupBy } from '../../utils/collections';
import { bulkTable } from '../table';
import type { Match, MatchChange } from './match';
import { loadMeetings, matchTable } from './matches.store';
import { looksDifferent, mergeMatch } from './merging';
import { groupRepeats } from './repeats';

const foldedTable = bulkTable<{ id: string; matchId: string }>('folded_matches', { id: 'text', matchId: 'text' }, ['id']);

/** Two teams that turn out to be one may each have held the same match. The copy that was not relabelled stays. */
export async function foldDoubles(database: Queryable, relabelled: Match[]): Promise<MatchChange[]> {
    const relabelledIds = new Set(relabelled.map(({ id }) => id));
    const meetings = await loadMeetings(database, relabelled);
    meetings.sort((one, other) => Number(relabelledIds.has(one.id)) - Number(relabelledIds.has(other.id)));

    const changes: MatchChange[] = [];
    for (const copies of groupRepeats(meetings).filter((repeats) => repeats.length > 1)) {
        const match = copies.reduce((known, copy) => mergeMatch(known, copy).match);
        await replaceCopies(database, copies.slice(1), match);
        const outdated = copies.filter((copy) => looksDifferent(copy, match));
        changes.push(...outdated.map((before) => ({ before, after: { ...match, id: before.id } })));
    }
    return changes;
}

async function replaceCopies(database: Queryable, copies: Match[], match: Match): Promise<void> {
    const ids = copies.map(({ id }) => id);
    await database.query('DELETE FROM matches WHERE id = ANY($1)', [ids]);
    await matchTable.upsert(database, [match]);

    const foldedBefore = await foldedTable.select(database, 'match_id = ANY($1)', [ids]);
    const redirections = [...copies, ...foldedBefore].map(({ id }) => ({ id, matchId: match.id }));
    await foldedTable.upsert(database, redirections);
}

/** The changes, and each of them again under every id that was folded into its match. */
export async function underEveryId(database: Queryable, changes: MatchChange[]): Promise<MatchChange[]> {
    const storedIds = changes.flatMap(({ before }) => before?.id ?? []);
    if (storedIds.length === 0) return changes;

    const folded = groupBy(await foldedTable.select(database, 'match_id = ANY($1)', [storedIds]), ({ matchId }) => matchId);
    const repeated = changes.flatMap(({ before, after }) =>
        (folded.get(after.id) ?? []).map(({ id }) => ({ before: before && { ...before, id }, after: { ...after, id } }))
    );
    return [...changes, ...repeated];
}
