import { asciiText, jsonValue } from './ascii';
import { MATCH_FIGURES } from './figures';
import { packLeague } from './packLeague';
import { DamagedLeagueError, readSections } from './sections';
import { ALWAYS_SENT_FIGURES, figureColumns, SNAPSHOT_FORMAT, type Snapshot } from './snapshot';
import { upgradeSnapshot, type OldSnapshot } from './upgradeSnapshot';

// Version 1.1 of the app wrote layout 3. Version 1.0 wrote layout 2: a checksum, and then all of those sections but the last.
const SECTION_COUNTS = { 2: 17, 3: 18 };
const CHECKSUM_BYTES = 16;

type OldHead = Pick<Snapshot, 'sample' | 'league'> & { layout: number; idWidth: number; ranking: number[] };

function hasLayout2Checksum({ buffer, length }: Uint8Array): boolean {
    if (length === 0 || length % CHECKSUM_BYTES !== 0) return false;
    const words = new Int32Array(buffer, CHECKSUM_BYTES);
    let sum = 1;
    let sumOfSums = 0;
    for (let at = 0; at < words.length; at += 4) {
        sum += words[at] + 3 * words[at + 1] + 5 * words[at + 2] + 7 * words[at + 3];
        sumOfSums += sum;
    }
    const [storedSum, storedSumOfSums] = new Float64Array(buffer, 0, 2);
    return storedSum === sum && storedSumOfSums === sumOfSums;
}

function readOldLayout(bytes: Uint8Array, layout: 2 | 3): OldSnapshot {
    const next = readSections(bytes, SECTION_COUNTS[layout]);
    const { sample, league, idWidth, ranking, ...head } = jsonValue<OldHead>(next(Uint8Array));
    if (head.layout !== layout) throw new DamagedLeagueError('another version of the app wrote it');

    const kickoff = Array.from(next(Int32Array));
    const home = Array.from(next(Uint16Array));
    const away = Array.from(next(Uint16Array));
    // Three bits of status, then one each for a known time and the current season.
    const states = Array.from(next(Uint8Array));
    const sides = ALWAYS_SENT_FIGURES.map(() => next(Int8Array));
    const [, , table] = [next(Uint8Array), next(Uint8Array), next(Int32Array)];
    const ids = asciiText(next(Uint8Array));
    const teamIds = jsonValue<string[]>(next(Uint8Array));
    const teamNames = jsonValue<string[]>(next(Uint8Array));
    const people = jsonValue<Pick<Snapshot, 'referees' | 'players'>>(next(Uint8Array));

    return {
        format: SNAPSHOT_FORMAT,
        sample,
        league,
        ...people,
        teams: teamIds.map((id, team) => ({ id, name: teamNames[team], leagueId: league.id })),
        standings: ranking.map((team) => {
            const [position, played, points, goalDiff] = table.subarray(4 * team, 4 * team + 4);
            return { leagueId: league.id, teamId: teamIds[team], position, played, points, goalDiff };
        }),
        matches: {
            id: kickoff.map((_, match) => ids.slice(match * idWidth, (match + 1) * idWidth).trimEnd()),
            kickoff,
            home,
            away,
            status: states.map((state) => state & 0b111),
            timeKnown: states.map((state) => (state & 0b1000 ? 1 : 0)),
            inSeason: states.map((state) => (state & 0b10000 ? 1 : 0)),
            referee: kickoff.map(() => null),
            ...figureColumns((figure) => {
                const place = MATCH_FIGURES.indexOf(figure);
                const cells = sides[place >> 1];
                const cellOf = (side: number): number | null => (cells[side] < 0 ? null : cells[side]);
                return cells ? kickoff.map((_, match) => cellOf(2 * match + (place & 1))) : [];
            }),
        },
    };
}

/** A league that an earlier version of the app stored, as `packLeague` would write it now. Throws for any other bytes. */
export function upgradeLeague(stored: Uint8Array, layout: 2 | 3): Uint8Array<ArrayBuffer> {
    const bytes = new Uint8Array(stored);
    if (layout === 2 && !hasLayout2Checksum(bytes)) throw new DamagedLeagueError('its checksum differs');
    return packLeague(upgradeSnapshot(readOldLayout(layout === 2 ? bytes.subarray(CHECKSUM_BYTES) : bytes, layout)));
}
