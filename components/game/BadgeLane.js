import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/spacing.js';
import ReactionBadge from './ReactionBadge.js';

/** Room kept for the badges, so that none ever covers a teaser. */
export default function BadgeLane({ lastPick }) {
    return (
        <View style={styles.lane}>
            {lastPick?.reaction && <ReactionBadge key={lastPick.index} reaction={lastPick.reaction} />}
        </View>
    );
}

const styles = StyleSheet.create({
    lane: { zIndex: 1, height: 54, justifyContent: 'center', marginBottom: -space.gap },
});
