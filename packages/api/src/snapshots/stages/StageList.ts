import { MINUTE, STAGE_NAMES, StageTally, type Stage, type StageRules } from '@football-filter/shared';
import type { CatalogueLeague, SeasonFormat } from '../../catalogue';
import { distinct } from '../../utils/collections';
import type { Deduction, LeagueMatch, PublishedTable } from '../leagueSource';
import { handoversOf, phaseOf } from '../phases';
import { groupsOf } from './groups';
import { inferStages, isSectionName, type InferredStage } from './inferStages';
import { adjustmentOf, preferPublished, type CarriedRow } from './published';
import { splitTable } from './split';
import { pairOf, teamsOf } from './teamsOf';

/** A stage with no more of the league's teams than this share cannot stand for the whole league. */
const FULL_STAGE_SHARE = 0.75;

interface SeasonRecords {
    /** A position in the snapshot's seasons. */
    season: number;
    format?: SeasonFormat;
    /** In order of kick-off. */
    matches: LeagueMatch[];
    deductions: Deduction[];
    published: PublishedTable[];
}

interface Teams {
    ids: string[];
    names: string[];
    positions: Map<string, number>;
}

interface StagePlan extends Pick<StageRules, 'tables' | 'carries'> {
    name: string | null;
    matches: LeagueMatch[];
    published: PublishedTable[];
    deductions: Deduction[];
    carried?: Map<number, CarriedRow>;
}

const hasResult = ({ status, homeGoals, awayGoals }: LeagueMatch): boolean =>
    status === 'finished' && homeGoals !== null && awayGoals !== null;

/** A knock-out has fewer pairs of teams than teams. */
const isRoundRobin = (matches: LeagueMatch[]): boolean => distinct(matches.map(pairOf)).length >= teamsOf(matches).length;

const inOrder = (matches: LeagueMatch[]): LeagueMatch[] => matches.sort((one, other) => one.kickoff - other.kickoff);

/** Named stages that share no team are played side by side, and make one. */
function joinParallel(inferredStages: InferredStage[]): InferredStage[] {
    if (inferredStages.length < 2 || inferredStages.some(({ name }) => name === null)) return inferredStages;
    const matches = inOrder(inferredStages.flatMap((inferred) => inferred.matches));
    const areApart = inferredStages.flatMap((inferred) => teamsOf(inferred.matches)).length === teamsOf(matches).length;
    return areApart ? [{ name: null, matches, afterwards: [] }] : inferredStages;
}

/** Works out a league's stages and their tables, season by season. */
export class StageList {
    readonly stages: Stage[] = [];
    /** The position of the stage that each match counts for. */
    readonly stageOf = new Map<LeagueMatch, number>();
    private readonly matches: LeagueMatch[][] = [];

    constructor(
        private readonly league: CatalogueLeague,
        private readonly teams: Teams,
        /** Whether later results have been taken out, which a published table may still count. */
        private readonly isRewound: boolean
    ) {}

    addSeason(records: SeasonRecords): void {
        const first = this.stages.length;
        const all = inferStages(
            records.matches.filter((match) => this.mayCount(match)),
            records.format
        );
        const hasMainStage = all.some(({ name }) => !isSectionName(name));
        const inferredStages = joinParallel(all.filter(({ name }) => !hasMainStage || !isSectionName(name)));
        const teamCounts = inferredStages.map(({ matches }) => teamsOf(matches).length);
        const mostTeams = Math.max(...teamCounts);
        const full = inferredStages.filter((_, position) => teamCounts[position] > mostTeams * FULL_STAGE_SHARE);
        const deducted = full.findLast(({ matches }) => matches.some(hasResult)) ?? full[0];

        for (const inferred of inferredStages.filter((each) => full.includes(each) || isRoundRobin(each.matches))) {
            const names = new Set([inferred.name, ...inferred.matches.map(({ stage }) => stage)]);
            const published = records.published.filter(
                ({ stage }) => names.has(stage) || (stage === null && inferredStages.length === 1)
            );
            const isWholeSeason = all.length === 1 && inferred.afterwards.length === 0;
            this.addFresh(records, {
                name: inferred.name ?? (isWholeSeason || inferred.matches[0].stage !== null ? null : STAGE_NAMES.regularSeason),
                matches: inferred.matches,
                published,
                deductions: inferred === deducted ? records.deductions : [],
            });
            if (inferred !== full.at(-1) || !hasMainStage) continue;
            const named = all.filter(({ name }) => isSectionName(name)).flatMap(({ matches }) => matches);
            // Some leagues call the groups of their split play-offs.
            const end = inferred.matches.at(-1)!.kickoff;
            const playOffs = records.matches.filter(
                ({ playOff, status, kickoff }) => playOff && status !== 'cancelled' && kickoff > end
            );
            this.addSplit(records, inOrder([...inferred.afterwards, ...named, ...(records.format?.split ? playOffs : [])]));
        }
        this.setHandovers(first, mostTeams);
    }

    /** A cup has tables only for a stage or groups that a source names. */
    private mayCount({ playOff, status, stage, group }: LeagueMatch): boolean {
        return !playOff && status !== 'cancelled' && (this.league.kind === 'league' || stage !== null || group !== null);
    }

