import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 720;

/** Whether the window is short enough that the layout must tighten up. */
export default function useIsCompact() {
    return useWindowDimensions().height < COMPACT_HEIGHT;
}
