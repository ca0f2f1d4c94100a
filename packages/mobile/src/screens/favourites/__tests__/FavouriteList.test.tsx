import { DAY, HOUR, MINUTE, type MatchSummary } from '@football-filter/shared';
import { buildSnapshot } from '@football-filter/shared/src/testing';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, Linking, type AppStateStatus } from 'react-native';
import { phone } from '@/__tests__/support/fakeNotifications';
import { IN_PLAY, matchWith, WON } from '@/__tests__/support/matches';
import { renderApp } from '@/__tests__/support/renderApp';
import { createTestServices, TEST_NOW } from '@/__tests__/support/testServices';
import { favouriteStorage } from '@/services/following/favouriteStorage';
import { BackendFailure } from '@/services/http';

const BELL = 'Notify me about Alder vs Birch';

const pass = (time: number) => act(() => jest.advanceTimersByTimeAsync(time));
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

async function openWith(matches: MatchSummary[], url = '/starred') {
    for (const match of matches) await favouriteStorage.write({ match, starredAt: TEST_NOW, notify: false });
    const services = createTestServices({ snapshots: [buildSnapshot()] });
    services.backend.liveStates = matches;
    const signIn = jest.spyOn(services.accounts, 'signIn').mockResolvedValue('token');
    jest.spyOn(services.accounts, 'putFavourite').mockResolvedValue();
    await renderApp(url, services);
    await pass(0);
    return { ...services, signIn };
}

async function signInAs(email: string, password = 'long enough') {
    await fireEvent.changeText(screen.getByLabelText('E-mail'), email);
    await fireEvent.changeText(screen.getByLabelText('Password'), password);
    await press('Sign in');
}

it('puts each favourite in its section, and labels those that are out of the ordinary', async () => {
    const named = (home: string, changes: Partial<MatchSummary>) => matchWith({ id: home, home, ...changes });
    await openWith([
        named('Won', WON),
        named('Called off', { status: 'cancelled', kickoff: TEST_NOW - DAY }),
        named('Put off', { status: 'postponed', kickoff: TEST_NOW + DAY }),
        named('Next', {}),
        named('Overdue', { kickoff: TEST_NOW - 5 * HOUR }),
        named('Playing', { ...IN_PLAY, status: 'halftime' }),
    ]);
    const expected = 'Live|Playing|Upcoming|Overdue|Awaiting result|Next|Put off|Postponed|Finished|Won|Called off|Cancelled';
    const texts = screen.getAllByText(new RegExp(`^(${expected})$`)).map(({ props }) => [props.children].flat().join(''));
    expect(texts).toEqual(expected.split('|'));
});

it('unstars without a swipe, and can undo it', async () => {
    await openWith([matchWith(WON)]);
    await press('Unstar Alder vs Birch');
    expect(screen.getByText('Star a match to follow it.')).toBeTruthy();
    await press('Undo');
    expect(await favouriteStorage.readAll()).toMatchObject([{ match: WON }]);
});

it('asks about every favourite each minute, and only while it is in front and online', async () => {
    const listeners = new Set<(state: AppStateStatus) => void>();
    jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    });
    const moveApp = (state: AppStateStatus) =>
        act(async () => {
            AppState.currentState = state;
            [...listeners].forEach((listener) => listener(state));
        });
    const { backend, network } = await openWith([matchWith({ ...IN_PLAY, kickoff: TEST_NOW }), matchWith({ id: 'later' })]);
    async function callsInAMinute() {
        backend.calls.length = 0;
        await pass(MINUTE);
        return backend.calls.filter((call) => call.startsWith('live'));
    }

    expect(screen.getByText('12′')).toBeTruthy();
    backend.liveStates[0] = { ...backend.liveStates[0], minute: 13 };
    expect(await callsInAMinute()).toEqual(['live alder-birch,later']);
    expect(screen.getByText('13′')).toBeTruthy();

    await act(async () => network.setOnline(false));
    expect(screen.queryByText('13′')).toBeNull();
    expect(await callsInAMinute()).toEqual([]);
    await act(async () => network.setOnline(true));

    await moveApp('background');
    expect(await callsInAMinute()).toEqual([]);
    await moveApp('active');
    expect(await callsInAMinute()).toHaveLength(1);

    await act(async () => router.push('/profile'));
    expect(await callsInAMinute()).toEqual([]);
});

