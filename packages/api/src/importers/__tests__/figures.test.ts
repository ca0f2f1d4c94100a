import { FIGURES } from '@football-filter/shared';
import fc from 'fast-check';
import { figuresIn, read } from './support';

const own = (columns: string, ...rows: string[]) =>
    read([`date;home;away;${columns}`, ...rows.map((row) => `2025-08-16;Leeds;Hull;${row}`)], { league: 'eng.1' });
const figuresOf = (columns: string, row: string) => figuresIn(own(columns, row).matches[0]);

it.each(FIGURES.filter(({ name }) => name !== 'Goals'))('$label has a column of its own name', ({ name, label, hundredths }) => {
    const heading = name.replace(/(?<=[a-z])(?=[A-Z])/g, '_').toLowerCase();
    const batch = own(`score;home_${heading};away_${heading}`, '1-0;1;0');
    expect(figuresIn(batch.matches[0])).toEqual({ Goals: [1, 0], [name]: [hundredths ? 100 : 1, 0] });
    expect(batch.figuresRead).toEqual(['goals', label]);
});

it('reads expected goals exactly, with a point or a comma', () => {
    expect(figuresOf('score;HxG;AxG', '1-0;1.15;0,29').Xg).toEqual([115, 29]);
});

describe('how a match ended', () => {
    it.each([
        ['3-2 a.e.t. (2-2, 1-0)', { Goals: [2, 2], GoalsHT: [1, 0], GoalsAET: [3, 2] }],
        ['4-5 pen. 4-4 a.e.t. (3-3, 2-0)', { Goals: [3, 3], GoalsHT: [2, 0], GoalsAET: [4, 4], ShootOut: [4, 5] }],
        ['3-4 pen. (0-0)', { Goals: [0, 0], ShootOut: [3, 4] }],
        ['2-1 (aet)', { GoalsAET: [2, 1] }],
        ['(4) 1–1 (3)', { GoalsAET: [1, 1], ShootOut: [4, 3] }],
        ['1 (4) - (3) 1', { GoalsAET: [1, 1], ShootOut: [4, 3] }],
        ['1-1 (4-3p)', { GoalsAET: [1, 1], ShootOut: [4, 3] }],
        ['1-1 aet, pens 10-11', { GoalsAET: [1, 1], ShootOut: [10, 11] }],
        ['(2) 0–0 (4)', { Goals: [0, 0], GoalsAET: [0, 0], ShootOut: [2, 4] }],
    ])('is read from %s', (score, figures) => {
        expect(figuresOf('score', score)).toEqual(figures);
    });

    it("is read from each side's cell, and from the status", () => {
        expect(figuresOf('home_goals;away_goals', '1 (4);1 (3)')).toEqual({ GoalsAET: [1, 1], ShootOut: [4, 3] });
        expect(figuresOf('score;status;HC;AC', '3-2;aet;7;9')).toEqual({ GoalsAET: [3, 2] });
    });

    it('is not made up from empty cells written as 0', () => {
        const columns = 'score;home_goals_aet;away_goals_aet;home_shoot_out;away_shoot_out';
        expect(figuresOf(columns, '2-1;0;0;0;0')).toEqual({ Goals: [2, 1] });
    });
});

