import { setTimeout as pause } from 'node:timers/promises';
import { DAY, HOUR, MINUTE, TEMPLATES } from '@football-filter/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { createServices } from '@/services';
import { askPermission, enterAccount, signOut } from '@/state/account/accountThunks';
import { changeFavourite, setBell, starMatch } from '@/state/favourites/favouriteThunks';
import * as following from '@/state/favourites/following';
import { selectSavedFilters } from '@/state/filters/filtersSlice';
import { saveFilter } from '@/state/filters/filterThunks';
import { restoreApp, startBackgroundServices } from '@/state/lifecycle';
import { selectFormats } from '@/state/preferences/preferencesSlice';
import { changeServer } from '@/state/server/serverThunks';
import { createAppStore } from '@/state/store';
import { selectIsOffline, selectSyncStatus } from '@/state/sync';
import { device, fakeModules } from './support/fakeDevice';
import { keychain } from './support/fakeKeychain';
import { phone } from './support/fakeNotifications';
import { IN_PLAY, WON } from './support/matches';
import { nodeAdapter, realBackend } from './support/realBackend';
import { TEST_NOW } from './support/testServices';

// The app's own services and store against real backends. Only native modules and the clock are stand-ins.

jest.mock('expo-network', () => require('./support/fakeDevice').fakeModules['expo-network']);
jest.mock('expo-localization', () => require('./support/fakeDevice').fakeModules['expo-localization']);
jest.mock('expo-sqlite', () => require('./support/fakeDevice').fakeModules['expo-sqlite']);

const KICKOFF = TEST_NOW + HOUR;
const TOWNS =
    'Avon Brent Calder Derwent Eden Frome Goyt Humber Irwell Kennet Lune Mersey Nene Ouse Ribble Severn Tees Wye Yare Swale Tamar'.split(
        ' '
    );

const [backend, otherBackend] = [realBackend(), realBackend()];
const requests: { server: string; call: string; token?: string }[] = [];
let underWay = 0;
let closeApp = () => {};

beforeAll(() => {
    axios.defaults.proxy = false;
    axios.defaults.adapter = (request) => {
        const token = request.headers.Authorization?.toString().replace('Bearer ', '');
        requests.push({ server: request.baseURL!, call: `${request.method} ${request.url}`, token });
        underWay++;
        return nodeAdapter(request).finally(() => underWay--);
    };
});

