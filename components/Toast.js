import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '../styles/palette.js';
import { radius, space, TOUCH_SIZE } from '../styles/spacing.js';
import AppText from './AppText.js';
import LiveRegion from './LiveRegion.js';

const CLEAR_OF_BACK = space.side + TOUCH_SIZE + space.tight;

export default function Toast({ text }) {
    const { top } = useSafeAreaInsets();

    return (
        <LiveRegion role="alert" text={text} style={[styles.toast, { top }]}>
            <AppText variant="strong" color={palette.ink} centred>
                {text}
            </AppText>
        </LiveRegion>
    );
}

const styles = StyleSheet.create({
    toast: {
        position: 'absolute',
        left: CLEAR_OF_BACK,
        right: space.inset,
        minHeight: TOUCH_SIZE + space.tight,
        justifyContent: 'center',
        marginTop: space.tight,
        padding: space.tight,
        borderRadius: radius.button,
        backgroundColor: palette.text,
        pointerEvents: 'none',
    },
});
