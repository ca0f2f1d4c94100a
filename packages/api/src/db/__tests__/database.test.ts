import { sharedTestDatabase } from '../../__tests__/support/database';
import { migrate } from '../migrate';

const database = sharedTestDatabase();
const addAccount = `INSERT INTO accounts (email, password_hash) VALUES ($1, '')`;
const accounts = () => database.query('SELECT email FROM accounts');

it('gives the same value types on either kind of PostgreSQL', async () => {
    const time = new Date('2026-03-14T15:00:00Z');
    const [row] = await database.query(
        `SELECT count(*) AS count, 2.5::numeric AS decimal, $1::timestamptz AS time, $2::bytea AS bytes,
                $3::text[] AS texts, $4::json AS json, true AS yes, NULL AS nothing`,
        [time, Buffer.from([0, 255]), ['a,b', '"'], JSON.stringify([{ a: 1 }])]
    );
    expect(row).toEqual({
        count: 1,
        decimal: 2.5,
        time,
        bytes: Buffer.from([0, 255]),
        texts: ['a,b', '"'],
        json: [{ a: 1 }],
        yes: true,
        nothing: null,
    });
});

it('commits a transaction that resolves, and undoes one that throws', async () => {
    await database.transaction((transaction) => transaction.query(addAccount, ['kept']));
    const failing = database.transaction(async (transaction) => {
        await transaction.query(addAccount, ['undone']);
        throw new Error('changed my mind');
    });

    await expect(failing).rejects.toThrow('changed my mind');
    expect(await accounts()).toEqual([{ email: 'kept' }]);
});

it('keeps a query made meanwhile out of a transaction that fails', async () => {
    const failing = database.transaction(async (transaction) => {
        await transaction.query(addAccount, ['undone']);
        await transaction.query('SELECT 1 / 0');
    });
    await Promise.all([expect(failing).rejects.toThrow('division by zero'), database.query(addAccount, ['kept'])]);

    expect(await accounts()).toEqual([{ email: 'kept' }]);
});

it('refuses a database that a newer version has migrated', async () => {
    await database.query('INSERT INTO schemaversion (version) VALUES (999)');
    await expect(migrate(database)).rejects.toThrow('newer version');

    await database.query('DELETE FROM schemaversion WHERE version = 999');
    await expect(migrate(database)).resolves.toBeUndefined();
});
