import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { HOUR_MS } from '../../rules/calendar.js';
import { distanceWords, journeyTo } from '../../utils/distanceWords.js';
import { calendarDate } from '../../utils/format.js';
import { hoursLines, lightWords, openingWords, usualHoursNote } from '../../utils/openingWords.js';
import placeWords from '../../utils/placeWords.js';
import { clockTime, setPhoneClock } from '../../utils/time.js';

process.env.TZ = 'Asia/Tokyo';
beforeEach(() => setPhoneClock({ uses24hourClock: true }));

const inTokyo = (hour) => Date.parse('2027-03-10T00:00:00+09:00') + hour * HOUR_MS;
const MUSEUM = {
    types: ['museum'],
    lng: 139.7,
    utcOffsetMinutes: 540,
    fetchedAt: new Date(inTokyo(8)).toISOString(),
    hoursText: null,
};
const opening = (...spans) => ({ ...MUSEUM, hoursText: ['Listed'], openSpans: spans.map((span) => span.map(inTokyo)) });
const wordsAt = (hour, place, card = {}) => openingWords({ place, card }, inTokyo(hour))?.text;

test('a place with hours says until when it is open, or when it opens', () => {
    const place = opening([9, 14.5], [18, 24]);
    assert.deepEqual(
        [8, 12, 14.25, 15, 19, 25].map((hour) => wordsAt(hour, place)),
        [
            'Closed now, opens 09:00',
            'Open until 14:30',
            'Closes soon, at 14:30',
            'Closed now, opens 18:00',
            'Open until midnight',
            'Closed now',
        ],
    );
});

test('only a place that never shut since its fetch is open 24 hours', () => {
    assert.equal(wordsAt(30, opening([0, 48])), 'Open 24 hours');
    assert.equal(wordsAt(30, opening([29, 48])), 'Open now');
});

test("times are on the place's own clock, say so from another zone, and are left out when the zone is unknown", () => {
    assert.equal(wordsAt(12, { ...opening([9, 17]), utcOffsetMinutes: 330 }), 'Open until 13:30 local time');
    assert.equal(wordsAt(12, { ...opening([9, 17]), utcOffsetMinutes: undefined }), 'Open now');
});

test('unknown hours are never called open, and keep the warning of a kind that is usually shut', () => {
    assert.deepEqual([wordsAt(12, MUSEUM), wordsAt(23, MUSEUM)], ['No hours listed', 'Usually shut now']);
    assert.equal(wordsAt(12, { ...MUSEUM, hoursText: undefined }), undefined);
    assert.equal(wordsAt(23 + 72, opening([0, 48])), undefined);

    const doubtful = { ...opening(), unknownSpans: [[0, 48].map(inTokyo)] };
    assert.equal(wordsAt(23, doubtful, { usuallyShut: true }), 'Usually shut now');
});

test('a free open-air place has no hours to miss, and one with a gate or a roof does', () => {
    const beach = { ...MUSEUM, types: ['beach'], setting: 'outdoor', priceLevel: 0 };
    assert.equal(wordsAt(12, beach), undefined);

    const gated = [
        { types: ['park', 'ticketed'], priceLevel: null },
        { types: ['lighthouse'], priceLevel: null },
        { types: ['garden'] },
        { types: ['mural'], setting: 'indoor' },
    ];
    for (const fields of gated) assert.equal(wordsAt(12, { ...beach, ...fields }), 'No hours listed');
});

test('a place with no hours is reassured only well inside the usual hours of its kind', () => {
    const hasNote = (hour, place) => usualHoursNote({ ...place, lat: 35.7 }, inTokyo(hour)) !== null;
    assert.deepEqual(
        [12, 17, 23].map((hour) => hasNote(hour, MUSEUM)),
        [true, false, false],
    );
    assert.equal(hasNote(12, opening([14, 18])), false);

    const lateBarAt = (hour) => usualHoursNote({ ...MUSEUM, lat: 35.7, types: ['pub', 'open_late'] }, inTokyo(hour));
    assert.match(`${lateBarAt(19)} ${lateBarAt(23)}`, /places like it.*past midnight/);
});

test('an open-air place says how long the daylight lasts, and after dark whether it is lit', () => {
    const lightAt = (hour, types, fields) =>
        lightWords({ ...MUSEUM, lat: 35.7, setting: 'outdoor', types, ...fields }, inTokyo(hour))?.text;
    for (const hour of [7, 15]) assert.match(lightAt(hour, ['park']), /^Daylight until 17:4\d$/);
    assert.deepEqual(
        [['park'], ['park', 'lit'], ['square'], ['zoo']].map((types) => lightAt(21, types)),
        ['May be unlit', 'Lit at night', 'Outdoors', undefined],
    );
    assert.equal(lightAt(12, ['park'], { lat: -89 }), 'Outdoors');
});

test("a time of day, and a place's hours, follow the phone's 24-hour switch", () => {
    assert.deepEqual([16, 19.5].map(clockTime), ['16:00', '19:30']);
    setPhoneClock({ uses24hourClock: false });
    assert.match(
        hoursLines({ hoursText: ['Mon: 09:00–14:20, 18:00–24:00'] })[0],
        /^Mon: 9\sam–2:20\spm, 6\spm–midnight$/i,
    );
});

