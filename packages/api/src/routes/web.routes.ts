import path from 'node:path';
import { Router, type RequestHandler } from 'express';
import expressStaticGzip from 'express-static-gzip';
import { HttpError } from '../services/httpError';
import RESERVED_PATHS from './reservedPaths.json';

/** Expo puts a hash of the content in the name of every file under these. */
const HASHED_FOLDERS = ['/_expo/static', '/assets'];
const NEVER_A_PAGE = new RegExp(`^/(${RESERVED_PATHS.join('|')})(/|$)`, 'i');

/** The build holds a compressed copy beside each large file. */
const sendFiles = (folder: string, caching?: { immutable: true; maxAge: string }): RequestHandler =>
    expressStaticGzip(folder, {
        enableBrotli: true,
        orderPreference: ['br'],
        index: false,
        serveStatic: { redirect: false, index: false, ...caching },
    });

/** The app's web build. The app routes by the address, so every page is `index.html`. */
export function webRoutes(folder: string): Router {
    const router = Router();
    for (const hashed of HASHED_FOLDERS) {
        router.use(hashed, sendFiles(path.join(folder, hashed), { immutable: true, maxAge: '1y' }));
    }
    return router.use(sendFiles(folder)).get('/{*page}', sendPage(folder));
}

function sendPage(folder: string): RequestHandler {
    return (request, response, next) => {
        if (NEVER_A_PAGE.test(request.path) || !request.get('Accept')?.includes('text/html')) return next();
        response.vary('Accept').sendFile('index.html', { root: folder }, (error) => {
            if (error && !response.headersSent) next(new HttpError('notFound', 'This server has no web build of the app.'));
        });
    };
}
