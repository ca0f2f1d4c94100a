import type { Criterion, CriterionProof, MatchSummary, PartProof } from '@football-filter/shared';
import type { RunReport } from './report';

const isoTime = (time: number): string => new Date(time).toISOString().replace('.000', '');

export function scoreText(first: number | null, second: number | null): string | null {
    return first === null || second === null ? null : `${first}-${second}`;
}

function rowsOf({ rows }: PartProof): object[] {
    return rows.map(({ match, venue, opponent, goalsFor, goalsAgainst, value, met }) => ({
        kickoff: isoTime(match.kickoff),
        team: match[venue],
        opponent,
        venue,
        score: scoreText(goalsFor, goalsAgainst),
        value,
        met,
    }));
}

function criterionOf({ passed, value, parts }: CriterionProof, { subject }: Criterion): object {
    return {
        passed,
        value: subject === 'both' || subject === 'either' ? parts.map((part) => part.value) : value,
        available: Math.min(...parts.map(({ available }) => available)),
        parts: parts.map(({ name, value, available, missing, unresolved }) => ({ name, value, available, missing, unresolved })),
        rows: parts.flatMap(rowsOf),
    };
}

const resultOf = ({ homeGoals, awayGoals, ending }: MatchSummary): object => ({ score: scoreText(homeGoals, awayGoals), ending });

export function asJson({ filter, proofs, back }: RunReport): string {
    const fixtures = proofs.map(({ match, passed, criteria }) => ({
        id: match.id,
        leagueId: match.leagueId,
        kickoff: isoTime(match.kickoff),
        home: match.home,
        away: match.away,
        ...(back && resultOf(match)),
        passed,
        criteria: criteria.map((criterion, position) => criterionOf(criterion, filter.criteria[position])),
    }));
    return JSON.stringify({ fixtures, ...(back && { tally: { found: back.found, all: back.all } }) });
}
