import { isInPlay, NO_FIGURES } from '@football-filter/shared';
import type { CatalogueLeague } from '../catalogue';
import type { LeagueMatch, LeagueRecords } from '../ingest/served/leagueRecords';
import type { Club } from './clubs';
import { finalFigures } from './figures';
import { play } from './play';
import { playersOf } from './players';
import { progressAt } from './progress';
import { archiveStart, fixtureId, fixturesDuring, horizonAt, startOfDay } from './schedule';
import type { Fixture } from './seasons';

function matchAt(fixture: Fixture, now: number): LeagueMatch {
    const { season, home, away, kickoff } = fixture;
    const story = play(fixture);
    const { status } = progressAt(fixture, story, now);
    const finished = status === 'finished';
    return {
        id: fixtureId(fixture),
        season: season.label,
        stage: null,
        group: null,
        playOff: season.league.kind === 'cup',
        kickoff,
        timeKnown: true,
        home: home.id,
        away: away.id,
        status: isInPlay(status) ? 'live' : status,
        referee: story.referee,
        ...(finished ? finalFigures(fixture, story) : NO_FIGURES),
    };
}

/** A league as it stands at `now`. A match depends on its league and date alone, so a later time never contradicts an earlier one. */
export function sampleRecords(league: CatalogueLeague, now: number): Omit<LeagueRecords, 'revision'> {
    const fixtures = fixturesDuring(league, { from: archiveStart(league, now), to: horizonAt(now) });
    const clubs = new Set<Club>();
    for (const { home, away } of fixtures) clubs.add(home).add(away);
    return {
        teams: [...clubs].map(({ id, name }) => ({ id, name, spellings: [] })),
        matches: fixtures.map((fixture) => matchAt(fixture, now)),
        players: playersOf(league, startOfDay(now)),
        deductions: [],
        publishedTables: [],
    };
}
