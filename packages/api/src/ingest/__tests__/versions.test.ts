import { nextVersion } from '../sources/versions';
import { batch, lineOf, match } from './support';

/** Rows are written `08-16 A v B 1-0`, in 2025 unless they give a year. */
const dated = (row: string) => (/^\d{4}/.test(row) ? row : `2025-${row}`);

function afterVersions(...versions: string[][]): string[] {
    const [first, ...later] = versions.map((rows) => batch('csv', rows.map(dated)));
    const { matches } = later.reduce((older, newer) => ({ ...newer, ...nextVersion(older, newer).records }), first);
    return matches.map((each) => lineOf(each, each.home.name, each.away.name)).sort();
}

const WEEK_1 = ['08-02 A v B 1-0', '08-02 C v D 2-2'];
const WEEK_2 = ['08-09 B v C 0-1', '08-09 D v A 3-1'];
const WEEK_3 = ['08-16 A v C 2-0', '08-16 B v D 1-1'];
const ALL = [...WEEK_1, ...WEEK_2, ...WEEK_3];
const unplayed = (row: string) => row.replace(/ \d+-\d+$/, '');

describe('a correction takes effect', () => {
    it.each([
        ['a score', ALL.with(2, '08-09 B v C 5-1')],
        ['a date in the middle', ALL.with(2, '08-12 B v C 0-1')],
        ['the first date', ALL.with(0, '08-05 A v B 1-0')],
        ['the last date, to a later one', ALL.with(5, '08-30 B v D 1-1')],
        ['a year', ALL.with(0, '2026-08-02 A v B 1-0')],
        ['home and away in the last row', ALL.with(5, '08-16 D v B 1-1')],
        ['a name in the first row', ALL.with(0, '08-02 A v Bee 1-0')],
        ['a row that is deleted', ALL.toSpliced(2, 1)],
        ['half of the rows, deleted', [WEEK_1[0], WEEK_1[1], WEEK_3[1]]],
        ['a score that is taken out', ALL.with(2, unplayed(ALL[2]))],
    ])('%s', (_, corrected) => expect(afterVersions(ALL, corrected)).toEqual(corrected.map(dated).sort()));

    it('a score that was typed on the wrong row', () => {
        const corrected = [...WEEK_1, '08-09 B v C', '08-09 D v A 3-1'];
        expect(afterVersions([...WEEK_1, '08-09 B v C 3-1', '08-09 D v A'], corrected)).toEqual(corrected.map(dated));
    });

    it('the league', () => {
        const rows = ALL.map(dated);
        const { records } = nextVersion(
            batch(
                'csv',
                rows.map((row) => match(row, { leagueId: 'eng.2' }))
            ),
            batch('csv', rows)
        );
        expect(records.matches.map(({ leagueId }) => leagueId)).toEqual(rows.map(() => 'eng.1'));
    });
});

describe('nothing is lost to', () => {
    it.each([
        ['a file for each week', [WEEK_1, WEEK_2, WEEK_3]],
        ['a window of three rows', [ALL.slice(0, 3), ALL.slice(1, 4), ALL.slice(3)]],
        ['a version that repeats under half of its days’ rows', [ALL, [WEEK_1[0], WEEK_3[1]]]],
        ['an older copy', [ALL, [...WEEK_1, ...WEEK_2, ...WEEK_3.map(unplayed)]]],
        ['a copy from the middle of the last day', [ALL, ALL.with(4, unplayed(ALL[4]))]],
        ['a copy from before a match was moved', [ALL, [...WEEK_1, '08-09 A v C']]],
        ['a download that stops in the middle of a day', [ALL, ALL.slice(0, 3)]],
        ['one that stops in the middle of a name', [ALL, [...WEEK_1, '08-09 B v Ce']]],
        ['one whose newest rows come first', [ALL.toReversed(), ALL.toReversed().slice(0, 3)]],
        [
            'one whose rows are not in order of date',
            [
                [...WEEK_1, WEEK_3[0], ...WEEK_2, WEEK_3[1]],
                [...WEEK_1, WEEK_3[0], WEEK_2[0]],
            ],
        ],
    ])('%s', (_, versions) => expect(afterVersions(...versions)).toEqual(ALL.map(dated)));

    it.each(['2026', '2024'])('the season of %s under the same name, although it has one of the same scores', (year) => {
        const other = [`${year}-08-03 A v B 1-0`, `${year}-08-03 C v D 0-1`];
        expect(afterVersions(ALL, other)).toEqual([...ALL.map(dated), ...other].sort());
    });

    it('a download that stops in the middle of a row’s figures', () => {
        const whole = ALL.with(2, `${ALL[2]} (0-1)`);
        expect(afterVersions(whole, ALL.slice(0, 3))).toEqual(whole.map(dated));
    });

    it('the next meeting of teams whose result has just left a rolling window', () => {
        expect(afterVersions(ALL, [...ALL.slice(1), '12-06 A v B'])).toEqual([...ALL, '12-06 A v B'].map(dated));
    });

    it('a second meeting with the same score in a rolling window', () => {
        const again = '12-06 A v B 1-0';
        expect(afterVersions(ALL, [...WEEK_3, again])).toEqual([...ALL, again].map(dated));
    });
});

it('moves a fixture that a rolling list gives a new date', () => {
    expect(afterVersions(['08-16 A v B', '08-16 C v D'], ['08-23 B v C', '08-26 A v B'])).toEqual(
        ['08-16 C v D', '08-23 B v C', '08-26 A v B'].map(dated)
    );
});

it('replaces a list of players that is corrected, and adds to one that is cut off', () => {
    const squad = (...names: string[]) => {
        const player = { line: 1, leagueId: 'eng.1', season: '2025/26', team: { name: 'A' }, goals: 1, assists: 0, yellowCards: 0 };
        return batch('csv', [], { players: names.map((name) => ({ ...player, name })) });
    };
    const namesAfter = (...names: string[]) =>
        nextVersion(squad('Ann', 'Bo', 'Cy'), squad(...names))
            .records.players.map(({ name }) => name)
            .sort();
    expect(namesAfter('Anne', 'Bo', 'Cy')).toEqual(['Anne', 'Bo', 'Cy']);
    expect(namesAfter('Ann')).toEqual(['Ann', 'Bo', 'Cy']);
});
