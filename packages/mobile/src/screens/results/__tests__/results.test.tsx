import { MINUTE, newCriterion, withMeasure, type Criterion, type MeasureKey } from '@football-filter/shared';
import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { renderApp } from '@/__tests__/support/renderApp';
import { createTestServices } from '@/__tests__/support/testServices';
import { selectLastCount } from '@/state/filters/filtersSlice';
import { openResults } from '@/state/results';
import { resyncLeague } from '@/state/sync';
import { austria, england, englishMatches } from './world';

const criterion = (measureKey: MeasureKey, changes: Partial<Criterion> = {}): Criterion => ({
    ...withMeasure(newCriterion(), measureKey, changes.aggregation),
    ...changes,
});

const THREE_HOME_WINS = criterion('win');

async function run(criteria: Criterion[], route = '/results') {
    const services = createTestServices({ snapshots: [austria(), england()] });
    const { store } = await renderApp('/', services);
    await act(async () => {
        store.dispatch(openResults({ name: '', criteria, daysAhead: 3, leagueIds: [] }));
        router.push(route as never);
    });
    return { store, services };
}

const rows = () => screen.queryAllByRole('button', { name: /(Home|Away) · / });
const rowLabels = () => rows().map((row) => row.props.accessibilityLabel as string);
const press = (name: string | RegExp) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

const scaleText = (fontScale: number) => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });

beforeEach(() => scaleText(1));

describe('Results', () => {
    it('acceptance check 1: Criterion with full history', async () => {
        await run([THREE_HOME_WINS]);
        expect(screen.getByText('2 of 4 fixtures')).toBeOnTheScreen();

        for (const [team, wins] of [
            ['Avon', 4],
            ['Mürz', 3],
        ] as const) {
            await press(new RegExp(`^${team}.*Home · Wins ${wins}/5`));
            const proof = within(screen.getByTestId('criterion-proof'));
            expect(proof.getByText('Pass')).toBeOnTheScreen();
            expect(proof.getAllByText('Home')).toHaveLength(5);
            expect(proof.getAllByText(/^W \d–\d$/)).toHaveLength(wins);
            await press('Back');
        }
    });

    it('acceptance check 2: Criterion with short history', async () => {
        await run([THREE_HOME_WINS]);
        expect(screen.queryByText('Brent')).toBeNull();

        await press('Did not match (2)');
        await press(/^Brent vs Eden/);
        const proof = within(screen.getByTestId('criterion-proof'));
        expect(proof.getByText('Only 2 matches available')).toBeOnTheScreen();
        expect(proof.getByText('Fail')).toBeOnTheScreen();
    });

    it('lists the own country first, and gives the cut-off', async () => {
        await run([THREE_HOME_WINS]);
        expect(rowLabels()).toEqual([expect.stringMatching(/^Avon/), expect.stringMatching(/^Mürz/)]);
        expect(screen.getByText(/^Kick-off by Sat,? 9 Jan/)).toBeOnTheScreen();
    });

    it('names the values once over their column, where each team has one, until the text is large', async () => {
        await run([THREE_HOME_WINS]);
        expect(screen.getAllByText('Wins')).toHaveLength(2);
        expect(within(rows()[0]).getByText('4/5')).toBeOnTheScreen();

        act(() => scaleText(2));
        expect(within(rows()[0]).getByText('Wins 4/5')).toBeOnTheScreen();
    });

    it('names every value of a long filter, numbers those of one name, and folds its sentences', async () => {
        const loose = (['goalsFor', 'points', 'totalGoals'] as const).map((key) => criterion(key, { threshold: 1 }));
        await run([THREE_HOME_WINS, criterion('win', { window: 3, threshold: 1 }), ...loose]);
        expect(rows()[0]).toHaveTextContent(
            /1\. Wins 4\/52\. Wins 2\/3Goals scored \(avg\) 1\.80Points \(avg\) 2\.60Total goals \(avg\) 2\.00/
        );

        expect(screen.getAllByText(/^The home team/)).toHaveLength(2);
        await press('and 3 more criteria');
        expect(screen.getAllByText(/^The home team/)).toHaveLength(5);
    });

    it('offers the misses and the builder when nothing matches', async () => {
        await run([criterion('win', { threshold: 5 })]);
        expect(screen.getByText('No upcoming matches meet these criteria.')).toBeOnTheScreen();
        expect(screen.getByText('Did not match (4)')).toBeOnTheScreen();

        await act(async () => fireEvent.press(screen.getByText('Edit filter')));
        expect(screen).toHavePathname('/builder');
        expect(screen.getByText('The home team won each of its last 5 home matches')).toBeOnTheScreen();
    });

    it('keeps its rows through a finish and the re-sync, until newer data is asked for', async () => {
        const { store, services } = await run([THREE_HOME_WINS]);
        const finished = englishMatches.map((match) =>
            match.id === 'avon' ? { ...match, status: 'finished' as const, score: [2, 1] as const } : match
        );
        services.backend.snapshots = [austria(), england(finished)];
        await act(() => store.dispatch(resyncLeague('eng.1')));
        await act(() => jest.advanceTimersByTimeAsync(MINUTE));
        expect(rows()).toHaveLength(2);

        await press('Show newer data');
        expect(rowLabels()).toEqual([expect.stringMatching(/^Mürz/)]);
    });

    it('records the count of a template only when it is run as it stands', async () => {
        const { store } = await run([THREE_HOME_WINS]);
        const template = { id: 'strongHomeForm', name: '', daysAhead: 3, leagueIds: [] };
        await act(async () => store.dispatch(openResults({ ...template, criteria: [THREE_HOME_WINS] })));
        await act(async () => store.dispatch(openResults({ ...template, criteria: [criterion('loss')] })));
        expect(selectLastCount(store.getState(), template.id)).toBe(2);
    });

    it('finds its filter again after a restart, and says what to do without one', async () => {
        const fresh = createTestServices();
        await renderApp('/results', fresh);
        expect(screen.getByText('Run a filter to see its results')).toBeOnTheScreen();
        screen.unmount();

        const { services } = await run([THREE_HOME_WINS]);
        screen.unmount();
        await renderApp('/proof/avon', services);
        expect(await screen.findByText('Wins: 4 of 5 matches')).toBeOnTheScreen();
    });
});

