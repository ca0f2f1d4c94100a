import { DAY, forOtherTeam, HOUR, MINUTE, SECOND, TEMPLATES } from '@football-filter/shared';
import { buildSnapshot, type MatchSketch } from '@football-filter/shared/src/testing';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { renderApp } from '@/__tests__/support/renderApp';
import {
    criterion,
    filterOf,
    hosts,
    press,
    resize,
    rowLabels,
    rows,
    runFilter,
    THREE_HOME_WINS,
    wait,
} from '@/__tests__/support/runFilter';
import { austria, england, englishMatches, hosted, NOW, WIN } from '@/__tests__/support/smallLeagues';
import { createTestServices } from '@/__tests__/support/testServices';
import { selectLastCount, selectSavedFilters } from '@/state/filters/filtersSlice';
import { togglePin } from '@/state/leagues';
import { openResults } from '@/state/results';
import { resyncLeague } from '@/state/sync';
import { shareCsvFile } from '../shareCsvFile';

jest.mock('../shareCsvFile', () => ({ shareCsvFile: jest.fn(async () => undefined) }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

/** Avon today with 4, Mürz tomorrow with 3, and Calder the day after with 2. */
const TWO_HOME_WINS = criterion('win', { threshold: 2 });

const search = (text: string) => fireEvent.changeText(screen.getByLabelText('Team or league'), text);
const withMatches = (...matches: MatchSketch[]) =>
    createTestServices({ snapshots: [austria(), england([...englishMatches, ...matches])] });

async function sortBy(name: RegExp) {
    await press(/^Sort: /);
    await press(name, 'radio');
}

async function exportedLines() {
    await press('More actions');
    await press(/^Export as CSV/);
    return jest.mocked(shareCsvFile).mock.lastCall![1].split('\r\n');
}

beforeEach(() => resize(390));

describe('Results', () => {
    it.each([/^By league/, /^By time/, /^Home · Wins/])('acceptance checks 1 and 2, sorted %s', async (order) => {
        await runFilter([THREE_HOME_WINS]);
        await sortBy(order);
        expect(screen.getByText('2 of 4 fixtures')).toBeOnTheScreen();
        expect(hosts()).toEqual(['Avon', 'Mürz']);

        for (const [team, wins] of Object.entries({ Avon: 4, Mürz: 3 })) {
            await press(new RegExp(`^${team}.*Home · Wins ${wins}/5`));
            const evidence = within(screen.getByTestId('evidence'));
            expect(evidence.getAllByText(/ · Home · /)).toHaveLength(5);
            expect(evidence.getAllByText('W')).toHaveLength(wins);
            await press('Back');
        }

        await press('Did not match (2)');
        await press(/^Brent vs Eden/);
        expect(within(screen.getByTestId('criterion-proof')).getByText('Only 2 matches available')).toBeOnTheScreen();
    });

    it('picks a day, searches, sorts and folds without running the filter again', async () => {
        const { services } = await runFilter([TWO_HOME_WINS]);
        await wait(SECOND);
        const run = jest.spyOn(services.football.announced(), 'run');
        expect(hosts()).toEqual(['Avon', 'Calder', 'Mürz']);

        await press('Tomorrow (1)', 'radio');
        expect(hosts()).toEqual(['Mürz']);
        await search('calder vs frome');
        expect(screen.getByText('The search finds fixtures on other days.')).toBeOnTheScreen();
        await press('Show all days');
        expect(hosts()).toEqual(['Calder']);
        await search('bundes');
        expect(hosts()).toEqual(['Mürz']);
        await search('');

        await press(/England, 2 fixtures$/);
        expect(hosts()).toEqual(['Mürz']);
        await sortBy(/^By time/);
        expect(hosts()).toEqual(['Avon', 'Mürz', 'Calder']);
        await press('Sort by Wins');
        expect(hosts()).toEqual(['Avon', 'Mürz', 'Calder']);
        await press('Sort by Wins');
        expect(hosts()).toEqual(['Calder', 'Mürz', 'Avon']);
        expect(run).not.toHaveBeenCalled();
    });

    it('puts My leagues after the own country and before the rest', async () => {
        const spain = buildSnapshot({
            id: 'es.1',
            countryCode: 'ES',
            matches: [...hosted('Tajo', Array(5).fill(WIN)), { home: 'Tajo', away: 'Ebro', kickoff: NOW + DAY }],
        });
        const services = createTestServices({ snapshots: [austria(), england(), spain] });
        const { store } = await runFilter([THREE_HOME_WINS], '/results', services);
        expect(hosts()).toEqual(['Avon', 'Mürz', 'Tajo']);
        await act(() => store.dispatch(togglePin('es.1')));
        expect(hosts()).toEqual(['Avon', 'Tajo', 'Mürz']);
    });

    it('writes an unknown time as TBC, last in its day', async () => {
        const untimed = { home: 'Avon', away: 'Wye', kickoff: '2027-01-07T12:00:00Z', timeKnown: false };
        await runFilter([THREE_HOME_WINS], '/results', withMatches(untimed));
        await sortBy(/^By time/);
        expect(hosts()).toEqual(['Avon', 'Mürz', 'Avon']);
        expect(rows()[2]).toHaveTextContent(/TBCAvonWye4\/5/);
    });

    it('gives a mirrored pair one column, and names each value once the text is large', async () => {
        const anyPoints = criterion('points', { venue: 'all', window: 1, threshold: 0 });
        const rematch = { home: 'Avon', away: 'Brent', kickoff: NOW + DAY };
        await runFilter([anyPoints, THREE_HOME_WINS, forOtherTeam(anyPoints)], '/results', withMatches(rematch));
        expect(screen.getAllByRole('button', { name: 'Sort by Points (avg)' })[0]).toHaveTextContent(/^1 · 3/);
        expect(rows()[0]).toHaveTextContent(/AvonBrent3\.003\.004\/5/);

        await act(async () => resize(390, 2));
        expect(rows()[0]).toHaveTextContent(/Home · Points \(avg\)3\.00Home · Wins4\/5Away · Points \(avg\)3\.00/);
    });

    it('exports and copies what is shown, and a name stays text in a spreadsheet', async () => {
        const formula = [
            ...hosted('=1+1', Array(5).fill(WIN)),
            { home: '=1+1', away: 'Wye, "B"', kickoff: '2027-01-07T10:00:00Z' },
        ];
        await runFilter(
            [TWO_HOME_WINS, criterion('goalDifference', { comparator: 'lte', threshold: 5 })],
            '/results',
            withMatches(...formula)
        );
        await press('Sort by Wins');
        expect((await exportedLines()).slice(-1)).toEqual([expect.stringMatching(/,Calder,Frome,2,-1$/)]);

        await press('Tomorrow (2)', 'radio');
        expect(await exportedLines()).toEqual([
            '\ufeffDate,Time,Country,League,Home,Away,1. Home · Wins,2. Home · Goal difference (avg)',
            expect.stringMatching(/^2027-01-07,10:00,England,.*,"'=1\+1","Wye, ""B""",5,2$/),
            '2027-01-07,18:00,Austria,Bundesliga,Mürz,Enns,3,0',
        ]);

        await search('murz');
        await press('More actions');
        await press(/^Copy as text/);
        expect(jest.mocked(setStringAsync).mock.lastCall![0]).toMatch(
            /^1 fixture\n• The home team won[^]*Mürz vs Enns\nHome · Wins 3\/5/
        );
    });

    it('exports with semicolons where the decimal mark is a comma', async () => {
        const deviceLocale = { languageTag: 'en-ZA', regionCode: 'ZA' };
        await runFilter(
            [criterion('goalsFor', { threshold: 1.5 })],
            '/results',
            createTestServices({ snapshots: [england()], deviceLocale })
        );
        expect((await exportedLines())[1]).toMatch(/;Avon;Derwent;1,8$/);
    });

    it('saves a filter with its count, and marks what is new on its next run', async () => {
        const { store, services } = await runFilter([THREE_HOME_WINS]);
        await press('Save filter');
        await fireEvent.changeText(screen.getByLabelText('Name'), 'Home form');
        await press('Save');
        await wait(SECOND);
        const [saved] = selectSavedFilters(store.getState());
        expect(selectLastCount(store.getState(), saved.id)).toBe(2);
        expect(screen.getByRole('heading', { name: 'Home form' })).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Save filter' })).toBeNull();
        expect(screen.queryByText('New')).toBeNull();

        services.backend.snapshots = [austria(), england([...englishMatches, { home: 'Avon', away: 'Wye', kickoff: NOW + DAY }])];
        await act(() => store.dispatch(resyncLeague('eng.1')));
        for (const marked of [['Avon vs Wye'], []]) {
            await screen.unmount();
            await renderApp('/results', services);
            await wait(SECOND);
            expect(rows()).toHaveLength(3);
            expect(rowLabels().flatMap((label) => (label.includes(', New, ') ? label.split(',')[0] : []))).toEqual(marked);
        }
    });

    it('offers the misses and the builder when nothing matches', async () => {
        await runFilter([criterion('win', { threshold: 5 })]);
        expect(screen.getByText('No upcoming matches meet these criteria.')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Did not match (4)' })).toBeOnTheScreen();

        await fireEvent.press(screen.getByText('Edit filter'));
        expect(screen.getByRole('button', { name: 'Run' })).toBeOnTheScreen();
    });

    it('finds its filter again after a restart, and says what to do without one', async () => {
        await renderApp('/results');
        expect(screen.getByText('Run a filter to see its results')).toBeOnTheScreen();
        await screen.unmount();

        const { services } = await runFilter([THREE_HOME_WINS]);
        await screen.unmount();
        await renderApp('/proof/avon', services);
        expect(await screen.findByText('Wins: 4 of 5 matches')).toBeOnTheScreen();
    });
});

describe('an open Results', () => {
    const finished = englishMatches.map((match): MatchSketch =>
        match.id === 'avon' ? { ...match, status: 'finished', score: [2, 1] } : match
    );

    it('keeps its rows through a finish and the re-sync, until newer data is asked for', async () => {
        const { store, services } = await runFilter([THREE_HOME_WINS]);
        services.backend.snapshots = [austria(), england(finished)];
        await act(() => store.dispatch(resyncLeague('eng.1')));
        await wait(MINUTE);
        expect(hosts()).toEqual(['Avon', 'Mürz']);

        await press('Show newer data');
        expect(hosts()).toEqual(['Mürz']);
    });

    it('takes newer data when it is pulled down', async () => {
        const { services } = await runFilter([THREE_HOME_WINS]);
        services.backend.snapshots = [austria(), england(finished)];
        await act(async () => screen.getByTestId('results').props.refreshControl.props.onRefresh());
        await wait(SECOND);
        expect(hosts()).toEqual(['Mürz']);
    });

    it('offers a newer answer only once the clock has changed it', async () => {
        let now = NOW;
        await runFilter([THREE_HOME_WINS], '/results', createTestServices({ snapshots: [austria(), england()], clock: () => now }));
        now += HOUR;
        await wait(MINUTE);
        expect(screen.queryByText('Bring up to date')).toBeNull();

        now += 4 * HOUR;
        await wait(MINUTE);
        expect(hosts()).toEqual(['Avon', 'Mürz']);
        await press('Bring up to date');
        expect(hosts()).toEqual(['Mürz']);
    });

    it('shows the new day of a fixture that moves', async () => {
        const services = withMatches({ id: 'due', home: 'Avon', away: 'Wye', kickoff: NOW - MINUTE });
        await runFilter([THREE_HOME_WINS], '/results', services);
        await press(/^Today/, 'radio');
        const unplayed = { minute: null, homeGoals: null, awayGoals: null, timeKnown: true };
        services.backend.liveStates = [{ id: 'due', status: 'scheduled', kickoff: NOW + DAY, ...unplayed }];
        await wait(MINUTE);
        expect(rows()[1]).toHaveTextContent(/^Thu 712:00AvonWye/);
    });
});

describe('a run while leagues are downloading', () => {
    /** The backend lists both leagues, and holds back those named until `deliver` is called. */
    function downloading(...heldBack: string[]) {
        const services = createTestServices({ snapshots: [austria(), england()], firstRun: true });
        const snapshot = services.backend.snapshot.bind(services.backend);
        let deliver!: () => void;
        const delivered = new Promise<void>((resolve) => (deliver = resolve));
        services.backend.snapshot = async (id) => (heldBack.includes(id) ? delivered.then(() => snapshot(id)) : snapshot(id));
        return { services, deliver };
    }

    it.each(['/results', '/misses', '/proof/avon', '/look-back'])('says so on %s, and fills in by itself', async (route) => {
        const { services, deliver } = downloading('at.1', 'eng.1');
        await runFilter([THREE_HOME_WINS], route, services);
        await wait(SECOND);
        expect(screen.getByText('Leagues are still downloading')).toBeOnTheScreen();

        deliver();
        await wait(2 * SECOND);
        await wait(SECOND);
        expect(screen.queryByText('Leagues are still downloading')).toBeNull();
    });

    it('counts only the filter’s own leagues as missing, and puts no count on its card', async () => {
        const { store } = await runFilter([THREE_HOME_WINS], '/results', downloading('at.1').services);
        await wait(2 * SECOND);
        expect(screen.getByText('1 league is not downloaded yet, and so left out.')).toBeOnTheScreen();

        const [template] = TEMPLATES;
        await act(async () => store.dispatch(openResults({ ...template, id: template.key, name: '' })));
        expect(selectLastCount(store.getState(), template.key)).toBeNull();

        await act(async () => store.dispatch(openResults({ ...filterOf([THREE_HOME_WINS]), leagueIds: ['eng.1'] })));
        expect(screen.queryByText(/left out/)).toBeNull();
        await act(async () => router.push('/proof/avon'));
        expect(screen.getByText(/cup matches or earlier seasons may be missing/)).toBeOnTheScreen();
    });
});

describe('Did not match', () => {
    it('lists the nearest first with what each failed, and searches', async () => {
        await runFilter([criterion('win', { threshold: 4 }), criterion('goalsFor', { threshold: 1 })], '/misses');
        expect(rowLabels()).toEqual([
            expect.stringMatching(/^Mürz.*Home · Wins 3\/5 needs\s≥\s4$/),
            expect.stringMatching(/^Calder.*Wins 2\/5.*Goals scored \(avg\) 0\.80.*1 past match has no result yet$/),
            expect.stringMatching(/^Brent.*Only 2 matches available$/),
        ]);

        await search('styrian vs enns');
        expect(hosts()).toEqual(['Mürz']);
    });
});
