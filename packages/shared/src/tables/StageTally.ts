import type { Stage, StageTable, StageTableRow, TableSection } from '../football';
import { foldText } from '../text';
import { pointsFor, rankRecords, type TeamRecord } from './ranking';

/** What is left of a team's points when its league splits. */
export function carriedPoints(points: number, halved: TableSection['halved']): number {
    return halved ? Math[halved === 'up' ? 'ceil' : 'floor'](points / 2) : points;
}

/** What a stage's tables are computed from. Only the teams of its rows are read, in the order that puts them in their sections. */
export interface StageRules extends Pick<Stage, 'tieBreak' | 'carries' | 'adjustments'> {
    tables: (Pick<StageTable, 'group' | 'sections'> & { rows: { team: number }[] })[];
}

function emptyRecord(team: number, nameOrder: number): TeamRecord {
    return {
        team,
        nameOrder,
        played: 0,
        won: 0,
        drawn: 0,
        goalsFor: 0,
        goalDiff: 0,
        points: 0,
        earlierPoints: 0,
        laterPoints: 0,
        results: [],
    };
}

/** Computes one stage's tables from results that are added one by one. */
export class StageTally {
    private readonly rules: StageRules;
    /** By team. */
    private readonly records: (TeamRecord | undefined)[] = [];
    /** By table and then section. They stay in the last order, which makes the next sorting quick. */
    private readonly sections: TeamRecord[][][];
    private computed: StageTable[] | null = null;

    constructor(
        stages: readonly StageRules[],
        private readonly stage: number,
        teamNames: readonly string[]
    ) {
        const { tables, carries, adjustments } = (this.rules = stages[stage]);
        tables
            .flatMap(({ rows }) => rows.map(({ team }) => ({ team, name: foldText(teamNames[team]) })))
            .sort((one, other) => (one.name === other.name ? one.team - other.team : one.name < other.name ? -1 : 1))
            .forEach(({ team }, nameOrder) => (this.records[team] = emptyRecord(team, nameOrder)));

        this.sections = tables.map(({ rows, sections }) => {
            const records = rows.map(({ team }) => this.records[team]!);
            return sections.length > 0
                ? sections.map(({ size, halved }) => records.splice(0, size).map((record) => Object.assign(record, { halved })))
                : [records];
        });
        for (const { team, points } of adjustments) this.addPoints(team, points, false);
        for (const { team, points } of carries === null ? [] : stages[carries].adjustments) this.addPoints(team, points, true);
    }

    /** Takes a result of this stage, or of the one that it carries on. */
    add(stage: number, home: number, away: number, homeGoals: number, awayGoals: number): void {
        this.addSide(home, { opponent: away, scored: homeGoals, conceded: awayGoals, away: false }, stage !== this.stage);
        this.addSide(away, { opponent: home, scored: awayGoals, conceded: homeGoals, away: true }, stage !== this.stage);
        this.computed = null;
    }

    /** The same array until another result is added. */
    tables(): StageTable[] {
        return (this.computed ??= this.rules.tables.map(({ group, sections }, table) => {
            const rows: StageTableRow[] = [];
            for (const records of this.sections[table]) {
                rankRecords(records, this.rules.tieBreak);
                for (let at = 0; at < records.length; at++) rows.push(rowOf(records[at], rows.length + 1));
            }
            return { group, published: false, sections, rows };
        }));
    }

    private addSide(team: number, result: TeamRecord['results'][number], isEarlier: boolean): void {
        const record = this.records[team];
        if (!record) return;
        const { scored, conceded } = result;
        record.played++;
        if (scored > conceded) record.won++;
        if (scored === conceded) record.drawn++;
        record.goalsFor += scored;
        record.goalDiff += scored - conceded;
        record.results.push(result);
        this.addPoints(team, pointsFor(scored, conceded), isEarlier);
    }

    private addPoints(team: number, points: number, isEarlier: boolean): void {
        const record = this.records[team];
        if (!record) return;
        if (isEarlier) record.earlierPoints += points;
        else record.laterPoints += points;
        record.points = carriedPoints(record.earlierPoints, record.halved) + record.laterPoints;
    }
}

function rowOf({ team, played, won, drawn, goalsFor, goalDiff, points }: TeamRecord, position: number): StageTableRow {
    return {
        team,
        position,
        played,
        points,
        goalDiff,
        won,
        drawn,
        lost: played - won - drawn,
        goalsFor,
        goalsAgainst: goalsFor - goalDiff,
    };
}
