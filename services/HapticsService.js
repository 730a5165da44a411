import * as Haptics from 'expo-haptics';
import { logFailure } from '../utils/logger.js';
import { wait } from '../utils/time.js';

const signal = (kind) => Haptics.notificationAsync(Haptics.NotificationFeedbackType[kind]);

async function beat(styles, gapMs) {
    for (const style of styles) {
        await Haptics.impactAsync(Haptics.ImpactFeedbackStyle[style]);
        await wait(gapMs);
    }
}

// Many motors have one strength, so the reactions differ in rhythm too: a crack, a heartbeat and a drum roll.
const PATTERNS = {
    pick: () => beat(['Soft'], 0),
    LIGHTNING: () => beat(['Rigid', 'Rigid'], 60),
    GUT_INSTINCT: () => beat(['Heavy', 'Soft'], 170),
    ZERO_HESITATION: () => beat(['Light', 'Medium', 'Heavy', 'Heavy'], 75),
    urgent: () => signal('Warning'),
    reveal: () => signal('Success'),
};

export default {
    play(pattern) {
        PATTERNS[pattern]().catch((error) => logFailure('Haptics', error));
    },
};
