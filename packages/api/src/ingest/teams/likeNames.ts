import { addTo, anyPair } from '../../utils/collections';
import { areKnownApart, areToldApart, isSameSeason } from './apart';
import { sharedDays } from './calendars';
import { areAlike, isCountry, type Club, type ClubPair, type Clubs } from './clubs';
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
import { likelyPairs } from './likelyPairs';
import type { NameParts } from './names';

type ClubTest = (one: Club, other: Club) => boolean;

interface NameRule {
    reason: string;
    applies: ClubTest;
    /** It does not hold where a third club resembles one of the two. */
    isLoose?: boolean;
}

/** A club that goes on under a new spelling is seen under both within this many years. */
const MOST_YEARS_BETWEEN = 2;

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

/** From the surest to the loosest. The looser the names, the more the circumstances must agree. */
const RULES: NameRule[] = [
    { reason: 'the same name in one season', applies: (one, other) => haveSameName(one, other) && shareSeason(one, other) },
    {
        reason: 'the same name in the top division',
        applies: (one, other) => haveSameName(one, other) && isFromTopDivision(one, other) && shareKind(one, other),
    },
    { reason: 'the same name', applies: haveSameName },
    {
        reason: 'like names in one match',
        applies: (one, other) => areAlike(one, other) && repeatMatch(one, other),
    },
    {
        reason: 'the same name but for the legal form',
        applies: alikeBy(haveSameCore, (one, other) => inOneCountry(one, other) || isFromTopDivision(one, other)),
    },
    { reason: 'an abbreviation', applies: alikeBy(areAbbreviated, inOneCountry) },
    { reason: 'the same name but for a number', applies: alikeBy(haveSameWords, inOneCountry), isLoose: true },
    { reason: 'like names in one season', applies: alikeBy(resemble, shareSeason) },
    { reason: 'the same name but for the town', applies: alikeBy(differByPlace, inOneCountry), isLoose: true },
    { reason: 'initials spelt out', applies: alikeBy(spellsOutInitials, inOneCountry) },
    {
        reason: 'a shortened name',
        applies: alikeBy(isShortened, (one, other) => inOneCountry(one, other) && !shareKind(one, other)),
        isLoose: true,
    },
    {
        reason: "another source's full name for a club of the league",
        applies: alikeBy(endsFullName, (one, other) => followInOneLeague(one, other) && !shareKind(one, other)),
        isLoose: true,
    },
    {
        reason: 'the full name of a club of the top division',
        applies: alikeBy(endsFullName, (one, other) => inOneCountry(one, other) && isFromTopDivision(one, other)),
        isLoose: true,
    },
];

const mightBeOne: ClubTest = (one, other) => alikeBy(resemble, inOneCountry)(one, other) && !areKnownApart(one, other);

/** Joins the clubs whose names are alike, where nothing tells them apart and no third club is as like one of them. */
export function joinByName(clubs: Clubs): void {
    const pairs = likelyPairs(clubs.all());
    for (const { reason, applies, isLoose } of RULES) {
        const fits: ClubTest = (one, other) => applies(one, other) && !areKnownApart(one, other);
        // Each join can settle a choice that was open before it.
        for (let joining = true; joining;) {
            const candidates = candidatesAmong(clubs, pairs, fits);
            const rivals = isLoose && candidates.size > 0 ? candidatesAmong(clubs, pairs, mightBeOne) : undefined;
            const isClear = (club: Club, others: Club[]): boolean =>
                !isAmbiguous(others, fits) &&
                !anyPair(others, rivals?.get(club) ?? [], (one, rival) => one !== rival && !mightBeOne(one, rival));
            const clear = new Set([...candidates].filter(([club, others]) => isClear(club, others)).map(([club]) => club));
            const joins = [...clear].flatMap((club) =>
                candidates
                    .get(club)!
                    .filter((other) => clear.has(other))
                    .map((other): ClubPair => [club, other])
            );
            joining = joins.filter((pair) => clubs.join(pair, reason, (one, other) => !fits(one, other))).length > 0;
        }
    }
}

function candidatesAmong(clubs: Clubs, pairs: ClubPair[], fits: ClubTest): Map<Club, Club[]> {
    const candidates = new Map<Club, Club[]>();
    for (const pair of pairs) {
        const [one, other] = [clubs.current(pair[0]), clubs.current(pair[1])];
        if (one === other || candidates.get(one)?.includes(other) || !fits(one, other)) continue;
        addTo(candidates, one, other);
        addTo(candidates, other, one);
    }
    return candidates;
}

/** `Ibiza` is like both `UD Ibiza` and `CD Ibiza`, which are not like each other, and so it joins neither. */
function isAmbiguous(candidates: Club[], fits: ClubTest): boolean {
    return anyPair(candidates, candidates, (one, other) => one !== other && !fits(one, other));
}
