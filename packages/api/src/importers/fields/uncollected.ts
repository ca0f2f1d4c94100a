import { type FigureName, FIGURES, type MatchFigure, type MatchFigures } from '@football-filter/shared';
import type { Batch, MatchRecord } from '../../ingest/records';
import { groupBy } from '../../utils/collections';

/** A run of zeros is no sign that these were not collected. */
const OFTEN_ZERO: FigureName[] = ['Goals', 'RedCards', 'EarlyGoals', 'LateGoals', 'ScoredFirst'];
const FEWEST_RESULTS_TO_JUDGE = 5;

/** Many sources write 0 for what they did not collect. No match is played without a shot, so this takes out such zeros. */
export function dropUncollectedZeros(figures: Partial<MatchFigures>): void {
    // Where a source gives only the shots on target, they stand for its shots.
    const shots = typeof figures.homeShots === 'number' ? 'Shots' : 'ShotsOnTarget';
    for (const name of [shots, 'Xg'] as const) {
        const [home, away] = [`home${name}`, `away${name}`] as const;
        if (figures[home] === 0 && figures[away] === 0) figures[home] = figures[away] = null;
    }
}

/** Takes out the columns that hold nothing but zeros, in the whole file or in one league's season. */
export function dropColumnsOfZeros({ matches, remarks }: Batch, hasColumn: (figure: MatchFigure) => boolean): void {
    const seasons = [...groupBy(matches, ({ leagueId, season }) => `${leagueId} ${season}`).values()];
    const figures = FIGURES.filter(({ name }) => !OFTEN_ZERO.includes(name));

    for (const results of seasons.length > 1 ? [matches, ...seasons] : seasons) {
        for (const { name, home, away, label } of figures) {
            const zeros = [home, away].filter((side) => hasColumn(side) && isAlwaysZero(results, side));
            // One side often goes five first halves without a goal.
            if (zeros.length < (name === 'GoalsHT' ? 2 : 1)) continue;
            for (const match of results) zeros.forEach((side) => (match[side] = null));
            const whose = zeros.length === 2 ? '' : `${zeros[0] === home ? 'home' : 'away'} `;
            remarks.push({
                line: results[0].line,
                reason: `${whose}${label}: 0 in every result, so taken as not collected`,
                skipped: false,
            });
        }
    }
}

function isAlwaysZero(matches: MatchRecord[], figure: MatchFigure): boolean {
    return (
        !matches.some((match) => match[figure]) && matches.filter((match) => match[figure] === 0).length >= FEWEST_RESULTS_TO_JUDGE
    );
}
