import * as Haptics from 'expo-haptics';
import { logFailure } from '../utils/logger.js';
import { wait } from '../utils/time.js';

const DRUM_ROLL_GAP_MS = 70;

const impact = (style) => Haptics.impactAsync(Haptics.ImpactFeedbackStyle[style]);
const signal = (kind) => Haptics.notificationAsync(Haptics.NotificationFeedbackType[kind]);

async function drumRoll() {
    for (let hit = 0; hit < 3; hit += 1) {
        await impact('Heavy');
        await wait(DRUM_ROLL_GAP_MS);
    }
}

const PATTERNS = {
    pick: () => impact('Soft'),
    LIGHTNING: () => impact('Rigid'),
    GUT_INSTINCT: () => impact('Medium'),
    ZERO_HESITATION: drumRoll,
    urgent: () => signal('Warning'),
    reveal: () => signal('Success'),
};

export default {
    play(pattern) {
        PATTERNS[pattern]().catch((error) => logFailure('Haptics', error));
    },
};
