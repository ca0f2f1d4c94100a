import type { Stage, StoredLeague } from '../football';

const hasBegun = ({ tables }: Stage): boolean => tables.some(({ rows }) => rows.some(({ played }) => played > 0));

function hasResult(league: StoredLeague, stage: number): boolean {
    const { matchStages } = league;
    for (let match = matchStages.indexOf(stage); match >= 0; match = matchStages.indexOf(stage, match + 1)) {
        if (league.status(match) === 'finished') return true;
    }
    return false;
}

/** The positions in `stages` of the latest season's, oldest first. */
export function seasonStages({ stages, seasons, league }: StoredLeague): number[] {
    return [...stages.keys()].filter((stage) => seasons[stages[stage].season] === league.season);
}

/**
 * The stage whose tables a league's profile opens on, and whose matches its board of points counts: the current one or, until
 * that has a result, the one before it. `null` where the season has no table.
 */
export function shownStage(league: StoredLeague): number | null {
    const current = league.standingsStage;
    // The usual case is settled without decoding the tables, since a board asks this of every league.
    if (current !== null && hasResult(league, current)) return current;

    const { stages } = league;
    const season = seasonStages(league).filter((stage) => current === null || stage <= current);
    return season.filter((stage) => hasBegun(stages[stage])).pop() ?? season.pop() ?? null;
}
