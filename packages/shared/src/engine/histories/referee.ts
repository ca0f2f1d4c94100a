import { MISSING } from '../../football/layout';
import type { Fixture } from '../fixtureColumns';
import { storedHistories } from './storedHistories';
import type { HistoryFamily } from './types';

export const namesReferee = ({ league, match }: Fixture): boolean => league.refereeOf(match) !== MISSING;

/** The matches of the fixture's referee, from the home side. */
export const refereeFamily: HistoryFamily = {
    hasTwins: true,
    historiesOf: (fixtures, choice, others) =>
        storedHistories(
            fixtures,
            choice,
            { kind: 'referee', numbersIn: (league) => league.matchReferees, participants: fixtures.context.referees },
            others
        ),
    matchesOf: ({ referees }, fixture) =>
        (namesReferee(fixture) ? referees.of(fixture.league, fixture.league.refereeOf(fixture.match)).memberships : []).map(
            ({ league, number }) => ({ league, includes: (match) => league.refereeOf(match) === number })
        ),
    nameOf: ({ league, match }) => league.referees[league.refereeOf(match)]?.name ?? '',
    cutoffOf: ({ cutoff }) => cutoff,
};
