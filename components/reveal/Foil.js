import Svg, { Defs, LinearGradient, Path, Pattern, Stop } from 'react-native-svg';
import { FOIL_SIZE } from '../../rules/foil.js';
import { gradients, palette } from '../../styles/palette.js';

// Each row overlaps the next a little, so that no seam shows between them.
const ROW_HEIGHT = 1.3;
const TILE = 60;

const questionMarkAt = (x, y) => `M${x} ${y}a4.5 4.5 0 1 1 7 3.7c-1.6 1-2.5 1.8-2.5 3.8m0 5v.1`;

const PAINTS = (
    <Defs>
        <LinearGradient id="sheen" gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={FOIL_SIZE} y2={FOIL_SIZE}>
            {gradients.foil.map((color, at) => (
                <Stop key={color} offset={at / (gradients.foil.length - 1)} stopColor={color} />
            ))}
        </LinearGradient>
        <Pattern id="marks" patternUnits="userSpaceOnUse" width={TILE} height={TILE}>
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

function outlineOf(foil) {
    return foil
        .flatMap((stretches, row) => stretches.map(([start, end]) => `M${start} ${row}H${end}v${ROW_HEIGHT}H${start}z`))
        .join('');
}

export default function Foil({ foil }) {
    const outline = outlineOf(foil);

    return (
        <Svg width="100%" height="100%" viewBox={`0 0 ${FOIL_SIZE} ${FOIL_SIZE}`}>
            {PAINTS}
            <Path d={outline} fill="url(#sheen)" />
            <Path d={outline} fill="url(#marks)" />
        </Svg>
    );
}
