import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import OpeningHours from 'opening_hours';
import { SPANS_COVER_MS } from '../../rules/hours.js';
import { WEEKDAY_CODES } from '../../server/hours/parse.js';
import { MINUTE_MS } from '../../server/hours/steps.js';
import { SPOTS, spansAt, stateAt } from '../support/hoursAt.js';

const spot = SPOTS.newYork;
const STEP_MS = 30 * MINUTE_MS;

const clock = (halfHours) => `${String(halfHours >> 1).padStart(2, '0')}:${halfHours % 2 ? '30' : '00'}`;
const weekday = fc.constantFrom(...WEEKDAY_CODES);
const days = fc.oneof(
    weekday,
    fc.tuple(weekday, fc.constantFrom('-', ','), weekday).map((parts) => parts.join('')),
    fc.constantFrom('Su,PH', 'Apr-Sep', 'Nov 15-Feb 10 Sa', 'Mo[1]'),
);
// Ranges stay within 04:00–24:00: the library cuts a late night short when the next day has a rule, and we do not.
const range = fc
    .uniqueArray(fc.integer({ min: 8, max: 48 }), { minLength: 2, maxLength: 2 })
    .map((ends) => `${clock(Math.min(...ends))}-${clock(Math.max(...ends))}`);
const ranges = fc.array(range, { minLength: 1, maxLength: 2 }).map((list) => list.join(','));
const laterRule = fc.tuple(
    fc.constantFrom(';', ','),
    days,
    fc.oneof(
        ranges,
        ranges,
        fc.constant('off'),
        range.map((text) => `${text} off`),
    ),
);
const hoursString = fc
    .tuple(days, ranges, fc.array(laterRule, { maxLength: 4 }))
    .map(([first, times, later]) => `${first} ${times}${later.map((parts) => parts.join(' ')).join('')}`);
const moment = fc.noBias(fc.integer({ min: Date.UTC(2027, 0, 1), max: Date.UTC(2029, 0, 1) }));

test('spans agree with opening_hours, run in the same zone, for as long as they claim to hold', () => {
    process.env.TZ = spot.zone;
    const agrees = (hours, nowMs) => {
        const reference = new OpeningHours(hours, { address: { country_code: 'us' } });
        const spans = spansAt(hours, spot, nowMs);
        assert.equal(stateAt(hours, spot, nowMs) === 'open', reference.getState(new Date(nowMs)));
        assert.ok(spans.flat().every((edge, index, edges) => index === 0 || edges[index - 1] < edge));
        for (let atMs = nowMs; atMs <= nowMs + SPANS_COVER_MS; atMs += STEP_MS) {
            const isOpen = spans.some(([opens, closes]) => opens <= atMs && atMs < closes);
            assert.equal(isOpen, reference.getState(new Date(atMs)));
        }
    };
    fc.assert(fc.property(hoursString, moment, agrees), { seed: 7, numRuns: 600 });
});
