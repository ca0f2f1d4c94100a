import { newCriterion } from '@football-filter/shared';
import { buildSnapshot } from '@football-filter/shared/src/testing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from 'expo-router/testing-library';
import { button, choose, field, press, SENTENCE, storeFilter, type } from '@/__tests__/support/filterScreens';
import { renderApp } from '@/__tests__/support/renderApp';
import { createTestServices } from '@/__tests__/support/testServices';

const THRESHOLD = 'In how many matches';
const SHARE = 'In what share of matches';

const cards = () => screen.getAllByLabelText(/^Criterion \d+$/);
const sentences = () => cards().map((card) => within(card).getAllByText(/ (last|season|table|run)\b/)[0].props.children);

async function chooseMeasure(search: string, name: RegExp) {
    await press(/^Measure: /);
    await type('Search measures', search);
    await choose(name);
}

async function chooseSubject(name: RegExp) {
    await press(/^Whose record: /);
    await choose(name);
}

/** A's next match, after three wins in its last five at home. */
function withOneFixture() {
    const past = [1, 1, 1, 0, 0].map((goals, day) => ({
        kickoff: `2026-12-0${day + 1}`,
        home: 'A',
        away: 'B',
        score: [goals, 0] as const,
    }));
    return createTestServices({
        snapshots: [buildSnapshot({ matches: [...past, { kickoff: '2027-01-07', home: 'A', away: 'B' }] })],
    });
}

it('acceptance check 3: Invalid threshold', async () => {
    await renderApp('/builder');
    await type(THRESHOLD, '6');
    expect(screen.getByText('This cannot be more than the number of matches checked (5).')).toBeOnTheScreen();
    expect(button('Save')).toBeDisabled();
    expect(button('Run')).toBeDisabled();
});

it('counts while the user edits, names the criterion that empties the filter, and asks before leaving', async () => {
    await renderApp('/builder', withOneFixture());
    expect(await screen.findByText('1 of 1 fixture')).toBeOnTheScreen();
    await press(`Increase: ${THRESHOLD}`);
    expect(screen.getByText('0 of 1 fixture')).toBeOnTheScreen();
    expect(screen.getByText('None pass criterion 1')).toBeOnTheScreen();
    await press('Back');
    await press('Keep editing');
    expect(field(THRESHOLD)).toHaveDisplayValue('4');
    await press('Back');
    await press('Discard');
    expect(button('New filter')).toBeOnTheScreen();
});

describe('numbers', () => {
    it('turns a count into the same percentage, which is typed as one', async () => {
        await renderApp('/builder');
        await choose('Percent');
        expect(field(SHARE)).toHaveDisplayValue('60');
        await type(SHARE, '75%');
        expect(sentences()).toEqual(['The home team won at least 75% of its last 5 home matches']);
        await type(SHARE, '400');
        expect(screen.getByText('Enter a number from 0 to 100.')).toBeOnTheScreen();
    });

    it('shows a saved average of a yes/no measure as a percentage, and runs a senseless one only once it is mended', async () => {
        await storeFilter({ criteria: [{ ...newCriterion(), aggregation: 'avg', threshold: 4 }] });
        await renderApp('/builder?id=a');
        expect(field(SHARE)).toHaveDisplayValue('400');
        expect(button('Run')).toBeDisabled();
        await type(SHARE, '60');
        expect(sentences()).toEqual(['The home team won at least 60% of its last 5 home matches']);
        expect(button('Run')).toBeEnabled();
    });

    it('keeps a half-typed number, and drops it for another aggregation', async () => {
        await renderApp('/builder');
        await chooseMeasure('total goals', /^Total goals/);
        await type('Average per match', '2,');
        expect(field('Average per match')).toHaveDisplayValue('2,');
        await choose('Sum');
        expect(field('Sum over the matches')).toHaveDisplayValue('15');
    });

    it('refuses the top 0 and the top 2.5', async () => {
        await renderApp('/builder');
        await chooseMeasure('rank', /^Table position/);
        await type('Value in the table', '0');
        expect(screen.getByText('Enter a number from 1 to 100.')).toBeOnTheScreen();
        await type('Value in the table', '2.5');
        expect(screen.getByText('Enter a whole number.')).toBeOnTheScreen();
    });

    it('leaves room for an exact streak, once the window has been typed', async () => {
        await renderApp('/builder');
        await chooseMeasure('winning streak', /^Winning streak/);
        await choose('Exactly');
        await type('Last matches', '1');
        expect(field('Last matches')).toHaveDisplayValue('1');
        await fireEvent(field('Last matches'), 'blur');
        expect(field('Last matches')).toHaveDisplayValue('4');
    });
});