    private rowsOf(teamIds: string[]): { team: number }[] {
        return teamIds.map((teamId) => ({ team: this.teams.positions.get(teamId)! }));
    }

    /** A stage in which every team starts from nothing. */
    private addFresh(records: SeasonRecords, plan: Omit<StagePlan, 'tables' | 'carries'>): void {
        const groups = groupsOf(plan.matches, plan.published, records.format);
        const tables = groups.map(({ name, teamIds }) => ({
            group: groups.length > 1 ? name : null,
            sections: [],
            rows: this.rowsOf(teamIds),
        }));
        this.add(records, { ...plan, tables, carries: null });
    }

    /** What follows the stage that was added last. */
    private addSplit(records: SeasonRecords, later: LeagueMatch[]): void {
        if (later.length === 0) return;
        const carries = this.stages.length - 1;
        const before = this.stages[carries].tables;
        const rankings = before.map(({ rows }) => rows.map(({ team }) => this.teams.ids[team]));
        const tableOf = (teamId: string): number => rankings.findIndex((ranking) => ranking.includes(teamId));
        const plan = {
            name: STAGE_NAMES.afterSplit,
            published: records.published.filter(({ stage }) => isSectionName(stage)),
            deductions: [],
        };

        // Points won in different groups cannot be compared, so where groups mix, everyone starts again.
        const named = later.filter(({ stage, home, away }) => isSectionName(stage) && tableOf(home) >= 0 && tableOf(away) >= 0);
        if (named.some(({ home, away }) => tableOf(home) !== tableOf(away)))
            return this.addFresh(records, { ...plan, matches: named });

        const splits = rankings.map((ranking) => splitTable(ranking, later, records.format?.split));
        const matches = inOrder(splits.flatMap((split) => split.matches));
        if (matches.length === 0) return;

        const earlierRows = new Map(before.flatMap(({ rows }) => rows.map((row) => [row.team, row])));
        const carried = splits
            .flatMap(({ sections }) => sections)
            .flatMap(({ teamIds, halved }) =>
                this.rowsOf(teamIds).map(({ team }) => [team, { row: earlierRows.get(team)!, halved }] as const)
            );
        const tables = splits.map(({ sections }, table) => ({
            group: before[table].group,
            sections: sections.map(({ name, teamIds, halved }) => ({ name, size: teamIds.length, ...(halved && { halved }) })),
            rows: this.rowsOf(sections.flatMap(({ teamIds }) => teamIds)),
        }));
        this.add(records, { ...plan, matches, tables, carries, carried: new Map(carried) });
    }

    private add({ season }: SeasonRecords, { name, matches, tables, carries, carried, published, deductions }: StagePlan): void {
        const { ids, names, positions } = this.teams;
        const publishedRows = new Map(published.flatMap(({ rows }) => rows.map((row) => [positions.get(row.teamId), row])));
        // A deduction that the operator gives is the one that a published table shows, and not a second.
        const pointsAdded = (team: number): number => {
            const row = publishedRows.get(team);
            return (
                deductions.find(({ teamId }) => teamId === ids[team])?.points ?? (row ? adjustmentOf(row, carried?.get(team)) : 0)
            );
        };
        const adjustments = tables
            .flatMap(({ rows }) => rows.map(({ team }) => ({ team, points: pointsAdded(team) })))
            .filter(({ points }) => points !== 0)
            .sort((one, other) => one.team - other.team);
        // A cup's groups and league phase go by UEFA's rules.
        const tieBreak =
            this.league.kind === 'cup' ? (tables.length > 1 ? 'headToHead' : 'goalDifferenceThenAway') : this.league.tieBreak;

        const position = this.matches.push(matches) - 1;
        matches.forEach((match) => this.stageOf.set(match, position));
        const tally = new StageTally([...this.stages, { tieBreak, carries, adjustments, tables }], position, names);
        for (const stage of carries === null ? [position] : [carries, position]) {
            for (const { home, away, homeGoals, awayGoals } of this.matches[stage].filter(hasResult)) {
                tally.add(stage, positions.get(home)!, positions.get(away)!, homeGoals!, awayGoals!);
            }
        }
        const shown = tally.tables().map((table) => preferPublished(table, (team) => publishedRows.get(team), this.isRewound));
        this.stages.push({ season, name, currentFrom: null, tieBreak, carries, adjustments, tables: shown });
    }

    /** Says when each stage from `first` on that has most of the league's teams takes over from the one before. */
    private setHandovers(first: number, mostTeams: number): void {
        const teamCount = (stage: number): number => this.stages[stage].tables.flatMap(({ rows }) => rows).length;
        const full = [...this.stages.keys()].slice(first).filter((stage) => teamCount(stage) > mostTeams * FULL_STAGE_SHARE);
        const handovers = [0, ...handoversOf(full.map((stage) => phaseOf(this.matches[stage])))];
        full.forEach((stage, place) => (this.stages[stage].currentFrom = Math.floor(handovers[place] / MINUTE)));
    }
}
