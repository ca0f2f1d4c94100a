import { DAY, NO_FIGURES } from '@football-filter/shared';
import fc from 'fast-check';
import { readBatch } from '..';
import { findLeague, leagueFor } from '../../catalogue';
import { goalsOf, NOW, read, skippedLines, timeOf } from './support';

const MAIN = [
    'Div,Date,Time,HomeTeam,AwayTeam,FTHG,FTAG,HTHG,HTAG,Referee,HC,AC,HY,AY,HR,AR,B365H',
    'D1,22/08/2025,19:30,Köln,Mainz,3,1,2,0,A Weber,0,6,1,2,0,1,1.85',
    'D1,23/08/2025,14:30,Bochum,Ulm,0,2,0,1,B Braun,,,,,,,',
];

const own = (columns: string, ...rows: string[]) =>
    read([`league,date,home,away,${columns}`, ...rows.map((row) => `eng.1,2025-08-16,Leeds,Hull,${row}`)]);

describe('football-data.co.uk', () => {
    it('reads every figure, in UK time, and no odds', () => {
        const batch = read(MAIN);
        expect(batch).toMatchObject({ kind: 'football-data.co.uk', remarks: [], columnsPassedOver: ['B365H'] });
        expect(batch.matches[0]).toEqual({
            ...NO_FIGURES,
            line: 2,
            leagueId: 'de.1',
            season: '2025/26',
            stage: null,
            playOff: false,
            kickoff: Date.parse('2025-08-22T18:30Z'),
            timeKnown: true,
            home: { name: 'Köln' },
            away: { name: 'Mainz' },
            status: 'finished',
            minute: null,
            referee: 'A Weber',
            homeGoals: 3,
            awayGoals: 1,
            homeGoalsHT: 2,
            awayGoalsHT: 0,
            homeCorners: 0,
            awayCorners: 6,
            homeYellowCards: 1,
            awayYellowCards: 2,
            homeRedCards: 0,
            awayRedCards: 1,
        });
        expect(batch.matches[1]).toMatchObject({ homeCorners: null, awayRedCards: null });
    });

    it('reads the extra layout, with its seasons, renamed leagues and second competitions', () => {
        const { kind, matches } = read([
            'Country,League,Season,Date,Time,Home,Away,HG,AG,Res',
            'Brazil,Serie A ,2025,30/03/2025,00:00, Flamengo,Bahia,1,1,D',
            'Brazil ,Serie A Betano,2026,01/02/2026,22:00,Bahia,Santos,2,0,H',
            'Argentina,Liga Profesional,2016/2017,27/08/2016,20:00,Lanus,Tigre,1,0,H',
            'Argentina,Copa De La Liga Profesional,2020,03/01/2021,00:30,Tigre,Lanus,0,0,D',
        ]);
        expect(kind).toBe('football-data.co.uk');
        expect(matches.map((match) => [match.leagueId, match.season, timeOf(match)])).toEqual([
            ['br.1', '2025', '2025-03-30T00:00'],
            ['br.1', '2026', '2026-02-01T22:00'],
            ['ar.1', '2016/17', '2016-08-27T19:00'],
            ['ar.copa', '2020', '2021-01-03T00:30'],
        ]);
    });

    it('reads a list of fixtures in several divisions, and reports one it does not know', () => {
        const batch = read([
            'Div,Date,Time,HomeTeam,AwayTeam',
            'SC1,27/09/2025,15:00,Ayr,Morton',
            'Z9,27/09/2025,15:00,Alpha,Beta',
            'T1,27/09/2025,18:00,Konya,Rize',
        ]);
        expect(batch.matches).toMatchObject([{ leagueId: 'sco.2', status: 'scheduled' }, { leagueId: 'tr.1' }]);
        expect(batch.remarks).toEqual([{ line: 3, reason: expect.stringContaining('the league "Z9" is unknown'), skipped: true }]);
    });
});

