import { INTERNATIONAL } from '@football-filter/shared';
import { ageGroupOf, confederationOfCup, countryNamed, providerOf, regionOf, type CatalogueLeague } from '../../catalogue';
import { distinct, groupBy } from '../../utils/collections';
import type { Competitions, SourceRecords } from '../competitions';
import { contentId } from '../ids';
import type { MatchRecord, SourceKind, TeamName } from '../records';
import { spellingKey } from './names';
import { findNamesakes } from './namesakes';
import type { Appearance, Spelling } from './types';

/** A match as one source reports it. */
export interface ReportedMatch {
    record: MatchRecord;
    source: SourceRecords;
    league: CatalogueLeague;
    home: Spelling;
    away: Spelling;
}

export interface SpellingIndex {
    /** The highest source's first, and within a source those of its latest matches. */
    spellings: Spelling[];
    matches: ReportedMatch[];
    spellingOf(kind: SourceKind, leagueId: string, team: TeamName): Spelling;
}

const SQUAD_SUFFIX = /(?: (?:W|Women|U\d\d))+$/;

/** Gathers how a region's sources call their teams, and in which seasons of which competitions. */
export function indexSpellings(sources: SourceRecords[], competitions: Competitions): SpellingIndex {
    const index = gather(sources, competitions, new Map());
    const namesakes = findNamesakes(index);
    return namesakes.size === 0 ? index : gather(sources, competitions, namesakes);
}

/** `namesakes` has, by a spelling's id, the leagues in which it needs a spelling of its own. */
function gather(sources: SourceRecords[], competitions: Competitions, namesakes: Map<string, string[]>): SpellingIndex {
    const leagueOf = (leagueId: string): CatalogueLeague => competitions.get(leagueId)!.league;
    const betweenNations = competitionsBetweenNations(sources, leagueOf);
    const spellings = new Map<string, Spelling>();
    const knownIn = new Map([...competitions.keys()].map((leagueId) => [leagueId, new Map<string, Spelling>()]));

    function spellingOf(kind: SourceKind, leagueId: string, team: TeamName): Spelling {
        const { name, ident, providerId, countryCode } = team;
        const key = ident || providerId || countryCode ? [name, ident && kind + ident, providerId, countryCode].join('\n') : name;
        const known = knownIn.get(leagueId)!;
        const found = known.get(key);
        if (found) return found;

        const league = leagueOf(leagueId);
        const fresh = newSpelling(kind, league, team, betweenNations.has(league));
        if (namesakes.get(fresh.id)?.includes(league.id)) fresh.id = contentId(fresh.id, league.id);
        const spelling = spellings.get(fresh.id) ?? fresh;
        if (!spelling.names.includes(name)) spelling.names.push(name);
        spellings.set(spelling.id, spelling);
        known.set(key, spelling);
        return spelling;
    }

    const matches = sources.flatMap((source) => {
        const reported = source.matches.toSorted(latestFirst).map((record) => ({
            record,
            source,
            league: leagueOf(record.leagueId),
            home: spellingOf(source.kind, record.leagueId, record.home),
            away: spellingOf(source.kind, record.leagueId, record.away),
        }));
        groupBy(reported, seasonKeyOf).forEach(noteSeason);
        return reported;
    });

    const latestSeasons = new Map<CatalogueLeague, string>();
    for (const { league, record } of matches) {
        if (record.season > (latestSeasons.get(league) ?? '')) latestSeasons.set(league, record.season);
    }
    for (const { kind, path, standings, players, deductions } of sources) {
        const tableRows = standings.flatMap(({ leagueId, season, rows }) => rows.map(({ team }) => ({ leagueId, season, team })));
        for (const { leagueId, season, team } of [...tableRows, ...players, ...deductions]) {
            const league = leagueOf(leagueId);
            const appearance = { leagueId: league.id, kind, roster: path, tier: league.tier, regular: false };
            noteAppearance(spellingOf(kind, leagueId, team), { ...appearance, season: season ?? latestSeasons.get(league) ?? '' });
        }
    }
    return { spellings: [...spellings.values()], matches, spellingOf };
}

export function seasonKeyOf({ league, record }: ReportedMatch): string {
    return `${league.id} ${record.season}`;
}

/** Once a league's teams have two matches each, on average, a new name is hardly a new team. */
export function showsAllTeams(season: ReportedMatch[]): boolean {
    const teams = new Set<Spelling>();
    for (const { home, away } of season) teams.add(home).add(away);
    return season[0].league.kind === 'league' && season.length >= teams.size;
}

function latestFirst(one: MatchRecord, other: MatchRecord): number {
    return other.kickoff - one.kickoff || (one.home.name < other.home.name ? -1 : 1);
}

function noteSeason(season: ReportedMatch[]): void {
    const [{ league, source, record }] = season;
    const roster = showsAllTeams(season) ? source.path : source.kind;
    const regulars = new Map<Spelling, boolean>();
    for (const { home, away, record: match } of season) {
        for (const team of [home, away]) regulars.set(team, regulars.get(team) || (league.kind === 'league' && !match.playOff));
    }
    regulars.forEach((regular, team) =>
        noteAppearance(team, { leagueId: league.id, season: record.season, kind: source.kind, roster, tier: league.tier, regular })
    );
}

function noteAppearance({ appearances }: Spelling, appearance: Appearance): void {
    const known = appearances.find(
        ({ leagueId, season, roster }) =>
            season === appearance.season && roster === appearance.roster && leagueId === appearance.leagueId
    );
    if (known) known.regular ||= appearance.regular;
    else appearances.push(appearance);
}

function newSpelling(kind: SourceKind, league: CatalogueLeague, team: TeamName, isNational: boolean): Spelling {
    const { name, ident, providerId, countryCode } = team;
    const nation = isNational ? nationNamed(name) : undefined;
    const category = [isNational && 'national', league.category !== 'men' && league.category, ageGroupOf(league.name)]
        .filter(Boolean)
        .join(' ');
    const own = regionOf(league.countryCode);
    const region =
        own !== INTERNATIONAL ? own : (nation ?? (countryCode ? regionOf(countryCode) : (confederationOfCup(league) ?? own)));

    const byName = [spellingKey(name), ...(category ? [category] : []), ...(region === own ? [] : [region])];
    return {
        id: contentId(own, ...(providerId ? [providerId] : ident ? [kind, ident] : byName)),
        names: [],
        region,
        category,
        providerId,
        vouchedBy: providerId ? providerOf(providerId) : ident && kind,
        appearances: [],
    };
}

function nationNamed(name: string): string | undefined {
    const plain = name.replace(SQUAD_SUFFIX, '');
    return plain.length > 3 || plain === 'USA' ? countryNamed(plain) : undefined;
}

/** The competitions in which most teams are named after countries. `Monaco` in the Champions League is a club. */
function competitionsBetweenNations(sources: SourceRecords[], leagueOf: (id: string) => CatalogueLeague): Set<CatalogueLeague> {
    const abroad = sources.flatMap(({ matches }) =>
        matches.filter(({ leagueId }) => leagueOf(leagueId).countryCode === INTERNATIONAL)
    );
    const national = [...groupBy(abroad, ({ leagueId }) => leagueOf(leagueId))].filter(([, matches]) => {
        const names = distinct(matches.flatMap(({ home, away }) => [home.name, away.name]));
        return 2 * names.filter(nationNamed).length > names.length;
    });
    return new Set(national.map(([league]) => league));
}
