import { useEffect, useState } from 'react';

export default function Delayed({ ms, children }) {
    const [isDue, setDue] = useState(false);

    useEffect(() => {
        const timer = setTimeout(() => setDue(true), ms);
        return () => clearTimeout(timer);
    }, [ms]);

    return isDue ? children : null;
}
