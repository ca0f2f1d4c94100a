import { readBatch, type ReadOptions } from '..';
import type { Batch, MatchRecord } from '../../ingest/records';

export function read(lines: string | string[], options: ReadOptions & { path?: string } = {}): Batch {
    const text = Array.isArray(lines) ? `${lines.join('\n')}\n` : lines;
    return readBatch({ path: options.path ?? 'upload', bytes: Buffer.from(text) }, options);
}

/** A kick-off in UTC, as `2025-08-15T19:00`. */
export const timeOf = (match: MatchRecord) => new Date(match.kickoff).toISOString().slice(0, 16);

export const dateOf = (match: MatchRecord) => timeOf(match).slice(0, 10);

/** Full time, then half-time. */
export const goalsOf = (match: MatchRecord) => [match.homeGoals, match.awayGoals, match.homeGoalsHT, match.awayGoalsHT];

export const skippedLines = (batch: Batch) => batch.remarks.filter(({ skipped }) => skipped).map(({ line }) => line);
