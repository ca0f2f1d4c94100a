import { DAY, MAX_FAVOURITES } from '@football-filter/shared';
import { createTestApp, TEST_NOW } from '../../__tests__/support/app';
import { sharedTestDatabase } from '../../__tests__/support/database';
import { enter, FEED_TOKEN, feedMatch, FINISHED, LIVE, rowCounts } from '../../__tests__/support/followers';
import { TEST_SERVER_URL } from '../../__tests__/support/serverDatabase';
import type { Database } from '../../db/database';

const database = sharedTestDatabase();

async function followOneMatch() {
    const time = { now: TEST_NOW };
    const { app } = createTestApp({ database, feedToken: FEED_TOKEN, clock: () => time.now });
    const phone = await enter(app, 'signup');
    const matchId = await feedMatch(app);
    await phone.star(matchId).expect(204);
    const kinds = async (of = phone) => (await of.events()).map(({ kind }) => kind);
    return { app, phone, matchId, kinds, time };
}

describe('events', () => {
    it('come once for kick-off and once for full time, with the score as it now stands', async () => {
        const { app, phone, matchId, kinds } = await followOneMatch();
        await feedMatch(app, LIVE);
        await phone.acknowledge((await phone.events()).map(({ id }) => id)).expect(204);
        await feedMatch(app, { ...LIVE, status: 'halftime' });
        await feedMatch(app, { ...LIVE, minute: 50 });
        expect(await kinds()).toEqual([]);

        await feedMatch(app, FINISHED);
        await feedMatch(app, { ...FINISHED, homeGoals: 3 });
        const events = await phone.events();
        expect(events).toMatchObject([
            { kind: 'fullTime', match: { id: matchId, home: 'Alder', away: 'Birch', homeGoals: 3, awayGoals: 1 } },
        ]);

        await phone.acknowledge([events[0].id]);
        await feedMatch(app, { ...FINISHED, homeGoals: 4 });
        expect(await kinds()).toEqual([]);
    });

    it('wait until they are acknowledged, each device for itself', async () => {
        const { app, phone, kinds } = await followOneMatch();
        const tablet = await enter(app, 'signin');
        await feedMatch(app, LIVE);
        const [kickoff] = await phone.events();
        await feedMatch(app, FINISHED);
        expect(await kinds()).toEqual(['kickoff', 'fullTime']);

        await phone.acknowledge([kickoff.id]);
        expect(await kinds()).toEqual(['fullTime']);
        expect(await kinds(tablet)).toEqual(['kickoff', 'fullTime']);
    });

    it.each(['postponed', 'cancelled'])('are none for a match that is %s', async (status) => {
        const { app, kinds } = await followOneMatch();
        await feedMatch(app, LIVE);
        await feedMatch(app, { status });
        expect(await kinds()).toEqual([]);
    });

    it('are none for a result that comes days late', async () => {
        const { app, kinds, time } = await followOneMatch();
        time.now += 4 * DAY;
        await feedMatch(app, FINISHED);
        expect(await kinds()).toEqual([]);
    });

    it.each(['unstarring', 'turning the bell off'])('are taken back, and stop, after %s', async (change) => {
        const { app, phone, matchId, kinds } = await followOneMatch();
        await feedMatch(app, LIVE);
        const undo = () => (change === 'unstarring' ? phone.unstar(matchId) : phone.star(matchId, false));
        await undo().expect(204);
        await undo().expect(204);
        await feedMatch(app, FINISHED);
        expect(await kinds()).toEqual([]);
    });

    it.each(['unstars', 'turns off the bell of'])(
        'go on where a second phone %s the match, until the first does too',
        async (change) => {
            const { app, phone, matchId, kinds } = await followOneMatch();
            const undoOn = (one: typeof phone) =>
                (change === 'unstars' ? one.unstar(matchId) : one.star(matchId, false)).expect(204);
            const tablet = await enter(app, 'signin');
            await tablet.star(matchId).expect(204);
            await feedMatch(app, LIVE);
            await undoOn(tablet);
            await feedMatch(app, FINISHED);
            expect(await kinds()).toEqual(['kickoff', 'fullTime']);

            await undoOn(phone);
            expect([await kinds(), await kinds(tablet)]).toEqual([[], []]);
        }
    );

    it('can be stopped once the phone that asked for them has signed out', async () => {
        const { app, phone, matchId, kinds } = await followOneMatch();
        const tablet = await enter(app, 'signin');
        await phone.call('post', '/auth/signout').expect(204);
        await tablet.star(matchId, false).expect(204);
        await feedMatch(app, LIVE);
        expect(await kinds(tablet)).toEqual([]);
    });

    it('are stored with the change of the match, or neither is', async () => {
        const { app, kinds } = await followOneMatch();
        const failingAtCommit: Database = {
            ...database,
            transaction: (work) => database.transaction((inside) => work(inside).then(() => Promise.reject(new Error('Cut off')))),
        };
        await expect(feedMatch(createTestApp({ database: failingAtCommit, feedToken: FEED_TOKEN }).app, LIVE)).rejects.toThrow();
        expect(await kinds()).toEqual([]);

        await feedMatch(app, LIVE);
        expect(await kinds()).toEqual(['kickoff']);
    });
});

