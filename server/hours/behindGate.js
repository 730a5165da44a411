// A place inside a fence can be reached only while both its own door and the gate are open.
import { compileHours } from './compile.js';
import { WEEKDAY_CODES } from './parse.js';
import { readHours } from './read.js';
import { clockText } from './spelling/clockTimes.js';
import { DAY_MINUTES, isSunTime, stretchesWhen } from './steps.js';

/** Every stretch that a weekday has in some season. One that follows the sun is taken at its longest. */
function stretchesOf(schedule, weekday) {
    return schedule.dates
        .flatMap((selector) => stretchesWhen(schedule, weekday, [selector]))
        .map(({ from, to }) => ({ from: isSunTime(from) ? 0 : from, to: isSunTime(to) ? DAY_MINUTES : to }));
}

const earliest = (stretches) => Math.min(...stretches.map(({ from }) => from));
const latest = (stretches) => Math.max(...stretches.map(({ to }) => to));

const outlastsGate = ({ own, gate }) =>
    gate.every(({ from, to }) => own.some((open) => open.from <= from && Math.min(to, DAY_MINUTES) <= open.to));

/** The times at which a day's own hours run before the gate opens or after it shuts, as text. */
function overhangOf({ own, gate }) {
    const before = [earliest(own), Math.min(latest(own), earliest(gate))];
    const after = [Math.max(earliest(own), latest(gate)), latest(own)];
    const ranges = [before, after].filter(([from, to]) => from < Math.min(to, DAY_MINUTES));
    return [...new Set(ranges.map((range) => range.map(clockText).join('-')))].join();
}

/** The opening_hours of a place behind a gate, given those of each as they are mapped. */
export function hoursBehindGate(ownText, gateText) {
    const [ownHours, gateHours] = [ownText, gateText].map((text) => readHours(text).hours);
    if (!gateHours) return ownText ?? gateText;
    if (!ownHours) return gateText;

    const [own, gate] = [compileHours(ownHours), compileHours(gateHours)];
    const week = WEEKDAY_CODES.map((_, day) => ({ own: stretchesOf(own, day), gate: stretchesOf(gate, day) }));
    if (gate.isNeverOpen || (own.dates.length === 1 && week.every(outlastsGate))) return gateText;

    const overhangs = week.map(overhangOf);
    const breaks = [...new Set(overhangs.filter(Boolean))].map(
        (times) => `${WEEKDAY_CODES.filter((_, day) => overhangs[day] === times)} ${times} off`,
    );
    if (breaks.length === 0) return ownText;
    const { hours, isNeverOpen } = readHours([ownHours, ...breaks].join('; '));
    // A place that opens only once the gate has shut has a way in of its own.
    return isNeverOpen ? ownText : (hours ?? gateText);
}
