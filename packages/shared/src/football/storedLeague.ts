import { asciiText, jsonValue } from './ascii';
import { FIGURES, MAX_FIGURE, TEAM_FIGURES, type TeamFigure, type TeamFigures } from './figures';
import {
    FINISHED,
    HAS_ENDING,
    IN_SEASON,
    LAYOUT_VERSION,
    MISSING,
    SECTION_COUNT,
    SECTIONS,
    STATUS_BITS,
    TIME_KNOWN,
    type LeagueDetails,
    type LeagueHead,
} from './layout';
import type { MeetingLinks } from './meetingLinks';
import { DamagedLeagueError, Sections } from './sections';
import type { SideLists } from './sideLists';
import { standingsOf, type PlayerColumns, type SnapshotLeague } from './snapshot';
import type { Stage } from './stages';
import { expandStage, type StoredStage } from './storedStages';
import { MINUTE } from './time';
import {
    endingOf,
    MATCH_STATUSES,
    type MatchEnding,
    type MatchStatus,
    type MatchSummary,
    type Referee,
    type Standing,
} from './types';

type Sides = Int8Array | Int16Array;

interface People {
    referees: Referee[];
    players: PlayerColumns;
}

const GOALS = 0;

/** Every league reads the figures that it lacks from this. */
const NO_SIDES = new Int8Array(2 ** 16).fill(MISSING);
const NO_PAIRS = new Uint16Array(NO_SIDES.buffer);

const figureOrNull = (figure: number): number | null => (figure === MISSING ? null : figure);

/**
 * A packed league, read in place. Only what every run needs is set up at once: the rest is viewed or decoded when first asked for.
 *
 * A `match` is a position in the columns, which are ordered by kick-off, and a `team` is a position in `teamIds`.
 * A `side` is one team in one match: `2 × match` for the hosts and the next number for the visitors, so `side ^ 1` is the opponent.
 */
export class StoredLeague {
    /** These four are also in `league`, which costs more to decode. */
    readonly id: string;
    readonly name: string;
    readonly countryCode: string;
    readonly kind: SnapshotLeague['kind'];
    readonly sample: boolean;
    readonly teamCount: number;
    readonly matchCount: number;
    /** By match, in minutes since 1970. */
    readonly kickoffs: Int32Array;
    /** By match, a team. */
    readonly home: Uint16Array;
    readonly away: Uint16Array;
    /** By match: see `STATUS_BITS`. */
    readonly states: Uint8Array;
    readonly lists: SideLists;
    /** Every figure that some finished match has, as `figureSetOf` writes them. */
    readonly figuresHeld: number;
    /** By figure, what `pairsOf` has given so far, for loops that cannot afford a call. */
    readonly figurePairs: (Uint16Array | undefined)[];

    private readonly idWidth: number;
    private readonly sections: Sections;
    /** By section: its view, or its decoded text. */
    private readonly opened: unknown[];
    private allFigures: Sides[] | null;

    constructor(bytes: Uint8Array) {
        const sections = (this.sections = new Sections(bytes, SECTION_COUNT));
        const head = jsonValue<LeagueHead>(sections.view(SECTIONS.head, Uint8Array));
        if (head[0] !== LAYOUT_VERSION) throw new DamagedLeagueError('another version of the app wrote it');

        this.sample = head[1];
        this.id = head[2];
        this.name = head[3];
        this.countryCode = head[4];
        this.kind = head[5];
        this.teamCount = head[6];
        this.idWidth = head[7];
        this.figuresHeld = head[8];
        this.kickoffs = sections.view(SECTIONS.kickoffs, Int32Array);
        this.matchCount = this.kickoffs.length;
        this.home = sections.view(SECTIONS.home, Uint16Array);
        this.away = sections.view(SECTIONS.away, Uint16Array);
        this.states = sections.view(SECTIONS.states, Uint8Array);
        this.lists = {
            sides: sections.view(SECTIONS.listSides, Uint16Array),
            scorelines: sections.view(SECTIONS.listScorelines, Uint8Array),
            scorelinePairs: sections.view(SECTIONS.listScorelines, Uint16Array),
            starts: sections.view(SECTIONS.listStarts, Uint32Array),
        };
        this.figurePairs = [];
        this.opened = [];
        this.allFigures = null;
    }

    get league(): SnapshotLeague {
        return this.details.league;
    }

    /** Oldest first. */
    get seasons(): readonly string[] {
        return this.details.seasons;
    }

    /** The position in `stages` of the one that `standings` is of. */
    get standingsStage(): number | null {
        return this.details.standingsStage;
    }

