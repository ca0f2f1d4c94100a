import { foldText, isInPlay, NO_FIGURES } from '@football-filter/shared';
import { nameKey } from '../catalogue';
import { distinct, groupBy } from '../utils/collections';
import { memoize } from '../utils/memoize';
import type { CombinedMatch } from './matches/combineStatements';
import { isResult } from './matches/match';
import type { DeductionRecord, PlayerRecord, StandingsRecord, TeamName } from './records';
import type { Names } from './resolveNames';
import type { Deduction, LeagueMatch, LeaguePlayer, LeagueRecords, LeagueTeam, PublishedTable } from './served/leagueRecords';
import type { RankedSource, SourceRemark } from './sources/source';

/** All that is served of one season of a league, in an order that depends on nothing but its content. */
export interface LeagueSeason extends Omit<LeagueRecords, 'revision'> {
    leagueId: string;
    season: string;
}

/** A record with its source, and the league and season that it is about. */
interface Placed<Item> {
    source: RankedSource;
    record: Item;
    seasonKey: string;
    teamIdOf(team: TeamName): string;
}

type TeamRow = Placed<PlayerRecord | DeductionRecord>;

/** The seasons that have matches, each with its players, deductions and published tables. Sources come highest first. */
export function deriveSeasons(
    matches: CombinedMatch[],
    sources: RankedSource[],
    names: Names
): { seasons: LeagueSeason[]; remarks: SourceRemark[] } {
    const byLeague = groupBy(matches, ({ leagueId }) => leagueId);

    function bySeason<Item extends PlayerRecord | DeductionRecord | StandingsRecord>(
        listOf: (source: RankedSource) => Item[]
    ): Map<string, Placed<Item>[]> {
        const placed = sources.flatMap((source) =>
            [...groupBy(listOf(source), ({ leagueId }) => leagueId)].flatMap(([ownId, records]) => {
                const leagueId = names.leagueIdOf(ownId);
                const latest = latestSeason(byLeague.get(leagueId) ?? [], source.storedAt);
                const teamIdOf = (team: TeamName): string => names.teamIdOf(source, ownId, team);
                return records.map((record) => ({ source, record, teamIdOf, seasonKey: `${leagueId} ${record.season ?? latest}` }));
            })
        );
        return groupBy(placed, ({ seasonKey }) => seasonKey);
    }

    const [players, deductions, standings] = [
        bySeason((each) => each.players),
        bySeason((each) => each.deductions),
        bySeason((each) => each.standings),
    ];
    const remarks: SourceRemark[] = [];
    const seasons = [...groupBy(matches, ({ leagueId, match }) => `${leagueId} ${match.season}`)].map(
        ([key, combined]): LeagueSeason => {
            const [
                {
                    leagueId,
                    match: { season },
                },
            ] = combined;
            const playing = new Set(combined.flatMap(({ match }) => [match.home, match.away]));
            const [playerRows, deductionRows] = [players.get(key) ?? [], deductions.get(key) ?? []];
            remarks.push(...remarkOnStrangers([...playerRows, ...deductionRows], playing));

            const lists = {
                players: combinePlayers(playerRows, season),
                deductions: combineDeductions(deductionRows, season),
                publishedTables: latestTables(standings.get(key) ?? []),
            };
            const named = [...lists.players, ...lists.deductions, ...lists.publishedTables.flatMap(({ rows }) => rows)].map(
                ({ teamId }) => teamId
            );
            return {
                leagueId,
                season,
                teams: distinct([...playing, ...named])
                    .sort()
                    .map((id) => leagueTeam(id, names)),
                matches: combined
                    .map(({ match }) => asServed(match))
                    .sort((one, other) => one.kickoff - other.kickoff || compareText(one.id, other.id)),
                ...lists,
            };
        }
    );
    return { seasons, remarks };
}

/** The last season that had a result by then. A list of players that names no season stays with that one. */
function latestSeason(matches: CombinedMatch[], time: number): string | undefined {
    const played = matches.filter(({ match }) => isResult(match) && match.kickoff <= time);
    const later = (one: CombinedMatch, other: CombinedMatch): CombinedMatch =>
        other.match.kickoff > one.match.kickoff ? other : one;
    return matches.length === 0 ? undefined : (played.length > 0 ? played : matches).reduce(later).match.season;
}

