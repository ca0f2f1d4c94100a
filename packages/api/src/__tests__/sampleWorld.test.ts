import { DAY } from '@football-filter/shared';
import request from 'supertest';
import { findLeague } from '../catalogue';
import { createLogger } from '../config/logger';
import { startSampleWorld } from '../sample';
import { createTestApp, TEST_NOW } from './support/app';
import { sharedTestDatabase } from './support/database';

const database = sharedTestDatabase();

async function leaguesAt(time: number) {
    const dependencies = { database, clock: () => time, logger: createLogger('silent'), sample: true };
    const { services } = createTestApp(dependencies);
    await (await startSampleWorld({ ...dependencies, ingest: services.ingest, leagues: [findLeague('eng.1')!] })).stop();
    return services.leagues.list();
}

it('is the world of the clock’s time, also after a start at a later one', async () => {
    const today = await leaguesAt(TEST_NOW);
    expect(today).toMatchObject({ sample: true, leagues: [{ id: 'eng.1' }] });
    expect(await leaguesAt(TEST_NOW + 30 * DAY)).not.toEqual(today);
    expect(await leaguesAt(TEST_NOW)).toEqual(today);
});

it('takes nothing from the feed, even with the right token', async () => {
    const match = { leagueId: 'eng.1', season: '2025/26', kickoff: '2026-03-15', home: 'Ash', away: 'Birch', status: 'scheduled' };
    const feedToken = 'a-token-that-is-long-enough';
    const feed = (sample: boolean) =>
        request(createTestApp({ database, sample, feedToken }).app)
            .post('/feed/matches')
            .auth(feedToken, { type: 'bearer' })
            .send({ matches: [match] });

    expect((await feed(true)).ok).toBe(false);
    expect(await database.query('SELECT id FROM matches')).toEqual([]);
    expect((await feed(false)).ok).toBe(true);
});
