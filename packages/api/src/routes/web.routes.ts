import path from 'node:path';
import compression from 'compression';
import express, { Router, type RequestHandler } from 'express';
import { HttpError } from '../middleware/errors';

/** Expo puts a hash of the content in the name of every file under these. */
const HASHED_FOLDERS = ['/_expo/static', '/assets'];
const NEVER_A_PAGE = /^\/(leagues|live|health|auth|account|favourites|notifications|feed|_expo|assets)(\/|$)/i;

/** The app's web build. It finds its own way from the address, so every page of it is the same file. */
export function webRoutes(folder: string): Router {
    const router = Router().use(compression());
    for (const hashed of HASHED_FOLDERS) {
        router.use(hashed, express.static(path.join(folder, hashed), { immutable: true, maxAge: '1y', redirect: false }));
    }
    return router.use(express.static(folder, { redirect: false })).get('/{*page}', sendPage(folder));
}

function sendPage(folder: string): RequestHandler {
    return (request, response, next) => {
        if (NEVER_A_PAGE.test(request.path) || !request.get('Accept')?.includes('text/html')) return next();
        response.vary('Accept').sendFile('index.html', { root: folder }, (error) => {
            if (error && !response.headersSent) next(new HttpError('notFound', 'This server has no web build of the app.'));
        });
    };
}
