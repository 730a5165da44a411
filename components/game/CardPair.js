import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { cardIdOn, currentIndex, withoutByes } from '../../rules/bracket.js';
import { space } from '../../styles/spacing.js';
import useSize from '../../styles/useSize.js';
import { stageName } from '../../utils/stageNames.js';
import LiveRegion from '../LiveRegion.js';
import CardSlot from './CardSlot.js';

const SMALLEST_CARD = { width: 280, height: 200 };

/** The two cards, with `children` between them. */
export default function CardPair({ cards, matchups, category, unit, measuredFrom, children, ...slotProps }) {
    const { fontScale } = useWindowDimensions();
    const [size, measured] = useSize(SMALLEST_CARD);
    const look = useMemo(
        () => size && { category, unit, measuredFrom, fontScale, ...size },
        [category, unit, measuredFrom, fontScale, size],
    );

    const index = currentIndex(matchups);
    const open = matchups[index];
    const last = withoutByes(matchups).findLast((matchup) => matchup.pickedId !== null);
    const cardOn = (side, matchup) => (matchup ? cards.find((card) => card.placeId === cardIdOn(side, matchup)) : null);
    const spoken = open && `${stageName(matchups, index)}. ${cardOn('a', open).teaser}, or ${cardOn('b', open).teaser}`;

    const renderSlot = (side) => (
        <CardSlot
            side={side}
            index={index}
            card={cardOn(side, open)}
            previous={cardOn(side, last)}
            didAdvance={last ? cardIdOn(side, last) === last.pickedId : null}
            look={look}
            {...(side === 'a' && measured)}
            {...slotProps}
        />
    );

    return (
        <LiveRegion text={spoken} style={styles.pair}>
            {renderSlot('a')}
            {children}
            {renderSlot('b')}
        </LiveRegion>
    );
}

const styles = StyleSheet.create({
    pair: { flex: 1, marginTop: space.gap },
});
