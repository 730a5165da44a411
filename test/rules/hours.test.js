import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canBeDealt, closesAt, openStatus } from '../../rules/hours.js';

const HOUR_MS = 60 * 60 * 1000;
/** Hours count from the midnight before the fetch, which is at 08:00. */
const at = (hour) => Date.UTC(2027, 0, 8) + hour * HOUR_MS;
const spans = (...pairs) => pairs.map((pair) => pair.map(at));
const fetched = (fields) => ({ fetchedAt: new Date(at(8)).toISOString(), ...fields });

const diner = fetched({ openSpans: spans([11, 14], [18, 22]), unknownSpans: spans([7, 9], [17, 18], [22, 24]) });

test('one fetch tells the open, closed and unknown stretches of the next day apart', () => {
    const expected = {
        8: 'unknown',
        10: 'closed',
        11: 'open',
        13.5: 'closing',
        14: 'closed',
        23: 'unknown',
        30: 'closed',
    };
    for (const [hour, status] of Object.entries(expected)) assert.equal(openStatus(diner, at(hour)), status, hour);
});

test('the last half hour of an unknown stretch is dealt only when the place then opens', () => {
    assert.equal(canBeDealt(diner, at(8.75)), false);
    assert.equal(canBeDealt(diner, at(17.75)), true);
});

test('hours are unknown without spans and past them, and a slow clock reads them as of the fetch', () => {
    assert.equal(openStatus(fetched({ openSpans: null }), at(12)), 'unknown');
    assert.equal(openStatus(diner, at(40)), 'unknown');
    assert.equal(openStatus(fetched({ openSpans: spans([8, 12]) }), at(7.9)), 'open');
});

test('a closing time is given only for a place known to be open, and never for the edge of the spans', () => {
    const closing = [12, 13.9, 15, 23, 40].map((hour) => closesAt(diner, at(hour)));
    assert.deepEqual(closing, [at(14), at(14), null, null, null]);
    assert.equal(closesAt(fetched({ openSpans: spans([0, 48]) }), at(12)), Infinity);
    assert.equal(closesAt(fetched({ openSpans: null }), at(12)), null);
});
