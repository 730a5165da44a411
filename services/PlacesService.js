import { blurCoordinates } from '../rules/coordinates.js';
import { blurPoint } from '../rules/geo.js';
import salvage from '../rules/salvage.js';
import { Place } from '../rules/shapes.js';

const queryOf = (origin, category, mustHaves) => ({
    ...blurPoint(origin),
    category,
    need: mustHaves.join() || undefined,
});

export default function createPlacesService(http) {
    return {
        async nearby(origin, category, radius, mustHaves) {
            const { places } = await http.get('/places', { ...queryOf(origin, category, mustHaves), radius });
            return places.flatMap((place) => salvage(Place, place) ?? []);
        },

        coverage: (origin, category, mustHaves) => http.get('/coverage', queryOf(origin, category, mustHaves)),

        /** Resolves to `{ towns }`, with a `hint` for the player when the text names no town at all. */
        suggestTowns: (text) => http.get('/geocode', { q: blurCoordinates(text) }),
    };
}
