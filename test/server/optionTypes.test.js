import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toCount, toInstant, toOneOf, toPoint } from '../../server/commands/optionTypes.js';

test('a point is read however a map or a keyboard wrote it', () => {
    const typed = ['37.5,-122.25', ' 37.5, -122.25 ', '37.5 −122.25', '(37.5°; -122.25°)', '+37.5/-122.25'];
    const pasted = [`37°30'00"N 122°15'00"W`, '37,5 -122,25', 'https://www.openstreetmap.org/#map=19/37.5/-122.25'];
    for (const text of [...typed, ...pasted, '３７.５，-122.25'])
        assert.deepEqual(toPoint(text), { lat: 37.5, lng: -122.25 }, text);
});

test('a point may be in whole degrees', () => {
    assert.deepEqual(['10,-30', '10 -30.0'].map(toPoint), Array(2).fill({ lat: 10, lng: -30 }));
});

test('a time takes any ISO offset, and must be in the calendar', () => {
    for (const text of ['2027-03-05T18:30Z', '2027-03-05t19:30+01', '2027-03-05 19:30:00+0100'])
        assert.equal(toInstant(text), Date.UTC(2027, 2, 5, 18, 30), text);
    for (const text of ['2027-02-30T12:00Z', '2027-13-01T12:00Z', '2027-03-05', '5/3/27'])
        assert.throws(() => toInstant(text), /ISO 8601/, text);
});

test('a point that is partial, off the globe or open to two readings is refused', () => {
    for (const text of ['', '37.5', '37.5,', '-122.25,37.5', '10,181', '37.5 N, 122.25 O', 'Paris', '1e1,2']) {
        assert.throws(() => toPoint(text), /latitude and then the longitude/, text);
    }
});

test('a count is a whole number from 1', () => {
    assert.equal(toCount(' 12 '), 12);
    for (const text of ['', '0', '-1', '1.5', 'ten']) assert.throws(() => toCount(text), /whole number/, text);
});

test('a choice ignores case, accents and separators, and a wrong one is told the choices', () => {
    const toKind = toOneOf(['cafe', 'wine_bar']);
    assert.deepEqual(['Café', 'Wine bar', ' wine-bar'].map(toKind), ['cafe', 'wine_bar', 'wine_bar']);
    assert.throws(() => toKind('pub'), /one of cafe, wine_bar/);
});