/** The minute and the score of a match in play are left to `/live`, so that they change no snapshot. */
function asServed(match: LeagueMatch): LeagueMatch {
    return isInPlay(match.status) ? { ...match, ...NO_FIGURES, status: 'live' } : match;
}

function leagueTeam(id: string, { teams }: Names): LeagueTeam {
    const { name, spellings } = teams.get(id)!;
    return {
        id,
        name,
        spellings: distinct(spellings.flatMap(({ names }) => names))
            .filter((other) => other !== name)
            .sort(),
    };
}

function teamIdOf(row: TeamRow): string {
    return row.teamIdOf(row.record.team);
}

function combinePlayers(rows: Placed<PlayerRecord>[], season: string): LeaguePlayer[] {
    const players = [...groupBy(rows, teamIdOf)].flatMap(([teamId, squad]) => {
        const people: Placed<PlayerRecord>[][] = [];
        for (const row of squad) {
            const person = people.find(([first]) => isSamePlayer(first, row));
            if (person) person.push(row);
            else people.push([row]);
        }
        return people.map((person) => {
            const figure = (key: 'goals' | 'assists' | 'yellowCards'): number | null =>
                person.find(({ record }) => record[key] !== null)?.record[key] ?? null;
            return {
                season,
                name: person[0].record.name,
                teamId,
                goals: figure('goals'),
                assists: figure('assists'),
                yellowCards: figure('yellowCards'),
            };
        });
    });
    return players.sort((one, other) => compareText(one.teamId, other.teamId) || compareText(one.name, other.name));
}

/** Another kind of source may write `E. Haaland` for `Erling Haaland`. */
function isSamePlayer(
    { record: one, source }: Placed<PlayerRecord>,
    { record: other, source: otherSource }: Placed<PlayerRecord>
): boolean {
    if (one.providerId && other.providerId) return one.providerId === other.providerId;
    const keyOf = source.kind === otherSource.kind ? playerKey : initialAndSurname;
    return keyOf(one.name) === keyOf(other.name);
}

const playerKey = memoize(nameKey);
const initialAndSurname = memoize((name: string) => `${foldText(name)[0]} ${nameKey(name.split(' ').at(-1)!)}`);

/** A team's rows in its highest source add up. */
function combineDeductions(rows: Placed<DeductionRecord>[], season: string): Deduction[] {
    const totals = [...groupBy(rows, teamIdOf)].map(([teamId, ofTeam]) => {
        const highest = ofTeam.filter(({ source }) => source === ofTeam[0].source);
        return { season, teamId, points: highest.reduce((sum, { record }) => sum + record.points, 0) };
    });
    return totals.sort((one, other) => compareText(one.teamId, other.teamId));
}

/** Of each table the one that counts the most matches, and then the latest. */
function latestTables(published: Placed<StandingsRecord>[]): PublishedTable[] {
    const playedIn = ({ rows }: StandingsRecord): number => rows.reduce((sum, { played }) => sum + played, 0);
    return [...groupBy(published, ({ record }) => `${record.stage} ${record.group}`)]
        .sort(([one], [other]) => compareText(one, other))
        .map(([, tables]) => {
            const [latest] = tables.sort(
                ({ record: one }, { record: other }) =>
                    playedIn(other) - playedIn(one) || (other.updatedAt ?? 0) - (one.updatedAt ?? 0)
            );
            const { season, stage, group = null, rows } = latest.record;
            return { season, stage, group, rows: rows.map(({ team, ...row }) => ({ ...row, teamId: latest.teamIdOf(team) })) };
        });
}

function remarkOnStrangers(rows: TeamRow[], playing: Set<string>): SourceRemark[] {
    const strangers = rows.filter((row) => !playing.has(teamIdOf(row)));
    return [...groupBy(strangers, (row) => `${row.source.path} ${teamIdOf(row)}`).values()].map(
        ([{ source, record, seasonKey }]) => ({
            path: source.path,
            line: record.line,
            reason: `"${record.team.name}" is no team of ${seasonKey}, so its rows count only once an alias list says which it is`,
            skipped: false,
        })
    );
}

/** The same on every machine, as `localeCompare` is not. */
function compareText(one: string, other: string): number {
    return one < other ? -1 : Number(one > other);
}
