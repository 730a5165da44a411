import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import fc from 'fast-check';
import { enforceDeadline } from '../../rules/soloPlay.js';
import { packGame, unpackGame } from '../../stores/gameFormat.js';
import { finishedGame, playPicks, storedGames, storedRow } from '../support/playedGames.js';
import { billingWith, launchStores, memoryStorage } from '../support/standIns.js';

mock.method(console, 'warn', () => {});

const PROGRESS = {
    usage: { localDate: '2026-01-01', gamesStarted: 1 },
    streak: { current: 4, best: 9, lastPlayedDate: '2026-01-01' },
    bestScore: 95,
};
const refuse = async () => {
    throw new Error('The disk said no.');
};

async function historyOf(storage) {
    const { history } = await launchStores({ storage });
    await history.open();
    return history.getState().rows.map((row) => row.game);
}

function playThrough({ gameLog }) {
    const game = finishedGame(1);
    gameLog.begin({ ...game, state: 'playing', matchups: playPicks([]).matchups, winnerPlaceId: null, gutScore: null });
    gameLog.finish(game);
}

test('any game comes back from storage with its bracket, cards and names', () => {
    const times = fc.array(fc.integer({ min: 200, max: 9000 }), { maxLength: 7 });
    fc.assert(
        fc.property(times, fc.integer({ min: 4, max: 8 }), fc.constantFrom('a', 'b'), (picks, size, side) => {
            const game = finishedGame(1, enforceDeadline(playPicks(picks, { size, side }), 99000));
            const namesOnly = (whole) => ({ ...whole, places: whole.places.map((place) => place.name) });
            assert.deepEqual(namesOnly(unpackGame(JSON.parse(JSON.stringify(packGame(game))))), namesOnly(game));
        }),
        { seed: 4, numRuns: 200 },
    );
});

test('a kill after any write leaves the game counted, and either abandoned or finished with its streak', async () => {
    const storage = memoryStorage();
    const snapshots = [];
    const stores = await launchStores({
        storage: {
            ...storage,
            setItem: (...row) => storage.setItem(...row).then(() => snapshots.push({ ...storage.rows })),
        },
    });
    playThrough(stores);
    await stores.saves.settled();

    const outcomes = [];
    for (const rows of snapshots) {
        const { usage, streak } = (await launchStores({ storage: memoryStorage(rows) })).progress.getState();
        outcomes.push([usage.gamesStarted, (await historyOf(memoryStorage(rows)))[0]?.state, streak.current]);
    }
    assert.deepEqual(outcomes, [
        [1, undefined, 0],
        [1, 'abandoned', 0],
        [1, 'done', 1],
        [1, 'done', 1],
    ]);
});

test('launching and saving a game touch no other game', async (t) => {
    const storage = memoryStorage(storedGames(1));
    const spies = ['getItem', 'setItem', 'getAllKeys'].map((method) => t.mock.method(storage, method));
    const stores = await launchStores({ storage });
    playThrough(stores);
    await stores.saves.settled();

    const touched = new Set(spies.flatMap((spy) => spy.mock.calls.map((call) => call.arguments[0].slice(9, 27))));
    assert.deepEqual([...touched].sort(), ['entitlement', 'game:2026-01-01T01', 'progress', 'seat', 'settings']);
});

for (const damage of ['{"version":1,"da', 'null', '[]', '{"version":1,"data":{"cards":[],"picks":[]}}']) {
    test(`a record that reads ${damage} costs only itself`, async () => {
        const rows = { ...storedGames(3), ...storedRow('progress', PROGRESS), 'whimbout:settings': damage };
        rows[Object.keys(rows)[1]] = damage;
        const { progress, settings } = await launchStores({ storage: memoryStorage(rows) });

        assert.deepEqual(
            (await historyOf(memoryStorage(rows))).map((game) => game?.gutScore),
            [77, undefined, 77],
        );
        assert.deepEqual([progress.getState().bestScore, settings.getState().haptics], [95, true]);
    });
}

test('after a failed read, nothing is written over the record, and changes land on it once it can be read', async () => {
    const storage = memoryStorage(storedRow('progress', PROGRESS));
    const flaky = { ...storage, getItem: refuse };
    const stores = await launchStores({ storage: flaky });
    playThrough(stores);
    await stores.saves.settled();
    assert.deepEqual(JSON.parse(storage.rows['whimbout:progress']).data, PROGRESS);
    assert.ok(stores.saves.getState().failure);

    flaky.getItem = storage.getItem;
    await stores.saves.retry();
    const { usage, streak, bestScore } = JSON.parse(storage.rows['whimbout:progress']).data;
    assert.deepEqual([usage.gamesStarted, streak.best, bestScore, stores.saves.getState().failure], [2, 9, 95, null]);
});

test("a later release's record is left alone", async () => {
    const future = JSON.stringify({ version: 2, data: { unit: 'leagues' } });
    const storage = memoryStorage({ 'whimbout:settings': future });
    const { settings } = await launchStores({ storage });

    assert.equal(await settings.change({ haptics: false }), false);
    assert.equal(storage.rows['whimbout:settings'], future);
});

test('a retry does not bring back a game that was deleted meanwhile', async () => {
    const storage = memoryStorage(storedGames(2));
    const full = { ...storage, setItem: refuse };
    const stores = await launchStores({ storage: full });
    playThrough(stores);
    await stores.history.open();
    await stores.history.clear();

    full.setItem = storage.setItem;
    await stores.saves.retry();
    assert.deepEqual(await historyOf(storage), []);
});

test("deleting all local data cancels the reminder, asks the store again, and spares other libraries' rows", async () => {
    const storage = memoryStorage({ ...storedGames(2), ...storedRow('progress', PROGRESS), other: 'kept' });
    const stores = await launchStores({ storage, billing: billingWith('pro') });
    await stores.services.notifier.scheduleDaily('19:00');
    await stores.eraseAll();
    await new Promise(setImmediate);

    assert.deepEqual(Object.keys(storage.rows), ['other', 'whimbout:entitlement']);
    assert.deepEqual([stores.progress.getState().bestScore, stores.entitlement.getState().tier], [null, 'pro']);
    assert.equal(stores.services.notifier.scheduledAt, null);
});

test('a slow store neither holds up the launch nor undoes a purchase made meanwhile', async () => {
    let answer;
    const billing = { ...billingWith('free'), getEntitlement: () => new Promise((resolve) => (answer = resolve)) };
    const { entitlement } = await launchStores({ billing });
    await entitlement.purchase('whimbout_pro_yearly');
    answer({ tier: 'free' });
    await new Promise(setImmediate);

    assert.equal(entitlement.getState().productId, 'whimbout_pro_yearly');
});
