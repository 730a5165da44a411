import { parentPort } from 'node:worker_threads';
import { isPublicHoliday } from './holidays.js';
import { askLibrary } from './library.js';
import { splitSelector } from './parse.js';

/** True, false or null for each day. */
function answer({ selector, zone, firstDay, dayCount }) {
    const { dates, holiday, daysAfter } = splitSelector(selector);
    const days = Array.from({ length: dayCount }, (_, index) => firstDay + index);
    // The library reads dates in the process's zone, so it is handed that zone's noon on each calendar date.
    const noons = days.map((day) => new Date(1970, 0, 1 + day, 12));
    const inDates = askLibrary(dates || '24/7', (reading) => noons.map((noon) => reading.getState(noon))) ?? [];

    return inDates.map((isIn, index) => {
        if (!isIn || !holiday) return isIn;
        return holiday === 'PH' ? isPublicHoliday(zone, days[index] - daysAfter) : null;
    });
}

parentPort.on('message', (question) => parentPort.postMessage({ key: question.key, days: answer(question) }));
