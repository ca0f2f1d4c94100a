import fc from 'fast-check';
import { UnreadableFile } from '..';
import { dateOf, goalsOf, read, skippedLines, timeOf } from './support';

const SEASON = [
    '= Spain Primera División 2025/26',
    '# Matches 6',
    '▪ Matchday 1',
    '  Sat Aug 16 2025',
    '    19:00  Girona FC      v Rayo Vallecano  1-3 (0-3)',
    '           1. FC Ourense  v Getafe CF       0-0   # no half-time',
    "             (Soler 45+1')",
    '  Sun Aug/17',
    '           Real Betis  2-1 (1-1)  Elche CF  @ Sevilla',
    '» 2. Round',
    '[Sat Jan/10]',
    '    21.00  Elche CF       v Girona FC       [postponed]',
    'Playoffs, Final',
    '  06.06.',
    '           Getafe CF      v Real Betis',
    '           N.N.           v N.N.',
];

const under = (title: string, ...lines: string[]) => read([`= ${title}`, ...lines]);
const oneMatch = (line: string) => under('DFB Pokal 2025/26', 'Sat Aug 16', line, 'Sun Aug 17', 'Ulm v Jena');

describe('Football.TXT', () => {
    it('follows rounds, dates and times down the file', () => {
        const batch = read(SEASON);
        expect(batch.kind).toBe('openfootball');
        expect(
            batch.matches.map((match) => [
                match.line,
                match.home.name,
                match.away.name,
                timeOf(match),
                match.timeKnown,
                match.status,
            ])
        ).toEqual([
            [5, 'Girona FC', 'Rayo Vallecano', '2025-08-16T17:00', true, 'finished'],
            [6, '1. FC Ourense', 'Getafe CF', '2025-08-16T17:00', true, 'finished'],
            [9, 'Real Betis', 'Elche CF', '2025-08-17T10:00', false, 'finished'],
            [12, 'Elche CF', 'Girona FC', '2026-01-10T20:00', true, 'postponed'],
            [15, 'Getafe CF', 'Real Betis', '2026-06-06T10:00', false, 'scheduled'],
        ]);
        expect(batch.matches.map(({ playOff }) => playOff)).toEqual([false, false, false, false, true]);
        expect(batch.matches[0]).toMatchObject({ leagueId: 'es.1', season: '2025/26' });
        expect(batch.remarks).toEqual([{ line: 16, reason: '"N.N." stands for a team that is not known yet', skipped: true }]);
    });

    it.each([
        ['2-1 (1-0)', 'finished', [2, 1, 1, 0]],
        ['3-1 a.e.t. (1-1, 1-0)', 'finished', [1, 1, 1, 0]],
        ['4-5 pen. 4-4 a.e.t. (3-3, 2-0)', 'finished', [3, 3, 2, 0]],
        ['4-3 pen. (2-1, 0-1)', 'finished', [2, 1, 0, 1]],
        ['1-0 a.e.t. (0-0)', 'finished', [0, 0, null, null]],
        ['2-1 a.e.t.', 'finished', [null, null, null, null]],
        ['4-5 pen.', 'finished', [null, null, null, null]],
        ['3-0 (0-1) [awarded 3-0; abandoned at 0-1]', 'finished', [3, 0, null, null]],
        ['1-0 [abandoned]', 'cancelled', [null, null, null, null]],
        ['postponed', 'postponed', [null, null, null, null]],
        ['1-0 [under protest]', 'scheduled', [null, null, null, null]],
    ])('reads %s', (result, status, goals) => {
        const [match] = oneMatch(`Schalke 04 v Hannover 96  ${result}`).matches;
        expect([match.away.name, match.status, goalsOf(match)]).toEqual(['Hannover 96', status, goals]);
    });

    it.each(['Ulm v Jena 2-', 'Ulm v Jena 2-1 (1-', 'Ulm v Jena [canc', 'Ulm 20:00 Jena', 'Ulm v Jena v Aue', 'Ulm v Jena 200-1'])(
        'skips "%s" and makes no team or score of it',
        (line) => {
            const batch = oneMatch(line);
            expect([batch.matches.map(({ line }) => line), skippedLines(batch)]).toEqual([[5], [3]]);
        }
    );

    it('takes the country off a team in an international cup', () => {
        const [match] = under('Copa Libertadores 2025', 'Tue Feb/4', '21.30 Nacional (PAR) v Nacional (URU) 1-1').matches;
        expect([match.home, match.away]).toEqual([
            { name: 'Nacional', countryCode: 'PY' },
            { name: 'Nacional', countryCode: 'UY' },
        ]);
    });

    it('puts July 2020 in 2019/20, by the weekday or by the date above', () => {
        const datesOf = (...dates: string[]) =>
            under('English Premier League 2019/20', ...dates.flatMap((date) => [date, 'Leeds v Hull'])).matches.map(dateOf);
        expect(datesOf('Sun Jul 26', 'Sat Aug 10', 'Sat Feb 29')).toEqual(['2020-07-26', '2019-08-10', '2020-02-29']);
        expect(datesOf('10.08.', '28.06.', '26.07.')).toEqual(['2019-08-10', '2020-06-28', '2020-07-26']);
    });

    it('reads a date on the line of its match', () => {
        const { matches } = under('Italian Serie A 2025/26', 'Sat Aug 23 18:30 Como v Pisa 2-0', '24.08. Bari v Lecce');
        expect(matches.map((match) => [timeOf(match), match.home.name])).toEqual([
            ['2025-08-23T16:30', 'Como'],
            ['2025-08-24T10:00', 'Bari'],
        ]);
    });

    it.each(['Sun Axg 17', 'Mon Feb 30', 'Sun Aug 17 at 15:00'])('gives the matches under "%s" no other date', (date) => {
        const batch = under('English Premier League 2025/26', 'Sat Aug 16', 'Leeds v Hull', date, 'Luton v Derby');
        expect(skippedLines(batch)).toEqual([4, 5]);
    });

    it("takes league and season from the file's name where there is no title", () => {
        const lines = ['Sat Aug 17', 'Alpha v Beta 1-0'];
        expect(read(lines, { path: 'albania/2024-25_al1.txt' }).matches).toMatchObject([{ leagueId: 'al.1', season: '2024/25' }]);
        expect(read(lines, { path: 'england/2024-25/2-championship.txt' }).matches).toMatchObject([
            { leagueId: 'eng.2', season: '2024/25' },
        ]);
        expect(() => read(lines, { league: 'al.1' })).toThrow('line 1: the date has no year');
    });
});

