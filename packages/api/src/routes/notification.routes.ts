import { deviceSchema, receiptSchema } from '@football-filter/shared';
import { Router } from 'express';
import { acknowledgeEvents, listEvents, registerDevice } from '../controllers/notification.controller';
import { signedIn } from '../middleware/signedIn';
import { validBody } from '../middleware/validate';
import type { Services } from '../services';

export function notificationRoutes({ following }: Services): Router {
    const { notifications } = following;
    return Router()
        .put('/account/device', signedIn(following), validBody(deviceSchema), registerDevice(notifications))
        .get('/notifications', signedIn(following), listEvents(notifications))
        .post('/notifications/received', signedIn(following), validBody(receiptSchema), acknowledgeEvents(notifications));
}
