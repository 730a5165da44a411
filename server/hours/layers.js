// By the standard, a rule after ";" wipes out all that came before on its days. Mappers often mean it to add, and a
// person reads it so. This puts rules in the order and scope that were meant, as layers that are played one by one.
import { MONTH } from './parse.js';
import { EVERY_WEEKDAY, OPEN, SHUT, UNSURE, isSunTime } from './steps.js';

const SEASON = new RegExp(`^${MONTH}(?: \\d+)?-${MONTH}(?: \\d+)?$`);
const SINGLE_DAYS = new RegExp(`^(?:PH|${MONTH} \\d+(?:, ?(?:${MONTH} )?\\d+)*)$`);

const isWithin = (weekdays, others) => (weekdays & ~others) === 0;
const isFewer = (weekdays, others) => weekdays !== others && isWithin(weekdays, others);
const hasClockTimes = ({ hasTimes, state, ranges }) =>
    hasTimes && state !== SHUT && !ranges.some(({ from, to }) => isSunTime(from) || isSunTime(to));

/** Like lunch and dinner, their times never meet. */
function areSittings(a, b) {
    const endsBefore = (one, other) => one.from < one.to && one.to <= other.from;
    const isApart = (one, other) => endsBefore(one, other) || endsBefore(other, one);
    return (
        hasClockTimes(a) && hasClockTimes(b) && a.ranges.every((one) => b.ranges.every((other) => isApart(one, other)))
    );
}

const isBareDays = ({ namesDays, hasTimes, state, word, comment }) =>
    namesDays && !hasTimes && state === UNSURE && !word && !comment;
const isBareTimes = ({ namesDays, hasTimes, state }) => !namesDays && hasTimes && state !== SHUT;

/** Times that name no days take them from their neighbour. */
function withDaysShared(rules) {
    const shared = [];
    for (const rule of rules) {
        const last = shared.at(-1);
        if (last && isBareTimes(last) && isBareDays(rule) && rules.length === 2) {
            // "10:00-18:00; Apr-Oct"
            shared.push({ ...shared.pop(), occasions: rule.occasions });
        } else if (!last?.namesDays || !isBareTimes(rule) || rule.separator === '||') {
            shared.push(rule);
        } else if (isBareDays(last) || areSittings(last, rule)) {
            // "Tu-Sa; 10:00-18:00" and "Tu-Sa 11:30-14:30; 18:00-22:00"
            shared.push({ ...rule, occasions: last.occasions, namesDays: true, separator: ';' });
        } else {
            // "Mo off; 10:00-18:00" gives the other days. So might "Mo-Fr 09:00-18:00; 10:00-14:00", or only Saturday.
            const followsWeekdays = last.hasTimes && last.occasions.some(({ selector }) => !selector);
            shared.unshift(followsWeekdays ? { ...rule, state: UNSURE } : rule);
        }
    }
    return shared;
}

/** In "Apr-Oct Mo-Fr 10:00-18:00; Sa 10:00-20:00", Saturdays are sure only in season. */
function withSeasonsCarried(layers) {
    if (!SEASON.test(layers[0].selector)) return layers;
    const [outOfSeason, carried] = [[], []];
    for (const layer of layers) {
        const last = carried.at(-1);
        const continues =
            last && SEASON.test(last.selector) && last.state === OPEN && !(last.weekdays & layer.weekdays);
        if (continues && !layer.selector && layer.state === OPEN) {
            outOfSeason.push({ ...layer, state: UNSURE, replaces: false });
            carried.push({ ...layer, selector: last.selector });
        } else carried.push(layer);
    }
    return [...outOfSeason, ...carried];
}

/** "Mo off; Mo-Su 10:00-18:00" and "Dec 24 10:00-14:00; Mo-Su 10:00-22:00" put the exception first. */
function isExceptionTo(later, earlier) {
    if (earlier.selector === later.selector) return isFewer(earlier.weekdays, later.weekdays);
    if (!later.selector) return earlier.state === SHUT || SINGLE_DAYS.test(earlier.selector);
    return (
        earlier.leads &&
        earlier.state === SHUT &&
        SEASON.test(later.selector) &&
        earlier.weekdays !== EVERY_WEEKDAY &&
        later.weekdays === EVERY_WEEKDAY
    );
}

/** What is left of an earlier layer on the days where a later one replaces it, or null. `met` are all that it meets. */
function remainsOf(earlier, later, met) {
    const weekdays = earlier.weekdays & later.weekdays;
    if (later.state === SHUT) return null;
    if (earlier.selector === later.selector && areSittings(earlier, later)) {
        // One that picks out a few days, or changes another sitting, may be all that those days have.
        const isChanged = (other) => other.selector === later.selector && !areSittings(other, later);
        const state = isFewer(later.weekdays, earlier.weekdays) || met.some(isChanged) ? UNSURE : earlier.state;
        return { ...earlier, weekdays, state, replaces: false };
    }
    return isExceptionTo(later, earlier) ? { ...earlier, weekdays } : null;
}

function withRemains(layers) {
    const played = [];
    let standing = [];
    for (const layer of layers) {
        const met = standing.filter(({ weekdays }) => layer.replaces && weekdays & layer.weekdays);
        const remains = met.map((earlier) => remainsOf(earlier, layer, met)).filter(Boolean);
        const isCovered = ({ selector }) => !layer.selector || selector === layer.selector;
        const uncovered = (earlier) => ({ ...earlier, weekdays: earlier.weekdays & ~layer.weekdays });
        standing = standing.map((earlier) =>
            met.includes(earlier) && isCovered(earlier) ? uncovered(earlier) : earlier,
        );
        standing.push(layer, ...remains.filter(isCovered));
        played.push(layer, ...remains);
    }
    return played;
}

/** Parsed rules as `{ weekdays, selector, replaces, state, ranges }`. One that `replaces` first clears its days. */
export function toLayers(rules) {
    const layers = [];
    for (const rule of withDaysShared(rules)) {
        const { state, hasTimes } = rule;
        const leads = layers.length === 0;
        const replaces = state === SHUT ? !hasTimes : rule.separator === ';';
        const ranges = state === SHUT && !hasTimes ? [] : rule.ranges;
        for (const { weekdays, selector } of rule.occasions) {
            layers.push({ weekdays, selector, leads, replaces, state, hasTimes, ranges });
        }
    }
    return withRemains(withSeasonsCarried(layers));
}
