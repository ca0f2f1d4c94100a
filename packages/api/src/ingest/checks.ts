import { isInPlay, MATCH_FIGURES, MAX_FIGURE, type MatchFigure } from '@football-filter/shared';
import { findLeague } from '../catalogue';
import type { Batch, DeductionRecord, LineRemark, MatchRecord, PlayerRecord, TeamName } from './records';

export const MAX_NAME_LENGTH = 120;
const MAX_SEASON_FIGURE = 999;

const SCORE: MatchFigure[] = ['homeGoals', 'awayGoals'];
const HALF_TIME: MatchFigure[] = ['homeGoalsHT', 'awayGoalsHT'];
const UNSTORABLE = /[\p{Cc}\p{Cs}]/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** The checks that hold for any source. What is left out, a row or a part of one, gets a remark. */
export function checkBatch(batch: Batch): Batch {
    const remarks = [...batch.remarks];
    const sound = <Item extends { line: number }>(items: Item[], faultOf: (item: Item) => string | undefined): Item[] =>
        items.filter((item) => {
            const reason = faultOf(item);
            if (reason) remarks.push({ line: item.line, reason, skipped: true });
            return !reason;
        });

    return {
        source: batch.source,
        matches: sound(batch.matches, matchFault).map((match) => withSoundFigures(match, remarks)),
        players: sound(batch.players, playerFault),
        deductions: sound(batch.deductions, deductionFault),
        aliases: sound(batch.aliases, ({ name, aliases }) => textFault(name, ...aliases)),
        remarks,
    };
}

function matchFault(match: MatchRecord): string | undefined {
    if (!Number.isFinite(match.kickoff)) return 'the match has no date';
    if (isBeforeItsSeason(match)) return `the date is before the season ${match.season} began`;
    return leagueFault(match) ?? teamFault(match.home) ?? teamFault(match.away) ?? textFault(match.referee, match.stage);
}

/** No league starts 2025/26 before June 2025. Such a date has the wrong year, and would double a match of the spring. */
function isBeforeItsSeason({ leagueId, season, kickoff }: MatchRecord): boolean {
    return season.includes('/') && kickoff < Date.UTC(parseInt(season), 5) && findLeague(leagueId)?.kind === 'league';
}

function playerFault(player: PlayerRecord): string | undefined {
    const figures = [player.goals, player.assists, player.yellowCards];
    if (!figures.every((figure) => isFigure(figure, MAX_SEASON_FIGURE))) return outOfRange('figures', MAX_SEASON_FIGURE);
    return leagueFault(player) ?? teamFault(player.team) ?? textFault(player.name);
}

function deductionFault(deduction: DeductionRecord): string | undefined {
    if (!isFigure(Math.abs(deduction.points), MAX_FIGURE)) return outOfRange('points', MAX_FIGURE);
    return leagueFault(deduction) ?? teamFault(deduction.team);
}

function leagueFault({ leagueId }: { leagueId: string }): string | undefined {
    return findLeague(leagueId) ? undefined : `there is no league "${leagueId}"`;
}

function teamFault({ name, ident }: TeamName): string | undefined {
    return LETTER_OR_DIGIT.test(name) ? textFault(name, ident) : 'a team has no name';
}

function textFault(...texts: (string | null | undefined)[]): string | undefined {
    if (texts.some((text) => text && text.length > MAX_NAME_LENGTH)) return `a name is over ${MAX_NAME_LENGTH} characters long`;
    if (texts.some((text) => text && UNSTORABLE.test(text))) return 'a name holds a control character';
    return undefined;
}

function isFigure(value: number | null, limit: number): boolean {
    return value === null || (Number.isInteger(value) && value >= 0 && value <= limit);
}

function outOfRange(what: string, limit: number): string {
    return `${what} must be whole and from 0 to ${limit}`;
}

function withSoundFigures(record: MatchRecord, remarks: LineRemark[]): MatchRecord {
    const match = { ...record, minute: isInPlay(record.status) ? record.minute : null };
    const leaveOut = (figures: readonly MatchFigure[], reason?: string): void => {
        figures.forEach((figure) => (match[figure] = null));
        if (reason) remarks.push({ line: match.line, reason, skipped: false });
    };

    // Corners and cards count only once they are final, and goals only once the ball is rolling.
    if (isInPlay(match.status)) leaveOut(MATCH_FIGURES.filter((figure) => !SCORE.includes(figure) && !HALF_TIME.includes(figure)));
    else if (match.status !== 'finished') leaveOut(MATCH_FIGURES);

    for (const figure of MATCH_FIGURES) {
        if (!isFigure(match[figure], MAX_FIGURE)) leaveOut([figure], `${outOfRange(figure, MAX_FIGURE)}, and is left out`);
    }
    for (const [home, away] of [SCORE, HALF_TIME]) {
        if ((match[home] === null) !== (match[away] === null)) leaveOut([home, away], 'half a score is left out');
    }
    if (hasHalfTimeAboveScore(match)) leaveOut(HALF_TIME, 'the half-time score is above the full-time score, and is left out');
    if (match.status === 'finished' && match.homeGoals === 0 && match.awayGoals === 0) {
        HALF_TIME.forEach((figure) => (match[figure] = 0));
    }
    return match;
}

export function hasHalfTimeAboveScore(match: Record<MatchFigure, number | null>): boolean {
    return (match.homeGoalsHT ?? 0) > (match.homeGoals ?? Infinity) || (match.awayGoalsHT ?? 0) > (match.awayGoals ?? Infinity);
}
