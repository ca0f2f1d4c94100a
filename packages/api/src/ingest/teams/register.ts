import type { Queryable } from '../../db/database';
import { groupBy } from '../../utils/collections';
import { isSameDay, pairingKey, type Match } from '../matches/match';
import { loadMeetings, loadSeasons } from '../matches/matches.store';
import { RefusedBatch } from '../report';
import type { Club } from './club';
import { describeDoubt } from './doubts';
import { confirmMergeCandidates } from './evidence';
import { groupIntoClubs } from './grouping';
import { noteBatch, noteTwins, type Mention } from './noting';
import { findMergeCandidates, type Overlap } from './overlap';
import { seasonKey, type Spelling } from './spelling';
import { SpellingBook } from './SpellingBook';
import { loadAliases } from './teams.store';

interface NamesInBatch {
    spellings: Spelling[];
    matches: Match[];
    mentions: Mention[];
    /** The countries whose alias lists have just grown. */
    relistedCountries: string[];
}

interface Registration {
    teamIdOf(spellingId: string): string;
    newTeams: string[];
    /** Stored spellings that now belong to another team. */
    moved: Spelling[];
}

const MAX_TEAMS_IN_SEASON = 1000;

/**
 * Records what the batch tells about its names, works out anew the teams of each country where that is news, and gives the
 * batch's matches their team ids. Refuses the batch where a name is left that might be a stored team's.
 */
export async function registerTeams(database: Queryable, batch: NamesInBatch): Promise<Registration> {
    const book = new SpellingBook(database);
    const { spellings } = book;
    const teamIdOf = (spellingId: string): string => spellings.get(spellingId)!.teamId;
    const labelMatches = (): void =>
        batch.matches.forEach((match) => {
            match.homeTeamId = teamIdOf(match.homeSpellingId);
            match.awayTeamId = teamIdOf(match.awaySpellingId);
        });

    const unknown = await book.enter(batch.spellings);
    labelMatches();
    const twins = await findTwins(database, batch.matches);
    noteTwins(twins, spellings);
    const overlaps = await findOverlaps(database, batch.matches, twins);
    await book.open(overlaps.flatMap(({ stored }) => spellingIdsOf(stored)));
    const countries = new Set([...batch.relistedCountries, ...noteBatch(batch.matches, batch.mentions, spellings)]);

    const suspicious = overlaps.filter((overlap) => {
        const mergeCandidates = findMergeCandidates(overlap, spellings);
        confirmMergeCandidates(mergeCandidates).forEach(({ given, stored }) => given.team.sameAs.push(stored.team.id));
        return mergeCandidates.length > 0;
    });
    for (const { given, stored } of suspicious) {
        spellingIdsOf([...given, ...stored]).forEach((id) => countries.add(spellings.get(id)!.countryCode));
    }

    const clubs = await regroup(database, await book.openCountries([...countries]));
    const doubts = suspicious.flatMap((overlap) => describeDoubt(overlap, spellings, clubs) ?? []);
    if (doubts.length > 0) throw new RefusedBatch(`${doubts.join(' ')} Import an alias list that says which is which.`);

    labelMatches();
    return {
        teamIdOf,
        newTeams: unknown.filter(({ id, teamId }) => id === teamId).map(({ name }) => name),
        moved: await book.save(),
    };
}

/** The stored match that each of these is, where the teams as known so far and the day say so. */
async function findTwins(database: Queryable, matches: Match[]): Promise<Map<Match, Match>> {
    const meetings = groupBy(await loadMeetings(database, matches), pairingKey);
    const twins = new Map<Match, Match>();
    for (const match of meetings.size > 0 ? matches : []) {
        const twin = meetings.get(pairingKey(match))?.find((other) => isSameDay(match, other));
        if (twin) twins.set(match, twin);
    }
    return twins;
}

/** The stored seasons that the batch would add a match to. Only there can a match come to be counted twice. */
async function findOverlaps(database: Queryable, matches: Match[], twins: Map<Match, Match>): Promise<Overlap[]> {
    const growing = [...groupBy(matches, seasonKey).values()].filter((season) => season.some((match) => !twins.has(match)));
    const stored = groupBy(
        await loadSeasons(
            database,
            growing.map(([first]) => first)
        ),
        seasonKey
    );

    const seasons = growing.map((given) => ({ given, stored: stored.get(seasonKey(given[0])) ?? [] }));
    const crowded = seasons.find((season) => spellingIdsOf([...season.given, ...season.stored]).length > MAX_TEAMS_IN_SEASON);
    if (crowded) throw new RefusedBatch(`${seasonKey(crowded.given[0])} would have over ${MAX_TEAMS_IN_SEASON} teams.`);
    return seasons.filter((season) => season.stored.length > 0);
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

function spellingIdsOf(matches: Match[]): string[] {
    const ids = new Set<string>();
    matches.forEach(({ homeSpellingId, awaySpellingId }) => ids.add(homeSpellingId).add(awaySpellingId));
    return [...ids];
}
