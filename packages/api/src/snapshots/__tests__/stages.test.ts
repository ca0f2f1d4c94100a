import type { Snapshot } from '@football-filter/shared';
import type { PublishedTable } from '../leagueSource';
import { build, from, match, roundRobins, teams } from './records';

const table = ({ standings }: Snapshot) => standings.map(({ position, teamId, points }) => `${position} ${teamId} ${points}`);

/** Each stage's name, and for each of its tables the group, the number of teams and the numbers of matches that they have played. */
const outline = ({ stages }: Snapshot) =>
    stages.map(({ name, tables }) => {
        const sizes = tables.map(({ group, rows }) =>
            `${group ?? ''} ${rows.length}×${[...new Set(rows.map(({ played }) => played))].join('/')}`.trim()
        );
        return [name, ...sizes];
    });

describe('a table', () => {
    it('leaves out play-offs, earlier seasons and a team that withdrew', () => {
        const snapshot = build([
            match('B 1-0 Old', { season: '2024/25', on: '2025-03-01' }),
            match('A 1-0 B'),
            match('B 1-0 Guest', { playOff: true }),
            match('A v Withdrawn', { status: 'cancelled' }),
        ]);
        expect([snapshot.league.stage, ...table(snapshot)]).toEqual([null, '1 A 3', '2 B 0']);
    });

    it('lists every team before the first result', () => {
        expect(table(build([match('B v A')]))).toEqual(['1 A 0', '2 B 0']);
    });

    it('takes deductions off, in their own season', () => {
        const deductions = [
            { season: '2025/26', teamId: 'A', points: -4 },
            { season: '2024/25', teamId: 'B', points: -9 },
        ];
        expect(table(build([match('A 1-0 B')], { deductions }))).toEqual(['1 B 0', '2 A -1']);
    });

    it('exists in a cup only for a stage that a source names', () => {
        expect(build([match('A 1-0 B')], { leagueId: 'de.cup' }).standings).toEqual([]);
        expect(table(build([match('A 1-0 B', { stage: 'League phase' })], { leagueId: 'uefa.cl' }))).toEqual(['1 A 3', '2 B 0']);
    });
});

describe('stages that follow each other', () => {
    it('start afresh, and take over shortly before they begin', () => {
        const matches = [match('A 1-0 B', { stage: 'Apertura' }), match('B v A', { stage: 'Clausura', on: '2026-01-30' })];
        const [before, after] = ['2025-12-01', '2026-01-16'].map((now) => build(matches, { now }));
        expect([before.league.stage, ...table(before)]).toEqual(['Apertura', '1 A 3', '2 B 0']);
        expect([after.league.stage, ...table(after)]).toEqual(['Clausura', '1 A 0', '2 B 0']);
        expect(outline(after)).toEqual([
            ['Apertura', '2×1'],
            ['Clausura', '2×0'],
        ]);
    });

    it('wait for the last match of the one before', () => {
        const matches = [
            match('A v B', { stage: 'Apertura', on: '2026-01-25' }),
            match('B v A', { stage: 'Clausura', on: '2026-01-30' }),
        ];
        expect(['2026-01-24', '2026-01-27'].map((now) => build(matches, { now }).league.stage)).toEqual(['Apertura', 'Clausura']);
    });

    it('never give the standings if they leave teams out, and have no table if they are a knock-out', () => {
        const snapshot = build([
            ...from('2025-08-01', roundRobins(teams(6), 1), { stage: 'First stage' }),
            ...from('2025-10-01', roundRobins(teams(3), 2), { stage: 'Second stage' }),
            match('T10 1-0 T11', { stage: 'Decider', on: '2025-12-01' }),
        ]);
        expect(outline(snapshot)).toEqual([
            ['First stage', '6×5'],
            ['Second stage', '3×4'],
        ]);
        expect(snapshot.league.stage).toBe('First stage');
    });
});

