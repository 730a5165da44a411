import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { teaserParts } from '../../rules/card.js';
import { CATEGORY_LOOKS } from '../../styles/looks.js';
import { cardTint, palette } from '../../styles/palette.js';
import { radius } from '../../styles/spacing.js';
import { cardChips } from '../../utils/cardWords.js';
import AppText from '../AppText.js';
import Emoji from '../Emoji.js';
import layOutCard, { CHIP, RIM_WIDTH } from './cardLayout.js';
import CardPicture from './CardPicture.js';

// The layout has already applied the system's text size.
const CardText = (props) => <AppText allowFontScaling={false} {...props} />;

function VoteStamp({ hue }) {
    return (
        <View style={[styles.chip, styles.row, { backgroundColor: hue }]}>
            <Check size={16} strokeWidth={3} color={palette.ink} />
            <CardText variant="chip" color={palette.ink}>
                Your vote
            </CardText>
        </View>
    );
}

// These parts mostly stay the same from one card to the next, so a pick seldom draws them.
const Corner = memo(function Corner({ emoji, votedHue }) {
    return (
        <View style={[styles.row, styles.corner]}>
            {emoji && <Emoji size={20}>{emoji}</Emoji>}
            {votedHue && <VoteStamp hue={votedHue} />}
        </View>
    );
});

const CardChip = memo(function CardChip({ label, isWarning, ...type }) {
    return (
        <View style={[styles.chip, isWarning && styles.warning]}>
            <CardText variant="chip" color={isWarning ? palette.ink : palette.text} style={type}>
                {label}
            </CardText>
        </View>
    );
});

/** `look` is what all of a game's cards share: `{ category, unit, measuredFrom, width, height, fontScale }`. */
export default memo(function CardFace({ card, look, isVoted, teaserTestID }) {
    const { lead, hook } = teaserParts(card);
    const chips = cardChips(card, look);
    const { padding, pictureSize, leadType, hookType, chipType } = layOutCard({ lead, hook, chips }, look);
    const hue = cardTint(card);
    const categoryEmoji = CATEGORY_LOOKS[look.category].emoji;

    return (
        <View style={[styles.card, { padding, borderColor: hue }]}>
            <View style={styles.top}>
                <CardPicture emoji={card.emoji ?? categoryEmoji} hue={hue} size={pictureSize} />
                <Corner emoji={card.emoji && categoryEmoji} votedHue={isVoted && hue} />
            </View>
            <View testID={teaserTestID}>
                {lead && (
                    <>
                        <CardText variant="headline" style={leadType}>
                            {lead}
                        </CardText>
                        {/* The line break stands for the comma, which stays in the text. */}
                        <CardText style={styles.unseen}>{card.teaser.slice(lead.length, -hook.length)}</CardText>
                    </>
                )}
                <CardText variant={lead ? 'strong' : 'title'} style={hookType}>
                    {hook}
                </CardText>
            </View>
            <View style={[styles.row, styles.chips]}>
                {chips.map((chip, at) => (
                    <CardChip key={at} {...chip} {...chipType} />
                ))}
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    card: {
        flex: 1,
        overflow: 'hidden',
        borderWidth: RIM_WIDTH,
        borderRadius: radius.hero,
        backgroundColor: palette.card,
        userSelect: 'none',
    },
    top: { flex: 1, flexDirection: 'row-reverse', alignItems: 'center', justifyContent: 'space-between' },
    corner: { alignSelf: 'flex-start' },
    row: { flexDirection: 'row', alignItems: 'center', gap: CHIP.gap },
    unseen: { display: 'none' },
    chips: { flexWrap: 'wrap', marginTop: CHIP.marginTop },
    chip: {
        paddingHorizontal: CHIP.paddingHorizontal,
        paddingVertical: CHIP.paddingVertical,
        borderRadius: radius.round,
        backgroundColor: palette.shade,
    },
    warning: { backgroundColor: palette.amber },
});
