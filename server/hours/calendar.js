// Says whether a date falls in a selector such as "Apr-Sep", "Nov Th[4]" or "PH". The libraries that know would stall
// every request and group, so they run in calendarThread.js, and their answers are kept here.
import { Worker } from 'node:worker_threads';
import { FifoMap } from 'toad-cache';
import { logFailure } from '../log.js';

const CACHED_ANSWERS = 50000;
// Reading a selector is slow and asking it is quick, so each answer is for a run of days.
const DAYS_PER_ANSWER = 32;

const answers = new FifoMap(CACHED_ANSWERS);
const questions = new Map();
let thread = null;
let awaited = null;

function settle({ key, days }) {
    answers.set(key, days);
    questions.get(key).resolve();
    questions.delete(key);
    if (questions.size === 0) thread.unref();
}

function startThread() {
    return new Worker(new URL('calendarThread.js', import.meta.url), { execArgv: [] })
        .on('message', settle)
        .on('error', (error) => {
            logFailure('The calendar', error);
            for (const key of questions.keys()) settle({ key, days: [] });
            thread = null;
        });
}

function ask(question) {
    const asked = {};
    asked.answered = new Promise((resolve) => (asked.resolve = resolve));
    questions.set(question.key, asked);
    thread ??= startThread();
    thread.ref();
    thread.postMessage(question);
    return asked;
}

/**
 * `dayNumber` counts days from 1970. Null means that nobody can tell, as with school holidays, or that the
 * question has only now been put. `withCalendar` waits for those answers.
 */
export function isDateIn(selector, dayNumber, zone) {
    const firstDay = dayNumber - (dayNumber % DAYS_PER_ANSWER);
    const key = `${firstDay} ${selector} ${selector.includes('PH') ? zone : ''}`;
    const days = answers.get(key);
    if (days) return days[dayNumber - firstDay] ?? null;

    const { answered } = questions.get(key) ?? ask({ key, selector, zone, firstDay, dayCount: DAYS_PER_ANSWER });
    awaited?.push(answered);
    return null;
}

/**
 * The result of `work`, which is synchronous and reads hours. If it met dates that the calendar had not answered, this
 * is a promise of running it again once they are.
 */
export function withCalendar(work) {
    awaited = [];
    try {
        const result = work();
        return awaited.length ? Promise.all(awaited).then(() => withCalendar(work)) : result;
    } finally {
        awaited = null;
    }
}
