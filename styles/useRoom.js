import { useWindowDimensions } from 'react-native';
import { FIXED_BOX_SCALE } from './type.js';

const ROOMY_HEIGHT = 760;
const ROOMY_WIDTH = 375;

/** What the window and the text size leave room for. `isCompact` is short of height, and `isNarrow` of width. */
export default function useRoom() {
    const { width, height, fontScale } = useWindowDimensions();
    const growth = Math.max(1, fontScale);
    return {
        isCompact: height / growth < ROOMY_HEIGHT,
        isNarrow: width / growth < ROOMY_WIDTH,
        hasLargeText: fontScale > FIXED_BOX_SCALE,
    };
}
