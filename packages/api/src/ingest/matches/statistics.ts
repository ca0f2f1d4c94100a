import { NO_FIGURES } from '@football-filter/shared';
import { groupBy } from '../../utils/collections';
import type { RankedSource } from '../sources/source';
import { withSidesSwapped } from './figures';
import { isResult } from './match';
import type { Statement } from './statement';

/** Gives the function that adds to a match's statements the figures that came separately, under its provider's id. */
export function statisticsAdder(sources: RankedSource[]): (statements: Statement[]) => Statement[] {
    const given = sources.flatMap((source) => source.statistics.map((statistics) => ({ source, statistics })));
    const byMatch = groupBy(given, ({ statistics }) => statistics.providerId);

    return (statements) => {
        const result = statements.find(({ record }) => isResult(record) && byMatch.has(record.providerId!));
        // They would count the corners and cards of extra time.
        if (!result || statements.some(({ record }) => record.homeGoalsAET !== null)) return statements;

        const added = byMatch.get(result.record.providerId!)!.map(({ source, statistics }): Statement => {
            const record = { ...result.record, ...NO_FIGURES, ...statistics.figures, line: statistics.line };
            const isSwapped = statistics.homeProviderId === record.away.providerId;
            return { ...result, source, record: isSwapped ? withSidesSwapped(record) : record };
        });
        return [...statements, ...added].sort((one, other) => one.source.rank - other.source.rank);
    };
}
