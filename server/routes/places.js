import * as v from 'valibot';
import { Category } from '../../rules/shapes.js';
import { createCoverage } from '../places/coverage.js';
import { queryNumber } from '../validation.js';

const MAX_RADIUS_M = 50000;

const CoverageQuery = v.object({ lat: queryNumber(-90, 90), lng: queryNumber(-180, 180), category: Category });
const PlacesQuery = v.object({ ...CoverageQuery.entries, radius: queryNumber(1, MAX_RADIUS_M) });

export default async function placesRoutes(app, { places, towns }) {
    const coverage = createCoverage(places, towns);

    app.get('/places', { schema: { querystring: PlacesQuery } }, (request, reply) => {
        reply.header('cache-control', 'no-store').type('application/json; charset=utf-8');
        return places.answer(request.query, Date.now(), Math.random);
    });

    app.get('/coverage', { schema: { querystring: CoverageQuery } }, (request, reply) => {
        reply.header('cache-control', 'no-store');
        return coverage(request.query, Date.now());
    });
}
