// Finds the entities of a group that have a role. A block holds thousands of trees or streets that differ in no tag
// that a role reads, so the tags of only the first of each pattern are decoded and judged.
import { NAME_KEY } from './names.js';
import { ROLE_TABLE } from './roles.js';
import { LONGEST_NO, addTokens } from './selectors.js';

// OpenStreetMap allows 255 characters. Only a hand-made file has more.
const MAX_VALUE_LENGTH = 300;
// A block's first string is never a tag's, so its index can stand for a value that no role reads.
const ANY_VALUE = 0;
// What a key is to the roles, as bits.
const [IS_KNOWN, IS_NAME, IS_READ, IS_READ_FOR_VALUE, STARTS_A_ROLE] = [1, 2, 4, 8, 16];

function readingOf(key) {
    const read = ROLE_TABLE.reads.get(key);
    const reading = read === 'value' ? IS_READ | IS_READ_FOR_VALUE : read ? IS_READ : 0;
    return IS_KNOWN | reading | (NAME_KEY.test(key) && IS_NAME) | (ROLE_TABLE.keys.has(key) && STARTS_A_ROLE);
}

/** A tag counts unless its value is empty or overlong. */
export function isSound(block, value) {
    const size = block.stringSize(value);
    return size > 0 && (size <= MAX_VALUE_LENGTH || block.string(value).length <= MAX_VALUE_LENGTH);
}

/** The block's index for the value of one of an entity's tags, which `start` there in its group's pairs. Else 0. */
export function valueAt({ block, pairs }, start, key) {
    for (let at = start; pairs[at] > 0; at += 2) if (block.string(pairs[at]) === key) return pairs[at + 1];
    return 0;
}

/** The entities whose tags so far are alike to every role. */
class Pattern {
    #narrower = null;
    #roles = [null, null];

    constructor(tokens) {
        this.tokens = tokens;
    }

    with(block, key, value) {
        const tag = key * block.strings.length + value;
        let pattern = (this.#narrower ??= new Map()).get(tag);
        if (pattern) return pattern;
        const tokens = [...this.tokens];
        if (value === ANY_VALUE) addTokens(tokens, block.string(key), 'yes');
        else if (isSound(block, value)) addTokens(tokens, block.string(key), block.string(value));
        this.#narrower.set(tag, (pattern = new Pattern(tokens)));
        return pattern;
    }

    rolesIf(named) {
        return (this.#roles[Number(named)] ??= ROLE_TABLE.allFor(this.tokens, { named }));
    }
}

function rolesAt({ block, pairs }, start, readings, anyPattern) {
    let pattern = anyPattern;
    let isNamed = false;
    for (let at = start; pairs[at] > 0; at += 2) {
        const reading = readings[pairs[at]];
        const value = pairs[at + 1];
        if (reading & IS_NAME) isNamed ||= isSound(block, value);
        if (!(reading & IS_READ)) continue;
        const isAny = !(reading & IS_READ_FOR_VALUE) && block.stringSize(value) > LONGEST_NO && isSound(block, value);
        pattern = pattern.with(block, pairs[at], isAny ? ANY_VALUE : value);
    }
    return pattern.rolesIf(isNamed);
}

/** Calls `visit(at, roles, start)` for each entity with a role. */
export function eachWithRole(group, visit) {
    const { block, pairs, pairsEnd } = group;
    const readings = new Uint8Array(block.strings.length);
    const anyPattern = new Pattern([]);
    for (let at = 0, next = 0; next < pairsEnd; at++, next++) {
        const start = next;
        let reading = 0;
        for (; pairs[next] > 0; next += 2) reading |= readings[pairs[next]] ||= readingOf(block.string(pairs[next]));
        if (!(reading & STARTS_A_ROLE)) continue;
        const roles = rolesAt(group, start, readings, anyPattern);
        if (roles.length > 0) visit(at, roles, start);
    }
}
