import { applyChanges, leagueListSchema, parseSnapshot, type Snapshot } from '@football-filter/shared';
import request from 'supertest';
import { createTestApp } from '../../__tests__/support/app';
import { sharedTestDatabase } from '../../__tests__/support/database';
import { batchOf, matchOn, storeBatch } from '../../__tests__/support/football';
import { CATALOGUE } from '../../catalogue';
import type { Database } from '../../db/database';
import type { Batch, MatchRecord } from '../../ingest/records';

const database = sharedTestDatabase();

/** One instance of the backend, which counts the snapshots it builds. */
function startBackend() {
    const state = { builds: 0 };
    const counting: Database = {
        ...database,
        query(sql, values) {
            if (sql.includes('INSERT INTO snapshots')) state.builds++;
            return database.query(sql, values);
        },
    };
    const { app, services } = createTestApp({ database: counting });
    const get = (path: string) => request(app).get(path);
    return {
        state,
        get,
        store: (matches: MatchRecord[], rest?: Partial<Batch>) => storeBatch(services.ingest, batchOf(matches, rest)),
        list: async () => leagueListSchema.parse((await get('/leagues').expect(200)).body).leagues,
        async snapshot(): Promise<Snapshot> {
            const { body } = await get('/leagues/eng.1/snapshot').expect(200);
            expect(parseSnapshot(body).status).toBe('ok');
            return body;
        },
    };
}

const SEASON = [matchOn('2025-09-01', 'Ash 2-1 Birch'), matchOn('2026-03-15', 'Birch v Ash')];
const SPANISH = matchOn('2025-09-01', 'Olmo 0-0 Pino', { leagueId: 'es.1' });

describe('GET /leagues', () => {
    it('is empty before the first import', async () => {
        await startBackend().get('/leagues').expect(200, { sample: false, leagues: [] });
    });

    it('lists the leagues that have matches, in catalogue order', async () => {
        const { store, list } = startBackend();
        const ids = ['es.1', 'br.1', 'eng.2', 'de.cup', 'eng.1', 'de.1'];
        await store(ids.map((leagueId) => matchOn('2025-09-01', `H${leagueId} 1-0 A${leagueId}`, { leagueId })));

        const leagues = await list();
        expect(leagues.map(({ id }) => id)).toEqual(CATALOGUE.map(({ id }) => id).filter((id) => ids.includes(id)));
        expect(leagues).toContainEqual({
            id: 'eng.1',
            name: 'Premier League',
            countryCode: 'GB-ENG',
            season: '2025/26',
            version: expect.any(String),
            kind: 'league',
            rank: 1,
            searchNames: expect.arrayContaining(['EPL']),
            latestResult: Date.parse('2025-09-01T15:00Z'),
            nextFixture: null,
            figures: ['Goals'],
        });
    });

    it('answers 304 until a league changes, and then only that league has a new version', async () => {
        const { get, store, list } = startBackend();
        await store([...SEASON, SPANISH]);
        const [english, spanish] = await list();
        const asFetchAsks = { 'If-None-Match': (await get('/leagues')).headers.etag, 'Cache-Control': 'no-cache' };
        await get('/leagues').set(asFetchAsks).expect(304);

        await store([matchOn('2025-09-01', 'Ash 3-1 Birch'), SEASON[1], SPANISH]);
        await get('/leagues').set(asFetchAsks).expect(200);
        expect(await list()).toEqual([{ ...english, version: expect.not.stringMatching(english.version) }, spanish]);
    });

    it('builds nothing while only the minute and the score move', async () => {
        const { state, store, list } = startBackend();
        await store([matchOn('2026-03-13', 'Ash 1-0 Birch', { status: 'live', minute: 10 })]);
        const before = await list();
        await store([matchOn('2026-03-13', 'Ash 2-0 Birch', { status: 'halftime', minute: 45 })]);
        expect([await list(), state.builds]).toEqual([before, 1]);
    });
});

