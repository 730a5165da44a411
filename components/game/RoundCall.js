import { StyleSheet, View } from 'react-native';
import { FINAL_INDEX } from '../../rules/bracket.js';
import { ROUND_HUES } from '../../styles/looks.js';
import { palette } from '../../styles/palette.js';
import { space } from '../../styles/spacing.js';
import { FIXED_BOX_SCALE } from '../../styles/type.js';
import { roundName } from '../../utils/stageNames.js';
import AppText from '../AppText.js';
import LiveRegion from '../LiveRegion.js';

function callOf(matchups, index) {
    const { round } = matchups[index];
    if (round === 1) return 'or';
    return index === FINAL_INDEX ? roundName(matchups, round) : `${roundName(matchups, round)}s`;
}

/** What stands between the cards: the round over a hint, or a warning in place of both. */
export default function RoundCall({ matchups, index, hint, warning }) {
    const { round } = matchups[index];
    const hue = ROUND_HUES[round];
    const rule = <View style={[styles.rule, { backgroundColor: hue }]} />;

    return (
        <LiveRegion text={warning}>
            {!warning && (
                <View aria-hidden style={styles.row}>
                    {rule}
                    <AppText variant="button" color={hue} allowFontScaling={false} style={styles.call}>
                        {callOf(matchups, index)}
                    </AppText>
                    {rule}
                </View>
            )}
            <AppText
                variant="chip"
                color={warning ? palette.amber : palette.textSoft}
                centred
                maxFontSizeMultiplier={FIXED_BOX_SCALE}
            >
                {warning ?? hint}
            </AppText>
        </LiveRegion>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.gap, paddingHorizontal: space.hero },
    rule: { flex: 1, height: 1, opacity: 0.35 },
    call: { letterSpacing: 3, textTransform: 'uppercase' },
});
