import { decodeFilterLink, encodeFilterLink, payloadOfLink } from '@football-filter/shared';
import { buildSnapshot } from '@football-filter/shared/src/testing';
import * as Clipboard from 'expo-clipboard';
import { act, screen } from 'expo-router/testing-library';
import { Linking, Share } from 'react-native';
import { button, field, HOME_FORM, press, pressInMenu, SENTENCE, storeFilter, type } from '@/__tests__/support/filterScreens';
import { renderApp } from '@/__tests__/support/renderApp';
import { createTestServices } from '@/__tests__/support/testServices';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn(async () => true) }));

const { link: LINK } = encodeFilterLink(HOME_FORM) as { link: string };
const MANY_IDS = Array.from({ length: 120 }, (_, number) => `eng.county-league-${number}`);

/** What the phone tells the app about links: the one that started it, and any that is tapped later. */
const system = { startedBy: null as string | null, deliver: (_event: { url: string }): unknown => undefined };
Object.assign(jest.requireMock('expo-linking'), {
    getLinkingURL: () => system.startedBy,
    addEventListener(_type: string, listener: typeof system.deliver) {
        system.deliver = listener;
        return { remove() {} };
    },
});
Linking.getInitialURL = async () => system.startedBy;

const withManyLeagues = () => createTestServices({ snapshots: MANY_IDS.map((id) => buildSnapshot({ id, name: id, matches: [] })) });

async function copiedLink() {
    await press('Copy link');
    return jest.mocked(Clipboard.setStringAsync).mock.lastCall![0];
}

afterEach(() => jest.restoreAllMocks());

describe('sending', () => {
    it('hands the app’s own link to the share sheet, and to the clipboard', async () => {
        const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
        await storeFilter();
        await renderApp();
        await pressInMenu('Home form', 'Share');
        await press('Share');
        expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(LINK) });
        await pressInMenu('Home form', 'Share');
        expect(await copiedLink()).toMatch(/^footballfilter:\/\/shared\?f=/);
        expect(screen.getByText('Link copied')).toBeOnTheScreen();
    });

    it('shows the whole link where the clipboard refuses it', async () => {
        jest.mocked(Clipboard.setStringAsync).mockRejectedValueOnce(new Error('denied'));
        await storeFilter();
        await renderApp();
        await pressInMenu('Home form', 'Share');
        await press('Copy link');
        expect(screen.getByText(/Select the link above/)).toBeOnTheScreen();
    });

    it('shares all leagues but one, and the link opens as that', async () => {
        await storeFilter({ leagueIds: MANY_IDS.slice(1) });
        await renderApp('/', withManyLeagues());
        await pressInMenu('Home form', 'Share');
        const link = await copiedLink();
        await press('Paste a link');
        await type('Link', link);
        await press('Open');
        expect(button(/^Leagues: All but eng.county-league-0/)).toBeOnTheScreen();
    });

    it('refuses to make a link that is too long either way', async () => {
        await storeFilter({ leagueIds: MANY_IDS });
        await renderApp();
        await pressInMenu('Home form', 'Share');
        expect(screen.getByText(/would be over 2,000 characters/)).toBeOnTheScreen();
    });

    it('keeps the name of a link that is edited and shared again', async () => {
        await renderApp(`/shared?f=${payloadOfLink(LINK)}`);
        await screen.findByText(SENTENCE);
        await type('In how many matches', '4');
        await press('Share filter');
        expect(decodeFilterLink(await copiedLink())).toMatchObject({ filter: { name: 'Home form', criteria: [{ threshold: 4 }] } });
    });
});

describe('receiving', () => {
    it('opens a link that starts the app, on a fresh install', async () => {
        system.startedBy = LINK;
        // With no address of its own, the router asks the phone.
        await renderApp(null as never, createTestServices({ firstRun: true }));
        expect(await screen.findByText(SENTENCE)).toBeOnTheScreen();
    });

    it('opens a link while the app is running, over a draft that stays as it is', async () => {
        await renderApp('/builder');
        await type('In how many matches', '1');
        await act(() => system.deliver({ url: LINK }));
        expect(await screen.findByText(SENTENCE)).toBeOnTheScreen();
        await press('Back');
        expect(field('In how many matches')).toHaveDisplayValue('1');
    });

    it('waits for the list of leagues where the link names those left out', async () => {
        const { link } = encodeFilterLink({ ...HOME_FORM, leagueIds: MANY_IDS.slice(1) }, { allLeagueIds: MANY_IDS }) as {
            link: string;
        };
        await renderApp(`/shared?f=${payloadOfLink(link)}`);
        expect(await screen.findByText('Waiting for the list of leagues')).toBeOnTheScreen();
    });

    it.each([
        ['in a message', `Look: ${LINK} !`],
        ['wrapped by e-mail', `> ${LINK.replace(/.{40}/g, '$&\r\n> ')}\r\n> See you`],
        ['from the web build', `https://football.example/shared?f=${payloadOfLink(LINK)}`],
    ])('pastes a link %s, and never overwrites a filter of the same name', async (_, message) => {
        jest.mocked(Clipboard.getStringAsync).mockResolvedValueOnce(message);
        await storeFilter();
        await renderApp();
        await press('Paste a link');
        await press('Paste');
        await press('Save');
        expect(field('Name')).toHaveDisplayValue('Home form (2)');
    });

    it.each([
        ['Invalid link', payloadOfLink(LINK).slice(0, 40)],
        ['Update the app to open this filter', Buffer.from('{"v":3}').toString('base64url')],
        ['This link is too long', 'A'.repeat(2000)],
    ])('says "%s"', async (message, payload) => {
        await renderApp(`/shared?f=${payload}`);
        expect(await screen.findByText(message)).toBeOnTheScreen();
    });
});
