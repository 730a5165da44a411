import { TOWN_QUERY_MAX } from '../../rules/search.js';

const text = { type: 'string' };
const number = { type: 'number' };

const town = {
    type: 'object',
    properties: { label: text, name: text, area: text, lat: number, lng: number, covered: { type: 'boolean' } },
};

const schema = {
    querystring: {
        type: 'object',
        required: ['q'],
        properties: { q: { type: 'string', minLength: 1, maxLength: TOWN_QUERY_MAX } },
    },
    response: { 200: { type: 'object', properties: { towns: { type: 'array', items: town } } } },
};

export default async function townsRoutes(app, { places, towns }) {
    app.get('/geocode', { schema }, (request) => ({
        towns: towns.suggest(request.query.q).map((found) => ({ ...found, covered: places.isCovered(found) })),
    }));
}
