import { compareText } from '@football-filter/shared';
import { groupBy } from '../../utils/collections';
import type { DeductionRecord, StandingsRecord } from '../records';
import type { Deduction, PublishedTable } from '../served/leagueRecords';
import { ownTeamId, type Placed } from './placed';

/** Each team's deductions are added up from the highest source that has any. */
export function combineDeductions(rows: Placed<DeductionRecord>[], season: string): Deduction[] {
    const totals = [...groupBy(rows, ownTeamId)].map(([teamId, ofTeam]) => {
        const highest = ofTeam.filter(({ source }) => source === ofTeam[0].source);
        return { season, teamId, points: highest.reduce((sum, { record }) => sum + record.points, 0) };
    });
    return totals.sort((one, other) => compareText(one.teamId, other.teamId));
}

/** Of each table the one that counts the most matches, and then the latest. */
export function latestTables(published: Placed<StandingsRecord>[]): PublishedTable[] {
    const byTable = [...groupBy(published, ({ record }) => `${record.stage} ${record.group}`)];
    return byTable
        .sort(([one], [other]) => compareText(one, other))
        .map(([, states]) => {
            const [{ record, teamIdOf }] = states.sort((one, other) => laterFirst(one.record, other.record));
            const { season, stage, group = null, rows } = record;
            return { season, stage, group, rows: rows.map(({ team, ...row }) => ({ ...row, teamId: teamIdOf(team) })) };
        });
}

function laterFirst(one: StandingsRecord, other: StandingsRecord): number {
    const playedIn = ({ rows }: StandingsRecord): number => rows.reduce((sum, { played }) => sum + played, 0);
    return playedIn(other) - playedIn(one) || (other.updatedAt ?? 0) - (one.updatedAt ?? 0);
}
