import type { Venue } from '../filters';
import type { StoredLeague } from '../football';
import { HISTORY_LISTS, LISTS_PER_TEAM } from '../football/layout';

/** A club as one league knows it. */
export interface Membership {
    league: StoredLeague;
    team: number;
}

/**
 * Some of a club's matches in a row, all in one league: `league.histories` from `from` up to `to`.
 * Most histories are one spell. A promotion makes two, and each cup tie splits one.
 */
export interface Spell {
    league: StoredLeague;
    from: number;
    to: number;
    older: Spell | null;
}

/** A team across all leagues, with its finished matches since the cut-off for each venue scope, newest first. */
export interface Club extends Record<Venue, Spell | null> {
    memberships: Membership[];
}

function spellIn({ league, team }: Membership, venue: Venue, firstSide: number): Spell | null {
    const { histories, historyStarts } = league;
    const list = team * LISTS_PER_TEAM + HISTORY_LISTS[venue];
    const from = historyStarts[list];
    let to = historyStarts[list + 1];
    while (to > from && histories[to - 1] < firstSide) to--;
    return to > from ? { league, from, to, older: null } : null;
}

/** Whether the match at `at` comes before the first match of `other`: newest first, ties by id. */
function precedes(league: StoredLeague, at: number, other: Spell): boolean {
    const match = league.histories[at] >> 1;
    const otherMatch = other.league.histories[other.from] >> 1;
    const lead = league.kickoffs[match] - other.league.kickoffs[otherMatch];
    return lead === 0 ? league.matchId(match) <= other.league.matchId(otherMatch) : lead > 0;
}

/** Interleaves two histories, splitting a spell wherever the other has a match within it. */
function merge(one: Spell | null, other: Spell | null): Spell | null {
    let newest: Spell | null = null;
    let oldest: Spell | null = null;
    while (one && other) {
        const [leading, trailing]: Spell[] = precedes(one.league, one.from, other) ? [one, other] : [other, one];
        const { league, from, to } = leading;
        let split = precedes(league, to - 1, trailing) ? to : from + 1;
        while (split < to && precedes(league, split, trailing)) split++;

        one = split < to ? { league, from: split, to, older: leading.older } : leading.older;
        other = trailing;
        const taken: Spell = { league, from, to: split, older: trailing };
        if (oldest) oldest.older = taken;
        else newest = taken;
        oldest = taken;
    }
    return newest ?? one ?? other;
}

/** Each league's clubs, by team. A club that plays in several leagues is the same object in all of them. */
export function gatherClubs(leagues: readonly StoredLeague[], cutoff: number): Map<StoredLeague, Club[]> {
    const byId = new Map<string, Club>();

    function join(league: StoredLeague): Club[] {
        const firstSide = 2 * league.firstMatchFrom(cutoff);
        return league.teamIds.map((id, team) => {
            const membership = { league, team };
            const home = spellIn(membership, 'home', firstSide);
            const away = spellIn(membership, 'away', firstSide);
            const all = spellIn(membership, 'all', firstSide);

            const known = byId.get(id);
            if (!known) {
                const club = { memberships: [membership], home, away, all };
                byId.set(id, club);
                return club;
            }
            known.memberships.push(membership);
            known.home = merge(known.home, home);
            known.away = merge(known.away, away);
            known.all = merge(known.all, all);
            return known;
        });
    }

    return new Map(leagues.map((league) => [league, join(league)]));
}
