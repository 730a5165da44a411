import Check from 'lucide-react-native/icons/check';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_LOOKS } from '../../styles/looks.js';
import { gradients, palette } from '../../styles/palette.js';
import { space } from '../../styles/spacing.js';
import { FIXED_BOX_SCALE } from '../../styles/type.js';
import { cardChips } from '../../utils/cardWords.js';
import AppText from '../AppText.js';
import Chip from '../Chip.js';
import Disc from '../Disc.js';
import HeroCard from '../HeroCard.js';

const LONG_TEASER = 44;

const CardTop = memo(function CardTop({ category, warning, isCompact, isVoted }) {
    const { emoji, hue } = CATEGORY_LOOKS[category];

    return (
        <View style={styles.top}>
            <Disc emoji={emoji} hue={hue} size={isCompact ? 34 : 52} />
            {isVoted && <Chip label="Your vote" icon={Check} hue={palette.teal} />}
            {!isVoted && warning && <Chip label={warning} icon={Clock} hue={palette.coral} />}
            {!isVoted && !warning && <ChevronsUp size={22} color={palette.textSoft} />}
        </View>
    );
});

export default memo(function CardFace({
    card,
    category,
    unit,
    isCompact,
    cardTextScale,
    isFinal,
    isVoted,
    teaserTestID,
}) {
    const chipFit = { maxScale: Math.min(cardTextScale, FIXED_BOX_SCALE), style: isCompact && styles.chipCompact };
    const roundRim = isFinal ? gradients.gold : gradients.rim;
    const isLong = card.teaser.length > LONG_TEASER;
    const teaserSize = [null, styles.teaserSmaller, styles.teaserSmallest][Number(isCompact) + Number(isLong)];

    return (
        <HeroCard
            rim={isVoted ? gradients.voted : roundRim}
            style={styles.card}
            faceStyle={[styles.face, isCompact && styles.faceCompact]}
        >
            <CardTop category={category} isCompact={isCompact} isVoted={isVoted} />
            <AppText variant="title" testID={teaserTestID} maxFontSizeMultiplier={cardTextScale} style={teaserSize}>
                {card.teaser}
            </AppText>
            <View style={styles.facts}>
                {cardChips(card, { unit }).map(({ label }) => (
                    <Chip key={label} label={label} {...chipFit} />
                ))}
            </View>
        </HeroCard>
    );
});

const styles = StyleSheet.create({
    card: { flex: 1, userSelect: 'none' },
    face: { flex: 1, justifyContent: 'space-between', gap: space.hair },
    faceCompact: { padding: space.gap },
    top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.tight },
    teaserSmaller: { fontSize: 20, lineHeight: 25 },
    teaserSmallest: { fontSize: 17, lineHeight: 21 },
    chipCompact: { paddingHorizontal: space.tight },
    facts: { flexDirection: 'row', gap: 6 },
});
