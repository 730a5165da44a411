import { useLayoutEffect, useMemo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { radius } from '../../styles/spacing.js';
import assistivePress from '../../utils/assistivePress.js';
import { spokenCard } from '../../utils/cardWords.js';
import CardFace from './CardFace.js';
import createPickGesture from './pickGesture.js';

/** The copy that flies or drops away. Once it has gone, it dresses as the live card, so that a pick need not draw it. */
function StuntDouble({ motion, index, card, departed, didAdvance, look }) {
    const [readyFor, setReadyFor] = useState(null);
    const hasExit = departed !== null;
    const isStandingBy = readyFor === index;
    const played = isStandingBy ? card : departed;

    useLayoutEffect(() => {
        if (hasExit) motion.handOver();
        return motion.afterExit(() => setReadyFor(index));
    }, [motion, hasExit, index]);

    return (
        <Animated.View
            aria-hidden
            needsOffscreenAlphaCompositing
            style={[StyleSheet.absoluteFill, styles.double, didAdvance ? motion.winnerStyle : motion.loserStyle]}
        >
            {played && <CardFace card={played} {...look} isFinal={look.isFinal && (isStandingBy || !card)} />}
        </Animated.View>
    );
}

/**
 * One side of the pair, 'a' or 'b'. It stays mounted for the whole game. `card` is null once the game is over, and
 * `departed` is the card that stood here in the last pair.
 */
export default function CardSlot({ side, votedFor, now, onPick, ...scene }) {
    const { motion, card, look } = scene;
    const name = `card-${side}`;
    const isVoted = card?.placeId === votedFor;
    const gesture = useMemo(
        () => createPickGesture({ name, motion, now, onPick: (touchedAt) => onPick({ side, touchedAt }) }),
        [name, side, motion, now, onPick],
    );

    return (
        <View style={styles.fill}>
            {card && (
                <GestureDetector gesture={gesture}>
                    <Animated.View collapsable={false} style={[styles.fill, motion.liveStyle]}>
                        <View
                            testID={name}
                            aria-label={spokenCard(card, look)}
                            style={[styles.fill, votedFor && !isVoted && styles.passedOver]}
                            {...assistivePress(() => onPick({ side, touchedAt: now() }))}
                        >
                            <CardFace card={card} isVoted={isVoted} teaserTestID="teaser" {...look} />
                        </View>
                    </Animated.View>
                </GestureDetector>
            )}
            <StuntDouble {...scene} />
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1, borderRadius: radius.hero },
    passedOver: { transform: [{ scale: 0.92 }] },
    double: { pointerEvents: 'none' },
});
