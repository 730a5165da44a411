import { createStore } from 'zustand/vanilla';

const AT_REST = { isLocating: false, problem: null, error: null };

/**
 * Finds where to deal from. An `origin` is `{ point, measuredFrom, isPrecisionBlocked }`, and a `problem` is why the
 * device gave none (services/LocationService.js). A chosen town is kept until the device's position arrives.
 */
export default function createLocator(settings, { location }) {
    const store = createStore(() => ({ ...AT_REST, origin: null }));
    let attempt = null;

    function stop() {
        attempt?.abort();
        store.setState(AT_REST);
    }

    async function follow(reading, signal) {
        const { point, isApproximate, isPrecisionBlocked, problem, error, later } = await reading;
        if (signal.aborted) return;
        if (later) follow(later, signal);
        if (problem) return store.setState({ isLocating: false, problem, error });

        const { manualLocation, locationChosen } = settings.getState();
        if (manualLocation || !locationChosen) settings.chooseDevicePosition();
        const measuredFrom = isApproximate ? 'approximate' : 'player';
        store.setState({ ...AT_REST, origin: { point, measuredFrom, isPrecisionBlocked } });
    }

    function locate(asksFor = 'access') {
        attempt?.abort();
        attempt = new AbortController();
        store.setState({ isLocating: true });
        return follow(location.locate(asksFor, attempt.signal), attempt.signal);
    }

    function settleOn({ lat, lng, isPin }) {
        stop();
        store.setState({ origin: { point: { lat, lng }, measuredFrom: isPin ? 'pin' : 'town' } });
    }

    return {
        ...store,

        /** Asks the device, and resolves at its first answer. A fix that is slow to come is still listened for. */
        locate,

        /** Ends any wait for the device. */
        stop,

        chooseTown(town) {
            settings.chooseTown(town);
            settleOn(town);
        },

        /** Finds the origin anew, in the way that the player last asked for. */
        refresh() {
            const { manualLocation } = settings.getState();
            if (store.getState().isLocating) return;
            if (manualLocation) settleOn(manualLocation);
            else locate();
        },

        /** Reports each origin and each problem. The returned function ends that, and any wait for the device. */
        listen({ onOrigin, onProblem }) {
            const unsubscribe = store.subscribe(({ origin, problem }, before) => {
                if (origin !== before.origin) onOrigin(origin);
                if (problem) onProblem?.();
            });
            return () => {
                unsubscribe();
                stop();
            };
        },

        reset() {
            stop();
            store.setState({ origin: null });
        },
    };
}
