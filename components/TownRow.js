import MapPin from 'lucide-react-native/icons/map-pin';
import Row from './Row.js';

export default function TownRow({ town, note, onPress, testID }) {
    return (
        <Row
            icon={MapPin}
            title={town.name}
            subtitle={[town.isPin && 'Your pin', note, town.area]}
            onPress={() => onPress(town)}
            testID={testID}
        />
    );
}
