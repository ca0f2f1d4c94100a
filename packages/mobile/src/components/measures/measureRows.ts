import { MEASURE_CATEGORIES, MEASURES, type MeasureCategory, type MeasureKey } from '@football-filter/shared';
import type { MeasureLine } from './measureSearch';

export type MeasureListRow =
    | { type: 'category'; key: MeasureCategory }
    | { type: 'measure'; key: MeasureKey }
    | { type: 'line'; key: string; line: MeasureLine };

export const measureRow = (key: MeasureKey): MeasureListRow => ({ type: 'measure', key });
export const lineRow = (line: MeasureLine): MeasureListRow => ({ type: 'line', key: `line ${line.measureKey}`, line });

export function rowsByCategory(keys: readonly MeasureKey[]): MeasureListRow[] {
    return MEASURE_CATEGORIES.flatMap((category) => {
        const own = keys.filter((key) => MEASURES[key].category === category);
        return own.length > 0 ? [{ type: 'category', key: category } as const, ...own.map(measureRow)] : [];
    });
}
