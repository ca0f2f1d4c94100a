import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { i18n } from '@/i18n';

const CHANNEL_ID = 'matches';

export type NotificationPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';

export interface OsRequest {
    id: string;
    text: string;
    /** When to show it; `null` for now. */
    at: number | null;
}

export interface OsNotifications {
    prepare(): Promise<void>;
    permission(): Promise<NotificationPermission>;
    /** Prompts, unless the user has already decided for good. */
    askPermission(): Promise<NotificationPermission>;
    /** `null` where an app cannot open them. */
    openSettings: (() => Promise<void>) | null;
    /** Replaces a request with the same id. */
    post(request: OsRequest): Promise<void>;
    cancel(id: string): Promise<void>;
    pending(): Promise<OsRequest[]>;
}

export const osNotifications: OsNotifications = {
    async prepare() {
        // Without a handler, nothing shows while the app is in front.
        Notifications.setNotificationHandler({
            handleNotification: async () => ({
                shouldShowBanner: true,
                shouldShowList: true,
                shouldPlaySound: true,
                shouldSetBadge: false,
            }),
        });
        if (Platform.OS !== 'android') return;
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
            name: i18n.t('favourites.notice.channel'),
            importance: Notifications.AndroidImportance.HIGH,
        });
    },

    async permission() {
        const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
        if (granted) return 'granted';
        return canAskAgain ? 'undetermined' : 'denied';
    },

    async askPermission() {
        // Android 13 prompts only for an app that has a channel.
        await osNotifications.prepare();
        return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
    },

    openSettings: () => Linking.openSettings(),

    async post({ id, text, at }) {
        const channel = Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null;
        await Notifications.scheduleNotificationAsync({
            identifier: id,
            // The two systems report a trigger differently, so the time is also kept as data.
            content: { title: text, sound: true, data: { at } },
            trigger: at === null ? channel : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, ...channel },
        });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async pending() {
        const requests = await Notifications.getAllScheduledNotificationsAsync();
        return requests.map(({ identifier, content }) => ({
            id: identifier,
            text: content.title ?? '',
            at: Number(content.data?.at),
        }));
    },
};
