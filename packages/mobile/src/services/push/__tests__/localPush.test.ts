import { DAY, HOUR, MINUTE, type MatchSummary } from '@football-filter/shared';
import fc from 'fast-check';
import { phone } from '@/__tests__/support/fakeNotifications';
import { IN_PLAY, matchWith, WON } from '@/__tests__/support/matches';
import { createTestServices, TEST_NOW } from '@/__tests__/support/testServices';
import { i18n } from '@/i18n';
import { favouriteStorage } from '@/services/following/favouriteStorage';
import type { PushService } from '../pushService';

const KICKOFF = matchWith().kickoff;
const [KICKOFF_TEXT, FULL_TIME_TEXT] = ['Kick-off: Alder vs Birch', 'Full time: Alder 2–1 Birch'];

let now: number;
let push: PushService;

beforeEach(async () => {
    now = TEST_NOW;
    phone.permission = 'granted';
    const services = createTestServices({ clock: () => now });
    await services.session.begin('token', 'fan@example.com');
    push = services.push;
});
afterEach(() => i18n.changeLanguage('en'));

const store = (changes: Partial<MatchSummary>) =>
    favouriteStorage.write({ match: matchWith(changes), starredAt: now, notify: true });
const learn = (changes: Partial<MatchSummary> = {}) => store(changes).then(() => push.deliver());

function reach(time: number) {
    now = time;
    phone.reach(time);
}

it('announces a match in Expo Go too', async () => {
    phone.inExpoGo = true;
    await push.registerDevice();
    await learn();
    reach(KICKOFF);
    await learn(WON);
    expect(phone.shown).toEqual([KICKOFF_TEXT, FULL_TIME_TEXT]);
});

it('moves the notification with the kick-off', async () => {
    await learn();
    await learn({ kickoff: KICKOFF + 2 * HOUR });
    expect(phone.scheduledTimes()).toEqual([KICKOFF + 2 * HOUR]);
});

it.each([{ status: 'postponed' }, { status: 'cancelled' }, { timeKnown: false }] as const)('has none for %j', async (change) => {
    await learn();
    await learn(change);
    reach(KICKOFF);
    expect(phone.shown).toEqual([]);
});

it('announces a rearranged match anew, but not one that is running late', async () => {
    await learn();
    reach(KICKOFF);
    await learn({ kickoff: KICKOFF + 15 * MINUTE });
    expect(phone.scheduledTimes()).toEqual([]);
    await learn({ kickoff: KICKOFF + DAY });
    expect(phone.scheduledTimes()).toEqual([KICKOFF + DAY]);
});

it('takes back a kick-off that the system is an hour late with', async () => {
    await learn();
    now = KICKOFF + HOUR;
    await learn();
    reach(now);
    expect(phone.shown).toEqual([]);
});

it('announces no kick-off of a match that has been “live” for a day', async () => {
    await learn({ ...IN_PLAY, kickoff: now - DAY });
    expect(phone.shown).toEqual([]);
});

it('tells how a match ended after extra time', async () => {
    await learn({ ...WON, homeGoals: 1, ending: { extraTime: [2, 1], shootOut: null } });
    expect(phone.shown).toEqual([`${FULL_TIME_TEXT} (aet)`]);
});

it('shows a kick-off itself, and once, where the system is late with it', async () => {
    await learn();
    now = KICKOFF + MINUTE;
    await learn();
    expect(phone.shown).toEqual([KICKOFF_TEXT]);
    await learn(IN_PLAY);
    reach(KICKOFF + 2 * MINUTE);
    expect(phone.shown).toEqual([KICKOFF_TEXT]);
});

it('tells only of full time where the bell is turned on during the match', async () => {
    await store(IN_PLAY);
    await push.setNotify(matchWith().id, true);
    await learn(IN_PLAY);
    await learn(WON);
    expect(phone.shown).toEqual([FULL_TIME_TEXT]);
});

it('leaves out a score that is not known, and a result that is days old', async () => {
    await learn({ status: 'finished' });
    await learn({ ...WON, id: 'old', kickoff: now - 4 * DAY });
    expect(phone.shown).toEqual(['Full time: Alder vs Birch']);
});

it('gives iOS’s 64 places to the soonest matches, and moves the rest up', async () => {
    const times = Array.from({ length: 70 }, (_, index) => KICKOFF + index * MINUTE);
    for (const kickoff of [...times].reverse()) await store({ id: `at-${kickoff}`, kickoff });
    await push.deliver();
    expect(phone.scheduledTimes()).toEqual(times.slice(0, 64));

    reach(times[9]);
    await push.deliver();
    expect(phone.scheduledTimes()).toEqual(times.slice(10));
});

it('schedules again what the system has lost, in the language of the moment', async () => {
    await learn();
    phone.scheduled.clear();
    await push.deliver();
    await i18n.changeLanguage('de');
    await push.deliver();
    reach(KICKOFF);
    expect(phone.shown).toEqual(['Anpfiff: Alder – Birch']);
});

it('shows each notification once, whatever the order of updates and however calls overlap', async () => {
    const steps = fc.array(fc.constantFrom('wait', 'scheduled', 'live', 'finished', 'postponed'), { maxLength: 10 });
    const states = { scheduled: {}, live: IN_PLAY, finished: WON, postponed: { status: 'postponed' } } as const;
    let run = 0;
    await fc.assert(
        fc.asyncProperty(steps, async (order) => {
            const id = `match-${run++}`;
            phone.shown = [];
            now = TEST_NOW;
            for (const step of order) {
                if (step === 'wait') reach(now + 40 * MINUTE);
                else await Promise.all([learn({ id, ...states[step] }), push.deliver(), push.collect()]);
            }
            await favouriteStorage.remove(id);
            await push.setNotify(id, false);

            expect(new Set(phone.shown).size).toBe(phone.shown.length);
            expect(phone.shown.includes(FULL_TIME_TEXT)).toBe(order.includes('finished'));
            if (order.includes('live')) expect(phone.shown).toContain(KICKOFF_TEXT);
            expect(phone.scheduled.size).toBe(0);
        }),
        { seed: 6, numRuns: 200 }
    );
});
