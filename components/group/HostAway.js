import Hourglass from 'lucide-react-native/icons/hourglass';
import { CODE_HELD_MS } from '../../rules/group.js';
import { palette } from '../../styles/palette.js';
import Button from '../Button.js';
import Header from '../Header.js';
import Screen from '../Screen.js';
import StateView from '../StateView.js';

const ADVICE = `They may only be sending the invite. If they are back within ${CODE_HELD_MS / 60000} minutes, you'll go straight in.`;

export default function HostAway({ code, onBack, onLeave }) {
    return (
        <Screen
            header={<Header title={`Group ${code}`} onBack={onBack} />}
            footer={<Button label="Stop waiting" look="quiet" onPress={onLeave} testID="stop-waiting" />}
        >
            <StateView busy icon={Hourglass} hue={palette.amber} title="Host left" text={ADVICE} />
        </Screen>
    );
}
