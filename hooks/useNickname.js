import { useState } from 'react';
import { cleanNickname, nicknameProblem } from '../rules/group.js';
import useStores from './useStores.js';

/** A nickname field that starts from the last one used. `accept` returns it cleaned, or null after showing why not. */
export default function useNickname(fallback = '') {
    const { settings } = useStores();
    const [value, setValue] = useState(settings.getState().nickname || fallback);
    const [error, setError] = useState(null);

    function onChangeText(text) {
        setValue(text);
        setError(null);
    }

    function accept() {
        const problem = nicknameProblem(value);
        setError(problem);
        if (problem) return null;

        const nickname = cleanNickname(value);
        settings.change({ nickname });
        return nickname;
    }

    return { field: { value, error, onChangeText }, accept };
}
