import { FakeNetwork } from '@/__tests__/support/fakeNetwork';
import { createTestServices, TEST_NOW } from '@/__tests__/support/testServices';
import { TestSqlFile } from '@/__tests__/support/testSqlFile';
import type { SqlFile } from '@/db/sqlFile';
import type { FootballClient } from '@/services/footballClient';
import { FootballLibrary } from '@/services/footballLibrary';
import { restoreApp } from '@/state/lifecycle';
import { createAppStore, type AppStore, type AppThunk } from '@/state/store';
import { startLeagueSync, syncLeagues } from '../../syncService';

const closers: (() => void)[] = [];

afterEach(() => closers.splice(0).forEach((close) => close()));

/** The app without its screens, on a phone whose storage outlives it and whose clock a test moves. */
export class TestPhone {
    now = TEST_NOW;
    regionCode = 'GB';
    readonly file = new TestSqlFile();
    readonly network = new FakeNetwork();
    store!: AppStore;
    football!: FootballLibrary;
    private stopSync?: () => void;

    constructor(public backend: FootballClient) {
        closers.push(() => this.close());
    }

    get sync() {
        return this.store.getState().sync;
    }

    /** The hosts' goals in each league that filters can read. */
    get goals() {
        return Object.fromEntries(this.football.index().leagues.map((data) => [data.league.id, data.summary(0).homeGoals]));
    }

    /** Closes the app, and opens it as far as reading what is stored. */
    async restore(file: SqlFile = this.file) {
        this.close();
        const { backend, network, regionCode } = this;
        const football = (this.football = new FootballLibrary(file));
        const device = { clock: () => this.now, deviceLocale: { languageTag: 'en', regionCode } };
        this.store = createAppStore(createTestServices({ firstRun: true, backend, network, football, ...device }));
        await this.store.dispatch(restoreApp());
    }

    startSync() {
        this.stopSync = this.store.dispatch(startLeagueSync());
    }

    async launch() {
        await this.restore();
        this.startSync();
        await this.settled();
    }

    close() {
        this.stopSync?.();
        this.stopSync = undefined;
        this.football?.announce();
    }

    async do(thunk: AppThunk) {
        await this.store.dispatch(thunk);
        await this.settled();
    }

    /** Lets time pass, and then does what the service's timer does. */
    async wait(time: number) {
        this.now += time;
        await this.do(syncLeagues());
    }

    async setOnline(online: boolean) {
        this.network.setOnline(online);
        await this.settled();
    }

    async settled() {
        do await new Promise(setImmediate);
        while (this.sync.running);
    }
}
