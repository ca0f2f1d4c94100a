import { MINUTE, type StoredLeague } from '../../football';
import { NO_MEETING } from '../../football/layout';
import { pairOf } from '../../football/meetingLinks';
import { emptySideList, scorelineOf, type SideList } from '../../football/sideLists';
import type { DayContext } from '../context';
import type { Fixture, FixtureColumns } from '../fixtureColumns';
import type { MatchChoice } from '../parts';
import { copyOf, emptyColumns, setHistory } from './columns';
import type { Membership } from './participants';
import { merge, type History } from './segments';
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
const USUAL_MEETINGS = 8;

/** Some fixtures' meetings, end to end. No league stores them as lists: it links each meeting to the one before. */
class MeetingList {
    readonly list: SideList;
    length = 0;

    constructor(fixtureCount: number) {
        this.list = emptySideList(USUAL_MEETINGS * fixtureCount);
    }

    /** Gives a function that adds a chain's meetings below a side, and of one season if that is given. */
    adderFor(
        league: StoredLeague,
        venue: MatchChoice['venue'],
        cutoff: number
    ): (first: number, sideLimit: number, season?: number) => void {
        const { list } = this;
        const links = league.meetings.previous;
        const goalsBySide = league.sidesOf(0);
        const oldest = 2 * league.firstMatchFrom(cutoff);
        const skippedSide = venue === 'home' ? 1 : venue === 'away' ? 0 : -1;
        return (first, sideLimit, season) => {
            const previous = links;
            const goals = goalsBySide;
            const oldestSide = oldest;
            const skipped = skippedSide;
            const end = NO_MEETING - 1;
            const isScoped = season !== undefined;
            let { length } = this;
            let { sides, scorelines } = list;
            let room = sides.length;
            // A link is to the earlier match's side of this match's home team, so following it from the away side swaps it.
            for (let side = first; side < end && side >= oldestSide; side = previous[side >> 1] ^ (side & 1)) {
                if (length === room) {
                    ({ sides, scorelines } = this.grow());
                    room = sides.length;
                }
                sides[length] = side;
                scorelines[length] = scorelineOf(goals, side);
                if (side < sideLimit && (side & 1) !== skipped && !(isScoped && league.seasonOf(side >> 1) !== season)) length++;
            }
            this.length = length;
        };
    }

    private grow(): SideList {
        const { list } = this;
        const larger = emptySideList(2 * list.sides.length);
        larger.sides.set(list.sides);
        larger.scorelines.set(list.scorelines);
        return Object.assign(list, larger);
    }
}

function ownMeetings(fixtures: FixtureColumns, { venue, scope }: MatchChoice): HistoryColumns {
    const { context, matches, sideLimits } = fixtures;
    const meetings = new MeetingList(matches.length);
    const columns = { ...emptyColumns(fixtures), list: meetings.list };
    const { from, to } = columns;
    const isSeasonal = scope === 'season';
    fixtures.ranges.forEach(({ league, start, end }) => {
        const { previous } = league.meetings;
        const add = meetings.adderFor(league, venue, context.meetingsCutoff);
        for (let position = start; position < end; position++) {
            const match = matches[position];
            from[position] = meetings.length;
            const first = previous[match];
            if (first !== NO_MEETING) add(first, sideLimits[position], isSeasonal ? league.seasonOf(match) : undefined);
            to[position] = meetings.length;
        }
    });
    return columns;
}

function withOtherLeagues(
    own: HistoryColumns,
    { context, ranges, matches }: FixtureColumns,
    { venue }: MatchChoice
): HistoryColumns {
    const columns = copyOf(own);
    const meetings = new MeetingList(1);

    function meetingsIn({ league, number, opponent }: Pairing, until: number): History {
        const { pairs, latest } = league.meetings;
        const side: number | undefined = latest[pairs.indexOf(pairOf(number, opponent))];
        if (side === undefined) return null;
        const from = meetings.length;
        const add = meetings.adderFor(league, venue, context.meetingsCutoff);
        add(league.home[side >> 1] === number ? side : side + 1, 2 * league.firstMatchFrom(until));
        return meetings.length > from ? { league, list: meetings.list, from, to: meetings.length, older: null } : null;
    }

    function addAt(position: number, league: StoredLeague, match: number): void {
        const [from, to] = [own.from[position], own.to[position]];
        const history = pairingsOf(context, { league, match })
            .filter((pairing) => pairing.league !== league)
            .map((pairing) => meetingsIn(pairing, league.kickoffs[match] * MINUTE))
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
    hasTwins: false,
    historiesOf: (fixtures, choice, others) =>
        choice.scope === 'all'
            ? withOtherLeagues(others({ ...choice, scope: 'competition' }), fixtures, choice)
            : ownMeetings(fixtures, choice),
    matchesOf: (context, fixture, { venue }) =>
        pairingsOf(context, fixture).map((pairing) => {
            const { league, includes } = matchesOfTeam(pairing, venue);
            const ofOpponent = matchesOfTeam({ league, number: pairing.opponent }, 'all');
            return { league, includes: (match) => includes(match) && ofOpponent.includes(match) };
        }),
    nameOf: ({ league, match }) => league.teamNames[league.home[match]],
    cutoffOf: ({ meetingsCutoff }) => meetingsCutoff,
};
