import Pointer from 'lucide-react-native/icons/pointer';
import { useEffect, useReducer, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clearedShare, FOIL_SIZE, freshFoil, REVEAL_SHARE, scratchFoil } from '../../rules/foil.js';
import { palette } from '../../styles/palette.js';
import { radius, space } from '../../styles/spacing.js';
import assistivePress from '../../utils/assistivePress.js';
import AppText from '../AppText.js';
import Foil from './Foil.js';

/** Each finger draws its own stroke. A tap draws none. */
function createScratchGesture(onStroke) {
    const fingers = new Map();
    const place = (touch) => fingers.set(touch.id, touch);

    function move(touch) {
        onStroke({ from: fingers.get(touch.id) ?? touch, to: touch });
        place(touch);
    }

    return Gesture.Pan()
        .withTestId('scratch')
        .runOnJS(true)
        .minDistance(0)
        .onTouchesDown(({ changedTouches }) => changedTouches.forEach(place))
        .onTouchesMove(({ changedTouches }) => changedTouches.forEach(move));
}

/** Covers its parent, a square of this `side`, and calls `onCleared` once enough has been scratched off. */
export default function ScratchLayer({ side, onCleared }) {
    const onFoil = ({ x, y }) => ({ x: (x * FOIL_SIZE) / side, y: (y * FOIL_SIZE) / side });
    const afterStroke = (before, { from, to }) => scratchFoil(before, onFoil(from), onFoil(to));
    const [foil, scratch] = useReducer(afterStroke, null, freshFoil);
    const [gesture] = useState(() => createScratchGesture(scratch));
    const share = clearedShare(foil);
    const isCleared = share >= REVEAL_SHARE;

    useEffect(() => {
        if (isCleared) onCleared();
    }, [isCleared, onCleared]);

    return (
        <GestureDetector gesture={gesture}>
            <View
                testID="scratch-layer"
                aria-label="Scratch to reveal the winner"
                collapsable={false}
                style={[StyleSheet.absoluteFill, styles.layer]}
                {...assistivePress(onCleared)}
            >
                <Foil foil={foil} />
                {share === 0 && (
                    <View style={styles.prompt}>
                        <Pointer size={20} color={palette.text} />
                        <AppText variant="button" allowFontScaling={false}>
                            Scratch to reveal
                        </AppText>
                    </View>
                )}
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    layer: { alignItems: 'center', justifyContent: 'center' },
    prompt: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.tight,
        paddingHorizontal: space.inset,
        paddingVertical: space.gap,
        borderRadius: radius.round,
        backgroundColor: palette.ink,
        pointerEvents: 'none',
    },
});
