import Trophy from 'lucide-react-native/icons/trophy';
import { memo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { cardIdOn, currentIndex, FINAL_INDEX, withoutByes } from '../../rules/bracket.js';
import { palette } from '../../styles/palette.js';
import { radius, space } from '../../styles/spacing.js';
import useRoom from '../../styles/useRoom.js';
import { stageName } from '../../utils/stageNames.js';
import AppText from '../AppText.js';
import LiveRegion from '../LiveRegion.js';
import createCardMotion from './cardMotion.js';
import CardSlot from './CardSlot.js';

function createMotions() {
    const [a, b] = [createCardMotion(), createCardMotion()];
    return { a, b, medal: Animated.multiply(a.stillness, b.stillness) };
}

const Medal = memo(function Medal({ opacity, isCompact, isFinal }) {
    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.seam]}>
            <Animated.View
                style={[styles.medal, isCompact && styles.medalCompact, isFinal && styles.medalFinal, { opacity }]}
            >
                {isFinal ? (
                    <Trophy size={18} color={palette.ink} />
                ) : (
                    <AppText variant="chip" allowFontScaling={false}>
                        VS
                    </AppText>
                )}
            </Animated.View>
        </View>
    );
});

export default memo(function CardPair({ cards, matchups, category, unit, ...slotProps }) {
    const [motions] = useState(createMotions);
    const { isCompact, cardTextScale } = useRoom();
    const index = currentIndex(matchups);
    const open = matchups[index];
    const last = withoutByes(matchups).findLast((matchup) => matchup.pickedId !== null);
    const isFinal = index === FINAL_INDEX || !open;

    const cardOn = (side, matchup) => (matchup ? cards.find((card) => card.placeId === cardIdOn(side, matchup)) : null);
    const spoken = open && `${stageName(matchups, index)}. ${cardOn('a', open).teaser}, or ${cardOn('b', open).teaser}`;

    return (
        <LiveRegion text={spoken} style={styles.pair}>
            {['a', 'b'].map((side) => (
                <CardSlot
                    key={side}
                    side={side}
                    motion={motions[side]}
                    index={index}
                    card={cardOn(side, open)}
                    departed={cardOn(side, last)}
                    didAdvance={last && cardIdOn(side, last) === last.pickedId}
                    look={{ category, unit, isCompact, cardTextScale, isFinal }}
                    {...slotProps}
                />
            ))}
            <Medal opacity={motions.medal} isCompact={isCompact} isFinal={isFinal} />
        </LiveRegion>
    );
});

const styles = StyleSheet.create({
    pair: { flex: 1, gap: space.gap },
    seam: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
    medal: {
        width: 42,
        height: 42,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        borderWidth: 2,
        borderColor: palette.periwinkle,
        backgroundColor: palette.dialog,
    },
    medalCompact: { width: 34, height: 34 },
    medalFinal: { borderColor: palette.amber, backgroundColor: palette.lemon },
});