test('a distance says where it runs from, unless that is the player now', () => {
    const startedAt = '2027-03-10T03:00:00Z';
    const words = (measuredFrom, mode, isPast) =>
        distanceWords({ card: { distanceM: 648 } }, { game: { measuredFrom, mode, startedAt }, unit: 'km', isPast });

    assert.equal(words('player', 'solo'), '650 m away');
    assert.equal(words('player', 'solo', true), `650 m away on ${calendarDate(startedAt)}`);
    assert.equal(words('town', 'solo', true), '650 m from the town centre');
    assert.equal(words('pin', 'solo', true), '650 m from the pin');
    assert.equal(words('host', 'group'), 'under 1 km from the host');
    assert.equal(words('approximate', 'solo'), 'in the area');
});

test('a journey is timed only from a known position: on foot when it is walkable, and by bike a little further', () => {
    const to = (lat, position = { lat: 0, lng: 0 }) => journeyTo({ place: { lat, lng: 0 } }, { position });
    assert.deepEqual(
        [to(0), to(0.0054), to(0.02), to(0.05), to(0, null)],
        [{ walk: 1, ride: 1 }, { walk: 10, ride: 3 }, { ride: 12 }, {}, {}],
    );
});

function pageOf(types, category, hour, view) {
    const place = { ...MUSEUM, name: 'Zq', lat: 35, types: types.split(' ') };
    return placeWords({ place, card: {} }, { game: { category }, nowMs: inTokyo(hour), ...view });
}

test('a headline names the outing that a place makes at this hour, in its setting', () => {
    const CASES = [
        ['restaurant beside:canal outdoor_seating', 'date_night', 19, 'Dinner for two by the canal'],
        ['gastropub fireplace', 'night_moves', 22.25, 'A late-night drink by the fireplace'],
        ['gastropub fireplace', 'feed_me', 12, 'Lunch by the fireplace'],
        ['restaurant on_square', 'night_moves', 20, 'An evening drink on the square'],
        ['park has:woods', 'touch_grass', 8, 'A morning stroll through the woods'],
        ['park solemn has:art', 'touch_grass', 15, 'An afternoon stroll past outdoor art'],
        ['statue solemn in_park', 'get_weird', 15, 'An afternoon visit in the park'],
    ];
    for (const [types, category, hour, headline] of CASES)
        assert.equal(pageOf(types, category, hour).headline, headline);
});

test('with no setting, a headline speaks only of a journey that is known to be short, and a past game has none', () => {
    const from = (lat) => pageOf('coffee_shop', 'feed_me', 8, { position: lat && { lat, lng: MUSEUM.lng } }).headline;
    assert.deepEqual([35.002, 35.012, 35.03, null].map(from), [
        'A morning coffee a few minutes away',
        'A morning coffee a short ride away',
        'A morning coffee',
        'A morning coffee',
    ]);
    assert.equal(pageOf('bar rooftop', 'night_moves', 20, { isPast: true }).headline, null);
});

test('a place that is shut, or usually is, gets no invitation', () => {
    assert.equal(pageOf('museum beside:river', 'big_brain', 23).headline, null);
    const place = { ...opening([9, 12]), name: 'Zq', types: ['museum', 'beside:river'] };
    const headlineAt = (hour) => placeWords({ place, card: {} }, { game: {}, nowMs: inTokyo(hour) }).headline;
    assert.deepEqual([10, 13].map(headlineAt), ['A morning dose of culture by the river', null]);
});

test('what a place is known for is its headline, after its kind where it has no lead of its own', () => {
    const place = { ...MUSEUM, types: ['aquarium', 'beside:sea'], knownFor: { hook: 'sharks swim overhead' } };
    assert.equal(placeWords({ place, card: {} }, { nowMs: inTokyo(12) }).headline, 'Aquarium: sharks swim overhead');
});

test('in the cold season, a page makes nothing of flower beds or seats outside', () => {
    function wordsIn(month) {
        const place = {
            ...MUSEUM,
            name: 'Zq',
            lat: 60,
            types: ['park', 'has:flowers', 'has:woods', 'outdoor_seating'],
        };
        const view = { game: { category: 'touch_grass' }, nowMs: Date.UTC(2027, month, 15, 6) };
        const { headline, details } = placeWords({ place, card: {} }, view);
        return [headline, ...details].join();
    }
    assert.equal(wordsIn(6), 'An afternoon stroll among the flower beds,Park,Woods,Seats outside');
    assert.equal(wordsIn(0), 'An afternoon stroll through the woods,Park');
});

test("a pub that was dealt as a late meal keeps its card's warning on its page", () => {
    const place = { ...MUSEUM, lat: 35, types: ['gastropub'] };
    const textOf = (usuallyShut, hour) => openingWords({ place, card: { usuallyShut } }, inTokyo(hour)).text;
    assert.deepEqual(
        [textOf(true, 22.25), textOf(false, 22.25), textOf(true, 20)],
        ['Kitchen usually shut now', 'No hours listed', 'No hours listed'],
    );
});

test('the details leave out the fact in the headline, and those that do not hold at this hour', () => {
    const detailsAt = (hour) => pageOf('park has:pond has:cafe has:benches', 'touch_grass', hour).details.join();
    assert.deepEqual([12, 21].map(detailsAt), ['Park,Café,Benches', 'Park,Benches']);
    assert.deepEqual(pageOf('monument subject:war', 'big_brain', 12).details, ['War memorial']);
});
