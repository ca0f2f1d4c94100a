import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import type { NamedFilter } from '@football-filter/shared';
import { dataFile, expectedFile, freshBackend, scratchFolder } from './support';

interface Fixture {
    leagueId: string;
    kickoff: string;
    home: string;
    away: string;
    passed: boolean;
}

interface Case {
    at: string;
    filter: NamedFilter;
    fixtures: (Fixture & { values: (number | null)[] })[];
}

const lineOf = ({ leagueId, kickoff, home, away, passed }: Fixture, values: (number | null)[]): string =>
    `${leagueId} ${kickoff} ${home} v ${away}: ${passed ? 'passes' : 'fails'} with ${JSON.stringify(values)}`;

describe('every candidate, verdict and value of an independent evaluator', () => {
    const cases: Case[] = JSON.parse(readFileSync(expectedFile('verdicts.json'), 'utf8'));
    assert(cases.length > 0);

    const backend = freshBackend('2027-01-06T12:00:00Z');
    const filterFile = path.join(scratchFolder(), 'filter.json');
    before(() => backend.run('import', dataFile('football-data/2024-25'), dataFile('football-data/2025-26')));

    for (const { at, filter, fixtures } of cases) {
        it(`${filter.name}, at ${at}: ${fixtures.length} candidates`, async () => {
            writeFileSync(filterFile, JSON.stringify(filter));
            const answer: { fixtures: (Fixture & { criteria: { value: number | null }[] })[] } = JSON.parse(
                await backend.run('run', filterFile, '--at', at, '--all', '--json')
            );

            const found = answer.fixtures.map((fixture) =>
                lineOf(
                    fixture,
                    fixture.criteria.map(({ value }) => value)
                )
            );
            const expected = fixtures.map((fixture) => lineOf(fixture, fixture.values));
            assert.deepEqual(found.sort(), expected.sort());
        });
    }
});
