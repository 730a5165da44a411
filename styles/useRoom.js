import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 760;

/** `isCompact` when a short window or large text calls for the tighter layout. */
export default function useRoom() {
    const { height, fontScale } = useWindowDimensions();
    return { isCompact: height / Math.max(1, fontScale) < ROOMY_HEIGHT };
}
