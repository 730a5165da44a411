import { useLayoutEffect, useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { radius } from '../../styles/spacing.js';
import assistivePress from '../../utils/assistivePress.js';
import { spokenCard } from '../../utils/cardWords.js';
import CardFace from './CardFace.js';
import createPickGesture from './pickGesture.js';

/**
 * One side of the pair, 'a' or 'b'. It stays mounted for the whole game. `card` is null once the game is over, and
 * `departed` is the card that stood here in the last pair.
 */
export default function CardSlot({ side, motion, index, card, departed, didAdvance, votedFor, look, now, onPick }) {
    const name = `card-${side}`;
    const gesture = useMemo(
        () => createPickGesture({ name, motion, now, onPick: (touchedAt) => onPick({ side, touchedAt }) }),
        [name, side, motion, now, onPick],
    );

    const followsAnotherPair = departed !== null;
    useLayoutEffect(() => (followsAnotherPair ? motion.handOver() : undefined), [motion, followsAnotherPair, index]);

    const isVoted = card?.placeId === votedFor;

    return (
        <View style={styles.fill}>
            {card && (
                <GestureDetector gesture={gesture}>
                    <Animated.View collapsable={false} style={[styles.fill, motion.liveStyle]}>
                        <View
                            testID={name}
                            aria-label={spokenCard(card, look.unit)}
                            style={[styles.fill, votedFor && !isVoted && styles.passedOver]}
                            {...assistivePress(() => onPick({ side, touchedAt: now() }))}
                        >
                            <CardFace card={card} isVoted={isVoted} teaserTestID="teaser" {...look} />
                        </View>
                    </Animated.View>
                </GestureDetector>
            )}
            {departed && (
                <Animated.View
                    aria-hidden
                    style={[
                        StyleSheet.absoluteFill,
                        styles.departed,
                        didAdvance ? motion.winnerStyle : motion.loserStyle,
                    ]}
                >
                    <CardFace card={departed} {...look} isFinal={!card} />
                </Animated.View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1, borderRadius: radius.hero },
    passedOver: { transform: [{ scale: 0.92 }] },
    departed: { pointerEvents: 'none' },
});