describe('a file saved another way', () => {
    const RESAVES: Record<string, (lines: string[]) => string[]> = {
        'quoted cells': (lines) => lines.map((line) => `"${line.replaceAll(',', '","')}"`),
        'goals as 2.0': (lines) => lines.map((line) => line.replace(/(?<=,\d)(?=,)/g, '.0')),
        'ragged rows': (lines) => lines.map((line, index) => (index === 1 ? `${line},,,,` : line.replace(/,+$/, ''))),
        'header case': ([header, ...rows]) => [header.toLowerCase(), ...rows],
        spaces: (lines) => lines.map((line) => line.replaceAll(',', ' , ')),
        'empty rows': (lines) => lines.flatMap((line) => [line, '', ',,,']),
        'a title': (lines) => ['Results, as of "today', '', ...lines],
        'decomposed accents': (lines) => lines.map((line) => line.normalize('NFD')),
    };
    const withoutLines = (text: string | string[]) => {
        const batch = read(text);
        return { ...batch, columnsPassedOver: [], matches: batch.matches.map((match) => ({ ...match, line: 0 })) };
    };

    it('gives the same result as the clean file, in any mix of ways', () => {
        const ways = fc.subarray(Object.keys(RESAVES));
        const [delimiters, lineEnds] = [fc.constantFrom(',', ';', '\t', '|'), fc.constantFrom('\n', '\r\n', '\r')];
        fc.assert(
            fc.property(ways, delimiters, lineEnds, fc.constantFrom('', '\ufeff'), (names, delimiter, lineEnd, mark) => {
                const lines = names.reduce((current, name) => RESAVES[name](current), MAIN);
                const text = mark + lines.map((line) => line.replaceAll(',', delimiter) + lineEnd).join('');
                expect(withoutLines(text)).toEqual(withoutLines(MAIN));
            }),
            { seed: 1, numRuns: 300 }
        );
    });

    it('numbers lines as an editor does', () => {
        const batch = read(['Results', '', MAIN[0], '', MAIN[1], 'D1,soon,,Ulm,Mainz,,,,,,,,,,,,', MAIN[2]]);
        expect([batch.matches.map(({ line }) => line), skippedLines(batch)]).toEqual([[5, 7], [6]]);
    });

    it('reads files pasted together by the header of each', () => {
        const { matches } = read([...MAIN, 'Div,Date,AwayTeam,HomeTeam,FTAG,FTHG', 'D1,30/08/2025,Ulm,Mainz,0,4']);
        expect(matches[2]).toMatchObject({ home: { name: 'Mainz' }, homeGoals: 4, awayGoals: 0 });
    });

    it('does not take the row where a download broke off for a fixture', () => {
        const batch = read(`${MAIN.join('\n')}\nD1,24/08/2025,16:30,Mainz,Boch`);
        expect([batch.matches.length, skippedLines(batch)]).toEqual([2, [4]]);
    });

    it('keeps quotes that are part of a name', () => {
        const { matches } = read(['league,date,home,away', 'ua.1,2025-08-16,"Dynamo" Kyiv,FC "Rukh"']);
        expect(matches).toMatchObject([{ home: { name: '"Dynamo" Kyiv' }, away: { name: 'FC "Rukh"' } }]);
    });

    it('reports the lines that a stray quote swallows, and refuses one that never closes', () => {
        expect(own('note', '"a', 'b"', 'c').remarks).toEqual([
            { line: 2, reason: 'a quoted cell runs on to line 3', skipped: false },
        ]);
        expect(() => own('note', 'a', '"b', 'c')).toThrow('line 3: a quote is never closed');
    });
});

