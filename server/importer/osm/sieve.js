// Finds the entities of a group that have a role. A block holds thousands of trees or streets that differ in no tag
// that a role reads, so the tags of only the first of each pattern are decoded and judged.
import { ROLE_KEYS, roleReadsOf, rolesOf } from './roles.js';
import { LONGEST_NO } from './selectors.js';

// OpenStreetMap allows 255 characters. Only a hand-made file has more.
const MAX_VALUE_LENGTH = 300;
// A block's first string is never a tag's, so its index can stand for a value that no role reads.
const ANY_VALUE = 0;
const [UNREAD, READ_FOR_PRESENCE, READ_FOR_VALUE, STARTS_A_ROLE] = [1, 2, 3, 4];

function readingOf(key) {
    if (ROLE_KEYS.has(key)) return STARTS_A_ROLE;
    return { value: READ_FOR_VALUE, presence: READ_FOR_PRESENCE }[roleReadsOf(key)] ?? UNREAD;
}

/** An entity's keys and values in turn, from where they `start` in its group. */
export function tagListAt({ block, pairs }, start) {
    const list = [];
    for (let at = start; pairs[at] > 0; at += 2) {
        const value = block.string(pairs[at + 1]);
        if (value.length <= MAX_VALUE_LENGTH) list.push(block.string(pairs[at]), value);
    }
    return list;
}

export function tagAt({ block, pairs }, start, key) {
    for (let at = start; pairs[at] > 0; at += 2) {
        if (block.string(pairs[at]) === key) return block.string(pairs[at + 1]).slice(0, MAX_VALUE_LENGTH);
    }
    return undefined;
}

/** The entities whose tags so far are alike to every role. */
class Pattern {
    #narrower = null;
    roles = null;

    with(tag) {
        const narrower = (this.#narrower ??= new Map());
        return narrower.get(tag) ?? narrower.set(tag, new Pattern()).get(tag);
    }
}

function valueRead(block, reading, value) {
    const size = reading === READ_FOR_PRESENCE ? block.stringBytes(value) : 0;
    return size > LONGEST_NO && size <= MAX_VALUE_LENGTH ? ANY_VALUE : value;
}

function judge({ block, pairs }, readings, start) {
    const list = [];
    for (let at = start; pairs[at] > 0; at += 2) {
        if (readings[pairs[at]] === UNREAD) continue;
        const value = valueRead(block, readings[pairs[at]], pairs[at + 1]);
        const text = value === pairs[at + 1] ? block.string(value) : 'yes';
        if (text.length <= MAX_VALUE_LENGTH) list.push(block.string(pairs[at]), text);
    }
    return rolesOf(list);
}

function rolesAt(group, readings, anyPattern, start) {
    const { block, pairs } = group;
    let pattern = anyPattern;
    for (let at = start; pairs[at] > 0; at += 2) {
        const key = pairs[at] | 0;
        if (readings[key] === UNREAD) continue;
        pattern = pattern.with(key * readings.length + valueRead(block, readings[key], pairs[at + 1] | 0));
    }
    return (pattern.roles ??= judge(group, readings, start));
}

/** Calls `visit(at, roles, start)` for each entity with a role. */
export function eachWithRole(group, visit) {
    const { block, pairs } = group;
    const readings = new Uint8Array(block.strings.length);
    const anyPattern = new Pattern();
    for (let at = 0, next = 0; next < pairs.length; at++, next++) {
        const start = next;
        let mayHaveRole = false;
        for (; pairs[next] > 0; next += 2) {
            const key = pairs[next] | 0;
            if ((readings[key] ||= readingOf(block.string(key))) === STARTS_A_ROLE) mayHaveRole = true;
        }
        if (!mayHaveRole) continue;
        const roles = rolesAt(group, readings, anyPattern, start);
        if (roles.length > 0) visit(at, roles, start);
    }
}
