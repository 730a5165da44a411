import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hostingBody } from '../support/groupDeck.js';
import { setTable } from '../support/groupTable.js';

const HOST_AWAY = { kind: 'locked', message: /host is away/ };
const NOT_FOUND = { message: 'Code not found' };

test('a host who spent a minute texting the code gets it back, so the invite still works', async (t) => {
    const { authority, clock, openLobby } = setTable(t);
    const { code, reopenToken, host, join } = await openLobby(2);
    host.disconnect();
    clock.tick(60_000);
    assert.throws(() => join('Early'), HOST_AWAY);

    assert.equal((await authority.reopen(code, hostingBody({ reopenToken }))).code, code);
    const { cards, players } = join('Sam').connect().last('lobby');
    assert.deepEqual([cards, players.map(({ nickname }) => nickname)], [hostingBody().cards, ['Host', 'Sam']]);
});

for (const [leavesAt, heldFor] of [
    ['00:00', '05:00'],
    ['28:00', '01:40'],
]) {
    test(`a lobby whose host goes missing at ${leavesAt} holds its code, and no seat, for ${heldFor}`, async (t) => {
        const { clock, openLobby } = setTable(t);
        const { host, guests, join } = await openLobby(2);
        clock.tick(leavesAt);
        host.disconnect();
        clock.tick(19_999);
        clock.tick(heldFor);
        assert.throws(() => join('Sam'), HOST_AWAY);
        assert.equal(guests[0].connect().last('closed').cause, 'not-found');

        clock.tick(1);
        assert.throws(() => join('Sam'), NOT_FOUND);
        assert.equal(clock.countTimers(), 0);
    });
}

test('no code is held for a host who left on purpose, or in mid-game', async (t) => {
    const { clock, openLobby, startGame } = setTable(t);
    const [lobby, game] = [await openLobby(2), await startGame(2)];
    lobby.host.leave();
    game.host.disconnect();
    clock.tick(20_000);
    for (const { join } of [lobby, game]) assert.throws(() => join('Sam'), NOT_FOUND);
});

test('reopening twice under one player id opens one lobby', async (t) => {
    const { authority, clock, openLobby } = setTable(t);
    const { code, reopenToken, host } = await openLobby(1);
    host.disconnect();
    clock.tick(20_000);
    const admission = { code, playerId: host.playerId, reopenToken };
    const reopen = () => authority.reopen(code, hostingBody(admission));
    assert.deepEqual(await Promise.all([reopen(), reopen()]), [admission, admission]);
});

test('reopening gives a fresh code when the code is taken or the token is wrong, and needs a receipt', async (t) => {
    const { authority, openLobby } = setTable(t);
    const [{ code, reopenToken, host }, other] = [await openLobby(1), await openLobby(1)];
    const reopen = (overrides) => authority.reopen(code, hostingBody({ reopenToken, ...overrides }));
    assert.notEqual((await reopen()).code, code);
    assert.equal(host.isLinked, true);

    host.leave();
    for (const wrong of ['', 'é'.repeat(43), other.reopenToken]) {
        assert.notEqual((await reopen({ reopenToken: wrong })).code, code);
    }
    await assert.rejects(reopen({ receipt: 'none' }), { kind: 'forbidden' });
});
