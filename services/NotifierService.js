import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const REMINDER_ID = 'streak-reminder';

/** The `Notifier` interface on the phone's own scheduler. It never asks for a push token. */
export default {
    async scheduleDaily(time) {
        // Android 13 shows its permission prompt only once a channel exists.
        if (Platform.OS === 'android') {
            await Notifications.setNotificationChannelAsync(REMINDER_ID, {
                name: 'Streak reminder',
                importance: Notifications.AndroidImportance.DEFAULT,
            });
        }
        const { granted } = await Notifications.requestPermissionsAsync();
        if (!granted) return false;

        const [hour, minute] = time.split(':').map(Number);
        await Notifications.scheduleNotificationAsync({
            identifier: REMINDER_ID,
            content: { title: 'Plans tonight?', body: 'Fifty seconds picks a place and keeps your streak going.' },
            trigger: { type: Notifications.SchedulableTriggerInputTypes.DAILY, hour, minute, channelId: REMINDER_ID },
        });
        return true;
    },

    cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),

    isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,
};
