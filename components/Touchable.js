import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../styles/spacing.js';
import isStrayTap from '../utils/isStrayTap.js';

/**
 * Anything that can be pressed: thumb-sized, and visibly so while it is held. Set `guardsSpot` where a press uncovers
 * another control that a double tap must not reach.
 */
export default function Touchable({ style, guardsSpot, onPress, ...rest }) {
    function handlePress(event) {
        const { pageX, pageY } = event?.nativeEvent ?? {};
        if (!isStrayTap({ x: pageX, y: pageY }, guardsSpot)) onPress();
    }

    return (
        <Pressable
            role="button"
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
