import { DAY, newCriterion } from '@football-filter/shared';
import { buildSnapshot } from '@football-filter/shared/src/testing';
import { fireEvent, screen } from 'expo-router/testing-library';
import { matchWith } from '@/__tests__/support/matches';
import { renderApp } from '@/__tests__/support/renderApp';
import { createTestServices, TEST_NOW } from '@/__tests__/support/testServices';
import { favouriteStorage } from '@/services/following/favouriteStorage';
import { filterStorage } from '@/state/filters/filterStorage';

const snapshots = [
    buildSnapshot({
        table: ['Ash', 'Cedar', 'Birch'].map((team) => ({ team, played: 2, points: 3, goalDiff: 0 })),
        matches: [
            { id: 'first', kickoff: TEST_NOW - 9 * DAY, home: 'Birch', away: 'Ash', score: [0, 0], shootOut: [3, 4] },
            { kickoff: TEST_NOW - 2 * DAY, home: 'Ash', away: 'Cedar', score: [2, 1] },
            { id: 'next', kickoff: TEST_NOW + DAY, home: 'Ash', away: 'Birch' },
        ],
    }),
];
const open = (id: string) => renderApp(`/match/${id}`, createTestServices({ snapshots }));
const button = (name: string | RegExp) => screen.getByRole('button', { name });

function saveWonLastMatch(id: string, subject: 'home' | 'away', leagueIds: string[] = []) {
    const wonLast = { subject, measureKey: 'win', venue: 'all', window: 1, threshold: 1 } as const;
    const criteria = [{ ...newCriterion(), ...wonLast }];
    return filterStorage.writeFilter({
        id,
        name: id,
        criteria,
        daysAhead: 3,
        leagueIds,
        isTemplate: false,
        createdAt: 0,
        updatedAt: 0,
    });
}

it('shows both teams’ form, table rows and meetings, and a meeting leads to its own page', async () => {
    await open('next');
    expect(button('Ash: Win, Draw')).toBeOnTheScreen();
    expect(button('Birch: Draw')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^\d\. /).map(({ props }) => props.accessibilityLabel.split(',')[0])).toEqual([
        '1. Ash',
        '3. Birch',
    ]);

    await fireEvent.press(button(/^Birch 0–0 Ash, .*, 3–4 pens$/));
    expect(screen).toHavePathname('/match/first');
    await fireEvent.press(button('Back'));
    expect(screen).toHavePathname('/match/next');
});

it('lists the saved filters that the match meets, each leading to its proof', async () => {
    await Promise.all([
        saveWonLastMatch('hosts', 'home'),
        saveWonLastMatch('guests', 'away'),
        saveWonLastMatch('abroad', 'home', ['es.1']),
    ]);
    await open('next');
    await fireEvent.press(button(/, Proof$/));
    expect(screen).toHavePathnameWithParams('/proof/next?filter=hosts');
});

it('opens for a favourite whose league is gone, and stays when its star is taken off', async () => {
    await favouriteStorage.write({ match: matchWith({ leagueId: 'gone.1' }), starredAt: 0, notify: false });
    await renderApp('/starred', createTestServices({ snapshots }));
    await fireEvent.press(button(/^Alder vs Birch/));
    expect(screen.getByText(/^The downloaded leagues no longer have this match/)).toBeOnTheScreen();
    await fireEvent.press(button(/^(Unstar|Remove).*Alder/));
    expect(screen.getByText('Alder')).toBeOnTheScreen();
});

it('says so where no league has the match', async () => {
    await open('nothing');
    expect(screen.getByText('Match not found')).toBeOnTheScreen();
});
