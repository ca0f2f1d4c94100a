import { MATCH_FIGURES, TEAM_FIGURES, type TeamFigure, type TeamFigures } from './figures';
import { asciiText, jsonValue } from './ascii';
import {
    FINISHED,
    IN_SEASON,
    LAYOUT_VERSION,
    MISSING,
    SECTION_COUNT,
    STATUS_BITS,
    TABLE_FIGURES,
    TIME_KNOWN,
    type LeagueHead,
} from './layout';
import { DamagedLeagueError, readSections } from './sections';
import type { PlayerColumns, SnapshotLeague } from './snapshot';
import { MINUTE } from './time';
import { MATCH_STATUSES, type MatchStatus, type MatchSummary, type Referee, type Standing, type TableFigures } from './types';

interface People {
    referees: Referee[];
    players: PlayerColumns;
}

const FIGURE_PAIRS = MATCH_FIGURES.filter((_, position) => position % 2 === 0);

const figureOrNull = (figure: number): number | null => (figure === MISSING ? null : figure);

/**
 * A packed league, read in place. Text is decoded when it is first asked for.
 *
 * A `match` is a position in the columns, which are ordered by kick-off, and a `team` is a position in `teamIds`.
 * A `side` is one team in one match: `2 × match` for the hosts and the next number for the visitors, so `side ^ 1` is the opponent.
 */
export class StoredLeague {
    readonly league: SnapshotLeague;
    readonly sample: boolean;
    /** The teams of the table, from first to last. Empty where there is none. */
    readonly ranking: readonly number[];
    readonly matchCount: number;
    /** By match, in minutes since 1970. */
    readonly kickoffs: Int32Array;
    /** By match, a team. */
    readonly home: Uint16Array;
    readonly away: Uint16Array;
    /** Goals, half-time goals, corners, yellow cards and red cards, each by side. Below zero is missing. */
    readonly figures: Int8Array[];
    /** The same bytes by match: both sides' figures as one number. */
    readonly figurePairs: Uint16Array[];
    /** Every figure that some finished match has, as `figureSetOf` writes them. */
    readonly figuresHeld: number;
    /** Every team's lists of finished sides, newest first, end to end; and where each list starts. */
    readonly histories: Uint16Array;
    readonly historyStarts: Uint32Array;
    /** In step with `histories`: see `scorelinesOf`. */
    readonly scorelines: Uint8Array;

    private readonly head: LeagueHead;
    private readonly states: Uint8Array;
    private readonly table: Int32Array;
    private readonly text: Record<'matchIds' | 'teamIds' | 'teamNames' | 'people', Uint8Array>;
    private readonly decoded: { teamIds?: string[]; teamNames?: string[]; people?: People } = {};

    constructor(bytes: Uint8Array) {
        const next = readSections(bytes, SECTION_COUNT);
        this.head = jsonValue(next(Uint8Array));
        if (this.head.layout !== LAYOUT_VERSION) throw new DamagedLeagueError('another version of the app wrote it');

        this.league = this.head.league;
        this.sample = this.head.sample;
        this.ranking = this.head.ranking;
        this.kickoffs = next(Int32Array);
        this.matchCount = this.kickoffs.length;
        this.home = next(Uint16Array);
        this.away = next(Uint16Array);
        this.states = next(Uint8Array);
        this.figurePairs = FIGURE_PAIRS.map(() => next(Uint16Array));
        this.figures = this.figurePairs.map(({ buffer, byteOffset, byteLength }) => new Int8Array(buffer, byteOffset, byteLength));
        this.figuresHeld = this.head.figureSets.reduce((held, set) => held | set, 0);
        this.histories = next(Uint16Array);
        this.historyStarts = next(Uint32Array);
        this.table = next(Int32Array);
        this.text = {
            matchIds: next(Uint8Array),
            teamIds: next(Uint8Array),
            teamNames: next(Uint8Array),
            people: next(Uint8Array),
        };
        this.scorelines = next(Uint8Array);
    }

    get teamIds(): readonly string[] {
        return (this.decoded.teamIds ??= jsonValue<string[]>(this.text.teamIds));
    }

    get teamNames(): readonly string[] {
        return (this.decoded.teamNames ??= jsonValue<string[]>(this.text.teamNames));
    }

    /** From first to last. */
    get standings(): readonly Standing[] {
        return this.ranking.map((team) => this.standingOf(team)!);
    }

    get hasTable(): boolean {
        return this.ranking.length > 0;
    }

    get referees(): readonly Referee[] {
        return this.people.referees;
    }

    get players(): PlayerColumns {
        return this.people.players;
    }

    private get people(): People {
        return (this.decoded.people ??= jsonValue<People>(this.text.people));
    }

