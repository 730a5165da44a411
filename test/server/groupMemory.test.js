import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { startBackend } from '../support/backend.js';
import { comeAndGo } from '../support/backendClient.js';
import { receiptOf } from '../support/groupDeck.js';
import { pickTogether, setTable } from '../support/groupTable.js';

// Compiled code comes and goes too, by up to this much.
const NOISE_BYTES = 1024 * 1024;

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

async function heapBytes() {
    // The test runner lets go of what it tracks only after a collection, so it takes two.
    for (let pass = 0; pass < 2; pass += 1) {
        await setImmediate();
        collectGarbage();
    }
    return process.memoryUsage().heapUsed;
}

async function assertHeapReturns(runGroups, { warmUp, count }) {
    await runGroups(warmUp);
    const before = await heapBytes();
    await runGroups(count);
    const grown = (await heapBytes()) - before;
    assert.ok(grown < NOISE_BYTES, `The heap grew by ${grown} bytes.`);
}

test('10,000 groups that end in every way leave no memory or timer behind', async (t) => {
    const { clock, openLobby } = setTable(t);
    const endings = [
        () => {},
        ({ host }) => host.leave(),
        ({ host }) => host.disconnect(),
        ({ host }) => host.start(),
        ({ host, players }) => host.start() && pickTogether(players, 'aId', 3),
    ];

    async function runGroups(count) {
        for (let number = 1; number <= count; number += 1) {
            endings[number % endings.length](await openLobby(2, { receipt: receiptOf(number), size: 4 }));
            if (number % 50 === 0) clock.tick('30:00');
        }
    }
    await assertHeapReturns(runGroups, { warmUp: 500, count: 10_000 });
    assert.equal(clock.countTimers(), 0);
});

test('real sockets leave nothing behind either', async (t) => {
    const api = await startBackend(t, { RATE_LIMIT_PER_MINUTE: 10_000 });
    async function runGroups(count) {
        for (let number = 0; number < count; number += 1) await comeAndGo(api, number);
    }
    await assertHeapReturns(runGroups, { warmUp: 500, count: 500 });
});
