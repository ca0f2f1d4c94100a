import { findLeague } from '../../catalogue';
import { groupBy } from '../../utils/collections';
import type { Match } from '../matches/match';
import { neighbouringPairs } from './neighbours';
import { teamSeasonsIn, playOnOneDay } from './overlap';
import { seasonKey, type Appearance, type Spelling } from './spelling';

/** A team named outside a match: by a player or a deduction. */
export interface Mention extends Omit<Appearance, 'regular'> {
    spellingId: string;
}

/** Two spellings that have shared a match are one club for good, also where only likeness brought them together. */
export function noteTwins(twins: Map<Match, Match>, spellings: Map<string, Spelling>): void {
    for (const [match, twin] of twins) {
        for (const side of ['homeSpellingId', 'awaySpellingId'] as const) {
            const { id, sameAs } = spellings.get(match[side])!;
            if (id !== twin[side] && !sameAs.includes(twin[side])) sameAs.push(twin[side]);
        }
    }
}

/** Writes into the spellings what a batch shows about them, and returns the countries where that could change a team. */
export function noteBatch(matches: Match[], mentions: Mention[], spellings: Map<string, Spelling>): Set<string> {
    const countries = new Set<string>();

    function noteAppearance(spelling: Spelling, { leagueId, season, source, regular }: Appearance): void {
        const known = spelling.appearances.find(
            (each) => each.season === season && each.leagueId === leagueId && each.source === source
        );
        if (known && (known.regular || !regular)) return;
        if (known) known.regular = true;
        else spelling.appearances.push({ leagueId, season, source, regular });
        countries.add(spelling.countryCode);
    }

    function noteApart(one: Spelling, other: Spelling): void {
        // Idents already say so.
        if (one.identSource !== null && other.identSource !== null) return;
        if (one.apartFrom.includes(other.id) || other.apartFrom.includes(one.id)) return;
        one.apartFrom.push(other.id);
        if (one.teamId === other.teamId) countries.add(one.countryCode);
    }

    for (const season of groupBy(matches, seasonKey).values()) {
        const isLeague = findLeague(season[0].leagueId)!.kind === 'league';
        for (const { leagueId, season: label, source, playOff, homeSpellingId, awaySpellingId } of season) {
            const [home, away] = [spellings.get(homeSpellingId)!, spellings.get(awaySpellingId)!];
            const appearance = { leagueId, season: label, source, regular: isLeague && !playOff };
            noteAppearance(home, appearance);
            noteAppearance(away, appearance);
            noteApart(home, away);
        }

        const named = season.filter((match) =>
            [match.homeSpellingId, match.awaySpellingId].some((id) => !spellings.get(id)!.identSource)
        );
        for (const [one, other] of neighbouringPairs(teamSeasonsIn(named, spellings), ({ team }) => team)) {
            if (playOnOneDay(one, other)) noteApart(one.team, other.team);
        }
    }
    for (const mention of mentions) noteAppearance(spellings.get(mention.spellingId)!, { ...mention, regular: false });
    return countries;
}
