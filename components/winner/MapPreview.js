import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { palette } from '../../styles/palette.js';
import { radius } from '../../styles/spacing.js';
import Emoji from '../Emoji.js';

const BLOCK = 32;

function DrawnPin({ emoji }) {
    return (
        <>
            <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
                <Defs>
                    <Pattern id="blocks" patternUnits="userSpaceOnUse" width={BLOCK} height={BLOCK}>
                        <Path d={`M${BLOCK / 2} 0V${BLOCK}M0 ${BLOCK / 2}H${BLOCK}`} stroke={palette.border} />
                    </Pattern>
                </Defs>
                <Rect width="100%" height="100%" fill="url(#blocks)" />
            </Svg>
            <View style={styles.pin}>
                <View style={styles.upright}>
                    <Emoji size={22}>{emoji}</Emoji>
                </View>
            </View>
        </>
    );
}

export default function MapPreview({ place, emoji, PlaceMap }) {
    return (
        <View aria-hidden testID={PlaceMap ? 'native-map' : 'drawn-pin'} style={styles.frame}>
            {PlaceMap ? <PlaceMap lat={place.lat} lng={place.lng} /> : <DrawnPin emoji={emoji} />}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        height: 128,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radius.row,
        backgroundColor: palette.dialog,
        pointerEvents: 'none',
    },
    pin: {
        width: 46,
        height: 46,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 23,
        borderBottomRightRadius: 3,
        backgroundColor: palette.text,
        boxShadow: `0 0 18px ${palette.accent}`,
        transform: [{ translateY: -6 }, { rotate: '45deg' }],
    },
    upright: { transform: [{ rotate: '-45deg' }] },
});
