import {
    hasMatchCondition,
    modeOf,
    OUTCOMES,
    scopeOf,
    type Average,
    type Calculation,
    type Comparator,
    type Criterion,
    type CriterionProof,
    type Kickoff,
    type LookBack,
    type MatchSummary,
    type MissingReason,
    type Outcome,
    type PartProof,
    type Proof,
    type ProofRow,
    type Subject,
    type TableProof,
    type Venue,
} from '@football-filter/shared';
import { scoreText } from './asJson';
import type { RunReport } from './report';

const SIGNS: Record<Comparator, string> = { gte: '≥', lte: '≤', eq: '=' };
const VENUES: Record<Venue, string> = { home: ' at home', away: ' away', all: '', asFixture: ' at the same venue' };

const SUBJECTS: Record<Subject, (name: string) => string> = {
    home: (name) => name,
    away: (name) => name,
    both: () => 'Both teams',
    either: () => 'Either team',
    combined: () => 'The two teams added',
    mean: () => 'The mean of the two teams',
    homeLead: () => "The home team's lead",
    awayLead: () => "The away team's lead",
    headToHead: (name) => `${name} in their meetings`,
    referee: (name) => `Referee ${name}`.trim(),
    league: (name) => name,
};

const MISSING: Record<MissingReason, (available: number) => string> = {
    tooFewMatches: (available) => `only ${available} ${available === 1 ? 'match' : 'matches'} available`,
    figureNotRecorded: () => 'this league has no such data',
    noReferee: () => 'no referee named',
    noTable: () => 'no data: the team is in no table',
    notPlayedYet: () => 'no data: the team has not played yet',
    notInSameTable: () => 'no data: the teams are not in the same table',
    invalidCriterion: () => 'the criterion is not valid',
};

const OPERATIONS: Record<Calculation['operator'], (left: string, right: string) => string> = {
    plus: (left, right) => `${left} + ${right}`,
    minus: (left, right) => `${left} − ${right}`,
    over: (left, right) => `${left} ÷ ${right}`,
    percentOf: (left, right) => `${left} ÷ ${right} × 100`,
    meanWith: (left, right) => `(${left} + ${right}) ÷ 2`,
};

const OUTCOME_LABELS: Record<Outcome, string> = {
    homeWin: 'Home win, %',
    draw: 'Draw, %',
    awayWin: 'Away win, %',
    overTwoAndAHalf: 'Over 2.5 goals, %',
    bothScored: 'Both scored, %',
    goals: 'Goals a match',
    corners: 'Corners a match',
    cards: 'Cards a match',
};

const mark = (passed: boolean): string => (passed ? '✓' : '✗');
const indented = (lines: string[]): string[] => lines.map((line) => `  ${line}`);
const dateOf = (time: number): string => new Date(time).toISOString().slice(0, 10);
const timeOf = (time: number): string => `${dateOf(time)} ${new Date(time).toISOString().slice(11, 16)} UTC`;
const kickoffOf = ({ kickoff, timeKnown }: Kickoff): string => (timeKnown ? timeOf(kickoff) : dateOf(kickoff));

export function asText({ filter, proofs, candidateCount, now, daysBack, back }: RunReport): string {
    const count = `${proofs.filter(({ passed }) => passed).length} of ${candidateCount}`;
    const days = daysBack ?? filter.daysAhead;
    const period = `in the ${days === 1 ? 'day' : `${days} days`}`;
    const name = filter.name ? `"${filter.name}"` : 'the filter';
    const summary = back
        ? [`${count} matches ${period} before ${timeOf(now)} met ${name}.`, describeTallies(back)]
        : [`${count} fixtures ${period} from ${timeOf(now)} meet ${name}.`];
    return [...proofs.map((proof) => describeFixture(proof, filter.criteria)), ...summary].join('\n\n');
}

function describeTallies({ found, all }: LookBack): string {
    const cell = (average: Average | null): string => (average ? `${average.value} (of ${average.matches})` : 'no data');
    const line = (label: string, left: string, right: string): string => label.padEnd(20) + left.padEnd(20) + right;
    return [
        line('', 'Met the filter', 'All matches'),
        ...OUTCOMES.map((outcome) => line(OUTCOME_LABELS[outcome], cell(found[outcome]), cell(all[outcome]))),
        'These figures describe the past, and predict nothing.',
    ].join('\n');
}

