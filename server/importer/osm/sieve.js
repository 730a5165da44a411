// Finds the entities of a group that have a role. A block holds thousands of trees or streets with the same few tags,
// so each tag is decoded once, and only if a role reads it.
import { NAME_KEY } from './names.js';
import { ROLE_TABLE } from './roles.js';
import { LONGEST_NO, addTokens } from './selectors.js';

// OpenStreetMap allows 255 characters. Only a hand-made file has more.
const MAX_VALUE_LENGTH = 300;
// A block's first string is never a tag's, so its index can stand for a value that no role reads.
const ANY_VALUE = 0;
// What a key is to the roles, as bits.
const [IS_KNOWN, IS_NAME, IS_READ, IS_READ_FOR_VALUE, STARTS_A_ROLE] = [1, 2, 4, 8, 16];
const [NAMED, NAMELESS] = [{ named: true }, { named: false }];

function readingOf(key) {
    const reading = { presence: IS_READ, value: IS_READ | IS_READ_FOR_VALUE }[ROLE_TABLE.reads.get(key)];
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

class Sieve {
    #tokensByTag = new Map();

    constructor({ block, pairs }) {
        this.block = block;
        this.pairs = pairs;
        this.readings = new Uint8Array(block.strings.length);
    }

    #tokensOf(key, value) {
        const { block, readings } = this;
        const isAny =
            !(readings[key] & IS_READ_FOR_VALUE) && block.stringSize(value) > LONGEST_NO && isSound(block, value);
        const tag = key * readings.length + (isAny ? ANY_VALUE : value);
        let tokens = this.#tokensByTag.get(tag);
        if (tokens) return tokens;
        this.#tokensByTag.set(tag, (tokens = []));
        if (isSound(block, value)) addTokens(tokens, block.string(key), isAny ? 'yes' : block.string(value));
        return tokens;
    }

    rolesAt(start) {
        const { block, pairs, readings } = this;
        const tokens = [];
        let isNamed = false;
        for (let at = start; pairs[at] > 0; at += 2) {
            const reading = readings[pairs[at]];
            if (reading & IS_NAME) isNamed ||= isSound(block, pairs[at + 1]);
            if (reading & IS_READ) for (const token of this.#tokensOf(pairs[at], pairs[at + 1])) tokens.push(token);
        }
        return ROLE_TABLE.allFor(tokens, isNamed ? NAMED : NAMELESS);
    }
}

/** Calls `visit(at, roles, start)` for each entity with a role. */
export function eachWithRole(group, visit) {
    const sieve = new Sieve(group);
    const { block, pairs, readings } = sieve;
    for (let at = 0, next = 0; next < group.pairsEnd; at++, next++) {
        const start = next;
        let reading = 0;
        for (; pairs[next] > 0; next += 2) reading |= readings[pairs[next]] ||= readingOf(block.string(pairs[next]));
        if (!(reading & STARTS_A_ROLE)) continue;
        const roles = sieve.rolesAt(start);
        if (roles.length > 0) visit(at, roles, start);
    }
}
