import { fold } from '../text.js';

const SPACING = /[\s\p{P}]/gu;

function keyOf(text) {
    return fold(text).replace(SPACING, '') || text;
}

/** Lists of branches. Places belong together when they share a `chain` or a name, directly or through a third. */
export function groupByChain(places) {
    const mergedInto = new Map();
    const rootOf = (key) => (mergedInto.has(key) ? rootOf(mergedInto.get(key)) : key);

    const nameKeys = places.map(({ name }) => keyOf(name));
    places.forEach(({ chain }, index) => {
        if (!chain) return;
        const nameRoot = rootOf(nameKeys[index]);
        const chainRoot = rootOf(keyOf(chain));
        if (nameRoot !== chainRoot) mergedInto.set(nameRoot, chainRoot);
    });

    const roots = nameKeys.map(rootOf);
    const chains = new Map(roots.map((root) => [root, []]));
    places.forEach((place, index) => chains.get(roots[index]).push(place));
    return [...chains.values()];
}
