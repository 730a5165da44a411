import * as v from 'valibot';
import { MUST_HAVE_IDS } from '../../rules/mustHaves.js';
import { Category, text } from '../../rules/shapes.js';
import { createCoverage } from '../places/coverage.js';
import { queryNumber } from '../validation.js';

const MAX_RADIUS_M = 50000;
const NEED_MAX = 100;

const Need = v.pipe(
    text(NEED_MAX),
    v.transform((list) => list.toLowerCase().match(/[^\s,;]+/g) ?? []),
    v.array(v.picklist(MUST_HAVE_IDS)),
);
const CoverageQuery = v.object({
    lat: queryNumber(-90, 90),
    lng: queryNumber(-180, 180),
    category: Category,
    need: v.optional(Need),
});
const PlacesQuery = v.object({ ...CoverageQuery.entries, radius: queryNumber(1, MAX_RADIUS_M) });

export default async function placesRoutes(app, { places, towns, now, random }) {
    const coverage = createCoverage(places, towns);

    app.get('/places', { schema: { querystring: PlacesQuery } }, (request, reply) => {
        reply.header('cache-control', 'no-store').type('application/json; charset=utf-8');
        return places.answer(request.query, now(), random);
    });

    app.get('/coverage', { schema: { querystring: CoverageQuery } }, (request, reply) => {
        reply.header('cache-control', 'no-store');
        return coverage(request.query, now());
    });
}
