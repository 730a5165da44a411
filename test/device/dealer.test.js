import assert from 'node:assert/strict';
import { test } from 'node:test';
import FakeTimers from '@sinonjs/fake-timers';
import { countOf, hoursAfterNoon, many, NOON_MS } from '../support/deckPool.js';
import { FIXTURE_POINT } from '../support/placesDir.js';
import seededRandom from '../support/seededRandom.js';
import { launchStores, memoryStorage } from '../support/standIns.js';
import storedBy from '../support/storedBy.js';

const NO_SIGNAL = new Error('No signal');
const failing = () => Promise.reject(NO_SIGNAL);

/** `deal(answer, fields)` deals from whatever `answer` gives, and lets a minute pass. */
async function openPhone(t, rows = {}, now = NOON_MS) {
    const clock = FakeTimers.install({ now, toFake: ['Date', 'setTimeout', 'clearTimeout'] });
    t.after(() => clock.uninstall());
    const places = {};
    const { dealer, eraseAll } = await launchStores({ storage: memoryStorage(rows), places, random: seededRandom(1) });

    async function deal(answer, fields) {
        places.nearby = answer;
        const dealing = dealer.deal({ origin: { lat: 0, lng: 0 }, category: 'feed_me', onRadius() {}, ...fields });
        const [deck] = await Promise.all([dealing, clock.tickAsync('01:00')]);
        return deck;
    }
    return { clock, dealer, deal, eraseAll };
}

test('cards rest across categories, those of an abandoned game too', async (t) => {
    const { dealer, deal } = await openPhone(t);
    const abandoned = await deal(() => many(8, 'old'));
    dealer.noteDealt({ ...abandoned, startedAt: new Date().toISOString(), winnerPlaceId: null });

    const { cards } = await deal(() => [...many(8, 'old'), ...many(8, 'new')], { category: 'date_night' });
    assert.equal(countOf('new', cards), 8);
});

test('deleting all local data ends every rest', async (t) => {
    const { clock, dealer, deal, eraseAll } = await openPhone(t);
    dealer.noteDealt({ ...(await deal(() => many(8, 'old'))), startedAt: new Date().toISOString() });
    await clock.tickAsync('01:00');
    await eraseAll();

    const { cards } = await deal(() => [...many(8, 'old'), ...many(8, 'new')]);
    assert.ok(countOf('old', cards) > 0);
});

test('on a weak signal a saved search stands in early, and with none the wait goes on', async (t) => {
    const { deal } = await openPhone(t);
    const slowly = (prefix) => () => new Promise((resolve) => setTimeout(resolve, 12000, many(8, prefix)));
    assert.equal(countOf('first', (await deal(slowly('first'))).cards), 8);
    assert.equal(countOf('first', (await deal(slowly('second'))).cards), 8);
});

test('offline, the search for home outlives a game across town', async (t) => {
    const { deal } = await openPhone(t);
    await deal(() => many(8, 'home'));
    await deal(() => many(8, 'away'), { origin: { lat: 0.02, lng: 0 } });

    assert.equal(countOf('home', (await deal(failing)).cards), 8);
    assert.deepEqual((await deal(failing, { mustHaves: ['cheap'] })).shortfall, {
        cause: 'mustHave',
        mustHave: 'cheap',
    });
    await assert.rejects(deal(failing, { origin: { lat: 0.5, lng: 0 } }), NO_SIGNAL);
});

test('a saved search has its hours judged again, whatever `openNow` said', async (t) => {
    const { clock, deal } = await openPhone(t);
    const between = (from, to) => ({ openNow: from < 0, openSpans: [[from, to].map(hoursAfterNoon)] });
    await deal(() => [...many(8, 'lunch', between(-1, 3)), ...many(8, 'dinner', between(6, 10))]);
    await clock.tickAsync('07:00:00');
    assert.equal(countOf('dinner', (await deal(failing)).cards), 8);
});

for (const [release, time, winnerId] of [
    ['1.0.0', '2027-01-07T19:07Z', 'osm:node/900000000012'],
    ['1.2.0', '2027-01-08T12:00Z', 'osm:node/5'],
]) {
    test(`the search that release ${release} saved plays offline, and its winner still rests`, async (t) => {
        const { deal } = await openPhone(t, storedBy(release).rows, Date.parse(time));

        const { places } = await deal(failing, { origin: FIXTURE_POINT });
        assert.ok(places.length >= 4);
        const winner = { ...many(1, 'won', { metres: 1 })[0], providerId: winnerId };
        assert.equal(countOf('new', (await deal(() => [winner, ...many(8, 'new', { metres: 2900 })])).cards), 8);
    });
}
