import { StyleSheet, View } from 'react-native';
import { cardTint, tint } from '../../styles/palette.js';
import { radius, space } from '../../styles/spacing.js';
import { FIXED_BOX_SCALE } from '../../styles/type.js';
import useRoom from '../../styles/useRoom.js';
import AppText from '../AppText.js';
import Columns from '../Columns.js';
import Emoji from '../Emoji.js';
import Touchable from '../Touchable.js';

const EXAMPLES = [
    { seed: 1, emoji: '🍜', lead: 'Ramen', hook: 'open till late' },
    { seed: 8, emoji: '🌮', lead: 'Tacos', hook: 'up on a roof' },
];

/** Two cards in miniature. A newcomer is bound to try one, so they can be picked. */
export default function ExamplePair({ onPick }) {
    const { isCompact } = useRoom();

    return (
        <View style={styles.example}>
            <AppText variant="label">For example</AppText>
            <Columns>
                {EXAMPLES.map((card) => (
                    <Touchable
                        key={card.seed}
                        onPress={onPick}
                        style={[styles.card, tint(cardTint(card)), { borderColor: cardTint(card) }]}
                    >
                        <View style={styles.picture}>
                            <Emoji size={isCompact ? 32 : 60}>{card.emoji}</Emoji>
                        </View>
                        <AppText variant={isCompact ? 'heading' : 'title'} maxFontSizeMultiplier={FIXED_BOX_SCALE}>
                            {card.lead}
                        </AppText>
                        <AppText variant="chip" maxFontSizeMultiplier={FIXED_BOX_SCALE}>
                            {card.hook}
                        </AppText>
                    </Touchable>
                ))}
            </Columns>
        </View>
    );
}

const styles = StyleSheet.create({
    example: { gap: space.tight },
    card: { flexGrow: 1, padding: space.gap, borderRadius: radius.tile },
    picture: { alignSelf: 'flex-end' },
});
