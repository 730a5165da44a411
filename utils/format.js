const METRES_IN = { km: 1000, mi: 1609.344 };
const BAND_EDGES = { km: [1, 3, 8], mi: [0.5, 2, 5] };

export function distanceBand(metres, unit) {
    const edges = BAND_EDGES[unit];
    const above = edges.findIndex((edge) => metres / METRES_IN[unit] < edge);
    if (above === -1) return `over ${edges[edges.length - 1]} ${unit}`;
    return above === 0 ? `under ${edges[0]} ${unit}` : `${edges[above - 1]}–${edges[above]} ${unit}`;
}

export function distanceAway(metres, unit) {
    if (unit === 'km' && metres < 995) return `${Math.max(10, Math.round(metres / 10) * 10)} m away`;
    const distance = Math.max(0.1, metres / METRES_IN[unit]);
    return `${distance.toLocaleString('en', { maximumFractionDigits: distance < 10 ? 1 : 0 })} ${unit} away`;
}

/** Rounds down, so that a LIGHTNING pick of 999 ms never reads as a whole second. */
export function seconds(ms, decimals) {
    return (Math.floor(ms / 10 ** (3 - decimals)) / 10 ** decimals).toFixed(decimals);
}

export function counted(count, noun) {
    return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function calendarDate(isoTime) {
    return new Date(isoTime).toLocaleDateString(undefined, { day: 'numeric', month: 'short', year: 'numeric' });
}

export function fullName({ name, nameEn }) {
    return nameEn ? `${name} (${nameEn})` : name;
}

/** "Portland" from "Portland, Oregon, United States". */
export function townName({ label }) {
    return label.split(',')[0];
}

export function roundDistance(metres, unit) {
    return `${Math.round(metres / METRES_IN[unit])} ${unit}`;
}
