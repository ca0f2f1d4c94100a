import { FIGURES, type MatchFigures } from '@football-filter/shared';
import { readBatch, type ReadOptions } from '..';
import type { Batch, MatchRecord } from '../../ingest/records';

export const NOW = Date.parse('2027-01-07T12:00Z');

export function read(lines: string | string[], options: ReadOptions & { path?: string } = {}): Batch {
    const text = Array.isArray(lines) ? `${lines.join('\n')}\n` : lines;
    return readBatch({ path: options.path ?? 'upload', bytes: Buffer.from(text) }, options, NOW);
}

export const readJson = (reply: unknown) => read(JSON.stringify(reply));

/** A kick-off in UTC, as `2025-08-15T19:00`. */
export const timeOf = (match: MatchRecord) => new Date(match.kickoff).toISOString().slice(0, 16);

export const dateOf = (match: MatchRecord) => timeOf(match).slice(0, 10);

/** Full time, then half-time. */
export const goalsOf = (match: MatchRecord) => [match.homeGoals, match.awayGoals, match.homeGoalsHT, match.awayGoalsHT];

/** Only the figures that a match has, each as `[home, away]`. */
export const figuresIn = (match: Partial<MatchFigures>) =>
    Object.fromEntries(
        FIGURES.filter(({ home, away }) => (match[home] ?? match[away] ?? null) !== null).map(({ name, home, away }) => [
            name,
            [match[home], match[away]],
        ])
    );

export const skippedLines = (batch: Batch) => batch.remarks.filter(({ skipped }) => skipped).map(({ line }) => line);
