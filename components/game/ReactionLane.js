import { StyleSheet, View } from 'react-native';
import useRoom from '../../styles/useRoom.js';
import ReactionBand from './ReactionBand.js';
import useShownReaction from './useShownReaction.js';

/** Room kept for reactions, so that none covers or moves anything but `children`. */
export default function ReactionLane({ pick, children }) {
    const { isCompact } = useRoom();
    const reaction = useShownReaction(pick);

    return (
        <View style={[styles.lane, isCompact && styles.compact]}>
            <View style={reaction && styles.covered}>{children}</View>
            {reaction && <ReactionBand key={pick.index} isCompact={isCompact} {...pick} />}
        </View>
    );
}

const styles = StyleSheet.create({
    lane: { height: 76, justifyContent: 'center' },
    compact: { height: 54 },
    covered: { opacity: 0 },
});
