import { CATEGORY_IDS } from '../../rules/categories.js';
import { createCoverage } from '../places/coverage.js';
import { Refusal } from '../refusal.js';

const MAX_RADIUS_M = 50000;

const PARAMETERS = {
    lat: { type: 'number', minimum: -90, maximum: 90 },
    lng: { type: 'number', minimum: -180, maximum: 180 },
    radius: { type: 'number', minimum: 1, maximum: MAX_RADIUS_M },
    category: { type: 'string', enum: CATEGORY_IDS },
};

function taking(...required) {
    const properties = Object.fromEntries(required.map((name) => [name, PARAMETERS[name]]));
    const numbers = required.filter((name) => PARAMETERS[name].type === 'number');
    return {
        schema: { querystring: { type: 'object', required, properties } },
        // Left to itself, the schema reads a space as 0 and lets "Infinity" past its limits.
        preValidation({ query }, _reply, done) {
            const isSlippery = (text) => typeof text === 'string' && !(text.trim() && Number.isFinite(Number(text)));
            const name = numbers.find((number) => isSlippery(query[number]));
            done(name && new Refusal('invalid', `The parameter ${name} must be a number.`));
        },
    };
}

export default async function placesRoutes(app, { places, towns }) {
    const coverage = createCoverage(places, towns);

    app.get('/places', taking('lat', 'lng', 'radius', 'category'), (request, reply) => {
        reply.header('cache-control', 'no-store').type('application/json; charset=utf-8');
        return places.answer(request.query, Date.now(), Math.random);
    });

    app.get('/coverage', taking('lat', 'lng', 'category'), (request, reply) => {
        reply.header('cache-control', 'no-store');
        return coverage(request.query, Date.now());
    });
}
