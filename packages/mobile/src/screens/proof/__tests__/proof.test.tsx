import { DAY, forOtherTeam, TEMPLATES, type Criterion } from '@football-filter/shared';
import { buildSnapshot, type MatchSketch } from '@football-filter/shared/src/testing';
import { screen, within } from 'expo-router/testing-library';
import { renderApp } from '@/__tests__/support/renderApp';
import { criterion, press, resize, runFilter, THREE_HOME_WINS } from '@/__tests__/support/runFilter';
import { austria, england, hosted, NOW, WIN } from '@/__tests__/support/smallLeagues';
import { createTestServices } from '@/__tests__/support/testServices';

type Case = [state: string, matchId: string, proved: Criterion, texts: (string | RegExp)[]];

const weeksAgo = (weeks: number) => NOW - weeks * 7 * DAY;

/** Tajo and Ebro have met twice, and one of their cup ties went to extra time. No match has corners. */
const spanishMatches: MatchSketch[] = [
    { home: 'Tajo', away: 'Ebro', kickoff: weeksAgo(1), score: [2, 1], referee: 'Ruiz', yellowCards: [3, 2], redCards: [0, 1] },
    { id: 'gap', home: 'Tajo', away: 'Sil', kickoff: weeksAgo(2) },
    { home: 'Ebro', away: 'Tajo', kickoff: weeksAgo(3), score: [1, 1], extraTime: [1, 3], playOff: true },
    { home: 'Sil', away: 'Ebro', kickoff: weeksAgo(4), score: [4, 0], referee: 'Ruiz', yellowCards: [1, 1], redCards: [0, 0] },
    ...hosted('Turia', Array(30).fill(WIN)).map(({ corners: _none, ...match }) => match),
    { id: 'tajo', home: 'Tajo', away: 'Ebro', kickoff: NOW + DAY, referee: 'Ruiz' },
    { id: 'sil', home: 'Sil', away: 'Turia', kickoff: NOW + DAY },
];

const table = [
    { team: 'Sil', played: 1, points: 3, goalDiff: 4 },
    { team: 'Tajo', played: 1, points: 3, goalDiff: 1 },
    { team: 'Ebro', played: 2, points: 0, goalDiff: -5 },
];

const services = () =>
    createTestServices({
        snapshots: [austria(), england(), buildSnapshot({ id: 'es.1', countryCode: 'ES', matches: spanishMatches, table })],
    });

const lastTwo = { venue: 'all', window: 2 } as const;

