import type { Criterion } from '../../filters';
import { DAY, HOUR } from '../../football';
import { buildIndex, type LeagueSketch, type MatchSketch } from '../../testing';
import { criterionWith, fixture, form, HOME_WINS, NOW, withForms } from './sketches';

const proofIn = (league: LeagueSketch, criterion: Criterion, id = 'Hosts') =>
    buildIndex(league).proof([criterion], id, NOW)!.criteria[0];
const unplayed = (daysAgo: number, more?: Partial<MatchSketch>): MatchSketch => ({
    home: 'Hosts',
    away: 'Other',
    kickoff: NOW - daysAgo * DAY,
    ...more,
});

describe('a streak', () => {
    const streak = criterionWith({ measureKey: 'winStreak' });
    const partOf = (id: string, criterion = streak) =>
        withForms({ Ended: 'W?WDWL', Running: 'WWWWWW' }).proof([criterion], id, NOW)!.criteria[0].parts[0];

    test('marks the match that ended it', () => {
        expect(partOf('Ended')).toMatchObject({ value: 2, fillsWindow: false });
        expect(partOf('Ended').rows.map(({ met, endedStreak }) => (endedStreak ? 'end' : met))).toEqual([
            true,
            false,
            true,
            'end',
            false,
            false,
        ]);
    });

    test('is "5+" where it fills its window, unless that would pass for "exactly 5"', () => {
        expect(partOf('Running')).toMatchObject({ value: 5, fillsWindow: true });
        expect(partOf('Running', { ...streak, comparator: 'eq', threshold: 5 })).toMatchObject({
            value: 5,
            passed: true,
            fillsWindow: false,
        });
        expect(partOf('Running', { ...streak, scope: 'season' })).toMatchObject({ value: 6, fillsWindow: false });
    });

    test('says when it runs across a match with no result', () => {
        const matches = [...form('Hosts', 'WWWLWW'), unplayed(10), unplayed(30), unplayed(40), fixture('Hosts')];
        expect(proofIn({ matches }, streak).parts).toMatchObject([{ value: 3, unresolved: 2, unresolvedInStreak: 1 }]);
    });
});

test('fixtures with no result are counted if they are due and newer than the oldest match read', () => {
    const others = [unplayed(10), unplayed(2), unplayed(-HOUR / DAY), unplayed(1, { status: 'postponed' }), unplayed(36)];
    const index = buildIndex({ matches: [...form('Hosts', 'WWWWWW'), ...others, fixture('Hosts')] });
    const proof = index.proof([HOME_WINS, HOME_WINS], 'Hosts', NOW)!;
    expect(proof.unresolved).toBe(2);
    expect(proof.criteria[0].parts[0].unresolvedMatches.map(({ kickoff }) => (NOW - kickoff) / DAY)).toEqual([2, 10]);
});

test("two teams' averages are rounded, then joined, and each step is given", () => {
    const matches = [...form('Hosts', 'WWD'), ...form('Guests', 'WDL'), fixture('Hosts')];
    const lead = { ...criterionWith({ subject: 'awayLead', measureKey: 'points', window: 3 }), venue: 'all' } as const;
    const step = (left: string, value: number, operator: string, right: string, other: number, result: number) => ({
        left: { name: left, value },
        operator,
        right: { name: right, value: other },
        result,
    });

    expect(proofIn({ matches }, lead)).toMatchObject({
        value: -1,
        calculation: step('awayValue', 1.33, 'minus', 'homeValue', 2.33, -1),
        parts: [
            { name: 'Hosts', passed: null, calculation: step('total', 7, 'over', 'matches', 3, 2.33) },
            { name: 'Guests', passed: null, calculation: step('total', 4, 'over', 'matches', 3, 1.33) },
        ],
    });
    const share = { ...HOME_WINS, subject: 'mean', venue: 'all', window: 3, aggregation: 'share', threshold: 50 } as const;
    expect(proofIn({ matches }, share)).toMatchObject({
        passed: true,
        calculation: step('homeValue', 66.67, 'meanWith', 'awayValue', 33.33, 50),
        parts: [{ calculation: step('counted', 2, 'percentOf', 'matches', 3, 66.67) }, {}],
    });
});

