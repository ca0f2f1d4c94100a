import request from 'supertest';
import { createTestApp } from '../../__tests__/support/app';
import { sharedTestDatabase } from '../../__tests__/support/database';

const database = sharedTestDatabase();
const TOKEN = 'a-long-feed-token';
const FIXTURE = {
    leagueId: 'eng.1',
    season: '2025/26',
    kickoff: '2026-03-14T10:30:00+01:00',
    home: 'Alder',
    away: 'Birch',
    status: 'scheduled',
};

const backend = (feedToken: string | undefined) => request(createTestApp({ database, feedToken }).app);
const send = (...matches: object[]) => backend(TOKEN).post('/feed/matches').auth(TOKEN, { type: 'bearer' }).send({ matches });

it('takes a match from fixture to result under one id, and a repeat changes nothing', async () => {
    const { body } = await send(FIXTURE).expect(200);
    expect(body).toEqual({
        ids: [expect.any(String)],
        added: 1,
        changed: 0,
        unchanged: 0,
        newTeams: ['Alder', 'Birch'],
        newLeagues: ['eng.1 (Premier League)'],
        remarks: [],
    });

    await send({ ...FIXTURE, status: 'live', minute: 30, homeGoals: 1, awayGoals: 0 }).expect(200);
    expect((await backend(TOKEN).get(`/live?ids=${body.ids[0]}`)).body.matches).toMatchObject([
        { status: 'live', minute: 30, homeGoals: 1, kickoff: '2026-03-14T09:30:00.000Z' },
    ]);

    const result = { ...FIXTURE, status: 'finished', homeGoals: 2, awayGoals: 1, homeCorners: 0, awayCorners: 6 };
    expect((await send(result)).body).toMatchObject({ ids: body.ids, changed: 1 });
    expect((await send(result)).body).toMatchObject({ ids: body.ids, changed: 0, unchanged: 1 });
});

it.each([
    [{ leagueId: 'nowhere.1' }, 'matches.1.leagueId'],
    [{ kickoff: '2026-03-14T12:30:00' }, 'matches.1.kickoff'],
    [{ season: '2025/27' }, 'matches.1.season'],
    [{ homeCorner: 3 }, 'homeCorner'],
    [{ status: 'finished' }, 'needs homeGoals'],
    [{ away: 'alder' }, 'cannot play itself'],
    [{ away: 'Ced\u0000ar' }, 'control character'],
])('stores nothing of a call that holds %j', async (fault, message) => {
    const { body } = await send(FIXTURE, { ...FIXTURE, away: 'Cedar', ...fault }).expect(400);
    expect(body.error.message).toContain(message);
    expect(await database.query('SELECT FROM matches UNION ALL SELECT FROM sources')).toEqual([]);
});

it('leaves out a result from the future with a remark, and takes the rest', async () => {
    const future = { ...FIXTURE, kickoff: '2026-04-14T15:00:00Z', away: 'Cedar', status: 'finished', homeGoals: 1, awayGoals: 0 };
    expect((await send(FIXTURE, future).expect(200)).body).toMatchObject({
        ids: [expect.any(String), null],
        remarks: [{ match: 2, reason: expect.stringContaining('future') }],
    });
});

describe('a provider’s reply', () => {
    const entry = (id: number, away: string, short: string, elapsed: number | null) => ({
        fixture: { id, date: '2026-03-14T11:30:00+00:00', timestamp: 1773487800, status: { short, elapsed } },
        league: { id: 9001, name: 'Island League', country: 'Malta', season: 2025, round: 'Regular Season - 3' },
        teams: { home: { id, name: `Harbour ${id}` }, away: { id: away === 'itself' ? id : id + 100, name: away } },
        goals: { home: elapsed && 1, away: elapsed && 0 },
        score: {},
    });
    const pipe = (reply: object) =>
        backend(TOKEN).post('/feed/matches').auth(TOKEN, { type: 'bearer' }).type('form').send(JSON.stringify(reply));
    const fixtures = (...response: object[]) => ({ get: 'fixtures', parameters: {}, errors: [], response });

    it('is taken as it is, with a remark on an entry that cannot be', async () => {
        const { body } = await pipe(fixtures(entry(1, 'Cliff', '1H', 30), entry(2, 'itself', 'NS', null))).expect(200);
        expect(body).toMatchObject({ ids: [expect.any(String), null], added: 1, remarks: [{ match: 2 }] });

        expect((await pipe(fixtures(entry(1, 'Cliff', '1H', 31)))).body).toMatchObject({ ids: [body.ids[0]], changed: 1 });
        expect((await backend(TOKEN).get(`/live?ids=${body.ids[0]}`)).body.matches).toMatchObject([{ minute: 31, homeGoals: 1 }]);
        expect((await backend(TOKEN).get('/leagues')).body.leagues).toMatchObject([{ name: 'Island League', countryCode: 'MT' }]);
    });

    it('that holds only an error is refused with that message', async () => {
        const { body } = await pipe({ ...fixtures(), errors: { requests: 'The limit for the day is reached.' } }).expect(400);
        expect(body.error.message).toContain('The limit for the day is reached.');
    });
});

it('asks for the token before it reads the body, and is off without one', async () => {
    const post = (feedToken: string | undefined) => backend(feedToken).post('/feed/matches').type('json').send('{');
    await post(TOKEN).expect(401);
    await post(TOKEN).auth(`${TOKEN}x`, { type: 'bearer' }).expect(401);
    await post(undefined).auth(TOKEN, { type: 'bearer' }).expect(404);
});

it('refuses a body over 5 MB', async () => {
    expect((await send({ ...FIXTURE, referee: 'x'.repeat(5 * 2 ** 20) }).expect(413)).body.error.code).toBe('tooLarge');
});
