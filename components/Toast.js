import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '../styles/palette.js';
import { radius, space } from '../styles/spacing.js';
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
        left: space.inset,
        right: space.inset,
        marginTop: space.tight,
        padding: 18,
        borderRadius: radius.button,
        backgroundColor: palette.text,
        pointerEvents: 'none',
    },
});
