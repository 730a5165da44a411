import * as v from 'valibot';
import { TOWN_QUERY_MAX } from '../../rules/search.js';
import { filledText } from '../../rules/shapes.js';

const TownQuery = v.object({ q: filledText(TOWN_QUERY_MAX) });

export default async function townsRoutes(app, { places, towns }) {
    const withCovered = async (found) => ({ ...found, covered: await places.isCovered(found) });
    app.get('/geocode', { schema: { querystring: TownQuery } }, async (request) => ({
        towns: await Promise.all(towns.suggest(request.query.q).map(withCovered)),
    }));
}
