import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '../styles/palette.js';
import { radius, space, TOUCH_SIZE } from '../styles/spacing.js';
import AppText from './AppText.js';
import LiveRegion from './LiveRegion.js';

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
        // Short of the Back button on the narrowest phone.
        maxWidth: '70%',
        right: space.side,
        minHeight: TOUCH_SIZE,
        justifyContent: 'center',
        marginTop: space.gap,
        paddingHorizontal: space.side,
        paddingVertical: space.tight,
        borderRadius: radius.hero,
        backgroundColor: palette.text,
        pointerEvents: 'none',
    },
});
