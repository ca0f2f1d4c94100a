import { nameKey } from '../../catalogue';
import { memoize } from '../../utils/memoize';
import type { MatchRecord, TeamName } from '../records';

const keyOfName = memoize(nameKey);

// One source keeps to its own spellings, so its records are compared by name, before any team is worked out.

export function teamKey({ name }: TeamName): string {
    return keyOfName(name);
}

export function pairingKey({ home, away }: MatchRecord): string {
    return `${teamKey(home)} ${teamKey(away)}`;
}

/** Also tells apart the namesakes that the source tells apart. */
export function exactTeamKey(team: TeamName): string {
    return team.providerId ?? team.ident ?? teamKey(team) + (team.countryCode ?? '');
}
