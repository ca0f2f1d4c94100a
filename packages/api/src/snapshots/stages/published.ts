import { carriedPoints, type StageTable, type StageTableRow } from '@football-filter/shared';
import type { PublishedRow } from '../leagueSource';

const pointsWon = ({ won, drawn }: Pick<StageTableRow, 'won' | 'drawn'>): number => 3 * (won ?? 0) + (drawn ?? 0);

/** A table's row before its league split, and what the split does to its points. */
export interface CarriedRow {
    row: StageTableRow;
    halved?: 'up' | 'down';
}

/** The points that a published row has had added or taken, beyond what its results and any split explain. */
export function adjustmentOf(published: PublishedRow, carried?: CarriedRow): number {
    if (!carried) return published.points - pointsWon(published);
    // Some sources count a split group's matches from zero, and its points from where they were.
    const wonSince = pointsWon(published) - (published.played >= carried.row.played ? pointsWon(carried.row) : 0);
    return published.points - wonSince - carriedPoints(carried.row.points, carried.halved);
}

/**
 * The table as published, while that counts every stored result, and else as computed.
 * With `exactly`, as for a past day, it must count no further result either.
 */
export function preferPublished(
    computed: StageTable,
    publishedRow: (team: number) => PublishedRow | undefined,
    exactly: boolean
): StageTable {
    const rows: StageTableRow[] = [];
    for (const { team, played: stored } of computed.rows) {
        const row = publishedRow(team);
        if (!row || row.played < stored || (exactly && row.played > stored)) return computed;
        const { position, played, points, goalDiff, won, drawn, lost, goalsFor } = row;
        rows.push({ team, position, played, points, goalDiff, won, drawn, lost, goalsFor, goalsAgainst: goalsFor - goalDiff });
    }
    const sizes = computed.sections.length > 0 ? computed.sections.map(({ size }) => size) : [rows.length];
    const ranked = sizes.flatMap((size) => rows.splice(0, size).sort((one, other) => one.position - other.position));
    return { ...computed, published: true, rows: ranked.map((row, above) => ({ ...row, position: above + 1 })) };
}
