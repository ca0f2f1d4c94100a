import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { newCriterion } from '@football-filter/shared';
import { commandLine } from '../../__tests__/support/commandLine';
import { temporaryFolder } from '../../__tests__/support/folders';

jest.setTimeout(180_000);

const RESULTS = `Div,Date,Time,HomeTeam,AwayTeam,FTHG,FTAG,Referee
E0,01/11/2025,15:00,Ash,Birch,2,1,A Oak
E0,01/11/2025,15:00,Cedar,Elm,0,1,B Yew
E0,08/11/2025,15:00,Ash,Cedar,3,0,A Oak
E0,08/11/2025,15:00,Birch,Elm,1,1,B Yew
E0,15/11/2025,15:00,Ash,Elm,0,4,A Oak
`;

const goals = { venue: 'all', window: 2, measureKey: 'goalsFor', aggregation: 'avg', comparator: 'gte', threshold: 1 };
const wonLast = { ...newCriterion(), window: 1, threshold: 1 };

const folder = temporaryFolder({
    'E0.csv': RESULTS,
    'subjects.json': JSON.stringify({ criteria: ['both', 'homeLead', 'referee'].map((subject) => ({ ...goals, subject })) }),
    'won.json': JSON.stringify({ name: 'Won', criteria: [wonLast] }),
    'misspelt.json': JSON.stringify({ criteria: [{ ...wonLast, scop: 'season' }], leagueIDs: ['eng.1'] }),
});
const file = (name: string) => path.join(folder, name);
const cli = commandLine({ DATA_DIR: file('data'), FIXED_TIME: '2025-12-01T00:00:00Z' });

beforeAll(async () => {
    writeFileSync(file('utf16.json'), `\ufeff${JSON.stringify({ criteria: [wonLast] })}`, 'utf16le');
    await cli.run('import', file('E0.csv'));
});

it('gives both values for both teams, one for a lead, and names whose they are', async () => {
    const { fixtures } = JSON.parse(await cli.run('run', file('subjects.json'), '--at', '2025-11-14T12:00:00Z', '--json'));
    expect(fixtures[0].criteria).toMatchObject([
        {
            value: [2.5, 1],
            parts: [{ name: 'Ash' }, { name: 'Elm' }],
            rows: ['Ash', 'Ash', 'Elm', 'Elm'].map((team) => ({ team })),
        },
        { value: 1.5 },
        { value: 2.5, parts: [{ name: expect.stringContaining('Oak') }] },
    ]);
});

it('looks back, with each final score and a tally beside that of all matches', async () => {
    const lines = (await cli.run('run', file('won.json'), '--back', '30')).split('\n');
    expect(lines.filter((line) => line.startsWith('✓')).map((line) => line.split(' · ')[0])).toEqual([
        '✓ Ash 0-4 Elm',
        '✓ Ash 3-0 Cedar',
    ]);
    expect(lines).toContainEqual(expect.stringMatching(/^2 of 5 matches in the 30 days before 2025-12-01 .* met "Won"\.$/));
    expect(lines).toContainEqual(expect.stringMatching(/^Home win, % +50 \(of 2\) +40 \(of 5\)$/));
});

it.each([
    [[file('misspelt.json')], /criterion 1: .*"scop"\n {2}the file: .*"leagueIDs"/],
    [[file('utf16.json')], /UTF-16.*Save it as UTF-8/],
    [[file('won.json'), '--back', '181'], /--back is invalid: .*1 to 180/],
])('refuses bad input and names the cause (%#)', async (args, message) => {
    expect(await cli.attempt('run', ...args)).toEqual({ exitCode: 1, stdout: '', stderr: expect.stringMatching(message) });
});
