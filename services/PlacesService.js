import { blurPoint } from '../rules/geo.js';
import salvage from '../rules/salvage.js';
import { Place } from '../rules/shapes.js';

export default function createPlacesService(http) {
    return {
        async nearby(origin, category, radius, mustHaves) {
            const need = mustHaves.join() || undefined;
            const { places } = await http.get('/places', { ...blurPoint(origin), radius, category, need });
            return places.flatMap((place) => salvage(Place, place) ?? []);
        },

        coverage: (origin, category) => http.get('/coverage', { ...blurPoint(origin), category }),

        async suggestTowns(q) {
            const { towns } = await http.get('/geocode', { q });
            return towns;
        },
    };
}
