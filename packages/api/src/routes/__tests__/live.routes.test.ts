import { MAX_LIVE_IDS } from '@football-filter/shared';
import request from 'supertest';
import { createTestApp } from '../../__tests__/support/app';
import { sharedTestDatabase } from '../../__tests__/support/database';
import { batchOf, matchOn } from '../../__tests__/support/football';

const { app, services } = createTestApp({ database: sharedTestDatabase() });
const idsUpTo = (count: number) => Array.from({ length: count }, (_, number) => `match-${number}`).join();

it('gives the state of each known match once, in the order asked', async () => {
    const matches = [matchOn('2026-03-14', 'Ash 1-0 Birch', { status: 'live', minute: 37 }), matchOn('2026-03-15', 'Cedar v Elm')];
    const { ids } = await services.ingest.takeFeedCall(batchOf(matches, { kind: 'feed' }), { everyMatch: true });
    const [live, coming] = [ids.get(1), ids.get(2)];

    await request(app)
        .get('/live')
        .query({ ids: [coming, 'unknown', live, coming].join() })
        .expect('Cache-Control', 'no-store')
        .expect(200, {
            matches: [
                {
                    id: coming,
                    status: 'scheduled',
                    minute: null,
                    homeGoals: null,
                    awayGoals: null,
                    kickoff: '2026-03-15T15:00:00.000Z',
                    timeKnown: true,
                },
                {
                    id: live,
                    status: 'live',
                    minute: 37,
                    homeGoals: 1,
                    awayGoals: 0,
                    kickoff: '2026-03-14T15:00:00.000Z',
                    timeKnown: true,
                },
            ],
        });
});

it.each(['', `'"}\\`, idsUpTo(MAX_LIVE_IDS)])('finds nothing for ids that name nothing (%#)', async (ids) => {
    await request(app).get('/live').query({ ids }).expect(200, { matches: [] });
});

it.each(['', 'ids=a&ids=b', 'ids=%00', `ids=${idsUpTo(MAX_LIVE_IDS + 1)}`])(
    'refuses a malformed or oversized call (%#)',
    async (query) => {
        expect(await request(app).get(`/live?${query}`)).toMatchObject({
            status: 400,
            body: { error: { code: 'invalidRequest' } },
        });
    }
);
