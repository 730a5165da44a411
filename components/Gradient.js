import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** Fills its parent, corner to corner. */
export default memo(function Gradient({ colors, borderRadius }) {
    return (
        <LinearGradient
            colors={colors}
            start={TOP_LEFT}
            end={BOTTOM_RIGHT}
            style={[StyleSheet.absoluteFill, { borderRadius }]}
        />
    );
});
