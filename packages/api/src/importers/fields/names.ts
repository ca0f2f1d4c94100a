import { INTERNATIONAL } from '@football-filter/shared';
import { type CatalogueLeague, countryNamed } from '../../catalogue';
import type { TeamName } from '../../ingest/records';
import { quoted, UnreadableFile, UnreadableLine } from '../errors';

const LONGEST_NAME = 100;
/** Most names need none of the work below. */
const PLAIN_NAME = /^[A-Za-z][!-~]*(?: [!-~]+)*$/;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
/** What `ü` or `ş` turns into when UTF-8 is read as a Western encoding, and the mark of a letter that was lost. */
const GARBLED = /[ÂÃÄÅÈ][\u0080-¿€‚ƒ„…†‡ˆ‰‹Œ‘’“”•–—˜™›œŸ]|[ÐÑØÙ][\u0080-¿].?[ÐÑØÙ]|â€|\ufffd/;
const PLACEHOLDER =
    /^(n\.? ?n\.?|tb[acd]|to be (announced|confirmed|decided|determined)|bye|(sieger|verlierer) .*|(winner|loser|runner-up)s? (of )?(match|game|group|[sq]f|semi|quarter|play|\d).*)$/i;

/** The name of a club or a person, with its spacing and accents in one form. */
export function readName(text: string, role: string): string {
    if (text.length > LONGEST_NAME) throw new UnreadableLine(`the ${role} ${quoted(text)} is too long for a name`);
    if (PLAIN_NAME.test(text)) return text;
    if (GARBLED.test(text)) throw new UnreadableFile(`the name ${quoted(text)} is garbled; check --encoding against the file`);

    const name = text
        .replace(INVISIBLE, '')
        .replace(/[^\S\n]+/g, ' ')
        .trim()
        .normalize();
    if (name === '') throw new UnreadableLine(`the ${role} is missing`);
    if (!/\p{L}/u.test(name) || /[\p{Cc}\p{Cs}]/u.test(name)) throw new UnreadableLine(`the ${role} ${quoted(name)} is not a name`);
    return name;
}

export function readTeamName(text: string, role = 'team'): string {
    const name = readName(text, role);
    if (PLACEHOLDER.test(name)) throw new UnreadableLine(`${quoted(name)} stands for a team that is not known yet`);
    return name;
}

/** In a competition between countries, a team is written `Club Nacional (PAR)`. In one country's, `Sturm (Am)` is a name. */
export function readTaggedTeam(text: string, role: string, league: CatalogueLeague): TeamName {
    const name = readTeamName(text, role);
    const [, untagged, tag] = /^(.+) \(([A-Za-z]{3})\)$/.exec(name) ?? [];
    const countryCode = tag && (league.countryCode === INTERNATIONAL || tag === tag.toUpperCase()) && countryNamed(tag);
    return countryCode ? { name: readTeamName(untagged, role), countryCode } : { name };
}

export function readCountry(name: string): string {
    const countryCode = countryNamed(name);
    if (countryCode) return countryCode;
    throw new UnreadableLine(name === '' ? 'the country is missing' : `the country ${quoted(name)} is unknown`);
}
