import { findLeague } from '../../../catalogue';
import type { Queryable } from '../../../db/database';
import { distinct, groupBy } from '../collections';
import type { Match } from '../matches/match';
import { loadSeasons } from '../matches/matches.store';
import { RefusedBatch } from '../report';
import type { Club } from './club';
import { findDoubt } from './doubts';
import { findNamesakes, outingsOf } from './evidence';
import { groupIntoClubs } from './grouping';
import { appearsIn, noteAppearance, seasonKey, type Appearance, type Spelling } from './spelling';
import { loadAliases, loadSpellings, loadSpellingsOfCountries, saveSpellings } from './teams.store';

/** A team named outside a match: by a player or a deduction. */
export interface Mention extends Omit<Appearance, 'regular'> {
    spellingId: string;
}

export interface NamesInBatch {
    spellings: Spelling[];
    matches: Match[];
    mentions: Mention[];
    /** The countries whose alias lists have just grown. */
    relistedCountries: string[];
}

export interface Registration {
    teamIdOf(spellingId: string): string;
    newTeams: string[];
    /** Stored spellings that now belong to another team. */
    moved: Spelling[];
}

/** Records what the batch tells about its names, and works out anew the teams of each country where that is news. */
export async function registerTeams(database: Queryable, batch: NamesInBatch): Promise<Registration> {
    const spellings = new Map<string, Spelling>();
    const asStored = new Map<string, { teamId: string; text: string }>();
    const remember = (stored: Spelling[]): void => {
        for (const spelling of stored.filter(({ id }) => !spellings.has(id))) {
            spellings.set(spelling.id, spelling);
            asStored.set(spelling.id, { teamId: spelling.teamId, text: JSON.stringify(spelling) });
        }
    };

    remember(
        await loadSpellings(
            database,
            batch.spellings.map(({ id }) => id)
        )
    );
    const unknown = batch.spellings.filter(({ id }) => !spellings.has(id));
    unknown.forEach((spelling) => spellings.set(spelling.id, spelling));

    const seasons = seasonsWithNewcomers(batch.matches, spellings);
    const countries = new Set([...batch.relistedCountries, ...noteBatch(batch, spellings)]);
    const storedMatches = groupBy(
        await loadSeasons(
            database,
            seasons.map(({ matches }) => matches[0])
        ),
        seasonKey
    );
    if (storedMatches.size > 0) {
        const ids = [...storedMatches.values()].flat().flatMap((match) => [match.homeSpellingId, match.awaySpellingId]);
        remember(await loadSpellings(database, distinct(ids)));
        spellings.forEach(({ countryCode }) => countries.add(countryCode));
    }
    if (countries.size > 0) remember(await loadSpellingsOfCountries(database, [...countries]));
    const lastPosition = [...spellings.values()].reduce((last, { position }) => Math.max(last, position), 0);
    unknown.forEach((spelling, index) => (spelling.position = lastPosition + index + 1));

    const overlaps = seasons
        .filter(({ matches }) => storedMatches.has(seasonKey(matches[0])))
        .map(({ matches, newcomers }) => ({
            newcomers,
            given: outingsOf(matches, spellings),
            stored: outingsOf(storedMatches.get(seasonKey(matches[0]))!, spellings),
        }));
    for (const { newcomers, given, stored } of overlaps) {
        findNamesakes(newcomers, given, stored).forEach((namesake, newcomer) => newcomer.sameAs.push(namesake.id));
    }

    const clubs = await regroup(
        database,
        [...spellings.values()].filter(({ countryCode }) => countries.has(countryCode))
    );
    const doubts = overlaps.flatMap(({ given, stored }) => {
        const doubt = findDoubt(given, stored, (spelling) => clubs.get(spelling)!);
        if (!doubt) return [];
        return `In ${seasonKey(given[0].match)}, cannot tell whether ${quoted(doubt.unplaced)} might be the stored ${quoted(doubt.candidates)}.`;
    });
    if (doubts.length > 0) throw new RefusedBatch(`${doubts.join(' ')} Import an alias list that says which is which.`);

    const changed = [...spellings.values()].filter((spelling) => JSON.stringify(spelling) !== asStored.get(spelling.id)?.text);
    await saveSpellings(database, changed);
    return {
        teamIdOf: (spellingId) => spellings.get(spellingId)!.teamId,
        newTeams: unknown.filter(({ id, teamId }) => id === teamId).map(({ name }) => name),
        moved: changed.filter(({ id, teamId }) => asStored.has(id) && asStored.get(id)!.teamId !== teamId),
    };
}

function seasonsWithNewcomers(
    matches: Match[],
    spellings: Map<string, Spelling>
): { matches: Match[]; newcomers: Set<Spelling> }[] {
    return [...groupBy(matches, seasonKey).values()]
        .map((season) => {
            const named = distinct(season.flatMap((match) => [match.homeSpellingId, match.awaySpellingId]));
            const newcomers = named.map((id) => spellings.get(id)!).filter((spelling) => !appearsIn(spelling, season[0]));
            return { matches: season, newcomers: new Set(newcomers) };
        })
        .filter(({ newcomers }) => newcomers.size > 0);
}

/** Returns the countries that it learnt something about. */
function noteBatch({ matches, mentions }: NamesInBatch, spellings: Map<string, Spelling>): Set<string> {
    const countries = new Set<string>();
    const note = (spelling: Spelling, appearance: Appearance): void => {
        if (noteAppearance(spelling, appearance)) countries.add(spelling.countryCode);
    };

    for (const { leagueId, season, source, playOff, homeSpellingId, awaySpellingId } of matches) {
        const [home, away] = [spellings.get(homeSpellingId)!, spellings.get(awaySpellingId)!];
        const appearance = { leagueId, season, source, regular: !playOff && findLeague(leagueId)!.kind === 'league' };
        note(home, appearance);
        note(away, appearance);
        if (!home.opponents.includes(away.id)) home.opponents.push(away.id);
        if (home.teamId === away.teamId) countries.add(home.countryCode);
    }
    for (const mention of mentions) note(spellings.get(mention.spellingId)!, { ...mention, regular: false });
    return countries;
}

/** Gives each spelling the id of its club's first spelling. */
async function regroup(database: Queryable, spellings: Spelling[]): Promise<Map<Spelling, Club>> {
    const clubs = new Map<Spelling, Club>();
    if (spellings.length === 0) return clubs;

    const aliases = groupBy(await loadAliases(database, spellings), ({ countryCode }) => countryCode);
    for (const [countryCode, ofCountry] of groupBy(spellings, (spelling) => spelling.countryCode)) {
        for (const club of groupIntoClubs(ofCountry, aliases.get(countryCode) ?? [])) {
            const first = club.spellings.reduce((one, other) => (other.position < one.position ? other : one));
            for (const spelling of club.spellings) {
                spelling.teamId = first.id;
                clubs.set(spelling, club);
            }
        }
    }
    return clubs;
}

function quoted(names: string[]): string {
    return names.map((name) => `"${name}"`).join(', ');
}
