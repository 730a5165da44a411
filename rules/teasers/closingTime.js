import { HOUR_MS } from '../calendar.js';
import { fact } from '../facts.js';
import { closesAt } from '../hours.js';
import { kindOf, specialitiesOf } from '../kinds.js';
import { localHour, localMs } from '../moment.js';

const [NOON, EVENING, LATE, MIDNIGHT, DAWN] = [12, 17, 22, 24, 29];
const STEPS_AN_HOUR = 12;
const SOON_HOURS = 1.5;
// Words read the same on every phone in a group, whatever its time format.
const HOUR_WORDS = 'midnight one two three four five six seven eight nine ten eleven'.split(' ');

/** `hour` counts on past midnight, so 26 is 02:00. */
function untilWords(hour) {
    if (hour >= DAWN) return ['all night', 'till morning'];
    const word = HOUR_WORDS[Math.floor(hour) % NOON];
    const time = hour >= MIDNIGHT + 1 ? `${word} tonight` : word;
    return (Number.isInteger(hour) ? ['until', 'till'] : ['past', 'till after']).map((until) => `${until} ${time}`);
}

/** How late a place stays open, as a list of no fact or one. */
export function closingFacts(place, nowMs) {
    const closesMs = closesAt(place, nowMs);
    if (closesMs === null) return [];
    const hour = localHour(place, nowMs);
    const now = hour + MIDNIGHT < DAWN ? hour + MIDNIGHT : hour;
    const hoursLeft = (localMs(place, closesMs) - localMs(place, nowMs)) / HOUR_MS;
    const closes = Math.round((now + hoursLeft) * STEPS_AN_HOUR) / STEPS_AN_HOUR;
    if (closes < NOON + 1) return [];

    const verb = specialitiesOf(place)[0]?.verb ?? kindOf(place).verb;
    const ends = untilWords(closes);
    const isLate = closes >= LATE && now >= EVENING;
    const [hooks, quips] = ['open', verb].map((doing) => ends.map((end) => `${doing} ${end}`));
    const modifiers = isLate && closes > MIDNIGHT ? [closes >= DAWN ? 'All-night' : 'Late-night'] : [];
    return [fact({ id: 'hours', interest: isLate || hoursLeft <= SOON_HOURS ? 7 : 1, hooks, quips, modifiers })];
}
