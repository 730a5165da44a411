import encodeText from './encodeText.js';

export function isStarterPlace(place) {
    return place.providerId.startsWith('starter:');
}

// Six decimals keep a point near the equator or Greenwich out of exponent notation.
const pointOf = ({ lat, lng }) => [lat, lng].map((degrees) => Number(degrees.toFixed(6))).join(',');

const nameAndTown = ({ name, town }) => encodeText([name, town].filter(Boolean).join(', '));

// Android decodes a geo: label before it looks for the bracket that ends it, so the name may hold none.
const geoLabel = ({ name }) => encodeText(name.replaceAll('(', '[').replaceAll(')', ']'));

/** Opens the place on any device. A starter place's point is approximate, so the maps app finds it by name. */
export function mapLink(place) {
    const query = isStarterPlace(place) ? nameAndTown(place) : encodeText(pointOf(place));
    return `https://www.google.com/maps/search/?api=1&query=${query}`;
}

export function directionsLink(place, platform) {
    const point = pointOf(place);
    const links = isStarterPlace(place)
        ? {
              ios: `https://maps.apple.com/?q=${nameAndTown(place)}&sll=${point}`,
              android: `geo:${point}?q=${nameAndTown(place)}`,
              web: mapLink(place),
          }
        : {
              ios: `https://maps.apple.com/?daddr=${point}`,
              android: `geo:${point}?q=${point}(${geoLabel(place)})`,
              web: `https://www.google.com/maps/dir/?api=1&destination=${encodeText(point)}`,
          };
    return links[platform];
}

export function websiteLink({ website }) {
    return /^https?:\/\//i.test(website) ? website : null;
}

/** Only the leading number is dialled, never an extension or a control code after it. */
export function callLink({ phone }) {
    const number = /^[+\d\s()./–-]*/.exec(phone ?? '')[0].replace(/\(0\)|[^+\d]/g, '');
    return number ? `tel:${number}` : null;
}
