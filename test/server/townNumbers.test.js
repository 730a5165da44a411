import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { blurCoordinates, readPoints } from '../../rules/coordinates.js';
import { startBackend } from '../support/backend.js';

async function geocoderFor(t) {
    const api = await startBackend(t);
    return async (text) => {
        const { status, body } = await api.get(`/geocode?q=${encodeURIComponent(text)}`);
        assert.equal(status, 200);
        return body;
    };
}

const LONDON = [
    '51.5074, -0.1278',
    '(51.5074000,-0.1278000)',
    '51.5074 −0.1278',
    '51,5074, -0,1278',
    '51,5074; -0,1278',
    `51°30'26.6"N 0°07'40.1"W`,
    '51°30’26.6”N 0°07’40.1”W',
    '51º 30′ 26,6″ N, 0º 7′ 40,1″ W',
    '51.50740° N, 0.12780° W',
    '51,50740° n, 0,12780° w',
    '0.1278° W, 51.5074° N',
    "N 51° 30.444' W 000° 07.668'",
    'N 51° 30.444 W 000° 07.668',
    '51.5074 / -0.1278',
    'geo:51.5074,-0.1278?z=19',
    'https://www.google.com/maps/@51.5074,-0.1278,15.5z',
    'https://maps.apple.com/?ll=51.5074%2C-0.1278&q=Pin',
    'https://www.openstreetmap.org/#map=17/51.5074/-0.1278',
    'https://www.openstreetmap.org/#map=17.25/51.5074/-0.1278',
    'https://www.openstreetmap.org/?mlat=51.5074&mlon=-0.1278#map=9/51.4/-0.3',
];

for (const text of LONDON) {
    test(`${text} is a point in London`, () => {
        const rounded = readPoints(text).map(({ lat, lng }) => `${lat.toFixed(4)} ${lng.toFixed(4)}`);
        assert.deepEqual(rounded, ['51.5074 -0.1278']);
    });
}

test('any point reads back, with signs or sides, and a decimal point or comma', () => {
    const degrees = (most) => fc.integer({ min: -most * 1000, max: most * 1000 }).map((count) => count / 1000);
    const sided = (value, sides) => `${Math.abs(value)}° ${sides[value < 0 ? 1 : 0]}`;
    const property = fc.property(degrees(90), degrees(180), fc.constantFrom('.', ','), (lat, lng, mark) => {
        for (const text of [`${lat.toFixed(3)}, ${lng.toFixed(5)}`, `${sided(lat, 'NS')}, ${sided(lng, 'EW')}`]) {
            assert.deepEqual(readPoints(text.replaceAll('.', mark)), [{ lat, lng }]);
        }
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a side that is not known is never guessed', () => {
    for (const text of ['33,87° ю. ш., 151,21° в. д.', '6.2 LS, 106.8 BT', '51.5074, 0.1278 W', 'S 33.87 151.21']) {
        assert.equal(readPoints(text), null, text);
    }
});

test('pasted coordinates give that very point, named by its town', async (t) => {
    const geocode = await geocoderFor(t);
    const london = { label: 'London, England, United Kingdom', name: 'London', area: 'England, United Kingdom' };
    assert.deepEqual(await geocode(LONDON[0]), {
        towns: [{ ...london, lat: 51.5074, lng: -0.1278, isPin: true, covered: true }],
    });
    assert.equal((await geocode('10.0, -30.0')).towns[0].label, 'Far from any town');
    assert.match((await geocode('-122.4194, 37.7749')).hint, /latitude first/);
});

test('O is east in Berlin and west in Madrid', async (t) => {
    const geocode = await geocoderFor(t);
    assert.equal((await geocode('52,52000° N, 13,40500° O')).towns[0].name, 'Berlin');
    assert.equal((await geocode('40,41680° N, 3,70380° O')).towns[0].name, 'Madrid');
});

test('a postcode alone asks for a town name, and a name that is not found does not', async (t) => {
    const geocode = await geocoderFor(t);
    const postcodes =
        '94103|CA 94103|94103-1234|SW1A 1AA|n1 9gu|M5V 2T6|1012 AB|SE-114 55|00-001|D02 X285|〒100-0001|C1425|１０１１７';
    for (const postcode of postcodes.split('|')) {
        const { towns, hint } = await geocode(postcode);
        assert.deepEqual([towns, hint?.slice(0, 16)], [[], 'Type a town name'], postcode);
    }
    assert.deepEqual(await geocode('zzzzqqq'), { towns: [] });
});

test('a pasted point leaves the phone rounded, and other text as it was typed', () => {
    const typed = [`51°30'26.6"N 0°07'40.1"W`, '-33,86882 151,20929', '04109 Leipzig'];
    assert.deepEqual(typed.map(blurCoordinates), ['51.507, -0.128', '-33.869, 151.209', '04109 Leipzig']);
    assert.deepEqual(readPoints(blurCoordinates('34.6037 S, 58.3816 O')), [
        { lat: -34.604, lng: 58.382 },
        { lat: -34.604, lng: -58.382 },
    ]);
});
