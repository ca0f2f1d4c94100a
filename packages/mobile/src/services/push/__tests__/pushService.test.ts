import { HOUR } from '@football-filter/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { keychain } from '@/__tests__/support/fakeKeychain';
import { phone } from '@/__tests__/support/fakeNotifications';
import { IN_PLAY, matchWith, WON } from '@/__tests__/support/matches';
import { realBackend } from '@/__tests__/support/realBackend';
import { createTestServices, TEST_NOW } from '@/__tests__/support/testServices';
import { createFollowingServices } from '@/services/following';
import { createFootballClient } from '@/services/footballClient';
import { askPermission, enterAccount, eraseAccount, signOut } from '@/state/account/accountThunks';
import { exchangeWithBackend } from '@/state/account/exchange';
import { changeFavourite, setBell, starMatch } from '@/state/favourites/favouriteThunks';
import { catchUpInBackground, startFollowing } from '@/state/favourites/following';
import { restoreApp } from '@/state/lifecycle';
import { pollLiveMatches } from '@/state/live/liveThunks';
import { createAppStore } from '@/state/store';
import { syncChanged } from '@/state/sync/syncSlice';

type Version = 'local' | 'backend';

const KICKOFF = TEST_NOW + HOUR;
const TREES = ['Alder', 'Birch', 'Cedar', 'Elm', 'Fir', 'Hazel', 'Larch', 'Maple', 'Oak', 'Pine', 'Rowan', 'Willow', 'Yew'];

const backend = realBackend();
const stops: (() => void)[] = [];
let now: number;
let fixtureCount = 0;

beforeEach(() => void (now = TEST_NOW));
afterEach(() => stops.splice(0).forEach((stop) => stop()));

function reach(time: number) {
    now = time;
    phone.reach(time);
}

/** A process of the app: new in memory, with what earlier ones stored. */
function newProcess(version: Version) {
    const [http, clock] = [backend.connect(), () => now];
    const standIns = createTestServices({ clock });
    const services = { ...standIns, backend: createFootballClient(http), ...createFollowingServices(http, clock, version) };
    return { ...createAppStore(services), services };
}

async function openApp(version: Version) {
    const app = newProcess(version);
    await app.dispatch(restoreApp());
    stops.push(app.dispatch(startFollowing()));
    return app;
}

/** Signed in to a new account, with permission, and the bell of a new fixture on. */
async function followMatch(version: Version) {
    const [home, away] = TREES.map((tree) => `${tree} ${TREES[fixtureCount]}`).filter((_, index) => index !== fixtureCount);
    const credentials = { email: `fan${fixtureCount++}@example.com`, password: 'long enough' };
    const fixture = { leagueId: 'eng.1', season: '2026/27', kickoff: new Date(KICKOFF).toISOString(), home, away };
    const feed = (state: object) => backend.feed({ ...fixture, ...state });
    const [id] = await feed({ status: 'scheduled' });
    const match = matchWith({ id, home, away });

    const app = await openApp(version);
    await app.dispatch(starMatch(match));
    await app.dispatch(enterAccount('signUp', credentials));
    await app.dispatch(askPermission());
    await app.dispatch(setBell(id, true));
    await app.dispatch(exchangeWithBackend());

    const texts = [`Kick-off: ${home} vs ${away}`, `Full time: ${home} 2–1 ${away}`];
    return { app, match, feed, credentials, texts };
}

describe.each<Version>(['local', 'backend'])('the %s version', (version) => {
    it('acceptance check 10: Notifications when signed in', async () => {
        const { app, match, feed, texts } = await followMatch(version);
        // The local version has only the screen's poll to go by. The backend version needs no screen.
        const aMinutePasses = () => app.dispatch(version === 'local' ? pollLiveMatches([match]) : exchangeWithBackend());
        expect(phone.shown).toEqual([]);

        reach(KICKOFF);
        await feed(IN_PLAY);
        await aMinutePasses();
        expect(phone.shown).toEqual(texts.slice(0, 1));

        reach(KICKOFF + 2 * HOUR);
        await feed(WON);
        await aMinutePasses();
        expect(phone.shown).toEqual(texts);
        expect(app.getState().favourites[match.id].match).toMatchObject(WON);

        await newProcess(version).dispatch(catchUpInBackground());
        expect(phone.shown).toEqual(texts);
    });

    it('tells of full time when the system wakes the closed app', async () => {
        const { feed, texts } = await followMatch(version);
        stops.pop()!();
        await feed(IN_PLAY);
        await feed(WON);
        reach(KICKOFF + 3 * HOUR);

        const woken = newProcess(version);
        await woken.dispatch(catchUpInBackground());
        expect(phone.shown).toEqual(texts);
        expect(await woken.services.accounts.events()).toEqual([]);
    });
});

describe('with the backend', () => {
    it('shows a kick-off that comes early at once, and not again at the planned time', async () => {
        const { app, feed, texts } = await followMatch('backend');
        await feed(IN_PLAY);
        await app.dispatch(exchangeWithBackend());
        expect(phone.shown).toEqual(texts.slice(0, 1));
        reach(KICKOFF);
        expect(phone.shown).toHaveLength(1);
    });

    it('sends what was changed offline, also after a restart', async () => {
        const { app, match, feed } = await followMatch('backend');
        await feed(IN_PLAY);
        app.dispatch(syncChanged({ online: false }));
        await app.dispatch(changeFavourite(match.id));
        expect(phone.scheduled.size).toBe(0);
        expect(await app.services.accounts.events()).toHaveLength(1);

        const restarted = newProcess('backend');
        await restarted.dispatch(catchUpInBackground());
        expect(await restarted.services.accounts.events()).toEqual([]);
        expect(phone.shown).toEqual([]);
    });

    it('signs out offline, and ends the session once it can', async () => {
        const { app, match } = await followMatch('backend');
        const token = app.services.session.token!;
        const useOldToken = () => backend.connect().get('/notifications', { headers: { Authorization: `Bearer ${token}` } });
        expect([...keychain.values()].join()).toContain(token);
        expect(JSON.stringify([app.getState(), await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())])).not.toContain(token);

        app.dispatch(syncChanged({ online: false }));
        await app.dispatch(signOut());
        expect(phone.scheduled.size).toBe(0);
        await useOldToken();

        const restarted = newProcess('backend');
        await restarted.dispatch(catchUpInBackground());
        expect(restarted.getState()).toMatchObject({ account: { email: null }, favourites: { [match.id]: { notify: false } } });
        await expect(useOldToken()).rejects.toMatchObject({ code: 'unauthorized' });
        expect([...keychain.values()].join()).not.toContain(token);
    });

    it('notices a session that has ended, and notifies again after the next sign-in', async () => {
        const { app, credentials } = await followMatch('backend');
        await app.services.accounts.signOut(app.services.session.token!, app.services.server.address);
        await app.dispatch(exchangeWithBackend());
        expect(app.getState().account).toMatchObject({ email: null, expired: true });
        expect(phone.scheduled.size).toBe(0);

        await app.dispatch(enterAccount('signIn', credentials));
        await app.dispatch(exchangeWithBackend());
        expect(phone.scheduledTimes()).toEqual([KICKOFF]);
    });

    it('deletes the account, cancels its notifications and keeps the star', async () => {
        const { app, match, credentials } = await followMatch('backend');
        await app.dispatch(eraseAccount());
        expect(phone.scheduled.size).toBe(0);
        expect(Object.keys(app.getState().favourites)).toEqual([match.id]);
        await expect(app.dispatch(enterAccount('signIn', credentials))).rejects.toMatchObject({ code: 'wrongCredentials' });
    });
});
