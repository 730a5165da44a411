import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clearedShare, FOIL_SIZE, freshFoil, REVEAL_SHARE, scratchFoil } from '../../rules/foil.js';
import assistivePress from '../../utils/assistivePress.js';
import Foil from './Foil.js';

function createScraper(onStroke) {
    let side = FOIL_SIZE;
    let last;

    function moveTo({ x, y }) {
        const point = { x: (x * FOIL_SIZE) / side, y: (y * FOIL_SIZE) / side };
        onStroke(last ?? point, point);
        last = point;
    }

    return {
        handleLayout({ nativeEvent }) {
            side = nativeEvent.layout.width;
        },
        gesture: Gesture.Pan()
            .withTestId('scratch')
            .runOnJS(true)
            .minDistance(0)
            .maxPointers(1)
            .onBegin(moveTo)
            .onUpdate(moveTo)
            .onFinalize(() => {
                last = null;
            }),
    };
}

/** Covers its square parent, and calls `onCleared` once enough has been scratched off. */
export default function ScratchLayer({ onCleared }) {
    const [foil, setFoil] = useState(freshFoil);
    const [{ gesture, handleLayout }] = useState(() =>
        createScraper((from, to) => setFoil((before) => scratchFoil(before, from, to))),
    );
    const isCleared = clearedShare(foil) >= REVEAL_SHARE;

    useEffect(() => {
        if (isCleared) onCleared();
    }, [isCleared, onCleared]);

    return (
        <GestureDetector gesture={gesture}>
            <View
                testID="scratch-layer"
                aria-label="Scratch to reveal the winner"
                collapsable={false}
                onLayout={handleLayout}
                style={StyleSheet.absoluteFill}
                {...assistivePress(onCleared)}
            >
                <Foil foil={foil} />
            </View>
        </GestureDetector>
    );
}
