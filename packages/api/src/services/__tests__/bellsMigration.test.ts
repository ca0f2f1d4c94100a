import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createTestApp, TEST_NOW } from '../../__tests__/support/app';
import { sharedTestDatabase } from '../../__tests__/support/database';
import { enter, FEED_TOKEN, feedMatch, FINISHED, LIVE } from '../../__tests__/support/followers';
import { MIGRATIONS_FOLDER } from '../../config/locations';

const database = sharedTestDatabase();

it('keeps the bells and the waiting events of a database from before bells had a table', async () => {
    const { app } = createTestApp({ database, feedToken: FEED_TOKEN });
    const [phone, tablet] = [await enter(app, 'signup'), await enter(app, 'signin')];
    const [withBell, withoutBell] = [await feedMatch(app), await feedMatch(app, { home: 'Cedar', away: 'Elm' })];
    await database.query('DROP TABLE bells');
    await database.query(
        'INSERT INTO favourites SELECT id, match_id, match_id = $1, $3 FROM accounts, unnest(ARRAY[$1, $2]) AS match_id',
        [withBell, withoutBell, new Date(TEST_NOW)]
    );
    await feedMatch(app, LIVE);

    const migration = readFileSync(path.join(MIGRATIONS_FOLDER, '006.do.bells.sql'), 'utf8');
    await database.transaction((transaction) => transaction.runScript(migration));

    await tablet.unstar(withBell).expect(204);
    await feedMatch(app, FINISHED);
    await feedMatch(app, { home: 'Cedar', away: 'Elm', ...FINISHED });
    expect(await phone.events()).toMatchObject([
        { kind: 'kickoff', match: { id: withBell } },
        { kind: 'fullTime', match: { id: withBell } },
    ]);
});
