import { DEV_RECEIPT } from '../../dev/devReceipt.js';

/** A `POST /sessions` body with only the fields that every card and place has. Seed N is the card `pN`. */
export function hostingBody({ size = 8, ...overrides } = {}) {
    const seeds = Array.from({ length: size }, (_, at) => at + 1);
    return {
        receipt: DEV_RECEIPT,
        nickname: 'Host',
        category: 'feed_me',
        cards: seeds.map((seed) => ({
            placeId: `p${seed}`,
            teaser: `Teaser number ${seed}`,
            seed,
            distanceM: seed * 100,
            priceBand: '$',
        })),
        places: seeds.map((seed) => ({
            id: `p${seed}`,
            providerId: `osm:node/${seed}`,
            name: `Fixture Diner ${seed}`,
            lat: 10 + seed / 1000,
            lng: 20,
            address: `${seed} Fixture Street`,
            types: ['restaurant'],
            priceLevel: 1,
            openNow: null,
            hoursText: null,
            fetchedAt: '2026-03-02T12:00:00.000Z',
        })),
        ...overrides,
    };
}

/** A dev receipt with an allowance of open groups of its own. */
export function receiptOf(subscriber) {
    return `${DEV_RECEIPT}:${subscriber}`;
}
