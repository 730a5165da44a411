import { FlashList } from '@shopify/flash-list';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../components/AppText.js';
import ChipButton from '../components/ChipButton.js';
import DottedText from '../components/DottedText.js';
import Emoji from '../components/Emoji.js';
import Header from '../components/Header.js';
import Panel from '../components/Panel.js';
import Screen from '../components/Screen.js';
import StateView from '../components/StateView.js';
import { REASON_WORDS } from '../constants/hideReasons.js';
import useStores from '../hooks/useStores.js';
import { space } from '../styles/spacing.js';
import { fullName } from '../utils/format.js';

export default function HiddenScreen({ navigation }) {
    const { hidden } = useStores();
    const { places } = useStore(hidden);
    const hasPlaces = places.length > 0;

    function renderRow({ item: place }) {
        const title = fullName({ name: place.providerId, ...place });
        return (
            <Panel testID="hidden-place" style={styles.place}>
                <Emoji size={26}>{place.emoji}</Emoji>
                <View style={styles.words}>
                    <AppText variant="strong">{title}</AppText>
                    <DottedText parts={[REASON_WORDS[place.reason]?.label, place.town]} variant="small" />
                    <ChipButton
                        label="Bring back"
                        icon={Undo2}
                        aria-label={`Bring back ${title}`}
                        onPress={() => hidden.unhide(place)}
                        testID="unhide"
                    />
                </View>
            </Panel>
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
    place: { flexDirection: 'row', marginBottom: space.tight, paddingBottom: space.hair },
    words: { flex: 1, alignItems: 'flex-start' },
});
