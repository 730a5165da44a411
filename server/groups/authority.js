import { CODE_ALPHABET } from '../../rules/group.js';
import { Refusal } from '../refusal.js';
import { createReopenTokens, randomCode } from './codes.js';
import { checkedDeck } from './deck.js';
import { closedEvent } from './events.js';
import { Group } from './group.js';
import { createPlayer } from './player.js';
import { Timers } from './timers.js';

const OPEN_GROUPS_PER_SUBSCRIBER = 5;
const RESULTS_PER_SUBSCRIBER = 60;

/**
 * Every Group Session of one process, with no knowledge of HTTP or sockets. Each call takes a clean code and the
 * body of the route of the same name, and throws a Refusal when the answer is no.
 */
export function createAuthority({ verifyReceipt, firstCharacters = CODE_ALPHABET }) {
    const groups = new Map();
    const groupsBySubscriber = new Map();
    // The codes of lobbies that closed while their host was away. Each is held for as long as its timer runs.
    const heldCodes = new Timers();
    const reopenTokens = createReopenTokens();

    const hostedBy = (subscriber) => groupsBySubscriber.get(subscriber) ?? [];
    const isInUse = (code) => groups.has(code) || heldCodes.has(code);

    /** Finished games never stand in a host's way: past their own limit, the oldest result makes room. */
    function makeRoomFor(subscriber) {
        const finished = hostedBy(subscriber).filter((group) => group.state === 'done');
        if (hostedBy(subscriber).length - finished.length >= OPEN_GROUPS_PER_SUBSCRIBER) {
            const sentence = `You already host ${OPEN_GROUPS_PER_SUBSCRIBER} open sessions. Finish or leave one first.`;
            throw new Refusal('too-many', sentence);
        }
        if (finished.length >= RESULTS_PER_SUBSCRIBER) finished[0].close('expired');
    }

    function forget(code, subscriber, holdMs) {
        groups.delete(code);
        if (holdMs > 0) heldCodes.set(code, holdMs);
        const rest = hostedBy(subscriber).filter((group) => group.code !== code);
        if (rest.length > 0) groupsBySubscriber.set(subscriber, rest);
        else groupsBySubscriber.delete(subscriber);
    }

    function freshCode() {
        const code = randomCode(firstCharacters);
        return isInUse(code) ? freshCode() : code;
    }

    const admission = (code, playerId) => ({ code, playerId, reopenToken: reopenTokens.issue(code) });
    const isSeated = (code, playerId) => Boolean(groups.get(code)?.findPlayer(playerId));

    async function open(body, ownCode) {
        const subscriber = await verifyReceipt(body.receipt);
        // A host who never got the answer asks again, and must not be moved off the code that friends are waiting at.
        if (isSeated(ownCode, body.playerId)) return admission(ownCode, body.playerId);

        const deck = checkedDeck(body);
        const host = createPlayer(body, []);
        makeRoomFor(subscriber);

        const code = ownCode && !groups.has(ownCode) ? ownCode : freshCode();
        const group = new Group({ code, deck, host, onClosed: (holdMs) => forget(code, subscriber, holdMs) });
        heldCodes.clear(code);
        groups.set(code, group);
        groupsBySubscriber.set(subscriber, [...hostedBy(subscriber), group]);
        return admission(code, host.id);
    }

    function findGroup(code) {
        if (!groups.has(code)) throw new Refusal('not-found', 'Code not found');
        return groups.get(code);
    }

    function join(code, body) {
        if (heldCodes.has(code)) throw new Refusal('locked', 'The host is away. Try again in a moment.');
        return { playerId: findGroup(code).join(body).id };
    }

    const asPlayer = (act) => (code, body) => {
        const group = findGroup(code);
        const player = group.findPlayer(body.playerId);
        if (!player) throw new Refusal('forbidden', 'You are not in this session.');
        act(group, player, body);
        return {};
    };

    return {
        create: (body) => open(body, null),
        reopen: (code, body) => open(body, reopenTokens.isRight(code, body.reopenToken) ? code : null),
        join,
        start: asPlayer((group, player) => group.start(player)),
        vote: asPlayer((group, player, vote) => group.vote(player, vote)),
        leave: asPlayer((group, player) => group.leave(player)),

        isInUse,
        isSeated,

        /**
         * Sends a player's events to `link`, `{ send(event), close() }`, which must not call back in before it returns.
         * The transport calls `disconnect` when the link is lost, with how long it had already been silent.
         */
        connect(code, playerId, link) {
            const group = groups.get(code);
            const player = group?.findPlayer(playerId);
            if (!player) {
                link.send(closedEvent('not-found'));
                link.close();
                return { isHost: false, disconnect() {} };
            }
            group.connect(player, link);
            return { isHost: player.host, disconnect: (silentMs = 0) => group.disconnect(player, link, silentMs) };
        },

        shutdown() {
            groups.forEach((group) => group.close('shutdown'));
            heldCodes.clearAll();
        },
    };
}
