import { z } from 'zod';
import { type CatalogueLeague, findLeague } from '../../../catalogue';
import type { CompetitionName, ProviderId, TeamName } from '../../../ingest/records';
import type { BatchBuilder } from '../../BatchBuilder';
import { readCountry } from '../../fields/names';
import type { Season } from '../../fields/seasons';
import { entries, providerName, providerTeam } from '../replies';

const wholeReply = z.object({
    /** The call that was made. */
    get: z.string().transform((call) => call.replace(/^(\/?v3)?\/|\/$/g, '')),
    parameters: z.record(z.string(), z.unknown()).catch({}),
    response: entries.catch([]),
});
export type Reply = z.infer<typeof wholeReply>;

const fixtureList = entries.refine(([first]) => z.object({ fixture: z.object({}), teams: z.object({}) }).safeParse(first).success);

/** People also save just the list of fixtures, as when they join several replies. */
export const replySchema = z.union([
    wholeReply,
    z
        .union([fixtureList, z.object({ response: fixtureList }).transform(({ response }) => response)])
        .transform((response): Reply => ({ get: 'fixtures', parameters: {}, response })),
]);

/** Some countries' two tournaments are listed as two leagues. */
const TOURNAMENT = / - (Apertura|Clausura)$/;

export const idOf = (id: number): ProviderId => `api-football:${id}`;

export const teamSchema = z.object({ id: z.int(), name: z.string() });

export const teamOf = ({ id, name }: z.infer<typeof teamSchema>): TeamName => providerTeam(idOf(id), name);

/** `season` is the first year, which players' replies may write as `2019-2020`. */
export const leagueSchema = z.object({
    id: z.int(),
    name: z.string(),
    country: z.string(),
    season: z.union([z.int(), z.string().transform((text) => parseInt(text))]).pipe(z.int().min(1850).max(2100)),
});

export function leagueOf(
    { id, name, country }: Omit<z.infer<typeof leagueSchema>, 'season'>,
    builder: BatchBuilder,
    known: Pick<CompetitionName, 'kind' | 'seasonKind'> = {}
): CatalogueLeague {
    const ownName = providerName(name.replace(TOURNAMENT, ''), 'league');
    return builder.leagueNamed({ name: ownName, countryCode: readCountry(country), providerId: idOf(id), ...known });
}

export function tournamentOf(leagueName: string): string | undefined {
    return TOURNAMENT.exec(leagueName)?.[1];
}

/** A reply gives a season's year alone. The league tells its kind, unless the dates of its matches contradict that. */
export function seasonOf(league: CatalogueLeague, year: number, kickoffs: number[] = []): Season {
    const isListed = findLeague(league.id) !== undefined;
    const isUnderWayBySpring = kickoffs.some((kickoff) => kickoff < Date.UTC(year, 5));
    if (league.seasonKind === 'calendar') {
        const runsToNextSpring = kickoffs.some((kickoff) => kickoff >= Date.UTC(year + 1, isListed ? 3 : 0));
        return { firstYear: year, kind: runsToNextSpring && !isUnderWayBySpring ? 'split' : 'calendar' };
    }
    if (!isUnderWayBySpring) return { firstYear: year, kind: 'split' };
    // A few split seasons go by their second year.
    const isNamedByItsEnd = isListed || kickoffs.some((kickoff) => kickoff < Date.UTC(year, 0));
    return isNamedByItsEnd ? { firstYear: year - 1, kind: 'split' } : { firstYear: year, kind: 'calendar' };
}