describe('goal minutes', () => {
    const COLUMNS = 'score;home_goal_minutes;away_goal_minutes;HC;AC';

    it.each(['[15, 45, 90]', "15,45'2,90'4", "15' 45+2' 90+4'", "['15', '45+2', '90+4']"])('are read from %s', (minutes) => {
        expect(figuresOf(COLUMNS, `3-2;${minutes};16 75;;`)).toEqual({
            Goals: [3, 2],
            GoalsHT: [2, 1],
            EarlyGoals: [1, 0],
            LateGoals: [1, 0],
            ScoredFirst: [1, 0],
        });
    });

    it('do not say who scored first when both did in one minute, and say nobody in a 0-0', () => {
        expect(figuresOf(COLUMNS, '1-1;[45];[45];;').ScoredFirst).toBeUndefined();
        expect(figuresOf(COLUMNS, '0-0;[];[];;').ScoredFirst).toEqual([0, 0]);
    });

    it('leave the score alone where they do not add up to it', () => {
        const { matches, remarks } = own(COLUMNS, '3-0;[40, 88];[];5;2', '1-0;[];[];5;2');
        expect(matches.map(figuresIn)).toEqual([
            { Goals: [3, 0], Corners: [5, 2] },
            { Goals: [1, 0], Corners: [5, 2] },
        ]);
        expect(remarks).toMatchObject([{ line: 2, skipped: false }]);
    });

    it('take extra time out of the score, with the figures that include it', () => {
        const [match] = own(COLUMNS, '4-3;[10, 50, 80, 99];[20, 30, 60];9;8').matches;
        expect(match.playOff).toBe(true);
        expect(figuresIn(match)).toEqual({
            Goals: [3, 3],
            GoalsHT: [1, 2],
            GoalsAET: [4, 3],
            EarlyGoals: [1, 0],
            LateGoals: [1, 0],
            ScoredFirst: [1, 0],
        });
    });

    it('never let a score with extra time pass for that after 90 minutes', () => {
        const minutes = fc.array(fc.integer({ min: 1, max: 120 }), { maxLength: 5 });
        fc.assert(
            fc.property(minutes, minutes, fc.nat(1), (home, away, unlisted) => {
                const [match] = own(COLUMNS, `${home.length + unlisted}-${away.length};[${home}];[${away}];4;4`).matches;
                const hadExtraTime = [...home, ...away].some((minute) => minute > 90);
                const inTime = home.filter((minute) => minute <= 90).length;
                expect(match.homeGoals).toBe(hadExtraTime && unlisted ? null : inTime + unlisted);
                expect(match.homeCorners).toBe(hadExtraTime ? null : 4);
            }),
            { seed: 1 }
        );
    });
});

describe('zeros', () => {
    it('are kept for corners and cards, and are missing for the shots and expected goals of both teams', () => {
        const columns = 'score;HC;AC;HY;AY;HS;AS;HxG;AxG';
        expect(figuresOf(columns, `1-0${';0'.repeat(8)}`)).toEqual({ Goals: [1, 0], Corners: [0, 0], YellowCards: [0, 0] });
        expect(figuresOf('score;HST;AST', '1-0;0;0')).toEqual({ Goals: [1, 0] });
        expect(figuresOf('score;HS;AS;HST;AST', '0-0;7;0;0;0')).toMatchObject({ Shots: [7, 0], ShotsOnTarget: [0, 0] });
    });

    it('are missing where a column holds nothing else in five results, red cards aside', () => {
        const results = (count: number) => own('score;HC;AC;HR;AR', ...Array(count).fill('1-0;0;0;0;0'));
        expect(figuresIn(results(4).matches[0])).toHaveProperty('Corners');
        expect(figuresIn(results(5).matches[0])).toEqual({ Goals: [1, 0], RedCards: [0, 0] });
        expect(results(5).remarks).toMatchObject([{ reason: expect.stringContaining('corners: 0 in every result') }]);
    });

    it("are kept for one side's first halves", () => {
        expect(own('score;HTHG;HTAG', ...Array(5).fill('1-1;1;0')).matches[0].awayGoalsHT).toBe(0);
    });

    describe('for a score', () => {
        const statusesOf = (...rows: string[]) =>
            read(['date,score,HC,AC,HxG,AxG,home,away', ...rows.map((row) => `${row},1.2,0.9,Leeds,Hull`)], {
                league: 'eng.1',
            }).matches.map(({ status }) => status);
        const bare = (count: number) => Array(count).fill('2025-08-16,0-0,,');

        it('are no result in the future', () => {
            expect(statusesOf('2027-01-02,0-0,,', '2027-01-09,0-0,,')).toEqual(['finished', 'scheduled']);
        });

        it("are no results where five with no other figure end a league's results", () => {
            expect(statusesOf('2025-08-09,0-0,4,2', ...bare(5))).toEqual(['finished', ...Array(5).fill('scheduled')]);
            expect(statusesOf(...bare(4))).not.toContain('scheduled');
            expect(statusesOf(...bare(5), '2025-08-23,1-0,,')).not.toContain('scheduled');
        });
    });

    it('are not what -1 means', () => {
        const { matches, remarks } = own('score;HC;AC;HxG;AxG', '1-0;-1;-1.0;-1;-1');
        expect([figuresIn(matches[0]), remarks]).toEqual([{ Goals: [1, 0] }, []]);
    });
});
