export const METRES_IN = { km: 1000, mi: 1609.344 };
export const UNITS = Object.keys(METRES_IN);
export const BAND_EDGES = { km: [1, 3, 8], mi: [0.5, 2, 5] };

/** How many of a unit's band edges a distance has reached. */
export function bandIndex(metres, unit) {
    return BAND_EDGES[unit].filter((edge) => metres / METRES_IN[unit] >= edge).length;
}
