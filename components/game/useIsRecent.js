import { useEffect, useState } from 'react';

/** True for `ms` after `value` changes, and after mounting. */
export default function useIsRecent(value, ms) {
    const [expired, setExpired] = useState();

    useEffect(() => {
        const timer = setTimeout(() => setExpired(value), ms);
        return () => clearTimeout(timer);
    }, [value, ms]);

    return value !== expired;
}