async function expectProof(...[_state, matchId, proved, texts]: Case) {
    await runFilter([proved], `/proof/${matchId}`, services());
    texts.forEach((text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());
}

beforeEach(() => resize(390));

describe('a proof never misleads', () => {
    it.each<Case>([
        [
            'a table is dated by its latest result, and says what it lacks',
            'tajo',
            criterion('tablePosition'),
            [/Position 2 of 3\sResults up to 30\/12\/26/, 'The table lacks 1 result of this season.'],
        ],
        [
            'a streak shows the match without a result that it runs across',
            'tajo',
            criterion('unbeatenStreak', { ...lastTwo, threshold: 1 }),
            ['1 match with no result yet may have ended this run.', 'No result yet: 23/12/26 · Tajo vs Sil'],
        ],
        ['a league without corners says so', 'tajo', criterion('totalCorners'), ['No corner data', /do not include that figure/]],
        [
            'a share has its percent sign',
            'avon',
            criterion('win', { aggregation: 'share', threshold: 60 }),
            ['80%', /needs ≥ 60%/, 'Wins: 4 of 5 matches = 80%'],
        ],
        [
            'a saved average of yeses is a percentage too',
            'avon',
            { ...THREE_HOME_WINS, aggregation: 'avg', threshold: 0.6 },
            ['80%', /needs ≥ 60%/, 'Wins: 4 of 5 matches = 80%'],
        ],
        [
            'table arithmetic names its numbers',
            'avon',
            criterion('tablePointsBehindLeader'),
            ['Points behind leader: 16 (leader’s points) − 13 (its points) = 3', 'Leader', 'Brent'],
        ],
        [
            'a run of exactly the window’s length has no plus',
            'avon',
            criterion('unbeatenStreak', { window: 3, comparator: 'eq', threshold: 3 }),
            ['3', 'The criterion counts the run only within the last 3 matches.'],
        ],
    ])('%s', expectProof);
});

describe('Proof', () => {
    it.each<Case>([
        [
            'a match with no data, and the arithmetic of an average',
            'avon',
            criterion('cornerDifference'),
            [
                'Corner difference: (4 + 4 + 4 + 4 − 4) ÷ 5 = 12 ÷ 5 = 2.40',
                'no data',
                /^Last 5 with data/,
                /^1 match has no data/,
                'Corners 2–6',
                /^The content is statistical/,
            ],
        ],
        ['a sum', 'calder', criterion('goalsFor', { aggregation: 'sum' }), ['Goals scored: 0 + 2 + 0 + 2 + 0 = 4']],
        ['the end of a streak', 'avon', criterion('winStreak'), [/^Winning streak: 2 matches/, 'This match ended the run']],
        ['a streak that fills the window', 'avon', criterion('unbeatenStreak'), ['5+', /may be longer/]],
        ['missing results', 'calder', THREE_HOME_WINS, ['1 past match has no result yet, and is not counted.']],
        ['a team with no table row', 'calder', criterion('tablePosition'), ['No data', /^Calder is in no downloaded league table/]],
        ['a team yet to play', 'brent', criterion('tablePosition', { subject: 'away' }), [/^Eden has not played/]],
        ['an opponent in another table', 'avon', criterion('tablePlacesAboveOpponent'), [/not in the same table/]],
        ['an unknown match', 'nowhere', THREE_HOME_WINS, ['This match is not in the downloaded leagues']],
        [
            'two teams added together',
            'tajo',
            criterion('goalsFor', { subject: 'combined', ...lastTwo }),
            ['1.50 (Tajo) + 1.00 (Ebro) = 2.50'],
        ],
        [
            'a lead',
            'tajo',
            criterion('goalsFor', { subject: 'awayLead', ...lastTwo }),
            ['1.00 (Ebro) − 1.50 (Tajo) = −0.50', 'Fail'],
        ],
        [
            'one team of two',
            'tajo',
            criterion('win', { subject: 'either', ...lastTwo, threshold: 1 }),
            ['1/2', '0/2', 'One team is enough, so the criterion passes.'],
        ],
        [
            'the meetings, and one that went to extra time',
            'tajo',
            criterion('totalGoals', { subject: 'headToHead', ...lastTwo }),
            [/^Last 2 meetings/, '1–1', 'Score after 90 minutes. It ended 3–1 aet'],
        ],
        [
            'the referee’s matches',
            'tajo',
            criterion('totalCards', { subject: 'referee', ...lastTwo }),
            ['Ruiz', 'Sil vs Ebro', /Yellow 3–2\sRed 0–1/, '4.00'],
        ],
        ['a fixture with no referee', 'sil', criterion('totalCards', { subject: 'referee', ...lastTwo }), ['No referee named']],
        ['a played match as it stood', 'eng.1-1', THREE_HOME_WINS, ['As it stood before kick-off', 'Wins: 3 of 5 matches']],
    ])('explains %s', expectProof);

    it('shows a season’s latest matches, and the rest on request', async () => {
        await runFilter([criterion('totalGoals', { subject: 'league', venue: 'all' })], '/proof/tajo', services());
        expect(screen.getByText('Total goals: 69 (in total) ÷ 33 (matches) = 2.09')).toBeOnTheScreen();
        const matches = () => within(screen.getByTestId('evidence')).getAllByRole('link');
        expect(matches()).toHaveLength(7);
        await press(/^Show older matches/);
        expect(matches()).toHaveLength(33);
    });

    it('gives every verdict at once, a mirrored pair on one card, and the tables by a tap', async () => {
        const scored = criterion('goalsFor', { ...lastTwo, threshold: 1 });
        await runFilter([scored, criterion('loss', { ...lastTwo, threshold: 1 }), forOtherTeam(scored)], '/proof/tajo', services());
        expect(screen.getByText('Fails 1 of 3 criteria')).toBeOnTheScreen();
        expect(screen.getByText('2. Home · Defeats')).toBeOnTheScreen();
        const [pair, single] = screen.getAllByTestId('criterion-proof');
        expect(pair).toHaveTextContent(/Tajo1\.50Pass.*Ebro1\.00Pass/);
        expect(single).toHaveTextContent(/Tajo0\/2Fail/);

        const tables = () => screen.queryAllByTestId('evidence');
        expect(tables()).toHaveLength(0);
        await press(/Tajo 0\/2/);
        expect(tables()).toHaveLength(1);
        await press('Open all tables');
        expect(tables()).toHaveLength(3);
    });

    it('steps through the list in its present order, and leads to a team', async () => {
        await runFilter([criterion('win', { threshold: 2 })]);
        await press('Sort by Wins');
        await press(/^Avon/);
        const fixture = () => screen.getByTestId('proof-fixture');
        expect(screen.getByRole('button', { name: 'Previous fixture' })).toBeDisabled();
        await press('Next fixture');
        expect(fixture()).toHaveTextContent(/Mürz/);
        await press('Next fixture');
        expect(fixture()).toHaveTextContent(/Calder/);
        expect(screen.getByText('3 of 3')).toBeOnTheScreen();
        await press('Previous fixture');

        await press('Enns', 'link');
        expect(screen.getByRole('heading', { name: 'Enns' })).toBeOnTheScreen();
    });

    it('opens under a template with no run, and says when a filter is gone', async () => {
        await renderApp(`/proof/avon?filter=${TEMPLATES[0].key}`, services());
        expect(screen.getByText('Wins: 4 of 5 matches')).toBeOnTheScreen();
        await screen.unmount();

        await renderApp('/proof/avon?filter=deleted', services());
        expect(screen.getByText('This filter is no longer saved')).toBeOnTheScreen();
    });
});
