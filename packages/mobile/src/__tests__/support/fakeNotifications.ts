import type { NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';

type Request = NotificationRequestInput & { identifier: string };

const IOS_LIMIT = 64;

const untouched = () => ({
    permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
    /** What the user answers to the prompt. */
    answer: 'granted' as 'granted' | 'denied',
    /** Expo Go has channels of its own, and fails to make any for an app. */
    inExpoGo: false,
    channels: new Set<string>(),
    showsInFront: false,
    scheduled: new Map<string, Request>(),
    /** Still listed as scheduled, but with no alarm behind them. */
    disarmed: new Set<string>(),
    /** The title of each notification that the user has seen, in order. */
    shown: [] as string[],
});

const timeOf = ({ trigger }: Request) => (trigger && 'date' in trigger ? Number(trigger.date) : null);

const needsChannel = () => Platform.OS === 'android' && !phone.inExpoGo;

function show({ content, trigger }: Request) {
    const hasChannel = !needsChannel() || phone.channels.has(trigger?.channelId ?? '');
    if (phone.permission === 'granted' && phone.showsInFront && hasChannel) phone.shown.push(content.title!);
}

/** The operating system's side of notifications, for a test to steer and to look at. */
export const phone = {
    ...untouched(),
    reset: () => void Object.assign(phone, untouched()),
    scheduledTimes: () => [...phone.scheduled.values()].map(timeOf),
    /** Android clears the alarms, and expo-notifications keeps its list. */
    forceStop: () => void (phone.disarmed = new Set(phone.scheduled.keys())),
    /** Shows what is scheduled up to this time. */
    reach(time: number) {
        for (const request of [...phone.scheduled.values()].filter((request) => timeOf(request)! <= time)) {
            if (phone.disarmed.has(request.identifier)) continue;
            phone.scheduled.delete(request.identifier);
            show(request);
        }
    },
};

const permissionStatus = () => ({ granted: phone.permission === 'granted', canAskAgain: phone.permission !== 'denied' });

/** Stands in for expo-notifications, with the limits that its documentation gives. */
export const fakeNotificationsModule = {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: () => void (phone.showsInFront = true),
    async setNotificationChannelAsync(id: string) {
        if (phone.inExpoGo) throw new Error('No NotificationsChannelsProvider');
        phone.channels.add(id);
    },
    getPermissionsAsync: async () => permissionStatus(),
    async requestPermissionsAsync() {
        const canPrompt = !needsChannel() || phone.channels.size > 0;
        if (phone.permission === 'undetermined' && canPrompt) phone.permission = phone.answer;
        return permissionStatus();
    },
    async scheduleNotificationAsync(request: Request) {
        const hasRoom = Platform.OS !== 'ios' || phone.scheduled.size < IOS_LIMIT || phone.scheduled.has(request.identifier);
        phone.disarmed.delete(request.identifier);
        if (timeOf(request) === null) show(request);
        else if (hasRoom) phone.scheduled.set(request.identifier, request);
        return request.identifier;
    },
    cancelScheduledNotificationAsync: async (id: string) => void phone.scheduled.delete(id),
    getAllScheduledNotificationsAsync: async () => [...phone.scheduled.values()],
};
