import { memo, useLayoutEffect, useMemo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { radius } from '../../styles/spacing.js';
import assistivePress from '../../utils/assistivePress.js';
import { spokenCard } from '../../utils/cardWords.js';
import CardFace from './CardFace.js';
import createCardMotion, { FLIGHT_MS } from './cardMotion.js';
import createPickGesture from './pickGesture.js';
import useIsRecent from './useIsRecent.js';

/**
 * The chosen card as it flies away. Between flights it is an unseen copy of the live card, so a pick need not draw it.
 * The first pair shows without its copy too.
 */
function FlyingCard({ motion, index, card, previous, didAdvance, look }) {
    const isChanging = useIsRecent(index, FLIGHT_MS);
    const drawn = isChanging ? previous : card;
    if (!drawn) return null;

    return (
        <View aria-hidden style={[styles.overlay, !(isChanging && didAdvance) && styles.unseen]}>
            <Animated.View needsOffscreenAlphaCompositing style={[styles.fill, motion.flightStyle]}>
                <CardFace card={drawn} look={look} />
            </Animated.View>
        </View>
    );
}

/**
 * One side of the pair, 'a' or 'b'. It stays mounted for the whole game. `card` is null once the game is over, and
 * `previous` is the card that stood here in the last pair.
 */
export default memo(function CardSlot({ side, votedFor, now, onPick, ref, onLayout, ...cards }) {
    const { index, card, didAdvance, look } = cards;
    const name = `card-${side}`;
    const isVoted = card?.placeId === votedFor;
    const [motion] = useState(() => createCardMotion(side));
    const gesture = useMemo(
        () => createPickGesture({ name, motion, now, onPick: (touchedAt) => onPick({ side, touchedAt }) }),
        [name, side, motion, now, onPick],
    );

    useLayoutEffect(() => {
        if (didAdvance !== null) motion.changeCard(didAdvance);
    }, [motion, index, didAdvance]);

    return (
        <View ref={ref} onLayout={onLayout} style={styles.slot}>
            {card && look && (
                <GestureDetector gesture={gesture}>
                    <Animated.View collapsable={false} style={[styles.fill, motion.liveStyle]}>
                        <View
                            testID={name}
                            aria-label={spokenCard(card, look)}
                            style={[styles.fill, votedFor && !isVoted && styles.passedOver]}
                            {...assistivePress(() => onPick({ side, touchedAt: now() }))}
                        >
                            <CardFace card={card} look={look} isVoted={isVoted} teaserTestID="teaser" />
                        </View>
                    </Animated.View>
                </GestureDetector>
            )}
            {look && <FlyingCard motion={motion} {...cards} />}
        </View>
    );
});

const styles = StyleSheet.create({
    // Above the lane, so that nothing in it can cover a card.
    slot: { flex: 1, zIndex: 1 },
    fill: { flex: 1, borderRadius: radius.hero },
    passedOver: { transform: [{ scale: 0.9 }] },
    overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    unseen: { opacity: 0 },
});
