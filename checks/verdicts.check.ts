import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import type { NamedFilter } from '@football-filter/shared';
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

for (const [importArguments, verdictFiles] of IMPORTS) {
    describe(`every candidate, verdict and value of ${verdictFiles.join(' and ')}`, () => {
        const cases = verdictFiles.flatMap((name): Case[] => JSON.parse(readFileSync(expectedFile(name), 'utf8')));
        assert(cases.length > 0);

        const backend = freshBackend('2027-01-06T12:00:00Z');
        const filterFile = path.join(scratchFolder(), 'filter.json');
        before(() => backend.run('import', ...importArguments));

        for (const { at, back, filter, fixtures } of cases) {
            const namesLeagues = fixtures.some(({ leagueId }) => leagueId !== undefined);
            const lineOf = ({ leagueId, kickoff, home, away, passed }: Fixture, values: Value[]): string =>
                `${namesLeagues ? leagueId : ''} ${kickoff} ${home} v ${away}: ${passed ? 'passes' : 'fails'} with ${JSON.stringify(values)}`;

            it(`${filter.name}, ${back ? `${back} days before` : 'at'} ${at}: ${fixtures.length} candidates`, async () => {
                writeFileSync(filterFile, JSON.stringify(filter));
                const answer: { fixtures: (Fixture & { criteria: { value: Value }[] })[] } = JSON.parse(
                    await backend.run('run', filterFile, '--at', at, ...(back ? ['--back', String(back)] : []), '--all', '--json')
                );

                const valuesOf = ({ criteria }: (typeof answer.fixtures)[number]): Value[] => criteria.map(({ value }) => value);
                const found = answer.fixtures.map((fixture) => lineOf(fixture, valuesOf(fixture)));
                const expected = fixtures.map((fixture) => lineOf(fixture, fixture.values));
                assert.deepEqual(found.sort(), expected.sort());
            });
        }
    });
}
