import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { palette } from '../styles/palette.js';
import { space } from '../styles/spacing.js';
import AppText from './AppText.js';
import Disc from './Disc.js';
import LiveRegion from './LiveRegion.js';

/** A loading, empty or failed state that fills the room it is given. */
export default function StateView({ icon, emoji, hue, title, text, busy = false, children }) {
    return (
        <View style={styles.state}>
            <Disc icon={icon} emoji={emoji} hue={hue} size={88} />
            <LiveRegion text={title} style={styles.words}>
                <AppText variant="title" centred>
                    {title}
                </AppText>
                {text && <AppText centred>{text}</AppText>}
            </LiveRegion>
            {busy && <ActivityIndicator aria-label={title} color={palette.accentText} />}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    state: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.inset,
        paddingVertical: space.inset,
    },
    words: { gap: space.tight, maxWidth: '100%' },
});