describe('groups that play side by side', () => {
    it.each(['group', 'stage'])('each have a table, where a source names the %s', (field) => {
        const matches = [match('A 1-0 B', { [field]: 'North' }), match('C 0-2 D', { [field]: 'South' })];
        expect(table(build(matches))).toEqual(['1 A 3', '2 B 0', '1 D 3', '2 C 0']);
        expect(build(matches).standings.map(({ group }) => group)).toEqual(['North', 'North', 'South', 'South']);
    });

    it('are found where their teams never meet, but not in a league’s first round', () => {
        const apart = [...roundRobins(teams(4), 1), ...roundRobins(teams(5, 'U'), 1)];
        expect(outline(build(from('2025-08-01', apart)))).toEqual([[null, 'Group 1 4×3', 'Group 2 5×4']]);
        expect(outline(build(from('2025-08-01', ['A 1-0 B', 'C 1-0 D'])))).toEqual([[null, '4×1']]);
    });

    it('are found in a league of conferences once its schedule shows them, and count the matches between them', () => {
        const [east, west] = [teams(7), teams(7, 'W')];
        const across = east.map((home, at) => `${home} 0-0 ${west[at]}`);
        const after = (times: number) =>
            outline(
                build(from('2025-08-01', [...across, ...roundRobins(east, times), ...roundRobins(west, times)]), {
                    leagueId: 'us.1',
                })
            );
        expect(after(2)).toEqual([[null, 'Group 1 7×13', 'Group 2 7×13']]);
        expect(after(1)).toEqual([[null, '14×7']]);
    });
});

describe('a league that splits', () => {
    const regular = from('2025-08-01', ['A 1-0 B', 'C 1-0 D', 'B 3-0 C', 'D 1-1 A']);
    const [top, bottom] = [
        { stage: 'Championship group', on: '2026-02-01' },
        { stage: 'Relegation group', on: '2026-02-01' },
    ];

    it('has one table, in which points carry on and nobody crosses the line', () => {
        const snapshot = build([...regular, match('B 2-0 A', top), match('D 0-5 C', bottom), match('D 1-0 Guest', bottom)]);
        expect(table(snapshot)).toEqual(['1 B 6', '2 A 4', '3 C 6', '4 D 1']);
        expect(outline(snapshot)).toEqual([
            ['Regular season', '4×2'],
            ['After the split', '4×3'],
        ]);
    });

    it('keeps the teams that play no further', () => {
        const snapshot = build([...regular, match('B 2-0 A', top)]);
        expect(table(snapshot)).toEqual(['1 B 6', '2 A 4', '3 C 3', '4 D 1']);
        expect(snapshot.stages[1].tables[0].sections).toEqual([
            { name: 'Championship group', size: 2 },
            { name: null, size: 2 },
        ]);
    });

    it('starts again where the new groups mix the old', () => {
        const groups = [match('A 1-0 B', { group: 'North' }), match('C 1-0 D', { group: 'South' })];
        expect(table(build([...groups, match('A 0-0 C', top), match('B 0-1 D', bottom)]))).toEqual([
            '1 A 1',
            '2 C 1',
            '1 D 3',
            '2 B 0',
        ]);
    });

    it('halves the points of the sections that its format says, also if a source calls them play-offs', () => {
        const later = from('2026-04-01', ['T11 1-0 T10', 'T23 0-0 T22', 'T15 9-0 T16'], { playOff: true });
        const rows = table(build([...from('2025-08-01', roundRobins(teams(16), 2)), ...later], { leagueId: 'be.1' }));
        expect([0, 1, 5, 6, 12].map((place) => rows[place])).toEqual(['1 T10 45', '2 T11 45', '6 T15 30', '7 T16 27', '13 T22 19']);
    });
});

