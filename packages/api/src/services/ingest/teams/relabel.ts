import type { Queryable } from '../../../db/database';
import { distinct } from '../collections';
import type { MatchChange } from '../matches/match';
import { leagueIdsOf, loadMeetings, matchTable } from '../matches/matches.store';
import { looksDifferent, mergeMatch } from '../matches/merging';
import { groupRepeats } from '../matches/repeats';
import type { Spelling } from './spelling';

/** Hands the matches, players and deductions of spellings that have changed team to their new team. */
export async function relabel(database: Queryable, moved: Spelling[]): Promise<{ leagueIds: string[]; changes: MatchChange[] }> {
    if (moved.length === 0) return { leagueIds: [], changes: [] };
    const teamIds = new Map(moved.map(({ id, teamId }) => [id, teamId]));
    const leagueIds = leagueIdsOf(moved.flatMap(({ appearances }) => appearances));

    const stored = await matchTable.select(
        database,
        'league_id = ANY($1) AND (home_spelling_id = ANY($2) OR away_spelling_id = ANY($2))',
        [leagueIds, [...teamIds.keys()]]
    );
    const changes = stored.map((before) => ({
        before,
        after: {
            ...before,
            homeTeamId: teamIds.get(before.homeSpellingId) ?? before.homeTeamId,
            awayTeamId: teamIds.get(before.awaySpellingId) ?? before.awayTeamId,
        },
    }));
    await matchTable.upsert(
        database,
        changes.map(({ after }) => after)
    );

    for (const table of ['players', 'deductions']) {
        // Where the new team already has the row, this one is a copy of it.
        await database.query(
            `WITH taken AS (DELETE FROM ${table} WHERE spelling_id = ANY($1) RETURNING *)
             INSERT INTO ${table}
             SELECT relabelled.* FROM taken JOIN spellings ON spellings.id = taken.spelling_id,
                 jsonb_populate_record(NULL::${table}, to_jsonb(taken) || jsonb_build_object('team_id', spellings.team_id)) AS relabelled
             ON CONFLICT DO NOTHING`,
            [[...teamIds.keys()]]
        );
    }
    return { leagueIds: distinct(leagueIds), changes: [...changes, ...(await foldDoubles(database, changes))] };
}

/** Two teams that turn out to be one may each have held the same match. The copy that was not relabelled stays. */
async function foldDoubles(database: Queryable, relabelled: MatchChange[]): Promise<MatchChange[]> {
    const relabelledIds = new Set(relabelled.map(({ after }) => after.id));
    const meetings = await loadMeetings(
        database,
        relabelled.map(({ after }) => after)
    );
    meetings.sort((one, other) => Number(relabelledIds.has(one.id)) - Number(relabelledIds.has(other.id)));

    const doubles = groupRepeats(meetings).filter((repeats) => repeats.length > 1);
    const folded = doubles.map(([before, ...copies]) => ({
        before,
        after: copies.reduce((match, copy) => mergeMatch(match, copy).match, before),
    }));
    await database.query('DELETE FROM matches WHERE id = ANY($1)', [
        doubles.flatMap(([, ...copies]) => copies.map(({ id }) => id)),
    ]);
    await matchTable.upsert(
        database,
        folded.map(({ after }) => after)
    );
    return folded.filter(({ before, after }) => looksDifferent(before, after));
}
