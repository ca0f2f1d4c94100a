import { z } from 'zod';
import type { BatchBuilder } from '../../BatchBuilder';
import { seasonBetween } from '../../fields/seasons';
import { eachEntry } from '../replies';
import { leagueOf, type Reply } from './common';

const listingSchema = z.object({
    league: z.object({ id: z.int(), name: z.string(), type: z.string() }),
    country: z.object({ name: z.string() }),
    seasons: z.array(z.object({ start: z.string().nullish(), end: z.string().nullish() })),
});

/** The latest season may be listed only as far as its fixtures are known, so the one before it has a say too. */
const SEASONS_CONSULTED = 2;

/** The list of competitions. It has no matches, but tells cups from leagues and split seasons from calendar ones. */
export function readLeagues({ response }: Reply, builder: BatchBuilder): void {
    eachEntry(response, listingSchema, builder, ({ league, country, seasons }) => {
        const kinds = seasons
            .slice(-SEASONS_CONSULTED)
            .flatMap(({ start, end }) => (start && end ? seasonBetween(start, end).kind : []));
        leagueOf({ ...league, country: country.name }, builder, {
            kind: /^cup$/i.test(league.type) ? 'cup' : 'league',
            seasonKind: kinds.includes('split') ? 'split' : kinds.at(0),
        });
        builder.listsCompetitions = true;
    });
}