// The embedded database has one connection, so nothing there happens at the same moment.
(TEST_SERVER_URL ? it : it.skip).each(['accounts', 'sessions', 'favourites'])(
    'takes a result while a follower’s row in %s is being deleted',
    async (table) => {
        const { app } = await followOneMatch();
        const isAnyoneWaiting = async () =>
            (await database.query(`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`))
                .length > 0;

        const { feeding } = await database.transaction(async (transaction) => {
            await transaction.query(`DELETE FROM ${table}`);
            const feeding = feedMatch(app, FINISHED);
            while (!(await isAnyoneWaiting()));
            return { feeding };
        });
        await feeding;
        expect((await rowCounts(database)).match_events).toBe(0);
    }
);

it('lets no account read or change what is another’s', async () => {
    const { app, phone, matchId, kinds } = await followOneMatch();
    const stranger = await enter(app, 'signup', 'other@example.com');
    await feedMatch(app, LIVE);
    expect(await kinds(stranger)).toEqual([]);

    await stranger.acknowledge((await phone.events()).map(({ id }) => id)).expect(204);
    await stranger.star(matchId, false).expect(204);
    await stranger.unstar(matchId).expect(204);
    await feedMatch(app, FINISHED);
    expect(await kinds()).toEqual(['kickoff', 'fullTime']);
});

it('holds a limited number of favourites, which can still be changed', async () => {
    const { phone, matchId } = await followOneMatch();
    await database.query(
        `INSERT INTO favourites SELECT id, 'match-' || n, false, $1 FROM accounts, generate_series(3, $2::int) AS n`,
        [new Date(TEST_NOW), MAX_FAVOURITES]
    );
    const racing = await Promise.all([phone.star('one'), phone.star('other')]);
    expect(racing.map(({ status }) => status).sort()).toEqual([204, 413]);
    await phone.star(matchId, false).expect(204);
});

it('prunes old events and the favourites of matches long past', async () => {
    const { app, phone, time } = await followOneMatch();
    await phone.star(await feedMatch(app, { home: 'Cedar', away: 'Elm', status: 'postponed' }));
    await phone.star(await feedMatch(app, { home: 'Fir', away: 'Hazel', kickoff: '2026-05-01' }));
    await feedMatch(app, FINISHED);

    time.now += 2 * DAY;
    expect(await phone.events()).toHaveLength(1);
    time.now += 2 * DAY;
    expect(await phone.events()).toHaveLength(0);
    expect((await rowCounts(database)).favourites).toBe(3);
    time.now += 30 * DAY;
    await phone.events();
    expect((await rowCounts(database)).favourites).toBe(2);
});
