import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/spacing.js';
import useRoom from '../../styles/useRoom.js';
import ReactionBadge from './ReactionBadge.js';

/** Room kept for the badges, so that none ever covers a teaser. */
export default function BadgeLane({ lastPick }) {
    const { isCompact } = useRoom();

    return (
        <View style={[styles.lane, !isCompact && styles.roomy]}>
            {lastPick?.reaction && <ReactionBadge key={lastPick.index} reaction={lastPick.reaction} />}
        </View>
    );
}

const styles = StyleSheet.create({
    lane: { zIndex: 1, height: 54, justifyContent: 'center', marginBottom: -space.gap },
    roomy: { height: 64 },
});
