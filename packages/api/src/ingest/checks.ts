import { FIGURES, isInPlay, MAX_FIGURE, type Figure, type MatchFigures } from '@football-filter/shared';
import { findLeague } from '../catalogue';
import { hasHalfTimeAboveScore } from './matches/figures';
import type { Batch, DeductionRecord, LineRemark, MatchRecord, PlayerRecord, StandingsRecord, TeamName } from './records';
import { exactTeamKey } from './sources/names';

const MAX_NAME_LENGTH = 120;
export const SELF_PLAY = 'a team cannot play itself';
const MAX_SEASON_FIGURE = 999;

const [SCORE, HALF_TIME, ...FINAL_FIGURES] = FIGURES;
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

    const competitions = sound(batch.competitions, ({ name }) => textFault(name));
    const named = new Set(competitions.map(({ leagueId }) => leagueId));
    const inLeagues = <Item extends { line: number; leagueId: string }>(items: Item[]): Item[] =>
        sound(items, ({ leagueId }) =>
            named.has(leagueId) || findLeague(leagueId) ? undefined : `there is no league "${leagueId}"`
        );

    return {
        ...batch,
        competitions,
        matches: sound(inLeagues(batch.matches), matchFault).map((match) => withSoundFigures(match, remarks)),
        standings: sound(inLeagues(batch.standings), standingsFault),
        players: sound(inLeagues(batch.players), playerFault),
        deductions: sound(inLeagues(batch.deductions), deductionFault),
        aliases: sound(batch.aliases, ({ name, aliases }) => textFault(name, ...aliases)),
        statistics: batch.statistics.map((record) => ({ ...record, figures: withinLimits(record.figures, record.line, remarks) })),
        remarks,
    };
}

function matchFault(match: MatchRecord): string | undefined {
    if (!Number.isFinite(match.kickoff)) return 'the match has no date';
    if (isBeforeItsSeason(match)) return `the date is before the season ${match.season} began`;
    const fault = teamFault(match.home) ?? teamFault(match.away) ?? textFault(match.referee, match.stage, match.group);
    return fault ?? (exactTeamKey(match.home) === exactTeamKey(match.away) ? SELF_PLAY : undefined);
}

/** No league starts 2025/26 before June 2025. Such a date has the wrong year, and would double a match of the spring. */
function isBeforeItsSeason({ leagueId, season, kickoff }: MatchRecord): boolean {
    return season.includes('/') && kickoff < Date.UTC(parseInt(season), 5) && findLeague(leagueId)?.kind === 'league';
}

function playerFault(player: PlayerRecord): string | undefined {
    const figures = [player.goals, player.assists, player.yellowCards];
    if (!figures.every((figure) => isFigure(figure, MAX_SEASON_FIGURE))) return outOfRange('figures', MAX_SEASON_FIGURE);
    return teamFault(player.team) ?? textFault(player.name);
}

function deductionFault(deduction: DeductionRecord): string | undefined {
    if (!isFigure(Math.abs(deduction.points), MAX_FIGURE)) return outOfRange('points', MAX_FIGURE);
    return teamFault(deduction.team);
}

function standingsFault({ stage, group, rows }: StandingsRecord): string | undefined {
    return textFault(stage, group) ?? rows.map(({ team }) => teamFault(team)).find(Boolean);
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

function withinLimits<Figures extends Partial<MatchFigures>>(given: Figures, line: number, remarks: LineRemark[]): Figures {
    const faulty = FIGURES.filter(
        ({ home, away, most }) => !isFigure(given[home] ?? null, most) || !isFigure(given[away] ?? null, most)
    );
    for (const { label, most, hundredths } of faulty) {
        remarks.push({
            line,
            reason: `${hundredths ? `${label} must be from 0 to ${most / 100}` : outOfRange(label, most)}, and are left out`,
            skipped: false,
        });
    }
    return without(given, faulty);
}

function withSoundFigures(record: MatchRecord, remarks: LineRemark[]): MatchRecord {
    const { status, line } = record;
    // Corners and cards count only once they are final, and goals only after kick-off.
    const early = status === 'finished' ? [] : isInPlay(status) ? FINAL_FIGURES : FIGURES;
    let match = withinLimits(without(record, early), line, remarks);
    const leaveOut = (figure: Figure, reason: string): void => {
        match = without(match, [figure]);
        remarks.push({ line, reason, skipped: false });
    };

    for (const score of [SCORE, HALF_TIME]) {
        if ((match[score.home] === null) !== (match[score.away] === null)) leaveOut(score, 'half a score is left out');
    }
    if (hasHalfTimeAboveScore(match)) leaveOut(HALF_TIME, 'the half-time score is above the full-time score, and is left out');
    return match.minute === null || isInPlay(status) ? match : { ...match, minute: null };
}

function without<Figures extends Partial<MatchFigures>>(given: Figures, figures: readonly Figure[]): Figures {
    const present = figures.flatMap(({ home, away }) => [home, away]).filter((side) => given[side] !== null);
    return present.length === 0 ? given : { ...given, ...Object.fromEntries(present.map((side) => [side, null])) };
}
