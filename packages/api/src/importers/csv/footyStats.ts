import { basename } from 'node:path';
import { competitionOfPath } from '../fields/leagues';
import { seasonWithin } from '../fields/seasons';
import { csvReader } from './csvReader';
import { readPlayers } from './lists';
import { readMatches } from './matches';

/** FootyStats' exports name their league and season only in the file's name: `england-premier-league-matches-2018-to-2019-stats.csv`. */
export const footyStatsMatches = csvReader({
    layout: 'matches',
    markedBy: [['date_GMT', 'home_team_name', 'home_team_goal_count']],
    read(rows, builder, header) {
        const name = basename(builder.context.path);
        const season = name.includes('-to-') ? seasonWithin(name) : undefined;
        for (const row of rows) {
            // A match that is still to come has 0 for its score and for everything else.
            if (row.get('status').toLowerCase() !== 'incomplete') continue;
            for (const column of ['status', 'homeGoals', 'awayGoals'] as const) row.set(column, '');
        }
        readMatches(rows, builder, header, { timeZone: 'UTC', season });
    },
});

export const footyStatsPlayers = csvReader({
    layout: 'players',
    markedBy: [['full_name', 'Current Club']],
    read(rows, builder) {
        // The column says only `Premier League`, where the file's name has the country too.
        if (competitionOfPath(builder.context.path)) rows.forEach((row) => row.set('league', ''));
        readPlayers(rows, builder);
    },
});
