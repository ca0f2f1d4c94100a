import { isInPlay, MATCH_FIGURES } from '@football-filter/shared';
import { hasHalfTimeAboveScore } from '../checks';
import { FEED_SOURCE, isSameDay, type Match } from './match';

interface Merger {
    match: Match;
    /** What the report says that was not taken. */
    conflicts: string[];
}

/** The parts of a finished match that a source gives, corrects or leaves to others as a whole. */
const FACTS = {
    score: ['homeGoals', 'awayGoals'],
    'half-time score': ['homeGoalsHT', 'awayGoalsHT'],
    corners: ['homeCorners', 'awayCorners'],
    'yellow cards': ['homeYellowCards', 'awayYellowCards'],
    'red cards': ['homeRedCards', 'awayRedCards'],
    referee: ['referee'],
    stage: ['stage'],
    'kick-off': ['kickoff', 'timeKnown'],
} as const satisfies Record<string, (keyof Match)[]>;
type Fact = keyof typeof FACTS;

/** Sources word these differently all the time, which is no conflict worth a line in the report. */
const LOOSE_FACTS: Fact[] = ['referee', 'stage', 'kick-off'];

const SHOWN_FIELDS = ['status', 'minute', 'playOff', 'stage', 'referee', 'kickoff', 'timeKnown', ...MATCH_FIGURES] as const;
const NO_HALF_TIME = { homeGoalsHT: null, awayGoalsHT: null };
const HALF_TIME_MINUTE = 45;
const LATEST_HALF_TIME_MINUTE = 55;

/** What is known about a stored match once one more report of it is taken into account. */
export function mergeMatch(known: Match, report: Match): Merger {
    // Most sources do not name rounds, so saying nothing does not make a match a regular one.
    const stored = { ...known, playOff: known.playOff || report.playOff };
    if (stored.status !== 'finished') return advance(stored, report);
    if (report.status === 'finished') return reconcile(stored, report);

    const match = { ...stored, stage: stored.stage ?? report.stage };
    if (!stored.timeKnown && report.timeKnown && isSameDay(stored, report)) copy('kick-off', report, match);
    return { match, conflicts: report.status === 'cancelled' ? ['the match is listed as cancelled, but its result is kept'] : [] };
}

/** Whether anything differs that a snapshot could show. */
export function looksDifferent(one: Match, other: Match): boolean {
    return SHOWN_FIELDS.some((field) => one[field] !== other[field]);
}

/** A match that is not over follows the latest word, unless that is known to be old or is outranked. */
function advance(stored: Match, report: Match): Merger {
    const match = { ...stored, stage: report.stage ?? stored.stage };
    const moved = !isSameDay(stored, report);
    if (report.status !== 'finished' && report.source !== FEED_SOURCE) {
        const outranked = stored.source === FEED_SOURCE;
        if (outranked || stored.superseded?.includes(schedule(report))) {
            const conflict = `the date is not taken, since ${outranked ? 'the feed' : 'a later import'} gave another`;
            return { match, conflicts: moved ? [conflict] : [] };
        }
    }
    if (isInPlay(stored.status) && !moved && isStale(stored, report)) return { match, conflicts: [] };

    Object.assign(match, { status: report.status, minute: report.minute, referee: report.referee ?? stored.referee });
    if (moved || report.timeKnown) copy('kick-off', report, match);
    MATCH_FIGURES.forEach((figure) => (match[figure] = report[figure]));
    if (isInPlay(report.status) && report.homeGoals === null) copy('score', stored, match);
    if (match.homeGoals !== null && report.homeGoalsHT === null && !hasHalfTimeAboveScore(withHalfTime(match, stored))) {
        copy('half-time score', stored, match);
    }

    const rescheduled = schedule(match) !== schedule(stored);
    if (rescheduled || report.source === FEED_SOURCE) match.source = report.source;
    if (rescheduled && !isInPlay(match.status) && match.status !== 'finished') supersede(match, schedule(stored));
    return { match, conflicts: [] };
}