describe('damaged Football.TXT', () => {
    const piece = fc.oneof(
        fc.constantFrom(
            ' v ',
            '2-1',
            '(',
            ')',
            '[',
            ']',
            'pen.',
            'a.e.t.',
            '= ',
            '▪',
            '#',
            '\n',
            '\t',
            '99:99',
            'Feb 30',
            '0000',
            '@'
        ),
        fc.string({ unit: 'grapheme', maxLength: 5 })
    );
    const edits = fc.array(fc.record({ at: fc.nat(2000), removed: fc.nat(12), inserted: piece }), { maxLength: 8 });

    it('is read into sound records, or refused', () => {
        let readCount = 0;
        fc.assert(
            fc.property(edits, (changes) => {
                const text = changes.reduce((current, { at, removed, inserted }) => {
                    const start = at % current.length;
                    return current.slice(0, start) + inserted + current.slice(start + removed);
                }, SEASON.join('\n'));
                try {
                    const batch = read(text, { league: 'es.1' });
                    readCount += 1;
                    for (const match of batch.matches) {
                        expect(match.season).toMatch(/^\d{4}(\/\d\d)?$/);
                        expect(Number.isInteger(match.kickoff)).toBe(true);
                        expect(goalsOf(match).every((goals) => goals === null || (goals >= 0 && goals <= 127))).toBe(true);
                        expect(skippedLines(batch)).not.toContain(match.line);
                    }
                } catch (error) {
                    if (!(error instanceof UnreadableFile)) throw error;
                }
            }),
            { seed: 3, numRuns: 2000 }
        );
        expect(readCount).toBeGreaterThan(1500);
    });

    it.each(['1-1 ', '(1', 'a v ', '1 ', '[', 'pen. ', '1-1 (', ' \t'])('gets past a line that repeats "%s"', (part) => {
        for (const length of [390, 2_000_000]) {
            const batch = oneMatch(`Ulm ${part.repeat(length / part.length)}x1`);
            expect(batch.matches.at(-1)).toMatchObject({ line: 5 });
        }
    });
});

describe('a list typed by hand', () => {
    const typed = (line: string) => read(['= Cymru Premier 2026/27', 'Sat Oct 17 2026', line]).matches[0];

    it.each([
        ['15:00 Alder vs Birch 2 - 1', '14:00'],
        ['3pm Alder v Birch 2-1', '14:00'],
        ['7.45 PM Alder VS. Birch 2–1', '18:45'],
        ['12:30pm Alder 2 - 1 Birch', '11:30'],
    ])('reads %s', (line, time) => {
        expect(typed(line)).toMatchObject({ home: { name: 'Alder' }, away: { name: 'Birch' }, homeGoals: 2, awayGoals: 1 });
        expect(timeOf(typed(line))).toBe(`2026-10-17T${time}`);
    });

    it.each(['Alder (4) 1-1 (3) Birch', 'Alder v Birch 1-1 (4-3 pens)', 'Alder v Birch 1-1 aet, 4-3 pens'])(
        'reads the shoot-out of %s',
        (line) => {
            expect(typed(line)).toMatchObject({
                home: { name: 'Alder' },
                away: { name: 'Birch' },
                homeGoalsAET: 1,
                homeShootOut: 4,
                awayShootOut: 3,
            });
        }
    );

    it('does not take the numbers of two names for a score', () => {
        expect(typed('Schalke 04 - 1. FC Köln')).toMatchObject({ home: { name: 'Schalke 04' }, status: 'scheduled' });
    });
});
