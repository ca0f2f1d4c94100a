import { DAY } from '@football-filter/shared';
import { buildSnapshot } from '@football-filter/shared/src/testing';
import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from '@/__tests__/support/renderApp';
import { createTestServices, TEST_NOW } from '@/__tests__/support/testServices';

const snapshots = [
    buildSnapshot({
        matches: [
            { kickoff: TEST_NOW - 9 * DAY, home: 'Birch', away: 'Ash', score: [3, 1] },
            { kickoff: TEST_NOW - 2 * DAY, home: 'Ash', away: 'Cedar', score: [4, 0], corners: [7, 2] },
            { id: 'next', kickoff: TEST_NOW + DAY, home: 'Ash', away: 'Birch' },
        ],
    }),
    buildSnapshot({
        id: 'eng.cup',
        name: 'FA Cup',
        kind: 'cup',
        matches: [{ kickoff: TEST_NOW - 5 * DAY, home: 'Elm', away: 'Ash', score: [0, 9] }],
    }),
];
const open = (id: string) => renderApp(`/team/${id}`, createTestServices({ snapshots }));

it('lists the team’s fixtures and its results in every competition', async () => {
    await open('Ash');
    expect(screen.getAllByRole('button', { name: /\d–\d/ }).map(({ props }) => props.accessibilityLabel)).toEqual([
        expect.stringMatching(/^Ash 4–0 Cedar, .*, Win$/),
        expect.stringMatching(/^Elm 0–9 Ash, .*, Win, FA Cup$/),
        expect.stringMatching(/^Birch 3–1 Ash, .*, Loss$/),
    ]);
    await fireEvent.press(screen.getByRole('button', { name: /^Ash vs Birch/ }));
    expect(screen).toHavePathname('/match/next');
});

it('averages its league matches overall, at home and away, over those that have the figure', async () => {
    await open('Ash');
    const averages = screen.getByLabelText('Averages per match');
    expect(averages).toHaveTextContent(/Goals scored2\.504\.001\.00/);
    expect(averages).toHaveTextContent(/1 match7\.007\.00–/);
    expect(averages).not.toHaveTextContent(/Fouls/);
});

it('says so where no league has the team', async () => {
    await open('Nobody');
    expect(screen.getByText('Team not found')).toBeOnTheScreen();
});
