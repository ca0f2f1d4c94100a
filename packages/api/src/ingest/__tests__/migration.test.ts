import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { hasImports } from '..';
import { createTestApp, TEST_NOW } from '../../__tests__/support/app';
import { temporaryFolder } from '../../__tests__/support/folders';
import { enter, FEED_TOKEN, feedMatch, FINISHED, rowCounts } from '../../__tests__/support/followers';
import { migrate } from '../../db/migrate';
import { createImportService } from '../../importers/files/importFiles';
import { RELEASED_FILES, restoreRelease } from './releasedDatabase';
import { ingestOnTestDatabase, servedBy } from './support';

const { database, ingest, matches, lines, ids, states } = ingestOnTestDatabase();
const imports = createImportService(ingest, () => TEST_NOW);

beforeEach(() => restoreRelease(database));

async function upgrade(): Promise<void> {
    await migrate(database);
    await ingest.catchUp();
}

function copyOfFiles() {
    const folder = temporaryFolder();
    cpSync(RELEASED_FILES, folder, { recursive: true });
    const edit = (name: string, from: string, to: string) =>
        writeFileSync(path.join(folder, name), readFileSync(path.join(folder, name), 'utf8').replace(from, to));
    return { folder, edit };
}

it('keeps every match with its id, its teams’ ids and its figures, and the players and deductions', async () => {
    const released = await database.query<{ id: string }>(
        `SELECT id, league_id AS "leagueId", home_team_id AS home, away_team_id AS away, status, referee,
             date_part('epoch', kickoff) * 1000 AS kickoff, home_goals_ht AS "homeGoalsHT", away_corners AS "awayCorners",
             CASE status WHEN 'finished' THEN home_goals END AS "homeGoals", away_red_cards AS "awayRedCards" FROM matches`
    );
    const [folded] = await database.query<{ id: string }>('SELECT id FROM folded_matches');
    await upgrade();

    const byId = (one: { id: string }, other: { id: string }) => one.id.localeCompare(other.id);
    expect(released).toHaveLength(10);
    expect((await matches()).sort(byId)).toMatchObject(released.sort(byId));
    expect(await states(folded.id)).toMatchObject([{ home: 'Olmo CF', status: 'scheduled' }]);
    expect((await servedBy(database))[0]).toMatchObject({
        players: expect.arrayContaining([expect.objectContaining({ name: 'Second Player', goals: 2, assists: null })]),
        deductions: [{ points: -3 }],
    });
});

it('goes on with a match in play, its followers and the aliases', async () => {
    const before = await rowCounts(database);
    await upgrade();
    expect(await rowCounts(database)).toEqual(before);

    const { app } = createTestApp({ database, feedToken: FEED_TOKEN });
    const phone = await enter(app, 'signin');
    const { id } = (await matches()).find(({ status }) => status === 'live')!;
    expect(await states(id)).toMatchObject([{ minute: 30, homeGoals: 1 }]);
    expect(await feedMatch(app, { home: 'Birch Utd', away: 'Alder', kickoff: '2026-03-14T11:30:00Z', ...FINISHED })).toBe(id);
    expect(await phone.events()).toMatchObject([{ kind: 'fullTime', match: { id, homeGoals: 2 } }]);

    await feedMatch(app, { leagueId: 'es.2', season: '2026/27', kickoff: '2026-09-01', home: 'Los Verdes', away: 'Nogal' });
    expect(new Set((await matches()).filter(({ leagueId }) => leagueId.startsWith('es')).map(({ home }) => home)).size).toBe(1);
});

it('lets the same files take their rows over, doubling nothing, and then correct and withdraw them', async () => {
    await upgrade();
    const withoutNames = async () => (await matches()).map(({ homeName: _home, awayName: _away, ...match }) => match);
    const before = await withoutNames();
    const { folder, edit } = copyOfFiles();

    await imports.importPaths([folder]);
    // The feed has corrected a 4-0 to 5-0, so the file's half-time is that of another score.
    const noHalfTime = { homeGoalsHT: null, awayGoalsHT: null };
    expect(await withoutNames()).toEqual(before.map((match) => (match.homeGoals === 5 ? { ...match, ...noHalfTime } : match)));
    expect((await servedBy(database))[0].players).toHaveLength(2);
    expect((await imports.sources()).map((source) => source.path).filter((each) => !each.startsWith(folder))).toEqual(['feed']);

    edit('E0.csv', '14/02/2026,15:00,Birch Utd,Cedar,1,3', '17/02/2026,15:00,Birch Utd,Cedar,2,3');
    await imports.importPaths([folder]);
    expect((await lines()).filter((line) => line.includes('Birch Utd v Cedar'))).toEqual(['2026-02-17 Birch Utd v Cedar 2-3']);
    expect((await ids()).sort()).toEqual(before.map(({ id }) => id).sort());

    await imports.forget([folder]);
    expect(await ids()).toHaveLength(4);
});

it('takes a correction that comes with the first import', async () => {
    await upgrade();
    const before = await ids();
    const { folder, edit } = copyOfFiles();
    edit('E0.csv', '07/02/2026,15:00,Cedar', '10/02/2026,15:00,Cedar');

    await imports.importPaths([path.join(folder, 'E0.csv')]);
    expect((await lines()).filter((line) => line.includes(' Cedar v Damson'))).toEqual(['2026-02-10 Cedar v Damson 0-0 (0-0)']);
    expect((await ids()).sort()).toEqual(before.sort());
});

it('keeps only the accounts of the sample world’s database', async () => {
    await database.query(`INSERT INTO sample_progress VALUES ('eng.1', 0)`);
    await upgrade();
    expect([await hasImports(database), await ids(), (await rowCounts(database)).accounts]).toEqual([false, [], 1]);
});
