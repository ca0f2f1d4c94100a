import { randomUUID } from 'node:crypto';
import { NO_FIGURES } from '@football-filter/shared';
import type { IngestReport, IngestService } from '../../ingest';
import { newBatch, type Batch, type MatchRecord } from '../../ingest/records';

/** `Ash 2-1 Birch` is a result and `Ash v Birch` a fixture, in England's 2025/26 unless it says otherwise. */
export function matchOn(date: string, text: string, rest: Partial<MatchRecord> = {}): MatchRecord {
    const [home, score, away] = text.split(' ');
    const [homeGoals, awayGoals] = score.split('-').map(Number);
    return {
        ...NO_FIGURES,
        line: 1,
        leagueId: 'eng.1',
        season: '2025/26',
        stage: null,
        playOff: false,
        kickoff: Date.parse(`${date}T15:00:00Z`),
        timeKnown: true,
        home: { name: home },
        away: { name: away },
        minute: null,
        referee: null,
        ...(score === 'v' ? { status: 'scheduled' } : { status: 'finished', homeGoals, awayGoals }),
        ...rest,
    };
}

export function batchOf(matches: MatchRecord[], rest: Partial<Batch> = {}): Batch {
    const numbered = matches.map((match, index) => ({ ...match, line: index + 1 }));
    return newBatch('csv', { matches: numbered, ...rest });
}

/** Stores the batch as a new version of the file at this path, and throws if it is refused. */
export async function storeBatch(ingest: IngestService, batch: Batch, path = '/results.csv'): Promise<IngestReport> {
    const outcome = (await ingest.store([{ path, contentHash: randomUUID(), reading: '', batch }])).get(path)!;
    if (outcome.state === 'refused') throw new Error(outcome.reason);
    return outcome.report;
}
