import { useState } from 'react';
import { cleanNickname, nicknameProblem } from '../rules/group.js';
import useStores from './useStores.js';

const HOST_DEFAULT = 'Host';

/** A nickname field that starts from the last one used. `accept` returns it cleaned, or null after showing why not. */
export default function useNickname({ isHost = false } = {}) {
    const { settings } = useStores();
    const [value, setValue] = useState(() => {
        const last = settings.getState().nickname || HOST_DEFAULT;
        return isHost || last !== HOST_DEFAULT ? last : '';
    });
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
