import { figuresIn, read, skippedLines, timeOf } from './support';

describe('a results site', () => {
    const HEADER =
        'Country,Season,Div,League,Date,Time,Round,Home,Away,Home_Score,Away_Score,Min_Goals_Home,Min_Goals_Away,Odd_1_FT,xG_Home_FT,xG_Away_FT,' +
        'Corners_Home_FT,Corners_Away_FT,Yellow_Cards_Home_FT,Yellow_Cards_Away_FT,Red_Cards_Home_FT,Red_Cards_Away_FT,' +
        'Corners_Home_HT,Corners_Away_HT,Corners_Home_2T,Corners_Away_2T';
    const site = (competition: string, ...rows: string[]) =>
        read([HEADER, ...rows.map((row) => `${competition},16/08/2025,10:30,${row}`)], { timezone: 'America/Sao_Paulo' });
    const SECOND_TIER = 'GERMANY,2025-2026,2 Bundesliga 2025 2026,GERMANY 2';
    const PLAIN = 'Round 1,Ulm,Fürth,0,0,[],[]';

    it('gives its figures, and 0 for the cards that it leaves out of a match with statistics', () => {
        const batch = site(SECOND_TIER, 'Round 1,Ulm,Fürth,2,0,"[9, 80]",[],1.9,1.4,0.3,6.0,2.0,3.0,1.0,,,4.0,0.0,2.0,2.0', PLAIN);
        expect(batch.matches[0]).toMatchObject({ leagueId: 'de.2', season: '2025/26', stage: null });
        expect(timeOf(batch.matches[0])).toBe('2025-08-16T13:30');
        expect(figuresIn(batch.matches[0])).toMatchObject({
            GoalsHT: [1, 0],
            Xg: [140, 30],
            Corners: [6, 2],
            CornersHT: [4, 0],
            YellowCards: [3, 1],
            RedCards: [0, 0],
        });
        expect(batch.matches[1]).toMatchObject({ homeYellowCards: null, homeRedCards: null });
        expect(batch.columnsPassedOver).toEqual(['Odd_1_FT', 'Corners_Home_2T', 'Corners_Away_2T']);
    });

    it.each([
        ['GERMANY,2025-2026,Bundesliga Women,WOM GERMANY 1', { leagueId: 'de.bundesliga-w', women: true, tier: 1 }],
        ['SOUTH-KOREA,2025,Sponsor Liga 2025,SOUTH KOREA 1', { leagueId: 'kr.1', name: 'Sponsor Liga', seasonKind: 'calendar' }],
        ['WALES,2025-2026,League Cup,WALES CUP', { countryCode: 'GB-WLS', kind: 'cup' }],
    ])('names the competition of %s', (cells, competition) => {
        expect(site(cells, PLAIN).competitions).toMatchObject([competition]);
    });

    it("reads a club's country only in a competition between countries", () => {
        const row = 'Qualification,Wisla (Pol),Sturm (Ama),0,0,[],[]';
        expect(site('EUROPE,2025-2026,Europa League,EUROPA LEAGUE', row).matches[0].home).toEqual({
            name: 'Wisla',
            countryCode: 'PL',
        });
        expect(site(SECOND_TIER, row).matches[0].home).toEqual({ name: 'Wisla (Pol)' });
    });

    it('is not overruled by --league, and reports a country that it does not know', () => {
        expect(() => read([HEADER, `${SECOND_TIER},16/08/2025,10:30,${PLAIN}`], { league: 'eng.1' })).toThrow('it is about de.2');
        expect(() => site('ATLANTIS,2025,Liga,ATLANTIS 1', PLAIN)).toThrow('the country "ATLANTIS" is unknown');
    });
});

describe('FootyStats', () => {
    it("reads matches in UTC, with the league and season of the file's name, and no score for one still to come", () => {
        const batch = read(
            [
                'date_GMT,status,home_team_name,away_team_name,referee,home_team_goal_count,away_team_goal_count,home_team_goal_timings,' +
                    'away_team_goal_timings,home_team_corner_count,away_team_corner_count,team_a_xg,team_b_xg',
                `Jul 11 2020 - 7:00pm,complete,Leeds,Hull,N/A,1,1,"45'2","90'1",-1,-1,1.25,0.80`,
                'Jul 18 2020 – 11:30am,incomplete,Hull,Leeds,N/A,0,0,,,0,0,0.00,0.00',
            ],
            { path: 'england-championship-matches-2019-to-2020-stats.csv', timezone: 'Asia/Tokyo' }
        );
        expect(batch.matches).toMatchObject([{ leagueId: 'eng.2', season: '2019/20', referee: null }, { status: 'scheduled' }]);
        expect(timeOf(batch.matches[0])).toBe('2020-07-11T19:00');
        expect(batch.matches.map(figuresIn)).toEqual([
            { Goals: [1, 1], GoalsHT: [1, 0], Xg: [125, 80], EarlyGoals: [0, 0], LateGoals: [0, 1], ScoredFirst: [1, 0] },
            {},
        ]);
        expect(batch.remarks).toEqual([]);
    });

    it("tells which Premier League its players are of from the file's name", () => {
        const batch = read(
            [
                'full_name,league,season,Current Club,goals_overall,goals_home,assists_overall,yellow_cards_overall',
                'Jo Smith,Premier League,2018/2019,Zamalek,4,3,2,-1',
            ],
            { path: 'egypt-premier-league-players-2018-to-2019-stats.csv' }
        );
        expect(batch.players).toMatchObject([{ leagueId: 'eg.1', season: '2018/19', goals: 4, assists: 2, yellowCards: null }]);
        expect(skippedLines(batch)).toEqual([]);
    });
});
