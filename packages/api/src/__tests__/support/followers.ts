import type { Express } from 'express';
import request from 'supertest';
import type { Database } from '../../db/database';
import { TEST_NOW } from './app';

export const PASSWORD = 'correct horse battery';
export const FEED_TOKEN = 'token-of-the-feed';

/** An app in this process, or the address of a server. */
type Backend = Express | string;

/** One signed-in phone. */
export function phoneWith(app: Backend, token: string) {
    const call = (method: 'get' | 'put' | 'post' | 'delete', path: string) =>
        request(app)[method](path).auth(token, { type: 'bearer' });
    return {
        token,
        call,
        star: (matchId: string, notify = true) => call('put', `/favourites/${matchId}`).send({ notify }),
        unstar: (matchId: string) => call('delete', `/favourites/${matchId}`),
        register: (pushToken = 'push-token') => call('put', '/account/device').send({ pushToken }),
        events: async (): Promise<any[]> => (await call('get', '/notifications').expect(200)).body.events,
        acknowledge: (ids: number[]) => call('post', '/notifications/received').send({ ids }),
    };
}

/** A phone with a new session, and its device registered. */
export async function enter(app: Backend, way: 'signup' | 'signin', email = 'fan@example.com') {
    const { body } = await request(app).post(`/auth/${way}`).send({ email, password: PASSWORD });
    const phone = phoneWith(app, body.token);
    await phone.register().expect(204);
    return phone;
}

/** Tells the feed how one match stands, and gives its id. */
export async function feedMatch(app: Backend, state: object = {}): Promise<string> {
    const kickoff = new Date(TEST_NOW).toISOString();
    const match = { leagueId: 'eng.1', season: '2025/26', kickoff, home: 'Alder', away: 'Birch', status: 'scheduled', ...state };
    const answer = await request(app)
        .post('/feed/matches')
        .auth(FEED_TOKEN, { type: 'bearer' })
        .send({ matches: [match] });
    expect(answer.status).toBe(200);
    return answer.body.ids[0];
}

export const LIVE = { status: 'live', minute: 1, homeGoals: 0, awayGoals: 0 };
export const FINISHED = { status: 'finished', homeGoals: 2, awayGoals: 1 };

export async function rowCounts(database: Database) {
    const tables = ['accounts', 'sessions', 'devices', 'favourites', 'bells', 'match_events'];
    const [counts] = await database.query<Record<string, number>>(
        `SELECT ${tables.map((table) => `(SELECT count(*) FROM ${table}) AS ${table}`).join(', ')}`
    );
    return counts;
}
