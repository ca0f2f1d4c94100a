import { read, skippedLines } from './support';

describe('players', () => {
    const FILE = [
        'Rk,Player,Nation,Squad,Comp,Gls,Ast,CrdY,Gls',
        '1,Ana Pérez,es ESP,Girona,es La Liga,4.0,,1,0.52',
        '2,Jo Smith,eng ENG,Leeds United,eng Premier League,0,2,many,0.00',
    ];

    it("reads several leagues from one file, and the season from the file's name", () => {
        const batch = read(FILE, { path: 'scorers-2025-26.csv' });
        expect(batch.players).toEqual([
            {
                line: 2,
                leagueId: 'es.1',
                season: '2025/26',
                name: 'Ana Pérez',
                team: { name: 'Girona' },
                goals: 4,
                assists: null,
                yellowCards: 1,
            },
            {
                line: 3,
                leagueId: 'eng.1',
                season: '2025/26',
                name: 'Jo Smith',
                team: { name: 'Leeds United' },
                goals: 0,
                assists: 2,
                yellowCards: null,
            },
        ]);
        expect(batch.remarks).toMatchObject([{ line: 3, skipped: false }]);
    });

    it("leaves the season open where nothing names it, and does not take a player's country for the league's", () => {
        const { players } = read(['player,country,team,league,goals', 'Jo Smith,Wales,Girona,La Liga,3']);
        expect(players).toMatchObject([{ leagueId: 'es.1', season: null }]);
    });
});

describe('deductions', () => {
    it('reads negative points, and skips what is in doubt', () => {
        const batch = read([
            'league,season,team,points,why',
            'eng.1,2023-24,Everton,-8,rules',
            'eng.1,2023-24,Hull,4,',
            'eng.1,2024,Luton,-2,',
        ]);
        expect(batch.deductions).toEqual([
            { line: 2, leagueId: 'eng.1', season: '2023/24', team: { name: 'Everton' }, points: -8 },
        ]);
        expect(skippedLines(batch)).toEqual([3, 4]);
    });

    it('does not take a league table for deductions', () => {
        expect(() => read(['league,season,team,played,points', 'eng.2,2025/26,Hull,3,-6'])).toThrow('CSV with known columns');
    });
});

describe('aliases', () => {
    it("reads the operator's CSV", () => {
        const batch = read(['country,name,alias', 'England,Manchester City FC,Man City | Man. City', 'Atlantis,Alpha,Beta']);
        expect(batch.aliases).toEqual([
            { line: 2, countryCode: 'GB-ENG', name: 'Manchester City FC', aliases: ['Man City', 'Man. City'] },
        ]);
        expect(skippedLines(batch)).toEqual([3]);
    });

    it.each(['"Man City, Man. City"', 'Man City,Man. City', 'Man City; Man. City;'])('reads several in one cell: %s', (cell) => {
        expect(read(['country,name,alias', `England,Manchester City,${cell}`]).aliases[0].aliases).toEqual([
            'Man City',
            'Man. City',
        ]);
    });

    it("reads openfootball's club lists, and keeps a reserve team apart", () => {
        const batch = read([
            '==========',
            '= Österreich • Austria',
            '== Wien ==',
            'SK Rapid Wien, 1899, @ Weststadion, Wien   ## capital',
            '  | Rapid | Rapid Vienna [en]   # short',
            '  Hauptplatz 1 // 1140 Wien',
            '  ii) Rapid Wien II',
            '     | Rapid Amateure',
            'FC Mödling (1911-1977), Mödling',
            '  | $$Brau$$ Mödling',
        ]);
        expect(batch.aliases).toEqual([
            { line: 4, countryCode: 'AT', name: 'SK Rapid Wien', aliases: ['Rapid', 'Rapid Vienna'] },
            { line: 7, countryCode: 'AT', name: 'Rapid Wien II', aliases: ['Rapid Amateure'] },
            { line: 9, countryCode: 'AT', name: 'FC Mödling', aliases: ['Brau Mödling'] },
        ]);
        expect(batch.remarks).toEqual([]);
    });
});