/** Updates can arrive out of order, and the clock of a match only runs forwards. */
function isStale(stored: Match, report: Match): boolean {
    const reached = stored.status === 'halftime' ? HALF_TIME_MINUTE + 1 : (stored.minute ?? 0);
    if (report.status === 'halftime') return reached > LATEST_HALF_TIME_MINUTE;
    return report.status === 'scheduled' || (report.status === 'live' && (report.minute ?? reached) < reached);
}

/** Two results: a source may correct its own facts and the feed anyone's, and the others only fill gaps. */
function reconcile(stored: Match, report: Match): Merger {
    const match = { ...stored };
    const conflicts: string[] = [];
    let scoreRejected = false;

    for (const fact of Object.keys(FACTS) as Fact[]) {
        // A half-time score belongs with its own full-time score.
        if (fact === 'half-time score' && (scoreRejected || hasHalfTimeAboveScore(withHalfTime(match, report)))) continue;
        if (!gives(report, fact)) continue;

        const owner = match.credits?.[fact] ?? match.source;
        if (!gives(match, fact) || !contradicts(report, match, fact)) {
            if (!gives(match, fact) || report.source === FEED_SOURCE) credit(match, fact, report.source);
            copyGiven(fact, report, match);
            continue;
        }

        const entitled = report.source === owner || report.source === FEED_SOURCE;
        if (entitled && !match.superseded?.includes(claim(report, fact, report.source))) {
            supersede(match, claim(match, fact, owner));
            credit(match, fact, report.source);
            copyGiven(fact, report, match);
            if (fact === 'score' && !keepsHalfTime(stored, match, report)) Object.assign(match, NO_HALF_TIME);
        } else {
            scoreRejected ||= fact === 'score';
            const why = entitled ? 'was corrected to' : `differs from ${owner}'s`;
            if (!LOOSE_FACTS.includes(fact))
                conflicts.push(`${fact} ${shown(report, fact)} ${why} ${shown(match, fact)}, which is kept`);
        }
    }
    return { match, conflicts };
}

/**
 * The feed sends only what has changed, so a half-time score that still fits outlives its correction of the result.
 * A file's row is the whole story, as when a match is awarded. And 0-0 at half-time may only have been inferred.
 */
function keepsHalfTime(stored: Match, corrected: Match, report: Match): boolean {
    return report.source === FEED_SOURCE && (stored.homeGoals !== 0 || stored.awayGoals !== 0) && !hasHalfTimeAboveScore(corrected);
}

function withHalfTime(match: Match, { homeGoalsHT, awayGoalsHT }: Match): Match {
    return { ...match, homeGoalsHT, awayGoalsHT };
}

function gives(match: Match, fact: Fact): boolean {
    return fact === 'kick-off' ? match.timeKnown : FACTS[fact].some((field) => match[field] !== null);
}

function contradicts(one: Match, other: Match, fact: Fact): boolean {
    return FACTS[fact].some((field) => one[field] !== null && other[field] !== null && one[field] !== other[field]);
}

function copy(fact: Fact, from: Match, to: Match): void {
    for (const field of FACTS[fact]) Object.assign(to, { [field]: from[field] });
}

function copyGiven(fact: Fact, from: Match, to: Match): void {
    for (const field of FACTS[fact]) Object.assign(to, { [field]: from[field] ?? to[field] });
}

function credit(match: Match, fact: Fact, source: string): void {
    if ((match.credits?.[fact] ?? match.source) !== source) match.credits = { ...match.credits, [fact]: source };
}

function supersede(match: Match, statement: string): void {
    if (!match.superseded?.includes(statement)) match.superseded = [...(match.superseded ?? []), statement];
}

function shown(match: Match, fact: Fact): string {
    return FACTS[fact].map((field) => match[field] ?? '?').join('-');
}

function claim(match: Match, fact: Fact, source: string): string {
    return `${source}: ${fact} ${shown(match, fact)}`;
}

function schedule({ status, kickoff }: Match): string {
    return `${status} ${kickoff}`;
}
