import { useEffect, useState } from 'react';
import { REMINDER_TIME } from '../constants/times.js';
import { logFailure } from '../utils/logger.js';
import useServices from './useServices.js';
import useSettings from './useSettings.js';
import useStores from './useStores.js';

/** The reminder is on only while the system still allows it. `problem` is null, 'refused' or an error. */
export default function useReminder() {
    const { notifier, clock } = useServices();
    const { settings } = useStores();
    const { reminders } = useSettings();
    const [isAllowed, setAllowed] = useState(true);
    const [problem, setProblem] = useState(null);

    useEffect(() => {
        const look = () => notifier.isAllowed().then(setAllowed, (error) => logFailure('Notifications', error));
        look();
        return clock.onResume(look);
    }, [notifier, clock]);

    async function turn(isWanted) {
        try {
            const isScheduled = isWanted && (await notifier.scheduleDaily(REMINDER_TIME));
            if (isWanted) setAllowed(isScheduled);
            if (!isScheduled) await notifier.cancel();
            settings.change({ reminders: isScheduled });
            setProblem(isWanted && !isScheduled ? 'refused' : null);
        } catch (error) {
            logFailure('Setting the reminder', error);
            setProblem(error);
        }
    }

    return { isOn: reminders && isAllowed, problem: problem === 'refused' && isAllowed ? null : problem, turn };
}
