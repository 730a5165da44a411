import { Animated, StyleSheet, View } from 'react-native';
import { RUN_LENGTH } from '../../rules/reactions.js';
import { REACTION_LOOKS } from '../../styles/looks.js';
import { between } from '../../styles/motion.js';
import { palette } from '../../styles/palette.js';
import { radius, space } from '../../styles/spacing.js';
import useEntrance from '../../styles/useEntrance.js';
import { seconds } from '../../utils/format.js';
import AppText from '../AppText.js';

// LIGHTNING strikes in from the side, GUT INSTINCT beats like a pulse, and ZERO HESITATION lands like a stamp. Only the
// words move: a band that came and went with each fast pick would flash.
const BANDS = {
    LIGHTNING: {
        height: 44,
        fontSize: 20,
        tilt: '-2deg',
        feel: { speed: 50, bounciness: 10 },
        entrance: (entry) => [{ translateX: between(entry, -70, 0) }],
    },
    GUT_INSTINCT: {
        height: 40,
        fontSize: 19,
        tilt: '2deg',
        feel: { speed: 26, bounciness: 22 },
        entrance: (entry) => [{ scale: between(entry, 0.7, 1) }],
    },
    ZERO_HESITATION: {
        height: 60,
        fontSize: 25,
        tilt: '-2deg',
        feel: { speed: 34, bounciness: 12 },
        entrance: (entry) => [{ scale: between(entry, 1.5, 1) }],
    },
};
const COMPACT = { height: 0.72, text: 0.84 };

function Pips({ run }) {
    return (
        <View style={styles.pips}>
            {Array.from({ length: RUN_LENGTH }, (_, at) => (
                <View key={at} testID={at < run ? 'lit-pip' : undefined} style={[styles.pip, at < run && styles.lit]} />
            ))}
        </View>
    );
}

/** Makes its entrance when it mounts, so each pick's band needs its own key. */
export default function ReactionBand({ reaction, decisionMs, run, isCompact }) {
    const { name, icon: Icon, hue } = REACTION_LOOKS[reaction];
    const { tilt, feel, entrance, ...full } = BANDS[reaction];
    const entry = useEntrance(feel);
    const fontSize = Math.round(full.fontSize * (isCompact ? COMPACT.text : 1));
    const band = {
        height: full.height * (isCompact ? COMPACT.height : 1),
        backgroundColor: hue,
        boxShadow: `0 0 ${full.height / 2}px ${hue}`,
        transform: [{ rotate: tilt }],
    };
    const inked = { color: palette.ink, allowFontScaling: false };

    return (
        <View testID="reaction-band" style={[styles.band, band]}>
            <Animated.View style={[styles.words, { transform: entrance(entry) }]}>
                <Icon size={fontSize + 2} strokeWidth={2.5} color={palette.ink} />
                <AppText variant="title" testID="reaction-badge" style={{ fontSize }} {...inked}>
                    {name}
                </AppText>
                <View style={styles.tally}>
                    <AppText variant="chip" {...inked}>{`${seconds(decisionMs, 2)} s`}</AppText>
                    {run > 0 && <Pips run={run} />}
                </View>
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    band: {
        position: 'absolute',
        // Past the screen's edges, so that the tilt shows no corner.
        left: -2 * space.side,
        right: -2 * space.side,
        justifyContent: 'center',
        pointerEvents: 'none',
    },
    words: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.tight },
    tally: { alignItems: 'center' },
    pips: { flexDirection: 'row', gap: space.hair, marginBottom: 3 },
    pip: { width: 9, height: 9, borderWidth: 1.5, borderRadius: radius.round, borderColor: palette.ink },
    lit: { backgroundColor: palette.ink },
});
