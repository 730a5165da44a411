import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';
import { tallyReactions } from '../../rules/reactions.js';
import { fastestPickMs } from '../../rules/score.js';
import { REACTION_LOOKS } from '../../styles/looks.js';
import { palette } from '../../styles/palette.js';
import { space } from '../../styles/spacing.js';
import { FIXED_BOX_SCALE } from '../../styles/type.js';
import { seconds } from '../../utils/format.js';
import { verdictOn } from '../../utils/gameSummary.js';
import AppText from '../AppText.js';
import Chip from '../Chip.js';
import Panel from '../Panel.js';
import ScoreRing from './ScoreRing.js';

function TallyLine({ id, count }) {
    const { name, icon: Icon, hue } = REACTION_LOOKS[id];

    return (
        <View accessible testID={`tally-${id}`} style={styles.line}>
            <Icon size={16} color={hue} />
            <AppText variant="label" color={hue} maxFontSizeMultiplier={FIXED_BOX_SCALE} style={styles.fill}>
                {name}
            </AppText>
            <AppText variant="strong" maxFontSizeMultiplier={FIXED_BOX_SCALE}>{`×${count}`}</AppText>
        </View>
    );
}

export default function ScorePanel({ game, isNewBest }) {
    const fastestMs = fastestPickMs(game.matchups);

    return (
        <Panel>
            <View style={styles.score}>
                <ScoreRing score={game.gutScore} />
                <View style={[styles.fill, styles.tally]}>
                    {tallyReactions(game.matchups).map((line) => (
                        <TallyLine key={line.id} {...line} />
                    ))}
                </View>
            </View>
            <AppText variant="strong">{verdictOn(game)}</AppText>
            {fastestMs !== null && (
                <View style={styles.marks}>
                    <Chip icon={Timer} label={`Fastest pick ${seconds(fastestMs, 2)} s`} />
                    {isNewBest && <Chip icon={Sparkles} label="New best" hue={palette.lemon} />}
                </View>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    score: { flexDirection: 'row', alignItems: 'center', gap: space.inset },
    tally: { gap: space.tight },
    line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    fill: { flex: 1 },
    marks: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
});
