import type { CatalogueLeague } from '../../catalogue';
import type { Note, BatchBuilder } from '../BatchBuilder';
import type { Content } from '../Content';
import { quoted, UnreadableFile, UnreadableLine } from '../errors';
import { dateWritten, type WrittenDate } from '../fields/dates';
import { orMissing } from '../fields/figures';
import { kickoffOf, readTime, type TimeOfDay } from '../fields/kickoff';
import { leagueOfFile } from '../fields/leagues';
import { readTaggedTeam } from '../fields/names';
import { asStatusSays, readOutcome } from '../fields/outcome';
import { isRoundName, readRound } from '../fields/rounds';
import { readScore } from '../fields/scores';
import { type Season, seasonOfPath, seasonWithin } from '../fields/seasons';
import { MatchList } from '../MatchList';
import type { Reader } from '../Reader';
import { eachLine, headingOf, shortLines } from './lines';
import { looksLikeMatch, type MatchParts, splitMatchLine } from './matchLine';
import { dayInSeason, dayNear } from './years';

const ROUND_MARK = /^(?:[▪»•]\ufe0f?)+/u;
/** `Sat Aug 16`, `Sat 16 Aug`, `16.08.` or `2025-08-16`, with a match after it on the same line. */
const DATE_BEFORE_MATCH =
    /^\[?((?:(?:[a-z]{3} )?[a-z]{3}[ /]\d\d?|[a-z]{3} \d\d? [a-z]{3})(?: (?:19|20)\d\d)?|\d\d?\.\d\d?\.(?:\d{4})?|\d{4}-\d\d-\d\d)\]?\s+/i;
/** `(Salah 45', Núñez 90+2')` under a match, and `Group A | Italy Wales` above the rounds. */
const SCORERS_OR_GROUP = /^[([].*\d['’]|\d['’].*[)\]]$|^Group \w+\s*\|/;

export const footballTxt: Reader = { kind: 'openfootball', recognises: isFootballTxt, read: readFootballTxt };

function isFootballTxt({ opening }: Content): boolean {
    const lines = shortLines(opening);
    const signs = [lines.some(headingOf), lines.some(dateOfLine), lines.some(looksLikeMatch)];
    return signs.filter(Boolean).length >= 2;
}

function readFootballTxt({ text }: Content, builder: BatchBuilder): void {
    const schedule = new Schedule(builder);
    eachLine(text, builder, (content, line, note) => schedule.read(content, line, note));
    schedule.matches.finish();
}

function dateOfLine(content: string): WrittenDate | undefined {
    return /^\d+$/.test(content) ? undefined : dateWritten(content.replace(/^\[|\]$/g, ''));
}

/** Follows a file from top to bottom: a title, a round, a date and a time each hold for the matches under them. */
class Schedule {
    readonly matches: MatchList;
    private league?: CatalogueLeague;
    private season?: Season;
    /** The headings in force, outermost first. */
    private rounds: string[] = [];
    private day?: number;
    private previousDay?: number;
    private time: TimeOfDay | null = null;

    constructor(private readonly builder: BatchBuilder) {
        this.matches = new MatchList(builder);
        this.season = seasonOfPath(builder.context.path);
    }

    read(content: string, line: number, note: Note): void {
        const heading = headingOf(content);
        if (heading?.level === 1) return this.startCompetition(heading.title);
        if (heading) return this.startRound(heading.title, 0);

        const mark = ROUND_MARK.exec(content)?.[0];
        if (mark) return this.startRound(content.slice(mark.length), mark.replaceAll('\ufe0f', '').length);

        const date = dateOfLine(content);
        if (date) return this.startDay(date, content);
        if (SCORERS_OR_GROUP.test(content) && !looksLikeMatch(content)) return;
        if (isRoundName(content) && !looksLikeMatch(content)) return this.startRound(content, 1);

        const [prefix = '', dateText = ''] = DATE_BEFORE_MATCH.exec(content) ?? [];
        const inlineDate = dateWritten(dateText);
        if (inlineDate) this.startDay(inlineDate, dateText);
        const match = splitMatchLine(inlineDate ? content.slice(prefix.length) : content);
        if (match) return this.addMatch(match, line, note);

        // It may have been a date, and the matches under it must not take the one before.
        if (/\d/.test(content)) this.day = undefined;
        throw new UnreadableLine(`${quoted(content)} is not a round, a date or a match`);
    }

    private startCompetition(title: string): void {
        this.league = leagueOfFile(title, this.builder);
        this.season = seasonWithin(title) ?? seasonOfPath(this.builder.context.path);
        this.rounds = [];
        this.day = this.previousDay = undefined;
    }

    private startRound(title: string, depth: number): void {
        this.rounds = this.rounds.slice(0, depth);
        this.rounds[depth] = title.split('|')[0].trim();
        this.day = undefined;
    }

    private startDay(date: WrittenDate, text: string): void {
        if (!this.season && date.year === undefined && this.previousDay === undefined) {
            throw new UnreadableFile(
                'the date has no year; give the season in the title, as in "= English Premier League 2025/26"'
            );
        }
        this.day = this.season ? dayInSeason(date, this.season, this.previousDay) : dayNear(date, this.previousDay ?? 0);
        this.time = null;
        if (this.day === undefined) throw new UnreadableLine(`the date ${quoted(text)} does not exist`);
        this.previousDay = this.day;
    }

    private addMatch(match: MatchParts, line: number, note: Note): void {
        if (match.time !== '') this.time = orMissing(() => readTime(match.time), note);
        if (this.day === undefined) throw new UnreadableLine('the match has no date above it');
        this.league ??= leagueOfFile('', this.builder);
        this.matches.add(this.league, this.season, {
            line,
            home: readTaggedTeam(match.home, 'home team', this.league),
            away: readTaggedTeam(match.away, 'away team', this.league),
            referee: null,
            ...kickoffOf(this.day, this.time, this.league.timeZone),
            ...readRound(this.rounds.filter(Boolean).join(', '), this.league),
            ...readOutcome(asStatusSays(readScore(match.score), match.status), match.status, note),
        });
    }
}
