import { MATCH_FIGURES, type MatchFigures } from '@football-filter/shared';
import { newBatch, type Batch, type MatchRecord } from '../../ingest/records';

const NO_FIGURES = Object.fromEntries(MATCH_FIGURES.map((figure) => [figure, null])) as MatchFigures;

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
    return newBatch('test', { matches: numbered, ...rest });
}