function describeEnding({ ending }: MatchSummary): string {
    const notes = [
        ending?.extraTime && `${ending.extraTime.join('-')} aet`,
        ending?.shootOut && `${ending.shootOut.join('-')} pens`,
    ];
    return ending ? ` (${notes.filter(Boolean).join(', ')})` : '';
}

function describeFixture({ match, passed, criteria: proofs }: Proof, criteria: Criterion[]): string {
    const score = (match.status === 'finished' && scoreText(match.homeGoals, match.awayGoals)) || 'v';
    const teams = `${match.home} ${score} ${match.away}${describeEnding(match)}`;
    const heading = `${mark(passed)} ${teams} · ${match.leagueName} (${match.leagueId}) · ${kickoffOf(match)}`;
    return [heading, ...indented(proofs.flatMap((proof, position) => describeProof(proof, criteria[position])))].join('\n');
}

function describeProof({ passed, value, parts, calculation }: CriterionProof, criterion: Criterion): string[] {
    const [first, second] = parts;
    const joined = calculation ? describeCalculation(calculation) : parts.map(describeValue).join(' and ');
    const needs = value === null ? '' : ` (needs ${SIGNS[criterion.comparator]} ${criterion.threshold})`;
    const shown = second ? joined : describeValue(first);
    const heading = `${mark(passed)} ${SUBJECTS[criterion.subject](first.name)}, ${describeCriterion(criterion)}: ${shown}${needs}`;
    const evidence = second
        ? parts.flatMap((part) => [`${part.name}: ${describeValue(part)}`, ...indented(describeEvidence(part))])
        : describeEvidence(first);
    return [heading, ...indented(indented(evidence))];
}

function describeCriterion(criterion: Criterion): string {
    const { measureKey, venue, window, perMatchComparator = 'eq', perMatchValue } = criterion;
    const mode = modeOf(criterion);
    if (mode === 'table') return measureKey;

    const condition = hasMatchCondition(criterion) ? ` ${SIGNS[perMatchComparator]} ${perMatchValue}` : '';
    const what = mode === 'streak' ? measureKey : `${mode} of ${measureKey}${condition}`;
    const matches = {
        all: `in the last ${window}`,
        competition: `in the last ${window} of this competition`,
        season: 'this season',
    };
    return `${what} ${matches[scopeOf(criterion)]}${VENUES[venue]}`;
}

function describeValue({ value, missing, available, fillsWindow }: PartProof): string {
    return missing ? MISSING[missing](available) : `${value}${fillsWindow ? '+' : ''}`;
}

function describeCalculation({ left, operator, right, result }: Calculation): string {
    return `${OPERATIONS[operator](`${left.name} ${left.value}`, `${right.name} ${right.value}`)} = ${result}`;
}

function describeRows({ subject, rows }: PartProof): string[] {
    const namesBoth = subject === 'referee' || subject === 'league';
    const teams = rows.map(({ match, venue, opponent }) => (namesBoth ? `${match.home} v ${opponent}` : `${venue}  ${opponent}`));
    const width = teams.reduce((widest, { length }) => Math.max(widest, length), 0);
    const valueOf = ({ value, met }: ProofRow): string => (value === null ? 'no data' : `${value} ${mark(met)}`);
    return rows.map((row, position) => {
        const score = (scoreText(row.goalsFor, row.goalsAgainst) ?? '').padEnd(4);
        const ending = row.match.ending ? '  (went past 90 minutes)' : '';
        return [dateOf(row.match.kickoff), teams[position].padEnd(width), score, valueOf(row)].join('  ') + ending;
    });
}

function describeTable({ row, comparedTo, latestResult }: TableProof): string[] {
    return [
        ...[row, comparedTo?.row ?? []]
            .flat()
            .map(
                ({ position, team, played, points, goalDiff }) =>
                    `${position}. ${team}: played ${played}, points ${points}, goal difference ${goalDiff}`
            ),
        ...(latestResult === null ? [] : [`Table after the results of ${dateOf(latestResult)}`]),
    ];
}

function describeEvidence(part: PartProof): string[] {
    const { table, calculation, unresolved } = part;
    return [
        ...describeRows(part),
        ...(table ? describeTable(table) : []),
        ...(calculation ? [describeCalculation(calculation)] : []),
        ...(unresolved > 0 ? [`Past fixtures with no result yet: ${unresolved}`] : []),
    ];
}
