import Navigation from 'lucide-react-native/icons/navigation';
import { distanceAway, fullName } from '../../utils/format.js';
import ChipButton from '../ChipButton.js';
import Row from '../Row.js';

/** For when the winner turns out to be full or shut. */
export default function RunnerUp({ place, card, unit, onDirections }) {
    return (
        <Row
            title={`Runner-up: ${fullName(place)}`}
            subtitle={distanceAway(card.distanceM, unit)}
            end={
                <ChipButton
                    label="Directions"
                    icon={Navigation}
                    aria-label="Directions to the runner-up"
                    onPress={onDirections}
                    testID="runner-up-directions"
                />
            }
        />
    );
}
