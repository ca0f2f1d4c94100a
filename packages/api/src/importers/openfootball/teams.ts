import { countryNamed } from '../../catalogue';
import type { TeamName } from '../../ingest/records';
import { readTeamName } from '../fields/names';

/** In a competition between countries, a team is written `Club Nacional (PAR)`. */
export function readTaggedTeam(text: string, role: string): TeamName {
    const name = readTeamName(text, role);
    const [, untagged, tag] = /^(.+) \(([A-Z]{3})\)$/.exec(name) ?? [];
    const countryCode = tag && countryNamed(tag);
    return countryCode ? { name: readTeamName(untagged, role), countryCode } : { name };
}
