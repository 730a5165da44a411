import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { radius } from '../../styles/spacing.js';
import Emoji from '../Emoji.js';

// Android paints an SVG into a bitmap of its full size, so the light is drawn small and then enlarged.
const LIGHT = { drawnSize: 120, across: 5 };
const RINGS = [
    { across: 1.7, alpha: '52' },
    { across: 2.6, alpha: '24' },
];

const square = (side) => ({ width: side, height: side });

/** A card's picture in a pool of its own light, which spills as far as the card lets it. */
export default function CardPicture({ emoji, hue, size }) {
    const id = useId();

    return (
        <View style={styles.picture}>
            <View
                aria-hidden
                style={[styles.light, { transform: [{ scale: (size * LIGHT.across) / LIGHT.drawnSize }] }]}
            >
                <Svg {...square(LIGHT.drawnSize)}>
                    <Defs>
                        <RadialGradient id={id}>
                            <Stop offset={0} stopColor={hue} stopOpacity={0.62} />
                            <Stop offset={0.4} stopColor={hue} stopOpacity={0.26} />
                            <Stop offset={1} stopColor={hue} stopOpacity={0} />
                        </RadialGradient>
                    </Defs>
                    <Circle cx="50%" cy="50%" r="50%" fill={`url(#${id})`} />
                </Svg>
            </View>
            {RINGS.map(({ across, alpha }) => (
                <View key={across} style={[styles.ring, square(size * across), { borderColor: hue + alpha }]} />
            ))}
            <Emoji size={size}>{emoji}</Emoji>
        </View>
    );
}

const styles = StyleSheet.create({
    picture: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
    light: { position: 'absolute' },
    ring: { position: 'absolute', borderWidth: 1, borderRadius: radius.round },
});
