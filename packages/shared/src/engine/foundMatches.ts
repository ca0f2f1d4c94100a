import { DAY, MINUTE, type MatchSummary, type StoredLeague } from '../football';
import type { LeagueRange, Positions } from './fixtureColumns';

/** One league's matches that are not listed yet: `positions` from `first` up to `end`, oldest first. */
interface Unlisted {
    league: StoredLeague;
    matches: Uint16Array;
    positions: Positions;
    first: number;
    end: number;
}

const newestOf = ({ league, matches, positions, end }: Unlisted): number => league.kickoffs[matches[positions[end - 1]]];

/** How many of the positions are below a limit. */
function countBelow(positions: Positions, limit: number): number {
    let low = 0;
    for (let high = positions.length; low < high;) {
        const middle = (low + high) >> 1;
        if (positions[middle] < limit) low = middle + 1;
        else high = middle;
    }
    return low;
}

/** How much time is listed and sorted in one go, in minutes. */
const LISTED_AT_ONCE = DAY / MINUTE / 4;

/** The matches that a look-back found, listed from the newest only as far as they are asked for. */
export class FoundMatches {
    private unlisted: Unlisted[] = [];
    private readonly listed: MatchSummary[] = [];

    add(ranges: LeagueRange[], matches: Uint16Array, positions: Positions): void {
        let first = 0;
        for (const range of ranges) {
            const end = countBelow(positions, range.end);
            if (end > first) this.unlisted.push({ league: range.league, matches, positions, first, end });
            first = end;
        }
    }

    latest(count: number): MatchSummary[] {
        while (this.listed.length < count && this.unlisted.length > 0) this.listMore();
        return this.listed.slice(0, count);
    }

    private listMore(): void {
        const since = this.unlisted.reduce((newest, each) => Math.max(newest, newestOf(each)), 0) - LISTED_AT_ONCE;
        const more: MatchSummary[] = [];
        this.unlisted.forEach((each) => {
            const { league, matches, positions, first } = each;
            const last = each.end - 1;
            while (each.end > first && newestOf(each) >= since) each.end--;
            if (each.end > last) return;
            const summaryOf = league.summarizer(matches[positions[each.end]], matches[positions[last]] + 1);
            for (let at = each.end; at <= last; at++) more.push(summaryOf(matches[positions[at]]));
        });
        this.unlisted = this.unlisted.filter(({ first, end }) => end > first);
        this.listed.push(...more.sort((one, other) => other.kickoff - one.kickoff));
    }
}
