import type { Criterion, CriterionProof, MatchSummary, PartProof } from '@football-filter/shared';
import type { RunReport } from './report';

const isoTime = (time: number): string => new Date(time).toISOString().replace('.000', '');

export function scoreText(first: number | null, second: number | null): string | null {
    return first === null || second === null ? null : `${first}-${second}`;
}

function rowsOf({ rows }: PartProof, namesTeam: boolean): object[] {
    return rows.map(({ match, venue, opponent, goalsFor, goalsAgainst, value, met }) => ({
        kickoff: isoTime(match.kickoff),
        team: namesTeam ? match[venue] : undefined,
        opponent,
        venue,
        score: scoreText(goalsFor, goalsAgainst),
        value,
        met,
    }));
}

const partOf = ({ name, value, available }: PartProof): object => ({ name, value, available });

/** A criterion about one team needs no names. Any other says whose each value and row is. */
function criterionOf({ passed, value, parts }: CriterionProof, { subject }: Criterion): object {
    const isNamed = subject !== 'home' && subject !== 'away';
    return {
        passed,
        value: subject === 'both' || subject === 'either' ? parts.map((part) => part.value) : value,
        available: Math.min(...parts.map(({ available }) => available)),
        parts: isNamed ? parts.map(partOf) : undefined,
        rows: parts.flatMap((part) => rowsOf(part, isNamed)),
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
