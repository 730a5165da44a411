import { memo, useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { REACTION_LOOKS } from '../../styles/looks.js';
import { drain, isMotionReduced } from '../../styles/motion.js';
import useShownReaction, { REACTION_MS } from './useShownReaction.js';

// It holds steady for over a third of a second, so no pace of play can make it flash three times in one.
const HOLD_MS = 360;

function Glow({ reaction }) {
    const [opacity] = useState(() => new Animated.Value(1));
    const { hue } = REACTION_LOOKS[reaction];
    const light =
        reaction === 'ZERO_HESITATION'
            ? { boxShadow: `inset 0 0 44px 10px ${hue}E6`, backgroundColor: `${hue}24` }
            : { boxShadow: `inset 0 0 26px 2px ${hue}B3` };

    useEffect(() => {
        const timer = setTimeout(() => drain(opacity, REACTION_MS - HOLD_MS).start(), HOLD_MS);
        return () => clearTimeout(timer);
    }, [opacity]);

    return <Animated.View testID="reaction-glow" style={[StyleSheet.absoluteFill, light, { opacity }]} />;
}

/** Lights the screen's edge in the hue of a pick's reaction. */
export default memo(function ReactionGlow({ pick }) {
    const reaction = useShownReaction(pick);
    return reaction && !isMotionReduced() && <Glow key={pick.index} reaction={reaction} />;
});
