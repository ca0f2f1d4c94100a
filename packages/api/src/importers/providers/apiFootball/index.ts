import type { BatchBuilder } from '../../BatchBuilder';
import { quoted, UnreadableFile } from '../../errors';
import type { Reader } from '../../Reader';
import { type Reply, replySchema } from './common';
import { readFixtures } from './fixtures';
import { readLeagues } from './leagues';
import { readPlayers } from './players';
import { readStandings } from './standings';
import { readStatistics } from './statistics';

const CALLS: [RegExp, (reply: Reply, builder: BatchBuilder) => void][] = [
    [/^fixtures(\/headtohead)?$/, readFixtures],
    [/^fixtures\/statistics$/, readStatistics],
    [/^standings$/, readStandings],
    [/^players(\/top\w+)?$/, readPlayers],
    [/^leagues$/, readLeagues],
];

/** The replies of version 3 of API-Football. */
export const apiFootball: Reader = {
    kind: 'api-football',
    recognises: ({ json }) => replySchema.safeParse(json).success,
    read({ json }, builder) {
        const reply = replySchema.parse(json);
        const read = CALLS.find(([call]) => call.test(reply.get))?.[1];
        if (!read) {
            throw new UnreadableFile(
                `API-Football's ${quoted(reply.get)} is not read; fixtures, their statistics, standings, players and leagues are`
            );
        }
        read(reply, builder);
    },
};
