import { DAY, HOUR } from '@football-filter/shared';
import type { Batch, MatchRecord, TeamName } from '../../ingest/records';
import { addTo, groupBy } from '../../utils/collections';
import { outcome } from '../fields/outcome';
import { mayBeUnplayed } from './unplayed';

/** Two rows that start less than this apart are not a match and its return. */
const ONE_MATCH_WITHIN = 12 * HOUR;

/** Exports of statistics that grow by the week keep the old row of a match that was moved or turned round. These are no results. */
export function setAsideLeftoverRows(batch: Batch): void {
    const results = batch.matches.filter(({ status, playOff }) => status === 'finished' && !playOff);
    const repeats = new Set<MatchRecord>();

    for (const season of groupBy(results, ({ leagueId, season }) => `${leagueId} ${season}`).values()) {
        const postponed = replayedLater(season);
        for (const [one, other] of pairsWithinADay(season)) {
            if (mayBeUnplayed(one) !== mayBeUnplayed(other)) {
                const [bare, played] = mayBeUnplayed(one) ? [one, other] : [other, one];
                postponed.set(bare, `one of its teams plays within a day, on line ${played.line}`);
            } else if (isTurnedRound(one, other)) {
                const [older, newer] = one.line < other.line ? [one, other] : [other, one];
                if (repeats.has(older)) continue;
                repeats.add(older);
                const reason = `repeats the match on line ${newer.line}, with home and away swapped`;
                batch.remarks.push({ line: older.line, reason, skipped: true });
            }
        }
        postponed.forEach((evidence, match) => {
            if (repeats.has(match)) return;
            Object.assign(match, outcome('postponed'));
            const reason = `the score is 0-0 with no other figure and ${evidence}, so the match counts as postponed`;
            batch.remarks.push({ line: match.line, reason, skipped: false });
        });
    }
    batch.matches = batch.matches.filter((match) => !repeats.has(match));
}

/** Each team's results that follow each other within a day. */
function pairsWithinADay(season: MatchRecord[]): [MatchRecord, MatchRecord][] {
    const byTeam = new Map<string, MatchRecord[]>();
    for (const match of season.toSorted((one, other) => one.kickoff - other.kickoff)) {
        for (const team of [match.home, match.away]) addTo(byTeam, keyOf(team), match);
    }
    return [...byTeam.values()].flatMap((matches) =>
        matches
            .slice(1)
            .flatMap((next, position): [MatchRecord, MatchRecord][] =>
                next.kickoff - matches[position].kickoff <= DAY ? [[matches[position], next]] : []
            )
    );
}

/** The bare 0-0s of teams that meet again at that ground, and so more often than any others. Each has its evidence in words. */
function replayedLater(season: MatchRecord[]): Map<MatchRecord, string> {
    const replayed = new Map<MatchRecord, string>();
    // Where results often lack statistics, a bare 0-0 is an ordinary one.
    if (2 * season.filter(({ homeCorners }) => homeCorners !== null).length <= season.length) return replayed;

    const meetings = [...groupBy(season, ({ home, away }) => `${keyOf(home)}\n${keyOf(away)}`).values()];
    const mostPlayed = meetings.reduce((most, rows) => Math.max(most, rows.filter((row) => !mayBeUnplayed(row)).length), 0);
    for (const rows of meetings.filter(({ length }) => length > mostPlayed)) {
        const [bare, ...otherBare] = rows.filter(mayBeUnplayed);
        const replay = rows.find((row) => !mayBeUnplayed(row) && row.kickoff > bare.kickoff);
        if (replay && otherBare.length === 0) replayed.set(bare, `its teams meet again on line ${replay.line}`);
    }
    return replayed;
}

function isTurnedRound(earlier: MatchRecord, later: MatchRecord): boolean {
    return (
        later.kickoff - earlier.kickoff < ONE_MATCH_WITHIN &&
        keyOf(earlier.home) === keyOf(later.away) &&
        keyOf(earlier.away) === keyOf(later.home)
    );
}

function keyOf({ name, ident }: TeamName): string {
    return ident ?? name;
}
