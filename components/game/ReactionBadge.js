import { useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { REACTION_LOOKS } from '../../styles/looks.js';
import { between, glide, spring } from '../../styles/motion.js';
import { glow, palette } from '../../styles/palette.js';
import { radius, space } from '../../styles/spacing.js';
import AppText from '../AppText.js';

const SHOWN_MS = 600;
const SHOCKWAVE_MS = 420;

// LIGHTNING strikes in from the side, GUT INSTINCT beats like a pulse, and ZERO HESITATION lands like a stamp.
const ENTRANCES = {
    LIGHTNING: { feel: { speed: 60, bounciness: 10 }, path: (entry) => [{ translateX: between(entry, -90, 0) }] },
    GUT_INSTINCT: { feel: { speed: 28, bounciness: 22 }, path: (entry) => [{ scale: between(entry, 0.6, 1) }] },
    ZERO_HESITATION: {
        feel: { speed: 40, bounciness: 12 },
        path: (entry) => [{ scale: between(entry, 1.22, 1) }, { rotate: between(entry, '4deg', '-3deg') }],
    },
};

/** Shows once, when it mounts. Give each pick's badge its own key. */
export default function ReactionBadge({ reaction }) {
    const [entry] = useState(() => new Animated.Value(0));
    const [shockwave] = useState(() => new Animated.Value(0));
    const [isShown, setShown] = useState(true);
    const { name, icon: Icon, hue } = REACTION_LOOKS[reaction];
    const { feel, path } = ENTRANCES[reaction];
    const isBig = reaction === 'ZERO_HESITATION';

    useEffect(() => {
        spring(entry, 1, feel).start();
        if (isBig) glide(shockwave, 1, SHOCKWAVE_MS).start();
        const timer = setTimeout(() => setShown(false), SHOWN_MS);
        return () => clearTimeout(timer);
    }, [entry, shockwave, feel, isBig]);

    if (!isShown) return null;

    const spread = {
        borderColor: hue,
        opacity: between(shockwave, 0.9, 0),
        transform: [{ scaleX: between(shockwave, 1, 1.4) }, { scaleY: between(shockwave, 1, 1.9) }],
    };

    return (
        <Animated.View
            testID="reaction-badge"
            style={[styles.badge, isBig && styles.big, glow(hue), { backgroundColor: hue, transform: path(entry) }]}
        >
            {isBig && <Animated.View style={[StyleSheet.absoluteFill, styles.shockwave, spread]} />}
            <Icon size={isBig ? 22 : 16} color={palette.ink} />
            <AppText
                variant="button"
                color={palette.ink}
                allowFontScaling={false}
                style={isBig ? styles.bigName : styles.name}
            >
                {name}
            </AppText>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'center',
        gap: 6,
        height: 32,
        paddingHorizontal: space.inset,
        borderRadius: radius.round,
        pointerEvents: 'none',
    },
    big: { height: 42, paddingHorizontal: space.side },
    shockwave: { borderWidth: 2, borderRadius: radius.round },
    name: { fontSize: 14, letterSpacing: 1 },
    bigName: { fontSize: 18, lineHeight: 22, letterSpacing: 1 },
});
