// A census says where places are without reading them. It is `{ cells, counts }`: the cells that hold any, in order,
// and for each cell a count of every category. A chain counts once, as it does in a deck, and counts stop at 255.
import { CATEGORY_IDS } from '../../rules/categories.js';
import { forEachRun } from './grid.js';
import { concatenated, lowerBound } from './lists.js';

// Place files hold these counts, so another category would be another format.
const WIDTH = CATEGORY_IDS.length;

/** `groups` is the result of `groupByCell`. */
export function censusOf(groups) {
    const counts = new Uint8ClampedArray(groups.length * WIDTH);
    groups.forEach(([, records], index) => {
        const chains = new Set();
        for (const { isClosed, chain, categories = [] } of records) {
            if (isClosed || chains.has(chain)) continue;
            if (chain) chains.add(chain);
            for (const category of categories) counts[index * WIDTH + CATEGORY_IDS.indexOf(category)] += 1;
        }
    });
    return { cells: Uint32Array.from(groups, ([cell]) => cell), counts };
}

/** One census from several. `combine(a, b)` settles a count that more than one of them gives. */
export function mergeCensuses(censuses, combine) {
    const lists = censuses.map((census) => census.cells);
    const cells = concatenated(Uint32Array, lists)
        .sort()
        .filter((cell, at, all) => cell !== all[at + 1]);
    const counts = new Uint8ClampedArray(cells.length * WIDTH);
    for (const census of censuses) {
        census.cells.forEach((cell, index) => {
            const to = lowerBound(cells, cell) * WIDTH;
            for (let column = 0; column < WIDTH; column += 1) {
                counts[to + column] = combine(counts[to + column], census.counts[index * WIDTH + column]);
            }
        });
    }
    return { cells, counts };
}

function indexesIn({ cells }, area) {
    const indexes = [];
    forEachRun(area, (first, last) => {
        for (let at = lowerBound(cells, first); at < cells.length && cells[at] <= last; at += 1) indexes.push(at);
    });
    return indexes;
}

/** The cells with places that an area touches. */
export function cellsIn(census, area) {
    return indexesIn(census, area).map((index) => census.cells[index]);
}

/** The categories of which those cells hold `least` places between them. */
export function categoriesIn(census, area, least) {
    const indexes = indexesIn(census, area);
    const total = (column) => indexes.reduce((sum, index) => sum + census.counts[index * WIDTH + column], 0);
    return indexes.length === 0 ? [] : CATEGORY_IDS.filter((_, column) => total(column) >= least);
}
