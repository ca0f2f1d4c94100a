import { STAGE_NAMES } from '@football-filter/shared';
import { z } from 'zod';
import type { StandingRow, StandingsRecord } from '../../../ingest/records';
import { groupBy } from '../../../utils/collections';
import type { BatchBuilder } from '../../BatchBuilder';
import { quoted } from '../../errors';
import { splitOffGroup, stageNamed } from '../../fields/rounds';
import { seasonLabel } from '../../fields/seasons';
import { eachEntry, instant, providerName } from '../replies';
import { leagueOf, leagueSchema, type Reply, seasonOf, teamOf, teamSchema, tournamentOf } from './common';

/** Before a season starts, its figures are `null`. */
const count = z
    .int()
    .min(-999)
    .max(999)
    .nullish()
    .transform((value) => value ?? 0);

const rowSchema = z.object({
    rank: z.int().min(1).max(999),
    team: teamSchema,
    points: count,
    goalsDiff: count,
    group: z.string().nullish(),
    all: z.object({ played: count, win: count, draw: count, lose: count, goals: z.object({ for: count }) }),
    update: instant.nullish().catch(null),
});

const standingsSchema = z.object({ league: leagueSchema.extend({ standings: z.array(z.array(rowSchema)) }) });

/** Tables that add up several stages or seasons, or that compare the teams of several groups. */
const SUMMARY = /anual|annual|promedio|average|aggregate|overall|acumulad|reclasificaci|ranking of|placed teams/i;

export function readStandings({ response, parameters }: Reply, builder: BatchBuilder): void {
    eachEntry(response, standingsSchema, builder, ({ league: written }, line, note) => {
        if ('team' in parameters) return note("one team's row is no table, so it is left out");
        const league = leagueOf(written, builder);
        const season = seasonLabel(seasonOf(league, written.season));

        const tables = written.standings.flatMap((rows) => {
            const title = rows[0]?.group ?? '';
            if (SUMMARY.test(title)) note(`the table ${quoted(title)} is of no single stage or group, so it is left out`);
            if (rows.length === 0 || SUMMARY.test(title)) return [];
            const { stage: named = tournamentOf(written.name), group } = readTableTitle(title);
            const cupStage = written.standings.length > 1 || group ? STAGE_NAMES.groupStage : STAGE_NAMES.leaguePhase;
            const stage = named ?? (league.kind === 'cup' ? cupStage : null);
            const updatedAt = rows[0].update ?? undefined;
            const record: StandingsRecord = { line, leagueId: league.id, season, stage, group, rows: rows.map(rowOf), updatedAt };
            return [{ record, title }];
        });
        // Tables of one stage that nothing else tells apart are groups with names of their own, such as regions.
        for (const alike of groupBy(tables, ({ record }) => `${record.stage} ${record.group}`).values()) {
            if (alike.length > 1)
                alike.forEach(({ record, title }) => (record.group = providerName(partsOf(title).at(-1) ?? '', 'group')));
        }
        builder.batch.standings.push(...tables.map(({ record }) => record));
    });
}

const partsOf = (title: string): string[] => title.split(/[,:]| - /).map((part) => part.trim());

/** `Serie A`, `Eastern Conference` or `Primera LPF 2025, Apertura, Group A`. The league's own name says nothing. */
function readTableTitle(title: string): { stage?: string; group?: string } {
    const parts = partsOf(title.slice(0, 200));
    // A lone `Championship` or `Division 1` is a league's name.
    const telling = parts.filter((part, index) => index > 0 || !/^(championship|(division|league) \w+)$/i.test(part));
    const split = telling.map(splitOffGroup);
    return {
        stage: split.map(([, rest]) => stageNamed(rest)).find(Boolean),
        group: split.map(([group]) => group).findLast(Boolean),
    };
}

function rowOf({ rank, team, points, goalsDiff, all }: z.infer<typeof rowSchema>): StandingRow {
    return {
        team: teamOf(team),
        position: rank,
        played: all.played,
        points,
        goalDiff: goalsDiff,
        won: all.win,
        drawn: all.draw,
        lost: all.lose,
        goalsFor: all.goals.for,
    };
}
