import {
    leastWindow,
    matchValueRange,
    MAX_DAYS_AHEAD,
    MAX_WINDOW,
    thresholdRange,
    toShownNumber,
    type Criterion,
    type Measure,
} from '@football-filter/shared';
import { isPercentage } from '@/i18n/measureUnits';

/** How far a stepper goes, and by how much, in the numbers that it shows. */
export interface Steps {
    least: number;
    most: number;
    size: number;
    /** Whether only whole numbers make sense, which gives a keypad without a decimal sign. */
    whole: boolean;
}

const PERCENT_STEP = 5;

export const DAY_STEPS: Steps = { least: 1, most: MAX_DAYS_AHEAD, size: 1, whole: true };

export const windowSteps = (criterion: Criterion): Steps => ({
    least: leastWindow(criterion),
    most: MAX_WINDOW,
    size: 1,
    whole: true,
});

/** Goals move by a tenth, corners by a half, shots by one. */
function averageStep({ defaultThreshold }: Measure): number {
    if (defaultThreshold >= 12) return 1;
    return defaultThreshold >= 4 ? 0.5 : 0.1;
}

export function perMatchSteps(criterion: Criterion, measure: Measure): Steps {
    const { least, most, step } = matchValueRange(criterion, measure);
    return { least, most, size: measure.whole ? 1 : averageStep(measure), whole: step === 1 };
}

export function thresholdSteps(criterion: Criterion, measure: Measure): Steps {
    const { least, most, step } = thresholdRange(criterion);
    const size = isPercentage(criterion) ? PERCENT_STEP : step < 0.5 ? averageStep(measure) : 1;
    return { least: toShownNumber(criterion, least), most: toShownNumber(criterion, most), size, whole: step === 1 };
}

/**
 * The next multiple of the step, within the range: up from 2.3 by ones is 3. A line stays a line: up from 2.5 is 3.5.
 * What is not a number steps to the start.
 */
export function stepFrom(value: number, direction: 1 | -1, { least, most, size, whole }: Steps): number {
    if (Number.isNaN(value)) return Math.max(least, 0);
    // In hundredths, where a tenth is exact.
    const stride = Math.round(size * 100);
    const position = Math.round(value * 100) / stride;
    const isLine = size === 1 && !whole && Math.abs(value % 1) === 0.5;
    const next = isLine ? position + direction : direction === 1 ? Math.floor(position) + 1 : Math.ceil(position) - 1;
    return Math.min(most, Math.max(least, (next * stride) / 100));
}
