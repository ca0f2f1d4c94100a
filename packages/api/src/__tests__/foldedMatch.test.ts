import { readFileSync } from 'node:fs';
import path from 'node:path';
import request from 'supertest';
import { MIGRATIONS_FOLDER } from '../config/locations';
import { aliasList } from '../ingest/__tests__/support';
import { createTestApp } from './support/app';
import { sharedTestDatabase } from './support/database';
import { enter, FEED_TOKEN, feedMatch, FINISHED, LIVE } from './support/followers';

const database = sharedTestDatabase();
const { app, services } = createTestApp({ database, feedToken: FEED_TOKEN });

const SPELLINGS = [
    { home: 'Alder', away: 'Birch' },
    { home: 'The Owls', away: 'Old Gold' },
    { home: 'Wizards', away: 'Pilgrims' },
];

async function fold(one: number, other: number): Promise<void> {
    const sides = (['home', 'away'] as const).map((side) => [SPELLINGS[one][side], SPELLINGS[other][side]]);
    await services.ingest.store({ ...aliasList(...sides), source: `list ${one}` });
}

describe('a match that was stored under several names', () => {
    it('goes on under each of its ids once aliases have folded it', async () => {
        const phone = await enter(app, 'signup');
        const ids: string[] = [];
        for (const teams of SPELLINGS) ids.push(await feedMatch(app, teams));
        await phone.star(ids[2]).expect(204);

        await fold(1, 2);
        await fold(0, 1);
        expect(await feedMatch(app, LIVE)).toBe(ids[0]);

        const { body } = await request(app).get('/live').query({ ids: ids.join() });
        expect(body.matches).toMatchObject(ids.map((id) => ({ id, status: 'live' })));
        expect(await phone.events()).toMatchObject([{ kind: 'kickoff', match: { id: ids[2], home: 'Alder' } }]);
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

it('follows the matches of a database from before folded ids were kept', async () => {
    await database.query('DROP TABLE folded_matches');
    await database.query('DROP FUNCTION current_match_id');
    const id = await feedMatch(app, LIVE);

    for (const name of ['005.do.folded.sql', '007.do.match-ids.sql']) {
        await database.transaction((transaction) =>
            transaction.runScript(readFileSync(path.join(MIGRATIONS_FOLDER, name), 'utf8'))
        );
    }
    expect((await request(app).get('/live').query({ ids: id })).body.matches).toMatchObject([{ id, status: 'live' }]);
});
