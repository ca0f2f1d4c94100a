import { MATCH_FIGURES } from './figures';
import { figureColumns, SNAPSHOT_FORMAT, type Snapshot } from './snapshot';
import type { StoredLeague } from './storedLeague';
import { MATCH_STATUSES } from './types';

const orNull = (value: number): number | null => (value < 0 ? null : value);

/** The very snapshot that a league was packed from. A partial download is applied to it and checked by its hash, so nothing may differ. */
export function unpackSnapshot(stored: StoredLeague): Snapshot {
    const { sample, league, teamIds, teamNames, teamSpellings } = stored;
    const summaries = stored.summaries(0, stored.matchCount);
    const column = <Cell>(cellOf: (match: number) => Cell): Cell[] => summaries.map((_, match) => cellOf(match));

    return {
        format: SNAPSHOT_FORMAT,
        sample,
        league,
        seasons: [...stored.seasons],
        stages: [...stored.stages],
        standingsStage: stored.standingsStage,
        teams: teamIds.map((id, team) => ({ id, name: teamNames[team], leagueId: league.id, spellings: teamSpellings[team] })),
        standings: [...stored.standings],
        referees: [...stored.referees],
        players: stored.players,
        matches: {
            id: summaries.map(({ id }) => id),
            kickoff: Array.from(stored.kickoffs),
            timeKnown: summaries.map(({ timeKnown }) => (timeKnown ? 1 : 0)),
            inSeason: column((match) => (stored.inSeason(match) ? 1 : 0)),
            season: column((match) => stored.seasonOf(match)),
            stage: column((match) => orNull(stored.stageOf(match))),
            home: Array.from(stored.home),
            away: Array.from(stored.away),
            status: summaries.map(({ status }) => MATCH_STATUSES.indexOf(status)),
            referee: column((match) => orNull(stored.refereeOf(match))),
            ...figureColumns((figure) => {
                const place = MATCH_FIGURES.indexOf(figure);
                const sides = stored.figures[place >> 1];
                return column((match) => orNull(sides[2 * match + (place & 1)]));
            }),
        },
    };
}
