import type { TeamSide as Subject } from '../filters';
import type { StoredLeague } from '../football';
import { applyTableFormula, type TableMeasure } from '../measures';
import type { Clubs } from './clubs';
import type { FixtureColumns, Positions } from './fixtureColumns';
import type { Fixture } from './fixtures';
import type { Membership } from './historySegments';
import type { TableProof, TableRow } from './types';

const NOBODY = -1;

/** Where a fixture's team is in a table, and its opponent in the same one. */
interface TableEntry extends Membership {
    opponent: number;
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

const opposite = (subject: Subject): Subject => (subject === 'home' ? 'away' : 'home');

/** A cup tie's team sits in its own league, where an opponent from another league is nobody. */
function tableEntryOf(clubs: Clubs, league: StoredLeague, match: number, subject: Subject): TableEntry | null {
    const [team, opponent] = [league[subject][match], league[opposite(subject)][match]];
    if (league.league.kind === 'league') return { league, team, opponent };
    const [own, rival] = [ownLeagueOf(clubs, league, team), ownLeagueOf(clubs, league, opponent)];
    return own ? { ...own, opponent: rival?.league === own.league ? rival.team : NOBODY } : null;
}

function comparedTeam({ ranking }: StoredLeague, role: 'leader' | 'last' | 'opponent', opponent: number): number {
    return role === 'opponent' ? opponent : (ranking[role === 'leader' ? 0 : ranking.length - 1] ?? NOBODY);
}

/** Writes the measure's value at each position, or `NaN` where the team is in no table. */
export function readTables(
    subject: Subject,
    measure: TableMeasure,
    fixtureColumns: FixtureColumns,
    positions: Positions,
    values: Float64Array
): void {
    const { clubs, leagues, matches } = fixtureColumns;
    const atHome = subject === 'home';

    function read(league: StoredLeague, team: number, opponent: number): number {
        const own = league.standingOf(team);
        if (!own || (own.played === 0 && !measure.fromSeasonStart)) return NaN;
        const [rival, leader, last] = [opponent, league.ranking[0], league.ranking[league.ranking.length - 1]].map((each) =>
            each === NOBODY ? null : league.standingOf(each)
        );
        const operands = {
            ...own,
            teamCount: league.ranking.length,
            teamsAbove: own.position - 1,
            leaderPoints: leader?.points,
            lastPoints: last?.points,
            opponentPosition: rival?.position,
            opponentPoints: rival?.points,
        };
        const { operator, left, right = left } = measure.formula;
        return applyTableFormula(operator, operands[left] ?? NaN, operands[right] ?? NaN);
    }

    function readCupTie(cup: StoredLeague, match: number): number {
        const entry = tableEntryOf(clubs, cup, match, subject);
        return entry ? read(entry.league, entry.team, entry.opponent) : NaN;
    }

    for (let at = 0, { length } = positions; at < length; at++) {
        const position = positions[at];
        const league = leagues[position];
        const match = matches[position];
        const team = (atHome ? league.home : league.away)[match];
        const opponent = (atHome ? league.away : league.home)[match];
        values[position] = league.league.kind === 'league' ? read(league, team, opponent) : readCupTie(league, match);
    }
}

/** `null` where the team is in no table. */
export function proveTable(clubs: Clubs, fixture: Fixture, subject: Subject, measure: TableMeasure): TableProof | null {
    const entry = tableEntryOf(clubs, fixture.league, fixture.match, subject);
    if (!entry) return null;

    const { league } = entry;
    const rowOf = (team: number): TableRow | null => {
        const standing = team === NOBODY ? null : league.standingOf(team);
        return standing && { ...standing, team: league.teamNames[team] };
    };
    const role = measure.formula.left.startsWith('opponent') ? ('opponent' as const) : null;
    const row = rowOf(entry.team);
    const comparedRow = role && rowOf(comparedTeam(league, role, entry.opponent));
    return (
        row && {
            leagueId: league.league.id,
            group: null,
            latestResult: league.latestResult() * 60000,
            leagueName: league.league.name,
            stage: league.league.stage,
            teamCount: league.ranking.length,
            row,
            comparedTo: role && comparedRow && { role, row: comparedRow },
        }
    );
}
