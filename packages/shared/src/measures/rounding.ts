/**
 * A quotient of whole numbers, rounded half away from zero.
 * Scaling before dividing keeps ties exact: 201 / 200 is 1.01, where 1.005 × 100 would round down.
 */
export function roundedQuotient(dividend: number, divisor: number, decimals = 2): number {
    const scale = 10 ** decimals;
    const size = Math.round((Math.abs(dividend) * scale) / divisor) / scale;
    return dividend < 0 ? 0 - size : size;
}
