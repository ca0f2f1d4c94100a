import { groupBy } from '../utils/collections';
import { SELF_PLAY } from './checks';
import { combineStatements, type CombinedMatch } from './matches/combineStatements';
import { groupStatements } from './matches/groupStatements';
import type { Statement } from './matches/statement';
import { statisticsAdder } from './matches/statistics';
import { resolveReferees } from './referees';
import { assignMatchIds, type KnownMatch } from './registry/matchIds';
import { resolveNames, type NameRegistry, type Names, type Team } from './resolveNames';
import { deriveSeasons, type LeagueSeason } from './seasons/deriveSeasons';
import { rankSources, type RankedSource, type Source, type SourceRemark } from './sources/source';

/** All that is remembered of the past, since phones hold ids. */
interface KnownIds extends NameRegistry {
    matches: KnownMatch[];
}

/** Two sources whose teams might be the same ones. The matches of those teams are withheld from the one that has fewer. */
export interface Dispute {
    message: string;
    withheld: DisputedSide;
    served: DisputedSide;
}

interface DisputedSide {
    path: string;
    statements: Statement[];
}

export interface DerivedRegion {
    sources: RankedSource[];
    names: Names;
    matches: CombinedMatch[];
    seasons: LeagueSeason[];
    /** For each known or new match id that still means a match, the id under which that is served. */
    servedAs: Map<string, string>;
    disputes: Dispute[];
    remarks: SourceRemark[];
}

const ADVICE = 'Import an alias list that says which is which.';

/**
 * What is served of a region, from what its sources now say. Their order plays no part, and the past decides only the ids.
 * The competitions between countries also take the teams of every country.
 */
export function derive(unranked: Source[], known: KnownIds, domesticTeams?: Team[]): DerivedRegion {
    const sources = rankSources(unranked);
    const names = resolveNames(sources, known, domesticTeams);

    const statements = sources.flatMap((source) => statementsOf(source, names));
    const selfPlay = statements.filter(({ home, away }) => home === away);
    const disputes = disputesAmong(statements, names);
    const leftOut = new Set([...selfPlay, ...disputes.flatMap(({ withheld }) => withheld.statements)]);

    const matches = groupStatements(statements.filter((statement) => !leftOut.has(statement)))
        .map(statisticsAdder(sources))
        .map(combineStatements);
    const referees = resolveReferees(statements.flatMap(({ record }) => record.referee ?? []));
    for (const { match } of matches) match.referee &&= referees.get(match.referee)!;
    const servedAs = assignMatchIds(matches, known.matches, names.teamSuccessors);

    const { seasons, remarks } = deriveSeasons(matches, sources, names);
    for (const { source, record } of selfPlay)
        remarks.push({ path: source.path, line: record.line, reason: SELF_PLAY, skipped: true });
    return { sources, names, matches, seasons, servedAs, disputes, remarks };
}

function statementsOf(source: RankedSource, { leagueIdOf, teamIdOf }: Names): Statement[] {
    return source.matches.map((record) => ({
        source,
        record,
        leagueId: leagueIdOf(record.leagueId),
        home: teamIdOf(source, record.leagueId, record.home),
        away: teamIdOf(source, record.leagueId, record.away),
    }));
}

function disputesAmong(statements: Statement[], { doubts, idOfTeam }: Names): Dispute[] {
    const byPath = groupBy(doubts.length > 0 ? statements : [], ({ source }) => source.path);
    return doubts.map(({ season, sides, message }) => {
        const [withheld, served] = sides
            .toReversed()
            .map(({ path, teams }) => {
                const ids = new Set(teams.map(idOfTeam));
                const isDoubted = ({ record, home, away }: Statement): boolean =>
                    record.season === season && (ids.has(home) || ids.has(away));
                return { path, statements: byPath.get(path)?.filter(isDoubted) ?? [] };
            })
            .sort((one, other) => one.statements.length - other.statements.length);
        return { message: `${message} ${ADVICE}`, withheld, served };
    });
}
