import type { RequestHandler } from 'express';
import type { HealthService } from '../services/health.service';

export function showHealth(health: HealthService): RequestHandler {
    return async (_request, response) => {
        await health.check();
        response.set('Cache-Control', 'no-store').json({ status: 'ok' });
    };
}
