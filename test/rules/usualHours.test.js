import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isLikelyShut, usualStateOf } from '../../rules/usualHours.js';
import { KINDS } from '../../rules/kinds.js';
import { barePlace, hoursAfterNoon } from '../support/deckPool.js';

function isShutAt(utcHour, kind, fields) {
    return isLikelyShut(barePlace('a', { types: [kind], ...fields }), hoursAfterNoon(utcHour - 12));
}

test('a museum is usually shut at 23:00, a bar at 09:00, and a park never', () => {
    assert.deepEqual([isShutAt(23, 'museum'), isShutAt(12, 'museum')], [true, false]);
    assert.deepEqual([isShutAt(9, 'bar'), isShutAt(24.25, 'bar'), isShutAt(27, 'bar')], [true, false, true]);
    assert.equal(isShutAt(27, 'park'), false);
});

test('the ends of the usual hours, a usual day off and a night early in the week are doubtful', () => {
    const [SUNDAY, MONDAY, FRIDAY] = [0, 1, 5];
    const CASES = [
        ['museum', FRIDAY, 14, 'core'],
        ['museum', FRIDAY, 9.5, 'fringe'],
        ['museum', FRIDAY, 17, 'fringe'],
        ['museum', MONDAY, 14, 'fringe'],
        ['bar', FRIDAY, 23, 'core'],
        ['bar', SUNDAY, 23, 'fringe'],
        ['cafe', FRIDAY, 8.5, 'core'],
        ['cafe', SUNDAY, 8.5, 'fringe'],
        ['pub', MONDAY, 23, 'shut'],
        ['pub', FRIDAY, 23, 'fringe'],
        ['pub open_late', MONDAY, 23, 'core'],
        ['nightclub', SUNDAY, 1, 'core'],
        ['nightclub', MONDAY, 1, 'shut'],
        ['restaurant', FRIDAY, 16, 'fringe'],
        ['restaurant opens_early', FRIDAY, 8, 'core'],
        ['park', FRIDAY, 14, null],
    ];
    for (const [types, weekday, hour, state] of CASES)
        assert.equal(
            usualStateOf({ types: types.split(' ') }, { weekday, hour }),
            state,
            `${types} ${weekday} ${hour}`,
        );
});

test("the hour is the place's own", () => {
    assert.equal(isShutAt(14, 'museum', { utcOffsetMinutes: 9 * 60 }), true);
    assert.equal(isShutAt(23, 'museum', { utcOffsetMinutes: -8 * 60 }), false);
    assert.equal(isShutAt(12.5, 'museum', { utcOffsetMinutes: 5.5 * 60 }), true);
});

test('longitude stands in for a missing offset', () => {
    assert.equal(isShutAt(14, 'museum', { lng: 139 }), true);
    assert.equal(isShutAt(14, 'museum', { lng: 139, utcOffsetMinutes: 0 }), false);
});

test('known hours outrank the guess', () => {
    assert.equal(isShutAt(23, 'museum', { openSpans: [[hoursAfterNoon(0), hoursAfterNoon(13)]] }), false);
});

test('every indoor kind has usual hours', () => {
    const alwaysOpen = Object.keys(KINDS).filter((kind) => KINDS[kind].setting === 'indoor' && !isShutAt(5, kind));
    assert.deepEqual(alwaysOpen, []);
});

test('an artwork that stands indoors is usually shut at night', () => {
    assert.deepEqual(
        ['indoor', 'outdoor'].map((setting) => isShutAt(23, 'art_installation', { setting })),
        [true, false],
    );
});
