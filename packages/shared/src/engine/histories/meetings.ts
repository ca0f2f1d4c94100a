import type { StoredLeague } from '../../football';
import { NO_MEETING } from '../../football/layout';
import { emptySideList, firstListOf, scorelineOf, type SideList } from '../../football/sideLists';
import type { DayContext } from '../context';
import type { Fixture, FixtureColumns, LeagueRange } from '../fixtureColumns';
import type { MatchChoice } from '../parts';
import type { Membership } from './participants';
import { before, keepMatches, merge, storedHistory, type History } from './segments';
import { emptyColumns, setHistory } from './storedHistories';
import { matchesOfTeam } from './team';
import type { HistoryColumns, HistoryFamily } from './types';

/** The fixture's home team in a league that has its opponent too. */
interface Pairing extends Membership {
    opponent: number;
}

function pairingsOf({ clubs }: DayContext, { league, match }: Fixture): Pairing[] {
    const visitors = clubs.of(league, league.away[match]).memberships;
    const pairings: Pairing[] = [];
    for (const hosts of clubs.of(league, league.home[match]).memberships) {
        const rival = visitors.find((each) => each.league === hosts.league);
        if (rival) pairings.push({ league: hosts.league, number: hosts.number, opponent: rival.number });
    }
    return pairings;
}

/** Room for this many meetings a fixture, at first. */
const USUAL_MEETINGS = 6;

/** The meetings of all the fixtures, end to end. No league stores them as lists: it links each meeting to the one before. */
interface Gathered {
    list: SideList;
    length: number;
}

function doubled({ sides, scorelines }: SideList): SideList {
    const list = emptySideList(2 * sides.length);
    list.sides.set(sides);
    list.scorelines.set(scorelines);
    return list;
}

function gatherRange(
    gathered: Gathered,
    columns: HistoryColumns,
    fixtures: FixtureColumns,
    range: LeagueRange,
    choice: MatchChoice
): void {
    const { league, end } = range;
    const { matches, sideLimits } = fixtures;
    const { from, to } = columns;
    const { previousMeetings } = league;
    const goals = league.sidesOf(0);
    const seasons = choice.scope === 'season' ? league.matchSeasons : null;
    const oldestSide = 2 * league.firstMatchFrom(fixtures.context.meetingsCutoff);
    const otherVenue = { home: 1, away: 0, all: -1 }[choice.venue];
    const noMeeting = NO_MEETING;
    let { length } = gathered;
    let { sides, scorelines } = gathered.list;

    for (let position = range.start; position < end; position++) {
        const match = matches[position];
        const sideLimit = sideLimits[position];
        from[position] = length;
        // A link is to the earlier match's side of this match's home team, so following it from the away side swaps it.
        for (
            let side = previousMeetings[match];
            (side | 1) !== noMeeting && side >= oldestSide;
            side = previousMeetings[side >> 1] ^ (side & 1)
        ) {
            if (side >= sideLimit || (side & 1) === otherVenue || (seasons && seasons[side >> 1] !== seasons[match])) continue;
            if (length === sides.length) ({ sides, scorelines } = gathered.list = doubled(gathered.list));
            sides[length] = side;
            scorelines[length++] = scorelineOf(goals, side);
        }
        to[position] = length;
    }
    gathered.length = length;
}

function meetingsIn({ league, number, opponent }: Pairing, venue: MatchChoice['venue'], cutoff: number): History {
    const played = storedHistory(league, firstListOf(venue, league.teamCount) + number, league.firstMatchFrom(cutoff));
    return keepMatches(played, (match) => league.home[match] === opponent || league.away[match] === opponent);
}

function withOtherLeagues(
    own: HistoryColumns,
    { context, ranges, matches }: FixtureColumns,
    { venue }: MatchChoice
): HistoryColumns {
    const columns = { ...own, from: own.from.slice(), to: own.to.slice(), older: new Map() };
    function addAt(position: number, league: StoredLeague, match: number): void {
        const [from, to] = [own.from[position], own.to[position]];
        const history = pairingsOf(context, { league, match })
            .filter((pairing) => pairing.league !== league)
            .map((pairing) => before(meetingsIn(pairing, venue, context.meetingsCutoff), league.kickoffs[match]))
            .reduce(merge, to > from ? { league, list: own.list!, from, to, older: null } : null);
        setHistory(columns, position, league, history);
    }

    for (const { league, start, end } of ranges) {
        const shared = context.clubs.sharedIn(league);
        for (let position = start; shared && position < end; position++) {
            const match = matches[position];
            if (shared[league.home[match]] && shared[league.away[match]]) addAt(position, league, match);
        }
    }
    return columns;
}

/** The two teams' meetings, from the side of the fixture's home team. */
export const meetingsFamily: HistoryFamily = {
    historiesOf(fixtures, choice, others) {
        if (choice.scope === 'all') return withOtherLeagues(others({ ...choice, scope: 'competition' }), fixtures, choice);
        const columns = emptyColumns(fixtures);
        const gathered = { list: emptySideList(USUAL_MEETINGS * fixtures.matches.length), length: 0 };
        for (const range of fixtures.ranges) gatherRange(gathered, columns, fixtures, range, choice);
        return { ...columns, list: gathered.list };
    },
    matchesOf: (context, fixture, { venue }) =>
        pairingsOf(context, fixture).map((pairing) => {
            const { league, includes } = matchesOfTeam(pairing, venue);
            const ofOpponent = matchesOfTeam({ league, number: pairing.opponent }, 'all');
            return { league, includes: (match) => includes(match) && ofOpponent.includes(match) };
        }),
    nameOf: ({ league, match }) => league.teamNames[league.home[match]],
    cutoffOf: ({ meetingsCutoff }) => meetingsCutoff,
};
