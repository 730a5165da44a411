import { useEffect, useState } from 'react';
import { MIN_DECK_SIZE } from '../rules/bracket.js';
import { blurPoint } from '../rules/geo.js';
import useServices from './useServices.js';
import useStores from './useStores.js';

const NOTHING_TO_OFFER = { covered: true, playable: [], towns: [] };

function findOrigin({ manualLocation, locationChosen }, location) {
    if (manualLocation) return { point: manualLocation };
    return locationChosen ? location.locate() : { problem: 'unasked' };
}

async function dealFor({ category, hosting, point }, { settings, dealer }, { location, places }, onRadius) {
    const { point: origin, problem } = point ? { point } : await findOrigin(settings.getState(), location);
    if (problem) return { step: 'lost', problem };

    // A host's cards leave the phone, and eight exact distances would pinpoint it.
    const deal = await dealer.deal({ origin: hosting ? blurPoint(origin) : origin, category, onRadius });
    if (deal.cards.length >= MIN_DECK_SIZE) return { step: 'dealt', deal, dealtAt: Date.now() };

    return { step: 'short', coverage: await places.coverage(origin, category).catch(() => NOTHING_TO_OFFER) };
}

/** Finds the player and deals. `step` passes 'locating' and 'searching' to 'dealt', 'short', 'lost' or 'failed'. */
export default function useDeal(wish, point) {
    const stores = useStores();
    const services = useServices();
    const [state, setState] = useState({ step: 'locating' });

    useEffect(() => {
        dealFor({ ...wish, point }, stores, services, (radius) => setState({ step: 'searching', radius }))
            .catch((error) => ({ step: 'failed', error }))
            .then(setState);
    }, [wish, point, stores, services]);

    return state;
}
