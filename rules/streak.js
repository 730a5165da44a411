import { daysBetween } from './calendar.js';

// Travel can put the last game this far ahead of today. Any further, and it came from a wrong clock.
const TRAVEL_DAYS = 2;

function daysSincePlay({ lastPlayedDate }, date) {
    return lastPlayedDate === null ? Infinity : daysBetween(lastPlayedDate, date);
}

export function extendStreak(streak, finishedDate) {
    const gap = daysSincePlay(streak, finishedDate);
    if (gap < -TRAVEL_DAYS) return { ...streak, lastPlayedDate: finishedDate };
    if (gap <= 0) return streak;
    const current = gap === 1 ? streak.current + 1 : 1;
    return { current, best: Math.max(streak.best, current), lastPlayedDate: finishedDate };
}

/** The streak as Home shows it: 0 once a day was missed. */
export function livingStreak(streak, today) {
    return daysSincePlay(streak, today) > 1 ? 0 : streak.current;
}
