import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { currentIndex } from '../../rules/bracket.js';
import { REACTION_LOOKS } from '../../styles/looks.js';
import { palette } from '../../styles/palette.js';
import { radius, space } from '../../styles/spacing.js';

function markColor({ pickedId, reaction }, isOpen) {
    if (pickedId !== null) return reaction ? REACTION_LOOKS[reaction].hue : palette.slate;
    return isOpen ? palette.text : palette.track;
}

const Mark = memo(function Mark({ color, endsRound }) {
    return <View testID="progress-mark" style={[styles.mark, { backgroundColor: color }, endsRound && styles.last]} />;
});

/** A mark for each pick of a game, in the colour of the reaction that it earned. */
export default function ProgressMarks({ matchups }) {
    const open = currentIndex(matchups);

    return (
        <View style={styles.marks}>
            {matchups.map(
                (matchup, at) =>
                    !matchup.bye && (
                        <Mark
                            key={at}
                            color={markColor(matchup, at === open)}
                            endsRound={matchup.round < matchups[at + 1]?.round}
                        />
                    ),
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    marks: { flexDirection: 'row', justifyContent: 'center', gap: space.hair },
    mark: { width: 18, height: 7, borderRadius: radius.round },
    last: { marginRight: 6 },
});
