import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';
import { withoutByes } from '../../rules/bracket.js';
import { REACTION_LOOKS } from '../../styles/looks.js';
import { palette } from '../../styles/palette.js';
import { space } from '../../styles/spacing.js';
import { seconds } from '../../utils/format.js';
import AppText from '../AppText.js';

const TALLEST = 50;
const SHORTEST = 8;
// The scale never shrinks below this, so that a game of fast picks looks fast.
const LEAST_SCALE_MS = 1500;

const isOwn = ({ auto, decisionMs }) => !auto && decisionMs !== null;
const timeOf = ({ decisionMs }) => seconds(decisionMs, decisionMs < 10000 ? 1 : 0);

/** A bar for each pick, as tall as it took, in the hue of its reaction. */
export default function PickTimes({ matchups }) {
    const picks = withoutByes(matchups);
    const scaleMs = Math.max(LEAST_SCALE_MS, ...picks.map(({ decisionMs }) => decisionMs));
    const spoken = picks.map((pick) => (isOwn(pick) ? timeOf(pick) : 'no pick')).join(', ');

    return (
        <View accessible role="img" aria-label={`Seconds for each pick: ${spoken}`} style={styles.bars}>
            {picks.map((pick, at) => {
                const height = Math.max(SHORTEST, (TALLEST * pick.decisionMs) / scaleMs);
                const backgroundColor = REACTION_LOOKS[pick.reaction]?.hue ?? palette.track;
                return (
                    <View key={at} testID="pick-time" style={styles.pick}>
                        <View style={[styles.bar, { height, backgroundColor }]} />
                        {isOwn(pick) ? (
                            <AppText variant="label" allowFontScaling={false} style={styles.time}>
                                {timeOf(pick)}
                            </AppText>
                        ) : (
                            <Timer size={15} color={palette.textSoft} />
                        )}
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    bars: { flexDirection: 'row', alignItems: 'flex-end' },
    pick: { flex: 1, maxWidth: 40, alignItems: 'center', gap: space.hair },
    bar: { width: '78%', borderRadius: 5 },
    time: { fontSize: 10, letterSpacing: 0 },
});
