import { asciiBytes, jsonBytes } from './ascii';
import { FIGURES, MAX_FIGURE, type Figure } from './figures';
import {
    FINISHED,
    HAS_ENDING,
    IN_SEASON,
    LAYOUT_VERSION,
    MISSING,
    SECTIONS,
    TIME_KNOWN,
    type LeagueDetails,
    type LeagueHead,
} from './layout';
import { meetingLinksOf } from './meetingLinks';
import { joinSections } from './sections';
import { listedMatches, newestFirst, seasonStartsOf, sideListsOf } from './sideLists';
import type { MatchColumns, Snapshot } from './snapshot';
import { shrinkStage } from './storedStages';
import { tableRowsOf } from './tableRows';

type Sides = Int8Array | Int16Array;

const isEmpty = (cells: (number | null)[] = []): boolean => cells.every((cell) => cell === null);

/** Empty for a figure that no match has. */
function sidesOf(matches: MatchColumns, figure: Figure): Sides {
    const [home = [], away = []] = [matches[figure.home], matches[figure.away]];
    const length = isEmpty(home) && isEmpty(away) ? 0 : matches.id.length;
    const sides = new (figure.most > MAX_FIGURE ? Int16Array : Int8Array)(2 * length);
    for (let match = 0; match < length; match++) {
        sides[2 * match] = home[match] ?? MISSING;
        sides[2 * match + 1] = away[match] ?? MISSING;
    }
    return sides;
}

function figureSetsOf(figures: Sides[], finished: number[], matchCount: number): number[] {
    const bySide = new Int32Array(2 * matchCount);
    figures.forEach((sides, figure) => {
        for (let side = 0; side < sides.length; side++) {
            if (sides[side] === MISSING) continue;
            bySide[side] |= 1 << (2 * figure);
            bySide[side ^ 1] |= 2 << (2 * figure);
        }
    });
    const sets = new Set<number>();
    for (const match of finished) sets.add(bySide[2 * match]).add(bySide[2 * match + 1]);
    return [...sets];
}

function statesOf({ status, timeKnown, inSeason }: MatchColumns, figures: Sides[]): Uint8Array {
    const states = Uint8Array.from(status, (state, match) => state + timeKnown[match] * TIME_KNOWN + inSeason[match] * IN_SEASON);
    for (const sides of figures.filter((_, figure) => FIGURES[figure].ending)) {
        for (let side = 0; side < sides.length; side += 2) if (sides[side] !== MISSING) states[side >> 1] |= HAS_ENDING;
    }
    return states;
}

/** The one row that a phone stores for a league. The snapshot must be one that `parseSnapshot` accepts. */
export function packLeague(snapshot: Snapshot): Uint8Array<ArrayBuffer> {
    const { sample, league, seasons, stages, standingsStage, teams, referees, players, matches } = snapshot;
    const order = newestFirst(matches);
    const finished = order.filter((match) => matches.status[match] === FINISHED);
    const figures = FIGURES.map((figure) => sidesOf(matches, figure));
    const figureSets = figureSetsOf(figures, finished, order.length);
    const figuresHeld = figureSets.reduce((held, set) => held | set, 0);
    const goals = figures[0].length > 0 ? figures[0] : new Int8Array(2 * order.length).fill(MISSING);
    const lists = sideListsOf(snapshot, listedMatches(matches, finished), goals);
    const meetings = meetingLinksOf(matches, order);
    const idWidth = matches.id.reduce((width, id) => Math.max(width, id.length), 1);
    const { id, name, countryCode, kind } = league;

    const sections: Record<Exclude<keyof typeof SECTIONS, 'figures'>, ArrayBufferView> = {
        head: jsonBytes([
            LAYOUT_VERSION,
            sample,
            id,
            name,
            countryCode,
            kind,
            teams.length,
            idWidth,
            figuresHeld,
        ] satisfies LeagueHead),
        kickoffs: new Int32Array(matches.kickoff),
        home: new Uint16Array(matches.home),
        away: new Uint16Array(matches.away),
        states: statesOf(matches, figures),
        matchSeasons: new Int8Array(matches.season),
        matchStages: new Int8Array(matches.stage.map((stage) => stage ?? MISSING)),
        matchReferees: new Int16Array(matches.referee.map((referee) => referee ?? MISSING)),
        previousMeetings: meetings.previous,
        meetingPairs: meetings.pairs,
        latestMeetings: meetings.latest,
        listSides: lists.sides,
        listScorelines: lists.scorelines,
        listStarts: lists.starts,
        seasonStarts: seasonStartsOf(snapshot),
        tableRows: tableRowsOf(standingsStage === null ? [] : stages[standingsStage].tables, teams.length),
        matchIds: asciiBytes(matches.id.map((matchId) => matchId.padEnd(idWidth)).join('')),
        teamIds: jsonBytes(teams.map((team) => team.id)),
        teamNames: jsonBytes(teams.map((team) => team.name)),
        refereeIds: jsonBytes(referees.map((referee) => referee.id)),
        details: jsonBytes({ league, seasons, standingsStage, figureSets } satisfies LeagueDetails),
        people: jsonBytes({ referees, players }),
        stages: jsonBytes(stages.map(shrinkStage)),
        teamSpellings: jsonBytes(teams.map((team) => team.spellings)),
    };
    const inOrder: ArrayBufferView[] = [];
    for (const [section, bytes] of Object.entries(sections)) inOrder[SECTIONS[section as keyof typeof sections]] = bytes;
    return joinSections([...inOrder, ...figures]);
}
