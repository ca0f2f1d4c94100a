import { currentStage, MINUTE, type StageTable, type StoredLeague } from '../football';
import { StageTally } from './StageTally';

const GOALS = 0;

interface PastTables {
    /** A position in the league's `stages`. */
    stage: number;
    tables: readonly StageTable[];
}

/** Whether a stage's tables count this match's result. */
export function countsForTable(league: StoredLeague, stage: number, match: number): boolean {
    const ofMatch = league.stageOf(match);
    if (ofMatch < 0 || (ofMatch !== stage && ofMatch !== league.stages[stage].carries)) return false;
    const goals = league.sidesOf(GOALS);
    return league.status(match) === 'finished' && (goals[2 * match] | goals[2 * match + 1]) >= 0;
}

/** A league's tables as they stood on past days. Asked in order of time, it reads each result once. */
export class TableHistory {
    private readonly progress = new Map<number, { tally: StageTally; nextMatch: number }>();

    constructor(private readonly league: StoredLeague) {}

    /** The tables that a season's table measures read at a time, from the results that kicked off before it. */
    at(season: number, time: number): PastTables | null {
        const { league } = this;
        const stage = currentStage(league.stages, season, time / MINUTE);
        if (stage < 0) return null;

        const end = league.firstMatchFrom(time);
        let progress = this.progress.get(stage);
        if (!progress || progress.nextMatch > end) {
            const firstMatches = [stage, league.stages[stage].carries ?? stage].map((counted) =>
                league.matchStages.indexOf(counted)
            );
            const nextMatch = Math.min(end, ...firstMatches.filter((match) => match >= 0));
            progress = { tally: new StageTally(league.stages, stage, league.teamNames), nextMatch };
            this.progress.set(stage, progress);
        }

        const goals = league.sidesOf(GOALS);
        for (let match = progress.nextMatch; match < end; match++) {
            if (!countsForTable(league, stage, match)) continue;
            progress.tally.add(
                league.stageOf(match),
                league.home[match],
                league.away[match],
                goals[2 * match],
                goals[2 * match + 1]
            );
        }
        progress.nextMatch = end;
        return { stage, tables: progress.tally.tables() };
    }
}
