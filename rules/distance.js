export const METRES_IN = { km: 1000, mi: 1609.344 };
export const UNITS = Object.keys(METRES_IN);

/**
 * Both units name the same bands, so `typicalM` can stand for any distance in its band and read the same to everyone.
 * A `fine` band is narrower than an approximate position can vouch for.
 */
export const DISTANCE_BANDS = [
    { underM: 500, typicalM: 300, km: 'under 500 m', mi: 'under 0.4 mi', fine: true },
    { underM: 1000, typicalM: 750, km: 'under 1 km', mi: 'under 0.7 mi', fine: true },
    { underM: 3000, typicalM: 2000, km: '1–3 km', mi: 'under 2 mi', fine: true },
    { underM: 8000, typicalM: 5500, km: '3–8 km', mi: '2–5 mi', fine: false },
    { underM: Infinity, typicalM: 14000, km: '8+ km', mi: '5+ mi', fine: false },
];

export function bandOf(metres) {
    return DISTANCE_BANDS.find(({ underM }) => metres < underM);
}
