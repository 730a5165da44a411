import { createStore } from 'zustand/vanilla';
import { currentIndex, winnerId } from '../rules/bracket.js';
import { applyPick, enforceDeadline, startPlay } from '../rules/soloPlay.js';

/** One solo game, from its first pair to its `outcome`. */
export default function createSoloStore(deal, { gameLog, dealer }, { clock, newId }) {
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

    function advance(step) {
        const before = store.getState().play;
        const play = step(before, clock.now());
        if (play === before) return false;

        const outcome = winnerId(play.matchups) === null ? null : gameLog.finish(asGame(play));
        if (outcome) dealer.noteDealt(outcome.game);

        const index = currentIndex(before.matchups);
        store.setState({ play, outcome, lastPick: { index, reaction: play.matchups[index].reaction } });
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
            const play = startPlay(deal.cards, clock.now());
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
