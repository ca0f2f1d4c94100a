import { once } from 'node:events';
import net, { type AddressInfo, type Socket } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import request from 'supertest';
import { DatabaseUnavailableError, type Database } from '../db/database';
import { openDatabase } from '../db/open';
import { createTestApp } from './support/app';
import { commandLine } from './support/commandLine';
import { temporaryFolder } from './support/folders';
import { batchOf, matchOn, storeBatch } from './support/football';
import { createServerDatabase, TEST_SERVER_URL } from './support/serverDatabase';

const WAITING_FOR_LOCK = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/** A way to the database that a test can cut and mend. */
async function startRelay(url: string) {
    const { host, port } = new pg.Client(url);
    const sockets = new Set<Socket>();
    const relay = net.createServer((near) => {
        const far = host.startsWith('/') ? net.connect(`${host}/.s.PGSQL.${port}`) : net.connect(port, host);
        for (const socket of [near, far]) sockets.add(socket.on('error', () => undefined));
        near.pipe(far).pipe(near);
    });
    const open = (at: number) => once(relay.listen(at, '127.0.0.1'), 'listening');
    await open(0);

    const relayPort = (relay.address() as AddressInfo).port;
    return {
        url: Object.assign(new URL(url), { search: `host=127.0.0.1&port=${relayPort}` }).href,
        /** The open connections stay open, and carry nothing more. */
        stopForwarding: () => sockets.forEach((socket) => socket.unpipe()),
        mend: () => open(relayPort),
        async cut() {
            sockets.forEach((socket) => socket.destroy());
            await once(relay.close(), 'close');
        },
    };
}

(TEST_SERVER_URL ? describe : describe.skip)('on a PostgreSQL server', () => {
    let url: string;
    let closers: (() => Promise<void>)[];

    beforeEach(async () => {
        const created = await createServerDatabase(TEST_SERVER_URL!);
        url = created.url;
        closers = [created.drop];
    });
    afterEach(async () => {
        for (const close of closers.reverse()) await close();
    });

    async function startInstance(location = url) {
        const database = await openDatabase(location);
        closers.push(database.close);
        const { app, services } = createTestApp({ database });
        return {
            database,
            http: request(app),
            store: (text: string) => storeBatch(services.ingest, batchOf([matchOn('2026-03-01', text)])),
        };
    }

    const dropOtherConnections = (database: Database) =>
        database.query(
            `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()`
        );

    it('lets instances start at once, and they agree after each import', async () => {
        const [one, other] = await Promise.all([startInstance(), startInstance(), startInstance()]);

        for (const [writer, text, homeGoals] of [
            [one, 'Ash v Birch', null],
            [other, 'Ash 2-1 Birch', 2],
        ] as const) {
            await writer.store(text);
            const [list, otherList] = await Promise.all([one.http.get('/leagues'), other.http.get('/leagues')]);
            expect(otherList.headers.etag).toBe(list.headers.etag);
            for (const { http } of [one, other]) {
                const { body } = await http.get('/leagues/eng.1/snapshot').expect('ETag', `"${list.body.leagues[0].version}"`);
                expect(body.matches.homeGoals).toEqual([homeGoals]);
            }
        }
    });

    it('has instances agree on sessions', async () => {
        const [one, other] = await Promise.all([startInstance(), startInstance()]);
        const { body } = await one.http.post('/auth/signup').send({ email: 'fan@example.org', password: 'a long password' });

        expect((await other.http.post('/auth/signout').auth(body.token, { type: 'bearer' })).ok).toBe(true);
        await one.http.delete('/account').auth(body.token, { type: 'bearer' }).expect(401);
    });

    it('serves what a command beside it imports, and on SIGTERM finishes the request under way', async () => {
        const { database } = await startInstance();
        const folder = temporaryFolder({ 'a.csv': 'league,date,home,away\neng.1,2026-03-01,Ash,Birch' });
        const cli = commandLine({ DATA_DIR: folder, DATABASE_URL: url });
        const server = await cli.serve();
        closers.push(async () => void (await server.stop('SIGKILL')));

        await cli.run('import', folder);
        expect((await request(server.url).get('/leagues')).body).toMatchObject({ leagues: [{ id: 'eng.1' }] });

        const isListening = () =>
            request(server.url)
                .get('/health')
                .then(Boolean, () => false);
        const { status, outcome } = await database.transaction(async (transaction) => {
            await transaction.query('LOCK TABLE matches');
            const status = request(server.url)
                .get('/live?ids=a')
                .then((answer) => answer.status);
            while ((await database.query(WAITING_FOR_LOCK)).length === 0) await pause(20);
            const outcome = server.stop('SIGTERM');
            while (await isListening()) await pause(20);
            return { status, outcome };
        });

        expect(await status).toBe(200);
        expect(await outcome).toMatchObject({ exitCode: 0, stderr: '' });
    }, 120_000);

    it('carries on after the database drops its connections, storing nothing of a transaction that was open', async () => {
        const [{ database, http }, other] = [await startInstance(), await startInstance()];
        await Promise.all([http.get('/health'), http.get('/leagues')]);

        const interrupted = database.transaction(async (transaction) => {
            await transaction.query(`INSERT INTO accounts (email, password_hash) VALUES ('undone', '')`);
            await dropOtherConnections(other.database);
        });

        await expect(interrupted).rejects.toThrow(DatabaseUnavailableError);
        await http.get('/health').expect(200);
        expect(await database.query('SELECT * FROM accounts')).toEqual([]);
    });

    it('says unavailable while the database is away, and recovers when it is back', async () => {
        const relay = await startRelay(url);
        closers.push(relay.cut);
        const { http, store } = await startInstance(relay.url);
        await store('Ash 2-1 Birch');
        const paths = ['/health', '/leagues', '/leagues/eng.1/snapshot', '/live?ids=a'];

        await relay.cut();
        for (const path of paths)
            expect(await http.get(path)).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });

        await relay.mend();
        for (const path of paths) await http.get(path).expect(200);
    });

    it('gives up on a connection that has gone silent, and makes another', async () => {
        const relay = await startRelay(url);
        closers.push(relay.cut);
        const { http } = await startInstance(relay.url);

        relay.stopForwarding();
        await http.get('/leagues').expect(503);
        await http.get('/leagues').expect(200);
    });
});
