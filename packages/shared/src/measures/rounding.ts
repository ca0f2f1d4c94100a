const SCALES = [1, 10, 100] as const;

/**
 * A quotient of whole numbers, rounded half away from zero.
 * Scaling before dividing keeps ties exact: 201 / 200 is 1.01, where 1.005 × 100 would round down.
 */
export function roundedQuotient(dividend: number, divisor: number, decimals: 0 | 1 | 2 = 2): number {
    const scale = SCALES[decimals];
    const scaled = (dividend * scale) / divisor;
    return (scaled < 0 ? 0 - Math.round(-scaled) : Math.round(scaled)) / scale;
}
