import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';
import useServices from './useServices.js';

const TYPING_PAUSE_MS = 180;

/** Suggestions for what is being typed. The last answer stays up while the next one is on its way. */
export default function useTownSearch(text) {
    const { places } = useServices();
    const [answer, setAnswer] = useState(null);
    const query = text.trim();
    const isSearching = query !== '' && answer?.query !== query;

    useEffect(() => {
        if (!isSearching) return undefined;
        let isWanted = true;

        const search = debounce(async () => {
            const found = await places.suggestTowns(query).catch((error) => ({ error }));
            if (isWanted) setAnswer({ query, ...found });
        }, TYPING_PAUSE_MS);
        search();

        return () => {
            isWanted = false;
            search.cancel();
        };
    }, [places, query, isSearching]);

    const { towns = [], hint, error = null } = (query && answer) || {};
    return {
        query,
        isSearching,
        towns,
        hint,
        error: isSearching ? null : error,
        foundNothing: query !== '' && !isSearching && !error && towns.length === 0,
        retry: () => setAnswer(null),
    };
}
