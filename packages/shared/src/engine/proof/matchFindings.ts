import { hasMatchCondition, isStreakWithinWindow, modeOf, satisfies, type Criterion } from '../../filters';
import { FIGURES, MINUTE, type MatchSummary, type StoredLeague } from '../../football';
import type { MatchMeasure } from '../../measures';
import type { Fixture } from '../fixtureColumns';
import { hasKickedOff, isOverdue } from '../fixtures';
import { FAMILIES } from '../histories';
import { namesReferee } from '../histories/referee';
import type { Part } from '../parts';
import type { Calculation, FigurePair, MissingReason, ProofRow } from '../types';
import { scorerFor, type MatchScorer } from '../values/matchScorer';
import { NO_DATA, overEachMatch } from '../values/rangeReaders';
import { walkOf } from '../values/walk';
import type { PartFindings, Question } from './types';
import { unresolvedAmong } from './unresolved';

interface ExaminedMatch {
    league: StoredLeague;
    side: number;
    score: number;
}

const kickoffOf = ({ league, side }: ExaminedMatch): number => league.kickoffs[side >> 1] * MINUTE;

/** The matches that the walk reads, found by walking. */
function examine({ evaluation }: Question, part: Part, { scoreOf }: MatchScorer): ExaminedMatch[] {
    const examined: ExaminedMatch[] = [];
    const listing = overEachMatch((league, side) => {
        const score = scoreOf(league, side);
        examined.push({ league, side, score });
        return score;
    });
    const { league, list, from, to, older } = evaluation.histories.ofFirst(part);
    walkOf(part.criterion, null, listing)(league, list, from, to, older);
    return examined;
}

function unresolvedOf({ fixture, evaluation, now }: Question, part: Part, oldestRead?: ExaminedMatch): MatchSummary[] {
    const { subject, scope } = part;
    const { context } = evaluation.fixtures;
    const { league: own, match: ownMatch } = fixture;
    const family = FAMILIES[subject];
    const sources = family
        .matchesOf(context, fixture, part)
        .filter(({ league }) => scope === 'all' || league === own)
        .map(({ league, includes }) => ({
            league,
            includes: (match: number) => includes(match) && (scope !== 'season' || own.seasonOf(match) === own.seasonOf(ownMatch)),
        }));
    const since = oldestRead && scope !== 'season' ? kickoffOf(oldestRead) + MINUTE : family.cutoffOf(context);
    // On a match day some match of a league is always in play, and that is no gap in its record.
    const isDue = subject === 'league' ? isOverdue : hasKickedOff;
    return unresolvedAmong(sources, since, own.kickoffs[ownMatch] * MINUTE, (match) => isDue(match, now));
}

function whyMissing(fixture: Fixture, { subject }: Part, { figures }: MatchScorer, available: number): MissingReason {
    const { league } = fixture;
    if (subject === 'referee' && !namesReferee(fixture)) return 'noReferee';
    return available === 0 && league.latestResult() > 0 && !league.hasFigures(figures) ? 'figureNotRecorded' : 'tooFewMatches';
}

function figuresBehind({ league, side }: ExaminedMatch, { needs }: MatchMeasure): FigurePair[] {
    return FIGURES.flatMap(({ own, against, hundredths }, figure) => {
        if (own === 'goalsFor' || !(needs.includes(own) || needs.includes(against))) return [];
        const read = (value: number): number | null => (value < 0 ? null : value / (hundredths ? 100 : 1));
        return { figure: own, own: read(league.sidesOf(figure)[side]), opponent: read(league.sidesOf(figure)[side ^ 1]) };
    });
}

/** Whether the criterion would pass if every match were like this one. A lead has no such thing. */
function wouldPass(value: number, { subject, aggregation, comparator, threshold }: Criterion, matches: number): boolean {
    if (subject === 'homeLead' || subject === 'awayLead') return false;
    const times = (aggregation === 'sum' ? matches : 1) * (subject === 'combined' ? 2 : 1);
    return satisfies(Math.round(100 * value * times) / 100, comparator, threshold);
}

function calculationOf(criterion: Criterion, { scale }: MatchMeasure, used: ExaminedMatch[], result: number): Calculation | null {
    const mode = modeOf(criterion);
    const total = used.reduce((sum, { score }) => sum + score, 0);
    const right = { name: 'matches', value: used.length } as const;
    if (mode === 'avg') return { left: { name: 'total', value: total / scale }, operator: 'over', right, result };
    return mode === 'share' ? { left: { name: 'counted', value: total }, operator: 'percentOf', right, result } : null;
}

export function matchFindings(question: Question, part: Part, measure: MatchMeasure, value: number | null): PartFindings {
    const { criterion, scope } = part;
    const scorer = scorerFor(question.evaluation.fixtures.context, criterion, measure);
    const examined = examine(question, part, scorer);
    const used = examined.filter(({ score }) => score !== NO_DATA);
    const isStreak = measure.kind === 'streak';
    const endOfStreak = isStreak ? used.find(({ score }) => score === 0) : undefined;
    // Where the history ran out, any fixture since the cut-off would have been read.
    const stoppedEarly = value !== null || examined.length === 2 * criterion.window;
    const unresolvedMatches = unresolvedOf(question, part, stoppedEarly ? examined[examined.length - 1] : undefined);

    function rowOf(examinedMatch: ExaminedMatch, position: number): ProofRow {
        const { league, side, score } = examinedMatch;
        const match = league.summary(side >> 1);
        const atHome = side % 2 === 0;
        const read = scorer.valueOf(league, side);
        const isInRun = !endOfStreak || position < examined.indexOf(endOfStreak);
        return {
            match,
            venue: atHome ? 'home' : 'away',
            opponent: atHome ? match.away : match.home,
            goalsFor: atHome ? match.homeGoals : match.awayGoals,
            goalsAgainst: atHome ? match.awayGoals : match.homeGoals,
            figures: read === null ? [] : figuresBehind(examinedMatch, measure),
            value: read,
            met:
                read !== null &&
                (isStreak || hasMatchCondition(criterion)
                    ? score === 1 && isInRun
                    : wouldPass(read, criterion, scope === 'season' ? used.length : criterion.window)),
            endedStreak: examinedMatch === endOfStreak,
        };
    }

    return {
        missing: value === null ? whyMissing(question.fixture, part, scorer, used.length) : null,
        available: used.length,
        skipped: examined.length - used.length,
        fillsWindow: isStreak && value === criterion.window && scope !== 'season' && !isStreakWithinWindow(criterion),
        unresolvedMatches,
        unresolvedInStreak:
            isStreak && value
                ? unresolvedMatches.filter(({ kickoff }) => !endOfStreak || kickoff > kickoffOf(endOfStreak)).length
                : 0,
        evidence: () => ({
            rows: examined.map(rowOf),
            calculation: value === null ? null : calculationOf(criterion, measure, used, value),
            table: null,
        }),
    };
}
