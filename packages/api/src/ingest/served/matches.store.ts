import { endingOf, type MatchEnding, type MatchState, type MatchStatus } from '@football-filter/shared';
import type { Queryable } from '../../db/database';
import { distinct } from '../../utils/collections';
import { bulkTable } from '../bulkTable';
import { haveSameFields } from '../compare';
import type { DerivedRegion } from '../derive';
import type { CombinedMatch } from '../matches/combineStatements';
import type { KnownMatch } from '../registry/matchIds';

/** A match's state with its teams' names, as `/live` and notifications need it. */
export interface FollowedMatch extends MatchState {
    home: string;
    away: string;
}

/** A match's new status, under one of the ids that it has had. */
export interface MatchChange {
    id: string;
    kickoff: number;
    before: MatchStatus;
    after: MatchStatus;
}

type LiveScore = Pick<MatchState, 'id' | 'status' | 'minute' | 'homeGoals' | 'awayGoals'>;

interface MatchRow extends KnownMatch, Omit<FollowedMatch, 'ending'> {
    region: string;
    ending: MatchEnding | null;
    providerIds: string[] | null;
}

export const matchTable = bulkTable<MatchRow>(
    'matches',
    {
        id: 'text',
        servedAs: 'text',
        region: 'text',
        leagueId: 'text',
        season: 'text',
        homeId: 'text',
        awayId: 'text',
        home: 'text',
        away: 'text',
        kickoff: 'float8',
        timeKnown: 'boolean',
        status: 'text',
        minute: 'integer',
        homeGoals: 'integer',
        awayGoals: 'integer',
        ending: 'json',
        providerIds: 'text[]',
    },
    ['id']
);

/** The state of each of these matches that is served, under the id and in the order asked. */
export async function readMatchStates(database: Queryable, ids: string[]): Promise<FollowedMatch[]> {
    const [{ rows }] = await database.query<{ rows: MatchRow[] | null }>(
        `SELECT json_agg(found) AS rows FROM (
             SELECT asked.id, served.home, served.away, served.kickoff, served.time_known AS "timeKnown", served.status,
                 served.minute, served.home_goals AS "homeGoals", served.away_goals AS "awayGoals", served.ending
             FROM unnest($1::text[]) WITH ORDINALITY AS asked (id, position)
             JOIN matches AS known USING (id) JOIN matches AS served ON served.id = known.served_as
             ORDER BY position) AS found`,
        [distinct(ids)]
    );
    return (rows ?? []).map(({ ending, ...match }) => (ending ? { ...match, ending } : match));
}

/** Changes only matches in play, since another source may have the result already. */
export async function saveLiveScores(database: Queryable, scores: LiveScore[]): Promise<void> {
    if (scores.length === 0) return;
    await database.query(
        `UPDATE matches SET status = given.status, minute = given.minute, home_goals = "homeGoals", away_goals = "awayGoals"
         FROM json_to_recordset($1) AS given (id text, status text, minute integer, "homeGoals" integer, "awayGoals" integer)
         WHERE matches.id = given.id AND matches.status IN ('live', 'halftime')`,
        [JSON.stringify(scores)]
    );
}

/** Brings a region's known ids up to date and adds the new ones. Returns the changes of status. */
export async function saveMatches(
    database: Queryable,
    region: string,
    known: MatchRow[],
    derived: DerivedRegion
): Promise<MatchChange[]> {
    const before = new Map(known.map((row) => [row.id, row]));
    const served = new Map(derived.matches.map((each) => [each.match.id, rowOf(each, region, derived)]));
    const after = known.map((row) => served.get(row.id) ?? { ...row, servedAs: derived.servedAs.get(row.id) ?? null });

    await matchTable.insert(
        database,
        [...served.values()].filter(({ id }) => !before.has(id))
    );
    await matchTable.upsert(
        database,
        after.filter((row, index) => !haveSameFields(row, known[index]))
    );

    return after.flatMap(({ id, servedAs }, index) => {
        const [was, is] = [before.get(known[index].servedAs ?? id)!, served.get(servedAs!)];
        return is && is.status !== was.status ? { id, kickoff: is.kickoff, before: was.status, after: is.status } : [];
    });
}

function rowOf({ leagueId, match, minute, statements }: CombinedMatch, region: string, { names }: DerivedRegion): MatchRow {
    const providerIds = statements.flatMap(({ record }) => record.providerId ?? []);
    return {
        id: match.id,
        servedAs: match.id,
        region,
        leagueId,
        season: match.season,
        homeId: match.home,
        awayId: match.away,
        home: names.teams.get(match.home)!.name,
        away: names.teams.get(match.away)!.name,
        kickoff: match.kickoff,
        timeKnown: match.timeKnown,
        status: match.status,
        minute,
        homeGoals: match.homeGoals,
        awayGoals: match.awayGoals,
        ending: endingOf(match) ?? null,
        providerIds: providerIds.length > 0 ? distinct(providerIds) : null,
    };
}
