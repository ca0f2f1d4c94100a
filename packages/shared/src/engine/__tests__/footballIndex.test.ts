import { DAY, HOUR, MINUTE } from '../../football';
import { buildIndex } from '../../testing';
import { criterionWith, fixture, form, HOME_WINS, NOW, query, withForms } from './sketches';

describe('home team, last 5 home matches, wins ≥ 3', () => {
    const index = withForms({ Strong: 'WLWDWW', Short: 'WW', Weak: 'LLLLL', Close: 'WWDLLW' });

    test('finds the fixtures whose proof lists five home matches with three wins', () => {
        expect(index.run(query(HOME_WINS), NOW)).toMatchObject({
            until: NOW + 3 * DAY,
            candidateCount: 4,
            matches: [{ id: 'Strong' }],
        });
        const [{ rows, value }] = index.proof([HOME_WINS], 'Strong', NOW)!.criteria[0].parts;
        expect([value, rows.map(({ met }) => met)]).toEqual([3, [true, false, true, false, true]]);
        expect(rows[1]).toMatchObject({
            opponent: 'Rival 2',
            match: { leagueName: 'Premier League' },
            venue: 'home',
            goalsFor: 0,
            goalsAgainst: 1,
            value: 0,
        });
    });

    test('fails a team with two home matches, whatever the comparator', () => {
        const verdict = index.verdict([HOME_WINS, { ...HOME_WINS, comparator: 'lte' }], 'Short', NOW);
        expect(verdict!.criteria).toMatchObject(
            Array(2).fill({ passed: false, value: null, parts: [{ available: 2, missing: 'tooFewMatches' }] })
        );
    });

    test('ranks the misses nearest first', () => {
        expect(index.misses(query(HOME_WINS), NOW).map(({ match }) => match.id)).toEqual(['Close', 'Weak', 'Short']);
    });

    test('passes nothing once the count is above the window', () => {
        const invalid = { ...HOME_WINS, comparator: 'lte', threshold: 6 } as const;
        expect(index.countAlone(query(HOME_WINS, invalid), NOW)).toEqual([1, null]);
        expect(index.run(query(invalid), NOW).matches).toEqual([]);
    });

    test('finds any match by id, and says which measures have data', () => {
        expect(index.findMatch('eng.1-1')).toMatchObject({ home: 'Strong', status: 'finished', homeGoals: 2 });
        expect([index.findMatch('eng.1-1', 'es.1'), index.proof([HOME_WINS], 'unknown', NOW)]).toEqual([null, null]);
        expect(index.verdict([HOME_WINS], 'eng.1-1', NOW)!.criteria[0].value).toBe(3);
        expect((['win', 'totalCorners', 'tablePoints'] as const).map((key) => index.leaguesWithData(key))).toEqual([1, 0, 0]);
    });
});

test('a match with no data gives way to an older one, within twice the window', () => {
    const index = withForms({ Gaps: 'W?????WWLLW', TooMany: 'W??????WWLW' });
    expect(index.verdict([HOME_WINS], 'Gaps', NOW)!.criteria).toMatchObject([{ value: 3, parts: [{ available: 5, skipped: 5 }] }]);
    expect(index.verdict([HOME_WINS], 'TooMany', NOW)!.criteria).toMatchObject([
        { value: null, parts: [{ available: 4, skipped: 6 }] },
    ]);
});

test('a fixture is a candidate for four hours, or through its day where the time is unknown', () => {
    const index = buildIndex({
        matches: [fixture('Dated', { kickoff: NOW, timeKnown: false }), fixture('Timed', { kickoff: NOW })],
    });
    const counts = [-3 * DAY - 1, -3 * DAY, 4 * HOUR, 4 * HOUR + 1, 12 * HOUR - MINUTE, 12 * HOUR - 1, 12 * HOUR].map(
        (offset) => index.run(query(), NOW + offset).candidateCount
    );
    expect(counts).toEqual([0, 2, 2, 1, 1, 1, 0]);
});

