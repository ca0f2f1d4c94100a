import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { i18n } from '@/i18n';

/** Only Android has channels. Expo Go fails to make one, and posts on its own. */
const ownChannel = (): { channelId: string } | null =>
    Platform.OS === 'android' && !isRunningInExpoGo() ? { channelId: 'matches' } : null;

/** From Android 12 on, an app needs permission for exact alarms, and the others may come an hour late. */
const RESTRICTS_ALARMS = Platform.OS === 'android' && Platform.Version >= 31;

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
    /** Where the user can allow alarms on the minute. `null` where the system needs no such permission. */
    openAlarmSettings: (() => Promise<void>) | null;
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
        const channel = ownChannel();
        if (!channel) return;
        await Notifications.setNotificationChannelAsync(channel.channelId, {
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

    openAlarmSettings: RESTRICTS_ALARMS ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM') : null,

    async post({ id, text, at }) {
        const channel = ownChannel();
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
