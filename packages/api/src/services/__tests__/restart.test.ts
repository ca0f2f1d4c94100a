import path from 'node:path';
import { commandLine } from '../../__tests__/support/commandLine';
import { temporaryFolder } from '../../__tests__/support/folders';
import { enter, FEED_TOKEN, feedMatch, LIVE, phoneWith } from '../../__tests__/support/followers';

const RESULT = 'Div,Date,Time,HomeTeam,AwayTeam,FTHG,FTAG\nE0,14/03/2026,12:00,Alder,Birch,2,1\n';

it('keeps events from the feed and from an import across a restart', async () => {
    const folder = temporaryFolder({ 'E0.csv': RESULT });
    const settings = { DATA_DIR: folder, DATABASE_URL: path.join(folder, 'database'), FIXED_TIME: '2026-03-14T15:00:00Z' };
    const cli = commandLine({ ...settings, FEED_TOKEN });

    let server = await cli.serve();
    try {
        const { token, star } = await enter(server.url, 'signup');
        await star(await feedMatch(server.url));
        await feedMatch(server.url, LIVE);

        await server.stop();
        await cli.run('import', path.join(folder, 'E0.csv'));
        server = await cli.serve();

        expect(await phoneWith(server.url, token).events()).toMatchObject([
            { kind: 'kickoff' },
            { kind: 'fullTime', match: { homeGoals: 2, awayGoals: 1 } },
        ]);
    } finally {
        await server.stop();
    }
}, 180_000);
