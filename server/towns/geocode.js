import { readPoints } from '../../rules/coordinates.js';
import { metresBetween } from '../../rules/geo.js';
import { isPostcode } from './query.js';

// A label is shown in mail to Support, so it never holds a position.
const WILDS = 'Far from any town';
const POSTCODE_HINT = 'Type a town name. A postcode alone is not enough.';
const COORDINATES_HINT = 'That point is off the globe. Put the latitude first, as in 51.5074, -0.1278.';

/** Each point under the name of its town, the one nearest to a town first. */
function namePoints(towns, points) {
    const named = points.map((point) => ({ point, town: towns.nearest(point) }));
    const remoteness = ({ point, town }) => (town ? metresBetween(point, town) : Number.MAX_VALUE);
    return named
        .sort((a, b) => remoteness(a) - remoteness(b))
        .map(({ point, town }) => {
            const area = `${point.lat}, ${point.lng}`;
            return { ...(town ?? { label: WILDS, name: WILDS, area }), ...point, isPin: true };
        });
}

/** The `towns` that some text can mean. With none, a `hint` may say what to type instead. */
export function geocode(towns, text, isCovered) {
    const points = readPoints(text);
    if (points?.length === 0) return { towns: [], hint: COORDINATES_HINT };
    if (points) return { towns: namePoints(towns, points) };
    return isPostcode(text) ? { towns: [], hint: POSTCODE_HINT } : { towns: towns.suggest(text, isCovered) };
}
