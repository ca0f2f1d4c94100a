import { UnreadableFile } from './errors';

/** A file is stored in one transaction, so it must fit in memory beside all the stored matches that it repeats. */
export const LIMITS = {
    bytes: { most: 100 * 2 ** 20, excess: 'it is larger than 100 MB' },
    lines: { most: 2_000_000, excess: 'it has over 2,000,000 lines' },
    records: { most: 250_000, excess: 'it has over 250,000 rows or matches' },
};

export function checkLimit(kind: keyof typeof LIMITS, count: number): void {
    if (count > LIMITS[kind].most) throw new UnreadableFile(`${LIMITS[kind].excess}; split it by league or season`);
}
