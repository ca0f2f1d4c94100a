import { encodeFilterLink, newCriterion, payloadOfLink } from '@football-filter/shared';
import { buildSnapshot } from '@football-filter/shared/src/testing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Share } from 'react-native';
import { renderApp } from '@/__tests__/support/renderApp';
import { someLeagues } from '@/__tests__/support/someLeagues';
import { createTestServices } from '@/__tests__/support/testServices';

const SENTENCE = 'The home team won at least 3 of its last 5 home matches';
const HOME_FORM = { name: 'Home form', criteria: [newCriterion()], daysAhead: 3, leagueIds: [] as string[] };
const { link: LINK } = encodeFilterLink(HOME_FORM) as { link: string };

/** The last one, which is the dialog's where one is open. */
const button = (name: string) => screen.getAllByRole('button', { name: new RegExp(`^${name}$`) }).at(-1)!;
const press = (name: string) => act(async () => void fireEvent.press(button(name)));
const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);

const store = (changes = {}) =>
    AsyncStorage.setItem(
        'filter:a',
        JSON.stringify({ ...HOME_FORM, id: 'a', isTemplate: false, createdAt: 1, updatedAt: 1, ...changes })
    );

it('acceptance check 3: Invalid threshold', async () => {
    await renderApp('/builder');
    type('In how many matches', '6');
    expect(screen.getByText('This cannot be more than the number of matches checked (5).')).toBeOnTheScreen();
    expect(button('Save')).toBeDisabled();
    expect(button('Run')).toBeDisabled();
});

it('acceptance check 4: Save and delete', async () => {
    await renderApp();
    expect(screen.getByRole('radio', { name: 'Templates' })).toBeChecked();
    await press('New filter');
    await press('Save');
    type('Name', 'Home form');
    await press('Save');
    await press('Delete Home form');
    await press('Delete');
    expect(screen.getByText('No saved filters yet')).toBeOnTheScreen();
});

