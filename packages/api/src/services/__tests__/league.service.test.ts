import { applyChanges, DAY, type Snapshot, type SnapshotChanges } from '@football-filter/shared';
import { sharedTestDatabase } from '../../__tests__/support/database';
import { findLeague } from '../../catalogue';
import { from, match, recordsOf, roundRobins, teams } from '../../snapshots/__tests__/records';
import { decodeJson } from '../../snapshots/encodedJson';
import type { LeagueMatch, LeagueSource, RevisedLeague } from '../../snapshots/leagueSource';
import { databaseSnapshotStore, memorySnapshotStore, VERSIONS_KEPT } from '../../snapshots/snapshotStore';
import { createLeagueService } from '../league.service';

const database = sharedTestDatabase();
const SEASON = from('2025-08-01', roundRobins(teams(8), 2));

/** A source whose records a test can change, and whose reads it can count or delay. */
class ChangingSource implements LeagueSource {
    readonly sample = false;
    readonly reads: string[] = [];
    readonly delays: Record<string, Promise<void>> = {};
    private readonly matches: Record<string, LeagueMatch[]> = {};
    private revised = new Map<string, RevisedLeague>();

    set(leagueId: string, matches: LeagueMatch[]) {
        const revision = (this.revised.get(leagueId)?.revision ?? 0) + 1;
        this.matches[leagueId] = matches;
        this.revised = new Map(this.revised).set(leagueId, { league: findLeague(leagueId)!, revision });
    }

    async leagues() {
        return this.revised;
    }

    async records(leagueId: string) {
        const records = recordsOf(this.matches[leagueId], { revision: this.revised.get(leagueId)!.revision });
        this.reads.push(leagueId);
        await this.delays[leagueId];
        return records;
    }
}

describe.each([
    ['the database', () => databaseSnapshotStore(database)],
    ['memory', memorySnapshotStore],
])('with versions kept in %s', (_where, createStore) => {
    function twoInstances() {
        const state = { now: Date.parse('2026-03-14T12:00Z') };
        const [source, store] = [new ChangingSource(), createStore()];
        const [one, other] = [1, 2].map(() => createLeagueService({ source, store, clock: () => state.now }));
        source.set('eng.1', SEASON);
        const download = async <Body = Snapshot>(since?: string) =>
            decodeJson<Body>((await other.download('eng.1', since))!.gzipped);
        return { state, source, one, other, download, version: async () => (await one.list()).leagues[0].version };
    }

    it('builds a snapshot once, however many ask at once and whichever instance they ask', async () => {
        const { source, one, other } = twoInstances();
        const [first] = await Promise.all([one.download('eng.1'), one.list(), one.list(), one.download('eng.1')]);
        expect(await other.download('eng.1')).toEqual(first);
        expect(source.reads).toEqual(['eng.1']);
    });

    it('answers for one league while another is being built', async () => {
        const { source, one } = twoInstances();
        let finish!: () => void;
        source.delays['es.1'] = new Promise((resolve) => (finish = resolve));
        source.set('es.1', SEASON);

        const listing = one.list();
        expect(await one.download('eng.1')).toBeDefined();
        finish();
        expect((await listing).leagues.map(({ id }) => id)).toEqual(['eng.1', 'es.1']);
    });

    it('never answers with a build that began before the latest change', async () => {
        const { source, one } = twoInstances();
        let finish!: () => void;
        source.delays['eng.1'] = new Promise((resolve) => (finish = resolve));
        const early = one.download('eng.1');
        while (source.reads.length === 0) await new Promise(setImmediate);

        source.set('eng.1', SEASON.slice(1));
        const late = one.download('eng.1');
        finish();
        expect((await late)!.version).not.toBe((await early)!.version);
    });

    it('gives the changes since a version that another instance built, while it is kept', async () => {
        const { source, one, download, version } = twoInstances();
        const held = await decodeJson<Snapshot>((await one.download('eng.1'))!.gzipped);
        const since = await version();
        const change = async (goals: number) => {
            source.set('eng.1', [...SEASON, match(`T10 ${goals}-0 T11`, { on: '2026-03-01' })]);
            await version();
        };

        for (let goals = 1; goals < VERSIONS_KEPT; goals++) await change(goals);
        const changes = await download<SnapshotChanges>(since);
        expect(changes).toMatchObject({ since, version: await version() });
        expect(applyChanges(held, changes)).toEqual(await download());

        await change(0);
        expect(await download(since)).toEqual(await download());
    });

    it('returns to an earlier version when a change is undone', async () => {
        const { source, other, version } = twoInstances();
        const first = await version();
        source.set('eng.1', SEASON.slice(1));
        await version();
        source.set('eng.1', SEASON);
        expect([await version(), (await other.download('eng.1'))!.version]).toEqual([first, first]);
        expect(source.reads).toHaveLength(3);
    });

    it('moves the next fixture on as time passes, with no new build, and the season with one', async () => {
        const { state, source, one } = twoInstances();
        const fixtures = [match('T10 v T11', { on: '2026-03-15' }), match('T10 v T12', { on: '2026-06-25', season: '2026/27' })];
        source.set('eng.1', [...SEASON, ...fixtures]);
        const listed = async () => (await one.list()).leagues[0];
        const before = await listed();
        expect(before).toMatchObject({
            latestResult: SEASON.at(-1)!.kickoff,
            nextFixture: fixtures[0].kickoff,
            figures: ['Goals'],
        });

        state.now += 2 * DAY;
        expect([await listed(), source.reads.length]).toEqual([{ ...before, nextFixture: fixtures[1].kickoff }, 1]);

        state.now = Date.parse('2026-06-20');
        expect((await listed()).season).toBe('2026/27');
    });
});