describe('scores and statuses', () => {
    it.each([
        ['finished,2,1,1,0,7', 'finished', [2, 1, 1, 0], 7],
        [',2,1,1,0,7', 'finished', [2, 1, 1, 0], 7],
        [',,,,,', 'scheduled', [null, null, null, null], null],
        [',NA,NA,-,-,#N/A', 'scheduled', [null, null, null, null], null],
        ['Awarded,3,0,1,1,7', 'finished', [3, 0, null, null], null],
        ['AET,3,2,1,1,7', 'finished', [null, null, 1, 1], null],
        ['Postponed,0,0,,,', 'postponed', [null, null, null, null], null],
        ['abandoned,1,0,1,0,2', 'cancelled', [null, null, null, null], null],
    ])('reads %s', (cells, status, goals, corners) => {
        const { matches, remarks } = own('status,home_goals,away_goals,home_goals_ht,away_goals_ht,home_corners', cells);
        expect([matches[0].status, goalsOf(matches[0]), matches[0].homeCorners, remarks]).toEqual([status, goals, corners, []]);
    });

    it.each(['under review,1,0', 'live,1,0', 'scheduled,0,0', 'finished,,'])('reports %s, and never finishes it', (cells) => {
        expect(own('status,home_goals,away_goals', cells)).toMatchObject({
            matches: [{ status: 'scheduled', homeGoals: null }],
            remarks: [{ line: 2, skipped: false }],
        });
    });

    it('reads a score in one cell, but not a time or a spreadsheet date in its place', () => {
        const batch = own('Result', '2 - 1', '3:0 (1:0)', '', 'P-P', '15:00', '02-Jan');
        expect(batch.matches.map((match) => [match.status, ...goalsOf(match)])).toEqual([
            ['finished', 2, 1, null, null],
            ['finished', 3, 0, 1, 0],
            ['scheduled', null, null, null, null],
            ['postponed', null, null, null, null],
        ]);
        expect(skippedLines(batch)).toEqual([6, 7]);
    });

    it('skips a row for bad goals, and keeps one with bad corners', () => {
        const batch = own('home_goals,away_goals,home_corners', '1.5,0,', '-1,0,', '128,0,', '1,,', '1,0,400');
        expect(skippedLines(batch)).toEqual([2, 3, 4, 5]);
        expect(batch.matches).toMatchObject([{ homeGoals: 1, homeCorners: null }]);
        expect(batch.remarks[4]).toMatchObject({ line: 6, reason: expect.stringContaining('home corners "400"'), skipped: false });
    });

    it('does not take results under unknown headings for fixtures', () => {
        expect(() => own('goals_for,goals_against', '2,1')).toThrow('line 1: the goals of both teams need known headings');
    });

    it("keeps schochastics' labels, and no goals that include extra time", () => {
        const { matches } = read([
            'home,away,date,gh,ga,full_time,competition,home_ident,away_ident,home_country,away_country',
            'Muara,Perak,2008-05-03,1,2,F,malaysia,Muara (Brunei),Perak (Malaysia),brunei-darussalam,malaysia',
            'Perak,Muara,2008-05-10,5,4,P,malaysia,Perak (Malaysia),Muara (Brunei),malaysia,brunei-darussalam',
        ]);
        expect(matches).toMatchObject([
            { leagueId: 'my.1', home: { name: 'Muara', ident: 'Muara (Brunei)', countryCode: 'BN' }, awayGoals: 2 },
            { status: 'finished', homeGoals: null, awayGoals: null },
        ]);
    });
});