    /** Oldest first, each with its tables. */
    get stages(): readonly Stage[] {
        return (this.opened[SECTIONS.stages] ??= this.decode<StoredStage[]>(SECTIONS.stages).map(expandStage)) as Stage[];
    }

    /** One table after another, each from first to last. */
    get standings(): readonly Standing[] {
        const { standingsStage } = this;
        return standingsStage === null ? [] : standingsOf(this.stages[standingsStage].tables, this.id, this.teamIds);
    }

    get hasTable(): boolean {
        return this.tableRows.some((cell) => cell !== 0);
    }

    /** The same standings by team: see `tableRowsOf`. */
    get tableRows(): Int32Array {
        return (this.opened[SECTIONS.tableRows] ??= this.sections.view(SECTIONS.tableRows, Int32Array)) as Int32Array;
    }

    get teamIds(): readonly string[] {
        return this.text(SECTIONS.teamIds);
    }

    get teamNames(): readonly string[] {
        return this.text(SECTIONS.teamNames);
    }

    /** By team, what else it is called. */
    get teamSpellings(): readonly string[][] {
        return this.text(SECTIONS.teamSpellings);
    }

    /** In step with `referees`, which costs far more to decode. */
    get refereeIds(): readonly string[] {
        return this.text(SECTIONS.refereeIds);
    }

    get referees(): readonly Referee[] {
        return this.text<People>(SECTIONS.people).referees;
    }

    get players(): PlayerColumns {
        return this.text<People>(SECTIONS.people).players;
    }

    /** By match, a position in `seasons`. */
    get matchSeasons(): Int8Array {
        return (this.opened[SECTIONS.matchSeasons] ??= this.sections.view(SECTIONS.matchSeasons, Int8Array)) as Int8Array;
    }

    /** By match, a position in `stages`, or -1 where no table counts the match. */
    get matchStages(): Int8Array {
        return (this.opened[SECTIONS.matchStages] ??= this.sections.view(SECTIONS.matchStages, Int8Array)) as Int8Array;
    }

    /** By match, a position in `referees`, or -1. */
    get matchReferees(): Int16Array {
        return (this.opened[SECTIONS.matchReferees] ??= this.sections.view(SECTIONS.matchReferees, Int16Array)) as Int16Array;
    }

    get meetings(): MeetingLinks {
        const { sections } = this;
        return (this.opened[SECTIONS.previousMeetings] ??= {
            previous: sections.view(SECTIONS.previousMeetings, Uint16Array),
            pairs: sections.view(SECTIONS.meetingPairs, Uint32Array),
            latest: sections.view(SECTIONS.latestMeetings, Uint16Array),
        }) as MeetingLinks;
    }

    /** See `seasonStartsOf`. */
    get seasonStarts(): Int16Array {
        return this.sections.view(SECTIONS.seasonStarts, Int16Array);
    }

    /** `sidesOf` each of `FIGURES`. */
    get figures(): Sides[] {
        return (this.allFigures ??= FIGURES.map((_, figure) => this.sidesOf(figure)));
    }

    /** The values of one of `FIGURES`, by side. Below zero is missing. */
    sidesOf(figure: number): Sides {
        const section = SECTIONS.figures + figure;
        const known = this.opened[section] as Sides | undefined;
        if (known) return known;
        const sides = this.sections.view<Sides>(section, FIGURES[figure].most > MAX_FIGURE ? Int16Array : Int8Array);
        return (this.opened[section] = sides.length > 0 ? sides : NO_SIDES);
    }

    /** The same bytes by match, for a figure of one byte: both sides' values as one number. */
    pairsOf(figure: number): Uint16Array {
        const pairs = this.sections.view(SECTIONS.figures + figure, Uint16Array);
        return (this.figurePairs[figure] = pairs.length > 0 ? pairs : NO_PAIRS);
    }

    status(match: number): MatchStatus {
        return MATCH_STATUSES[this.states[match] & STATUS_BITS];
    }

    /** Whether the match belongs to `league.season`. */
    inSeason(match: number): boolean {
        return (this.states[match] & IN_SEASON) !== 0;
    }

    seasonOf(match: number): number {
        return this.matchSeasons[match];
    }

    stageOf(match: number): number {
        return this.matchStages[match];
    }

    refereeOf(match: number): number {
        return this.matchReferees[match];
    }

    matchId(match: number): string {
        return asciiText(this.matchIds, match * this.idWidth, (match + 1) * this.idWidth).trimEnd();
    }

