import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { FIGURES } from '@football-filter/shared';
import { readBatch, readFeedBody, type ReadOptions } from '../packages/api/src/importers';
import { listFiles } from '../packages/api/src/importers/files/listFiles';
import type { Batch, MatchRecord } from '../packages/api/src/ingest/records';
import { dataFile } from './support';

const NOW = Date.parse('2027-01-07T12:00Z');
const SAO_PAULO = { timezone: 'America/Sao_Paulo' };

const read = (file: string, options: ReadOptions = {}): Batch => readBatch({ path: file, bytes: readFileSync(file) }, options, NOW);
const matchesOf = (name: string, options?: ReadOptions): MatchRecord[] => read(dataFile(name), options).matches;
const leagueCount = (matches: MatchRecord[]): number => new Set(matches.map(({ leagueId }) => leagueId)).size;

/** The files that must be refused, and the words that say why. */
const REFUSALS: Record<string, RegExp> = {
    'not-data/error-page.csv': /web page/,
    'not-data/quota-reached.json': /You have reached the request limit/,
    'football-data/old/D1-2000-01.csv': /--encoding/,
    'football-data/old/E0-2004-05.csv': /--encoding/,
};

describe('the readers', () => {
    it('read every real file, skipping no row but repeats and those of teams not yet known, or refuse it for its reason', async () => {
        const analyst: MatchRecord[] = [];
        const refused: string[] = [];
        for (const file of await listFiles([dataFile('')])) {
            const name = path.relative(dataFile(''), file);
            if (name in REFUSALS) {
                assert.throws(() => read(file), REFUSALS[name]);
                refused.push(name);
                continue;
            }
            const batch = read(file, name.startsWith('analyst') ? SAO_PAULO : {});
            const skipped = batch.remarks.filter(
                (remark) => remark.skipped && !/not known yet|repeats the match/.test(remark.reason)
            );
            assert.deepEqual(skipped, [], name);
            const { competitions, matches, statistics, standings, players, deductions, aliases } = batch;
            assert([competitions, matches, statistics, standings, players, deductions, aliases].flat().length > 0, name);
            if (name.startsWith('analyst/')) analyst.push(...matches);
        }
        assert.deepEqual(refused.sort(), Object.keys(REFUSALS).sort());
        assert.deepEqual([analyst.length, leagueCount(analyst)], [89_759, 209]);
    });

    it("read a provider's day through the feed as it is", () => {
        const { matches } = readFeedBody(readFileSync(dataFile('api-football/day/2026-05-08.json')), NOW);
        assert.deepEqual(
            [matches.length, leagueCount(matches), matches.filter(({ status }) => status === 'live').length],
            [439, 194, 9]
        );
    });

    it('give the true end of a final that went to extra time', () => {
        const finals = [
            matchesOf('openfootball/espana/2024-25/cup.txt').at(-1),
            matchesOf('analyst/results-site/futpython_spain_copa-del-rey_2024-2025.csv', SAO_PAULO).at(0),
        ];
        for (const final of finals) {
            assert.deepEqual([final?.homeGoals, final?.awayGoals, final?.homeGoalsAET, final?.awayGoalsAET], [2, 2, 3, 2]);
        }
    });

    // Sources count a few corners and shots differently, but a column that is misread would differ in most matches.
    for (const [name, options, figures] of [
        ['analyst/results-site/futpython_spain_laliga_2024-2025.csv', SAO_PAULO, 8],
        ['api-football/seasons/fixtures_140_2024.json', {}, 2],
        ['football-data-org/PD_2024.json', {}, 2],
    ] as const) {
        it(`find in ${name} the figures of football-data.co.uk`, () => {
            const theirs = matchesOf('football-data/2024-25/SP1.csv');
            const ours = matchesOf(name, options);
            const agreeing = FIGURES.filter(({ home, away }) => {
                const keyOf = (match: MatchRecord): string => `${match.kickoff} ${match[home]} ${match[away]}`;
                const known = new Set(theirs.filter((match) => match[home] !== null).map(keyOf));
                return ours.filter((match) => known.has(keyOf(match))).length > 0.8 * theirs.length;
            });
            assert.equal(agreeing.length, figures, agreeing.map(({ label }) => label).join());
        });
    }
});
