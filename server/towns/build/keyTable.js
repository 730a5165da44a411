import { keyOf, wordsOf } from '../keys.js';

export const initialsOf = (words) => words.map((word) => word[0]).join('');

/** How many of the names hold each word. */
export function countWords(names) {
    const counts = new Map();
    for (const word of names.flatMap(wordsOf)) counts.set(word, (counts.get(word) ?? 0) + 1);
    return counts;
}

/** The sorted keys of some towns or areas, from a list of `[words, kind]` for each of them. */
export function compileKeys(spellingLists) {
    const entries = spellingLists.flatMap((spellings, owner) => {
        const kinds = new Map();
        for (const [words, kind] of spellings) {
            // The key as written lets a half-typed "Sank" find Sankt Pölten.
            for (const key of [keyOf(words), words.join('')]) {
                if (/\p{L}/u.test(key)) kinds.set(key, Math.min(kind, kinds.get(key) ?? kind));
            }
        }
        return Array.from(kinds, ([key, kind]) => ({ key, kind, owner }));
    });
    entries.sort((a, b) => (a.key > b.key) - (a.key < b.key));
    return {
        keys: entries.map(({ key }) => key),
        keyKinds: entries.map(({ kind }) => kind),
        owners: entries.map(({ owner }) => owner),
    };
}
