import { DAY, HOUR, MINUTE, type Snapshot } from '@football-filter/shared';
import request from 'supertest';
import { findLeague } from '../catalogue';
import { createSampleWorld } from '../sample';
import { queueEvents } from '../services/queueEvents';
import { createTestApp, TEST_NOW } from './support/app';
import { sharedTestDatabase } from './support/database';

const database = sharedTestDatabase();
let now: number;

function startSample(feedToken?: string) {
    now = TEST_NOW;
    const clock = () => now;
    const sample = createSampleWorld(clock, [findLeague('eng.1')!]);
    const { app, services } = createTestApp({ database, clock, sample, feedToken });
    return { sample, services, http: request(app) };
}

async function nextFixture({ http }: ReturnType<typeof startSample>) {
    const { matches }: Snapshot = (await http.get('/leagues/eng.1/snapshot')).body;
    const next = matches.kickoff.findIndex((kickoff) => kickoff * MINUTE > now);
    return { id: matches.id[next], kickoff: matches.kickoff[next] * MINUTE };
}

it('is the world of the clock’s time, whatever time it had before', async () => {
    const { services } = startSample();
    const today = await services.leagues.list();
    expect(today).toMatchObject({ sample: true, leagues: [{ id: 'eng.1' }] });
    now += 30 * DAY;
    expect(await services.leagues.list()).not.toEqual(today);
    now = TEST_NOW;
    expect(await services.leagues.list()).toEqual(today);
});

it('plays a match on /live, with a new snapshot at its start and end only', async () => {
    const backend = startSample();
    const { id, kickoff } = await nextFixture(backend);
    const seen = [];
    for (const minutes of [-1, 1, 2, 180]) {
        now = kickoff + minutes * MINUTE;
        const [{ status, minute }] = (await backend.http.get(`/live?ids=${id},unknown`)).body.matches;
        seen.push({ status, minute, version: (await backend.services.leagues.list()).leagues[0].version });
    }
    expect(seen.map(({ status, minute }) => `${status} ${minute}`)).toEqual([
        'scheduled null',
        'live 2',
        'live 3',
        'finished null',
    ]);
    expect(seen.map(({ version }) => seen.findIndex((other) => other.version === version))).toEqual([0, 1, 1, 3]);
});

it('tells a follower of kick-off and full time', async () => {
    const backend = startSample();
    const { http, sample } = backend;
    const { id, kickoff } = await nextFixture(backend);
    const { token } = (await http.post('/auth/signup').send({ email: 'fan@example.com', password: 'long enough' })).body;
    const signedIn = { Authorization: `Bearer ${token}` };
    await http.put('/account/device').set(signedIn).send({ pushToken: 'a-push-token' }).expect(204);
    await http.put(`/favourites/${id}`).set(signedIn).send({ notify: true }).expect(204);

    for (const time of [kickoff + MINUTE, kickoff + 3 * HOUR]) {
        const before = now;
        now = time;
        await queueEvents(database, sample.changesSince(before), now);
    }
    const { events } = (await http.get('/notifications').set(signedIn)).body;
    expect(events).toMatchObject(['kickoff', 'fullTime'].map((kind) => ({ kind, match: { id, home: expect.any(String) } })));
});

it('takes nothing from the feed, even with the right token', async () => {
    const match = { leagueId: 'eng.1', season: '2025/26', kickoff: '2026-03-15', home: 'Ash', away: 'Birch', status: 'scheduled' };
    const feedToken = 'a-token-that-is-long-enough';
    const feed = (http: request.Agent) =>
        http
            .post('/feed/matches')
            .auth(feedToken, { type: 'bearer' })
            .send({ matches: [match] });

    await feed(startSample(feedToken).http).expect(404);
    expect(await database.query('SELECT id FROM matches')).toEqual([]);
    await feed(request(createTestApp({ database, feedToken }).app)).expect(200);
});
