import { useCallback, useLayoutEffect, useRef, useState } from 'react';

/** A view's size, which is `guess` until it is measured, and the props for that view. */
export default function useSize(guess) {
    const ref = useRef(null);
    const [size, setSize] = useState(guess);
    const onLayout = useCallback(({ nativeEvent }) => setSize(nativeEvent.layout), []);

    // `onLayout` alone would come a frame late.
    useLayoutEffect(() => {
        const { offsetWidth, offsetHeight } = ref.current;
        if (offsetWidth > 0) setSize({ width: offsetWidth, height: offsetHeight });
    }, []);

    return [size, { ref, onLayout }];
}
