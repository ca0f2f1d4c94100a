import { matchEventsSchema, type deviceSchema, type receiptSchema } from '@football-filter/shared';
import { z } from 'zod';
import type { SessionHandler } from '../middleware/signedIn';
import type { NotificationService } from '../services/notification.service';

export function registerDevice(notifications: NotificationService): SessionHandler<z.infer<typeof deviceSchema>> {
    return async (request, response) => {
        await notifications.registerDevice(response.locals.session, request.body.pushToken);
        response.status(204).end();
    };
}

export function listEvents(notifications: NotificationService): SessionHandler {
    return async (_request, response) => {
        const events = await notifications.waitingFor(response.locals.session);
        response.json(z.encode(matchEventsSchema, { events }));
    };
}

export function acknowledgeEvents(notifications: NotificationService): SessionHandler<z.infer<typeof receiptSchema>> {
    return async (request, response) => {
        await notifications.acknowledge(response.locals.session, request.body.ids);
        response.status(204).end();
    };
}
