import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';
import { palette } from '../styles/palette.js';
import { aboutFailure } from '../utils/supportMail.js';
import Button from './Button.js';
import StateView from './StateView.js';
import SupportLink from './support/SupportLink.js';

/** A whole screen's worth of failure: its cause, a retry, and Support about `topic`. */
export default function Failure({ icon, topic, title, error, text = error.message, onRetry, onSupport }) {
    return (
        <>
            <StateView icon={icon} hue={palette.amber} title={title} text={text} />
            <View>
                <Button label="Retry" icon={RotateCcw} onPress={onRetry} testID="retry" />
                <SupportLink onPress={() => onSupport(aboutFailure(topic, error))} />
            </View>
        </>
    );
}
