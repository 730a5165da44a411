import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../styles/spacing.js';

/** Anything that can be pressed: thumb-sized, and visibly so while it is held. */
export default function Touchable({ style, ...rest }) {
    return (
        <Pressable role="button" style={({ pressed }) => [styles.target, style, pressed && styles.pressed]} {...rest} />
    );
}

const styles = StyleSheet.create({
    target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
    pressed: { opacity: 0.7 },
});
