import { CODE_ALPHABET } from '../../rules/group.js';
import { Refusal } from '../refusal.js';
import { createReopenTokens, randomCode } from './codes.js';
import { checkedDeck } from './deck.js';
import { closedEvent } from './events.js';
import { Group } from './group.js';
import { createPlayer } from './player.js';

const OPEN_GROUPS_PER_SUBSCRIBER = 5;
const RESULTS_PER_SUBSCRIBER = 20;

/**
 * Every Group Session of one process, with no knowledge of HTTP or sockets. Each call takes a clean code and the
 * body of the route of the same name, and throws a Refusal when the answer is no.
 */
export function createAuthority({ verifyReceipt, firstCharacters = CODE_ALPHABET }) {
    const groups = new Map();
    const groupsBySubscriber = new Map();
    const reopenTokens = createReopenTokens();

    const hostedBy = (subscriber) => groupsBySubscriber.get(subscriber) ?? [];

    /** Finished games never stand in a host's way: past their own limit, the oldest result makes room. */
    function makeRoomFor(subscriber) {
        const finished = hostedBy(subscriber).filter((group) => group.state === 'done');
        if (hostedBy(subscriber).length - finished.length >= OPEN_GROUPS_PER_SUBSCRIBER) {
            const sentence = `You already host ${OPEN_GROUPS_PER_SUBSCRIBER} open sessions. Finish or leave one first.`;
            throw new Refusal('too-many', sentence);
        }
        if (finished.length >= RESULTS_PER_SUBSCRIBER) finished[0].close('expired');
    }

    function forget(code, subscriber) {
        groups.delete(code);
        const rest = hostedBy(subscriber).filter((group) => group.code !== code);
        if (rest.length > 0) groupsBySubscriber.set(subscriber, rest);
        else groupsBySubscriber.delete(subscriber);
    }

    async function open(body, wantedCode) {
        const subscriber = await verifyReceipt(body.receipt);
        const deck = checkedDeck(body);
        const host = createPlayer(body.nickname, []);
        makeRoomFor(subscriber);

        let code = wantedCode;
        while (!code || groups.has(code)) code = randomCode(firstCharacters);
        const group = new Group({ code, deck, host, onClosed: () => forget(code, subscriber) });
        groups.set(code, group);
        groupsBySubscriber.set(subscriber, [...hostedBy(subscriber), group]);
        return { code, playerId: host.id, reopenToken: reopenTokens.issue(code) };
    }

    function findGroup(code) {
        if (!groups.has(code)) throw new Refusal('not-found', 'Code not found');
        return groups.get(code);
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
        join: (code, { nickname }) => ({ playerId: findGroup(code).join(nickname).id }),
        start: asPlayer((group, player) => group.start(player)),
        vote: asPlayer((group, player, vote) => group.vote(player, vote)),
        leave: asPlayer((group, player) => group.leave(player)),

        isOpen: (code) => groups.has(code),
        isSeated: (code, playerId) => Boolean(groups.get(code)?.findPlayer(playerId)),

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

        shutdown: () => groups.forEach((group) => group.close('shutdown')),
    };
}
