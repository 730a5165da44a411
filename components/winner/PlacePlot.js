import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { palette } from '../../styles/palette.js';
import { FOCUS_RADIUS, plotPlaces } from '../../utils/plot.js';
import AppText from '../AppText.js';
import Emoji from '../Emoji.js';

const SPOT_SIZE = 64;

function Spot({ x, y, children }) {
    return <View style={[styles.spot, { left: x - SPOT_SIZE / 2, top: y - SPOT_SIZE / 2 }]}>{children}</View>;
}

function Drawing({ focus, others, position, unit, box }) {
    const places = { focus: focus.place, others: others.map(({ place }) => place), position, unit };
    const { you, pin, centre, rings, labels, marks } = plotPlaces(places, box);

    return (
        <>
            <Svg width={box.width} height={box.height}>
                {rings.map((radius) => (
                    <Circle key={radius} cx={centre.x} cy={centre.y} r={radius} stroke={palette.border} fill="none" />
                ))}
                {you && (
                    <>
                        <Line
                            x1={you.x}
                            y1={you.y}
                            x2={pin.x}
                            y2={pin.y}
                            stroke={palette.accentText}
                            strokeWidth={2}
                            strokeLinecap="round"
                            strokeDasharray={[3, 6]}
                        />
                        <Circle cx={you.x} cy={you.y} r={6} fill={palette.sky} stroke={palette.text} strokeWidth={2} />
                    </>
                )}
            </Svg>
            {labels.map(({ x, y, text }) => (
                <Spot key={text} x={x} y={y}>
                    <AppText variant="label" allowFontScaling={false} style={styles.label}>
                        {text}
                    </AppText>
                </Spot>
            ))}
            {others.map(({ id, emoji }, at) => (
                <Spot key={id} x={marks[at].x} y={marks[at].y}>
                    <Emoji size={17}>{emoji}</Emoji>
                </Spot>
            ))}
            <Spot x={pin.x} y={pin.y}>
                <View style={styles.pin}>
                    <Emoji size={21}>{focus.emoji}</Emoji>
                </View>
            </Spot>
        </>
    );
}

/** A game's places as they lie around the player, for where there is no native map. It fills its parent. */
export default function PlacePlot(props) {
    const [box, setBox] = useState(null);

    return (
        <View
            testID="place-plot"
            style={StyleSheet.absoluteFill}
            onLayout={(event) => setBox(event.nativeEvent.layout)}
        >
            {box?.width > 0 && <Drawing {...props} box={box} />}
        </View>
    );
}

const styles = StyleSheet.create({
    spot: { position: 'absolute', width: SPOT_SIZE, height: SPOT_SIZE, alignItems: 'center', justifyContent: 'center' },
    label: { letterSpacing: 0, textTransform: 'none' },
    pin: {
        width: 2 * FOCUS_RADIUS,
        height: 2 * FOCUS_RADIUS,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 3,
        borderColor: palette.accent,
        borderRadius: FOCUS_RADIUS,
        backgroundColor: palette.card,
        boxShadow: `0 0 14px ${palette.accent}`,
    },
});
