import { isInPlay, type MatchState } from '@football-filter/shared';
import type { Favourite } from '@/services/following/favouriteStorage';
import { isOver, withoutStalePlay } from '@/services/following/matchProgress';

const SECTIONS = ['live', 'upcoming', 'finished'] as const;
type Section = (typeof SECTIONS)[number];

/** A heading, or a favourite under it. */
export type FavouriteListItem = Section | Favourite;

/** A postponed match is still to come, and a cancelled one is over. */
function sectionOf(match: MatchState): Section {
    if (isOver(match)) return 'finished';
    return isInPlay(match.status) ? 'live' : 'upcoming';
}

/** One flat list: the next kick-off first, but the latest result first. Empty sections are left out. */
export function inSections(favourites: Favourite[], now: number): FavouriteListItem[] {
    const byKickoff = [...favourites].sort(({ match: a }, { match: b }) => a.kickoff - b.kickoff || (a.id < b.id ? -1 : 1));
    return SECTIONS.flatMap((section) => {
        const rows = byKickoff.filter(({ match }) => sectionOf(withoutStalePlay(match, now)) === section);
        return rows.length === 0 ? [] : [section, ...(section === 'finished' ? rows.reverse() : rows)];
    });
}
