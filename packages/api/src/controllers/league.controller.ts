import type { RequestHandler } from 'express';
import { Refusal } from '../middleware/refusal';
import { unzipEdition } from '../services/leagues/editions';
import type { LeagueService } from '../services/leagues/league.service';

export function listLeagues(leagues: LeagueService): RequestHandler {
    return async (_request, response) => {
        response.json(await leagues.list());
    };
}

export function sendSnapshot(leagues: LeagueService): RequestHandler<{ id: string }> {
    return async (request, response) => {
        const edition = await leagues.edition(request.params.id);
        if (!edition) throw new Refusal('notFound', 'There is no data for this league.');

        response.vary('Accept-Encoding').setHeader('ETag', `"${edition.version}"`);
        if (request.fresh) return void response.status(304).end();

        const zipped = request.acceptsEncodings('gzip');
        const body = zipped ? edition.gzipped : await unzipEdition(edition);
        if (zipped) response.setHeader('Content-Encoding', 'gzip');
        response.writeHead(200, { 'Content-Type': 'application/json; charset=utf-8', 'Content-Length': body.length }).end(body);
    };
}
