import { deviceSchema, receiptSchema } from '@football-filter/shared';
import { Router } from 'express';
import { acknowledgeEvents, listEvents, registerDevice } from '../controllers/notification.controller';
import { signedIn } from '../middleware/signedIn';
import { validBody } from '../middleware/validate';
import type { Services } from '../services';

export function notificationRoutes(services: Services): Router {
    const { notifications } = services;
    return Router()
        .put('/account/device', signedIn(services), validBody(deviceSchema), registerDevice(notifications))
        .get('/notifications', signedIn(services), listEvents(notifications))
        .post('/notifications/received', signedIn(services), validBody(receiptSchema), acknowledgeEvents(notifications));
}
