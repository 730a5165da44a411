import { FlashList } from '@shopify/flash-list';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import Emoji from '../components/Emoji.js';
import Header from '../components/Header.js';
import Row from '../components/Row.js';
import Screen from '../components/Screen.js';
import StateView from '../components/StateView.js';
import TextButton from '../components/TextButton.js';
import { REASON_WORDS } from '../constants/hideReasons.js';
import useStores from '../hooks/useStores.js';
import { space } from '../styles/spacing.js';
import { dotted, fullName } from '../utils/format.js';

export default function HiddenScreen({ navigation }) {
    const { hidden } = useStores();
    const { places } = useStore(hidden);
    const hasPlaces = places.length > 0;

    function renderRow({ item: place }) {
        const title = fullName({ name: place.providerId, ...place });
        return (
            <Row
                start={<Emoji size={26}>{place.emoji}</Emoji>}
                title={title}
                subtitle={dotted([REASON_WORDS[place.reason]?.label, place.town])}
                end={
                    <TextButton
                        label="Bring back"
                        aria-label={`Bring back ${title}`}
                        onPress={() => hidden.unhide(place)}
                        testID="unhide"
                    />
                }
                testID="hidden-place"
                style={styles.row}
            />
        );
    }

    const header = (
        <Header title="Hidden places" subtitle={hasPlaces && 'Never dealt on this phone'} onBack={navigation.goBack} />
    );

    return (
        <Screen header={header} fixed={hasPlaces}>
            {hasPlaces ? (
                <FlashList data={places} keyExtractor={(place) => place.providerId} renderItem={renderRow} />
            ) : (
                <StateView
                    icon={EyeOff}
                    title="Nothing is hidden"
                    text={'Tap "Not this one?" on any place\'s page, and it stays out of your games.'}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    row: { marginBottom: space.tight },
});
