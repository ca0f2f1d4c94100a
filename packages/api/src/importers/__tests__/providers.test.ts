import { readFeedBody } from '..';
import { figuresIn, NOW, readJson, skippedLines, timeOf } from './support';

const pair = ([home = null, away = null]: (number | null)[] = []) => ({ home, away });
const [ALDER, BIRCH] = [
    { id: 1, name: 'Alder' },
    { id: 2, name: 'Birch' },
];
const ENGLAND = { id: 39, name: 'Premier League', country: 'England', season: 2025 };

const reply = (get: string, response: unknown[], parameters: object = []) => ({ get, parameters, errors: [], response });

function fixture(
    status: string,
    scores: Record<string, number[]> = {},
    { league = {}, date = '2026-03-14T15:00:00+01:00', ...rest }: Record<string, unknown> = {}
) {
    const { goals, halftime, fulltime, extratime, penalty } = scores;
    return {
        fixture: { id: 7, date, referee: null, status: { short: status, elapsed: 34 } },
        league: { ...ENGLAND, round: 'Regular Season - 3', ...(league as object) },
        teams: { home: ALDER, away: BIRCH },
        goals: pair(goals),
        score: { halftime: pair(halftime), fulltime: pair(fulltime), extratime: pair(extratime), penalty: pair(penalty) },
        ...rest,
    };
}

const statisticsOf = (team: object, values: object) => ({
    team,
    statistics: Object.entries(values).map(([type, value]) => ({ type, value })),
});
const STATISTICS = [
    statisticsOf(BIRCH, {
        'Corner Kicks': 3,
        'Yellow Cards': null,
        'Red Cards': null,
        expected_goals: '0.90',
        'Ball Possession': '40%',
    }),
    statisticsOf(ALDER, {
        'Corner Kicks': 8,
        'Yellow Cards': 2,
        'Red Cards': null,
        expected_goals: '1.02',
        'Ball Possession': '60%',
    }),
];