test('a row has the figures behind its value as its team sees them, and how the match ended', () => {
    const tie = { home: 'Other', away: 'Hosts', kickoff: NOW - DAY, score: [1, 1], xg: [50, 175], shootOut: [3, 4] } as const;
    const [{ rows }] = proofIn(
        { matches: [tie, fixture('Hosts')] },
        criterionWith({ measureKey: 'goalsAboveXg', venue: 'all', window: 1 })
    ).parts;
    expect(rows).toMatchObject([
        {
            venue: 'away',
            value: -0.75,
            figures: [{ figure: 'xgFor', own: 1.75, opponent: 0.5 }],
            match: { ending: { shootOut: [3, 4] } },
        },
    ]);
});

test.each<[string, Partial<Criterion>, Partial<MatchSketch>]>([
    ['figureNotRecorded', { measureKey: 'totalCorners' }, {}],
    ['noReferee', { subject: 'referee' }, {}],
    ['tooFewMatches', { subject: 'referee' }, { referee: 'Oak' }],
    ['tooFewMatches', { subject: 'headToHead' }, {}],
    ['noTable', { measureKey: 'tablePoints' }, {}],
    ['invalidCriterion', { threshold: 6 }, {}],
])('a missing value gives its reason: %s', (missing, change, more) => {
    const matches = [...form('Hosts', 'WWWWW'), fixture('Hosts', more)];
    expect(proofIn({ matches }, criterionWith(change))).toMatchObject({ passed: false, value: null, parts: [{ missing }] });
});

describe('a table measure', () => {
    const row = (team: string, points: number, goalDiff = 0, group = 'North', played = 8) => ({
        team,
        played,
        points,
        goalDiff,
        group,
    });
    const table = [
        row('Top', 20),
        row('Guests', 15),
        row('Hosts', 9, -5),
        row('Last', 2),
        row('Far', 24, 0, 'South'),
        row('New', 0, 0, 'South', 0),
    ];
    const league = {
        table,
        matches: [
            { home: 'Top', away: 'Last', kickoff: NOW - 180 * DAY, score: [1, 0] as const },
            { home: 'Far', away: 'New', kickoff: NOW - 3 * DAY },
            { home: 'Top', away: 'Guests', kickoff: NOW - 170 * DAY },
            ...['Hosts', 'Far', 'New'].map((home) => fixture(home)),
        ],
    };
    const partOf = (measureKey: string, id?: string) => proofIn(league, criterionWith({ measureKey }), id).parts[0];

    test.each([
        ['tablePosition', 3, undefined],
        ['tablePositionFromBottom', 2, 'teamCount 4 minus teamsAbove 2'],
        ['tablePlayed', 8, undefined],
        ['tablePoints', 9, undefined],
        ['tablePointsPerMatch', 1.13, 'points 9 over played 8'],
        ['tableGoalDifference', -5, undefined],
        ['tableGoalDeficit', 5, undefined],
        ['tableGoalDifferencePerMatch', -0.63, 'goalDiff -5 over played 8'],
        ['tablePointsBehindLeader', 11, 'leaderPoints 20 minus points 9'],
        ['tablePointsAboveLast', 7, 'points 9 minus lastPoints 2'],
        ['tablePlacesAboveOpponent', -1, 'opponentPosition 2 minus position 3'],
        ['tablePointsGapToOpponent', 6, 'opponentPoints 15 minus points 9'],
    ])("%s is %d in the team's own group", (measureKey, value, working) => {
        const { calculation: step, value: found } = partOf(measureKey);
        const worded = step
            ? `${step.left.name} ${step.left.value} ${step.operator} ${step.right.name} ${step.right.value}`
            : undefined;
        expect([found, worded]).toEqual([value, working]);
    });

    test('shows the row that it was compared to, the date of its latest result and the results that it lacks', () => {
        expect(partOf('tablePointsBehindLeader')).toMatchObject({
            rows: [],
            unresolved: 1,
            table: {
                group: 'North',
                teamCount: 4,
                latestResult: NOW - 180 * DAY,
                row: { team: 'Hosts' },
                comparedTo: { role: 'leader', row: { team: 'Top' } },
            },
        });
    });

    test('has no value across groups, or before the first match', () => {
        expect([partOf('tablePlacesAboveOpponent', 'Far').missing, partOf('tablePoints', 'New').missing]).toEqual([
            'notInSameTable',
            'notPlayedYet',
        ]);
        expect(partOf('tablePlayed', 'New').value).toBe(0);
    });
});
