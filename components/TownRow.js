import MapPin from 'lucide-react-native/icons/map-pin';
import { dotted } from '../utils/format.js';
import Row from './Row.js';

export default function TownRow({ town, note, onPress, testID }) {
    const subtitle = dotted([note, town.area]);
    return <Row icon={MapPin} title={town.name} subtitle={subtitle} onPress={() => onPress(town)} testID={testID} />;
}
