import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ActivityIndicator } from 'react-native';
import { palette } from '../../styles/palette.js';
import { aboutFailure } from '../../utils/supportMail.js';
import Notice from '../Notice.js';
import Row from '../Row.js';
import SupportLink from '../support/SupportLink.js';
import TextButton from '../TextButton.js';
import TownRow from '../TownRow.js';

export default function TownResults({ search, onChoose, onSupport }) {
    const { towns, hint, error, isSearching, foundNothing, retry } = search;

    if (error) {
        return (
            <Notice icon={WifiOff} title="Town search failed" text={error.message}>
                <TextButton label="Retry" onPress={retry} />
                <SupportLink onPress={() => onSupport(aboutFailure('Town search', error))} />
            </Notice>
        );
    }
    if (foundNothing) {
        return (
            <Row
                role="alert"
                icon={SearchX}
                title={hint ?? 'No towns found'}
                subtitle={!hint && 'Check the spelling, or try a bigger town nearby'}
            />
        );
    }
    if (isSearching && towns.length === 0)
        return <ActivityIndicator aria-label="Searching" color={palette.accentText} />;

    return towns.map((town) => (
        <TownRow
            key={`${town.label} ${town.lat}`}
            town={town}
            note={!town.covered && 'No places yet'}
            onPress={onChoose}
            testID="town-suggestion"
        />
    ));
}
