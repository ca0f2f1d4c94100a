import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import { DAY, leagueListSchema, type LeagueList } from '@football-filter/shared';
import { IANAZone } from 'luxon';
import { commandLine, type CommandLine } from '../packages/api/src/__tests__/support/commandLine';
import { countryNamed, findLeague, leagueFor } from '../packages/api/src/catalogue';
import { defaultDatabaseFolder } from '../packages/api/src/config/locations';
import { openDatabase } from '../packages/api/src/db/open';
import { distinct, groupBy } from '../packages/api/src/utils/collections';
import { importing, servedMatches, type ServedMatch } from './importing';
import { dataFile, fetchSnapshot, freshBackend, scratchFolder } from './support';

const NOW = '2027-01-06T12:00:00Z';
const IN_SAO_PAULO = ['--timezone', 'America/Sao_Paulo'];
const OTHER_SOURCES = [
    ...['2023-24', '2024-25', '2025-26', 'extra'].map((name) => `football-data/${name}`),
    ...['openfootball', 'api-football', 'football-data-org'],
].map(dataFile);

/** The list of leagues, once the app has accepted each one's snapshot. */
async function servedLeagues(backend: CommandLine): Promise<LeagueList['leagues']> {
    const server = await backend.serve();
    try {
        const { sample, leagues } = leagueListSchema.parse(await (await fetch(`${server.url}/leagues`)).json());
        assert(!sample);
        for (const { id } of leagues) await fetchSnapshot(server.url, id);
        return leagues;
    } finally {
        await server.stop();
    }
}

/** A backend whose database can be read between its commands. */
function readableBackend(): { backend: CommandLine; matches(): Promise<ServedMatch[]> } {
    const DATA_DIR = scratchFolder();
    return {
        backend: commandLine({ DATA_DIR, FIXED_TIME: NOW }),
        async matches() {
            const database = await openDatabase(defaultDatabaseFolder(DATA_DIR));
            return servedMatches(database).finally(() => database.close());
        },
    };
}

async function importPublicFiles(): Promise<{ report: string; leagues: LeagueList['leagues'] }> {
    const backend = freshBackend(NOW);
    const report = await backend.run('import', ...['openfootball', 'schochastics'].map(dataFile));
    return { report, leagues: await servedLeagues(backend) };
}

type Steps = Record<'analysts' | 'overlapped' | 'all', ServedMatch[]> & { analystsLeagues: LeagueList['leagues'] };

/** What is served after each of three imports. */
async function importAnalystFirst(): Promise<Steps> {
    const { backend, matches } = readableBackend();
    await backend.run('import', dataFile('analyst'), ...IN_SAO_PAULO);
    const [analystsLeagues, analysts] = [await servedLeagues(backend), await matches()];
    await backend.run('import', dataFile('analyst-overlap'), ...IN_SAO_PAULO);
    const overlapped = await matches();
    await backend.run('import', ...OTHER_SOURCES);
    return { analystsLeagues, analysts, overlapped, all: await matches() };
}

async function importAnalystLast(): Promise<ServedMatch[]> {
    const { backend, matches } = readableBackend();
    await backend.run('import', ...OTHER_SOURCES);
    await backend.run('import', dataFile('analyst-overlap'), dataFile('analyst'), ...IN_SAO_PAULO);
    return matches();
}

// The long imports run side by side, each in its own process. `run` throws if a file is refused.
const [publicFiles, analystFirst, analystLast] = [importPublicFiles(), importAnalystFirst(), importAnalystLast()];
// A failure belongs to the tests that wait for that import.
void Promise.allSettled([publicFiles, analystFirst, analystLast]);

describe('the public files', () => {
    /** These list twelve fixtures twice, and their headers count them once. */
    const MISCOUNTED = /england.2025-26.(4-league2|5-nationalleague)/;

    it('are stored or reported, row for row, as their "# Matches" headers say', async () => {
        const { report } = await publicFiles;
        const headed = report.split(/\n(?! )/).flatMap((entry) => {
            const [, path, ...counts] = /^(.+\.txt): .*?(\d+) match(?:es)? added, (\d+) changed, (\d+) unchanged/.exec(entry) ?? [];
            const header = path && /^# Matches\s+(\d+)/m.exec(readFileSync(path, 'utf8'));
            if (!header) return [];
            const skipped = MISCOUNTED.test(path) ? 0 : (entry.match(/^ +line \d+ skipped/gm)?.length ?? 0);
            return { path, rows: counts.reduce((sum, count) => sum + Number(count), skipped), header: Number(header[1]) };
        });
        assert(headed.length > 200);
        for (const { path, rows, header } of headed) assert.equal(rows, header, path);
    });

    it('give over 200 leagues of over 100 countries', async () => {
        const { leagues } = await publicFiles;
        assert(leagues.length > 200, `${leagues.length} leagues`);
        assert(new Set(leagues.map(({ countryCode }) => countryCode)).size > 100);
    });
});

