import { createStore } from 'zustand/vanilla';
import { currentIndex, winnerId } from '../rules/bracket.js';
import { judgePick } from '../rules/reactions.js';
import { applyPick, enforceDeadline, startClock, startPlay } from '../rules/soloPlay.js';

/** One solo game, from its first pair to its `outcome`. */
export default function createSoloStore({ position, ...deal }, { gameLog, dealer }, { clock, newId }) {
    const store = createStore(() => ({ play: startPlay(deal.cards, clock.now()), lastPick: null, outcome: null }));
    const facts = {
        ...deal,
        id: newId(),
        mode: 'solo',
        state: 'playing',
        startedAt: new Date().toISOString(),
        endedAt: null,
        winnerPlaceId: null,
        gutScore: null,
        sessionCode: null,
    };
    const asGame = ({ matchups }) => ({ ...facts, matchups });
    let timer;

    function finish(play) {
        const overdueMs = Math.max(0, clock.now() - play.deadline);
        const endedAt = new Date(Date.now() - overdueMs).toISOString();
        const outcome = gameLog.finish({ ...asGame(play), endedAt, position });
        dealer.noteDealt(outcome.game);
        return outcome;
    }

    function advance(step) {
        const before = store.getState().play;
        const play = step(before, clock.now());
        if (play === before) return false;

        const index = currentIndex(before.matchups);
        store.setState({
            play,
            lastPick: judgePick(play.matchups, index, play.matchups[index].decisionMs),
            outcome: winnerId(play.matchups) === null ? null : finish(play),
        });
        return true;
    }

    function watchDeadline() {
        clearTimeout(timer);
        advance(enforceDeadline);
        const { play, outcome } = store.getState();
        if (!outcome) timer = setTimeout(watchDeadline, Math.ceil(play.deadline - clock.now()));
    }

    return {
        ...store,

        pick: (touch) => advance((play, now) => applyPick(play, touch, now)),

        /** Starts the clock and counts the game. The returned function abandons it if it has not finished. */
        run() {
            const play = startClock(store.getState().play, clock.now());
            store.setState({ play });
            gameLog.begin(asGame(play));
            dealer.noteDealt(facts);
            watchDeadline();
            // Android pauses timers in the background.
            const stopListening = clock.onResume(watchDeadline);

            return () => {
                clearTimeout(timer);
                stopListening();
                if (!store.getState().outcome) gameLog.abandon(asGame(store.getState().play));
            };
        },
    };
}
