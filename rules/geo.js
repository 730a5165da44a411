export const EARTH_RADIUS_M = 6371008.8;
export const RADIANS = Math.PI / 180;

/** Great-circle distance in metres between two `{ lat, lng }` points. */
export function metresBetween(from, to) {
    const sinLat = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
    const sinLng = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
    const haversine = sinLat ** 2 + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * sinLng ** 2;
    return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** About 100 m of blur: the only form in which a position leaves the phone. */
export function blurPoint({ lat, lng }) {
    return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}
