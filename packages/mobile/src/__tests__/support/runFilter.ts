import { changeCriterion, newCriterion, type Criterion, type MeasureKey } from '@football-filter/shared';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions, StyleSheet } from 'react-native';
import { openResults } from '@/state/results';
import { renderApp } from './renderApp';
import { austria, england } from './smallLeagues';
import { createTestServices } from './testServices';

/** The builder's starting values for a measure, on the home team's last 5 home matches, with `changes` laid over them as they are. */
export function criterion(measureKey: MeasureKey, changes: Partial<Criterion> = {}): Criterion {
    const { aggregation } = changes;
    return { ...changeCriterion(newCriterion(), { measureKey, ...(aggregation && { aggregation }) }), ...changes };
}

export const THREE_HOME_WINS = criterion('win');

export const filterOf = (criteria: Criterion[], name = '') => ({ name, criteria, daysAhead: 3, leagueIds: [] });

/** Starts the app, runs the criteria and goes to one of the run's screens. */
export async function runFilter(
    criteria: Criterion[],
    route = '/results',
    services = createTestServices({ snapshots: [austria(), england()] })
) {
    const { store } = await renderApp('/', services);
    await act(async () => {
        store.dispatch(openResults(filterOf(criteria)));
        router.push(route as never);
    });
    return { store, services };
}

type Element = ReturnType<typeof screen.getByTestId>;
const topOf = (element: Element): number => (StyleSheet.flatten(element.props.style)?.top as number) ?? topOf(element.parent!);

/** From the top down. A list recycles its rows, so the tree has them in no order. */
export const rows = () => screen.queryAllByTestId('fixture').sort((a, b) => topOf(a) - topOf(b));
export const rowLabels = () => rows().map((row) => (row.props.accessibilityLabel ?? row.props['aria-label']) as string);
export const hosts = () => rowLabels().map((label) => label.split(' ')[0]);

export const press = (name: string | RegExp, role = 'button') => fireEvent.press(screen.getAllByRole(role, { name })[0]);
export const wait = (milliseconds: number) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

export const resize = (width: number, fontScale = 1) => Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });
