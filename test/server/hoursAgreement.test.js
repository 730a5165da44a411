import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import OpeningHours from 'opening_hours';
import { MINUTE_MS } from '../../rules/calendar.js';
import { SPANS_COVER_MS } from '../../rules/hours.js';
import { WEEKDAY_CODES } from '../../server/hours/parse.js';
import { SPOTS, fetchedAt, stateAt } from '../support/hoursAt.js';

const spot = SPOTS.newYork;
const STEP_MS = 30 * MINUTE_MS;

const clock = (halfHours) => `${String(halfHours >> 1).padStart(2, '0')}:${halfHours % 2 ? '30' : '00'}`;
const weekday = fc.constantFrom(...WEEKDAY_CODES);
const weekdays = fc.oneof(fc.constantFrom('Mo-Fr', 'Fr-Mo', 'Tu-Th'), fc.tuple(weekday, weekday).map(String));
const dates = fc.constantFrom('Apr-Sep', 'Nov 15-Feb 10 Sa', 'Mo[1]', 'Dec 24', 'easter -2 days');
// These are the strings that a person and the standard read alike. Every day's hours take in noon, so none could be a
// second sitting. None runs past midnight, where the library cuts a night short when the next day has a rule.
const range = (first, last) => fc.tuple(fc.integer(first), fc.integer(last)).map((ends) => ends.map(clock).join('-'));
const daytime = range({ min: 8, max: 24 }, { min: 26, max: 48 });
const evening = range({ min: 34, max: 40 }, { min: 41, max: 48 });
const times = fc.oneof(daytime, fc.tuple(daytime, evening).map(String));
const hoursOfDay = fc.oneof(
    times,
    times,
    fc.constant('off'),
    evening.map((text) => `${text} off`),
);
// And each goes from the general to the particular.
const laterRule = (days) => fc.option(fc.tuple(fc.constantFrom(';', ','), days, hoursOfDay), { nil: [] });
const hoursString = fc
    .tuple(fc.constantFrom('Mo-Su', 'Mo-Sa', 'We-Mo'), times, laterRule(weekdays), laterRule(weekday), laterRule(dates))
    .map(([first, firstTimes, ...later]) => `${first} ${firstTimes}${later.map((parts) => parts.join(' ')).join('')}`);
const moment = fc.noBias(fc.integer({ min: Date.UTC(2027, 0, 1), max: Date.UTC(2029, 0, 1) }));

test('spans agree with opening_hours, run in the same zone, for as long as they claim to hold', async () => {
    process.env.TZ = 'America/New_York';
    const agrees = async (hours, nowMs) => {
        const reference = new OpeningHours(hours);
        const { openSpans: spans } = await fetchedAt(hours, spot, nowMs);
        assert.equal((await stateAt(hours, spot, nowMs)) === 'open', reference.getState(new Date(nowMs)));
        assert.ok(spans.flat().every((edge, index, edges) => index === 0 || edges[index - 1] < edge));
        for (let atMs = nowMs; atMs <= nowMs + SPANS_COVER_MS; atMs += STEP_MS) {
            const isOpen = spans.some(([opens, closes]) => opens <= atMs && atMs < closes);
            assert.equal(isOpen, reference.getState(new Date(atMs)));
        }
    };
    await fc.assert(fc.asyncProperty(hoursString, moment, agrees), { seed: 7, numRuns: 600 });
});
