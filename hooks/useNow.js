import { useEffect, useState } from 'react';
import { MINUTE_MS } from '../rules/calendar.js';
import { phoneTime } from '../utils/time.js';
import useServices from './useServices.js';

// No event tells of a change to the device's clock, so it is looked at every second.
const LOOK_MS = 1000;

const minuteOf = (ms) => Math.floor(ms / MINUTE_MS);

/** The phone time, renewed each minute and on each return to the app. */
export default function useNow() {
    const { clock } = useServices();
    const [now, setNow] = useState(phoneTime);

    useEffect(() => {
        const renew = () => setNow(phoneTime());
        const timer = setInterval(() => minuteOf(Date.now()) !== minuteOf(now.ms) && renew(), LOOK_MS);
        const stopListening = clock.onResume(renew);
        return () => {
            clearInterval(timer);
            stopListening();
        };
    }, [clock, now]);

    return now;
}
