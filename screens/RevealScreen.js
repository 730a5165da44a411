import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText.js';
import Delayed from '../components/Delayed.js';
import BadgeLane from '../components/game/BadgeLane.js';
import Confetti from '../components/reveal/Confetti.js';
import ScratchCard from '../components/reveal/ScratchCard.js';
import Screen from '../components/Screen.js';
import TextButton from '../components/TextButton.js';
import useHaptics from '../hooks/useHaptics.js';
import useOpenOverHome from '../hooks/useOpenOverHome.js';
import { FINAL_INDEX } from '../rules/bracket.js';
import { totalDecisionMs } from '../rules/score.js';
import { space, TOUCH_SIZE } from '../styles/spacing.js';
import { FIXED_BOX_SCALE } from '../styles/type.js';
import useRoom from '../styles/useRoom.js';
import { seconds } from '../utils/format.js';
import { clockChose, winnerOf } from '../utils/gameSummary.js';

const CELEBRATION_MS = 2200;

// The button lies where the lower card was, so it waits until the final pick's finger has gone.
const SHORTCUT_AFTER_MS = 700;

function headingOf(game) {
    if (game.mode === 'group') return { lead: 'The votes are in', title: 'The group has spoken' };
    if (clockChose(game)) return { lead: 'Time ran out', title: 'The clock chose' };
    return { lead: `Decided in ${seconds(totalDecisionMs(game.matchups), 1)} seconds`, title: 'Your gut has spoken' };
}

export default function RevealScreen({ route }) {
    const outcome = route.params;
    const { game } = outcome;
    const { lead, title } = headingOf(game);
    const openOverHome = useOpenOverHome();
    const { isCompact } = useRoom();
    const feel = useHaptics();
    const [isRevealed, setRevealed] = useState(false);
    const handleCleared = useCallback(() => setRevealed(true), []);
    const handleDetails = useCallback(() => openOverHome('Winner', outcome), [openOverHome, outcome]);

    useEffect(() => {
        if (!isRevealed) return undefined;
        feel('reveal');
        const timer = setTimeout(handleDetails, CELEBRATION_MS);
        return () => clearTimeout(timer);
    }, [isRevealed, feel, handleDetails]);

    return (
        <Screen fixed header={<View style={styles.headroom} />}>
            {/* The final pick leads straight here, so its badge plays out here. */}
            <BadgeLane lastPick={game.mode === 'solo' ? game.matchups[FINAL_INDEX] : null} />
            <View style={styles.stage}>
                <View style={styles.heading}>
                    <AppText variant="label" centred maxFontSizeMultiplier={FIXED_BOX_SCALE}>
                        {lead}
                    </AppText>
                    <AppText variant={isCompact ? 'title' : 'headline'} role="heading" centred allowFontScaling={false}>
                        {isRevealed ? "You're going to" : title}
                    </AppText>
                </View>
                <ScratchCard
                    category={game.category}
                    isRevealed={isRevealed}
                    onCleared={handleCleared}
                    {...winnerOf(game)}
                />
                <View>
                    <AppText variant="small" centred maxFontSizeMultiplier={FIXED_BOX_SCALE}>
                        {isRevealed ? 'No take-backs' : "Scratch to see where you're going"}
                    </AppText>
                    <View style={styles.shortcut}>
                        <Delayed ms={SHORTCUT_AFTER_MS}>
                            <TextButton
                                label={isRevealed ? 'See the details' : 'Reveal it for me'}
                                onPress={isRevealed ? handleDetails : handleCleared}
                                testID="reveal-next"
                            />
                        </Delayed>
                    </View>
                </View>
            </View>
            {isRevealed && <Confetti />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    headroom: { height: space.side },
    shortcut: { minHeight: TOUCH_SIZE },
    stage: { flex: 1, justifyContent: 'center', gap: space.inset },
    heading: { gap: space.tight, marginBottom: space.hair },
});
