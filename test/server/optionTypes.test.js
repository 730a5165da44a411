import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toCount, toOneOf, toPoint } from '../../server/commands/optionTypes.js';

test('a point is read however a map or a keyboard wrote it', () => {
    const typed = ['37.5,-122.25', ' 37.5, -122.25 ', '37.5 −122.25', '(37.5°; -122.25°)', '+37.5/-122.25'];
    for (const text of [...typed, '３７.５，-122.25'])
        assert.deepEqual(toPoint(text), { lat: 37.5, lng: -122.25 }, text);
});

test('a point that is partial, off the globe or open to two readings is refused', () => {
    for (const text of ['', '37.5', '37.5,', '-122.25,37.5', '10,181', '37,5,-122,25', 'Paris', '1e1,2']) {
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
