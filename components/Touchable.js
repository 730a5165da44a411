import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../styles/spacing.js';
import acceptTap from '../utils/acceptTap.js';

/** Anything that can be pressed: thumb-sized, visibly so while it is held, and deaf to a double tap's second half. */
export default function Touchable({ style, onPress, ...rest }) {
    const downAt = useRef(0);

    function handlePressIn() {
        downAt.current = performance.now();
    }

    function handlePress(event) {
        const { pageX, pageY } = event?.nativeEvent ?? {};
        if (acceptTap({ x: pageX, y: pageY, heldMs: performance.now() - downAt.current })) onPress();
    }

    return (
        <Pressable
            role="button"
            onPressIn={handlePressIn}
            onPress={handlePress}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
    pressed: { opacity: 0.7 },
});
