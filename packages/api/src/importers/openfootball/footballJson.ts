import { MAX_FIGURE } from '@football-filter/shared';
import { z } from 'zod';
import type { BatchBuilder } from '../BatchBuilder';
import type { Content } from '../Content';
import { UnreadableLine } from '../errors';
import { dateOrderOf, readDay } from '../fields/dates';
import { orMissing } from '../fields/figures';
import { kickoffOf, readTime } from '../fields/kickoff';
import { leagueOfFile } from '../fields/leagues';
import { readTaggedTeam } from '../fields/names';
import { asStatusSays, readOutcome } from '../fields/outcome';
import { readRound } from '../fields/rounds';
import { figuresOf, type Score } from '../fields/scores';
import { seasonOfPath, seasonWithin } from '../fields/seasons';
import { MatchList } from '../MatchList';
import type { Reader } from '../Reader';

const optionalText = z
    .union([z.string(), z.number()])
    .nullish()
    .transform((value) => String(value ?? '').trim());
const goals = z.union([z.number(), z.string().regex(/^\d+$/).transform(Number)]).pipe(z.int().min(0).max(MAX_FIGURE));
const pair = z.tuple([goals.nullable(), goals.nullable()]);
const team = z.union([z.string(), z.object({ name: z.string() }).transform(({ name }) => name)]);
const periods = z.strictObject({
    ht: pair.nullish(),
    ft: pair.nullish(),
    et: pair.nullish(),
    p: pair.nullish(),
    agg: z.unknown().optional(),
});

const matchSchema = z.object({
    stage: optionalText,
    round: optionalText,
    date: optionalText,
    time: optionalText,
    status: optionalText,
    team1: team,
    team2: team,
    score: z.union([periods, pair.transform((ft): z.infer<typeof periods> => ({ ft }))]).nullish(),
    score1: goals.nullish(),
    score2: goals.nullish(),
});

/** Each is checked by itself, so that a bad one costs only its own line. */
const entries = z.custom<unknown[]>(Array.isArray);
const fileSchema = z.union([
    z.object({ name: optionalText, matches: entries }),
    z
        .object({ name: optionalText, rounds: z.array(z.object({ name: optionalText, matches: z.array(z.looseObject({})) })) })
        .transform(({ name, rounds }) => ({
            name,
            matches: rounds.flatMap((round) => round.matches.map((match) => ({ round: round.name, ...match }))),
        })),
]);

export const footballJson: Reader = {
    kind: 'openfootball',
    recognises: ({ json }) => fileSchema.safeParse(json).success,
    read: readFootballJson,
};

/** The line of each match, which `JSON.parse` does not keep. A file on one line numbers its matches instead. */
function lineFinder(text: string, count: number): (index: number) => number {
    const lines = text.split('\n').flatMap((content, index) => (content.includes('"team1"') ? [index + 1] : []));
    return (index) => (lines.length === count ? lines[index] : index + 1);
}

function scoreOf({ score, score1, score2 }: z.infer<typeof matchSchema>): Score {
    const figures = figuresOf({
        Goals: score?.ft ?? [score1, score2],
        GoalsHT: score?.ht,
        GoalsAET: score?.et,
        ShootOut: score?.p,
    });
    return { figures };
}

function readFootballJson({ text, json, path }: Content, builder: BatchBuilder): void {
    const file = fileSchema.parse(json);
    const league = leagueOfFile(file.name, builder);
    const season = seasonWithin(file.name) ?? seasonOfPath(path);
    const lineOf = lineFinder(text, file.matches.length);
    const order = dateOrderOf(text.match(/(?<="date": ?")[^"]{0,20}/g) ?? []);
    const matches = new MatchList(builder);

    file.matches.forEach((entry, index) =>
        builder.line(lineOf(index), (note) => {
            const { data: match, error } = matchSchema.safeParse(entry);
            if (!match) throw new UnreadableLine(`"${String(error.issues[0].path[0] ?? 'match')}" is missing or cannot be read`);
            const time = orMissing(() => readTime(match.time), note);
            matches.add(league, season, {
                line: lineOf(index),
                home: readTaggedTeam(match.team1, 'home team', league),
                away: readTaggedTeam(match.team2, 'away team', league),
                referee: null,
                ...kickoffOf(readDay(match.date, order), time, league.timeZone),
                ...readRound(`${match.stage}, ${match.round}`, league),
                ...readOutcome(asStatusSays(scoreOf(match), match.status), match.status, note),
            });
        })
    );
    matches.finish();
}