describe('API-Football', () => {
    const matchOf = (...parts: Parameters<typeof fixture>) => readJson(reply('fixtures', [fixture(...parts)])).matches[0];

    it("keeps the provider's ids, and the time with its offset", () => {
        const batch = readJson(reply('fixtures', [fixture('NS')]));
        expect(batch).toMatchObject({ kind: 'api-football', competitions: [{ leagueId: 'eng.1', providerId: 'api-football:39' }] });
        expect(batch.matches).toMatchObject([
            { providerId: 'api-football:7', season: '2025/26', home: { providerId: 'api-football:1' } },
        ]);
        expect(timeOf(batch.matches[0])).toBe('2026-03-14T14:00');
    });

    it.each([
        ['TBD', { status: 'scheduled', timeKnown: false, homeGoals: null }],
        ['1H', { status: 'live', minute: 34, homeGoals: 1, homeGoalsHT: null }],
        ['HT', { status: 'halftime', homeGoalsHT: 1 }],
        ['2H', { status: 'live', homeGoalsHT: 1 }],
        ['FT', { status: 'finished', minute: null, homeGoals: 1, homeGoalsHT: 1 }],
        ['AWD', { status: 'finished', homeGoals: 1, homeGoalsHT: null }],
        ['PST', { status: 'postponed' }],
        ['SUSP', { status: 'postponed', homeGoals: null }],
        ['Canc', { status: 'cancelled' }],
        ['ABD', { status: 'cancelled', homeGoals: null }],
        ['NEW', { status: 'scheduled', homeGoals: null }],
    ])('reads the status %s', (status, expected) => {
        expect(matchOf(status, status === 'TBD' ? {} : { goals: [1, 0], halftime: [1, 0] })).toMatchObject(expected);
    });

    it('reads a fixture in full, whichever team comes first in its statistics', () => {
        const goal = (team: object, elapsed: number, detail = 'Normal Goal') => ({ time: { elapsed }, team, type: 'Goal', detail });
        const events = [goal(BIRCH, 5, 'Missed Penalty'), goal(ALDER, 12), goal(BIRCH, 93)];
        expect(figuresIn(matchOf('FT', { goals: [1, 1], fulltime: [1, 1] }, { events, statistics: STATISTICS }))).toEqual({
            Goals: [1, 1],
            GoalsHT: [1, 0],
            Corners: [8, 3],
            YellowCards: [2, 0],
            RedCards: [0, 0],
            Xg: [102, 90],
            EarlyGoals: [1, 0],
            LateGoals: [0, 1],
            ScoredFirst: [1, 0],
        });
    });

    it('keeps extra time apart, and drops the statistics that include it', () => {
        const scores = { goals: [3, 3], fulltime: [2, 2], extratime: [1, 1], penalty: [3, 4] };
        expect(figuresIn(matchOf('PEN', scores, { statistics: STATISTICS }))).toEqual({
            Goals: [2, 2],
            GoalsAET: [3, 3],
            ShootOut: [3, 4],
        });
        expect(matchOf('PEN', { goals: [1, 1], fulltime: [1, 1], penalty: [5, 4] }, { statistics: STATISTICS })).toMatchObject({
            homeGoalsAET: null,
            homeCorners: 8,
        });
    });

    it.each([
        [{ round: 'Relegation Round' }, { playOff: true }],
        [{ round: 'Relegation Round - 2' }, { stage: 'Relegation group', playOff: false }],
        [
            { id: 9001, name: 'Oberliga - Bayern Nord', country: 'Germany', round: 'Bayern Nord - 2' },
            { stage: null, season: '2025/26' },
        ],
        [
            { id: 128, name: 'Liga', country: 'Argentina', season: 2026, round: '1st Phase - 2' },
            { stage: 'Apertura', season: '2026' },
        ],
        [
            { id: 252, name: 'Division Profesional - Clausura', country: 'Paraguay', season: 2026 },
            { leagueId: 'py.1', stage: 'Clausura' },
        ],
        [{ id: 9002, name: 'Summer League', country: 'Wales', season: 2026 }, { season: '2026' }],
    ])('places a match of %j', (league, expected) => {
        expect(matchOf('NS', {}, { league })).toMatchObject(expected);
    });

    it('skips a bad entry, a garbled name too, and keeps the rest', () => {
        const garbled = fixture('NS', {}, { teams: { home: { id: 3, name: 'KÃ¶ln' }, away: BIRCH } });
        const batch = readJson(reply('fixtures', [{ fixture: {} }, fixture('NS'), garbled]));
        expect([batch.matches.map(({ line }) => line), skippedLines(batch)]).toEqual([[2], [1, 3]]);
    });

    it('reads statistics apart from their fixture, and no cards into a match that was not covered', () => {
        const [record] = readJson(reply('fixtures/statistics', STATISTICS, { fixture: '7' })).statistics;
        expect(record).toMatchObject({
            providerId: 'api-football:7',
            homeProviderId: 'api-football:2',
            figures: { homeCorners: 3 },
        });
        const empty = [ALDER, BIRCH].map((team) => statisticsOf(team, { 'Corner Kicks': null, 'Red Cards': null }));
        expect(readJson(reply('fixtures/statistics', empty, { fixture: '7' })).figuresRead).toEqual([]);
    });

    it('reads the table of each group, and passes over those of a whole year', () => {
        const table = (group: string) => [
            {
                rank: 1,
                team: ALDER,
                points: 4,
                goalsDiff: 2,
                group,
                all: { played: 2, win: 1, draw: 1, lose: 0, goals: { for: 3 } },
            },
        ];
        const tablesOf = (...titles: string[]) =>
            readJson(reply('standings', [{ league: { ...ENGLAND, standings: titles.map(table) } }])).standings;
        expect(tablesOf('Anual 2025', 'Liga 2025, Apertura, Group A')).toMatchObject([
            {
                season: '2025/26',
                stage: 'Apertura',
                group: 'Group A',
                rows: [{ position: 1, played: 2, points: 4, won: 1, drawn: 1 }],
            },
        ]);
        expect(tablesOf('Championship')).toMatchObject([{ stage: null, group: undefined }]);
        expect(tablesOf('Liga: Coast', 'Liga: Hills').map(({ group }) => group)).toEqual(['Coast', 'Hills']);
    });

    it("reads players, and counts once the assists that the top list repeats under a player's other team", () => {
        const spell = (team: object) => ({ team, league: ENGLAND, goals: { total: 2, assists: 8 }, cards: { yellow: null } });
        const response = [{ player: { id: 5, name: 'J. O&apos;Neil' }, statistics: [spell(ALDER), spell(BIRCH)] }];
        expect(readJson(reply('players/topassists', response)).players).toMatchObject([
            { name: "J. O'Neil", providerId: 'api-football:5', season: '2025/26', goals: 2, assists: 8, yellowCards: null },
            { team: { name: 'Birch' }, assists: null },
        ]);
    });

    it('reads the list of leagues', () => {
        const seasons = [{ start: '2025-08-01', end: '2026-05-01' }];
        const batch = readJson(
            reply('leagues', [{ league: { id: 9003, name: 'Vase', type: 'Cup' }, country: { name: 'Wales' }, seasons }])
        );
        expect(batch.competitions).toMatchObject([{ leagueId: 'wal.vase', kind: 'cup', seasonKind: 'split' }]);
    });

    it('reads a list of fixtures that was saved without the rest of its reply', () => {
        const saved = fixture('NS', {}, { date: '2026-03-14 15:00:00+0100', league: { round: 'Regular Season – 3' } });
        expect(readJson([saved]).matches).toEqual([matchOf('NS')]);
        expect(readJson({ response: [saved] }).matches).toEqual([matchOf('NS')]);
    });

    it('takes an empty reply, and refuses one about something else', () => {
        expect(readJson(reply('fixtures', [])).matches).toEqual([]);
        expect(() => readJson(reply('odds', [{}]))).toThrow('"odds" is not read');
    });
});

