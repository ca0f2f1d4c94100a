import { groupBy } from '../../utils/collections';
import { areKnownApart, areToldApart } from './apart';
import type { Club, Clubs } from './clubs';
import type { ReportedMatch } from './spellings';
import { isSwapped, openSidesOf, stillUnpaired, type MatchPair } from './unpaired';

/**
 * Joins a club of a provider's fixture to the one that, by another source's result, met the same team at that ground and minute.
 * It comes after names have been compared, so that an outdated fixture cannot join two clubs that a source lists side by side.
 * Returns the matches that are left unpaired.
 */
export function joinByKickoff(clubs: Clubs, unpaired: MatchPair[]): MatchPair[] {
    const pairs = unpaired
        .filter(([one, other]) => isProvidersFixtureOf(one, other) || isProvidersFixtureOf(other, one))
        .filter((matches) => !isSwapped(clubs, matches))
        .map((matches) => openSidesOf(clubs, matches))
        .flatMap((open) => (open.length === 1 ? open : []));
    const partners = groupBy([...pairs, ...pairs.map((pair) => pair.toReversed())], ([club]) => club);
    const hasOnePartner = (club: Club): boolean => new Set(partners.get(club)!.map(([, partner]) => partner)).size === 1;

    for (const pair of pairs.filter((both) => both.every(hasOnePartner))) {
        clubs.join(
            pair,
            'the same opponent at the same time',
            (one, other) => areKnownApart(one, other) || areToldApart(one, other)
        );
    }
    return stillUnpaired(clubs, unpaired);
}

/** A file's fixtures and a hand-made call are too often out of date or wrong to go by. */
function isProvidersFixtureOf(
    { record: fixture, source }: ReportedMatch,
    { record: result, source: resultSource }: ReportedMatch
): boolean {
    return (
        fixture.home.providerId !== undefined &&
        source.kind !== resultSource.kind &&
        fixture.status !== 'finished' &&
        result.status === 'finished' &&
        fixture.timeKnown &&
        result.timeKnown &&
        fixture.kickoff === result.kickoff
    );
}
