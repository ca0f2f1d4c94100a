import type { Queryable } from '../../db/database';
import { foldDoubles } from '../matches/folding';
import type { MatchChange } from '../matches/match';
import { leagueIdsOf, matchTable } from '../matches/matches.store';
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
    const relabelled = changes.map(({ after }) => after);
    await matchTable.upsert(database, relabelled);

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
    return { leagueIds, changes: [...changes, ...(await foldDoubles(database, relabelled))] };
}
