import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { memoryRecord, searchesRecord } from '../../stores/dealerRecords.js';
import { gameRecord, recordNameOf } from '../../stores/gameRecord.js';
import createRecords from '../../stores/records.js';
import { entrantsOf, winnerOf } from '../../utils/gameSummary.js';
import { damaged, pathsIn, valueAt } from '../support/damage.js';
import { detailedGame, guestGame, storedGame, storedRow } from '../support/playedGames.js';
import { launchStores, memoryStorage } from '../support/standIns.js';
import storedBy from '../support/storedBy.js';

mock.method(console, 'warn', () => {});

const release1 = storedBy('1.0.0').dataOf;

// No declared field takes this.
const JUNK = -1e300;
const SAMPLES = {
    settings: { ...release1('settings'), reminders: true, haptics: false, mustHaves: ['indoors', 'veggie'] },
    entitlement: release1('entitlement'),
    progress: { ...release1('progress'), streak: { current: 200, best: 210, lastPlayedDate: '2027-01-07' } },
};

const launchWith = (rows) => launchStores({ storage: memoryStorage(rows) });

function readGame(name, data, version) {
    return createRecords(memoryStorage(storedRow(name, data, version))).read(gameRecord(name));
}

/** The values of `whole` that `read` lacks, outside `path`. Items of a plain list may have moved up. */
function lossesOutside(path, whole, read) {
    return pathsIn(whole).filter((other) => {
        const value = valueAt(whole, other);
        if (`${other},`.startsWith(`${path},`) || (typeof value === 'object' && value !== null)) return false;
        const holder = valueAt(read, other.slice(0, -1));
        return Array.isArray(holder) ? !holder.includes(value) : holder?.[other.at(-1)] !== value;
    });
}

for (const [name, sample] of Object.entries(SAMPLES)) {
    test(`one bad field of ${name} costs only that field`, async () => {
        for (const path of pathsIn(sample)) {
            const stores = await launchWith(storedRow(name, damaged(sample, path, JUNK)));
            // Half a point is no town.
            const cost = ['lat', 'lng'].includes(path[1]) ? ['manualLocation'] : path;
            assert.deepEqual(lossesOutside(cost, sample, stores[name].getState()), [], `${path}`);
        }
    });
}

test('a 200-day streak outlives a bad best score, and a bad date of its own', async () => {
    for (const path of [['bestScore'], ['streak', 'lastPlayedDate']]) {
        const { progress } = await launchWith(storedRow('progress', damaged(SAMPLES.progress, path, 'x')));
        assert.deepEqual(progress.getState().streak, SAMPLES.progress.streak);
    }
});

test('a hidden place stays hidden whatever else of it, or of its neighbours, is bad', async () => {
    const places = [
        { providerId: 'osm:node/1', name: 7, reason: 'x', formerIds: [7, 'starter:a/b'] },
        7,
        { name: 'A' },
    ];
    const { hidden } = await launchWith(storedRow('hidden', { places: [...places, { providerId: 'osm:way/2' }] }));
    assert.deepEqual(hidden.ids(), ['osm:node/1', 'starter:a/b', 'osm:way/2']);
});

test('one bad field of a game costs only that field', async () => {
    const game = { ...guestGame(), scores: [{ nickname: 'Bo', gutScore: 77, you: true }] };
    for (const path of pathsIn(game)) {
        const read = await readGame(recordNameOf(game), damaged(game, path, JUNK), 2);
        // Half a span is no span.
        const cost = path[2] === 'openSpans' ? path.slice(0, 4) : path;
        assert.deepEqual(lossesOutside(cost, game, read), [], `${path}`);
    }
});

test('the lost fields of a game that follow from others come back', async () => {
    const game = guestGame();
    const fields = ['id', 'mode', 'state', 'startedAt', 'winnerPlaceId', 'places.0.id', 'cards.3.placeId'];
    for (const field of [...fields, 'matchups.6.round'])
        assert.deepEqual(await readGame(recordNameOf(game), damaged(game, field.split('.'), JUNK), 2), game, field);
});

