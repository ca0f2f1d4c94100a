import { DAY, historyCutoff, MAX_DAYS_AHEAD, meetingsCutoff } from '@football-filter/shared';
import type { CatalogueLeague } from '../catalogue';
import { contentId } from '../ingest/ids';
import { cupFixtures } from './knockout';
import { traitsOf } from './leagueTraits';
import { leagueFixtures } from './roundRobin';
import { seasonAt, seasonsDuring, type Fixture, type Period } from './seasons';

const MINOR_ARCHIVE = 34 * 7 * DAY;
/** Like a real league's, an archive loses its oldest matches a few times a year, and not day by day. */
const ARCHIVE_STEP = 12 * 7 * DAY;

export const startOfDay = (time: number): number => time - (time % DAY);

/** Fixtures are announced a day at a time, far enough ahead for a phone that synced yesterday. */
export const horizonAt = (time: number): number => startOfDay(time) + (MAX_DAYS_AHEAD + 2) * DAY;

/** Major competitions go back to the cut-off, and some to that for meetings. The others have their whole season, and at least some months. */
export function archiveStart(league: CatalogueLeague, now: number): number {
    const { major, hasOldMeetings } = traitsOf(league);
    if (major) return hasOldMeetings ? meetingsCutoff(now) : historyCutoff(now);
    return Math.min((seasonAt(league, now).firstDay - 1) * DAY, now - (now % ARCHIVE_STEP) - MINOR_ARCHIVE);
}

export function fixturesDuring(league: CatalogueLeague, period: Period): Fixture[] {
    return seasonsDuring(league, period)
        .flatMap((season) => (league.kind === 'cup' ? cupFixtures(season) : leagueFixtures(season, period)))
        .filter(({ kickoff }) => kickoff >= period.from && kickoff < period.to);
}

export function fixtureId({ season, home, away, kickoff }: Fixture): string {
    return contentId(season.league.id, home.id, away.id, Math.floor(kickoff / DAY), 0);
}
