import { read, skippedLines } from './support';

const withCorners = (...rows: string[]) => read(['date,home,away,score,HC,AC', ...rows], { league: 'eng.1' });
const statusesOf = (...rows: string[]) => withCorners(...rows).matches.map(({ status }) => status);

const BARE = '2025-08-16,Leeds,Hull,0-0,,';
const OTHERS = ['2025-09-06,Hull,Leeds,1-1,4,4', '2025-09-13,Derby,Hull,2-0,5,1'];

describe('a 0-0 with no other figure, in a file of statistics', () => {
    it.each([
        ['one of its teams plays another within a day', '2025-08-17,Derby,Hull,1-0,,'],
        ['its teams play the other way round that day', '2025-08-16,Hull,Leeds,0-0,6,2'],
        ['its teams meet again at that ground, as no others do', '2025-10-01,Leeds,Hull,3-1,6,2'],
    ])('is postponed, and reported, if %s', (_evidence, row) => {
        const { matches, remarks } = withCorners(BARE, row, ...OTHERS);
        expect(matches.map(({ status }) => status)).toEqual(['postponed', 'finished', 'finished', 'finished']);
        expect(matches[0].homeGoals).toBeNull();
        expect(remarks).toMatchObject([{ line: 2, skipped: false, reason: expect.stringContaining('on line 3') }]);
    });

    it.each([
        ['nothing speaks against it', OTHERS],
        ['the other match of the day is as bare', ['2025-08-16,Derby,Hull,0-0,,', ...OTHERS]],
        ['other teams meet as often', ['2025-10-01,Leeds,Hull,3-1,6,2', '2025-10-08,Derby,Hull,0-1,3,3', ...OTHERS]],
        ['most results have no statistics', ['2025-10-01,Leeds,Hull,3-1,,', '2025-09-06,Hull,Leeds,1-1,4,4']],
    ])('is a result if %s', (_circumstance, rows) => {
        expect(new Set(statusesOf(BARE, ...rows))).toEqual(new Set(['finished']));
    });
});

it('a 0-0 on the eve of another match is a result in a file of scores alone', () => {
    const rows = ['date,home,away,score', '1957-12-25,Leeds,Hull,0-0', '1957-12-26,Hull,Leeds,2-1'];
    expect(read(rows, { league: 'eng.1' }).matches.map(({ status }) => status)).toEqual(['finished', 'finished']);
});

describe('a match with home and away swapped', () => {
    it('is the later row on the same day', () => {
        const batch = withCorners('2025-08-16,Leeds,Hull,2-4,3,5', '2025-08-16,Hull,Leeds,4-2,5,3');
        expect(batch.matches).toMatchObject([{ home: { name: 'Hull' }, homeGoals: 4 }]);
        expect(skippedLines(batch)).toEqual([2]);
    });

    it('is the return match on the next day', () => {
        expect(statusesOf('2025-08-16,Leeds,Hull,2-4,3,5', '2025-08-17,Hull,Leeds,1-0,5,3')).toEqual(['finished', 'finished']);
    });
});
