import { Router } from 'express';
import { showHealth } from '../controllers/health.controller';
import type { Services } from '../services';

export function healthRoutes({ health }: Services): Router {
    return Router().get('/health', showHealth(health));
}
