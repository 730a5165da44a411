import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 760;
const TIGHTEST_HEIGHT = 600;

/**
 * `isCompact` when a short window or large text calls for the tighter layout. `cardTextScale` is how far the system's
 * text size may enlarge the words on a card, which can neither grow nor scroll.
 */
export default function useRoom() {
    const { height, fontScale } = useWindowDimensions();
    return {
        isCompact: height / Math.max(1, fontScale) < ROOMY_HEIGHT,
        cardTextScale: Math.max(1, height / TIGHTEST_HEIGHT),
    };
}