it("an analyst's folder gives 200 current competitions, 170 of them with corners", async (test) => {
    const { analystsLeagues } = await analystFirst;
    const current = analystsLeagues.filter(({ latestResult }) => (latestResult ?? 0) >= Date.parse('2025-07-01'));
    const withCorners = current.filter(({ figures }) => figures?.includes('Corners'));
    test.diagnostic(`${current.length} competitions, ${withCorners.length} with corners`);
    assert(current.length >= 200 && withCorners.length >= 170);
});

describe('API-Football', () => {
    const { take, matches } = importing();

    it("has a country, a zone and an id of its own for each competition, but for the parts of a catalogue league's season", () => {
        const listed: { league: { id: number; name: string }; country: { name: string } }[] = JSON.parse(
            readFileSync(dataFile('api-football/leagues.json'), 'utf8')
        ).response;
        const leagues = listed.map(({ league: { id, name }, country }) =>
            leagueFor({
                name,
                countryCode: countryNamed(country.name) ?? assert.fail(country.name),
                providerId: `api-football:${id}`,
            })
        );
        const shared = [...groupBy(leagues, ({ id }) => id)].filter(([, same]) => same.length > 1).map(([id]) => id);
        assert.deepEqual([leagues.length, shared.sort()], [1225, ['eng.5', 'py.1', 'uy.1']]);
        assert(
            leagues.every(
                ({ timeZone, countryCode }) => IANAZone.isValidZone(timeZone) && (timeZone !== 'UTC' || countryCode === 'INT')
            )
        );
    });

    it("gives 194 competitions and 439 matches in a day's reply", async () => {
        await take(['api-football/day']);
        const day = await matches();
        assert.deepEqual([leagueIdsOf(day).length, day.length], [194, 439]);
    });
});

describe('five sources of the same seasons', () => {
    it("the analyst's leagues under other names add no league and no match twice", async () => {
        const { analysts, overlapped } = await analystFirst;
        assert.deepEqual(leagueIdsOf(overlapped), leagueIdsOf(analysts));
        assert.deepEqual(repeatedResults(overlapped), repeatedResults(analysts));
    });

    it('together count no result twice', async () => {
        const { analysts, all } = await analystFirst;
        const inTheAnalystsFiles = repeatedResults(analysts);
        assert.deepEqual(
            repeatedResults(all).filter((repeat) => !inTheAnalystsFiles.includes(repeat)),
            []
        );
    });

    it('double no league: none outside the catalogue shares most of its teams with another of its season', async () => {
        const { all } = await analystFirst;
        const regular = all.filter(({ playOff, leagueId }) => !playOff && !leagueId.startsWith('int.'));
        const seasons = [...groupBy(regular, ({ leagueId, season }) => `${leagueId} ${season}`).values()].map((season) => ({
            ...season[0],
            teams: distinct(season.flatMap(({ home, away }) => [home, away])),
            isWhole: season.length >= 100,
        }));
        const doubled = seasons.flatMap((one) =>
            seasons
                .filter(
                    (other) =>
                        one.isWhole && other.isWhole && other !== one && other.season === one.season && !findLeague(one.leagueId)
                )
                .filter(
                    (other) =>
                        2 * one.teams.filter((team) => other.teams.includes(team)).length >
                        Math.max(one.teams.length, other.teams.length)
                )
                .map((other) => `${one.leagueId} and ${other.leagueId} in ${one.season}`)
        );
        assert.deepEqual(doubled, []);
    });

    it('serve the same in the opposite order, ids aside', async () => {
        const [ours, theirs] = [(await analystFirst).all, await analystLast].map((served) => served.map(withoutIds).sort());
        const known = new Set(ours);
        assert.deepEqual([theirs.length, theirs.filter((line) => !known.has(line)).slice(0, 5)], [ours.length, []]);
    });
});

function leagueIdsOf(matches: ServedMatch[]): string[] {
    return distinct(matches.map(({ leagueId }) => leagueId)).sort();
}

/** Results that a team has twice within a day, with the same score, by their days and scores since names differ with the sources. */
function repeatedResults(matches: ServedMatch[]): string[] {
    const sides = matches
        .filter(({ status }) => status === 'finished')
        .flatMap((match) => [
            { match, key: `${match.home} ${match.homeGoals}-${match.awayGoals}` },
            { match, key: `${match.away} ${match.awayGoals}-${match.homeGoals}` },
        ]);
    const repeats = [...groupBy(sides, ({ key }) => key).values()].flatMap((alike) => {
        const inOrder = alike.map(({ match }) => match).sort((one, other) => one.kickoff - other.kickoff);
        return inOrder.filter((match, position) => position > 0 && match.kickoff - inOrder[position - 1].kickoff <= DAY);
    });
    const describeRepeat = ({ leagueId, kickoff, homeGoals, awayGoals }: ServedMatch): string =>
        `${leagueId.split('.')[0]} ${new Date(kickoff).toISOString().slice(0, 10)} ${homeGoals}-${awayGoals}`;
    return distinct(repeats.map(describeRepeat)).sort();
}

/** A league outside the catalogue keeps the id that it was first served under, so only its country counts. */
function withoutIds({ id: _id, home: _home, away: _away, leagueId, homeTeam, awayTeam, ...match }: ServedMatch): string {
    return JSON.stringify([findLeague(leagueId)?.id ?? leagueId.split('.')[0], homeTeam.name, awayTeam.name, match]);
}
