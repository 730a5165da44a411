import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import ProgressMarks from '../components/game/ProgressMarks.js';
import ReactionGlow from '../components/game/ReactionGlow.js';
import ReactionLane from '../components/game/ReactionLane.js';
import Confetti from '../components/reveal/Confetti.js';
import ScratchCard from '../components/reveal/ScratchCard.js';
import Screen from '../components/Screen.js';
import useHaptics from '../hooks/useHaptics.js';
import useOpenOverHome from '../hooks/useOpenOverHome.js';
import useStores from '../hooks/useStores.js';
import { totalDecisionMs } from '../rules/score.js';
import { space } from '../styles/spacing.js';
import { FIXED_BOX_SCALE } from '../styles/type.js';
import useRoom from '../styles/useRoom.js';
import { seconds } from '../utils/format.js';
import { clockChose, winnerOf } from '../utils/gameSummary.js';

function headingOf(game) {
    if (game.mode === 'group') return { label: 'The votes are in', title: 'The group has spoken' };
    if (clockChose(game)) return { label: 'Time ran out', title: 'The clock chose' };
    return { label: `Decided in ${seconds(totalDecisionMs(game.matchups), 1)} seconds`, title: 'Your gut has spoken' };
}

/** Takes an outcome. The final pick leads straight here, so it comes too as `lastPick`, and its reaction plays out. */
export default function RevealScreen({ route }) {
    const { lastPick, ...outcome } = route.params;
    const { game } = outcome;
    const { label, title } = headingOf(game);
    const { gameLog } = useStores();
    const openOverHome = useOpenOverHome();
    const { isCompact } = useRoom();
    const feel = useHaptics();
    const [isRevealed, setRevealed] = useState(false);
    const handleCleared = useCallback(() => setRevealed(true), []);

    useEffect(() => {
        if (!isRevealed) return;
        feel('reveal');
        gameLog.markRevealed();
    }, [isRevealed, feel, gameLog]);

    const next = isRevealed
        ? { label: 'See the details', onPress: () => openOverHome('Winner', outcome) }
        : { label: 'Reveal it for me', look: 'quiet', onPress: handleCleared };

    return (
        <>
            <Screen
                fixed
                backdrop={<ReactionGlow pick={lastPick} />}
                footer={<Button testID="reveal-next" {...next} />}
            >
                <View style={styles.stage}>
                    <ReactionLane pick={lastPick}>
                        <ProgressMarks matchups={game.matchups} />
                    </ReactionLane>
                    <View style={styles.heading}>
                        <AppText variant="label" centred maxFontSizeMultiplier={FIXED_BOX_SCALE}>
                            {label}
                        </AppText>
                        <AppText
                            variant={isCompact ? 'title' : 'headline'}
                            role="heading"
                            centred
                            allowFontScaling={false}
                        >
                            {isRevealed ? "You're going to" : title}
                        </AppText>
                    </View>
                    <ScratchCard
                        category={game.category}
                        isRevealed={isRevealed}
                        onCleared={handleCleared}
                        {...winnerOf(game)}
                    />
                </View>
            </Screen>
            {isRevealed && <Confetti />}
        </>
    );
}

const styles = StyleSheet.create({
    stage: { flex: 1, justifyContent: 'center', paddingTop: space.tight },
    heading: { gap: space.tight, marginVertical: space.tight },
});
