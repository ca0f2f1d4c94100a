import { countryNamed } from '../../catalogue';
import type { AliasRecord } from '../../ingest/records';
import type { BatchBuilder } from '../BatchBuilder';
import type { Content } from '../Content';
import { quoted, UnreadableLine } from '../errors';
import { readName } from '../fields/names';
import type { Reader } from '../Reader';
import { eachLine, headingOf, shortLines } from './lines';

const ADDRESS = /\/\/|~|\+\+|^@/;
const RESERVE_TEAM_MARK = /^\(?(ii|iii|b|2)\)\s+/;
/** `[de]` marks a language, `$$Sponsor$$` a sponsor, and `(1899-1999)` the years of a club that is gone. */
const MARKS = /\[[a-z]{2,3}\]|\$\$|\((\d{4}|\?+)?-(\d{2,4}|\?+)?\)/g;

/** `Spain`, or `Spain • España`. */
function countryTitled(title: string): string | undefined {
    return title.split('•').map(countryNamed).find(Boolean);
}

function isClubList({ opening, path }: Content): boolean {
    const lines = shortLines(opening);
    const country = countryTitled(headingOf(lines[0] ?? '')?.title ?? '');
    return path.endsWith('clubs.txt') || (country !== undefined && lines.some((line) => line.startsWith('|')));
}

function namesIn(text: string): string[] {
    const names = text.replace(MARKS, '').split('|');
    return names.filter((name) => /\p{L}/u.test(name)).map((name) => readName(name.trim(), 'club'));
}

/** openfootball's club lists: under a country's heading, a line for each club, and under that its other names after `|`. */
function readClubList({ text }: Content, builder: BatchBuilder): void {
    let countryCode: string | undefined;
    let club: AliasRecord | undefined;

    eachLine(text, builder, (content, line) => {
        const heading = headingOf(content);
        if (heading?.level === 1) {
            club = undefined;
            countryCode = countryTitled(heading.title);
            if (!countryCode) throw new UnreadableLine(`the country ${quoted(heading.title)} is unknown`);
        } else if (content.startsWith('|')) {
            if (!club) throw new UnreadableLine('these names follow no club');
            club.aliases.push(...namesIn(content));
        } else if (!heading && !ADDRESS.test(content)) {
            club = undefined;
            if (!countryCode) throw new UnreadableLine('the club is under no known country, such as "= England"');
            const [name, ...aliases] = namesIn(content.replace(RESERVE_TEAM_MARK, '').split(/[,@]/)[0]);
            if (!name) throw new UnreadableLine('the club has no name');
            club = { line, countryCode, name, aliases };
            builder.batch.aliases.push(club);
        }
    });
}

export const clubList: Reader = { kind: 'openfootball', recognises: isClubList, read: readClubList };
