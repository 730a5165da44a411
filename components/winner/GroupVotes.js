import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { withoutByes } from '../../rules/bracket.js';
import { palette } from '../../styles/palette.js';
import { space } from '../../styles/spacing.js';
import { fullName } from '../../utils/format.js';
import { entrantOf } from '../../utils/gameSummary.js';
import { roundName } from '../../utils/stageNames.js';
import AppText from '../AppText.js';
import Emoji from '../Emoji.js';
import Panel from '../Panel.js';
import SectionLabel from '../SectionLabel.js';

function Cell({ start, text, color }) {
    return (
        <View style={styles.cell}>
            {start}
            <AppText variant="chip" color={color} style={styles.words}>
                {text}
            </AppText>
        </View>
    );
}

function cellFor(game, placeId) {
    const { emoji, place } = entrantOf(game, placeId);
    return { start: <Emoji size={14}>{emoji}</Emoji>, text: fullName(place) };
}

function ownCell(game, { votedId, pickedId }) {
    if (!votedId) return { text: 'No vote', color: palette.textSoft };
    if (votedId !== pickedId) return { ...cellFor(game, votedId), color: palette.amber };
    return { start: <Check size={16} color={palette.teal} />, text: 'The same', color: palette.teal };
}

/** A group's bracket from the final back, with this player's own vote beside each of the group's picks. */
export default function GroupVotes({ game }) {
    const matchups = withoutByes(game.matchups).sort((a, b) => b.round - a.round);
    // An old game did not keep the player's votes.
    if (!matchups.every(({ votedId, auto }) => votedId || auto)) return null;

    return (
        <>
            <SectionLabel>The bracket</SectionLabel>
            <Panel>
                <View aria-hidden style={styles.pair}>
                    <Cell text="The group" color={palette.accentText} />
                    <Cell text="Your vote" color={palette.accentText} />
                </View>
                {matchups.map((matchup, at) => {
                    const [picked, own] = [cellFor(game, matchup.pickedId), ownCell(game, matchup)];
                    const opensRound = matchup.round !== matchups[at - 1]?.round;
                    return (
                        <View key={at} style={opensRound && styles.round}>
                            {opensRound && <AppText variant="label">{roundName(game.matchups, matchup.round)}</AppText>}
                            <View
                                accessible
                                role="group"
                                aria-label={`The group: ${picked.text}. Your vote: ${own.text}`}
                                testID="group-vote"
                                style={styles.pair}
                            >
                                <Cell {...picked} />
                                <Cell {...own} />
                            </View>
                        </View>
                    );
                })}
            </Panel>
        </>
    );
}

const styles = StyleSheet.create({
    round: { gap: space.tight, paddingTop: space.gap, borderTopWidth: 1, borderColor: palette.border },
    pair: { flexDirection: 'row', gap: space.gap },
    cell: { flex: 1, flexDirection: 'row', gap: 6 },
    words: { flex: 1 },
});
