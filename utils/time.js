export function wait(ms) {
    return new Promise((resolve) => setTimeout(resolve, ms));
}

/** What `promise` gives, or null if that takes longer than `ms`. */
export function within(ms, promise) {
    return Promise.race([promise, wait(ms).then(() => null)]);
}

const NUMERIC = { year: 'numeric', month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' };
let phoneClock;

/**
 * Takes the phone's own settings. Hermes keeps the zone that it started in, and Intl knows the phone's language but not
 * its 24-hour switch. A null leaves that choice to them.
 */
export function setPhoneClock({ timeZone, uses24hourClock }) {
    phoneClock = {
        numeric: new Intl.DateTimeFormat('en-US', { ...NUMERIC, hourCycle: 'h23', timeZone: timeZone ?? undefined }),
        hourCycle: { true: 'h23', false: 'h12' }[uses24hourClock],
    };
}

setPhoneClock({});

/** A moment as the phone's clock and calendar show it, in the form that rules/calendar.js describes. */
export function phoneTime(ms = Date.now()) {
    const written = phoneClock.numeric.format(ms);
    const [month, day, year, hours, minutes] = written.match(/\d+/g);
    // iOS lets its 12-hour switch overrule the cycle that was asked for.
    const hour = /[ap]m/i.test(written) ? (hours % 12) + (/pm/i.test(written) ? 12 : 0) : hours % 24;
    return { ms, date: `${year}-${month}-${day}`, hour: hour + minutes / 60 };
}

/** A time of day as the phone writes it. `hour` counts from midnight, so 19.5 is "19:30" or "7:30 PM". */
export function clockTime(hour) {
    const time = new Date(Date.UTC(2000, 0, 1, 0, Math.round(hour * 60)));
    const written = time.toLocaleTimeString(undefined, {
        hour: 'numeric',
        minute: '2-digit',
        hourCycle: phoneClock.hourCycle,
        timeZone: 'UTC',
    });
    return written.replace(/:00(?=\s?[ap]\.?m)/i, '');
}
