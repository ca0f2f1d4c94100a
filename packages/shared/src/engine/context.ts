import { DAY, historyCutoff, meetingsCutoff, type StoredLeague } from '../football';
import { Participants } from './histories/participants';
import { RecentlyUsed } from './recentlyUsed';
import type { MatchScorer } from './values/matchScorer';

export const dayOf = (time: number): number => Math.floor(time / DAY);

/** What all questions of one UTC day share. The cut-offs move only at a UTC midnight. */
export class DayContext {
    readonly cutoff: number;
    readonly meetingsCutoff: number;
    readonly clubs: Participants;
    readonly referees: Participants;
    readonly scorers = new RecentlyUsed<MatchScorer>();

    constructor(
        readonly leagues: readonly StoredLeague[],
        readonly day: number
    ) {
        this.cutoff = historyCutoff(day * DAY);
        this.meetingsCutoff = meetingsCutoff(day * DAY);
        this.clubs = new Participants(leagues, (league) => league.teamIds, this.cutoff);
        this.referees = new Participants(leagues, (league) => league.refereeIds, this.cutoff);
    }
}
