import { groupBy } from '../../utils/collections';
import type { CombinedMatch } from '../matches/combineStatements';
import { isResult } from '../matches/match';
import type { PlayerRecord, TeamName } from '../records';
import type { Names } from '../resolveNames';
import type { RankedSource } from '../sources/source';

/** A record about a season, with its source. */
export interface Placed<Item> {
    source: RankedSource;
    record: Item;
    /** Such as `eng.1 2025/26`. */
    seasonKey: string;
    teamIdOf(team: TeamName): string;
}

type SeasonRecord = Pick<PlayerRecord, 'leagueId' | 'season'>;
type SeasonSorter = <Item extends SeasonRecord>(listOf: (source: RankedSource) => Item[]) => Map<string, Placed<Item>[]>;

/** Gives the function that sorts one list of every source by the season that its records are about. */
export function seasonSorter(sources: RankedSource[], names: Names, matches: CombinedMatch[]): SeasonSorter {
    const byLeague = groupBy(matches, ({ leagueId }) => leagueId);

    function place<Item extends SeasonRecord>(source: RankedSource, records: Item[]): Placed<Item>[] {
        const [{ leagueId: ownId }] = records;
        const leagueId = names.leagueIdOf(ownId);
        const latest = latestSeason(byLeague.get(leagueId) ?? [], source.storedAt) ?? 'so far';
        const teamIdOf = (team: TeamName): string => names.teamIdOf(source, ownId, team);
        return records.map((record) => ({ source, record, teamIdOf, seasonKey: `${leagueId} ${record.season ?? latest}` }));
    }

    return (listOf) => {
        const placed = sources.flatMap((source) =>
            [...groupBy(listOf(source), ({ leagueId }) => leagueId).values()].flatMap((records) => place(source, records))
        );
        return groupBy(placed, ({ seasonKey }) => seasonKey);
    };
}

export function ownTeamId({ record, teamIdOf }: Placed<{ team: TeamName }>): string {
    return teamIdOf(record.team);
}

/** The last season that had a result by then. A list of players that names no season stays with that one. */
function latestSeason(matches: CombinedMatch[], time: number): string | undefined {
    const dated = matches.map(({ match }) => match).sort((one, other) => one.kickoff - other.kickoff);
    return (dated.findLast((match) => isResult(match) && match.kickoff <= time) ?? dated.at(-1))?.season;
}