it('says “Awaiting result”, and no minute, of a live match whose updates stopped hours ago', async () => {
    await openWith([matchWith({ ...IN_PLAY, kickoff: TEST_NOW - 2 * DAY })]);
    expect(screen.getByText('Awaiting result')).toBeTruthy();
    expect(screen.queryByText(/^(12′|Live)$/)).toBeNull();
});

it('shows a change to a match that is a week away, while it is left open', async () => {
    const later = matchWith({ kickoff: TEST_NOW + 7 * DAY });
    const { backend } = await openWith([later]);
    backend.liveStates = [{ ...later, status: 'postponed' }];
    await pass(MINUTE);
    expect(screen.getByText('Postponed')).toBeTruthy();
});

it('hides the minute, and says why, while the backend does not answer', async () => {
    const { backend } = await openWith([matchWith({ ...IN_PLAY, kickoff: TEST_NOW })]);
    const notice = /^Live scores are not coming through/;
    backend.failure = new BackendFailure('refused', 'unavailable');
    await pass(MINUTE);
    expect(screen.queryByText('12′')).toBeNull();
    expect(screen.getByText(notice)).toBeTruthy();

    backend.failure = null;
    await pass(MINUTE);
    expect(screen.getByText('12′')).toBeTruthy();
    expect(screen.queryByText(notice)).toBeNull();
});

describe('the bell', () => {
    it('leaves the user where they went during a slow sign-in', async () => {
        const { signIn } = await openWith([matchWith()]);
        signIn.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 5000, 'token')));
        await press(BELL);
        await press('Sign in');
        await signInAs('fan@example.com');
        await act(async () => router.dismissTo('/settings'));
        await pass(5000);
        expect(screen).toHavePathname('/settings');
        expect(phone.scheduledTimes()).toEqual([matchWith().kickoff]);
    });

    async function tapBellAndSignIn() {
        await openWith([matchWith()]);
        await press(BELL);
        await press('Sign in');
        await signInAs('fan@example.com');
        await pass(0);
    }

    it('leads through signing in and the system’s prompt to a scheduled notification', async () => {
        await tapBellAndSignIn();
        expect(screen).toHavePathname('/starred');
        expect(phone.scheduledTimes()).toEqual([matchWith().kickoff]);
        await press('Stop notifying me about Alder vs Birch');
        expect(phone.scheduledTimes()).toEqual([]);
    });

    it('points to the system’s settings once permission is refused', async () => {
        phone.answer = 'denied';
        await tapBellAndSignIn();
        expect(screen.getByText('Notifications are blocked for this app.')).toBeTruthy();
        const [note, bell] = screen.getAllByRole('button', { name: 'Enable in system settings' });
        await fireEvent.press(note);
        await fireEvent.press(bell);
        await press('Open settings');
        expect(Linking.openSettings).toHaveBeenCalledTimes(2);
        expect(phone.scheduledTimes()).toEqual([]);
    });

    it('says why no notifications come where the session was lost while the app was closed', async () => {
        await favouriteStorage.write({ match: matchWith(), starredAt: TEST_NOW, notify: true });
        await openWith([]);
        expect(screen.getByText(/Your session has ended/)).toBeTruthy();
        await press('Sign in');
        await signInAs('fan@example.com');
        await press('Sign out');
        expect(screen.queryByText(/Your session has ended/, { includeHiddenElements: true })).toBeNull();
    });
});

it('says what is wrong with a sign-in, and keeps what was typed', async () => {
    const { signIn } = await openWith([], '/profile');
    await signInAs('fan', 'short');
    expect(screen.getByText(/Enter an e-mail address/)).toBeTruthy();
    expect(screen.getByText('A password has at least 8 characters.')).toBeTruthy();
    expect(signIn).not.toHaveBeenCalled();

    for (const [failure, message] of [
        [new BackendFailure('timeout'), /took too long.*Try again/],
        [new BackendFailure('unreachable'), /cannot be reached/],
        [new BackendFailure('refused', 'wrongCredentials'), /password is wrong/],
        [new BackendFailure('refused', 'unavailable'), /could not do that/],
    ] as const) {
        signIn.mockRejectedValueOnce(failure);
        await signInAs(' Fan@Example.com');
        expect(screen.getByText(message)).toBeTruthy();
    }
    await press('Sign in');
    expect(screen.getByText('fan@example.com')).toBeTruthy();
});
