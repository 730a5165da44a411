import { useCallback, useLayoutEffect, useRef, useState } from 'react';

/**
 * A view's size, and the props for that view. The size is null in the first render, which is never seen, so that what
 * fills the view is drawn only once. It is `guess` for as long as the view cannot be measured.
 */
export default function useSize(guess) {
    const ref = useRef(null);
    const [size, setSize] = useState(null);
    const onLayout = useCallback(({ nativeEvent }) => {
        const { width, height } = nativeEvent.layout;
        setSize((last) => (last?.width === width && last.height === height ? last : { width, height }));
    }, []);

    // `onLayout` alone would come a frame late.
    useLayoutEffect(() => {
        const { offsetWidth, offsetHeight } = ref.current;
        setSize(offsetWidth > 0 ? { width: offsetWidth, height: offsetHeight } : guess);
    }, [guess]);

    return [size, { ref, onLayout }];
}
