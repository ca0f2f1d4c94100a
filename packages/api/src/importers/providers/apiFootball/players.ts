import { z } from 'zod';
import type { BatchBuilder } from '../../BatchBuilder';
import { seasonLabel } from '../../fields/seasons';
import { eachEntry, providerName } from '../replies';
import { idOf, leagueOf, leagueSchema, type Reply, seasonOf, teamOf, teamSchema } from './common';

const total = z.int().min(0).nullable().default(null);

const playerSchema = z.object({
    player: z.object({ id: z.int(), name: z.string() }),
    /** One for each team and competition. Friendlies and the like have no league's id. */
    statistics: z.array(
        z.object({
            team: teamSchema,
            league: leagueSchema.optional().catch(undefined),
            goals: z.object({ total, assists: total }),
            cards: z.object({ yellow: total }),
        })
    ),
});

/** A page of a league's players, or its top scorers, assists or cards. */
export function readPlayers({ get, response }: Reply, builder: BatchBuilder): void {
    eachEntry(response, playerSchema, builder, ({ player, statistics }, line, note) => {
        const name = providerName(player.name, 'player');
        const records = statistics.flatMap(({ team, league: written, goals, cards }, index) => {
            if (!written) {
                note('figures of a competition that has no id are left out');
                return [];
            }
            const league = leagueOf(written, builder);
            // The list of top assists repeats a player's total under each of the teams he played for.
            const isRepeat = index > 0 && written.id === statistics[0].league?.id && goals.assists === statistics[0].goals.assists;
            return {
                line,
                providerId: idOf(player.id),
                leagueId: league.id,
                season: seasonLabel(seasonOf(league, written.season)),
                name,
                team: teamOf(team),
                goals: goals.total,
                assists: isRepeat && get === 'players/topassists' ? null : goals.assists,
                yellowCards: cards.yellow,
            };
        });
        builder.batch.players.push(...records);
    });
}
