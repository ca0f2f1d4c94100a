import { compareText, isInPlay, NO_FIGURES } from '@football-filter/shared';
import { distinct, groupBy } from '../../utils/collections';
import type { CombinedMatch } from '../matches/combineStatements';
import type { DeductionRecord, PlayerRecord } from '../records';
import type { Names, Team } from '../resolveNames';
import type { LeagueMatch, LeagueRecords, LeagueTeam } from '../served/leagueRecords';
import type { RankedSource, SourceRemark } from '../sources/source';
import { ownTeamId, seasonSorter, type Placed } from './placed';
import { combinePlayers } from './players';
import { combineDeductions, latestTables } from './tables';

/** All that is served of one season of a league, in an order that depends on nothing but its content. */
export interface LeagueSeason extends Omit<LeagueRecords, 'revision'> {
    leagueId: string;
    season: string;
}

interface DerivedSeasons {
    seasons: LeagueSeason[];
    remarks: SourceRemark[];
}

/** The seasons that have matches, each with its players, deductions and published tables. Sources come highest first. */
export function deriveSeasons(matches: CombinedMatch[], sources: RankedSource[], names: Names): DerivedSeasons {
    const bySeason = seasonSorter(sources, names, matches);
    const players = bySeason((source) => source.players);
    const deductions = bySeason((source) => source.deductions);
    const standings = bySeason((source) => source.standings);
    const played = groupBy(matches, ({ leagueId, match }) => `${leagueId} ${match.season}`);

    const listed = [players, deductions, standings].flatMap((lists): Placed<{ line: number }>[] => [...lists.values()].flat());
    const remarks = firstOfEach(
        listed.filter(({ seasonKey }) => !played.has(seasonKey)),
        ({ seasonKey }) => `there are no matches of ${seasonKey}, so its rows count only once there are`
    );

    const seasons = [...played].map(([key, combined]): LeagueSeason => {
        const { season } = combined[0].match;
        const playing = new Set(combined.flatMap(({ match }) => [match.home, match.away]));
        remarks.push(...remarkOnStrangers([...(players.get(key) ?? []), ...(deductions.get(key) ?? [])], playing));

        const lists = {
            players: combinePlayers(players.get(key) ?? [], season),
            deductions: combineDeductions(deductions.get(key) ?? [], season),
            publishedTables: latestTables(standings.get(key) ?? []),
        };
        const rows = [...lists.players, ...lists.deductions, ...lists.publishedTables.flatMap((table) => table.rows)];
        const teamIds = distinct([...playing, ...rows.map(({ teamId }) => teamId)]).sort();
        return {
            leagueId: combined[0].leagueId,
            season,
            teams: teamIds.map((id) => asLeagueTeam(names.teams.get(id)!)),
            matches: combined
                .map(withoutLiveScore)
                .sort((one, other) => one.kickoff - other.kickoff || compareText(one.id, other.id)),
            ...lists,
        };
    });
    return { seasons, remarks };
}

/** The minute and the score of a match in play are left to `/live`, so that they change no snapshot. */
function withoutLiveScore({ match }: CombinedMatch): LeagueMatch {
    return isInPlay(match.status) ? { ...match, ...NO_FIGURES, status: 'live' } : match;
}

function asLeagueTeam({ id, name, spellings }: Team): LeagueTeam {
    const others = distinct(spellings.flatMap(({ names }) => names)).filter((other) => other !== name);
    return { id, name, spellings: others.sort() };
}

function remarkOnStrangers(rows: Placed<PlayerRecord | DeductionRecord>[], playing: Set<string>): SourceRemark[] {
    return firstOfEach(
        rows.filter((row) => !playing.has(ownTeamId(row))),
        ({ record, seasonKey }) =>
            `"${record.team.name}" is no team of ${seasonKey}, so its rows count only once an alias list says which it is`
    );
}

/** One remark for each source and reason, on the first row concerned. */
function firstOfEach<Row extends Placed<{ line: number }>>(rows: Row[], reasonOf: (row: Row) => string): SourceRemark[] {
    const alike = groupBy(rows, (row) => `${row.source.path} ${reasonOf(row)}`);
    return [...alike.values()].map(([row]) => ({
        path: row.source.path,
        line: row.record.line,
        reason: reasonOf(row),
        skipped: false,
    }));
}
