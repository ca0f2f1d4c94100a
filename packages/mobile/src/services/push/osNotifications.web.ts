import type { NotificationPermission, OsNotifications, OsRequest } from './osNotifications';

/** A longer timer fires at once. A later delivery sets it, when its time is nearer. */
const LONGEST_TIMER = 2 ** 31 - 1;

/** Browsers on phones show notifications only for installed sites. */
const isSupported = (): boolean => 'Notification' in globalThis && !/Android|iPhone|iPad/.test(navigator.userAgent);

const timers = new Map<string, { request: OsRequest; timer: ReturnType<typeof setTimeout> }>();

function permission(): NotificationPermission {
    if (!isSupported()) return 'unsupported';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

function forget(id: string): void {
    clearTimeout(timers.get(id)?.timer);
    timers.delete(id);
}

function show({ id, text }: OsRequest): void {
    forget(id);
    new Notification(text, { tag: id });
}

/** The browser's own notifications, for as long as the page is open. */
export const osNotifications: OsNotifications = {
    prepare: async () => undefined,
    permission: async () => permission(),
    async askPermission() {
        if (isSupported()) await Notification.requestPermission();
        return permission();
    },
    openSettings: null,
    openAlarmSettings: null,
    async post(request) {
        if (request.at === null) return show(request);
        forget(request.id);
        const delay = request.at - Date.now();
        if (delay <= LONGEST_TIMER) timers.set(request.id, { request, timer: setTimeout(() => show(request), delay) });
    },
    cancel: async (id) => forget(id),
    pending: async () => [...timers.values()].map(({ request }) => request),
};
