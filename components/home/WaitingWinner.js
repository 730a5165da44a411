import Gift from 'lucide-react-native/icons/gift';
import { CATEGORY_LOOKS } from '../../styles/looks.js';
import { palette } from '../../styles/palette.js';
import Row from '../Row.js';

export default function WaitingWinner({ category, onPress }) {
    return (
        <Row
            icon={Gift}
            hue={palette.lemon}
            title="Your winner is waiting"
            subtitle={[CATEGORY_LOOKS[category].name, 'Scratch it off']}
            onPress={onPress}
            testID="waiting-winner"
        />
    );
}