describe('Did not match', () => {
    it('lists the nearest first with what each failed, and searches by team', async () => {
        await run([criterion('win', { threshold: 4 }), criterion('goalsFor', { threshold: 1 })], '/misses');
        expect(rowLabels()).toEqual([
            expect.stringMatching(/^Mürz.*Home · Wins 3\/5 needs\s≥\s4$/),
            expect.stringMatching(/^Calder.*Wins 2\/5.*Goals scored \(avg\) 0\.80.*Calder: 1 newer match has no result yet$/),
            expect.stringMatching(/^Brent.*Only 2 matches available$/),
        ]);

        await act(async () => fireEvent.changeText(screen.getByLabelText('Search by team'), 'murz'));
        expect(rowLabels()).toEqual([expect.stringMatching(/^Mürz/)]);
    });
});

describe('Proof', () => {
    it.each<[string, string, Criterion, (string | RegExp)[]]>([
        [
            'a match with no data, and the arithmetic of an average',
            'avon',
            criterion('cornerDifference'),
            [
                'Corner difference: (4 + 4 + 4 + 4 − 4) ÷ 5 = 12 ÷ 5 = 2.40',
                'no data',
                'Last 5 with data',
                /^1 match has no data/,
                'The figures of Avon come first.',
                'Corners 2–6',
                /^The content is statistical/,
            ],
        ],
        ['a sum', 'calder', criterion('goalsFor', { aggregation: 'sum' }), ['Goals scored: 0 + 2 + 0 + 2 + 0 = 4']],
        ['the end of a streak', 'avon', criterion('winStreak'), [/^Winning streak: 2 matches/, 'This match ended the run']],
        ['a streak that fills the window', 'avon', criterion('unbeatenStreak'), ['5+', /may be longer/]],
        ['missing newer results', 'calder', THREE_HOME_WINS, [/^1 newer match of Calder has no result yet/]],
        [
            'the table rows',
            'avon',
            criterion('tablePointsBehindLeader'),
            ['Points behind leader', '16 − 13 = 3', 'Leader', 'Brent'],
        ],
        ['a team with no table row', 'calder', criterion('tablePosition'), ['No data', /^Calder is in no downloaded league table/]],
        ['a team yet to play', 'brent', criterion('tablePosition', { subject: 'away' }), [/^Eden has not played/]],
        ['an opponent in another table', 'avon', criterion('tablePlacesAboveOpponent'), [/not in the same table/]],
        ['an unknown match', 'nowhere', THREE_HOME_WINS, ['This match is not in the downloaded leagues']],
    ])('explains %s', async (_state, matchId, proved, texts) => {
        await run([proved], `/proof/${matchId}`);
        texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
    });

    it('shows every criterion, also after one has failed', async () => {
        await run([criterion('loss'), THREE_HOME_WINS], '/proof/avon');
        expect(screen.getByText('Fails 1 of 2 criteria')).toBeOnTheScreen();
        expect(screen.getAllByText(/^(Pass|Fail)$/).map(({ props }) => props.children)).toEqual(['Fail', 'Pass']);
        expect(screen.getByRole('button', { name: /Home · Defeats 0\/5 needs/ })).toBeOnTheScreen();
    });
});