describe('football-data.org', () => {
    const matchOf = (status: string, score: object, rest = {}) =>
        readJson({
            matches: [
                {
                    id: 9,
                    area: { name: 'Europe' },
                    competition: { id: 2001, name: 'UEFA Champions League', type: 'CUP' },
                    season: { startDate: '2025-09-16', endDate: '2026-05-30' },
                    utcDate: '2026-03-10T20:00:00Z',
                    lastUpdated: '2026-03-11T00:00:00Z',
                    stage: 'LEAGUE_STAGE',
                    matchday: 2,
                    homeTeam: ALDER,
                    awayTeam: BIRCH,
                    referees: [
                        { name: 'A Line', type: 'ASSISTANT_REFEREE_N1' },
                        { name: 'B Whistle', type: 'REFEREE' },
                    ],
                    status,
                    score,
                    ...rest,
                },
            ],
        }).matches[0];

    it('reads a result', () => {
        expect(matchOf('FINISHED', { duration: 'REGULAR', fullTime: pair([2, 1]), halfTime: pair([0, 1]) })).toMatchObject({
            leagueId: 'uefa.cl',
            season: '2025/26',
            stage: 'League phase',
            providerId: 'football-data.org:9',
            updatedAt: Date.parse('2026-03-11'),
            referee: 'B Whistle',
            homeGoals: 2,
            awayGoalsHT: 1,
        });
    });

    it('takes extra time and the shoot-out out of the full-time score', () => {
        const score = {
            duration: 'PENALTY_SHOOTOUT',
            fullTime: pair([7, 6]),
            regularTime: pair([1, 1]),
            extraTime: pair([1, 1]),
            penalties: pair([5, 4]),
        };
        const match = matchOf('FINISHED', score, { stage: 'LAST_16' });
        expect([figuresIn(match), match.playOff]).toEqual([{ Goals: [1, 1], GoalsAET: [2, 2], ShootOut: [5, 4] }, true]);
    });

    it('reads matches in play and to come', () => {
        expect(matchOf('IN_PLAY', { fullTime: pair([1, 0]) }, { minute: '61' })).toMatchObject({
            status: 'live',
            minute: 61,
            homeGoals: 1,
        });
        expect(matchOf('PAUSED', { fullTime: pair([1, 0]) }).status).toBe('halftime');
        expect(matchOf('SCHEDULED', {}, { utcDate: '2026-03-10T00:00:00Z' })).toMatchObject({
            status: 'scheduled',
            timeKnown: false,
        });
    });
});

it.each([
    { ...reply('fixtures', []), errors: { requests: 'Quota reached.' } },
    { ...reply('fixtures', []), errors: [{ bug: 'Quota reached.' }] },
    { message: 'Quota reached.', errorCode: 429 },
])("refuses a reply that holds only an error, in the provider's words", (body) => {
    expect(() => readJson(body)).toThrow(`the provider's error: "Quota reached."`);
});

describe('the body of a feed call', () => {
    const bodyOf = (json: unknown, start = '') => readFeedBody(Buffer.from(start + JSON.stringify(json)), NOW);
    const MATCH = {
        leagueId: 'eng.1',
        season: '2026/27',
        kickoff: '2027-01-07T10:00Z',
        home: 'Alder',
        away: 'Birch',
        status: 'finished',
        homeGoals: 1,
        awayGoals: 1,
    };

    it("may be a provider's reply as it is", () => {
        expect(bodyOf(reply('fixtures', [fixture('1H', { goals: [0, 0] })]), '\ufeff')).toMatchObject({
            kind: 'feed',
            matches: [{ status: 'live' }],
        });
    });

    it('takes every figure in our own form, and a league by its country and name', () => {
        const league = { name: 'Cymru North', countryCode: 'Wales' };
        const { matches, competitions } = bodyOf({
            matches: [{ ...MATCH, leagueId: undefined, league, homeXg: 1.15, homeShootOut: 4, updatedAt: '2027-01-07T12:00:00Z' }],
        });
        expect(matches).toMatchObject([{ line: 1, leagueId: 'wal.cymru-north', homeXg: 115, homeShootOut: 4, updatedAt: NOW }]);
        expect(competitions).toMatchObject([{ leagueId: 'wal.cymru-north', countryCode: 'GB-WLS' }]);
    });

    it.each([
        [{ matches: [{ ...MATCH, homeCorner: 3 }] }, 'homeCorner'],
        [{ matches: [{ ...MATCH, leagueId: 'eng.9' }] }, 'matches.0.leagueId'],
        [{ matches: [{ ...MATCH, kickoff: '2027-02-07T10:00Z' }] }, 'in the future'],
        [{ results: [] }, 'matches'],
        ['scores', 'not a JSON object'],
    ])('refuses %j', (body, cause) => {
        expect(() => bodyOf(body)).toThrow(cause);
    });
});
