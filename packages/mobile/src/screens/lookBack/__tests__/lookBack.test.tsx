import { SECOND } from '@football-filter/shared';
import { act, screen } from 'expo-router/testing-library';
import { criterion, hosts, press, resize, rowLabels, runFilter, wait } from '@/__tests__/support/runFilter';

const WON_LAST_HOME_MATCH = criterion('win', { window: 1, threshold: 1 });

beforeEach(() => resize(390));

it('lists the matches found with their scores, beside the tally of all, and proves each as it stood', async () => {
    await runFilter([WON_LAST_HOME_MATCH]);
    await press('Look back');
    await press('7 days', 'radio');
    await wait(SECOND);

    // A week ago four teams played at home. Avon and Brent won again, and Calder lost after a win.
    expect(screen.getByText('3 of 4 played matches')).toBeOnTheScreen();
    expect(hosts().sort()).toEqual(['Avon', 'Brent', 'Calder']);
    expect(rowLabels()).toContainEqual(expect.stringMatching(/^Calder 0–3 Calder guest 1.*Wins 1\/1/));
    expect(screen.getByLabelText('How they ended')).toHaveTextContent(/Found\s3All\s4Home win67%75%Draw0%0%Away win33%25%/);
    expect(screen.getByText(/^With only 3 matches/)).toBeOnTheScreen();
    expect(screen.getByText(/^The content is statistical/)).toBeOnTheScreen();

    await press(/^Calder/);
    expect(screen.getByText('As it stood before kick-off')).toBeOnTheScreen();
    expect(screen.getByText('Calder guest 2')).toBeOnTheScreen();
    expect(screen.getByText(/^\d of 3$/)).toBeOnTheScreen();
});

it('gives the screen its turn, shows progress, and stops when cancelled', async () => {
    const { services } = await runFilter([WON_LAST_HOME_MATCH]);
    const index = services.football.announced();
    let spent = 0;
    const clock = jest.spyOn(performance, 'now').mockImplementation(() => spent);
    jest.spyOn(index, 'lookBack').mockImplementationOnce(function* () {
        for (;;) {
            spent += 10;
            yield 0.5;
        }
    });

    await press('Look back');
    await act(() => jest.advanceTimersToNextTimerAsync());
    expect(screen.getByText('50%')).toBeOnTheScreen();
    expect(spent).toBeLessThan(100);

    await press('Cancel');
    const spentByThen = spent;
    await wait(SECOND);
    expect(spent).toBe(spentByThen);

    clock.mockRestore();
    await press('Start again');
    await wait(SECOND);
    expect(screen.getByText(/played matches$/)).toBeOnTheScreen();
});

it('says so when nothing would have been found', async () => {
    await runFilter([criterion('win', { threshold: 5 })], '/look-back');
    await wait(SECOND);
    expect(screen.getByText('No match met these criteria')).toBeOnTheScreen();
});
