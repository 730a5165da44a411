import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { teaserParts } from '../../rules/card.js';
import { CATEGORY_LOOKS } from '../../styles/looks.js';
import { between } from '../../styles/motion.js';
import { cardTint, palette } from '../../styles/palette.js';
import { radius, space } from '../../styles/spacing.js';
import useEntrance from '../../styles/useEntrance.js';
import useSize from '../../styles/useSize.js';
import { fullName } from '../../utils/format.js';
import { fitText } from '../../utils/textSize.js';
import AppText from '../AppText.js';
import { RIM_WIDTH } from '../game/cardLayout.js';
import CardPicture from '../game/CardPicture.js';
import LiveRegion from '../LiveRegion.js';
import ScratchLayer from './ScratchLayer.js';

const SMALLEST_ROOM = { width: 280, height: 280 };
const LARGEST_SIDE = 400;
const BOUNCE = { bounciness: 14 };

// The most of the card's height that each part may take.
const SHARES = { picture: 0.28, title: 0.34, subtitle: 0.17 };

function Face({ emoji, hue, side, title, subtitle, titleTestID }) {
    const { fontScale } = useWindowDimensions();
    const scale = between(useEntrance(BOUNCE), 0.7, 1);
    const width = side - 2 * (space.inset + RIM_WIDTH);
    const fitted = (text, size, share) => ({
        centred: true,
        allowFontScaling: false,
        style: fitText(text, size * fontScale, { width, height: side * share }),
    });

    return (
        <Animated.View style={[styles.face, { transform: [{ scale }] }]}>
            <CardPicture emoji={emoji} hue={hue} size={Math.round(side * SHARES.picture)} />
            <AppText variant="title" testID={titleTestID} {...fitted(title, 32, SHARES.title)}>
                {title}
            </AppText>
            {Boolean(subtitle) && (
                <AppText variant="strong" {...fitted(subtitle, 16, SHARES.subtitle)}>
                    {subtitle}
                </AppText>
            )}
        </Animated.View>
    );
}

/** The winning card, as large a square as fits. Only its teaser lies under the foil: the name waits for `isRevealed`. */
export default function ScratchCard({ category, card, place, isRevealed, onCleared }) {
    const [room, measured] = useSize(SMALLEST_ROOM);
    const side = room && Math.min(room.width, room.height, LARGEST_SIDE);
    const hue = cardTint(card);
    const { lead, hook } = teaserParts(card);
    const words = isRevealed
        ? { title: place.name, subtitle: place.nameEn || card.teaser, titleTestID: 'winner-name' }
        : { title: lead ?? hook, subtitle: lead && hook };
    const frame = { width: side, height: side, borderColor: hue, boxShadow: `0 0 ${isRevealed ? 72 : 24}px ${hue}80` };

    return (
        <LiveRegion text={isRevealed && fullName(place)} style={styles.room} {...measured}>
            {room && (
                <View style={[styles.card, frame]}>
                    <Face
                        key={isRevealed}
                        emoji={card.emoji ?? CATEGORY_LOOKS[category].emoji}
                        hue={hue}
                        side={side}
                        {...words}
                    />
                    {!isRevealed && <ScratchLayer side={side - 2 * RIM_WIDTH} onCleared={onCleared} />}
                </View>
            )}
        </LiveRegion>
    );
}

const styles = StyleSheet.create({
    room: { flex: 1, maxHeight: LARGEST_SIDE, alignItems: 'center', justifyContent: 'center' },
    card: {
        overflow: 'hidden',
        borderWidth: RIM_WIDTH,
        borderRadius: radius.hero,
        backgroundColor: palette.card,
        userSelect: 'none',
    },
    face: { flex: 1, justifyContent: 'center', gap: space.tight, paddingHorizontal: space.inset },
});
