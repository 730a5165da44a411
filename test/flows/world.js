import { FIXTURE_PLACES, placeRecord, placeRecords } from '../support/placesDir.js';

// Made-up spots in the North Sea, each far from the others and from every real place.
export const HARBOR = { lat: 55.5, lng: 3 };
export const QUIET_HARBOR = { lat: 55.5, lng: 4 };
/** A full deck of food at any hour, for the flows that run on the real clock. */
export const ALWAYS_OPEN = { lat: 56.5, lng: 4 };
export const SPREAD_OUT = { lat: 57.5, lng: 3 };
export const SEAFRONT = { lat: 58, lng: 2 };
export const UNLIT_PARKS = { lat: 56.5, lng: 2 };
export const MUSEUM_MILE = { lat: 58, lng: 3.5 };
export const ODD_NAMES = { lat: 56, lng: 5 };
export const LONG_NAMES = { lat: 57, lng: 5 };
export const OFF_THE_KENT_COAST = { lat: 51.6, lng: 1.6 };

export const ODD_NAME = "Tom & Jo's #1 (Old)? 🍜";
const LONG_NAME = 'Воображаемый государственный музей-заповедник выдуманных историй и небылиц';

const northOf = ({ lat, lng }, km) => ({ lat: lat + km / 111.2, lng });
const withNeighbours = (point, fields) => [placeRecord({ ...point, ...fields }), ...placeRecords(7, northOf(point, 1))];

export const WORLD = [
    ...FIXTURE_PLACES,
    ...FIXTURE_PLACES.filter(({ categories }) => categories.includes('feed_me')).map(({ name, types }, at) =>
        placeRecord({ name, types, hours: '24/7', ...northOf(ALWAYS_OPEN, (at + 1) / 10) }),
    ),
    ...withNeighbours(HARBOR, { name: 'Blue Harbor Cafe', types: ['restaurant', 'beside:harbor'] }),
    ...withNeighbours(QUIET_HARBOR, { name: 'Blue Door', types: ['restaurant', 'beside:harbor'] }),
    ...withNeighbours(ODD_NAMES, { name: ODD_NAME, providerId: 'osm:way/77', hours: '24/7' }),
    ...withNeighbours(LONG_NAMES, {
        name: LONG_NAME,
        nameEn: 'The Imaginary State Museum and Reserve of Invented Stories and Tall Tales',
        hours: '24/7',
        priceLevel: 0,
        setting: 'outdoor',
        website: 'https://example.com',
        phone: '+44 1632 960000',
    }),
    ...[1, 5, 15].flatMap((km) => placeRecords(2, northOf(SPREAD_OUT, km))),
    ...placeRecords(3, SEAFRONT),
    ...placeRecords(5, {
        ...SEAFRONT,
        categories: ['touch_grass'],
        // Worth going out for at any hour, since the backend runs on the real clock.
        types: ['promenade', 'beside:sea', 'lit', 'famous'],
        setting: 'outdoor',
        hours: '24/7',
    }),
    ...placeRecords(5, { ...UNLIT_PARKS, categories: ['touch_grass'], types: ['park'], setting: 'outdoor' }),
    ...placeRecords(5, { ...SEAFRONT, categories: ['night_moves'], types: ['bar'], hours: '24/7' }),
    ...placeRecords(8, { ...MUSEUM_MILE, categories: ['big_brain'], types: ['museum'] }),
    ...placeRecords(8, { ...northOf(MUSEUM_MILE, 2), hours: '24/7' }),
];
