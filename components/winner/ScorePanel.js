import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { tallyReactions } from '../../rules/reactions.js';
import { REACTION_LOOKS } from '../../styles/looks.js';
import { palette } from '../../styles/palette.js';
import { radius, space } from '../../styles/spacing.js';
import { verdictOn } from '../../utils/gameSummary.js';
import AppText from '../AppText.js';
import Panel from '../Panel.js';
import PickTimes from './PickTimes.js';
import ScoreRing from './ScoreRing.js';

function Earned({ icon: Icon, hue, text, testID }) {
    return (
        <View accessible testID={testID} style={styles.earned}>
            <Icon size={14} color={hue} />
            <AppText variant="label" color={hue} style={styles.earnedText}>
                {text}
            </AppText>
        </View>
    );
}

export default function ScorePanel({ game, isNewBest }) {
    const tally = tallyReactions(game.matchups).filter(({ count }) => count > 0);

    return (
        <Panel style={styles.panel}>
            <View style={styles.score}>
                <ScoreRing score={game.gutScore} />
                <View style={styles.picks}>
                    <AppText variant="chip">{verdictOn(game)}</AppText>
                    <PickTimes matchups={game.matchups} />
                </View>
            </View>
            {(tally.length > 0 || isNewBest) && (
                <View style={styles.tally}>
                    {tally.map(({ id, count }) => {
                        const { name, icon, hue } = REACTION_LOOKS[id];
                        return (
                            <Earned key={id} icon={icon} hue={hue} text={`${name} ×${count}`} testID={`tally-${id}`} />
                        );
                    })}
                    {isNewBest && <Earned icon={Sparkles} hue={palette.accentText} text="New best" />}
                </View>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { borderRadius: radius.tile },
    score: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
    picks: { flex: 1, gap: space.tight },
    tally: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.inset, rowGap: 6 },
    earned: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: space.hair },
    earnedText: { flexShrink: 1 },
});
