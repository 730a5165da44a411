import { StyleSheet, View } from 'react-native';
import Boundary from '../Boundary.js';
import Delayed from '../Delayed.js';
import TextButton from '../TextButton.js';

const SKIPPABLE_AFTER_MS = 5000;

/** Hosts the handed-in `AdSlot`, so that an ad which throws or never ends cannot keep a player from the game. */
export default function AdBreak({ AdSlot, onDone }) {
    return (
        <View style={styles.slot}>
            <Delayed ms={SKIPPABLE_AFTER_MS}>
                <TextButton label="Skip ad" onPress={onDone} style={styles.skip} />
            </Delayed>
            <Boundary onError={onDone}>
                <AdSlot onDone={onDone} />
            </Boundary>
        </View>
    );
}

const styles = StyleSheet.create({
    slot: { flexGrow: 1 },
    skip: { alignSelf: 'flex-end' },
});
