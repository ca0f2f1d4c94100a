import { isInPlay, NO_FIGURES } from '@football-filter/shared';
import type { CatalogueLeague } from '../catalogue';
import type { LeagueMatch, LeagueRecords } from '../ingest/served/leagueRecords';
import type { Club } from './clubs';
import { withFinalFigures } from './figures';
import { playersOf } from './players';
import { progressAt } from './progress';
import { archiveStart, fixtureId, fixturesDuring, horizonAt, startOfDay } from './schedule';
import type { Fixture } from './seasons';
import { simulate } from './simulate';

/** Copies of one object share its shape, which makes them several times quicker to make and to read. */
const BLANK_MATCH: LeagueMatch = {
    id: '',
    season: '',
    stage: null,
    group: null,
    playOff: false,
    kickoff: 0,
    timeKnown: true,
    home: '',
    away: '',
    status: 'scheduled',
    referee: null,
    ...NO_FIGURES,
};

function matchAt(fixture: Fixture, now: number): LeagueMatch {
    const { season, home, away, kickoff } = fixture;
    const simulated = simulate(fixture);
    const { status } = progressAt(fixture, simulated, now);
    const match = { ...BLANK_MATCH };
    match.id = fixtureId(fixture);
    match.season = season.label;
    match.playOff = season.league.kind === 'cup';
    match.kickoff = kickoff;
    match.home = home.id;
    match.away = away.id;
    match.status = isInPlay(status) ? 'live' : status;
    match.referee = simulated.referee;
    return status === 'finished' ? withFinalFigures(match, fixture, simulated) : match;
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
