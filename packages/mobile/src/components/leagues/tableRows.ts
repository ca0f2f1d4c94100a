import { countsForTable, type StageTable, type StoredLeague } from '@football-filter/shared';
import type { TFunction } from 'i18next';
import { FORM_LENGTH, outcomeOf, type Form } from '../matches/outcomes';
import { stageName } from './stageName';
import type { StandingsRow } from './StandingsTable';

/** By team, its last results among those that the stage's tables count. */
function formsIn(league: StoredLeague, stage: number): Form[] {
    const forms = league.teamIds.map((): Form => []);
    const [goals] = league.figures;
    for (let match = league.matchCount - 1; match >= 0; match--) {
        const [home, away] = [forms[league.home[match]], forms[league.away[match]]];
        if ((home.length === FORM_LENGTH && away.length === FORM_LENGTH) || !countsForTable(league, stage, match)) continue;
        if (home.length < FORM_LENGTH) home.push(outcomeOf(goals[2 * match], goals[2 * match + 1]));
        if (away.length < FORM_LENGTH) away.push(outcomeOf(goals[2 * match + 1], goals[2 * match]));
    }
    return forms;
}

export interface ShownTable extends Pick<StageTable, 'published'> {
    /** Its group's name, translated. */
    title: string | null;
    rows: StandingsRow[];
}

/** A stage's tables, ready to show. */
export function tablesOfStage(t: TFunction, league: StoredLeague, stage: number): ShownTable[] {
    const forms = formsIn(league, stage);
    return league.stages[stage].tables.map(({ group, published, sections, rows }) => {
        const shown = rows.map(({ team, ...figures }): StandingsRow => ({
            ...figures,
            teamId: league.teamIds[team],
            team: league.teamNames[team],
            form: forms[team],
        }));
        let top = 0;
        for (const { name, size } of sections) {
            if (name && shown[top]) shown[top].startsSection = stageName(t, name);
            top += size;
        }
        return { title: group && stageName(t, group), published, rows: shown };
    });
}