test.each([
    ['in the west, until its local midnight', 5 * HOUR, 17 * HOUR],
    ['in the east, until midnight UTC', -9 * HOUR, 12 * HOUR],
])('a fixture of unknown time stays a candidate %s', (_, localNoon, end) => {
    const index = buildIndex({ matches: [fixture('Dated', { kickoff: NOW + localNoon, timeKnown: false })] });
    expect([end - MINUTE, end].map((offset) => index.run(query(), NOW + offset).candidateCount)).toEqual([1, 0]);
});

test("the mean of two teams' values is rounded away from zero, also below it", () => {
    const index = buildIndex({ matches: [...form('One', 'DDL'), ...form('Two', 'DDD'), fixture('One', { away: 'Two' })] });
    const mean = criterionWith({ subject: 'mean', measureKey: 'goalDifference', venue: 'all', window: 3, aggregation: 'avg' });
    expect(index.verdict([mean], 'One', NOW)!.criteria).toMatchObject([{ value: -0.17, parts: [{ value: -0.33 }, { value: 0 }] }]);
});

test("a run's values are in step with its matches, with each team's beside the one that decides", () => {
    const index = buildIndex({
        matches: [
            ...form('One', 'WWW'),
            ...form('Two', 'WLL'),
            fixture('One', { away: 'Two' }),
            fixture('Two', { away: 'Nobody' }),
        ],
    });
    const either = criterionWith({ subject: 'either', venue: 'all', window: 3, threshold: 1 });
    const [{ values, teams }] = index.values(query(either), NOW);
    expect([values, teams!.home, teams!.away].map((column) => [...column])).toEqual([
        [3, 1],
        [3, 1],
        [1, NaN],
    ]);
    expect(['One', 'eng.1-1'].map((id) => index.isCandidate(query(either), id, NOW))).toEqual([true, false]);
});

test("a team's matches and meetings come from all its leagues", () => {
    const tie = { id: 'tie', home: 'Guests', away: 'Hosts', kickoff: NOW - 10 * DAY, score: [0, 1] } as const;
    const longAgo = {
        id: 'longAgo',
        home: 'Hosts',
        away: 'Guests',
        kickoff: NOW - 1200 * DAY,
        score: [2, 2],
        inSeason: false,
    } as const;
    const index = buildIndex(
        { id: 'eng.cup', kind: 'cup', matches: [tie] },
        { matches: [...form('Hosts', 'WL'), fixture('Hosts'), longAgo] }
    );
    const ids = (matches: { id: string }[]) => matches.map(({ id }) => id);

    expect([index.findTeam('Hosts'), index.findTeam('Nobody')]).toEqual([{ id: 'Hosts', name: 'Hosts', leagueId: 'eng.1' }, null]);
    expect(Object.values(index.teamMatches('Hosts', NOW)).map(ids)).toEqual([['eng.1-1', 'tie', 'eng.1-2'], ['Hosts']]);
    expect(Object.values(index.matchHistory('Hosts', NOW)!).map(ids)).toEqual([
        ['eng.1-1', 'tie', 'eng.1-2'],
        ['tie'],
        ['tie', 'longAgo'],
    ]);
});

test('a look-back goes in steps that report their progress, and lists its newest matches first', () => {
    const matchesOf = (id: string) =>
        Array.from({ length: 700 }, (_, hours) => ({
            home: `${id} ${hours % 5}`,
            away: 'Guests',
            kickoff: NOW - (hours + 1) * HOUR,
            score: [1, 0] as const,
        }));
    const steps = buildIndex(...['a.1', 'b.1', 'c.1', 'd.1', 'e.1', 'f.1'].map((id) => ({ id, matches: matchesOf(id) }))).lookBack(
        query(HOME_WINS),
        30,
        NOW
    );
    const progress = [];
    let step = steps.next();
    for (; !step.done; step = steps.next()) progress.push(step.value);

    expect([...new Set(progress)]).toEqual([0, 0.5]);
    expect(step.value).toMatchObject({ all: { matches: 4200 }, found: { matches: 4050, homeWin: { value: 100 }, corners: null } });
    expect(step.value.latest(7).map(({ kickoff }) => (NOW - kickoff) / HOUR)).toEqual([1, 1, 1, 1, 1, 1, 2]);
});
