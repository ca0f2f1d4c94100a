import { DAY, type Snapshot } from '@football-filter/shared';
import { buildSnapshot } from '@football-filter/shared/src/testing';
import { TEST_NOW } from './testServices';

const LEAGUES = {
    'at.1': ['Bundesliga', 'AT'],
    'br.1': ['Série A', 'BR'],
    'de.1': ['Bundesliga', 'DE'],
    'eng.1': ['Premier League', 'GB-ENG'],
    'es.1': ['La Liga', 'ES'],
    'es.2': ['Segunda División', 'ES'],
    'fr.1': ['Ligue 1', 'FR'],
    'it.1': ['Serie A', 'IT'],
    'jp.1': ['J1 League', 'JP'],
    'nl.1': ['Eredivisie', 'NL'],
    'no.1': ['Eliteserien', 'NO'],
    'pt.1': ['Primeira Liga', 'PT'],
    'sco.1': ['Premiership', 'GB-SCT'],
    'tr.1': ['Süper Lig', 'TR'],
};

export type SomeLeagueId = keyof typeof LEAGUES;

export const SOME_LEAGUE_IDS = Object.keys(LEAGUES) as SomeLeagueId[];

interface Variant {
    /** The hosts' goals in the league's one match, which tells its versions apart. */
    goals?: number;
    sample?: boolean;
}

export function someLeague(id: SomeLeagueId, { goals = 1, sample = false }: Variant = {}): Snapshot {
    const [name, countryCode] = LEAGUES[id];
    const match = { kickoff: TEST_NOW - DAY, home: `${id} hosts`, away: `${id} visitors`, score: [goals, 0] as const };
    return buildSnapshot({ id, name, countryCode, sample, matches: [match] });
}

export const someLeagues = (variant?: Variant, ids = SOME_LEAGUE_IDS) => ids.map((id) => someLeague(id, variant));
