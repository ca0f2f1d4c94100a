import { newCriterion } from '@football-filter/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTestServices } from '@/__tests__/support/testServices';
import { createAppStore } from '../../store';
import { selectLastCount, selectSavedFilters, selectFilterTab } from '../filtersSlice';
import { recordRun, restoreFilters, saveFilter } from '../filterThunks';

const STORED =
    '{"id":"a","name":"Home form","criteria":[{"subject":"home","venue":"home","window":5,"measureKey":"win",' +
    '"aggregation":"count","comparator":"gte","threshold":3,"perMatchComparator":"eq","perMatchValue":1}],' +
    '"daysAhead":3,"leagueIds":["eng.1"],"isTemplate":false,"createdAt":1,"updatedAt":2}';

const named = (name: string) => ({ name, criteria: [newCriterion()], daysAhead: 3, leagueIds: ['eng.1'] });

async function start() {
    const store = createAppStore(createTestServices());
    await store.dispatch(restoreFilters());
    return store;
}

it('opens the released format, whatever damaged records lie beside it', async () => {
    await AsyncStorage.multiSet([
        ['filter:cut', STORED.slice(0, 80)],
        ['filter:a', STORED],
        ['filter:odd', '{"id":"odd"}'],
        ['lastCount:a', '{"filterId":"a","count":37,"sample":false}'],
    ]);
    const state = (await start()).getState();
    expect(selectSavedFilters(state)).toEqual([JSON.parse(STORED)]);
    expect(selectLastCount(state, 'a')).toBe(37);
    expect(selectFilterTab(state)).toBe('mine');
});

it('writes the released format, and an edit clears the last count', async () => {
    await AsyncStorage.setItem('filter:a', STORED);
    const store = await start();
    await store.dispatch(recordRun(named('Home form'), 37));
    expect(selectLastCount((await start()).getState(), 'a')).toBe(37);
    await store.dispatch(saveFilter({ ...named('Home form'), daysAhead: 7 }, 'a'));
    expect(JSON.parse((await AsyncStorage.getItem('filter:a'))!)).toEqual({
        ...JSON.parse(STORED),
        daysAhead: 7,
        updatedAt: expect.any(Number),
    });
    expect(selectLastCount((await start()).getState(), 'a')).toBeNull();
});

it('gives a count to whatever asks the same, however its leagues are ordered, and to nothing else', async () => {
    const store = await start();
    await store.dispatch(recordRun({ ...named(''), leagueIds: ['es.1', 'eng.1'] }, 12));
    await store.dispatch(saveFilter({ ...named('Same'), leagueIds: ['eng.1', 'es.1'] }, 'same'));
    await store.dispatch(saveFilter(named('Other'), 'other'));
    expect(['same', 'other'].map((id) => selectLastCount(store.getState(), id))).toEqual([12, null]);
});

it.each([
    ['nameEmpty', named('  ')],
    ['nameTooLong', named('x'.repeat(61))],
    ['nameTaken', named(' HOME  form')],
    ['invalidFilter', { ...named('New'), criteria: [{ ...newCriterion(), measureKey: 'xg' }] }],
])('refuses a filter with %s', async (refusal, filter) => {
    await AsyncStorage.setItem('filter:a', STORED);
    expect(await (await start()).dispatch(saveFilter(filter))).toBe(refusal);
    expect(selectSavedFilters((await start()).getState())).toHaveLength(1);
});

it('holds 100 filters, which can still be edited', async () => {
    const store = await start();
    for (let number = 1; number <= 100; number++)
        expect(await store.dispatch(saveFilter(named(`No. ${number}`), `${number}`))).toHaveProperty('id');
    expect(await store.dispatch(saveFilter(named('One more')))).toBe('tooManyFilters');
    expect(await store.dispatch(saveFilter(named('Renamed'), '1'))).toHaveProperty('name', 'Renamed');
});
