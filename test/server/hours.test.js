import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { SPANS_COVER_MS } from '../../rules/hours.js';
import { SPOTS, fetchedAt, stateAt, statesAt } from '../support/hoursAt.js';

const { london, newYork, tokyo, andorra, kiritimati, kathmandu, svalbard, reykjavik } = SPOTS;

// 8 January 2027 is a Friday. Each time carries the offset of the place's own zone.
const CASES = [
    ['Fr 20:00-02:00', tokyo, { '2027-01-09T01:00+09:00': 'open', '2027-01-08T01:00+09:00': 'closed' }],
    ['Fr 20:00-26:00', newYork, { '2027-01-09T01:59-05:00': 'open', '2027-01-09T02:00-05:00': 'closed' }],
    [
        'Mo-Fr 17:00-02:00; Sa 12:00-02:00; Su off',
        london,
        { '2027-01-09T01:00Z': 'open', '2027-01-11T01:00Z': 'closed' },
    ],
    ['Fr 09:00-10:00', kiritimati, { '2027-01-08T09:30+14:00': 'open', '2027-01-09T09:30+14:00': 'closed' }],
    ['09:00-10:00', kathmandu, { '2027-01-08T09:00+05:45': 'open', '2027-01-08T08:59+05:45': 'closed' }],
    ['Mo-Fr 09:00-18:00; 13:00-14:00 off', london, { '2027-01-08T13:30Z': 'closed', '2027-01-08T14:00Z': 'open' }],
    ['24/7; 22:00-06:00 off', london, { '2027-01-08T03:00Z': 'closed', '2027-01-08T07:00Z': 'open' }],
    ['Mo-Fr 09:00-12:00, Fr 18:00-20:00', london, { '2027-01-08T10:00Z': 'open', '2027-01-08T19:00Z': 'open' }],
    ['Mo-Fr 09:00-17:00; Fr 12:00-20:00', london, { '2027-01-08T10:00Z': 'closed', '2027-01-08T19:00Z': 'open' }],
    ['mon–fri 9am - 5pm', london, { '2027-01-08T16:00Z': 'open', '2027-01-09T16:00Z': 'closed' }],

    ['09:00-18:00; Su,PH off', andorra, { '2027-01-10T12:00+01:00': 'closed', '2027-01-11T12:00+01:00': 'open' }],
    ['09:00-18:00; Su,PH off', tokyo, { '2027-02-11T12:00+09:00': 'closed', '2027-02-12T12:00+09:00': 'open' }],
    ['09:00-18:00; Su,PH off', newYork, { '2027-02-11T12:00-05:00': 'open', '2041-07-04T12:00-04:00': 'closed' }],
    ['09:00-18:00; PH off', london, { '2027-01-01T12:00Z': 'closed', '2027-11-30T12:00Z': 'unknown' }],
    ['Su,PH off', london, { '2027-01-10T12:00Z': 'closed', '2027-01-11T12:00Z': 'unknown' }],
    ['Mo-Fr 09:00-15:00; SH off', london, { '2027-01-08T12:00Z': 'unknown', '2027-01-08T18:00Z': 'closed' }],
    ['Apr-Sep: 09:00-18:00', tokyo, { '2027-03-31T12:00+09:00': 'closed', '2039-04-01T09:00+09:00': 'open' }],
    ['Dec 31 22:00-04:00', london, { '2028-01-01T03:00Z': 'open', '2027-12-31T03:00Z': 'closed' }],
    ['24/7; Nov Th[4] off', newYork, { '2027-11-25T12:00-05:00': 'closed', '2027-11-18T12:00-05:00': 'open' }],

    ['sunrise-sunset', tokyo, { '2027-06-21T04:35+09:00': 'open', '2027-12-21T06:35+09:00': 'closed' }],
    ['sunrise-sunset', kiritimati, { '2027-01-08T12:00+14:00': 'open', '2027-01-08T20:00+14:00': 'closed' }],
    ['sunrise-sunset', reykjavik, { '2027-06-22T00:01Z': 'open', '2027-06-22T01:00Z': 'closed' }],
    ['sunrise-sunset', svalbard, { '2027-01-08T12:00+01:00': 'unknown', '2027-06-21T12:00+02:00': 'unknown' }],
    ['08:00-(sunset-01:00)', london, { '2027-01-08T15:00Z': 'open', '2027-01-08T15:30Z': 'closed' }],
    ['19:00-sunset', london, { '2027-01-08T20:00Z': 'closed', '2027-06-21T20:00+01:00': 'open' }],
    ['dusk-dawn', london, { '2027-01-08T03:00Z': 'open', '2027-01-08T12:00Z': 'closed' }],

    ['18:00+', london, { '2027-01-08T12:00Z': 'closed', '2027-01-08T23:00Z': 'unknown' }],
    ['11:00-22:00+', london, { '2027-01-08T12:00Z': 'open', '2027-01-08T22:30Z': 'unknown' }],
    ['12:00-15:00 "if dry"', london, { '2027-01-08T13:00Z': 'unknown', '2027-01-08T16:00Z': 'closed' }],
    ['12:00-15:00 open "lunch; no dogs"', london, { '2027-01-08T13:00Z': 'open' }],
    ['12:00-15:00 || unknown', london, { '2027-01-08T13:00Z': 'open', '2027-01-08T16:00Z': 'unknown' }],
];

for (const processZone of ['UTC', 'America/Los_Angeles', 'Pacific/Chatham']) {
    describe(`hours, with the process in ${processZone}`, () => {
        for (const [hours, spot, states] of CASES) {
            test(`${hours} at ${spot.lat}, ${spot.lng}`, async () => {
                process.env.TZ = processZone;
                assert.deepEqual(await statesAt(hours, spot, states), states);
            });
        }
    });
}

test('a night is an hour shorter or longer when the clocks change', async () => {
    const firstSpan = async (hours, time) => (await fetchedAt(hours, newYork, Date.parse(time))).openSpans[0];
    const span = (...times) => times.map((time) => Date.parse(time));

    const [spring, autumn] = ['2027-03-13T20:00-05:00', '2027-11-06T20:00-04:00'];
    assert.deepEqual(await firstSpan('22:00-04:00', spring), span('2027-03-13T22:00-05:00', '2027-03-14T04:00-04:00'));
    assert.deepEqual(await firstSpan('22:00-02:30', spring), span('2027-03-13T22:00-05:00', '2027-03-14T03:00-04:00'));
    assert.deepEqual(await firstSpan('22:00-04:00', autumn), span('2027-11-06T22:00-04:00', '2027-11-07T04:00-05:00'));
    assert.deepEqual(await firstSpan('09:00-17:00', autumn), span('2027-11-07T09:00-05:00', '2027-11-07T17:00-05:00'));
});

test('a place that never shuts has one span, which outlasts a cached answer', async () => {
    const nowMs = Date.parse('2027-01-08T22:59:59Z');
    const { openSpans: spans } = await fetchedAt('24/7', london, nowMs);
    assert.equal(spans.length, 1);
    assert.ok(spans[0][0] <= nowMs && spans[0][1] > nowMs + SPANS_COVER_MS);
});

test('what cannot be read is unknown', async () => {
    const unreadable = ['', ' ', 'ask Bob', '"see website"', 'Mo-Fr 25:00-26:00', 'Feb 45 10:00-12:00', 'unknown'];
    for (const hours of [...unreadable, '24/7::2027', 'Mo-Fr 09:00-17:00; whenever', 'Mo 10:00-12:00; '.repeat(1000)]) {
        assert.equal(await stateAt(hours, london, Date.parse('2027-01-08T12:00Z')), 'unknown', hours);
    }
});
