import {
    modeOf,
    type Comparator,
    type Criterion,
    type CriterionProof,
    type Kickoff,
    type NamedFilter,
    type Proof,
    type ProofRow,
} from '@football-filter/shared';
import { scoreOf } from './asJson';

const SIGNS: Record<Comparator, string> = { gte: '≥', lte: '≤', eq: '=' };

const mark = (passed: boolean): string => (passed ? '✓' : '✗');
const dateOf = (time: number): string => new Date(time).toISOString().slice(0, 10);
const timeOf = (time: number): string => `${dateOf(time)} ${new Date(time).toISOString().slice(11, 16)} UTC`;
const kickoffOf = ({ kickoff, timeKnown }: Kickoff): string => (timeKnown ? timeOf(kickoff) : dateOf(kickoff));

export function asText(filter: NamedFilter, proofs: Proof[], candidateCount: number, now: number): string {
    const passed = proofs.filter((proof) => proof.passed).length;
    const days = filter.daysAhead === 1 ? 'day' : `${filter.daysAhead} days`;
    const summary = `${passed} of ${candidateCount} fixtures in the ${days} from ${timeOf(now)} meet ${filter.name ? `"${filter.name}"` : 'the filter'}.`;
    return [...proofs.map((proof) => describeFixture(proof, filter.criteria)), summary].join('\n\n');
}

function describeFixture({ match, passed, criteria: proofs }: Proof, criteria: Criterion[]): string {
    const heading = `${mark(passed)} ${match.home} v ${match.away} · ${match.leagueName} (${match.leagueId}) · ${kickoffOf(match)}`;
    const lines = proofs.flatMap((proof, position) => [
        `  ${mark(proof.passed)} ${proof.team}, ${describeCriterion(criteria[position])}: ${describeValue(proof, criteria[position])}`,
        ...describeEvidence(proof).map((line) => `      ${line}`),
    ]);
    return [heading, ...lines].join('\n');
}

function describeCriterion(criterion: Criterion): string {
    const { measureKey, venue, window, perMatchComparator, perMatchValue } = criterion;
    const mode = modeOf(criterion);
    if (mode === 'table') return measureKey;

    const condition = mode === 'count' && perMatchComparator ? ` ${SIGNS[perMatchComparator]} ${perMatchValue}` : '';
    const builder = mode === 'streak' ? measureKey : `${mode} of ${measureKey}${condition}`;
    return `${builder} in the last ${window}${{ home: ' at home', away: ' away', all: '' }[venue]}`;
}

function describeValue({ value, available, fillsWindow }: CriterionProof, criterion: Criterion): string {
    if (value !== null) return `${value}${fillsWindow ? '+' : ''} (needs ${SIGNS[criterion.comparator]} ${criterion.threshold})`;
    return modeOf(criterion) === 'table' ? 'no data' : `only ${available} ${available === 1 ? 'match' : 'matches'} available`;
}

function describeEvidence({ rows, table, unresolved }: CriterionProof): string[] {
    const opponentWidth = Math.max(...rows.map(({ opponent }) => opponent.length));
    const describeRow = (row: ProofRow): string =>
        [
            dateOf(row.kickoff),
            row.venue,
            row.opponent.padEnd(opponentWidth),
            (scoreOf(row) ?? '').padEnd(4),
            row.value === null ? 'no data' : `${row.value} ${mark(row.met)}`,
        ].join('  ');
    const standings = table ? [table.row, table.comparedTo?.row ?? []].flat() : [];

    return [
        ...rows.map(describeRow),
        ...standings.map(
            (row) => `${row.position}. ${row.team}: played ${row.played}, points ${row.points}, goal difference ${row.goalDiff}`
        ),
        ...(unresolved > 0 ? [`More recent fixtures with no result yet: ${unresolved}`] : []),
    ];
}
