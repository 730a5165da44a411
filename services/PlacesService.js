import { blurPoint } from '../rules/geo.js';

export default function createPlacesService(http) {
    return {
        async nearby(origin, category, radius) {
            const { places } = await http.get('/places', { ...blurPoint(origin), radius, category });
            return places;
        },

        coverage: (origin, category) => http.get('/coverage', { ...blurPoint(origin), category }),

        async suggestTowns(q) {
            const { towns } = await http.get('/geocode', { q });
            return towns;
        },
    };
}
