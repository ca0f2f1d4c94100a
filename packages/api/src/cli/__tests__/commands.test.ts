import path from 'node:path';
import { encodeFilterLink, newCriterion, type NamedFilter } from '@football-filter/shared';
import request from 'supertest';
import { commandLine } from '../../__tests__/support/commandLine';
import { temporaryFolder } from '../../__tests__/support/folders';

jest.setTimeout(180_000);

const RESULTS = `Div,Date,Time,HomeTeam,AwayTeam,FTHG,FTAG
E0,01/11/2025,15:00,Ash,Birch,2,1
E0,01/11/2025,15:00,Cedar,Elm,0,1
E0,08/11/2025,15:00,Ash,Cedar,3,0
E0,08/11/2025,15:00,Birch,Elm,1,1
E0,15/11/2025,15:00,Ash,Elm,0,4
E0,15/11/2025,17:30,Birch,Cedar,2,2
`;

const twoHomeWins = { ...newCriterion(), window: 2, threshold: 2 };
const FILTER: NamedFilter = { name: 'Home form', criteria: [twoHomeWins], daysAhead: 3, leagueIds: [] };
const EVE = ['--at', '2025-11-14T12:00:00Z'];

const folder = temporaryFolder({
    'E0.csv': RESULTS,
    'filter.json': JSON.stringify(FILTER),
    'rules.json': JSON.stringify({
        ...FILTER,
        criteria: [{ ...twoHomeWins, threshold: 3 }, twoHomeWins, { ...twoHomeWins, measureKey: 'luck' }],
    }),
    'shape.json': JSON.stringify({ ...FILTER, criteria: [twoHomeWins, { ...twoHomeWins, venue: 'neutral' }] }),
});
const file = (name: string) => path.join(folder, name);
const cli = commandLine({ DATA_DIR: file('data'), FIXED_TIME: '2025-12-01T00:00:00Z' });

beforeAll(() => cli.run('import', file('E0.csv')));

describe('run', () => {
    it('gives each verdict with its proof, as things stood', async () => {
        const { fixtures } = JSON.parse(await cli.run('run', file('filter.json'), ...EVE, '--all', '--json'));
        const rows = [
            { kickoff: '2025-11-08T15:00:00Z', opponent: 'Cedar', venue: 'home', score: '3-0', value: 1, met: true },
            { kickoff: '2025-11-01T15:00:00Z', opponent: 'Birch', venue: 'home', score: '2-1', value: 1, met: true },
        ];
        expect(fixtures).toEqual([
            {
                id: expect.any(String),
                leagueId: 'eng.1',
                kickoff: '2025-11-15T15:00:00Z',
                home: 'Ash',
                away: 'Elm',
                passed: true,
                criteria: [{ passed: true, value: 2, available: 2, rows }],
            },
            expect.objectContaining({
                home: 'Birch',
                passed: false,
                criteria: [expect.objectContaining({ value: null, available: 1 })],
            }),
        ]);
    });

    it('takes a share link, and prints text by default', async () => {
        const leaders = { ...twoHomeWins, measureKey: 'tablePosition', comparator: 'lte', threshold: 1 } as const;
        const { link } = encodeFilterLink({ ...FILTER, criteria: [twoHomeWins, leaders] }) as { link: string };

        expect((await cli.run('run', link, ...EVE)).split('\n')).toEqual([
            '✓ Ash v Elm · Premier League (eng.1) · 2025-11-15 15:00 UTC',
            '  ✓ Ash, count of win = 1 in the last 2 at home: 2 (needs ≥ 2)',
            '      2025-11-08  home  Cedar  3-0   1 ✓',
            '      2025-11-01  home  Birch  2-1   1 ✓',
            '  ✓ Ash, tablePosition: 1 (needs ≤ 1)',
            '      1. Ash: played 2, points 6, goal difference 4',
            '      Table after the results of 2025-11-08',
            '',
            '1 of 2 fixtures in the 3 days from 2025-11-14 12:00 UTC meet "Home form".',
            '',
        ]);
    });

    it.each([
        [[file('rules.json')], /not valid.\n {2}criterion 1, threshold: .*window\n {2}criterion 3, measureKey: .*\n$/],
        [[file('shape.json')], /not valid.\n {2}criterion 2, venue: .*\n$/],
        [[file('E0.csv')], /^error: Cannot read .*E0.csv as JSON: .*\n$/],
        [['footballfilter://shared?f=nonsense'], /^error: Invalid link.\n$/],
        [[file('filter.json'), '--at', 'yesterday'], /^error: --at is invalid: .*\n$/],
    ])('refuses bad input plainly (%#)', async (args, message) => {
        expect(await cli.attempt('run', ...args)).toEqual({ exitCode: 1, stdout: '', stderr: expect.stringMatching(message) });
    });
});

describe('serve', () => {
    it.each([
        ['--port', '80a'],
        ['--host', ''],
        ['--encoding', 'morse'],
    ])('refuses %s "%s"', async (option, value) => {
        expect(await cli.attempt('serve', option, value)).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(option) });
    });

    it('reads a watched folder in the encoding that it is given', async () => {
        const watched = temporaryFolder({
            'D1.csv': Buffer.from('Div,Date,HomeTeam,AwayTeam\nD1,01/11/2025,Köln,Fürth\n', 'latin1'),
        });
        const server = await cli.serve('--db', temporaryFolder(), '--watch', watched, '--encoding', 'windows-1252');
        const { body } = await request(server.url).get('/leagues/de.1/snapshot');
        await server.stop();
        expect(body.teams.map(({ name }: { name: string }) => name).sort()).toEqual(['Fürth', 'Köln']);
    });

    it('holds the database, leaves no lock behind when killed, and ends cleanly when told to', async () => {
        const first = await cli.serve();
        const { body: leagues } = await request(first.url).get('/leagues');
        const refused = await cli.attempt('run', file('filter.json'));
        await first.stop('SIGKILL');

        expect(first.url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
        expect(leagues).toMatchObject({ sample: false, leagues: [{ id: 'eng.1' }] });
        expect(refused).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/^error: .* in use by another .*\n$/) });

        const second = await cli.serve();
        const again = await request(second.url).get('/leagues');
        expect(await second.stop('SIGTERM')).toMatchObject({ exitCode: 0, stderr: '' });
        expect(again.body).toEqual(leagues);
    });
});
