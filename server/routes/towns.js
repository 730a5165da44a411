import * as v from 'valibot';
import { TOWN_QUERY_MAX } from '../../rules/search.js';
import { filledText } from '../../rules/shapes.js';

const TownQuery = v.object({ q: filledText(TOWN_QUERY_MAX) });

export default async function townsRoutes(app, { places, towns }) {
    app.get('/geocode', { schema: { querystring: TownQuery } }, (request) => ({
        towns: towns.suggest(request.query.q).map((found) => ({ ...found, covered: places.isCovered(found) })),
    }));
}
