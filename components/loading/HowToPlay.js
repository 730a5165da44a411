import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { GAME_MS } from '../../rules/soloPlay.js';
import { palette } from '../../styles/palette.js';
import { space } from '../../styles/spacing.js';
import Button from '../Button.js';
import PointsCard from '../PointsCard.js';
import ExamplePair from './ExamplePair.js';

const GLANCE_SECONDS = 4;

const STEPS = [
    { icon: EyeOff, hue: palette.accentText, text: 'Each card is a real place, with its name hidden' },
    { icon: ChevronsUp, hue: palette.teal, text: 'Tap or swipe up your favourite' },
    { icon: Timer, hue: palette.lemon, text: `${GAME_MS / 1000} seconds in all, and faster scores higher` },
];

// A browser cannot tell, and always answers yes.
const isReadAloud = async () => Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled();

/** Moves on by itself after a glance, except for a player who is having it read out. */
export default function HowToPlay({ onDone }) {
    const [secondsLeft, setSecondsLeft] = useState(GLANCE_SECONDS);

    useEffect(() => {
        isReadAloud().then((waits) => waits && setSecondsLeft(null));
        const timer = setInterval(() => setSecondsLeft((left) => left && left - 1), 1000);
        return () => clearInterval(timer);
    }, []);

    useEffect(() => {
        if (secondsLeft === 0) onDone();
    }, [secondsLeft, onDone]);

    return (
        <>
            <View style={styles.centre}>
                <PointsCard title="Trust your gut" points={STEPS} />
                <ExamplePair onPick={onDone} />
            </View>
            <Button
                label={secondsLeft ? `Start now (${secondsLeft})` : 'Start'}
                onPress={onDone}
                testID="intro-start"
            />
        </>
    );
}

const styles = StyleSheet.create({
    centre: { flexGrow: 1, justifyContent: 'center', gap: space.inset },
});
