import { asciiBytes, jsonBytes } from './ascii';
import {
    FINISHED,
    HISTORY_LISTS,
    IN_SEASON,
    LAYOUT_VERSION,
    LISTS_PER_TEAM,
    MISSING,
    TABLE_FIGURES,
    TIME_KNOWN,
    type LeagueHead,
} from './layout';
import { scorelinesOf } from './scorelines';
import { joinSections } from './sections';
import type { MatchColumns, Snapshot } from './snapshot';
import { FIGURES, MATCH_FIGURES, MAX_FIGURE } from './figures';

/** Newest first, ties by id. */
function finishedMatches({ id, kickoff, status }: MatchColumns): number[] {
    const finished: number[] = [];
    for (let match = id.length - 1; match >= 0; match--) if (status[match] === FINISHED) finished.push(match);
    return finished.sort((a, b) => kickoff[b] - kickoff[a] || (id[a] < id[b] ? -1 : 1));
}

/** Worked out once here, so that no start of the app has to. */
function historySections({ matches, teams }: Snapshot, finished: number[]): [sides: Uint16Array, starts: Uint32Array] {
    const lists = Array.from({ length: teams.length * LISTS_PER_TEAM }, (): number[] => []);
    for (const match of finished) {
        const hosts = matches.home[match] * LISTS_PER_TEAM;
        const visitors = matches.away[match] * LISTS_PER_TEAM;
        lists[hosts + HISTORY_LISTS.home].push(2 * match);
        lists[hosts + HISTORY_LISTS.all].push(2 * match);
        lists[visitors + HISTORY_LISTS.away].push(2 * match + 1);
        lists[visitors + HISTORY_LISTS.all].push(2 * match + 1);
    }
    const starts = new Uint32Array(lists.length + 1);
    lists.forEach((list, position) => (starts[position + 1] = starts[position] + list.length));
    return [new Uint16Array(lists.flat()), starts];
}

/** A figure that no match has gets an empty section. */
function figureSections(matches: MatchColumns): (Int8Array | Int16Array)[] {
    const isEmpty = (cells: (number | null)[]): boolean => cells.every((cell) => cell === null);
    return FIGURES.map((figure) => {
        const [home = [], away = []] = [matches[figure.home], matches[figure.away]];
        const length = isEmpty(home) && isEmpty(away) ? 0 : home.length;
        const sides = new (figure.most > MAX_FIGURE ? Int16Array : Int8Array)(2 * length);
        for (let match = 0; match < length; match++) {
            sides[2 * match] = home[match] ?? MISSING;
            sides[2 * match + 1] = away[match] ?? MISSING;
        }
        return sides;
    });
}

function figureSets(matches: MatchColumns, finished: number[]): number[] {
    const columns = MATCH_FIGURES.map((figure) => matches[figure]);
    const setOf = (match: number): number =>
        columns.reduce((set, cells, bit) => ((cells?.[match] ?? null) === null ? set : set | (1 << bit)), 0);
    const forVisitors = (set: number): number =>
        columns.reduce((swapped, _, bit) => swapped | (((set >> bit) & 1) << (bit ^ 1)), 0);
    const forHosts = [...new Set(finished.map(setOf))];
    return [...new Set([...forHosts, ...forHosts.map(forVisitors)])];
}

function packTable({ stages, standingsStage, teams }: Snapshot): { rankings: number[][]; figures: Int32Array } {
    const tables = standingsStage === null ? [] : stages[standingsStage].tables;
    const figures = new Int32Array(teams.length * TABLE_FIGURES.length);
    for (const row of tables.flatMap(({ rows }) => rows)) {
        figures.set(
            TABLE_FIGURES.map((figure) => row[figure]),
            row.team * TABLE_FIGURES.length
        );
    }
    return { rankings: tables.map(({ rows }) => rows.map(({ team }) => team)), figures };
}

/** The one row that a phone stores for a league. The snapshot must be one that `parseSnapshot` accepts. */
export function packLeague(snapshot: Snapshot): Uint8Array<ArrayBuffer> {
    const { sample, league, teams, matches } = snapshot;
    const finished = finishedMatches(matches);
    const idWidth = matches.id.reduce((width, id) => Math.max(width, id.length), 1);
    const figures = figureSections(matches);
    const [histories, historyStarts] = historySections(snapshot, finished);
    const table = packTable(snapshot);
    const head: LeagueHead = {
        layout: LAYOUT_VERSION,
        sample,
        league,
        idWidth,
        seasons: snapshot.seasons,
        standingsStage: snapshot.standingsStage,
        rankings: table.rankings,
        figureSets: figureSets(matches, finished),
    };
    const states = matches.status.map(
        (status, match) => status + matches.timeKnown[match] * TIME_KNOWN + matches.inSeason[match] * IN_SEASON
    );

    return joinSections([
        jsonBytes(head),
        new Int32Array(matches.kickoff),
        new Uint16Array(matches.home),
        new Uint16Array(matches.away),
        new Uint8Array(states),
        new Int8Array(matches.season),
        new Int8Array(matches.stage.map((stage) => stage ?? MISSING)),
        new Int16Array(matches.referee.map((referee) => referee ?? MISSING)),
        ...figures,
        histories,
        historyStarts,
        table.figures,
        asciiBytes(matches.id.map((id) => id.padEnd(idWidth)).join('')),
        jsonBytes(teams.map((team) => team.id)),
        jsonBytes(teams.map((team) => team.name)),
        jsonBytes({ referees: snapshot.referees, players: snapshot.players }),
        jsonBytes(snapshot.stages),
        jsonBytes(teams.map((team) => team.spellings)),
        scorelinesOf(histories, figures[0].length > 0 ? figures[0] : new Int8Array(2 * matches.id.length).fill(MISSING)),
    ]);
}
