import type { FixtureSide } from '../../filters';
import { DAY, MINUTE, type StageTable, type StoredLeague } from '../../football';
import { firstListOf } from '../../football/sideLists';
import { tableRowsOf } from '../../football/tableRows';
import { TableHistory } from '../../tables';
import { dayOf } from '../context';
import type { Fixture, FixtureColumns } from '../fixtureColumns';
import type { Membership } from '../histories/participants';
import { before, storedHistory } from '../histories/segments';

const NOBODY = -1;

/** A league's tables at some time. */
export interface Tables {
    /** See `tableRowsOf`. */
    rows: Int32Array;
    /** For past ones: the position of their stage, the tables themselves, and the time up to which they count results. */
    past?: { stage: number; tables: readonly StageTable[]; until: number };
}

/** Where a fixture's team is in some tables, and its opponent in the same league's. */
export interface TableEntry {
    league: StoredLeague;
    tables: Tables;
    team: number;
    opponent: number;
}

/** A team in the league whose tables it reads, and the match that says which season's. */
interface OwnLeague extends Membership {
    match: number;
}

const latestMatch = ({ league, number }: Membership): number =>
    Math.max(league.home.lastIndexOf(number), league.away.lastIndexOf(number));

function latestResultBefore({ league, number }: Membership, time: number): number {
    const history = before(storedHistory(league, firstListOf('all', league.teamCount) + number, 0), time / MINUTE);
    return history ? history.list.sides[history.from] >> 1 : -1;
}

/** The league, not cup, in which a club plays last; or in which it had played last before a time. */
export function ownLeagueOf(memberships: Membership[], time?: number): OwnLeague | undefined {
    const kickoffOf = ({ league, match }: OwnLeague): number => (match < 0 ? -1 : league.kickoffs[match]);
    return memberships
        .filter(({ league }) => league.kind === 'league')
        .map((each) => ({ ...each, match: time === undefined ? latestMatch(each) : latestResultBefore(each, time) }))
        .filter(({ match }) => time === undefined || match >= 0)
        .reduce<OwnLeague | undefined>(
            (latest, each) => (latest && kickoffOf(latest) >= kickoffOf(each) ? latest : each),
            undefined
        );
}

/** Finds the tables that some fixtures read: the current ones, or those at the start of each past fixture's day, UTC. */
export class TableFinder {
    private readonly past = new Map<StoredLeague, { history: TableHistory; byDay: Map<number, Tables | null> }>();

    constructor(private readonly fixtures: FixtureColumns) {}

    /** A cup tie's team is in its own league's table, where an opponent from another league is nobody. */
    entryOf({ league, match }: Fixture, side: FixtureSide): TableEntry | null {
        const team = league[side][match];
        const opponent = league[side === 'home' ? 'away' : 'home'][match];
        const time = this.fixtures.isPast ? dayOf(league.kickoffs[match] * MINUTE) * DAY : undefined;
        if (league.kind === 'league') {
            const tables = this.tablesOf(league, match, time);
            return tables && { league, tables, team, opponent };
        }

        const { clubs } = this.fixtures.context;
        const own = ownLeagueOf(clubs.of(league, team).memberships, time);
        const rival = ownLeagueOf(clubs.of(league, opponent).memberships, time);
        const tables = own && this.tablesOf(own.league, own.match, time);
        return tables
            ? { league: own.league, tables, team: own.number, opponent: rival?.league === own.league ? rival.number : NOBODY }
            : null;
    }

    private tablesOf(league: StoredLeague, match: number, time?: number): Tables | null {
        if (time === undefined) return { rows: league.tableRows };
        if (!this.past.has(league)) this.past.set(league, { history: new TableHistory(league), byDay: new Map() });
        const { history, byDay } = this.past.get(league)!;
        const season = league.seasonOf(match);
        // A day has far more milliseconds than a league has seasons.
        let tables = byDay.get(time + season);
        if (tables === undefined) {
            const found = history.at(season, time);
            tables = found && {
                rows: tableRowsOf(found.tables, league.teamCount),
                past: { stage: found.stage, tables: found.tables, until: time },
            };
            byDay.set(time + season, tables);
        }
        return tables;
    }
}