describe('the league', () => {
    const rows = (league: string) => ['league,date,home,away', `${league},2025-08-16,Alpha,Beta`];

    it('comes from --league or the name of the file where the rows leave it open', () => {
        expect(read(rows('Serie A'), { league: 'br.1' }).matches[0].leagueId).toBe('br.1');
        expect(read(rows(''), { league: 'es.2' }).matches[0].leagueId).toBe('es.2');
        expect(read(rows(''), { path: 'epl-2025-UTC.csv' }).matches[0].leagueId).toBe('eng.1');
    });

    it('is never guessed or overruled', () => {
        expect(() => read(rows('Serie A'))).toThrow('"Serie A" could be it.1, br.1, ec.1; say which with --league');
        expect(() => read(rows(''))).toThrow('it does not name its league; add --league ID');
        expect(() => read(rows('La Liga'), { league: 'eng.1' })).toThrow('it is about es.1');
        expect(() => read(rows('La Liga Femenina'), { path: 'la-liga.csv' })).toThrow('"La Liga Femenina" is unknown');
    });

    it('is suggested by a refusal, where anything points to one', () => {
        expect(() => read(rows(''), { path: 'my-bundesliga-notes.csv' })).toThrow('--league de.1');
        expect(() => read(rows(''), { path: 'portugal/week.csv' })).toThrow('--league pt.1');
    });

    it.each([
        ['HUNGARY_NB_II_all.csv', 'hu.2', 'HU'],
        ['FAROE_ISLANDS_FAROE_ISLANDS_PREMIER_LEAGUE_all.csv', 'fo.1', 'FO'],
        ['BRA_all.csv', 'br.1', 'BR'],
        ['wales-cymru-north-results-2025-26.csv', 'wal.cymru-north', 'GB-WLS'],
        ['spain/NORWAY_TOPPSERIEN_all (1).csv', 'no.toppserien-w', 'NO'],
    ])('comes from a file named %s', (path, leagueId, countryCode) => {
        const { matches, competitions } = read(rows(''), { path });
        expect(matches[0].leagueId).toBe(leagueId);
        if (!findLeague(leagueId)) expect(competitions).toMatchObject([{ leagueId, countryCode }]);
    });

    it('may be outside the catalogue, given its country', () => {
        const northern = { leagueId: 'wal.cymru-north', name: 'Cymru North', countryCode: 'GB-WLS' };
        expect(read(rows('Wales Cymru North')).competitions).toMatchObject([northern]);
        expect(read(rows(''), { league: 'Wales Cymru North' }).competitions).toMatchObject([northern]);
        expect(read(['country,league,date,home,away', 'Wales,Cymru North,2025-08-16,Alpha,Beta']).competitions).toMatchObject([
            northern,
        ]);
    });

    it('goes by its id once it is stored', () => {
        const file = { path: 'a.csv', bytes: Buffer.from(rows('').join('\n')) };
        const stored = leagueFor({ name: 'Cymru North', countryCode: 'GB-WLS' });
        expect(readBatch(file, { league: stored.id }, NOW, [stored]).competitions).toMatchObject([{ leagueId: stored.id }]);
        expect(() => readBatch(file, { league: stored.id }, NOW)).toThrow('is no known league');
    });

    it("takes its kind of season from the dates, where they contradict the country's", () => {
        const fortnightly = (first: string, count: number) =>
            Array.from(
                { length: count },
                (_, index) => `${new Date(Date.parse(first) + index * 14 * DAY).toISOString().slice(0, 10)},Alpha,Beta`
            );
        const seasonsOf = (dates: string[]) =>
            new Set(read(['date,home,away', ...dates], { league: 'Wales Summer League' }).matches.map(({ season }) => season));
        expect(seasonsOf([...fortnightly('2024-03-02', 16), ...fortnightly('2025-03-01', 16)])).toEqual(new Set(['2024', '2025']));
        expect(seasonsOf(fortnightly('2024-08-10', 20))).toEqual(new Set(['2024/25']));
    });
});

describe('a result in the future', () => {
    const results = (...dates: string[]) =>
        read(['date,home,away,score', ...dates.map((date) => `${date},Alpha,Beta,1-0`)], { league: 'eng.1' });

    it('is skipped, while one of today is kept', () => {
        expect(results('2027-01-07', '2027-11-01').remarks).toEqual([
            { line: 3, reason: 'the result is dated 2027-11-01, in the future', skipped: true },
        ]);
    });

    it('brings a word about the month, only where reading that first would avoid it', () => {
        expect(results('12/12/2026', '01/03/2027').remarks).toMatchObject([
            { line: 3, reason: expect.stringContaining('month first') },
        ]);
        expect(results('13/12/2026', '01/03/2027').remarks[0].reason).not.toContain('month');
        expect(results('12/12/2026', '02/03/2027').remarks[0].reason).not.toContain('month');
    });
});
