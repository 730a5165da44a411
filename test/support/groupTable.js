import FakeTimers from '@sinonjs/fake-timers';
import { verifyDevReceipt } from '../../dev/devReceipt.js';
import { createAuthority } from '../../server/groups/authority.js';
import { hostingBody } from './groupDeck.js';

/** One player's side of the authority: their calls, and every event that reached them. */
function seatPlayer(authority, code, playerId) {
    const events = [];
    const player = {
        playerId,
        events,
        isLinked: false,
        last: (type) => events.findLast((event) => event.type === type),
        connect() {
            const link = {
                send: (event) => events.push(structuredClone(event)),
                close: () => (player.isLinked = false),
            };
            player.disconnect = authority.connect(code, playerId, link).disconnect;
            player.isLinked = authority.isSeated(code, playerId);
            return player;
        },
        disconnect() {},
        start: () => authority.start(code, { playerId }),
        leave: () => authority.leave(code, { playerId }),
        vote: (cardId, extra) => authority.vote(code, { playerId, cardId, ...extra }),
        pick: (side, extra) => player.vote(player.last('matchup')[side], extra),
    };
    return player;
}

/** An authority on a fake clock, which lasts as long as the test `t`. */
export function setTable(t, options) {
    const clock = FakeTimers.install({ toFake: ['setTimeout', 'clearTimeout', 'performance'] });
    t.after(() => clock.uninstall());
    const authority = createAuthority({ verifyReceipt: verifyDevReceipt, ...options });

    async function openLobby(playerCount, overrides) {
        const { code, playerId, reopenToken } = await authority.create(hostingBody(overrides));
        const join = (nickname, ownId) =>
            seatPlayer(authority, code, authority.join(code, { nickname, playerId: ownId }).playerId);
        const host = seatPlayer(authority, code, playerId).connect();
        const guests = Array.from({ length: playerCount - 1 }, (_, at) => join(`Guest ${at + 1}`).connect());
        return { code, reopenToken, join, host, guests, players: [host, ...guests] };
    }

    async function startGame(playerCount, overrides) {
        const lobby = await openLobby(playerCount, overrides);
        lobby.host.start();
        return lobby;
    }

    return { clock, authority, openLobby, startGame };
}

export function pickTogether(players, side, times = 1) {
    for (let round = 0; round < times; round += 1) players.forEach((player) => player.pick(side));
}
