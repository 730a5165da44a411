import { CLOSING_SOON_MS } from '../../rules/hours.js';

const ANSWER_SIZE = 60;
/** A place within this share of the radius is near, and is drawn apart from far places of its sort. */
export const NEAR_SHARE = 1 / 3;
const KNOWN_HOURS_WEIGHT = 2;

// A deck wants one of each of these however scarce they are, so they are seated first.
const WANTED_IN_EVERY_DECK = [
    ({ notable }) => notable,
    ({ setting }) => setting === 'outdoor',
    ({ setting }) => setting === 'indoor',
];
const RESERVED_SEATS = 2;

/** Places of one sort are alike for the purpose of a varied answer. */
export function sortOf({ types, setting, priceLevel, notable }, hours) {
    return `${types[0]} ${setting} ${priceLevel} ${Boolean(notable)} ${Boolean(hours)}`;
}

// An abundant sort leads without crowding out the rest: 100 times the places get 10 times the seats.
function weightOf({ source, slots }) {
    return Math.sqrt(slots.length) * (source.hasHours(slots[0]) ? KNOWN_HOURS_WEIGHT : 1);
}

/** Offers a group's untried places in random order until one is accepted. Refused ones stay, behind the untried. */
function drawOne(pool, random, accept) {
    const { source, slots } = pool.group;
    while (pool.untried > 0) {
        const at = Math.floor(random() * pool.untried);
        const slot = slots[at];
        pool.untried -= 1;
        slots[at] = slots[pool.untried];
        if (accept(source, slot)) {
            slots[pool.untried] = slots[slots.length - 1];
            slots.pop();
            return true;
        }
        slots[pool.untried] = slot;
    }
    return false;
}

/** Shares `wanted` seats among the groups by weight, and shares out again any that a group cannot fill. */
function drawSeats(groups, wanted, random, accept) {
    let pools = groups
        .filter(({ slots }) => slots.length)
        .map((group) => ({ group, weight: weightOf(group), untried: group.slots.length }));
    let left = wanted;
    while (left > 0 && pools.length) {
        const seatsPerWeight = left / pools.reduce((sum, { weight }) => sum + weight, 0);
        // Fractions of a seat carry over from a random start, so that small groups take turns.
        let seats = random();
        for (const pool of pools) {
            for (seats += pool.weight * seatsPerWeight; seats >= 1; seats -= 1) {
                if (left > 0 && drawOne(pool, random, accept)) left -= 1;
            }
        }
        pools = pools.filter(({ untried }) => untried > 0);
    }
}

function staysOpen(spans, nowMs) {
    return spans.length > 0 && spans[0][0] <= nowMs && spans[0][1] - nowMs > CLOSING_SOON_MS;
}

/**
 * Up to 60 `{ source, slot, openSpans }`, taken out of `groups`: a `{ source, slots, example }` for each sort found.
 * Places that a phone can deal come first. Shut places and further branches of a chain only fill the seats left over.
 */
export function drawVaried(groups, nowMs, random) {
    const picks = [];
    const chains = new Set();

    function acceptDealable(source, slot) {
        if (!source.couldBeOpen(slot, nowMs)) return false;
        const chain = source.chainAt(slot);
        if (chain && chains.has(chain)) return false;
        const openSpans = source.openSpansAt(slot, nowMs);
        if (openSpans && !staysOpen(openSpans, nowMs)) return false;
        if (chain) chains.add(chain);
        picks.push({ source, slot, openSpans });
        return true;
    }

    function acceptAny(source, slot) {
        picks.push({ source, slot, openSpans: source.openSpansAt(slot, nowMs) });
        return true;
    }

    for (const isWanted of WANTED_IN_EVERY_DECK) {
        const wanted = groups.filter(({ example }) => isWanted(example));
        drawSeats(wanted, RESERVED_SEATS, random, acceptDealable);
    }
    drawSeats(groups, ANSWER_SIZE - picks.length, random, acceptDealable);
    if (picks.length < ANSWER_SIZE) drawSeats(groups, ANSWER_SIZE - picks.length, random, acceptAny);
    return picks;
}
