import { z } from 'zod';
import { DEFAULT_DAYS_AHEAD } from './limits';
import { AGGREGATIONS, COMPARATORS, SCOPES, SUBJECTS, VENUES, type Criterion, type Filter, type NamedFilter } from './types';

// These check shape alone, so that a filter which breaks a rule can still be kept, opened and mended. See `validateFilter`.

function absentOrNull<Value>(schema: z.ZodType<Value>): z.ZodOptional<z.ZodType<Value | undefined>> {
    return schema
        .nullable()
        .transform((value) => value ?? undefined)
        .optional();
}

export const criterionSchema = z.object({
    subject: z.enum(SUBJECTS),
    venue: z.enum(VENUES),
    scope: absentOrNull(z.enum(SCOPES)),
    window: z.number(),
    measureKey: z.string(),
    perMatchComparator: absentOrNull(z.enum(COMPARATORS)),
    perMatchValue: absentOrNull(z.number()),
    aggregation: z.enum(AGGREGATIONS),
    comparator: z.enum(COMPARATORS),
    threshold: z.number(),
}) satisfies z.ZodType<Criterion>;

export const namedFilterSchema = z.object({
    name: z.string().default(''),
    criteria: z.array(criterionSchema),
    daysAhead: z.number().default(DEFAULT_DAYS_AHEAD),
    leagueIds: z.array(z.string().min(1)).default([]),
}) satisfies z.ZodType<NamedFilter>;

export const filterSchema = namedFilterSchema.extend({
    id: z.string().min(1),
    isTemplate: z.boolean(),
    createdAt: z.number(),
    updatedAt: z.number(),
}) satisfies z.ZodType<Filter>;

/** A filter as someone types it into a file, where a misspelt key must not pass for an absent one. A saved filter will do too. */
export const filterFileSchema = filterSchema
    .partial({ id: true, isTemplate: true, createdAt: true, updatedAt: true })
    .extend({ criteria: z.array(criterionSchema.strict()) })
    .strict() satisfies z.ZodType<NamedFilter>;
