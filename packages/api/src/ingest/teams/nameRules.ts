import { anyPair } from '../../utils/collections';
import { areToldApart, isSameSeason } from './apart';
import { sharedDays } from './calendars';
import { areAlike, isCountry, type Club } from './clubs';
import {
    areAbbreviated,
    differByPlace,
    endsFullName,
    haveClashingMarks,
    haveSameCore,
    haveSameWords,
    isShortened,
    resemble,
    spellsOutInitials,
} from './likeness';
import type { NameParts } from './names';
import type { Appearance } from './types';

export type ClubTest = (one: Club, other: Club) => boolean;

export interface NameRule {
    reason: string;
    applies: ClubTest;
    /** How sure it is, which decides what makes it ambiguous. */
    strength: 'exact' | 'close' | 'loose';
}

/** A club that goes on under a new spelling is seen under both within this many years. */
const MOST_YEARS_BETWEEN = 2;
const LOWEST_UPPER_TIER = 2;

const haveSameName: ClubTest = (one, other) =>
    one.keys.some((key) => other.keys.includes(key)) && anyPair(one.names, other.names, (a, b) => a.squad === b.squad);
const shareSeason: ClubTest = (one, other) => anyPair(one.appearances, other.appearances, isSameSeason);
const shareKind: ClubTest = (one, other) => anyPair(one.appearances, other.appearances, (a, b) => a.kind === b.kind);
const areContemporaries: ClubTest = (one, other) =>
    anyPair(one.appearances, other.appearances, (a, b) => Math.abs(parseInt(a.season) - parseInt(b.season)) <= MOST_YEARS_BETWEEN);

/** A club in a competition between countries has most likely come from its country's top division. */
const isFromTopDivision: ClubTest = (one, other) =>
    [one, other].some(({ domestic, appearances }) => domestic && appearances.some(({ tier, regular }) => regular && tier === 1));

/** Names count as alike only between clubs of the same years, and where no other name of theirs says otherwise. */
function alikeBy(likeness: (one: NameParts, other: NameParts) => boolean, circumstance: ClubTest): ClubTest {
    return (one, other) =>
        anyPair(one.names, other.names, likeness) &&
        !anyPair(one.names, other.names, haveClashingMarks) &&
        areContemporaries(one, other) &&
        circumstance(one, other) &&
        !areToldApart(one, other);
}

const inOneCountry: ClubTest = (one, other) => one.region === other.region && isCountry(one.region);

/** One is seen last in the season before the other is seen first, as when a promoted club is spelt anew. */
const followEachOther: ClubTest = (one, other) => {
    const [ones, others] = [one, other].map(({ appearances }) => appearances.map(({ season }) => parseInt(season)));
    return Math.max(...ones) + 1 === Math.min(...others) || Math.max(...others) + 1 === Math.min(...ones);
};

/** Only openfootball, which is typed by hand, spells a club in several ways at once. */
const areSpeltConsistently = (one: Appearance, other: Appearance): boolean =>
    one.kind === other.kind && one.kind !== 'openfootball';

/** In a source that spells consistently, a longer name is another club. */
const mayBeRespelt: ClubTest = (one, other) =>
    inOneCountry(one, other) &&
    (isFromTopDivision(one, other) ||
        followEachOther(one, other) ||
        !anyPair(one.appearances, other.appearances, areSpeltConsistently));

/** A town's small clubs often differ only in their legal form, as `Melilla` of the fourth tier and the cup's `Melilla CD` do. */
const areNotSmallNeighbours: ClubTest = (one, other) =>
    anyPair(one.names, other.names, (a, b) => a.form === b.form) ||
    [one, other].some(({ appearances }) => appearances.some(({ tier }) => tier !== null && tier <= LOWEST_UPPER_TIER)) ||
    !anyPair(one.appearances, other.appearances, (a, b) => areSpeltConsistently(a, b) && a.season === b.season);

/** The one leaves a league just as the other enters it, which is how another source's name for a club looks. */
const followInOneLeague: ClubTest = (one, other) =>
    anyPair(
        one.appearances,
        other.appearances,
        (a, b) => a.leagueId === b.leagueId && a.regular && b.regular && Math.abs(parseInt(a.season) - parseInt(b.season)) === 1
    );

/** One source has written a match twice, under two spellings of a team. */
const repeatMatch: ClubTest = (one, other) =>
    sharedDays(one, other).some((pairs) =>
        pairs.some(
            ([a, b]) => a.opponent === b.opponent && a.atHome === b.atHome && a.match.record.kickoff === b.match.record.kickoff
        )
    );

const rule = (strength: NameRule['strength'], reason: string, applies: ClubTest): NameRule => ({ strength, reason, applies });
const all =
    (...tests: ClubTest[]): ClubTest =>
    (one, other) =>
        tests.every((test) => test(one, other));
const isFullName: ClubTest = (one, other) => anyPair(one.names, other.names, endsFullName);
const fromTwoKinds: ClubTest = (one, other) => !shareKind(one, other);

/** From the surest to the loosest. The looser the names, the more the circumstances must agree. */
export const NAME_RULES: NameRule[] = [
    rule('exact', 'the same name in one season', all(haveSameName, shareSeason)),
    rule('exact', 'the same name in the top division', all(haveSameName, isFromTopDivision, shareKind)),
    rule('exact', 'the same name', haveSameName),
    rule('close', 'like names in one match', all(areAlike, repeatMatch)),
    rule('close', 'the same name but for the legal form', alikeBy(haveSameCore, all(inOneCountry, areNotSmallNeighbours))),
    rule('close', "a top division's name but for the legal form", alikeBy(haveSameCore, isFromTopDivision)),
    rule('close', 'an abbreviation', alikeBy(areAbbreviated, inOneCountry)),
    rule('loose', 'the same name but for a number', alikeBy(haveSameWords, mayBeRespelt)),
    rule('close', 'like names in one season', alikeBy(resemble, shareSeason)),
    rule('loose', 'the same name but for the town', alikeBy(differByPlace, mayBeRespelt)),
    rule('close', 'initials spelt out', alikeBy(spellsOutInitials, mayBeRespelt)),
    rule('loose', 'a shortened name', alikeBy(isShortened, all(inOneCountry, fromTwoKinds))),
    rule(
        'loose',
        "another source's full name for a club of the league",
        alikeBy(endsFullName, all(followInOneLeague, fromTwoKinds))
    ),
    rule(
        'loose',
        'the full name of a club of the top division',
        all(isFullName, inOneCountry, isFromTopDivision, areContemporaries)
    ),
];

/** Too little to join two clubs, but enough to make a loose rule's choice between them doubtful. */
export const mightBeOne = alikeBy(resemble, inOneCountry);