test('a version 1 game with one bad field keeps its winner and its score', async () => {
    const game = release1('game:2027-01-07T19:06:48.055Z:51daaaf9-89fb-4c27-8775-35887da49ad3');
    const winnersName = ['cards', 'cards,5', 'cards,5,5'];
    for (const path of pathsIn(game).filter((each) => !winnersName.includes(`${each}`))) {
        const read = await readGame(recordNameOf(game), damaged(game, path, JUNK), 1);
        assert.deepEqual([winnerOf(read).place.name, read.gutScore], ['Fableton Food Hall', 100], `${path}`);
    }
});

test('everything that release 1.0.0 stored opens whole', async () => {
    const stores = await launchWith(storedBy('1.0.0').rows);
    for (const name of Object.keys(SAMPLES))
        assert.deepEqual(lossesOutside(['nothing'], release1(name), stores[name].getState()), []);

    await stores.history.open();
    const { rows } = stores.history.getState();
    assert.equal(rows.length, 3);
    for (const { name, game } of rows) {
        const seedOf = (id) => game.cards.find(({ placeId }) => placeId === id).seed;
        const reactions = [null, 'LIGHTNING', 'GUT_INSTINCT', 'ZERO_HESITATION'];
        const cards = game.cards.map(({ placeId, seed, teaser, distanceM, priceBand }, at) => {
            const place = game.places[at];
            return { ...[placeId, seed, teaser, distanceM, priceBand, place.name, place] };
        });
        const picks = game.matchups
            .filter(({ pickedId }) => pickedId)
            .map(({ pickedId, decisionMs, auto, reaction }) => ({
                ...[seedOf(pickedId), decisionMs, Number(auto), reactions.indexOf(reaction)],
            }));
        assert.deepEqual(lossesOutside(['nothing'], release1(name), { ...game, cards, picks }), []);
    }
});

test('everything that release 1.2.0 stored opens whole', async () => {
    const { rows, dataOf } = storedBy('1.2.0');
    const stores = await launchWith(rows);
    const records = createRecords(stores.services.storage);
    // Each launch renews a plan's `hold`.
    const assertWhole = (name, read) => assert.deepEqual(lossesOutside(['hold'], dataOf(name), read), [], name);

    for (const name of [...Object.keys(SAMPLES), 'hidden', 'guest']) assertWhole(name, stores[name].getState());
    for (const record of [memoryRecord('feed_me'), searchesRecord('feed_me')])
        assertWhole(record.name, await records.read(record));

    await stores.history.open();
    const games = stores.history.getState().rows;
    assert.equal(games.length, 3);
    for (const { name, game } of games) assertWhole(name, game);
});

test("a record's migrations run in order, from the version that was stored", async () => {
    const { shape } = gameRecord('game:a:b');
    const migrations = ['a', 'b'].map((letter) => (game) => ({ ...game, id: game.id + letter }));
    const idFrom = async (version) => {
        const records = createRecords(memoryStorage(storedRow('x', { ...detailedGame(), id: '>' }, version)));
        return (await records.read({ name: 'x', shape, migrations })).id;
    };
    assert.deepEqual(await Promise.all([1, 2, 3].map(idFrom)), ['>ab', '>b', '>']);
    await assert.rejects(idFrom(4), /newer version/);
});

test("3,000 games fit Android's 100 MB, and no reply can make one pass its 2 MB row", async () => {
    const bytesOf = (rows) => Buffer.byteLength(Object.values(rows).join(''));
    assert.ok(3000 * bytesOf(storedGame(guestGame())) < 50e6);

    const text = (length) => '字'.repeat(length);
    const longest = { name: text(300), types: Array(64).fill(text(300)), hoursText: Array(32).fill(text(500)) };
    const game = detailedGame();
    const { gameLog, writes, services } = await launchStores();
    gameLog.finish({ ...game, places: game.places.map((place) => ({ ...place, ...longest, maker: text(1e6) })) });
    await writes.settled();

    assert.ok(bytesOf(services.storage.rows) < 2e6);
    const names = entrantsOf(await gameLog.read(recordNameOf(game))).map(({ place }) => place.name);
    assert.deepEqual(names, Array(8).fill(longest.name));
});
