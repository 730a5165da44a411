import { CATEGORY_IDS } from '../../rules/categories.js';
import { nearness } from '../../rules/suitability/journey.js';
import { MUST_HAVE_BITS, ROW_SIZE, X, Y, Z, mustHaveBits } from './Tile.js';
import { CM_PER_METRE, chordOf, toVector } from './vector.js';

// One search ends before the next begins, so they all write into the same columns.
let columns = columnsFor(0);

function columnsFor(capacity) {
    return {
        tileIndexes: new Uint32Array(capacity),
        rows: new Uint32Array(capacity),
        scores: new Float64Array(capacity),
    };
}

/**
 * The places of a category that lie within the radius and have the must-haves. Match `n` of `count` is row `rows[n]`
 * of `tiles[tileIndexes[n]]`, and suits the player by `scores[n]`. The result lasts until the next search.
 */
export function findMatches(tiles, { lat, lng, radius, category, mustHaves }, nowMs) {
    const capacity = tiles.reduce((sum, tile) => sum + tile.count, 0);
    if (capacity > columns.rows.length) columns = columnsFor(2 * capacity);
    const { tileIndexes, rows, scores } = columns;

    const categoryIndex = CATEGORY_IDS.indexOf(category);
    const needed = mustHaveBits(mustHaves);
    const [x, y, z] = toVector({ lat, lng });
    const limit = chordOf(radius) ** 2;
    let count = 0;

    for (let tileIndex = 0; tileIndex < tiles.length; tileIndex += 1) {
        const { listings, table } = tiles[tileIndex];
        const scoresAtDoor = tiles[tileIndex].scoresAt(categoryIndex, nowMs);
        const end = listings.starts[categoryIndex + 1];
        for (let listing = listings.starts[categoryIndex]; listing < end; listing += 1) {
            const row = listings.rows[listing];
            const at = row * ROW_SIZE;
            const dx = table[at + X] - x;
            const dy = table[at + Y] - y;
            const dz = table[at + Z] - z;
            const chordSquared = dx * dx + dy * dy + dz * dz;
            if (chordSquared > limit || (table[at + MUST_HAVE_BITS] & needed) !== needed) continue;
            tileIndexes[count] = tileIndex;
            rows[count] = row;
            scores[count] = scoresAtDoor[listing] * nearness(Math.sqrt(chordSquared) / CM_PER_METRE, category);
            count += 1;
        }
    }
    return { count, tiles, tileIndexes, rows, scores };
}

/** How many matches there are, when a chain counts once. */
export function countDistinct({ count, tiles, tileIndexes, rows }) {
    const chains = Array.from({ length: count }, (_, match) => tiles[tileIndexes[match]].chainAt(rows[match])).filter(
        Boolean,
    );
    return count - chains.length + new Set(chains).size;
}