beforeEach(() => {
    jest.useFakeTimers({ now: TEST_NOW, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout', 'clearTimeout'] });
    process.env.EXPO_PUBLIC_API_URL = backend.address();
    device.reset();
    requests.length = 0;
});
afterEach(() => settle().then(closeApp));

async function settle() {
    for (let quiet = 0; quiet < 5; quiet = underWay === 0 ? quiet + 1 : 0) await pause(4);
}

async function aMinutePasses() {
    jest.advanceTimersByTime(MINUTE);
    await settle();
}

async function openApp() {
    closeApp();
    const services = createServices();
    const store = createAppStore(services);
    await store.dispatch(restoreApp());
    const stop = store.dispatch(startBackgroundServices());
    closeApp = () => (stop(), services.football.announce());
    await settle();
    const act = async (thunk: any) => (await store.dispatch(thunk), settle());
    return { ...store, services, act, leagueIds: () => services.football.index().leagues.map(({ league }) => league.id) };
}

let fixtureCount = 0;
const newAccount = (name: string) => ({ email: `${name}${fixtureCount}@example.com`, password: 'long enough' });

async function newFixture(kickoff = KICKOFF, leagueId = 'eng.1', server = backend) {
    const town = TOWNS[fixtureCount++];
    const fixture = {
        leagueId,
        season: '2026/27',
        kickoff: new Date(kickoff).toISOString(),
        home: `${town} Harriers`,
        away: `${town} Colliery`,
    };
    const feed = (state: object) => server.feed({ ...fixture, ...state });
    const [id] = await feed({ status: 'scheduled' });
    return { id, feed, kickoffText: `Kick-off: ${fixture.home} vs ${fixture.away}` };
}

/** Signed in to a new account, with the bell of a new fixture on. */
async function followMatch(kickoff = KICKOFF) {
    const fixture = await newFixture(kickoff);
    const credentials = newAccount('fan');
    const app = await openApp();
    await app.act(starMatch(app.services.football.index().findMatch(fixture.id)!));
    await app.act(enterAccount('signUp', credentials));
    await app.act(askPermission());
    await app.act(setBell(fixture.id, true));
    expect(phone.scheduledTimes()).toEqual(kickoff > TEST_NOW ? [kickoff] : []);
    return { app, credentials, ...fixture };
}

describe('with the app open on another tab', () => {
    it.each(['postponed', 'cancelled'])('announces no kick-off of a match that is %s', async (status) => {
        const { feed } = await followMatch();
        await feed({ status });
        await aMinutePasses();
        phone.reach(KICKOFF);
        expect(phone.shown).toEqual([]);
    });

    it('moves the notification with the kick-off', async () => {
        const { feed } = await followMatch();
        await feed({ status: 'scheduled', kickoff: new Date(KICKOFF + 3 * HOUR).toISOString() });
        await aMinutePasses();
        expect(phone.scheduledTimes()).toEqual([KICKOFF + 3 * HOUR]);
    });
});

it('takes the correction of a score that is days old, and downloads its league again', async () => {
    const { app, id, feed } = await followMatch(TEST_NOW - 5 * DAY);
    for (const homeGoals of [2, 3]) {
        await feed({ ...WON, homeGoals });
        await app.act(following.refreshFavourites());
        expect([app.getState().favourites[id].match, app.services.football.index().findMatch(id)]).toMatchObject([
            { homeGoals },
            { homeGoals },
        ]);
    }
});

it('sets its alarms again after a force-stop', async () => {
    const { kickoffText } = await followMatch();
    phone.forceStop();
    await openApp();
    phone.reach(KICKOFF);
    expect(phone.shown).toEqual([kickoffText]);
});

it('collects in the background after going offline in the foreground', async () => {
    const { app, feed, kickoffText } = await followMatch();
    jest.isolateModules(() => {
        for (const name of ['expo-task-manager', 'expo-background-task'] as const) jest.doMock(name, () => fakeModules[name]);
        jest.doMock('@/instance', () => ({ store: app }));
        jest.doMock('@/state/favourites/following', () => following);
        require('@/tasks/catchUpTask');
    });
    device.setAirplaneMode(true);
    device.moveApp('background');
    device.connected = true;
    await feed(IN_PLAY);

    expect(await device.runBackgroundTasks()).toEqual([fakeModules['expo-background-task'].BackgroundTaskResult.Success]);
    expect(phone.shown).toEqual([kickoffText]);
    await app.act(signOut());
    expect(device.registeredTasks.size).toBe(0);
});

describe('bells belong to an account', () => {
    it('has them as they were after signing out and in, also across a restart', async () => {
        const { app, credentials } = await followMatch();
        await app.act(signOut());
        expect(phone.scheduledTimes()).toEqual([]);
        await (await openApp()).act(enterAccount('signIn', credentials));
        expect(phone.scheduledTimes()).toEqual([KICKOFF]);
    });

    it.each([
        ['expires', (app: any) => app.services.accounts.signOut(app.services.session.token, backend.address())],
        ['is lost with the keychain', () => keychain.clear()],
    ])('gives another account its own after the session %s', async (_, endSession) => {
        const { app: first, id, credentials } = await followMatch();
        await endSession(first);
        await first.act(setBell(id, true));
        const app = await openApp();
        expect(app.getState().account).toMatchObject({ email: null, expired: true });

        await app.act(enterAccount('signUp', newAccount('other')));
        expect(phone.scheduledTimes()).toEqual([]);
        await app.act(signOut());
        await app.act(enterAccount('signIn', credentials));
        expect(phone.scheduledTimes()).toEqual([KICKOFF]);
    });

    it('takes off the server what was unstarred while signed out', async () => {
        const { app, id, credentials, feed } = await followMatch();
        await app.act(signOut());
        await app.act(changeFavourite(id));
        await app.act(enterAccount('signIn', credentials));
        await app.services.accounts.registerDevice('a-push-token');
        await feed(IN_PLAY);
        expect(await app.services.accounts.events()).toEqual([]);
    });
});

describe('another server', () => {
    beforeAll(() => newFixture(KICKOFF, 'es.1', otherBackend));
    const sentToOther = () => requests.filter(({ server }) => server === otherBackend.address());

    it('brings its own leagues, signs out, keeps the filters, and never sees the first one’s token', async () => {
        const { app } = await followMatch();
        const token = app.services.session.token!;
        await app.act(saveFilter({ ...TEMPLATES[0], name: 'Mine' }));
        await app.act(changeServer(otherBackend.address()));

        for (const opened of [app, await openApp()]) {
            expect(opened.leagueIds()).toEqual(['es.1']);
            expect(opened.getState().account).toMatchObject({ email: null, expired: false });
            expect(selectSavedFilters(opened.getState())).toMatchObject([{ name: 'Mine' }]);
        }
        expect(phone.scheduledTimes()).toEqual([]);
        expect(new Set(sentToOther().map((request) => request.token))).toEqual(new Set([undefined]));
        expect(requests).toContainEqual({ server: backend.address(), call: 'post /auth/signout', token });
    });

    it('keeps its token to itself when a reinstall leaves only the keychain', async () => {
        await newFixture();
        const app = await openApp();
        await app.act(changeServer(otherBackend.address()));
        await app.act(enterAccount('signUp', newAccount('fan')));
        await AsyncStorage.clear();
        requests.length = 0;

        expect((await openApp()).getState().account.email).toBeNull();
        expect(new Set(requests.map(({ server, token }) => `${server} ${token}`))).toEqual(
            new Set([`${backend.address()} undefined`])
        );
    });

    it('is not kept unless it answers', async () => {
        await newFixture();
        const app = await openApp();
        await expect(app.dispatch(changeServer(`${otherBackend.address()}/nothing`))).rejects.toMatchObject({ code: 'notFound' });
        expect([app.services.server.address, ...app.leagueIds()]).toEqual([backend.address(), 'eng.1']);
    });
});

it('asks nothing in airplane mode, and syncs when it ends', async () => {
    const app = await openApp();
    device.setAirplaneMode(true);
    const { id } = await newFixture();
    requests.length = 0;
    await aMinutePasses();
    expect([selectIsOffline(app.getState()), requests]).toEqual([true, []]);

    device.setAirplaneMode(false);
    await settle();
    expect(app.services.football.index().findMatch(id)).toMatchObject({ id });
});

it('does the daily sync on waking from a day’s sleep, in which no timer ran', async () => {
    const app = await openApp();
    device.moveApp('background');
    const { id } = await newFixture();
    jest.setSystemTime(TEST_NOW + DAY + HOUR);
    device.moveApp('active');
    await settle();
    expect([selectSyncStatus(app.getState()), app.services.football.index().findMatch(id)?.id]).toEqual(['upToDate', id]);
});

it('shows times in the new zone after travel', async () => {
    const app = await openApp();
    const shown = () => selectFormats(app.getState()).time(KICKOFF);
    expect(shown()).toBe('13:00');
    device.moveApp('background');
    device.timeZone = 'Europe/Istanbul';
    device.moveApp('active');
    expect(shown()).toBe('16:00');
});

it.each([
    ['ES', 'es.1'],
    ['GB', 'eng.1'],
])('downloads first the league of the phone’s region, %s', async (regionCode, leagueId) => {
    await backend.feed({
        leagueId: 'es.1',
        season: '2026/27',
        kickoff: '2027-01-09',
        home: 'Ebro',
        away: 'Tajo',
        status: 'scheduled',
    });
    device.regionCode = regionCode;
    await openApp();
    expect(requests.find(({ call }) => call.includes('snapshot'))?.call).toContain(`/${leagueId}/`);
});
