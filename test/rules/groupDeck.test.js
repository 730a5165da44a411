import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { bandOf } from '../../rules/distance.js';
import { groupDeckOf } from '../../rules/groupDeck.js';

/** A deal in which the Nth place lies at the Nth distance. */
function dealAt(distances) {
    const places = distances.map((_, at) => ({
        id: `starter:oslo/diner-${at}`,
        providerId: `starter:oslo/diner-${at}`,
    }));
    const cards = distances
        .map((distanceM, at) => ({ placeId: places[at].id, teaser: String(at), distanceM }))
        .sort((a, b) => a.distanceM - b.distanceM)
        .map((card, at) => ({ ...card, seed: at + 1 }));
    return { category: 'feed_me', measuredFrom: 'player', cards, places };
}

test('cards keep their place and their band, and tell no name and one distance a band', () => {
    const anyDistances = fc.array(fc.oneof(fc.nat(1500), fc.nat(20000)), { minLength: 4, maxLength: 8 });
    const property = fc.property(anyDistances, (distances) => {
        const { cards, places, measuredFrom } = groupDeckOf(dealAt(distances));
        const bands = cards.map(({ distanceM }) => bandOf(distanceM).underM);
        for (const [at, { placeId, teaser, seed }] of cards.entries()) {
            assert.equal(places.find(({ id }) => id === placeId).providerId, `starter:oslo/diner-${teaser}`);
            assert.deepEqual([seed, bands[at]], [at + 1, bandOf(distances[teaser]).underM]);
        }
        assert.deepEqual([bands, measuredFrom], [bands.toSorted((a, b) => a - b), 'host']);
        assert.equal(new Set(cards.map(({ distanceM }) => distanceM)).size, new Set(bands).size);
        assert.doesNotMatch(JSON.stringify(cards), /diner/);
    });
    fc.assert(property, { seed: 17 });
});

test('hosts who stand apart send the same deck while each place stays in its band', () => {
    const from = (distances) => groupDeckOf(dealAt(distances));
    assert.deepEqual(from([120, 340, 1100, 2900]), from([410, 30, 2500, 1400]));
});

test("a band's edge tells no more of a host's position than its first three decimals", () => {
    const deal = dealAt([500]);
    const places = deal.places.map((place) => ({ ...place, lat: 60.0045, lng: 10 }));
    const from = (lat) => groupDeckOf({ ...deal, places, position: { lat, lng: 10 } });
    assert.deepEqual(from(60.0004), from(59.9996));
    assert.notDeepEqual(from(60.0004), from(60.0006));
});
