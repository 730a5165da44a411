import { createStore } from 'zustand/vanilla';
import { groupDeckOf } from '../rules/groupDeck.js';
import { logFailure } from '../utils/logger.js';
import keepLinked, { isHostAway } from './groupLink.js';
import { SEAT } from './groupRecords.js';
import { castVote, turnFrom, wasLate } from './groupVoting.js';

const NO_GROUP = {
    seat: null,
    link: 'live',
    lobby: null,
    turn: null,
    lastPick: null,
    outcome: null,
    ending: null,
    typedCode: '',
};

export const isInGroup = ({ seat, link }) => seat !== null && link !== 'unreachable';

const isoTime = (agoMs = 0) => new Date(Date.now() - agoMs).toISOString();

function playedGame(seat, lobby, { places, matchups, scores, ageMs }) {
    return {
        id: seat.gameId,
        mode: 'group',
        startedAt: seat.startedAt ?? seat.takenAt,
        endedAt: isoTime(ageMs),
        sessionCode: seat.code,
        category: lobby.category,
        measuredFrom: lobby.measuredFrom,
        cards: lobby.cards,
        places,
        matchups,
        hosted: seat.isHost,
        scores: scores.map(({ nickname, gutScore, seat: at }) => ({ nickname, gutScore, you: at === lobby.seat })),
    };
}

/**
 * This phone's place in a Group Session. The `seat` is stored, and only the server's word or the player's own Leave
 * lets go of it: with an 'unreachable' `link` it waits for `rejoin` or a relaunch. A group ends with either an `outcome`
 * (the finished game) or an `ending` (why there is none).
 */
export default function createGroupStore({ records, writes }, stores, services) {
    const { gameLog, dealer, entitlement, guest } = stores;
    const { groups, clock, newId } = services;
    const store = createStore(() => NO_GROUP);
    const getSeat = () => store.getState().seat;
    const withReceipt = (table) => ({ ...table, receipt: entitlement.getState().receipt });
    let unlink = null;

    function setSeat(seat, changes) {
        store.setState({ ...changes, seat });
        writes.run(SEAT.name, () => (seat ? records.write(SEAT, seat) : records.remove([SEAT.name])));
    }

    function end(changes) {
        unlink();
        setSeat(null, changes);
    }

    /** Two tries at one code share a seat, so dropping one of them must not unseat the other. */
    function giveUp(admission) {
        if (admission.code === getSeat()?.code) return;
        groups.leave(admission).catch((error) => logFailure('Leaving the group', error));
    }

    function leave() {
        const seat = getSeat();
        if (!seat) return;
        end(NO_GROUP);
        giveUp(seat);
    }

    async function askAgain(seat) {
        const { code, isHost, nickname, table, reopenToken } = seat;
        const reply = await (isHost
            ? groups.reopen(seat, withReceipt({ ...table, reopenToken }))
            : groups.join(seat, nickname));
        const renewed = { ...seat, ...reply, takenAt: isoTime(), reopenedFrom: isHost ? code : null };
        if (getSeat() === seat) setSeat(renewed);
        else giveUp(renewed);
    }

    const handlers = {
        lobby: (lobby) => store.setState({ lobby }),
        matchup(event) {
            if (!getSeat().startedAt) setSeat({ ...getSeat(), startedAt: isoTime(), table: null });
            store.setState(({ turn }) => ({ turn: turnFrom(event, turn, clock.now()) }));
        },
        'vote-count': ({ index, voted, total }) =>
            store.setState((state) =>
                state.turn?.index === index ? { turn: { ...state.turn, voted, total } } : state,
            ),
        result(result) {
            const { seat, lobby, turn } = store.getState();
            const outcome = gameLog.finish(playedGame(seat, lobby, result));
            dealer.noteDealt(outcome.game);
            end({ outcome, turn: turn && { ...turn, mishap: wasLate(turn, result.matchups) ? 'late' : null } });
        },
    };

    function handleLink(link) {
        if (link === store.getState().link) return;
        store.setState(link === 'host-away' ? { link, lobby: null } : { link });
    }

    function connect() {
        unlink?.();
        unlink = keepLinked(services, {
            getSeat,
            askAgain,
            onEvent: (event) => handlers[event.type](event),
            onLink: handleLink,
            onEnd: (ending) => end({ ending }),
        });
    }

    return {
        ...store,
        leave,
        giveUp,

        /** `create` and `join` resolve to an admission, which the caller then takes with `enter` or gives up. */
        async create({ nickname, ...deal }) {
            const table = { nickname, ...groupDeckOf(deal) };
            return { ...(await groups.create(withReceipt(table))), isHost: true, table };
        },

        /** A code that is being held for its host admits the guest to wait for them. */
        async join(code, nickname) {
            const admission = { code, playerId: guest.playerIdFor(code), nickname, isHost: false };
            try {
                return { ...admission, ...(await groups.join(admission, nickname)) };
            } catch (error) {
                if (isHostAway(error)) return admission;
                throw error;
            }
        },

        enter(admission) {
            const earlier = getSeat();
            setSeat({ ...admission, gameId: newId(), takenAt: isoTime() }, NO_GROUP);
            connect();
            guest.noteJoined(admission.code);
            if (earlier) giveUp(earlier);
        },

        /** Tries an unreachable seat again. What the phone last saw of the group is stale by now. */
        rejoin() {
            if (store.getState().link !== 'unreachable') return;
            store.setState({ ...NO_GROUP, seat: getSeat() });
            connect();
        },

        async resume() {
            const seat = await records.read(SEAT).catch(() => null);
            if (!seat) return;
            store.setState({ seat });
            connect();
        },

        /** Hangs up, and keeps the seat for the next launch. */
        suspend: () => unlink?.(),

        start: () => groups.start(getSeat()),

        vote(touch) {
            const seat = getSeat();
            if (seat) castVote(store, (vote) => groups.vote(seat, vote), touch, clock.now());
        },

        /** The server never answered a create or a join. The code that was typed waits in Join. */
        reportUnreachable: (typedCode = '') => store.setState({ ending: { cause: 'unreachable' }, typedCode }),

        acknowledgeEnd: () => store.setState({ outcome: null, ending: null }),
    };
}
