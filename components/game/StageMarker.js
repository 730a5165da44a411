import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { currentIndex, FINAL_INDEX } from '../../rules/bracket.js';
import { palette } from '../../styles/palette.js';
import { radius, space } from '../../styles/spacing.js';
import { FIXED_BOX_SCALE } from '../../styles/type.js';
import { stageName } from '../../utils/stageNames.js';
import AppText from '../AppText.js';

const Pip = memo(function Pip({ isPlayed, isOpen, endsRound }) {
    return (
        <View style={[styles.pip, isPlayed && styles.played, isOpen && styles.open, endsRound && styles.lastOfRound]} />
    );
});

export default function StageMarker({ matchups }) {
    const open = currentIndex(matchups);
    const index = open === -1 ? FINAL_INDEX : open;
    const isFinal = index === FINAL_INDEX;

    return (
        <View style={styles.marker}>
            <AppText
                variant="label"
                role="heading"
                testID="stage"
                maxFontSizeMultiplier={FIXED_BOX_SCALE}
                style={isFinal && styles.final}
            >
                {stageName(matchups, index)}
            </AppText>
            <View style={styles.pips}>
                {matchups.map(
                    ({ round, bye }, at) =>
                        !bye && (
                            <Pip
                                key={at}
                                isPlayed={at < index}
                                isOpen={at === index}
                                endsRound={round < matchups[at + 1]?.round}
                            />
                        ),
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    marker: { flex: 1, alignItems: 'center', gap: 6 },
    final: { color: palette.lemon, fontSize: 17, lineHeight: 20, letterSpacing: 3 },
    pips: { flexDirection: 'row', gap: space.hair },
    pip: { width: 17, height: 6, borderRadius: radius.round, backgroundColor: palette.track },
    played: { backgroundColor: palette.accent },
    open: { backgroundColor: palette.text },
    lastOfRound: { marginRight: space.tight },
});
