import { blurCoordinates } from '../rules/coordinates.js';
import { blurPoint } from '../rules/geo.js';
import { CoverageReply, GeocodeReply, PlacesReply } from '../rules/replyShapes.js';

const queryOf = (origin, category, mustHaves) => ({
    ...blurPoint(origin),
    category,
    need: mustHaves.join() || undefined,
});

export default function createPlacesService(http) {
    return {
        async nearby(origin, category, radius, mustHaves) {
            const query = { ...queryOf(origin, category, mustHaves), radius };
            return (await http.get('/places', query, PlacesReply)).places;
        },

        coverage: (origin, category, mustHaves) =>
            http.get('/coverage', queryOf(origin, category, mustHaves), CoverageReply),

        suggestTowns: (text) => http.get('/geocode', { q: blurCoordinates(text) }, GeocodeReply),
    };
}
