import { newCriterion, withMeasure, type Criterion } from '../../filters';
import { DAY, HOUR, MINUTE } from '../../football';
import { buildIndex, type MatchSketch } from '../../testing';

const NOW = Date.parse('2027-01-06T12:00Z');
const HOME_WINS = newCriterion();

const query = (...criteria: Criterion[]) => ({ criteria, daysAhead: 3, leagueIds: [] });
const fixture = (home: string, more?: Partial<MatchSketch>): MatchSketch => ({
    id: home,
    home,
    away: 'Guests',
    kickoff: NOW + DAY,
    ...more,
});

/** A home match a week, newest first: won, drawn, lost, or of unknown score. */
function form(home: string, results: string): MatchSketch[] {
    const scores = { W: [2, 0], D: [1, 1], L: [0, 1], '?': [null, null] } as const;
    return [...results].map((result, weeks) => ({
        home,
        away: `Rival ${weeks + 1}`,
        kickoff: NOW - (weeks + 1) * 7 * DAY,
        score: scores[result as keyof typeof scores],
    }));
}

const withForms = (forms: Record<string, string>) =>
    buildIndex({ matches: Object.entries(forms).flatMap(([team, results]) => [...form(team, results), fixture(team)]) });

describe('home team, last 5 home matches, wins ≥ 3', () => {
    const index = withForms({ Strong: 'WLWDWW', Short: 'WW', Weak: 'LLLLL', Close: 'WWDLLW' });

    test('finds the fixtures whose proof lists five home matches with three wins', () => {
        expect(index.run(query(HOME_WINS), NOW)).toMatchObject({
            until: NOW + 3 * DAY,
            candidateCount: 4,
            matches: [{ id: 'Strong' }],
        });
        const [{ rows, value }] = index.proof([HOME_WINS], 'Strong', NOW)!.criteria;
        expect([value, rows.map(({ met }) => met)]).toEqual([3, [true, false, true, false, true]]);
        expect(rows[1]).toMatchObject({
            opponent: 'Rival 2',
            competition: 'Premier League',
            venue: 'home',
            goalsFor: 0,
            goalsAgainst: 1,
            value: 0,
        });
    });

    test('fails a team with two home matches, whatever the comparator', () => {
        const verdict = index.verdict([HOME_WINS, { ...HOME_WINS, comparator: 'lte' }], 'Short', NOW);
        expect(verdict!.criteria).toMatchObject(Array(2).fill({ passed: false, value: null, available: 2 }));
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
    expect(index.verdict([HOME_WINS], 'Gaps', NOW)!.criteria).toMatchObject([{ value: 3, available: 5, skipped: 5 }]);
    expect(index.verdict([HOME_WINS], 'TooMany', NOW)!.criteria).toMatchObject([{ value: null, available: 4, skipped: 6 }]);
});

test('a streak marks the match that ended it, or that it fills the window', () => {
    const index = withForms({ Ended: 'W?WDWL', Running: 'WWWWWW' });
    const streak = withMeasure(HOME_WINS, 'winStreak');
    const [ended] = index.proof([streak], 'Ended', NOW)!.criteria;
    expect(ended).toMatchObject({ value: 2, fillsWindow: false });
    expect(ended.rows.map(({ met, endedStreak }) => (endedStreak ? 'end' : met))).toEqual([true, false, true, 'end', false, false]);
    expect(index.verdict([streak], 'Running', NOW)!.criteria).toMatchObject([{ value: 5, fillsWindow: true }]);
});

test('a table measure shows the row that it was compared to', () => {
    const table = ['Top', 'Hosts', 'Guests'].map((team, above) => ({ team, played: 4, points: 10 - 3 * above, goalDiff: 0 }));
    const proof = buildIndex({ matches: [fixture('Hosts')], table }).proof(
        [withMeasure(HOME_WINS, 'tablePointsBehindLeader')],
        'Hosts',
        NOW
    );
    expect(proof!.criteria).toMatchObject([
        {
            value: 3,
            rows: [],
            table: { teamCount: 3, row: { team: 'Hosts', position: 2 }, comparedTo: { role: 'leader', row: { team: 'Top' } } },
        },
    ]);
});

test('newer fixtures that still have no result are counted', () => {
    const unplayed = [-10 * DAY, -2 * DAY, HOUR].map((offset) => ({ home: 'Hosts', away: 'Other', kickoff: NOW + offset }));
    const postponed = { home: 'Hosts', away: 'Third', kickoff: NOW - DAY, status: 'postponed' } as const;
    const index = buildIndex({ matches: [...form('Hosts', 'WWWWW'), ...unplayed, postponed, fixture('Hosts')] });
    expect(index.verdict([HOME_WINS], 'Hosts', NOW)!.unresolved).toEqual({ home: 1, away: 0 });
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
