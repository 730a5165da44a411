import * as v from 'valibot';
import { TOWN_QUERY_MAX } from '../../rules/search.js';
import { filledText } from '../../rules/shapes.js';
import { geocode } from '../towns/geocode.js';

// Typing a town takes several times the calls of playing a game.
const TYPING_ALLOWANCES = 5;

const TownQuery = v.object({ q: filledText(TOWN_QUERY_MAX) });

export default async function townsRoutes(app, { places, towns, settings }) {
    const options = {
        schema: { querystring: TownQuery },
        // A limit of its own is counted apart, so that typing never costs anyone at that address a game.
        config: { rateLimit: { max: TYPING_ALLOWANCES * settings.RATE_LIMIT_PER_MINUTE } },
    };
    const withCovered = async (town) => ({ ...town, covered: await places.isCovered(town) });

    app.get('/geocode', options, async ({ query }) => {
        const answer = geocode(towns, query.q, places.hasPlacesNear);
        return { ...answer, towns: await Promise.all(answer.towns.map(withCovered)) };
    });
}
