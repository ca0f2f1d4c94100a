import type { RequestHandler } from 'express';
import { HttpError } from '../middleware/errors';
import type { LeagueService } from '../services/league.service';
import { unzipSnapshot } from '../snapshots/cachedSnapshot';

export function listLeagues(leagues: LeagueService): RequestHandler {
    return async (_request, response) => {
        response.json(await leagues.list());
    };
}

export function sendSnapshot(leagues: LeagueService): RequestHandler<{ id: string }> {
    return async (request, response) => {
        const cached = await leagues.cached(request.params.id);
        if (!cached) throw new HttpError('notFound', 'There is no data for this league.');

        response.vary('Accept-Encoding').setHeader('ETag', `"${cached.version}"`);
        if (request.fresh) return void response.status(304).end();

        const zipped = request.acceptsEncodings('gzip');
        const body = zipped ? cached.gzipped : await unzipSnapshot(cached);
        if (zipped) response.setHeader('Content-Encoding', 'gzip');
        response.writeHead(200, { 'Content-Type': 'application/json; charset=utf-8', 'Content-Length': body.length }).end(body);
    };
}
