import type { FixtureSide } from '../../filters';
import type { MatchChoice } from '../parts';
import type { Membership } from './participants';
import { storedHistories } from './storedHistories';
import type { HistoryFamily, MatchesInLeague } from './types';

export function matchesOfTeam({ league, number }: Membership, venue: MatchChoice['venue']): MatchesInLeague {
    return {
        league,
        includes: (match) =>
            (venue !== 'away' && league.home[match] === number) || (venue !== 'home' && league.away[match] === number),
    };
}

/** The matches of one of the fixture's teams. */
export function teamFamily(side: FixtureSide): HistoryFamily {
    return {
        hasTwins: false,
        historiesOf: (fixtures, choice, others) =>
            storedHistories(
                fixtures,
                choice,
                { kind: choice.venue, numbersIn: (league) => league[side], participants: fixtures.context.clubs },
                others
            ),
        matchesOf: ({ clubs }, { league, match }, { venue }) =>
            clubs.of(league, league[side][match]).memberships.map((membership) => matchesOfTeam(membership, venue)),
        nameOf: ({ league, match }) => league.teamNames[league[side][match]],
        cutoffOf: ({ cutoff }) => cutoff,
    };
}
