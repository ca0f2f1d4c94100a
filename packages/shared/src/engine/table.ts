import type { Subject } from '../filters';
import type { StoredLeague, TableFigures } from '../football';
import { readTableMeasure, type TableMeasure, type TablePlace } from '../measures';
import type { Clubs } from './clubs';
import type { Fixture } from './fixtures';
import type { Lineup, Positions } from './lineup';
import type { Membership } from './spells';
import type { TableProof, TableRow } from './types';

const NOBODY = -1;

/** Where a fixture's team is in a table, and whom the measure compares it to. */
interface Seat extends Membership {
    compared: number;
}

function latestKickoff({ league, team }: Membership): number {
    const match = Math.max(league.home.lastIndexOf(team), league.away.lastIndexOf(team));
    return match < 0 ? -1 : league.kickoffs[match];
}

/** The league in which a cup's team plays last. */
function ownLeagueOf(clubs: Clubs, cup: StoredLeague, team: number): Membership | undefined {
    return clubs
        .membershipsOf(cup, team)
        .filter(({ league }) => league.league.kind === 'league')
        .sort((a, b) => latestKickoff(b) - latestKickoff(a))[0];
}

/** For a cup tie, moves the seat to the club's own league. An opponent from another league cannot be compared. */
function leaveCup(clubs: Clubs, seat: Seat): Seat | null {
    const own = ownLeagueOf(clubs, seat.league, seat.team);
    const rival = seat.compared === NOBODY ? undefined : ownLeagueOf(clubs, seat.league, seat.compared);
    return own ? { ...own, compared: rival?.league === own.league ? rival.team : NOBODY } : null;
}

/** The seat that it returns may be overwritten by the next call: making an object a fixture would take most of the time. */
function seating(
    clubs: Clubs,
    subject: Subject,
    { comparedTo }: TableMeasure
): (league: StoredLeague, match: number) => Seat | null {
    const reused = {} as Seat;
    const atHome = subject === 'home';
    return (league, match) => {
        reused.league = league;
        reused.team = (atHome ? league.home : league.away)[match];
        reused.compared = comparedTo === 'opponent' ? (atHome ? league.away : league.home)[match] : NOBODY;
        const seat = league.league.kind === 'league' ? reused : leaveCup(clubs, reused);
        if (seat && comparedTo && comparedTo !== 'opponent') {
            const { ranking } = seat.league;
            seat.compared = ranking[comparedTo === 'leader' ? 0 : ranking.length - 1] ?? NOBODY;
        }
        return seat;
    };
}

/** Writes the measure's value at each position, or `NaN` where the team is in no table. */
export function readTables(
    subject: Subject,
    measure: TableMeasure,
    lineup: Lineup,
    positions: Positions,
    values: Float64Array
): void {
    const { clubs, leagues, matches } = lineup;
    const seatOf = seating(clubs, subject, measure);
    const [own, other] = [{}, {}] as TableFigures[];
    const place: TablePlace = { own, other: null, teamCount: 0 };

    function valueAt({ league, team, compared }: Seat): number | null {
        if (!league.copyStanding(team, own)) return null;
        place.other = compared === NOBODY ? null : league.copyStanding(compared, other);
        place.teamCount = league.ranking.length;
        return readTableMeasure(measure, place);
    }

    for (let at = 0, { length } = positions; at < length; at++) {
        const position = positions[at];
        const seat = seatOf(leagues[position], matches[position]);
        values[position] = (seat && valueAt(seat)) ?? NaN;
    }
}

/** `null` where the team is in no table. */
export function proveTable(clubs: Clubs, fixture: Fixture, subject: Subject, measure: TableMeasure): TableProof | null {
    const seat = seating(clubs, subject, measure)(fixture.league, fixture.match);
    if (!seat) return null;

    const { league } = seat;
    const rowOf = (team: number): TableRow | null => {
        const standing = team === NOBODY ? null : league.standingOf(team);
        return standing && { ...standing, team: league.teamNames[team] };
    };
    const [row, comparedRow] = [rowOf(seat.team), rowOf(seat.compared)];
    const role = measure.comparedTo;
    return (
        row && {
            leagueName: league.league.name,
            stage: league.league.stage,
            teamCount: league.ranking.length,
            row,
            comparedTo: role && comparedRow && { role, row: comparedRow },
        }
    );
}
