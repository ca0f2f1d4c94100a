import { standingsOf, type MatchColumns, type Snapshot } from './snapshot';
import type { Stage } from './stages';
import { MATCH_STATUSES, type Standing, type Team } from './types';

/** A snapshot as version 1.1 knew it: with one table, and no seasons or stages. */
export interface OldSnapshot extends Omit<Snapshot, 'seasons' | 'stages' | 'standingsStage' | 'teams' | 'standings' | 'matches'> {
    teams: Omit<Team, 'spellings'>[];
    standings: Omit<Standing, 'group'>[];
    matches: Omit<MatchColumns, 'season' | 'stage'>;
}

const [EARLIER, CURRENT, LATER] = [0, 1, 2];
const FINISHED = MATCH_STATUSES.indexOf('finished');

function onlyStage({ league, standings }: OldSnapshot, teamIds: string[]): Stage {
    const unknown = { won: null, drawn: null, lost: null, goalsFor: null, goalsAgainst: null };
    const rows = standings.map(({ teamId, position, played, points, goalDiff }) => {
        return { team: teamIds.indexOf(teamId), position, played, points, goalDiff, ...unknown };
    });
    const tables = [{ group: null, published: false, sections: [], rows }];
    return {
        season: CURRENT,
        name: league.stage,
        currentFrom: 0,
        tieBreak: 'goalDifference',
        carries: null,
        adjustments: [],
        tables,
    };
}

/** Play-offs are not marked, so the table is known to be of the season's matches only if it counts every one of their results. */
function countsWholeSeason({ standings, matches }: OldSnapshot): boolean {
    const results = matches.status.filter((status, match) => status === FINISHED && matches.inSeason[match]).length;
    return standings.length > 0 && standings.reduce((total, { played }) => total + played, 0) === 2 * results;
}

export function upgradeSnapshot(old: OldSnapshot): Snapshot {
    const { league, teams, matches } = old;
    const teamIds = teams.map(({ id }) => id);
    const stages = old.standings.length > 0 ? [onlyStage(old, teamIds)] : [];
    const lastInSeason = matches.inSeason.lastIndexOf(1);
    const stageOfSeason = countsWholeSeason(old) ? 0 : null;
    return {
        ...old,
        seasons: ['', league.season, ''],
        stages,
        standingsStage: stages.length > 0 ? 0 : null,
        teams: teams.map((team) => ({ ...team, spellings: [] })),
        standings: standingsOf(stages[0]?.tables ?? [], league.id, teamIds),
        matches: {
            ...matches,
            season: matches.inSeason.map((inSeason, match) => (inSeason ? CURRENT : match < lastInSeason ? EARLIER : LATER)),
            stage: matches.inSeason.map((inSeason) => (inSeason ? stageOfSeason : null)),
        },
    };
}