    /** The match with this id, or -1. It compares bytes, so that looking leaves no decoded ids behind. */
    findMatch(id: string): number {
        const { idWidth, matchIds } = this;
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
        const { kickoffs } = this;
        const minute = time / MINUTE;
        let low = 0;
        let high = kickoffs[0] >= minute ? 0 : this.matchCount;
        while (low < high) {
            const middle = (low + high) >> 1;
            if (kickoffs[middle] < minute) low = middle + 1;
            else high = middle;
        }
        return low;
    }

    /** The kick-off of the latest finished match, in minutes since 1970, or 0. */
    latestResult(): number {
        let match = this.matchCount - 1;
        while (match >= 0 && (this.states[match] & STATUS_BITS) !== FINISHED) match--;
        return this.kickoffs[match] ?? 0;
    }

    summary(match: number): MatchSummary {
        return this.summarizer(match, match + 1)(match);
    }

    /** Of the matches from `from` up to `to`. */
    summaries(from: number, to: number): MatchSummary[] {
        const summaryOf = this.summarizer(from, to);
        return Array.from({ length: to - from }, (_, offset) => summaryOf(from + offset));
    }

    /** Sums up any of the matches from `from` up to `to`. Decoding their ids in one go is most of the gain over `summary`. */
    summarizer(from: number, to: number): (match: number) => MatchSummary {
        const { id, name, countryCode, teamIds, teamNames, kickoffs, home, away, states, idWidth } = this;
        const goals = this.sidesOf(GOALS);
        const ids = asciiText(this.matchIds, from * idWidth, to * idWidth);
        const isPadded = ids.includes(' ');
        return (match) => {
            // Hermes makes an object of constants in one step, and fills that twice as fast as it adds properties one by one.
            const summary: MatchSummary = {
                id: '',
                leagueId: '',
                leagueName: '',
                countryCode: '',
                kickoff: 0,
                timeKnown: true,
                home: '',
                away: '',
                homeId: '',
                awayId: '',
                status: 'scheduled',
                minute: null,
                homeGoals: null,
                awayGoals: null,
            };
            const state = states[match];
            const hosts = home[match];
            const visitors = away[match];
            const idAt = (match - from) * idWidth;
            const paddedId = ids.slice(idAt, idAt + idWidth);
            summary.id = isPadded ? paddedId.trimEnd() : paddedId;
            summary.leagueId = id;
            summary.leagueName = name;
            summary.countryCode = countryCode;
            summary.kickoff = kickoffs[match] * MINUTE;
            summary.timeKnown = (state & TIME_KNOWN) !== 0;
            summary.home = teamNames[hosts];
            summary.away = teamNames[visitors];
            summary.homeId = teamIds[hosts];
            summary.awayId = teamIds[visitors];
            summary.status = MATCH_STATUSES[state & STATUS_BITS];
            if (goals[2 * match] >= 0) summary.homeGoals = goals[2 * match];
            if (goals[2 * match + 1] >= 0) summary.awayGoals = goals[2 * match + 1];
            if (state & HAS_ENDING) summary.ending = this.endingOf(match);
            return summary;
        };
    }

    /** The match as one of its teams sees it. */
    teamFigures(match: number, venue: 'home' | 'away'): TeamFigures {
        const side = 2 * match + (venue === 'home' ? 0 : 1);
        const view = {} as TeamFigures;
        TEAM_FIGURES.forEach(
            (figure, position) => (view[figure] = figureOrNull(this.sidesOf(position >> 1)[side ^ (position & 1)]))
        );
        return view;
    }

    /** Whether some team had all of these in some finished match. */
    hasFigures(wanted: number): boolean {
        return (this.figuresHeld & wanted) === wanted && this.details.figureSets.some((set) => (set & wanted) === wanted);
    }

    private endingOf(match: number): MatchEnding | undefined {
        const { goalsForAET, goalsAgainstAET, shootOutFor, shootOutAgainst } = this.teamFigures(match, 'home');
        return endingOf({
            homeGoalsAET: goalsForAET,
            awayGoalsAET: goalsAgainstAET,
            homeShootOut: shootOutFor,
            awayShootOut: shootOutAgainst,
        });
    }

    private get details(): LeagueDetails {
        return this.text(SECTIONS.details);
    }

    private get matchIds(): Uint8Array {
        return this.sections.view(SECTIONS.matchIds, Uint8Array);
    }

    private text<Value>(section: number): Value {
        return (this.opened[section] ??= this.decode(section)) as Value;
    }

    private decode<Value>(section: number): Value {
        return jsonValue(this.sections.view(section, Uint8Array));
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
