import { useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { CATEGORY_LOOKS } from '../../styles/looks.js';
import { spring } from '../../styles/motion.js';
import { gradients } from '../../styles/palette.js';
import useRoom from '../../styles/useRoom.js';
import { fullName } from '../../utils/format.js';
import AppText from '../AppText.js';
import Emoji from '../Emoji.js';
import HeroCard from '../HeroCard.js';
import LiveRegion from '../LiveRegion.js';
import PlaceName from '../PlaceName.js';
import ScratchLayer from './ScratchLayer.js';

/** Only the teaser lies under the foil. The name is not rendered until `isRevealed`. */
export default function ScratchCard({ category, card, place, isRevealed, onCleared }) {
    const [scale] = useState(() => new Animated.Value(1));
    const fitted = { centred: true, numberOfLines: 4, maxFontSizeMultiplier: useRoom().cardTextScale };

    useEffect(() => {
        if (!isRevealed) return;
        scale.setValue(0.9);
        spring(scale, 1, { bounciness: 16 }).start();
    }, [isRevealed, scale]);

    return (
        <Animated.View style={[styles.frame, { transform: [{ scale }] }]}>
            <HeroCard rim={isRevealed ? gradients.gold : gradients.rim} style={styles.square} faceStyle={styles.face}>
                <Emoji size={64}>{CATEGORY_LOOKS[category].emoji}</Emoji>
                <LiveRegion text={isRevealed && fullName(place)} style={styles.words}>
                    {isRevealed ? (
                        <PlaceName place={place} {...fitted} />
                    ) : (
                        <AppText variant="heading" {...fitted}>
                            {card.teaser}
                        </AppText>
                    )}
                </LiveRegion>
                {!isRevealed && <ScratchLayer onCleared={onCleared} />}
            </HeroCard>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    // Two views, because Yoga applies an aspect ratio before a maximum width.
    frame: { alignSelf: 'center', width: '100%', maxWidth: 400 },
    square: { aspectRatio: 1 },
    face: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    words: { alignSelf: 'stretch' },
});