describe('criteria', () => {
    it('keeps further subjects and scopes one tap away, with only the choices that they take', async () => {
        await renderApp('/builder');
        expect(screen.queryByRole('radio', { name: /^Both teams|^As in this fixture|^This season/ })).toBeNull();
        await chooseSubject(/^Both teams/);
        expect(screen.getByRole('radio', { name: 'As in this fixture' })).toBeChecked();
        await press(/^Matches from/);
        await choose(/^This season/);
        expect(field('Fewest matches')).toHaveDisplayValue('5');

        await chooseSubject(/^Referee/);
        expect(screen.queryByLabelText('Venue')).toBeNull();
        await press(/^Measure: /);
        await type('Search measures', 'streak');
        expect(screen.getByText('No measure found')).toBeOnTheScreen();
    });

    it('sets a criterion up from "over 2.5"', async () => {
        await renderApp('/builder');
        await press('Add criterion');
        await type('Search measures', 'over 2.5');
        await choose(/^Total goals: over 2.5/);
        expect(sentences()).toEqual([SENTENCE, 'At least 3 of the home team’s last 5 home matches had over 2.5 goals']);
    });

    it('opens the picker at the chosen measure', async () => {
        await storeFilter({ criteria: [{ ...newCriterion(), measureKey: 'tablePoints', threshold: 20 }] });
        await renderApp('/builder?id=a');
        await press(/^Measure: /);
        expect(await screen.findByRole('radio', { name: /^League points/ })).toBeChecked();
    });

    it('duplicates one, removes it, and puts it back as it was', async () => {
        const both = [SENTENCE, SENTENCE.replace('3', '4')];
        await renderApp('/builder');
        await press('Duplicate criterion');
        await type(THRESHOLD, '4');
        expect(sentences()).toEqual(both);
        await press('Remove criterion');
        expect(sentences()).toEqual([SENTENCE]);
        await press('Undo');
        expect(sentences()).toEqual(both);
    });

    it('does not undo a removal into an eleventh criterion, and says why', async () => {
        await storeFilter({ criteria: Array.from({ length: 10 }, newCriterion) });
        await renderApp('/builder?id=a');
        await press(/^Criterion 1 /);
        await press('Remove criterion');
        await press(/^Criterion 1 /);
        await press('Duplicate criterion');
        await press('Undo');
        expect(cards()).toHaveLength(10);
        expect(screen.getAllByText('A filter holds up to 10 criteria.')).toHaveLength(2);
    });

    it('resets a condition that no control could mend', async () => {
        await storeFilter({ criteria: [{ ...newCriterion(), perMatchValue: 0 }] });
        await renderApp('/builder?id=a');
        expect(button('Run')).toBeDisabled();
        await press('Reset the condition');
        expect(sentences()).toEqual([SENTENCE]);
        expect(button('Run')).toBeEnabled();
    });
});

describe('saving', () => {
    async function runAndReturn() {
        await screen.findByText(/ of 1 fixture/);
        await press('Run');
        await press('Back');
    }

    it('puts the count of a run before Save on the new card', async () => {
        await renderApp('/builder', withOneFixture());
        await runAndReturn();
        await press('Save');
        await type('Name', 'Home form');
        await press('Save');
        expect(screen.getByText('1 match last run')).toBeOnTheScreen();
    });

    it('puts it on an edited filter’s card too', async () => {
        await storeFilter();
        await renderApp('/builder?id=a', withOneFixture());
        await type(THRESHOLD, '4');
        await runAndReturn();
        await press('Save');
        await press('Save');
        expect(screen.getByText('0 matches last run')).toBeOnTheScreen();
    });

    it('goes on editing the filter that was saved on Results', async () => {
        await renderApp('/builder', withOneFixture());
        await type(THRESHOLD, '2');
        await press('Run');
        await press(/^Save/);
        await type('Name', 'Home form');
        await press('Save');
        await press('Back');
        await type(THRESHOLD, '1');
        await press('Save');
        await press('Save');
        expect(screen.getAllByRole('button', { name: /^Run / })).toHaveLength(1);
        expect(screen.getByText(SENTENCE.replace('3', '1'))).toBeOnTheScreen();
    });

    it('refuses a name that cannot be seen, and keeps a typed name through Cancel', async () => {
        await renderApp('/builder');
        await press('Save');
        await type('Name', '\u200b');
        await press('Save');
        expect(screen.getByText('Give the filter a name.')).toBeOnTheScreen();
        await type('Name', 'Home form');
        await press('Cancel');
        await press('Save');
        expect(field('Name')).toHaveDisplayValue('Home form');
    });

    it('shows a failed save, and saves the same filter at the next try', async () => {
        await renderApp('/builder?id=strongHomeForm');
        await press('Save');
        jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
        await press('Save');
        expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
        await press('Save');
        expect(button('Run Strong home form (2)')).toBeOnTheScreen();
    });
});
