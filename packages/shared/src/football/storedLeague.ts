import { FIGURES, MAX_FIGURE, TEAM_FIGURES, type TeamFigure, type TeamFigures } from './figures';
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
import { standingsOf, type PlayerColumns, type SnapshotLeague } from './snapshot';
import type { Stage } from './stages';
import { MINUTE } from './time';
import {
    endingOf,
    MATCH_STATUSES,
    type MatchEnding,
    type MatchStatus,
    type MatchSummary,
    type Referee,
    type Standing,
    type TableFigures,
} from './types';

interface People {
    referees: Referee[];
    players: PlayerColumns;
}

const [AFTER_EXTRA_TIME, SHOOT_OUT] = ['GoalsAET', 'ShootOut'].map((name) => FIGURES.findIndex((figure) => figure.name === name));

/** Every league reads the figures that it lacks from this. */
const NO_SIDES = new Int8Array(2 ** 16).fill(MISSING);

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
    /** Oldest first. */
    readonly seasons: readonly string[];
    /** The position in `stages` of the one that `standings` is of. */
    readonly standingsStage: number | null;
    /** The teams of each of that stage's tables, from first to last. */
    readonly rankings: readonly (readonly number[])[];
    /** The same, one table after another. */
    readonly ranking: readonly number[];
    readonly matchCount: number;
    /** By match, in minutes since 1970. */
    readonly kickoffs: Int32Array;
    /** By match, a team. */
    readonly home: Uint16Array;
    readonly away: Uint16Array;
    /** For each of `FIGURES`, by side. Below zero is missing. */
    readonly figures: (Int8Array | Int16Array)[];
    /** The same bytes by match, for a figure of one byte: both sides' figures as one number. */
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
    private readonly matchSeasons: Int8Array;
    private readonly matchStages: Int8Array;
    private readonly matchReferees: Int16Array;
    private readonly table: Int32Array;
    private readonly text: Record<'matchIds' | 'teamIds' | 'teamNames' | 'people' | 'stages' | 'teamSpellings', Uint8Array>;
    private readonly decoded: {
        teamIds?: string[];
        teamNames?: string[];
        people?: People;
        stages?: Stage[];
        teamSpellings?: string[][];
    } = {};

    constructor(bytes: Uint8Array) {
        const next = readSections(bytes, SECTION_COUNT);
        this.head = jsonValue(next(Uint8Array));
        if (this.head.layout !== LAYOUT_VERSION) throw new DamagedLeagueError('another version of the app wrote it');

        this.league = this.head.league;
        this.sample = this.head.sample;
        this.seasons = this.head.seasons;
        this.standingsStage = this.head.standingsStage;
        this.rankings = this.head.rankings;
        this.ranking = this.rankings.flat();
        this.kickoffs = next(Int32Array);
        this.matchCount = this.kickoffs.length;
        this.home = next(Uint16Array);
        this.away = next(Uint16Array);
        this.states = next(Uint8Array);
        this.matchSeasons = next(Int8Array);
        this.matchStages = next(Int8Array);
        this.matchReferees = next(Int16Array);
        this.figures = FIGURES.map(({ most }) => {
            const sides = most > MAX_FIGURE ? next(Int16Array) : next(Int8Array);
            return sides.length > 0 ? sides : NO_SIDES;
        });
        this.figurePairs = this.figures.map(({ buffer, byteOffset }) => new Uint16Array(buffer, byteOffset, this.matchCount));
        this.figuresHeld = this.head.figureSets.reduce((held, set) => held | set, 0);
        this.histories = next(Uint16Array);
        this.historyStarts = next(Uint32Array);
        this.table = next(Int32Array);
        this.text = {
            matchIds: next(Uint8Array),
            teamIds: next(Uint8Array),
            teamNames: next(Uint8Array),
            people: next(Uint8Array),
            stages: next(Uint8Array),
            teamSpellings: next(Uint8Array),
        };
        this.scorelines = next(Uint8Array);
    }

    get teamIds(): readonly string[] {
        return (this.decoded.teamIds ??= jsonValue<string[]>(this.text.teamIds));
    }

    get teamNames(): readonly string[] {
        return (this.decoded.teamNames ??= jsonValue<string[]>(this.text.teamNames));
    }

    /** By team, what else it is called. */
    get teamSpellings(): readonly string[][] {
        return (this.decoded.teamSpellings ??= jsonValue<string[][]>(this.text.teamSpellings));
    }

    /** Oldest first, each with its tables. */
    get stages(): readonly Stage[] {
        return (this.decoded.stages ??= jsonValue<Stage[]>(this.text.stages));
    }

    /** One table after another, each from first to last. */
    get standings(): readonly Standing[] {
        return this.standingsStage === null
            ? []
            : standingsOf(this.stages[this.standingsStage].tables, this.league.id, this.teamIds);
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
        return this.standings.find(({ teamId }) => teamId === this.teamIds[team]) ?? null;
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

    /** A position in `seasons`. */
    seasonOf(match: number): number {
        return this.matchSeasons[match];
    }

    /** A position in `stages`, or -1 where no table counts the match. */
    stageOf(match: number): number {
        return this.matchStages[match];
    }

    /** A position in `referees`, or -1. */
    refereeOf(match: number): number {
        return this.matchReferees[match];
    }

    private endingOf(match: number): MatchEnding | undefined {
        const [extraTime, shootOut] = [this.figures[AFTER_EXTRA_TIME], this.figures[SHOOT_OUT]];
        return endingOf({
            homeGoalsAET: figureOrNull(extraTime[2 * match]),
            awayGoalsAET: figureOrNull(extraTime[2 * match + 1]),
            homeShootOut: figureOrNull(shootOut[2 * match]),
            awayShootOut: figureOrNull(shootOut[2 * match + 1]),
        });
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
        const { league, teamIds, teamNames, kickoffs, home, away, states } = this;
        const { idWidth } = this.head;
        const { 0: goals, [AFTER_EXTRA_TIME]: extraTime, [SHOOT_OUT]: shootOut } = this.figures;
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
                homeId: teamIds[home[match]],
                awayId: teamIds[away[match]],
                status: MATCH_STATUSES[state & STATUS_BITS],
                minute: null,
                homeGoals: figureOrNull(goals[2 * match]),
                awayGoals: figureOrNull(goals[2 * match + 1]),
            };
            if (extraTime[2 * match] >= 0 || shootOut[2 * match] >= 0) summaries[match - from].ending = this.endingOf(match);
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
