import MapPin from 'lucide-react-native/icons/map-pin';
import Row from './Row.js';

export default function TownRow({ town, note, onPress, testID }) {
    const subtitle = [note, town.area].filter(Boolean).join(' · ');
    return <Row icon={MapPin} title={town.name} subtitle={subtitle} onPress={() => onPress(town)} testID={testID} />;
}
