import type { IncomingMessage, ServerResponse } from 'node:http';
import express, { type NextFunction } from 'express';
import type { z } from 'zod';
import { HttpError } from '../services/httpError';

const DEFAULT_BODY_LIMIT = '16kb';
const MAX_LISTED_ISSUES = 10;

type RequestPart = 'body' | 'query' | 'params';

/** Typed without Express's generics, so that it can stand before a handler of any request type. */
type Validator = (
    request: IncomingMessage & Partial<Record<RequestPart, unknown>>,
    response: ServerResponse,
    next: NextFunction
) => void;

/** Reads the JSON body, and replaces it with what the schema makes of it. No body is read before this. */
export function validBody(schema: z.ZodType, limit: string | number = DEFAULT_BODY_LIMIT): Validator {
    const readJson = express.json({ limit });
    const validate = validPart('body', schema);
    return (request, response, next) =>
        readJson(request, response, (error) => {
            if (error) next(error);
            else if (request.body !== undefined) validate(request, response, next);
            else next(new HttpError('invalidRequest', 'Send a JSON body, with Content-Type: application/json.'));
        });
}

export function validQuery(schema: z.ZodType): Validator {
    return validPart('query', schema);
}

export function validParams(schema: z.ZodType): Validator {
    return validPart('params', schema);
}

function validPart(part: RequestPart, schema: z.ZodType): Validator {
    return (request, _response, next) => {
        const result = schema.safeParse(request[part]);
        if (!result.success) return next(new HttpError('invalidRequest', describeIssues(part, result.error.issues)));
        // `query` is a getter, so it cannot be assigned.
        Object.defineProperty(request, part, { value: result.data, writable: true, configurable: true });
        next();
    };
}

function describeIssues(part: RequestPart, issues: z.core.$ZodIssue[]): string {
    const listed = issues.slice(0, MAX_LISTED_ISSUES).map(({ path, message }) => `${path.join('.') || part}: ${message}`);
    if (issues.length > listed.length) listed.push(`and ${issues.length - listed.length} more`);
    return listed.join('; ');
}