describe('a source that names no rounds', () => {
    const splitSeason = from('2025-08-01', [
        ...roundRobins(teams(12), 3),
        ...roundRobins(teams(6), 1),
        ...roundRobins(teams(12).slice(6), 1),
    ]);
    const BOTH_STAGES = [
        ['Regular season', '12×33'],
        ['After the split', '12×38'],
    ];
    const outlineOf = (lines: string[], leagueId?: string) => outline(build(from('2025-08-01', lines), { leagueId }));

    it('splits where the format says, and counts no further meeting', () => {
        expect(outline(build([...splitSeason, match('T10 1-0 T11', { on: '2026-05-01' })], { leagueId: 'sco.1' }))).toEqual(
            BOTH_STAGES
        );
    });

    it('splits there too when another source has named a part of what follows', () => {
        const named = splitSeason.map((each, position) => (position > 220 ? { ...each, stage: 'Relegation group' } : each));
        expect(outline(build(named, { leagueId: 'sco.1' }))).toEqual(BOTH_STAGES);
    });

    it('has one table in the sample world, and in a season from before the format', () => {
        const old = splitSeason.map((each) => ({ ...each, season: '1999/00' }));
        expect(outline(build(splitSeason, { leagueId: 'sco.1', sample: true }))).toEqual([[null, '12×38']]);
        expect(outline(build(old, { leagueId: 'sco.1' }))).toEqual([[null, '12×38']]);
    });

    it('leaves out a lower division’s guests, also when they play before the last round', () => {
        const season = [...roundRobins(teams(10), 2).toSpliced(-3, 0, 'Guest 1-0 Other'), 'Guest 2-0 T19'];
        expect(outlineOf(season, 'se.1')).toEqual([['Regular season', '10×18']]);
    });

    it('leaves out play-offs with no format to go by, but not the first match of another round robin', () => {
        const season = roundRobins(teams(10), 2);
        expect(outlineOf([...season, 'T10 1-0 T13', 'T11 1-0 T12', 'T10 1-0 T11'])).toEqual([['Regular season', '10×18']]);
        expect(outlineOf([...season, 'T10 1-0 T11'])).toEqual([[null, '10×19/18']]);
    });

    it('keeps the match of a name that was misspelt in mid-season', () => {
        expect(outlineOf(roundRobins(teams(10), 2).with(0, 'T10 1-0 Typo'), 'eng.1')).toEqual([[null, '11×18/17/1']]);
    });

    it('loses no result to a fixture that was never played', () => {
        expect(outlineOf(['T10 v T11', ...roundRobins(teams(10), 2)], 'eng.1')).toEqual([[null, '10×18']]);
    });

    it('has a table for each of a season’s two tournaments, without its finals', () => {
        const tournament = [...roundRobins(teams(10), 1), 'T10 1-0 T11', 'T11 1-0 T10'];
        const snapshot = build([...from('2025-07-12', tournament), ...from('2026-01-10', tournament)], { leagueId: 'mx.1' });
        expect(outline(snapshot)).toEqual([
            ['Apertura', '10×9'],
            ['Clausura', '10×9'],
        ]);
    });
});

describe('a published table', () => {
    /** Each row is a team, its wins and defeats, and its points. */
    const published = (group: string | null, ...rows: [string, number, number, number][]): PublishedTable => ({
        season: '2025/26',
        stage: null,
        group,
        rows: rows.map(([teamId, won, lost, points], above) => {
            return {
                teamId,
                position: above + 1,
                played: won + lost,
                won,
                drawn: 0,
                lost,
                points,
                goalsFor: won,
                goalDiff: won - lost,
            };
        }),
    });
    const publishedTables = [published('East', ['B', 0, 1, 0], ['A', 1, 0, -2]), published('West', ['C', 2, 0, 6], ['D', 0, 2, 0])];
    const shownAsPublished = ({ stages }: Snapshot) => stages[0].tables.map((each) => each.published);

    it('is shown while it counts every stored result, with the teams that have no stored match', () => {
        const snapshot = build([match('A 1-0 B')], { publishedTables });
        expect(table(snapshot)).toEqual(['1 B 0', '2 A -2', '1 C 6', '2 D 0']);
        expect(shownAsPublished(snapshot)).toEqual([true, true]);
    });

    it('then gives way to a computed one, which keeps its groups and the points that it had taken, once', () => {
        const matches = [match('A 1-0 B'), match('A 1-0 C', { on: '2025-09-08' })];
        const snapshot = build(matches, { publishedTables });
        expect(table(snapshot)).toEqual(['1 A 1', '2 B 0', '1 C 6', '2 D 0']);
        expect(shownAsPublished(snapshot)).toEqual([false, true]);
        expect(build(matches, { publishedTables, deductions: [{ season: '2025/26', teamId: 'A', points: -5 }] })).toEqual(snapshot);
    });

    it('lets no later result into a past day', () => {
        const snapshot = build([match('C 1-0 D'), match('C 1-0 D', { on: '2025-09-08' })], {
            publishedTables,
            now: '2025-09-05',
            rewound: true,
        });
        expect(table(snapshot).slice(2)).toEqual(['1 C 3', '2 D 0']);
    });
});
