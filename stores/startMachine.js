// Everything between asking for a game and its first pair. The steps run down the left, and can halt at those beside them.
//
//   gate               locked, paywall, thanks (a plan was just bought), setup (a host has yet to give a nickname)
//   locating           location, approximate (too rough a position for Walkable)
//   searching          shortfall, failed
//   ad, lesson, play
//
// A host's last steps are instead:
//
//   opening, lobby     refused, unreachable
import { createStore } from 'zustand/vanilla';
import { startGate, tierAt } from '../rules/access.js';
import { mustHavesIn } from '../rules/mustHaves.js';
import { phoneTime, within } from '../utils/time.js';

// Places close, so a deck that was left waiting is dealt again.
const DECK_KEEPS_MS = 10 * 60 * 1000;
const COVERAGE_WAIT_MS = 2000;

/** A `request` is `{ category }` for a solo game. A host's has `hosting`, and setup settles its category and `nickname`. */
export default function createStartMachine(firstRequest, stores, { places, AdSlot }) {
    const { settings, progress, entitlement, hidden, locator, dealer, group, acceptedShortfalls } = stores;
    const store = createStore(() => ({ step: 'gate', request: firstRequest }));
    const isAt = (...steps) => steps.includes(store.getState().step);
    const isPro = () => tierAt(entitlement.getState(), phoneTime()) === 'pro';
    const seen = new Set();

    function enter(step, details) {
        seen.add(step);
        if (!isAt('stopped')) store.setState({ step, ...details });
    }

    /** Time passes at every step, so each move towards a game asks again. A closed gate becomes the step. */
    function passesGate() {
        const player = { entitlement: entitlement.getState(), usage: progress.getState().usage, now: phoneTime() };
        const verdict = startGate(store.getState().request, player);
        if (verdict !== 'open') enter(verdict);
        return verdict === 'open' && !isAt('stopped');
    }

    function begin(changes) {
        store.setState(({ request }) => ({ request: { ...request, ...changes } }));
        if (!passesGate()) return;
        const { hosting, nickname } = store.getState().request;
        if (hosting && !nickname) return enter('setup');
        if (!settings.getState().locationChosen) return enter('location');
        enter('locating');
        locator.refresh();
    }

    async function search(origin) {
        if (!isAt('locating', 'location', 'approximate', 'shortfall') || !passesGate()) return;
        const { category } = store.getState().request;
        const { point, measuredFrom } = origin;
        const mustHaves = mustHavesIn(category, settings.getState().mustHaves);
        if (measuredFrom === 'approximate' && mustHaves.includes('walkable')) return enter('approximate');

        enter('searching', { measuredFrom, radius: null });
        const onRadius = (radius) => store.setState({ radius });
        try {
            const wanted = { origin: point, category, mustHaves, hiddenIds: hidden.ids(), onRadius };
            const { shortfall, ...deck } = await dealer.deal(wanted);
            const position = measuredFrom === 'player' ? point : null;
            store.setState({ deal: { ...deck, measuredFrom, position }, dealtAt: Date.now() });

            if (!shortfall || acceptedShortfalls.has(shortfall.cause)) advance();
            else explain(shortfall, places.coverage(point, category, settings.getState().mustHaves));
        } catch (error) {
            enter('failed', { error });
        }
    }

    /** What else can be played is worth a short wait. On a weak signal it follows the explanation. */
    async function explain(shortfall, coverageRequest) {
        const answer = coverageRequest.catch(() => null);
        enter('shortfall', { shortfall, coverage: await within(COVERAGE_WAIT_MS, answer) });
        const coverage = await answer;
        if (store.getState().shortfall === shortfall) store.setState({ coverage });
    }

    function advance() {
        const { request, dealtAt } = store.getState();
        if (!passesGate()) return;
        if (Date.now() - dealtAt > DECK_KEEPS_MS) begin();
        else if (request.hosting) openGroup();
        else if (AdSlot && !isPro() && !seen.has('ad')) enter('ad');
        else if (progress.getState().usage.localDate === null && !seen.has('lesson')) enter('lesson');
        else enter('play');
    }

    async function openGroup() {
        const { request, deal } = store.getState();
        enter('opening');
        try {
            const admission = await group.create({ ...deal, nickname: request.nickname });
            if (isAt('stopped')) return group.giveUp(admission);
            group.enter(admission);
            enter('lobby');
        } catch (error) {
            if (!error.status && !isAt('stopped')) group.reportUnreachable();
            enter(error.status ? 'refused' : 'unreachable', { error });
        }
    }

    /** An event counts only in the steps that offer it, so a double tap or an ad's late callback does nothing. */
    function during(steps, handle) {
        return (...details) => isAt(...steps) && handle(...details);
    }

    return {
        ...store,

        /** Starts, and returns the function that stops it. */
        run() {
            const listeners = [
                locator.listen({ onOrigin: search, onProblem: during(['locating'], () => enter('location')) }),
                entitlement.subscribe(during(['paywall'], () => isPro() && enter('thanks'))),
            ];
            begin();

            return () => {
                enter('stopped');
                listeners.forEach((stopListening) => stopListening());
            };
        },

        /** Goes back to the gate, with any `changes` to the request. */
        restart: during(['locked', 'paywall', 'thanks', 'setup', 'shortfall', 'failed', 'refused'], begin),

        changeLocation: during(['shortfall'], () => enter('location')),
        chooseTown: during(['shortfall'], locator.chooseTown),

        dropMustHave: during(['shortfall', 'approximate'], (id) => {
            settings.setMustHave(id, false);
            begin();
        }),

        playAnyway: during(['shortfall'], () => {
            if (store.getState().shortfall.cause !== 'shut') return;
            acceptedShortfalls.add('shut');
            advance();
        }),

        finishAd: during(['ad'], advance),
        finishLesson: during(['lesson'], advance),
    };
}
