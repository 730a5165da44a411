import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Pattern, Stop } from 'react-native-svg';
import { FOIL_SIZE } from '../../rules/foil.js';
import { gradients, palette } from '../../styles/palette.js';

const STRIP_ROWS = 30;
const STRIP_TOPS = Array.from({ length: FOIL_SIZE / STRIP_ROWS }, (_, strip) => strip * STRIP_ROWS);

// Rows overlap a little, and so do strips, so that no seam shows between them.
const ROW_OVERLAP = 0.3;
const DRAWN_ROWS = STRIP_ROWS + 2;
const TILE = 60;

const questionMarkAt = (x, y) => `M${x} ${y}a4.5 4.5 0 1 1 7 3.7c-1.6 1-2.5 1.8-2.5 3.8m0 5v.1`;
const shareOfFoil = (rows) => `${(100 * rows) / FOIL_SIZE}%`;

const Paints = memo(function Paints({ id }) {
    return (
        <Defs>
            <LinearGradient
                id={`sheen${id}`}
                gradientUnits="userSpaceOnUse"
                x1={0}
                y1={0}
                x2={FOIL_SIZE}
                y2={FOIL_SIZE}
            >
                {gradients.foil.map((color, at) => (
                    <Stop key={color} offset={at / (gradients.foil.length - 1)} stopColor={color} />
                ))}
            </LinearGradient>
            <Pattern id={`marks${id}`} patternUnits="userSpaceOnUse" width={TILE} height={TILE}>
                <Path
                    d={questionMarkAt(10, 12) + questionMarkAt(40, 42)}
                    fill="none"
                    stroke={palette.text}
                    strokeOpacity={0.25}
                    strokeWidth={2.6}
                    strokeLinecap="round"
                />
            </Pattern>
        </Defs>
    );
});

function outlineOf(rows, top) {
    const bar = ([start, end], row) => `M${start} ${top + row}H${end}v${1 + ROW_OVERLAP}H${start}z`;
    return rows.flatMap((stretches, row) => stretches.map((stretch) => bar(stretch, row))).join('');
}

const Strip = memo(
    function Strip({ rows, top }) {
        const outline = outlineOf(rows, top);

        return (
            <View style={[styles.strip, { top: shareOfFoil(top) }]}>
                <Svg
                    width="100%"
                    height="100%"
                    viewBox={`0 ${top} ${FOIL_SIZE} ${DRAWN_ROWS}`}
                    preserveAspectRatio="none"
                >
                    <Paints id={top} />
                    <Path d={outline} fill={`url(#sheen${top})`} />
                    <Path d={outline} fill={`url(#marks${top})`} />
                </Svg>
            </View>
        );
    },
    (before, after) => before.rows.every((row, at) => row === after.rows[at]),
);

/** A phone parses and paints a whole SVG whenever it changes, so each strip is its own, and a stroke redraws few. */
export default function Foil({ foil }) {
    return STRIP_TOPS.map((top) => <Strip key={top} top={top} rows={foil.slice(top, top + DRAWN_ROWS)} />);
}

const styles = StyleSheet.create({
    strip: { position: 'absolute', left: 0, right: 0, height: shareOfFoil(DRAWN_ROWS), pointerEvents: 'none' },
});
