import Clock from 'lucide-react-native/icons/clock';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tag from 'lucide-react-native/icons/tag';
import { REASON_WORDS } from '../../constants/hideReasons.js';
import { HIDE_REASONS } from '../../rules/hiding.js';
import Row from '../Row.js';

const ICONS = { closed: DoorClosed, hours: Clock, spot: MapPin, card: Tag, taste: EyeOff };

export default function ReasonList({ onChoose }) {
    return HIDE_REASONS.map((reason) => (
        <Row
            key={reason}
            icon={ICONS[reason]}
            title={REASON_WORDS[reason].label}
            onPress={() => onChoose(reason)}
            testID={`reason-${reason}`}
        />
    ));
}