describe('GET /leagues/{id}/snapshot', () => {
    it('holds the matches as columns, with the table, referees and players', async () => {
        const { store, snapshot } = startBackend();
        const figures = {
            homeGoalsHT: 1,
            awayGoalsHT: 0,
            homeCorners: 0,
            homeYellowCards: 2,
            awayYellowCards: 1,
            referee: 'A Whistle',
        };
        const squad = { line: 9, leagueId: 'eng.1', season: '2025/26', team: { name: 'Ash' } };
        await store([SEASON[1], matchOn('2025-09-01', 'Ash 2-1 Birch', figures)], {
            players: [{ ...squad, name: 'Striker', goals: 2, assists: null, yellowCards: 0 }],
            deductions: [{ ...squad, points: -4 }],
        });

        const body = await snapshot();
        const [ash, birch] = ['Ash', 'Birch'].map((name) => body.teams.findIndex((team) => team.name === name));
        expect(body).toMatchObject({
            sample: false,
            league: { id: 'eng.1', season: '2025/26', kind: 'league', stage: null },
            standings: [
                { teamId: body.teams[birch].id, position: 1, played: 1, points: 0, goalDiff: -1 },
                { teamId: body.teams[ash].id, position: 2, played: 1, points: -1, goalDiff: 1 },
            ],
            referees: [{ name: 'A Whistle', matches: 1, avgYellow: 3 }],
            matches: { home: [ash, birch], status: [3, 0], homeGoalsHT: [1, null], homeCorners: [0, null], referee: [0, null] },
            players: { name: ['Striker'], team: [ash], goals: [2], assists: [null], yellowCards: [0] },
        });
    });

    it('is gzipped, or plain for a client without gzip, and has its version as ETag', async () => {
        const { get, store, list } = startBackend();
        await store(SEASON);
        const etag = `"${(await list())[0].version}"`;
        const path = '/leagues/eng.1/snapshot';

        const zipped = await get(path)
            .expect('Content-Encoding', 'gzip')
            .expect('ETag', etag)
            .expect('Vary', /Accept-Encoding/);
        const plain = await get(path).set('Accept-Encoding', 'identity').expect(200, zipped.body);
        expect(plain.headers['content-encoding']).toBeUndefined();
        await get(path).set('If-None-Match', etag).expect(304);
    });

    it.each(['es.1', 'nowhere', 'constructor', '%00'])('has no data for %s', async (id) => {
        expect(await startBackend().get(`/leagues/${id}/snapshot`)).toMatchObject({
            status: 404,
            body: { error: { code: 'notFound' } },
        });
    });

    it('is only the changes for a client that names an earlier version, whichever instance it asks', async () => {
        const [one, other] = [startBackend(), startBackend()];
        await one.store(SEASON);
        const [held, [{ version: since }]] = [await one.snapshot(), await one.list()];
        await one.store([SEASON[0], matchOn('2026-03-16', 'Birch v Ash')]);

        const { body } = await other.get(`/leagues/eng.1/snapshot?since=${since}`).expect('Content-Encoding', 'gzip');
        expect(body).toMatchObject({ since, version: (await one.list())[0].version });
        expect(applyChanges(held, body)).toEqual(await one.snapshot());
    });

    it.each(['0123456789abcdef', '', '%00', 'a&since=b'])('is whole for the unknown version "%s"', async (since) => {
        const { get, store, snapshot } = startBackend();
        await store(SEASON);
        const whole = await snapshot();
        await get(`/leagues/eng.1/snapshot?since=${since}`).expect(200, whole);
    });

    it('lets other requests in while many leagues are being built', async () => {
        const { state, get, store, list } = startBackend();
        await store(CATALOGUE.slice(0, 60).map(({ id }) => matchOn('2025-09-01', `H${id} 1-0 A${id}`, { leagueId: id })));

        const listing = list();
        while (state.builds === 0) await get('/health').expect(200);
        await get('/health').expect(200);
        const builtMeanwhile = state.builds;
        expect(builtMeanwhile).toBeLessThan((await listing).length);
    });
});
