import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { loadTowns } from '../../server/towns/gazetteer.js';
import { townFinder } from '../../server/towns/nearestTown.js';

const towns = loadTowns();
const finderAt = (point, radiusM = 0) => townFinder(structuredClone(towns.recordsAround(point, radiusM)));

const POINTS = [
    ['Chinatown', 37.7953, -122.4067, 'San Francisco'],
    ['the other Chinatown', 37.7992, -122.271, 'Oakland'],
    ['a third Chinatown', 40.7158, -73.997, 'New York City'],
    ['Camden Market', 51.5414, -0.1466, 'London'],
    ['Kreuzberg', 52.499, 13.403, 'Berlin'],
    ['Gràcia', 41.403, 2.157, 'Barcelona'],
    ['Piazza Navona', 41.8992, 12.4731, 'Rome'],
    ['Vasilyevsky Island', 59.941, 30.26, 'Saint Petersburg'],
    ['the West End', 49.285, -123.134, 'Vancouver'],
    ['Surry Hills', -33.884, 151.212, 'Sydney'],
    ['Belgrano', -34.562, -58.457, 'Buenos Aires'],
    ['Umeda', 34.703, 135.497, 'Osaka'],
    ['a suburb of Melbourne', -37.8189, 145.1255, 'Box Hill'],
    ['Harvard Square', 42.3736, -71.119, 'Cambridge'],
    ['Santa Monica Pier', 34.0094, -118.4973, 'Santa Monica'],
    ['Washington Street', 40.744, -74.029, 'Hoboken'],
];

for (const [spot, lat, lng, name] of POINTS) {
    test(`${spot} lies in ${name}, for the server and for an import`, () => {
        assert.equal(towns.nearest({ lat, lng }).name, name);
        assert.equal(finderAt({ lat, lng }).nearestTown({ lat, lng }).name, name);
    });
}

test('the open sea has no town, but an import still finds one across longitude 180', () => {
    assert.equal(towns.nearest({ lat: 10, lng: -30 }), null);
    const taveuni = { lat: -16.8, lng: -179.99 };
    assert.equal(finderAt(taveuni).nearestTown(taveuni).country, 'FJ');
});

test('a point has one state around it, or several by a border, or else its country', () => {
    const statesAt = (lat, lng) => finderAt({ lat, lng }).statesAround({ lat, lng }).sort();
    assert.deepEqual(statesAt(48.137, 11.575), ['DE-BY']);
    assert.deepEqual(statesAt(48.397, 9.995), ['DE-BW', 'DE-BY']);
    assert.deepEqual(statesAt(21.028, 105.854), ['VN']);
});

test('a point gets the same town from any circle that holds it', () => {
    const wide = finderAt({ lat: 42.5, lng: 1.5 }, 30000);
    const offset = fc.integer({ min: -180, max: 180 }).map((thousandths) => thousandths / 1000);
    const property = fc.property(offset, offset, (north, east) => {
        const point = { lat: 42.5 + north, lng: 1.5 + east };
        assert.deepEqual(wide.nearestTown(point), finderAt(point).nearestTown(point));
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
});
