import type { SourceRecords } from '..';
import { matchOn } from '../../../__tests__/support/football';
import { newBatch, type MatchRecord, type SourceKind } from '../../records';

let sourceCount = 0;

/** `2025-08-16 Home Side v Away Side 2-1`, in the season that the date is in. Without a score it is a fixture. */
export function match(text: string, more: Partial<MatchRecord> = {}): MatchRecord {
    const [, date, home, away, score] = /^(\S+) (.+) v (.+?)(?: (\d+-\d+))?$/.exec(text)!;
    const year = parseInt(date) - Number(date.slice(5) < '07');
    const season = `${year}/${String(year + 1).slice(2)}`;
    return matchOn(date, `Home ${score ?? 'v'} Away`, { season, home: { name: home }, away: { name: away }, ...more });
}

export function source(kind: SourceKind, matches: (string | MatchRecord)[], more: Partial<SourceRecords> = {}): SourceRecords {
    const records = matches.map((each) => (typeof each === 'string' ? match(each) : each));
    return { ...newBatch(kind), path: `/${kind}-${++sourceCount}`, matches: records, ...more };
}

/** An even number of teams meet once, a round each week. A score depends only on the round and the place in it. */
export function roundRobin(teams: string[], firstDate = '2025-08-16', more: Partial<MatchRecord> = {}): MatchRecord[] {
    const others = teams.length - 1;
    return Array.from({ length: (others * teams.length) / 2 }, (_match, index) => {
        const [round, place] = [Math.floor(index / (teams.length / 2)), index % (teams.length / 2)];
        const sides = [teams[(round + place) % others], teams[place === 0 ? others : (round + others - place) % others]];
        const [home, away] = round % 2 ? sides.toReversed() : sides;
        const date = new Date(Date.parse(firstDate) + round * 7 * 86_400_000).toISOString().slice(0, 10);
        return match(`${date} ${home} v ${away} ${(round + place) % 4}-${(round * 2 + place * 3) % 5}`, more);
    });
}
