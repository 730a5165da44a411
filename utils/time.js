export function wait(ms) {
    return new Promise((resolve) => setTimeout(resolve, ms));
}

/** What `promise` gives, or null if that takes longer than `ms`. */
export function within(ms, promise) {
    return Promise.race([promise, wait(ms).then(() => null)]);
}

let hourCycle;

/** Intl knows the phone's language, but not its 24-hour switch. Null leaves the choice to the language. */
export function setUses24HourClock(uses24HourClock) {
    hourCycle = { true: 'h23', false: 'h12' }[uses24HourClock];
}

/** A time of day as the phone writes it. `hour` counts from midnight, so 19.5 is "19:30" or "7:30 PM". */
export function clockTime(hour) {
    const time = new Date(Date.UTC(2000, 0, 1, 0, Math.round(hour * 60)));
    const written = time.toLocaleTimeString(undefined, {
        hour: 'numeric',
        minute: '2-digit',
        hourCycle,
        timeZone: 'UTC',
    });
    return written.replace(/:00(?=\s?[ap]\.?m)/i, '');
}
