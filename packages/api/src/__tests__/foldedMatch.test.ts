import request from 'supertest';
import { aliasList } from '../ingest/__tests__/support';
import { createTestApp } from './support/app';
import { sharedTestDatabase } from './support/database';
import { enter, FEED_TOKEN, feedMatch, FINISHED, LIVE } from './support/followers';
import { storeBatch } from './support/football';

const database = sharedTestDatabase();
const { app, services } = createTestApp({ database, feedToken: FEED_TOKEN });

const SPELLINGS = [
    { home: 'Alder', away: 'Birch' },
    { home: 'The Owls', away: 'Old Gold' },
    { home: 'Wizards', away: 'Pilgrims' },
];

/** A new version of the alias list, which makes these spellings one pair of teams. */
async function fold(...places: number[]): Promise<void> {
    const sides = (['home', 'away'] as const).map((side) => places.map((place) => SPELLINGS[place][side]));
    await storeBatch(services.ingest, aliasList(...sides), '/aliases.csv');
}

const statesOf = async (ids: string[]) => (await request(app).get('/live').query({ ids: ids.join() })).body.matches;

describe('a match that was stored under several names', () => {
    it('goes on under each of its ids once aliases have folded it, and comes apart with them', async () => {
        const phone = await enter(app, 'signup');
        const ids: string[] = [];
        for (const teams of SPELLINGS) ids.push(await feedMatch(app, teams));
        await phone.star(ids[2]).expect(204);

        await fold(1, 2);
        await fold(0, 1, 2);
        expect(ids).toContain(await feedMatch(app, LIVE));
        expect(await statesOf(ids)).toMatchObject(ids.map((id) => ({ id, status: 'live' })));
        expect(await phone.events()).toMatchObject([{ kind: 'kickoff', match: { id: ids[2], home: 'Alder' } }]);

        await fold(0);
        expect(await services.live.statesOf(ids)).toMatchObject(SPELLINGS);
    });

    it('tells those who followed the copy without a result', async () => {
        const phone = await enter(app, 'signup');
        await feedMatch(app, FINISHED);
        const id = await feedMatch(app, SPELLINGS[1]);
        await phone.star(id).expect(204);

        await fold(0, 1);
        expect(await phone.events()).toMatchObject([{ kind: 'fullTime', match: { id, homeGoals: 2 } }]);
    });
});
