import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Boundary from '../Boundary.js';
import TextButton from '../TextButton.js';

const SKIPPABLE_AFTER_MS = 5000;

/** Hosts the handed-in `AdSlot`, so that an ad which throws or never ends cannot keep a player from the game. */
export default function AdBreak({ AdSlot, onDone }) {
    const [canSkip, setCanSkip] = useState(false);

    useEffect(() => {
        const timer = setTimeout(() => setCanSkip(true), SKIPPABLE_AFTER_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <View style={styles.slot}>
            {canSkip && <TextButton label="Skip ad" onPress={onDone} style={styles.skip} />}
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
