import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import fc from 'fast-check';
import { enforceDeadline } from '../../rules/soloPlay.js';
import { finishedGame, playPicks, storedGame, storedGames, storedRow } from '../support/playedGames.js';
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

test('any game comes back from storage with its bracket and all its places, and without the position', async () => {
    const times = fc.array(fc.integer({ min: 200, max: 9000 }), { maxLength: 7 });
    await fc.assert(
        fc.asyncProperty(
            times,
            fc.integer({ min: 4, max: 8 }),
            fc.constantFrom('a', 'b'),
            async (picks, size, side) => {
                const game = finishedGame(1, enforceDeadline(playPicks(picks, { size, side }), 99000));
                const { gameLog, writes, services } = await launchStores();
                gameLog.finish({ ...game, position: { lat: 12.345678, lng: 0 } });
                await writes.settled();

                assert.deepEqual(await historyOf(services.storage), [game]);
                assert.doesNotMatch(JSON.stringify(services.storage.rows), /12\.345678/);
            },
        ),
        { seed: 4, numRuns: 100 },
    );
});

/** A launch whose storage takes every write but that of a finished game, for as long as `isRefusing`. */
async function launchLosingLastWrite() {
    const storage = memoryStorage();
    const fault = { isRefusing: true };
    const isRefused = (key, text) => fault.isRefusing && key.includes('game:') && text.includes('"done"');
    const setItem = (...row) => (isRefused(...row) ? refuse() : storage.setItem(...row));
    const stores = await launchStores({ storage: { ...storage, setItem } });
    playThrough(stores);
    await stores.writes.settled();
    return { stores, storage, fault };
}

const heldIn = ({ rows }) => JSON.parse(rows['whimbout:unsaved']).data.games;
const statesIn = ({ rows }) =>
    Object.keys(rows).flatMap((key) => (key.includes('game:') ? JSON.parse(rows[key]).data.state : []));

test('a finished game whose last write failed is in History, and is saved with the next write that works', async () => {
    const { stores, storage, fault } = await launchLosingLastWrite();
    await stores.history.open();
    assert.equal(stores.history.getState().rows[0].game.state, 'done');
    assert.deepEqual(statesIn(storage), ['playing']);

    fault.isRefusing = false;
    stores.gameLog.markRevealed();
    await stores.writes.settled();
    assert.deepEqual(statesIn(storage), ['done']);
    assert.deepEqual([stores.writes.getState().failure, heldIn(storage)], [null, []]);
});

test('a finished game whose last write failed is saved at the next launch', async () => {
    const { storage } = await launchLosingLastWrite();
    await launchStores({ storage });

    assert.deepEqual(statesIn(storage), ['done']);
    assert.deepEqual(heldIn(storage), []);
});

test('a winner waits through a relaunch, until it is scratched off or its game is deleted', async () => {
    const stores = await launchStores();
    playThrough(stores);
    await stores.writes.settled();
    const relaunch = () => launchStores({ storage: memoryStorage({ ...stores.services.storage.rows }) });

    const { gameLog } = await relaunch();
    assert.deepEqual(await gameLog.waitingOutcome(), { game: finishedGame(1), isNewBest: true, position: null });
    gameLog.markRevealed();
    assert.equal(await gameLog.waitingOutcome(), null);

    const { history, progress } = await relaunch();
    await history.open();
    await history.clear();
    assert.equal(progress.getState().unrevealedGame, null);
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
    await stores.writes.settled();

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
    await stores.writes.settled();

    const touched = new Set(spies.flatMap((spy) => spy.mock.calls.map((call) => call.arguments[0] ?? 'every game')));
    assert.deepEqual(
        [...touched].filter((key) => key.includes('game')),
        Object.keys(storedGame(finishedGame(1))),
    );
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
    await stores.writes.settled();
    assert.deepEqual(JSON.parse(storage.rows['whimbout:progress']).data, PROGRESS);
    assert.ok(stores.writes.getState().failure);

    flaky.getItem = storage.getItem;
    await stores.writes.retry();
    const { usage, streak, bestScore } = JSON.parse(storage.rows['whimbout:progress']).data;
    assert.deepEqual([usage.gamesStarted, streak.best, bestScore, stores.writes.getState().failure], [2, 9, 95, null]);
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
    await stores.writes.retry();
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
