import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceAway, seconds } from '../../utils/format.js';
import { shareText } from '../../utils/gameSummary.js';
import { callLink, directionsLink, lookUpLink, mapLink, osmLink, websiteLink } from '../../utils/placeLinks.js';

const IMPORTED = { providerId: 'osm:node/1', name: "Tom & Jo's #1 (Old)", lat: 51.5, lng: -0.0000001, town: 'London' };
const STARTER = { ...IMPORTED, providerId: 'starter:london/tom' };

test("an imported place is reached by its point, in each platform's form", () => {
    assert.equal(directionsLink(IMPORTED, 'ios'), 'https://maps.apple.com/?daddr=51.5,0');
    assert.equal(directionsLink(IMPORTED, 'android'), 'geo:51.5,0?q=51.5,0(Tom%20%26%20Jo%27s%20%231%20%5BOld%5D)');
});

for (const [address, where] of [
    ['35 Maiden Lane, London', '35 Maiden Lane, London'],
    ['Near Maiden Lane, London', 'Maiden Lane, London'],
    [undefined, 'London'],
]) {
    test(`a starter place at "${address}" is searched for by its name and "${where}"`, () => {
        const place = { ...STARTER, address };
        const wanted = `Tom & Jo's #1 (Old), ${where}`;
        for (const platform of ['ios', 'android'])
            assert.equal(new URL(directionsLink(place, platform)).searchParams.get('q'), wanted);
        assert.equal(new URL(mapLink(place)).searchParams.get('query'), wanted);
    });
}

test('any place can be looked up by name, near its point when it has one', () => {
    const place = { providerId: 'osm:way/2', name: 'Figment', town: 'Fableton' };
    assert.equal(lookUpLink({ ...place, lat: 1, lng: 2 }, 'android'), 'geo:1,2?q=Figment%2C%20Fableton');
    assert.equal(directionsLink(place, 'android'), 'geo:0,0?q=Figment%2C%20Fableton');
    assert.equal(directionsLink(place, 'ios'), 'https://maps.apple.com/?q=Figment%2C%20Fableton');
});

test('only an OpenStreetMap place links to its page there', () => {
    assert.deepEqual(
        ['osm:relation/7', 'starter:london/tom', 'osm:node/1/../../login'].map((providerId) => osmLink({ providerId })),
        ['https://www.openstreetmap.org/relation/7', null, null],
    );
});

test('Share keeps the Latin name and the street address, and only the winner carries the score', () => {
    const game = { winnerPlaceId: 'a', gutScore: 80 };
    const place = { ...STARTER, name: 'Пышечная', nameEn: 'Pyshechnaya', address: '35 Maiden Lane, London' };
    assert.deepEqual(
        ['a', 'b'].map((id) => shareText(game, { id, place }).split('\n').slice(0, 2)),
        [
            ['Whimbout picked Пышечная (Pyshechnaya). My Gut Score: 80.', place.address],
            ['Found on Whimbout: Пышечная (Pyshechnaya).', place.address],
        ],
    );
});

test('only web addresses and plain numbers become links', () => {
    assert.deepEqual(
        ['https://example.com', 'javascript:alert(1)', undefined].map((website) => websiteLink({ website })),
        ['https://example.com', null, null],
    );
    assert.deepEqual(
        ['+44 (0)1632 960-000', '(555) 0100 ext. 7', '*21*555#', undefined].map((phone) => callLink({ phone })),
        ['tel:+441632960000', 'tel:5550100', null, null],
    );
});

test('distances and times read as people say them', () => {
    assert.deepEqual(
        [648, 997, 1250000].map((metres) => distanceAway(metres, 'km')),
        ['650 m away', '1 km away', '1,250 km away'],
    );
    assert.deepEqual([seconds(999, 2), seconds(7450, 1)], ['0.99', '7.4']);
});
