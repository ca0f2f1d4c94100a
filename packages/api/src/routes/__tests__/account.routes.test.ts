import { DAY } from '@football-filter/shared';
import request from 'supertest';
import { createTestApp, TEST_NOW } from '../../__tests__/support/app';
import { sharedTestDatabase } from '../../__tests__/support/database';
import { enter, FEED_TOKEN, feedMatch, LIVE, PASSWORD, phoneWith, rowCounts } from '../../__tests__/support/followers';
import { createLogger } from '../../config/logger';
import { MAX_ATTEMPTS } from '../../middleware/attemptLimit';

const database = sharedTestDatabase();
const start = (options = {}) => createTestApp({ database, feedToken: FEED_TOKEN, ...options }).app;
type App = ReturnType<typeof start>;

const signIn = (app: App, credentials: object) => request(app).post('/auth/signin').send(credentials);
const signUp = (app: App, credentials: object) => request(app).post('/auth/signup').send(credentials);

async function expectToOpenNothing(app: App, token: string) {
    const phone = phoneWith(app, token);
    const answers = await Promise.all([
        phone.star('any'),
        phone.unstar('any'),
        phone.register(),
        phone.acknowledge([1]),
        phone.call('get', '/notifications'),
        phone.call('post', '/auth/signout'),
        phone.call('delete', '/account'),
    ]);
    expect(answers.map(({ status, body }) => `${status} ${body.error?.code}`)).toEqual(Array(7).fill('401 unauthorized'));
}

describe('signing up and in', () => {
    it('knows an address in any case, and only once', async () => {
        const app = start();
        const first = await signUp(app, { email: ' Fan@Example.com ', password: PASSWORD }).expect(201);
        const second = await signIn(app, { email: 'FAN@example.COM', password: PASSWORD }).expect(200);
        expect(second.body.token).not.toBe(first.body.token);

        const again = await signUp(app, { email: 'fan@example.com', password: 'another password' }).expect(409);
        expect(again.body.error.code).toBe('emailTaken');
        await signIn(app, { email: 'fan@example.com', password: 'another password' }).expect(401);
    });

    it('answers a wrong address and a wrong password alike', async () => {
        const app = start();
        await enter(app, 'signup');
        const unknown = await signIn(app, { email: 'nobody@example.com', password: PASSWORD }).expect(401);
        const wrong = await signIn(app, { email: 'fan@example.com', password: 'not the password' }).expect(401);
        expect(unknown.body).toEqual(wrong.body);
        expect(wrong.body.error.code).toBe('wrongCredentials');
    });

    it('never cuts a password short', async () => {
        const app = start();
        const [email, password] = ['fan@example.com', `${'a'.repeat(8)}\0${'a'.repeat(63)}`];
        await signUp(app, { email, password: `${password}b` }).expect(400);
        await signUp(app, { email, password }).expect(201);
        await signIn(app, { email, password: `${password}b` }).expect(400);
        await signIn(app, { email, password: `${password.slice(0, -1)}b` }).expect(401);
        await signIn(app, { email, password }).expect(200);
    });

    it('stores neither the password nor the token', async () => {
        const { token } = await enter(start(), 'signup');
        const stored = JSON.stringify(await database.query('SELECT * FROM accounts JOIN sessions ON account_id = accounts.id'));
        expect(stored).toContain('fan@example.com');
        expect(stored).not.toContain(PASSWORD);
        expect(stored).not.toContain(token);
    });
});

