// Finds the entities of a group that have a role. A block holds thousands of trees or streets that differ in no tag
// that a role reads, so the tags of only the first of each pattern are decoded and judged.
import { ROLE_KEYS, roleReadsOf, rolesOf } from './roles.js';
import { LONGEST_NO, tagsFrom } from './selectors.js';

// OpenStreetMap allows 255 characters. Only a hand-made file has more.
const MAX_VALUE_LENGTH = 300;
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

/** Calls `visit(at, roles, start)` for each entity with a role. */
export function eachWithRole(group, visit) {
    const { block, pairs } = group;
    const stringCount = block.strings.length;
    const readings = new Uint8Array(stringCount);
    const anyPattern = { narrower: new Map(), roles: null };

    function rolesAt(start) {
        let pattern = anyPattern;
        for (let at = start; pairs[at] > 0; at += 2) {
            const reading = readings[pairs[at]];
            if (reading === UNREAD) continue;
            const size = reading === READ_FOR_PRESENCE ? block.stringBytes(pairs[at + 1]) : 0;
            const isAnyValue = size > LONGEST_NO && size <= MAX_VALUE_LENGTH;
            const tag = pairs[at] * stringCount + (isAnyValue ? 0 : pairs[at + 1]);
            pattern =
                pattern.narrower.get(tag) ?? pattern.narrower.set(tag, { narrower: new Map(), roles: null }).get(tag);
        }
        return (pattern.roles ??= rolesOf(tagsFrom(tagListAt(group, start))));
    }

    for (let at = 0, next = 0; next < pairs.length; at++, next++) {
        const start = next;
        let mayHaveRole = false;
        for (; pairs[next] > 0; next += 2) {
            const key = pairs[next] | 0;
            if ((readings[key] ||= readingOf(block.string(key))) === STARTS_A_ROLE) mayHaveRole = true;
        }
        const roles = mayHaveRole ? rolesAt(start) : null;
        if (roles?.length > 0) visit(at, roles, start);
    }
}
