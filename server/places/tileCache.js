import { LRUCache } from 'lru-cache';
import { overlap } from './area.js';
import { areaOfCell } from './grid.js';
import Tile from './Tile.js';

// Each tile is also some objects on the heap, and many more of them would lengthen the collector's pauses.
const MAX_TILES = 40_000;

/** The tiles that were last asked for, up to `maxBytes`. `read({ cell, year })` resolves to a packed one. */
export function createTileCache(read, maxBytes) {
    const tiles = new LRUCache({
        max: MAX_TILES,
        maxSize: maxBytes,
        sizeCalculation: (tile) => tile.bytes,
        fetchMethod: async (cell, _stale, { context: year }) => new Tile(await read({ cell, year })),
        // A request still gets a tile that was dropped while it was being read.
        ignoreFetchAbort: true,
    });

    return {
        /** The cells' tiles, or a promise of them when any has to be read. */
        get(cells, nowMs) {
            const cached = cells.map((cell) => tiles.get(cell));
            if (!cached.includes(undefined)) return cached;
            const context = new Date(nowMs).getUTCFullYear();
            return Promise.all(cells.map((cell, at) => cached[at] ?? tiles.fetch(cell, { context })));
        },

        drop(area) {
            for (const cell of [...tiles.keys()]) if (overlap(area, areaOfCell(cell))) tiles.delete(cell);
        },
    };
}
