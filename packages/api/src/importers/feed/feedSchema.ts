import { type Figure, FIGURES, MATCH_STATUSES, type MatchFigure } from '@football-filter/shared';
import { z } from 'zod';
import { countryNamed } from '../../catalogue';

const MAX_NAME_LENGTH = 120;
const MAX_MINUTE = 150;

const name = z.string().trim().min(1).max(MAX_NAME_LENGTH);
const orNull = <Schema extends z.ZodType>(schema: Schema): z.ZodDefault<z.ZodNullable<Schema>> =>
    schema.nullable().default(null as never);

/** Expected goals are sent as people write them, `1.35`, and kept in hundredths. */
function figureSchema({ most, hundredths }: Figure): z.ZodType<number | null> {
    if (!hundredths) return orNull(z.int().min(0).max(most));
    return orNull(
        z
            .number()
            .min(0)
            .max(most / 100)
            .transform((value) => Math.round(value * 100))
    );
}

const figures = Object.fromEntries(
    FIGURES.flatMap((figure) => [figure.home, figure.away].map((key) => [key, figureSchema(figure)]))
) as Record<MatchFigure, z.ZodType<number | null>>;

const countryCode = z.string().max(MAX_NAME_LENGTH).transform(countryNamed).pipe(z.string('expected a country, such as ES'));
const team = z.union([name.transform((text) => ({ name: text })), z.strictObject({ name, countryCode })]);

const season = z
    .string()
    .regex(/^\d{4}(\/\d\d)?$/, { error: 'expected a season such as 2025 or 2025/26', abort: true })
    .refine((text) => text.length === 4 || (parseInt(text) + 1) % 100 === Number(text.slice(5)), 'expected consecutive years');

const kickoff = z.union(
    [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 }), z.iso.date()],
    'expected a time with its offset, such as 2026-03-14T15:00:00Z, or a date alone'
);

// Strict, so that a misspelt figure is refused rather than lost.
const feedMatch = z
    .strictObject({
        leagueId: name.optional(),
        league: z.strictObject({ name, countryCode }).optional(),
        season,
        kickoff,
        home: team,
        away: team,
        status: z.enum(MATCH_STATUSES),
        minute: orNull(z.int().min(0).max(MAX_MINUTE)),
        ...figures,
        referee: orNull(name),
        stage: orNull(name),
        group: name.nullish().transform((text) => text ?? undefined),
        playOff: z.boolean().default(false),
        updatedAt: z.iso.datetime({ offset: true, error: 'expected a time with its offset' }).transform(Date.parse).optional(),
    })
    .refine((match) => (match.leagueId === undefined) !== (match.league === undefined), {
        path: ['leagueId'],
        error: 'expected a league id, such as eng.1, or else league with its name and countryCode',
    })
    .refine((match) => Math.abs(parseInt(match.kickoff) - parseInt(match.season)) <= 1, {
        path: ['kickoff'],
        error: 'expected a date within the season',
    })
    .refine(
        (match) => (match.homeGoals === null) === (match.awayGoals === null),
        'expected both homeGoals and awayGoals, or neither'
    )
    .refine(
        (match) => match.status !== 'finished' || (match.homeGoals ?? match.homeGoalsAET) !== null,
        'a finished match needs homeGoals and awayGoals'
    );

export const feedSchema = z.strictObject({ matches: z.array(feedMatch) });
export type FeedMatch = z.infer<typeof feedMatch>;
