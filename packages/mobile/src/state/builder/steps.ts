import {
    countsMatches,
    MAX_DAYS_AHEAD,
    MAX_THRESHOLD,
    MAX_WINDOW,
    modeOf,
    type Criterion,
    type Measure,
} from '@football-filter/shared';

/** How far a stepper goes, and by how much. */
export interface Steps {
    least: number;
    most: number;
    size: number;
}

export const WINDOW_STEPS: Steps = { least: 1, most: MAX_WINDOW, size: 1 };
export const DAY_STEPS: Steps = { least: 1, most: MAX_DAYS_AHEAD, size: 1 };

export function perMatchSteps({ signed }: Measure): Steps {
    return { least: signed ? -MAX_THRESHOLD : 0, most: MAX_THRESHOLD, size: 1 };
}

/** Goals move by a tenth, corners by a half, a percentage by one. */
function averageStep(typicalValue: number): number {
    if (typicalValue >= 20) return 1;
    return typicalValue >= 4 ? 0.5 : 0.1;
}

/** A count may step past its window: the error then says why that cannot be, which a dead button would not. */
export function thresholdSteps(criterion: Criterion, { defaultThreshold }: Measure): Steps {
    const mode = modeOf(criterion);
    const isAverage = mode === 'avg' || (mode === 'table' && !Number.isInteger(defaultThreshold));
    return {
        least: 0,
        most: countsMatches(criterion) ? MAX_WINDOW : MAX_THRESHOLD,
        size: isAverage ? averageStep(defaultThreshold) : 1,
    };
}

/** The next multiple of the step, within the range: up from 2.5 by ones is 3. What is not a number steps to the start. */
export function stepFrom(value: number, direction: 1 | -1, { least, most, size }: Steps): number {
    if (Number.isNaN(value)) return Math.max(least, 0);
    // In hundredths, where a tenth is exact.
    const stride = Math.round(size * 100);
    const position = Math.round(value * 100) / stride;
    const next = direction === 1 ? Math.floor(position) + 1 : Math.ceil(position) - 1;
    return Math.min(most, Math.max(least, (next * stride) / 100));
}
