import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { distanceAway, seconds } from '../../utils/format.js';
import { callLink, directionsLink, mapLink, websiteLink } from '../../utils/placeLinks.js';
import { aboutPlace, supportMail } from '../../utils/supportMail.js';

const IMPORTED = { providerId: 'osm:node/1', name: "Tom & Jo's #1 (Old)", lat: 51.5, lng: -0.0000001, town: 'London' };
const STARTER = { ...IMPORTED, providerId: 'starter:london/tom' };
const SENDER = { address: 'help+app@example.com', version: '1.2.3', platform: 'iOS 26', plan: 'Free' };

test("an imported place is reached by its point, in each platform's form", () => {
    assert.equal(directionsLink(IMPORTED, 'ios'), 'https://maps.apple.com/?daddr=51.5,0');
    assert.equal(directionsLink(IMPORTED, 'android'), 'geo:51.5,0?q=51.5,0(Tom%20%26%20Jo%27s%20%231%20%5BOld%5D)');
});

test('a starter place is searched for by name and town', () => {
    const wanted = "Tom & Jo's #1 (Old), London";
    for (const platform of ['ios', 'android'])
        assert.equal(new URL(directionsLink(STARTER, platform)).searchParams.get('q'), wanted);
    assert.equal(new URL(mapLink(STARTER)).searchParams.get('query'), wanted);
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

test('any text reaches the mail intact, and adds no recipient or header', () => {
    const pieces = fc.constantFrom(
        '&bcc=x@example.org',
        '?cc=',
        '#',
        '%0A',
        '+',
        '\n',
        '\r',
        '🍜',
        'é',
        ' ',
        ',',
        'Bcc: x',
    );
    fc.assert(
        fc.property(fc.string({ unit: pieces }), (name) => {
            const url = new URL(supportMail(aboutPlace({ name: `${name}.`, providerId: 'osm:way/2' }), SENDER).url);

            assert.equal(decodeURIComponent(url.pathname), SENDER.address);
            assert.deepEqual([[...url.searchParams.keys()], url.hash], [['subject', 'body'], '']);
            assert.doesNotMatch(url.searchParams.get('subject'), /[\r\n]/);
            assert.ok(
                url.searchParams.get('body').includes(`Place: ${name}.`.replace(/\s+/g, ' ') + '\r\nSource: osm:way/2'),
            );
        }),
        { seed: 3, numRuns: 300 },
    );
});

test('half an emoji does not stop a mail', () => {
    assert.equal(
        new URL(supportMail({ topic: '🍜'.slice(0, 1) }, SENDER).url).searchParams.get('subject'),
        'Whimbout: \uFFFD',
    );
});

test('distances and times read as people say them', () => {
    assert.deepEqual(
        [648, 997, 1250000].map((metres) => distanceAway(metres, 'km')),
        ['650 m away', '1 km away', '1,250 km away'],
    );
    assert.deepEqual([seconds(999, 2), seconds(7450, 1)], ['0.99', '7.4']);
});
