// Look-ups in a column of sorted keys. Each finds the rows `{ start, exactEnd, end }`: those from `start` to `exactEnd`
// are the key itself, and the rest up to `end` begin with it.
const AFTER_NEWLINE = ' '.charCodeAt(0);
const ALPHABET_CODES = 128;
const ONE_TYPO_LETTERS = 4;
const TWO_TYPOS_LETTERS = 6;

// There is one way to drop, double or swap a letter, but many letters to hit by mistake.
const LIKELIHOOD = { dropped: 1, doubled: 1, swapped: 1, vowel: 0.5, stray: 0.1, wrong: 0.1, second: 0.02 };
const VOWELS = new Set([...'aeiouy'].map((vowel) => vowel.charCodeAt(0)));

/** Among rows whose keys agree before `depth`, the first whose character there is at least `code`. */
function firstRow(keys, depth, code, low, high) {
    while (low < high) {
        const middle = (low + high) >>> 1;
        if (keys.codeAt(middle, depth) < code) low = middle + 1;
        else high = middle;
    }
    return low;
}

/** Walks the sorted keys as the trie that they are, and finds those that are just `typos` slips from `key`. */
function findRows(keys, key, typos) {
    const found = [];
    // A slip stays within the alphabet being typed, which spares trying thousands of ideographs.
    const lastLetter = key.charCodeAt(0) | (ALPHABET_CODES - 1);
    const firstLetter = Math.max(lastLetter - ALPHABET_CODES + 1, 'a'.charCodeAt(0));

    function follow(code, next, depth, low, high, left, likelihood) {
        const start = firstRow(keys, depth, code, low, high);
        if (start === high || keys.codeAt(start, depth) !== code) return;
        walk(next, depth + 1, start, firstRow(keys, depth, code + 1, start, high), left, likelihood);
    }

    /** `at` is how much of the typed key is read, and `depth` how much of the rows' keys. */
    function walk(at, depth, low, high, left, likelihood) {
        const typed = key.charCodeAt(at);
        if (at < key.length) follow(typed, at + 1, depth, low, high, left, likelihood);
        else if (left === 0) {
            found.push({
                start: low,
                exactEnd: firstRow(keys, depth, AFTER_NEWLINE, low, high),
                end: high,
                likelihood,
            });
        }
        // The trie is widest at its root, so a key with two slips must have its first letter right.
        if (left === 0 || (typos > 1 && at === 0)) return;

        if (at < key.length) {
            const slip = key[at] === key[at - 1] ? LIKELIHOOD.doubled : LIKELIHOOD.stray;
            walk(at + 1, depth, low, high, left - 1, likelihood * slip);
        }
        for (let start = firstRow(keys, depth, firstLetter, low, high), end; start < high; start = end) {
            const meant = keys.codeAt(start, depth);
            if (meant > lastLetter) break;
            end = firstRow(keys, depth, meant + 1, start, high);
            if (meant === typed) continue;
            walk(at, depth + 1, start, end, left - 1, likelihood * LIKELIHOOD.dropped);
            if (at === key.length) continue;
            const slip = VOWELS.has(meant) && VOWELS.has(typed) ? LIKELIHOOD.vowel : LIKELIHOOD.wrong;
            walk(at + 1, depth + 1, start, end, left - 1, likelihood * slip);
            if (meant === key.charCodeAt(at + 1)) {
                follow(typed, at + 2, depth + 1, start, end, left - 1, likelihood * LIKELIHOOD.swapped);
            }
        }
    }

    walk(0, 0, 0, keys.length, typos, typos > 1 ? LIKELIHOOD.second : 1);
    return found;
}

const hasWholeKey = ({ start, exactEnd }) => exactEnd > start;
export const wholeKeys = (rows) => ({ ...rows, end: rows.exactEnd });

/** The rows of a key as it was typed: a list of one, or of none. */
export const rowsAsTyped = (keys, key) => findRows(keys, key, 0);

/** The rows of each key that may have been meant instead, with the `likelihood` of that slip. */
export function rowsCorrected(keys, key, maxTypos) {
    const found = key.length >= ONE_TYPO_LETTERS ? findRows(keys, key, 1) : [];
    const isSettled = maxTypos < 2 || key.length < TWO_TYPOS_LETTERS || found.some(hasWholeKey);
    return isSettled ? found : [...found, ...findRows(keys, key, 2).map(wholeKeys)];
}