    standingOf(team: number): Standing | null {
        const standing = { leagueId: this.league.id, teamId: this.teamIds[team], position: 0, played: 0, points: 0, goalDiff: 0 };
        return this.copyStanding(team, standing);
    }

    /** Fills an object that the caller has, which is far quicker than making one. `null` where the team is not in the table. */
    copyStanding<Figures extends TableFigures>(team: number, figures: Figures): Figures | null {
        const { table } = this;
        const row = team * TABLE_FIGURES.length;
        if ((figures.position = table[row]) === 0) return null;
        figures.played = table[row + 1];
        figures.points = table[row + 2];
        figures.goalDiff = table[row + 3];
        return figures;
    }

    status(match: number): MatchStatus {
        return MATCH_STATUSES[this.states[match] & STATUS_BITS];
    }

    /** Whether the match belongs to `league.season`. */
    inSeason(match: number): boolean {
        return (this.states[match] & IN_SEASON) !== 0;
    }

    matchId(match: number): string {
        const { idWidth } = this.head;
        return asciiText(this.text.matchIds, match * idWidth, (match + 1) * idWidth).trimEnd();
    }

    /** The match with this id, or -1. It compares bytes, so that looking leaves no decoded ids behind. */
    findMatch(id: string): number {
        const { idWidth } = this.head;
        const { matchIds } = this.text;
        if (id.length === 0 || id.length > idWidth) return -1;

        const last = id.length - 1;
        const lastLetter = id.charCodeAt(last);
        const middle = last >> 1;
        const middleLetter = id.charCodeAt(middle);
        for (let at = matchIds.length - idWidth; at >= 0; at -= idWidth) {
            const alike = matchIds[at + last] === lastLetter && matchIds[at + middle] === middleLetter;
            if (alike && this.matchId(at / idWidth) === id) return at / idWidth;
        }
        return -1;
    }

    /** The first match that kicks off at this time or later; `matchCount` if there is none. */
    firstMatchFrom(time: number): number {
        let low = 0;
        let high = this.matchCount;
        while (low < high) {
            const middle = (low + high) >> 1;
            if (this.kickoffs[middle] * MINUTE < time) low = middle + 1;
            else high = middle;
        }
        return low;
    }

    /** The kick-off of the latest finished match, or 0. */
    latestResult(): number {
        let match = this.matchCount - 1;
        while (match >= 0 && (this.states[match] & STATUS_BITS) !== FINISHED) match--;
        return this.kickoffs[match] ?? 0;
    }

    summary(match: number): MatchSummary {
        return this.summaries(match, match + 1)[0];
    }

    /** Of the matches from `from` up to `to`. Decoding their ids in one go is most of the gain over `summary`. */
    summaries(from: number, to: number): MatchSummary[] {
        const { league, teamNames, kickoffs, home, away, states } = this;
        const { idWidth } = this.head;
        const goals = this.figures[0];
        const ids = asciiText(this.text.matchIds, from * idWidth, to * idWidth);
        const summaries = new Array<MatchSummary>(to - from);
        for (let match = from, at = 0; match < to; match++) {
            const state = states[match];
            summaries[match - from] = {
                id: ids.slice(at, (at += idWidth)).trimEnd(),
                leagueId: league.id,
                leagueName: league.name,
                countryCode: league.countryCode,
                kickoff: kickoffs[match] * MINUTE,
                timeKnown: (state & TIME_KNOWN) !== 0,
                home: teamNames[home[match]],
                away: teamNames[away[match]],
                status: MATCH_STATUSES[state & STATUS_BITS],
                minute: null,
                homeGoals: figureOrNull(goals[2 * match]),
                awayGoals: figureOrNull(goals[2 * match + 1]),
            };
        }
        return summaries;
    }

    /** The match as one of its teams sees it. */
    teamFigures(match: number, venue: 'home' | 'away'): TeamFigures {
        const side = 2 * match + (venue === 'home' ? 0 : 1);
        const view = {} as TeamFigures;
        TEAM_FIGURES.forEach(
            (figure, position) => (view[figure] = figureOrNull(this.figures[position >> 1][side ^ (position & 1)]))
        );
        return view;
    }

    /** Whether some team had all of these in some finished match. */
    hasFigures(wanted: number): boolean {
        return this.head.figureSets.some((set) => (set & wanted) === wanted);
    }
}

/** The figures as bits, for `hasFigures`. */
export function figureSetOf(figures: readonly TeamFigure[]): number {
    return figures.reduce((set, figure) => set | (1 << TEAM_FIGURES.indexOf(figure)), 0);
}

/** The bytes must be as `packLeague` wrote them, which is for whoever stored them to check, and must not change afterwards. */
export function unpackLeague(bytes: Uint8Array): StoredLeague {
    return new StoredLeague(bytes);
}
