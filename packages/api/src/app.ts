import cors from 'cors';
import express, { type Express } from 'express';
import type { Logger } from 'pino';
import type { Settings } from './config/settings';
import { sendErrors, rejectUnknownPath } from './middleware/errors';
import { logRequests } from './middleware/requestLog';
import { securityHeaders } from './middleware/securityHeaders';
import { apiRoutes } from './routes';
import { webRoutes } from './routes/web.routes';
import type { Services } from './services';

export function createApp(services: Services, settings: Settings, logger: Logger): Express {
    const app = express();
    app.set('trust proxy', settings.trustedProxies || false);

    if (logger.isLevelEnabled('debug')) app.use(logRequests(logger));
    app.use(securityHeaders());
    app.use(cors({ origin: settings.corsOrigins, exposedHeaders: ['ETag', 'Retry-After'] }));

    app.use(apiRoutes(services));
    app.use(webRoutes(settings.webFolder));

    app.use(rejectUnknownPath);
    app.use(sendErrors(logger));
    return app;
}
