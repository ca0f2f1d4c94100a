import type { Proof, ProofRow } from '@football-filter/shared';

const isoTime = (time: number): string => new Date(time).toISOString().replace('.000', '');

/** As the criterion's team sees it: its own goals first. */
export function scoreOf({ goalsFor, goalsAgainst }: ProofRow): string | null {
    return goalsFor === null || goalsAgainst === null ? null : `${goalsFor}-${goalsAgainst}`;
}

export function asJson(proofs: Proof[]): string {
    const fixtures = proofs.map(({ match, passed, criteria }) => ({
        id: match.id,
        leagueId: match.leagueId,
        kickoff: isoTime(match.kickoff),
        home: match.home,
        away: match.away,
        passed,
        criteria: criteria.map((criterion) => ({
            passed: criterion.passed,
            value: criterion.value,
            available: criterion.available,
            rows: criterion.rows.map((row) => ({
                kickoff: isoTime(row.kickoff),
                opponent: row.opponent,
                venue: row.venue,
                score: scoreOf(row),
                value: row.value,
                met: row.met,
            })),
        })),
    }));
    return JSON.stringify({ fixtures });
}
