import { Text } from 'react-native';
import { palette } from '../styles/palette.js';

export default function Emoji({ size, children }) {
    return (
        <Text
            aria-hidden
            allowFontScaling={false}
            style={{ fontSize: size, lineHeight: size * 1.25, color: palette.text }}
        >
            {children}
        </Text>
    );
}