describe('the limit on attempts', () => {
    async function statusAfterLimit(app: App, path: string) {
        const attempt = (from: number) => request(app).post(path).set('X-Forwarded-For', `203.0.113.${from}`).send({});
        for (let count = 0; count < MAX_ATTEMPTS; count++) await attempt(count).expect(400);
        return (await attempt(MAX_ATTEMPTS)).status;
    }

    it.each(['/auth/signin', '/auth/signup'])('holds for %s whatever the forwarded-for header says', async (path) => {
        expect(await statusAfterLimit(start(), path)).toBe(429);
    });

    it('counts by that header behind a trusted proxy', async () => {
        expect(await statusAfterLimit(start({ environment: { TRUST_PROXY: '1' } }), '/auth/signin')).toBe(400);
    });

    it('counts wrong passwords and not right ones', async () => {
        const app = start();
        await enter(app, 'signup');
        const withPassword = (password: string) => signIn(app, { email: 'fan@example.com', password });
        for (let count = 1; count < MAX_ATTEMPTS; count++) await signIn(app, {});
        await withPassword(PASSWORD).expect(200);
        await withPassword('not the password').expect(401);
        expect((await withPassword(PASSWORD).expect(429)).body.error.code).toBe('tooManyRequests');
    });
});

describe('a session', () => {
    it('opens nothing once signed out, and leaves the other sessions be', async () => {
        const app = start();
        const [leaving, staying] = [await enter(app, 'signup'), await enter(app, 'signin')];
        await leaving.call('post', '/auth/signout').expect(204);

        await expectToOpenNothing(app, leaving.token);
        await staying.star('any').expect(204);
        expect(await rowCounts(database)).toMatchObject({ sessions: 1, devices: 1 });
    });

    it('lasts for 90 days from its last use', async () => {
        let now = TEST_NOW;
        const app = start({ clock: () => now });
        const [used, idle] = [await enter(app, 'signup'), await enter(app, 'signin')];
        now += 89 * DAY;
        await used.events();
        now += 2 * DAY;

        await expectToOpenNothing(app, idle.token);
        await used.events();
        expect(await rowCounts(database)).toMatchObject({ sessions: 1, devices: 1 });
    });

    it('is the same to two instances on one database', async () => {
        const [one, other] = [start(), start()];
        const { token } = await enter(one, 'signup');
        await phoneWith(other, token).star('any').expect(204);
        await phoneWith(other, token).call('post', '/auth/signout').expect(204);
        await expectToOpenNothing(one, token);
    });

    it('cannot be made up', () => expectToOpenNothing(start(), FEED_TOKEN));
});

it('deletes all that an account has, and nothing of another', async () => {
    const app = start();
    const phones = [await enter(app, 'signup'), await enter(app, 'signin'), await enter(app, 'signup', 'other@example.com')];
    const matchId = await feedMatch(app);
    for (const phone of phones) await phone.star(matchId);
    await feedMatch(app, LIVE);
    expect(await rowCounts(database)).toEqual({ accounts: 2, sessions: 3, devices: 3, favourites: 2, bells: 3, match_events: 3 });

    await phones[0].call('delete', '/account').expect(204);
    expect(Object.values(await rowCounts(database))).toEqual([1, 1, 1, 1, 1, 1]);
    await expectToOpenNothing(app, phones[0].token);
    await expectToOpenNothing(app, phones[1].token);
    await signIn(app, { email: 'fan@example.com', password: PASSWORD }).expect(401);

    await phones[2].call('delete', '/account').expect(204);
    expect(Object.values(await rowCounts(database))).toEqual([0, 0, 0, 0, 0, 0]);
});

it('logs no password and no token, also when a call fails', async () => {
    let log = '';
    const logger = createLogger('debug', { write: (line) => (log += line) });
    const app = start({ logger });
    const phone = await enter(app, 'signup');
    await signIn(app, { email: 'fan@example.com', password: `${PASSWORD}?` }).expect(401);
    await request(app).post('/auth/signin').type('json').send(`{"password": ${PASSWORD}`).expect(400);

    await database.query('ALTER TABLE devices ADD CONSTRAINT broken CHECK (false) NOT VALID');
    const failed = await phone.register('secret-push-token');
    await database.query('ALTER TABLE devices DROP CONSTRAINT broken');

    expect(failed.status).toBe(500);
    expect(log).toMatch(/auth\/signup[^]*Request failed/);
    for (const secret of [PASSWORD.slice(0, 7), phone.token, 'secret-push-token']) expect(log).not.toContain(secret);
});
