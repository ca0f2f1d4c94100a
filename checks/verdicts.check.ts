import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import { validateFilter, type FootballIndex, type NamedFilter } from '@football-filter/shared';
import { withServices } from '../packages/api/src/cli/context';
import { asJson } from '../packages/api/src/cli/run/asJson';
import { indexOf, runFilter } from '../packages/api/src/cli/run/report';
import { dataFile, expectedFile, freshBackend, scratchFolder } from './support';

type Value = number | null | (number | null)[];

interface Fixture {
    /** A file whose cases are all of one country leaves it out. */
    leagueId?: string;
    kickoff: string;
    home: string;
    away: string;
    passed: boolean;
}

interface Case {
    at: string;
    back?: number;
    filter: NamedFilter;
    fixtures: (Fixture & { values: Value[] })[];
}

const seasons = (...names: string[]): string[] => names.map((name) => dataFile(`football-data/${name}`));

const RESULTS_SITE = dataFile('analyst/results-site');
const germanFiles = readdirSync(RESULTS_SITE)
    .filter((name) => name.startsWith('futpython_germany_'))
    .map((name) => path.join(RESULTS_SITE, name));

/** The arguments of an import, and the files of verdicts that hold for it. */
const IMPORTS: [importArguments: string[], verdictFiles: string[]][] = [
    [seasons('2024-25', '2025-26'), ['verdicts.json']],
    [seasons('2023-24', '2024-25', '2025-26'), ['verdicts-subjects.json', 'verdicts-back.json']],
    [[...germanFiles, '--timezone', 'America/Sao_Paulo'], ['verdicts-figures.json']],
];

function assertSameVerdicts(json: string, { fixtures }: Case): void {
    const answer: { fixtures: (Fixture & { criteria: { value: Value }[] })[] } = JSON.parse(json);
    const namesLeagues = fixtures.some(({ leagueId }) => leagueId !== undefined);
    const lineOf = ({ leagueId, kickoff, home, away, passed }: Fixture, values: Value[]): string =>
        `${namesLeagues ? leagueId : ''} ${kickoff} ${home} v ${away}: ${passed ? 'passes' : 'fails'} with ${JSON.stringify(values)}`;

    const valuesOf = (criteria: { value: Value }[]): Value[] => criteria.map(({ value }) => value);
    const found = answer.fixtures.map((fixture) => lineOf(fixture, valuesOf(fixture.criteria)));
    assert.deepEqual(found.sort(), fixtures.map((fixture) => lineOf(fixture, fixture.values)).sort());
}

for (const [importArguments, verdictFiles] of IMPORTS) {
    describe(`every candidate, verdict and value of ${verdictFiles.join(' and ')}`, () => {
        const casesByFile = verdictFiles.map((name): Case[] => JSON.parse(readFileSync(expectedFile(name), 'utf8')));
        const cases = casesByFile.flat();
        const backend = freshBackend('2027-01-06T12:00:00Z');
        const folder = scratchFolder();
        const [db, filterFile] = [path.join(folder, 'database'), path.join(folder, 'filter.json')];
        const indexes = new Map<string, FootballIndex>();

        // Starting the command takes seconds, so most cases share the snapshots of their time, and go through the rest of it.
        before(async () => {
            await backend.run('import', ...importArguments, '--db', db);
            await withServices({ db }, async ({ leagues }) => {
                for (const at of new Set(cases.map((each) => each.at)))
                    indexes.set(at, indexOf(await leagues.snapshotsAt(Date.parse(at))));
            });
        });

        for (const expected of cases) {
            const { at, back, filter, fixtures } = expected;
            it(`${filter.name}, ${back ? `${back} days before` : 'at'} ${at}: ${fixtures.length} candidates`, () => {
                assert.deepEqual(validateFilter(filter), []);
                const request = { filter, now: Date.parse(at), daysBack: back };
                const [all, passing] = [true, false].map((each) => runFilter(indexes.get(at)!, { ...request, all: each }));
                assertSameVerdicts(asJson(all), expected);
                assertSameVerdicts(asJson(passing), { ...expected, fixtures: fixtures.filter(({ passed }) => passed) });
            });
        }

        for (const [expected] of casesByFile) {
            const { at, back, filter } = expected;
            it(`${filter.name}, from the command line${back ? ', looking back' : ''}`, async () => {
                writeFileSync(filterFile, JSON.stringify(filter));
                const options = ['--db', db, '--at', at, ...(back ? ['--back', String(back)] : []), '--all', '--json'];
                assertSameVerdicts(await backend.run('run', filterFile, ...options), expected);
            });
        }
    });
}