it('counts while the user edits, names the criterion that empties the filter, and asks before leaving', async () => {
    const homeGoals = [1, 1, 1, 0, 0];
    const past = homeGoals.map((goals, day) => ({
        kickoff: `2026-12-0${day + 1}`,
        home: 'A',
        away: 'B',
        score: [goals, 0] as const,
    }));
    const snapshots = [buildSnapshot({ matches: [...past, { kickoff: '2027-01-07', home: 'A', away: 'B' }] })];
    await renderApp('/builder', createTestServices({ snapshots }));
    expect(await screen.findByText('1 of 1 fixture')).toBeOnTheScreen();
    await press('Increase: In how many matches');
    expect(screen.getByText('0 of 1 fixture')).toBeOnTheScreen();
    expect(screen.getByText('None pass criterion 1')).toBeOnTheScreen();
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('shows a failed save, and saves the same filter at the next try', async () => {
    await renderApp('/builder?id=strongHomeForm');
    await press('Save');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
    await press('Save');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    await press('Save');
    expect(button('Run Strong home form \\(2\\)')).toBeOnTheScreen();
});

it('opens a saved filter that no longer validates with its error', async () => {
    await store({ criteria: [{ ...newCriterion(), measureKey: 'xg' }] });
    await renderApp();
    await press('Fix Home form');
    expect(screen.getByText(/Choose another, or update the app/)).toBeOnTheScreen();
    expect(button('Save')).toBeDisabled();
});

describe('criteria', () => {
    const sentences = () => screen.getAllByText(/^The (home|away) team/).map(({ props }) => props.children);

    it('finds a measure by its own words before its category’s, and starts it with sensible values', async () => {
        const offered = () => screen.getAllByRole('radio', { name: /^(Wins|Goals scored|Total corners|Winning streak)/ });
        await renderApp('/builder');
        await press('Add criterion');
        type('Search measures', 'GOALS');
        expect(screen.queryByRole('radio', { name: /^Draws/ })).toBeNull();
        type('Search measures', 'streaks');
        expect(offered()[0]).toHaveTextContent(/^Winning streak/);
        type('Search measures', 'offsides');
        expect(screen.getByText('No measure found')).toBeOnTheScreen();

        type('Search measures', 'corners total');
        fireEvent.press(offered()[0]);
        expect(sentences()).toEqual([SENTENCE, 'The home team saw at least 10 corners on average in its last 5 home matches']);
    });

    it('duplicates one, removes it, and puts it back as it was', async () => {
        const both = [SENTENCE, SENTENCE.replace('3', '4')];
        await renderApp('/builder');
        await press('Duplicate criterion');
        type('In how many matches', '4');
        expect(sentences()).toEqual(both);
        await press('Remove criterion');
        expect(sentences()).toEqual([SENTENCE]);
        await press('Undo');
        expect(sentences()).toEqual(both);
    });

    it('resets a condition that no control could mend', async () => {
        await store({ criteria: [{ ...newCriterion(), perMatchValue: 0 }] });
        await renderApp('/builder?id=a');
        expect(button('Run')).toBeDisabled();
        await press('Reset the condition');
        expect(sentences()).toEqual([SENTENCE]);
        expect(button('Run')).toBeEnabled();
    });
});

describe('leagues', () => {
    const box = (name: string | RegExp) => screen.getByRole('checkbox', { name });

    async function openPicker() {
        await renderApp('/builder', createTestServices({ snapshots: someLeagues({}, ['de.1', 'eng.1', 'es.1', 'es.2']) }));
        await press('Leagues: All leagues');
    }

    it('lists the own country first, and ticks and clears a whole country', async () => {
        await openPicker();
        expect(screen.getAllByRole('checkbox')[1]).toHaveTextContent(/^England/);
        fireEvent.press(box(/^La Liga/));
        expect(box(/^Spain/)).toBePartiallyChecked();
        fireEvent.press(box(/^Spain/));
        expect(box(/^Segunda/)).toBeChecked();
        fireEvent.press(box(/^Spain/));
        expect(box(/^All leagues/)).toBeChecked();
    });

    it('leaves one out of all, found without its accent', async () => {
        await openPicker();
        await press('Tick all, to leave some out');
        type('Search leagues or countries', 'division');
        expect(screen.getAllByRole('checkbox')).toHaveLength(2);
        fireEvent.press(box(/^Segunda/));
        await press('Done');
        expect(button('Leagues: All but Segunda División')).toBeOnTheScreen();
    });
});

describe('links', () => {
    it('hands one to the share sheet', async () => {
        const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
        await store();
        await renderApp();
        await press('Share Home form');
        await press('Share');
        expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(LINK) });
    });

    it('refuses to make one that is too long', async () => {
        await store({ leagueIds: Array.from({ length: 300 }, (_, number) => `eng.${number}`) });
        await renderApp();
        await press('Share Home form');
        expect(screen.getByText(/would be over 2,000 characters/)).toBeOnTheScreen();
    });

    it('opens one on a fresh install', async () => {
        await renderApp(`/shared?f=${payloadOfLink(LINK)}`, createTestServices({ firstRun: true }));
        expect(await screen.findByText(SENTENCE)).toBeOnTheScreen();
    });

    it('opens one from a pasted message, and never overwrites a filter of the same name', async () => {
        await store();
        await renderApp();
        await press('Paste a link');
        type('Link', `Look: ${LINK} !`);
        await press('Open');
        await press('Save');
        expect(screen.getByDisplayValue('Home form (2)')).toBeOnTheScreen();
    });

    it.each([
        ['Invalid link', payloadOfLink(LINK).slice(0, 40)],
        ['Update the app to open this filter', Buffer.from('{"v":2}').toString('base64url')],
        ['This link is too long', 'A'.repeat(2000)],
    ])('says "%s"', async (message, payload) => {
        await renderApp(`/shared?f=${payload}`);
        expect(await screen.findByText(message)).toBeOnTheScreen();
    });
});
