import type { FootballIndex, SeasonMatches } from '../engine';
import { figureSetOf, STAGE_NAMES, type SnapshotLeague, type StoredLeague } from '../football';
import { MEASURES, roundedQuotient } from '../measures';
import { countsTableOnly, leastOnBoard, type Board, type BoardQuery } from './boards';
import { shownStage } from './shownStage';

/** A team, player, referee or league, with its figure in one competition. */
export interface Contender {
    /** The same in every competition. A player has none, and is listed once for each. */
    id: string | null;
    name: string;
    league: SnapshotLeague;
    /** The name of the stage that was counted, where the board counts one only. */
    stage?: string | null;
    value: number;
    /** How many matches the value is an average of; 0 for a player's total. */
    matches: number;
    /** The team itself, or a player's. */
    teamId?: string;
    /** A player's. */
    team?: string;
}

type FindContenders<Of extends Board> = (
    leagues: readonly StoredLeague[],
    query: BoardQuery<Of>,
    index: FootballIndex
) => Contender[];

/** The matches of a league that a board counts; `null` for none. A cup has no points to rank, even where it starts with groups. */
function countedMatches(stored: StoredLeague, { measure, venue }: BoardQuery): SeasonMatches | null {
    if (!countsTableOnly(measure)) return { venue };
    const stage = stored.kind === 'league' ? shownStage(stored) : null;
    return stage === null ? null : { venue, stage };
}

/** The stage after a split counts the whole season so far, and needs no mention. */
function stageNameOf(stored: StoredLeague, { stage }: SeasonMatches): string | null {
    if (stage === undefined) return null;
    const name = stage === stored.standingsStage ? stored.league.stage : stored.stages[stage].name;
    return name === STAGE_NAMES.afterSplit ? null : name;
}

const teams: FindContenders<'teams'> = (leagues, query, index) => {
    const found: Contender[] = [];
    for (const stored of leagues) {
        const counted = countedMatches(stored, query);
        if (!counted) continue;
        const { league, teamIds, teamNames } = stored;
        const stage = stageNameOf(stored, counted);
        index.teamAverages(stored, query.measure, counted).forEach((average, team) => {
            if (!average) return;
            const id = teamIds[team];
            found.push({ id, teamId: id, name: teamNames[team], league, stage, value: average.value, matches: average.matches });
        });
    }
    return found;
};

const players: FindContenders<'players'> = (leagues, { measure }) => {
    // Each league's best would fill a board by themselves, which spares making tens of thousands of contenders.
    const bests = leagues.map((stored) =>
        stored.players[measure].reduce<number>((best, value) => (value && value > best ? value : best), 0)
    );
    const floor = leastOnBoard(bests);

    const found: Contender[] = [];
    for (const stored of leagues) {
        const { name, team, [measure]: values } = stored.players;
        values.forEach((value, at) => {
            if (!value || value < floor) return;
            const club = { teamId: stored.teamIds[team[at]], team: stored.teamNames[team[at]] };
            found.push({ id: null, name: name[at], league: stored.league, value, matches: 0, ...club });
        });
    }
    return found;
};

const referees: FindContenders<'referees'> = (leagues, { measure }) => {
    const average = measure === 'totalRedCards' ? 'avgRed' : 'avgYellow';
    return (
        leagues
            // A referee's average reads 0 where the league has no such figure.
            .filter((stored) => stored.hasFigures(figureSetOf(MEASURES[measure].needs)))
            .flatMap(({ league, referees: people }) =>
                people
                    .filter(({ matches }) => matches > 0)
                    .map(({ id, name, matches, [average]: value }) => ({
                        id,
                        name,
                        league,
                        matches,
                        value: roundedQuotient(value, 1),
                    }))
            )
    );
};

const competitions: FindContenders<'leagues'> = (leagues, query, index) =>
    leagues.flatMap((stored) => {
        const { league } = stored;
        const counted = countedMatches(stored, query);
        const average = counted && index.leagueAverage(stored, query.measure, counted);
        return average ? { id: league.id, name: league.name, league, stage: stageNameOf(stored, counted), ...average } : [];
    });

export const CONTENDERS: { [Of in Board]: FindContenders<Of> } = { teams, players, referees, leagues: competitions };
