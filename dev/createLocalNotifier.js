/** A `Notifier` that keeps its schedule in memory and logs it. */
export default function createLocalNotifier(log) {
    const notifier = {
        scheduledAt: null,
        isAllowed: async () => true,

        async scheduleDaily(time) {
            notifier.scheduledAt = time;
            log(`Streak reminder scheduled for ${time} every day`);
            return true;
        },

        async cancel() {
            notifier.scheduledAt = null;
            log('Streak reminder cancelled');
        },
    };
    return notifier;
}
