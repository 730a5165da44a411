import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { SESSION_MS } from '../rules/group.js';
import { logFailure } from '../utils/logger.js';
import { castVote, turnFrom } from './groupVoting.js';

const SEAT = {
    name: 'seat',
    shape: v.looseObject({ code: v.string(), playerId: v.string(), gameId: v.string() }),
    migrations: [],
};
const NO_GROUP = {
    seat: null,
    link: 'live',
    lobby: null,
    turn: null,
    lastPick: null,
    outcome: null,
    ending: null,
    lastCode: '',
    lostSeat: null,
};

/**
 * This phone's place in a Group Session. The `seat` is stored, so a relaunch returns to it. A group ends with either
 * an `outcome` (the finished game) or an `ending` (why there is none). After an ending, `lastCode` waits in Join,
 * and a `lostSeat` that the server may still hold can be taken again.
 */
export default function createGroupStore({ records, writes }, { gameLog, dealer, entitlement }, services) {
    const { groups, clock, network, newId } = services;
    const store = createStore(() => NO_GROUP);
    const withReceipt = (table) => ({ ...table, receipt: entitlement.getState().receipt });
    let hangUp = null;

    function keepSeat(seat) {
        store.setState({ seat });
        writes.run(SEAT.name, () => records.write(SEAT, seat));
    }

    function end(result) {
        hangUp?.();
        store.setState(({ seat }) => ({
            seat: null,
            lastCode: result.ending && !seat.isHost ? seat.code : '',
            ...result,
        }));
        writes.run(SEAT.name, () => records.remove([SEAT.name]));
    }

    function giveUp(seat) {
        groups.leave(seat).catch((error) => logFailure('Leaving the group', error));
    }

    function leave() {
        const { seat } = store.getState();
        if (!seat) return;
        giveUp(seat);
        end(NO_GROUP);
    }

    function finish({ places, matchups, scores }) {
        const { seat, lobby } = store.getState();
        const outcome = gameLog.finish({
            id: seat.gameId,
            mode: 'group',
            startedAt: seat.takenAt,
            sessionCode: seat.code,
            category: lobby.category,
            cards: lobby.cards,
            places,
            matchups,
            hosted: seat.isHost,
            scores: scores.map(({ nickname, gutScore, seat: at }) => ({ nickname, gutScore, you: at === lobby.seat })),
        });
        dealer.noteDealt(outcome.game);
        end({ outcome });
    }

    async function reopen(seat) {
        hangUp();
        const table = withReceipt({ ...seat.table, reopenToken: seat.reopenToken });
        const admission = await groups.reopen(seat.code, table).catch((error) => logFailure('Reopening', error));

        if (store.getState().seat !== seat) return admission && giveUp(admission);
        return admission
            ? sit({ ...seat, ...admission, reopenedFrom: seat.code })
            : end({ ending: 'unreachable', lostSeat: seat });
    }

    const handlers = {
        lobby(lobby) {
            const { seat } = store.getState();
            // Only a lobby can be opened again, so the host's copy of the table goes once play begins.
            if (seat.table && lobby.state !== 'lobby') keepSeat({ ...seat, table: null });
            store.setState({ lobby });
        },
        matchup(event) {
            handlers.lobby({ ...store.getState().lobby, state: 'playing' });
            store.setState(({ turn }) => ({ turn: turnFrom(event, turn, clock.now()) }));
        },
        'vote-count': ({ index, voted, total }) =>
            store.setState((state) =>
                state.turn?.index === index ? { turn: { ...state.turn, voted, total } } : state,
            ),
        result: finish,
        closed({ cause }) {
            const { seat } = store.getState();
            if (seat.table && ['host-left', 'not-found'].includes(cause)) reopen(seat);
            else end({ ending: cause });
        },
    };

    async function handleLink(link) {
        if (link !== 'unreachable') return store.setState((state) => (state.link === link ? state : { link }));

        // A host's lobby can be had again however long their phone was offline, so they keep trying.
        const { seat } = store.getState();
        const keepsTrying = seat.table && (await network.isOffline());
        if (store.getState().seat !== seat) return;
        if (keepsTrying) listen(seat);
        else end({ ending: 'unreachable', lostSeat: seat });
    }

    function listen(seat) {
        hangUp = groups.listen(seat, { onEvent: (event) => handlers[event.type]?.(event), onLink: handleLink });
    }

    function sit(admission) {
        const seat = { ...admission, gameId: newId(), takenAt: new Date().toISOString() };
        store.setState({ ...NO_GROUP, seat });
        keepSeat(seat);
        listen(seat);
    }

    return {
        ...store,
        leave,
        giveUp,

        /** `create` and `join` resolve to an admission, which the caller then takes with `enter` or gives up. */
        create: async (table) => ({ ...(await groups.create(withReceipt(table))), isHost: true, table }),

        async join(code, nickname) {
            const { lostSeat } = store.getState();
            if (lostSeat?.code === code) return lostSeat;
            return { ...(await groups.join(code, nickname)), code, isHost: false };
        },

        enter(admission) {
            leave();
            sit(admission);
        },

        async resume() {
            const seat = await records.read(SEAT).catch(() => null);
            if (!seat) return;
            if (Date.now() - Date.parse(seat.takenAt) > SESSION_MS) return end(NO_GROUP);
            store.setState({ seat });
            listen(seat);
        },

        /** Hangs up, and keeps the seat for the next launch. */
        suspend: () => hangUp?.(),

        start: () => groups.start(store.getState().seat),

        vote(touch) {
            const { seat } = store.getState();
            if (seat) castVote(store, (vote) => groups.vote(seat, vote), touch, clock.now());
        },

        /** The server never answered a create or a join. */
        reportUnreachable: (lastCode = '') => store.setState({ ending: 'unreachable', lastCode }),

        acknowledgeEnd: () => store.setState({ outcome: null, ending: null }),
    };
}
