import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';
import { button, press, storeFilter, type } from '@/__tests__/support/filterScreens';
import { renderApp } from '@/__tests__/support/renderApp';
import { SOME_LEAGUE_IDS, someLeagues } from '@/__tests__/support/someLeagues';
import { createTestServices } from '@/__tests__/support/testServices';

const box = (name: string | RegExp) => screen.getByRole('checkbox', { name });
const tick = (name: string | RegExp) => fireEvent.press(box(name));

async function openPicker() {
    await renderApp('/builder', createTestServices({ snapshots: someLeagues({}, ['at.1', 'de.1', 'eng.1', 'es.1', 'es.2']) }));
    await press('Leagues: All leagues');
}

it('lists the own country first, says what each league holds, and ticks and clears a whole country', async () => {
    await openPicker();
    expect(screen.getAllByRole('checkbox')[1]).toHaveTextContent(/England/);
    expect(box(/^La Liga/)).toHaveTextContent(/Last result Tue.* 5 Jan.*Goals/s);
    await tick(/^La Liga/);
    expect(box(/Spain/)).toBePartiallyChecked();
    await tick(/Spain/);
    expect(box(/^Segunda/)).toBeChecked();
    await tick(/Spain/);
    expect(box(/^All leagues/)).toBeChecked();
});

it('leaves one out of all, found without its accent', async () => {
    await openPicker();
    await press('Tick all');
    await type('Search leagues or countries', 'division');
    await tick(/^Segunda/);
    await press('Done');
    expect(button('Leagues: All but Segunda División (Spain)')).toBeOnTheScreen();
});

it('shows only what is chosen, and keeps a row that is then cleared', async () => {
    await openPicker();
    await tick(/^La Liga/);
    await tick(/^Premier League/);
    await tick(/^Only chosen/);
    expect(screen.queryByRole('checkbox', { name: /^Bundesliga|^Segunda/ })).toBeNull();
    await tick(/^La Liga/);
    expect(box(/^La Liga/)).not.toBeChecked();
});

it('selects My leagues with one tap', async () => {
    await AsyncStorage.setItem('pinnedLeagues', JSON.stringify(['es.1', 'es.2', 'at.1']));
    await openPicker();
    await press('My leagues');
    await press('Done');
    expect(button('Leagues: Bundesliga (Austria), Spain')).toBeOnTheScreen();
});

it.each([
    [['at.1'], 'Bundesliga (Austria)'],
    [['es.1', 'es.2', 'gone.1'], 'Spain and 1 more league'],
    [['eng.1', 'es.1', 'es.2', 'it.1', 'fr.1'], 'Premier League (England), Ligue 1 (France) and 3 more leagues'],
    [SOME_LEAGUE_IDS.filter((id) => !id.startsWith('es.')), 'All but Spain'],
    [SOME_LEAGUE_IDS, '14 leagues'],
    [['gone.1'], '1 league'],
])('names %j on the card as "%s"', async (leagueIds, name) => {
    await storeFilter({ leagueIds });
    await renderApp('/', createTestServices({ snapshots: someLeagues() }));
    expect(screen.getByText(`Next 3 days · ${name}`)).toBeOnTheScreen();
});
