import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { palette } from '../styles/palette.js';
import { space } from '../styles/spacing.js';
import useRoom from '../styles/useRoom.js';
import AppText from './AppText.js';
import Disc from './Disc.js';
import LiveRegion from './LiveRegion.js';

/** A loading, empty or failed state that fills the room it is given. */
export default function StateView({ icon, emoji, hue, title, text, busy = false, children }) {
    const { isCompact } = useRoom();

    return (
        <View style={[styles.state, isCompact && styles.compact]}>
            <Disc icon={icon} emoji={emoji} hue={hue} size={isCompact ? 64 : 88} />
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
    compact: { gap: space.tight, paddingVertical: space.hair },
    words: { gap: space.tight, maxWidth: '100%' },
});
