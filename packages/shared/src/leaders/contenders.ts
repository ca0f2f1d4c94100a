import { figureSetOf, type SnapshotLeague, type StoredLeague } from '../football';
import { MEASURES, roundedQuotient } from '../measures';
import { LEAST_MATCHES, leastOnBoard, type Board, type BoardMeasure } from './boards';
import { seasonAverage, teamAverages, type SeasonAverage } from './season';

/** A team, player, referee or league, with its figure in one competition. */
export interface Contender {
    name: string;
    league: SnapshotLeague;
    value: number;
    /** `null` for a player, whose value is a total. */
    matches: number | null;
    /** A player's. */
    team?: string;
}

/** Its id is the same in every competition. */
type Averaged = Contender & SeasonAverage & { id: string };

function isMoreTelling(one: Averaged, other: Averaged): boolean {
    if (one.league.kind !== other.league.kind) return one.league.kind === 'league';
    if (one.league.season !== other.league.season) return one.league.season > other.league.season;
    return one.matches > other.matches;
}

/** Each with enough matches, and only once: in a league before a cup, then in the later season, then by the larger sample. */
function onceEach(records: Averaged[], leastMatches: number): Contender[] {
    const kept = new Map<string, Averaged>();
    for (const record of records) {
        const rival = kept.get(record.id);
        if (record.matches >= leastMatches && (!rival || isMoreTelling(record, rival))) kept.set(record.id, record);
    }
    return [...kept.values()];
}

function teams(leagues: readonly StoredLeague[], key: BoardMeasure<'teams'>): Contender[] {
    const records: Averaged[] = [];
    for (const stored of leagues) {
        const { league, teamIds, teamNames } = stored;
        teamAverages(stored, key).forEach((average, team) => {
            if (average)
                records.push({ id: teamIds[team], name: teamNames[team], league, value: average.value, matches: average.matches });
        });
    }
    return onceEach(records, LEAST_MATCHES.teams);
}

function players(leagues: readonly StoredLeague[], key: BoardMeasure<'players'>): Contender[] {
    // Each league's best would fill a board by themselves, which spares making tens of thousands of contenders.
    const bests = leagues.map((stored) =>
        stored.players[key].reduce<number>((best, value) => (value && value > best ? value : best), 0)
    );
    const floor = leastOnBoard(bests);

    const found: Contender[] = [];
    for (const {
        league,
        players: { name, team, [key]: values },
        teamNames,
    } of leagues) {
        values.forEach((value, at) => {
            if (value && value >= floor) found.push({ name: name[at], team: teamNames[team[at]], league, value, matches: null });
        });
    }
    return found;
}

function referees(leagues: readonly StoredLeague[], key: BoardMeasure<'referees'>): Contender[] {
    const average = key === 'totalRedCards' ? 'avgRed' : 'avgYellow';
    const records = leagues
        // A referee's average reads 0 where the league has no such figure.
        .filter((stored) => stored.hasFigures(figureSetOf(MEASURES[key].needs)))
        .flatMap(({ league, referees: people }) =>
            people.map(({ id, name, matches, [average]: value }) => ({
                id,
                name,
                league,
                matches,
                value: roundedQuotient(value, 1),
            }))
        );
    return onceEach(records, LEAST_MATCHES.referees);
}

function competitions(leagues: readonly StoredLeague[], key: BoardMeasure<'leagues'>): Contender[] {
    return leagues.flatMap((stored) => {
        const { league } = stored;
        const average = seasonAverage(stored, key);
        return average && average.matches >= LEAST_MATCHES.leagues ? { name: league.name, league, ...average } : [];
    });
}

export const CONTENDERS: { [Of in Board]: (leagues: readonly StoredLeague[], key: BoardMeasure<Of>) => Contender[] } = {
    teams,
    players,
    referees,
    leagues: competitions,
};
