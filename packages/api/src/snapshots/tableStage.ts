import type { LeagueMatch } from './leagueRecords';
import { currentPhase, type Phase } from './phases';

/** A stage with fewer of the league's teams than this is a championship or relegation group. */
const FULL_STAGE_SHARE = 0.75;
export const REGULAR_SEASON = 'Regular season';

interface Stage extends Phase {
    name: string;
    matches: LeagueMatch[];
    teamIds: Set<string>;
}

interface TableStage {
    /** `null` in a season of one stage. */
    name: string | null;
    matches: LeagueMatch[];
    handovers: number[];
}

/**
 * The part of a season that its table is of: the current one of the stages that the whole league plays in.
 * So the Clausura follows the Apertura, but a split into groups leaves no team without a row.
 */
export function tableStage(seasonMatches: LeagueMatch[], now: number): TableStage {
    const stages = stagesOf(seasonMatches.filter(({ playOff, status }) => !playOff && status !== 'cancelled'));
    if (stages.length <= 1) return { name: stages[0]?.matches[0].stage ?? null, matches: stages[0]?.matches ?? [], handovers: [] };

    const mostTeams = Math.max(...stages.map(({ teamIds }) => teamIds.size));
    const fullStages = stages.filter(({ teamIds }) => teamIds.size > mostTeams * FULL_STAGE_SHARE);
    const { current, handovers } = currentPhase(fullStages, now);
    return { name: current.name, matches: current.matches, handovers };
}

/** Matches come in order of kick-off, so the stages do too. */
function stagesOf(matches: LeagueMatch[]): Stage[] {
    const stages = new Map<string, Stage>();
    for (const match of matches) {
        const name = match.stage ?? REGULAR_SEASON;
        const stage = stages.get(name) ?? { name, firstKickoff: match.kickoff, lastKickoff: 0, matches: [], teamIds: new Set() };
        stage.lastKickoff = match.kickoff;
        stage.matches.push(match);
        stage.teamIds.add(match.home).add(match.away);
        stages.set(name, stage);
    }
    return [...stages.values()];
}
