// An import works on one tile of the map at a time. What lies near a tile's edge is copied to the tiles beyond it.
import { EARTH_RADIUS_M, RADIANS } from '../../rules/geo.js';

export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

const TILES_PER_DEGREE = 10;
const COLUMNS = 360 * TILES_PER_DEGREE;
// Keeps a margin finite at the poles.
const NARROWEST = 0.02;

/** No point of a tile is further than this from its middle. */
export const TILE_RADIUS_M = (METRES_PER_DEGREE / TILES_PER_DEGREE) * Math.SQRT1_2;

const rowAt = (lat) => Math.floor((lat + 90) * TILES_PER_DEGREE);
const columnAt = (lng) => Math.floor((lng + 180) * TILES_PER_DEGREE);

/** How long a degree of longitude is, against one of latitude. */
export const narrowingAt = (lat) => Math.max(NARROWEST, Math.cos(lat * RADIANS));

export const tileAt = ({ lat, lng }) => rowAt(lat) * COLUMNS + ((columnAt(lng) + COLUMNS) % COLUMNS);

export function middleOf(tile) {
    return {
        lat: (Math.floor(tile / COLUMNS) + 0.5) / TILES_PER_DEGREE - 90,
        lng: ((tile % COLUMNS) + 0.5) / TILES_PER_DEGREE - 180,
    };
}

/**
 * Calls `visit(tile, shift)` for each tile in reach of a point. `shift` takes a longitude to that tile's side of 180°.
 */
export function eachTileNear({ lat, lng }, reachM, visit) {
    const up = reachM / METRES_PER_DEGREE;
    const across = up / narrowingAt(lat);
    for (let column = columnAt(lng - across); column <= columnAt(lng + across); column++) {
        const turns = Math.floor(column / COLUMNS);
        for (let row = rowAt(lat - up); row <= rowAt(lat + up); row++) {
            visit(row * COLUMNS + column - turns * COLUMNS, -360 * turns);
        }
    }
}
