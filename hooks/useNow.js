import { useEffect, useState } from 'react';
import useServices from './useServices.js';

// No event tells of a change to the device's clock or zone, so it is looked at every second.
const LOOK_MS = 1000;

const minuteOf = (date) => `${Math.floor(date.getTime() / 60000)} ${date.getTimezoneOffset()}`;

/** The date and time, renewed whenever the minute on the device's clock changes. */
export default function useNow() {
    const { clock } = useServices();
    const [now, setNow] = useState(() => new Date());

    useEffect(() => {
        const look = () => minuteOf(new Date()) !== minuteOf(now) && setNow(new Date());
        const timer = setInterval(look, LOOK_MS);
        const stopListening = clock.onResume(look);
        return () => {
            clearInterval(timer);
            stopListening();
        };
    }, [clock, now]);

    return now;
}
