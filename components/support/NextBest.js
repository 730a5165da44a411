import { StyleSheet } from 'react-native';
import { space } from '../../styles/spacing.js';
import { distanceWords } from '../../utils/distanceWords.js';
import { fullName } from '../../utils/format.js';
import { openingWords } from '../../utils/openingWords.js';
import AppText from '../AppText.js';
import Button from '../Button.js';

/** "Your runner-up is 400 m away and open until 23:00." */
function pitchFor(entrant, view) {
    const { status, text } = openingWords(entrant, view.nowMs) ?? {};
    const facts = [!view.isPast && distanceWords(entrant, view), status === 'open' && text.replace('Open', 'open')];
    const known = facts.filter(Boolean).join(' and ');
    const placing = entrant.placing.toLowerCase();
    const pitch = known ? `Your ${placing} is ${known}` : `You could try your ${placing}`;
    return status === 'likelyShut' ? `${pitch}, but places like it are usually shut now.` : `${pitch}.`;
}

/** Offers another place of the same bracket. `entrant` is null when none is left. */
export default function NextBest({ entrant, view, onOpen }) {
    if (!entrant) return <AppText style={styles.pitch}>Every other place in this bracket is closed or hidden.</AppText>;

    return (
        <>
            <AppText style={styles.pitch}>{pitchFor(entrant, view)}</AppText>
            <Button
                label={`${entrant.emoji}  See ${fullName(entrant.place)}`}
                aria-label={`See ${fullName(entrant.place)}`}
                onPress={() => onOpen(entrant)}
                testID="see-next-best"
            />
        </>
    );
}

const styles = StyleSheet.create({
    pitch: { marginBottom: space.tight },
});
