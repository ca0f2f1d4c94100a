import { HOUR } from '@football-filter/shared';
import type { CatalogueLeague } from '../catalogue';
import type { MatchRecord } from '../ingest/records';
import { groupBy } from '../utils/collections';
import type { BatchBuilder } from './BatchBuilder';
import { UnreadableLine } from './errors';
import { type Season, seasonKindByDates, seasonLabel, seasonsByDate } from './fields/seasons';
import { checkLimit } from './limits';

type MatchLine = Omit<MatchRecord, 'leagueId' | 'season'>;

interface Entry {
    league: CatalogueLeague;
    season: Season | undefined;
    match: MatchLine;
}

/** A result may seem this far ahead where its time is unknown, or is read in the wrong zone. */
const CLOCK_MARGIN = 12 * HOUR;

/** Gathers a file's matches, then settles what only the whole file can tell: the seasons it does not write. */
export class MatchList {
    private readonly entries: Entry[] = [];

    constructor(private readonly builder: BatchBuilder) {}

    /** `monthFirstDay` is the other day that the match's date could mean, in a file that leaves that open. */
    add(league: CatalogueLeague, season: Season | undefined, match: MatchLine, monthFirstDay?: () => number | undefined): void {
        const { now } = this.builder.context;
        if (match.status === 'finished' && match.kickoff > now + CLOCK_MARGIN) {
            const isMonthFirst = (monthFirstDay?.() ?? Infinity) <= now;
            const advice = '; if the file puts the month first, all its dates are misread: write them year first, as 2026-03-12';
            throw new UnreadableLine(`the result is dated ${isoDate(match.kickoff)}, in the future${isMonthFirst ? advice : ''}`);
        }
        checkLimit('records', this.entries.push({ league, season, match }));
    }

    /** Puts the matches into the batch, in the order of their lines. */
    finish(): void {
        for (const entries of groupBy(this.entries, ({ league }) => league.id).values()) {
            const { league } = entries[0];
            const kickoffs = entries.map(({ match }) => match.kickoff);
            const seasonOn = seasonsByDate(seasonKindByDates(kickoffs, league.seasonKind), kickoffs);
            for (const { match, season } of entries) {
                Object.assign(match, { leagueId: league.id, season: season ? seasonLabel(season) : seasonOn(match.kickoff) });
            }
        }
        this.builder.batch.matches = this.entries.map(({ match }) => match as MatchRecord);
    }
}

function isoDate(time: number): string {
    return new Date(time).toISOString().slice(0, 10);
}
