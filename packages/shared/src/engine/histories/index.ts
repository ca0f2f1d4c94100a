import type { FixtureColumns } from '../fixtureColumns';
import type { MatchChoice } from '../parts';
import type { PartSubject } from '../types';
import { findTwins } from './columns';
import { leagueFamily } from './league';
import { meetingsFamily } from './meetings';
import { refereeFamily } from './referee';
import type { HistorySegment } from './segments';
import { teamFamily } from './team';
import type { HistoryColumns, HistoryFamily } from './types';

export const FAMILIES: Record<PartSubject, HistoryFamily> = {
    home: teamFamily('home'),
    away: teamFamily('away'),
    headToHead: meetingsFamily,
    referee: refereeFamily,
    league: leagueFamily,
};

/** The histories of some fixtures, each choice of matches worked out once. */
export class Histories {
    private readonly known = new Map<string, HistoryColumns>();

    constructor(private readonly fixtures: FixtureColumns) {}

    of(choice: MatchChoice): HistoryColumns {
        const { fixtures } = this;
        const columns = this.find(choice);
        // Past fixtures each have a history of their own.
        if (FAMILIES[choice.subject].hasTwins && !fixtures.isPast) columns.twins ??= findTwins(columns, fixtures);
        return columns;
    }

    /** The first fixture's, as a chain, whose first segment may be empty. */
    ofFirst(choice: MatchChoice): HistorySegment {
        const { list, from, to, olderAt, older } = this.find(choice);
        const { league } = this.fixtures.ranges[0];
        return { league, list: list ?? league.lists, from: from[0], to: to[0], older: older[olderAt[0]] };
    }

    private find({ subject, venue, scope }: MatchChoice): HistoryColumns {
        const key = subject + venue + scope;
        const columns =
            this.known.get(key) ??
            FAMILIES[subject].historiesOf(this.fixtures, { subject, venue, scope }, (choice) => this.find(choice));
        this.known.set(key, columns);
        return columns;
    }
}
