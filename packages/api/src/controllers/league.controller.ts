import { VERSION_PATTERN } from '@football-filter/shared';
import type { Request, RequestHandler, Response } from 'express';
import { HttpError } from '../services/httpError';
import type { LeagueService } from '../services/league.service';
import { gunzip, type EncodedJson } from '../snapshots/encodedJson';

async function send(request: Request, response: Response, { version, gzipped }: EncodedJson): Promise<void> {
    response.vary('Accept-Encoding').setHeader('ETag', `"${version}"`);
    if (request.fresh) return void response.status(304).end();

    const zipped = request.acceptsEncodings('gzip');
    const body = zipped ? gzipped : await gunzip(gzipped);
    if (zipped) response.setHeader('Content-Encoding', 'gzip');
    response.writeHead(200, { 'Content-Type': 'application/json; charset=utf-8', 'Content-Length': body.length }).end(body);
}

export function listLeagues(leagues: LeagueService): RequestHandler {
    return async (request, response) => send(request, response, await leagues.encodedList());
}

export function sendSnapshot(leagues: LeagueService): RequestHandler<{ id: string }> {
    return async (request, response) => {
        // A malformed `since` gets the whole snapshot, as an unknown version does.
        const { since } = request.query;
        const answer = await leagues.download(
            request.params.id,
            typeof since === 'string' && VERSION_PATTERN.test(since) ? since : undefined
        );
        if (!answer) throw new HttpError('notFound', 'There is no data for this league.');
        await send(request, response, answer);
    };
}
