import encodeText from './encodeText.js';

export const isStarterPlace = ({ providerId }) => /^starter:/.test(providerId);

/** Most places of an old game were kept without one. */
export const hasPoint = ({ lat, lng }) => lat !== undefined && lng !== undefined;

// A starter place's point is approximate, so the maps app finds it by name and address instead.
const isPinned = (place) => hasPoint(place) && !isStarterPlace(place);

// Six decimals keep a point near the equator or Greenwich out of exponent notation.
const pointOf = ({ lat, lng }) => [lat, lng].map((degrees) => Number(degrees.toFixed(6))).join(',');

function searchWords({ name, address, town }) {
    return encodeText([name, address?.replace(/^Near /, '') || town].filter(Boolean).join(', '));
}

// Android decodes a geo: label before it looks for the bracket that ends it, so the name may hold none.
const geoLabel = ({ name }) => encodeText(name.replaceAll('(', '[').replaceAll(')', ']'));

const webSearch = (query) => `https://www.google.com/maps/search/?api=1&query=${query}`;

/** Opens the place on any device. */
export function mapLink(place) {
    return webSearch(isPinned(place) ? encodeText(pointOf(place)) : searchWords(place));
}

/** The maps app's own entry for the place, with whatever hours and pictures it has. */
export function lookUpLink(place, platform) {
    const point = hasPoint(place) ? pointOf(place) : null;
    return {
        ios: `https://maps.apple.com/?q=${searchWords(place)}${point ? `&sll=${point}` : ''}`,
        android: `geo:${point ?? '0,0'}?q=${searchWords(place)}`,
        web: webSearch(searchWords(place)),
    }[platform];
}

export function directionsLink(place, platform) {
    if (!isPinned(place)) return lookUpLink(place, platform);
    const point = pointOf(place);
    return {
        ios: `https://maps.apple.com/?daddr=${point}`,
        android: `geo:${point}?q=${point}(${geoLabel(place)})`,
        web: `https://www.google.com/maps/dir/?api=1&destination=${encodeText(point)}`,
    }[platform];
}

/** Null for a place from another source. */
export function osmLink({ providerId }) {
    const element = /^osm:((node|way|relation)\/\d+)$/.exec(providerId)?.[1];
    return element ? `https://www.openstreetmap.org/${element}` : null;
}

export function websiteLink({ website }) {
    return /^https?:\/\//i.test(website) ? website : null;
}

/** Only the leading number is dialled, never an extension or a control code after it. */
export function callLink({ phone }) {
    const number = /^[+\d\s()./–-]*/.exec(phone ?? '')[0].replace(/\(0\)|[^+\d]/g, '');
    return number ? `tel:${number}` : null;
}
