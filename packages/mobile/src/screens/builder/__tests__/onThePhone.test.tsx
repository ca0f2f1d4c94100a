import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { button, field, press, type } from '@/__tests__/support/filterScreens';
import { renderApp } from '@/__tests__/support/renderApp';

const THRESHOLD = 'In how many matches';

const modal = () => screen.container.queryAll(({ type }) => type === 'Modal')[0];
const shields = () => screen.queryAllByTestId('tap-shield', { includeHiddenElements: true });

function ancestorsOf(element: ReturnType<typeof field>): ReturnType<typeof field>[] {
    return element.parent ? [element.parent, ...ancestorsOf(element.parent)] : [];
}

afterEach(() => jest.restoreAllMocks());

it('shields a picker that has just opened, and the builder when it has just closed', async () => {
    await renderApp('/builder');
    await press(/^Measure: /);
    expect(ancestorsOf(shields()[0])).toContain(modal());
    await act(() => jest.advanceTimersByTime(400));
    expect(shields()).toHaveLength(0);

    await fireEvent.press(screen.getByRole('radio', { name: /^Draws/ }));
    expect(shields()).toHaveLength(1);
    await act(() => jest.advanceTimersByTime(400));
    expect(shields()).toHaveLength(0);
});

it.each([/^Measure: /, /^Whose record: /, /^Save$/])('lets %s open sideways, and closes it on the system’s Back', async (name) => {
    await renderApp('/builder');
    await press(name);
    expect(modal().props.supportedOrientations).toContain('landscape');
    await fireEvent(modal(), 'requestClose');
    expect(modal()).toBeUndefined();
    expect(field(THRESHOLD)).toBeOnTheScreen();
});

it('keeps fields and Run clear of the keyboard, takes taps while it is open, and closes it for a picker and a run', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await renderApp('/builder');
    const page = ancestorsOf(field(THRESHOLD)).find(({ props }) => 'bottomOffset' in props)!;
    expect(page.props).toMatchObject({ keyboardShouldPersistTaps: 'handled' });
    expect(page.props.bottomOffset).toBeGreaterThan(100);
    expect(ancestorsOf(button('Run')).some(({ props }) => props.offset?.opened !== undefined)).toBe(true);
    expect(field(THRESHOLD)).toHaveProp('keyboardType', 'number-pad');

    await press(/^Measure: /);
    expect(dismiss).toHaveBeenCalledTimes(1);
    await type('Search measures', 'over 0.5 goal difference');
    await fireEvent.press(screen.getByRole('radio', { name: /^Goal difference: / }));
    expect(field('In a single match')).toHaveProp('keyboardType', Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric');
    await press('Run');
    expect(dismiss).toHaveBeenCalledTimes(2);
});

it('asks before the hardware Back button discards a draft', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp('/builder');
    await type(THRESHOLD, '2');
    await act(() => void listen.mock.calls.reverse().some(([, handle]) => handle({} as never)));
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
