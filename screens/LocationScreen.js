import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import Button from '../components/Button.js';
import Header from '../components/Header.js';
import situationOf from '../components/location/situations.js';
import TownResults from '../components/location/TownResults.js';
import Screen from '../components/Screen.js';
import StateView from '../components/StateView.js';
import SupportLink from '../components/support/SupportLink.js';
import TextField from '../components/TextField.js';
import useHandoff from '../hooks/useHandoff.js';
import useServices from '../hooks/useServices.js';
import useSettings from '../hooks/useSettings.js';
import useStores from '../hooks/useStores.js';
import useSupport from '../hooks/useSupport.js';
import useTownSearch from '../hooks/useTownSearch.js';
import { TOWN_QUERY_MAX } from '../rules/search.js';
import { townName } from '../utils/format.js';
import { aboutFailure } from '../utils/supportMail.js';

/** Gives the locator a town or a position. `withoutPrecision` is `{ label, onPress }`: a way on from a rough one. */
export default function LocationScreen({ navigation, withoutPrecision }) {
    const { clock } = useServices();
    const { locator, overlay } = useStores();
    const { manualLocation } = useSettings();
    const handoff = useHandoff();
    const contactSupport = useSupport();
    const { isLocating, error } = useStore(locator);
    const situation = useStore(locator, situationOf);
    const [{ text, isTyping }, setField] = useState({ text: '', isTyping: false });
    const search = useTownSearch(text);
    const { icon, hue, title, isFault, isApproximate } = situation;

    useEffect(() => {
        if (isLocating || isTyping || !(isFault || isApproximate)) return undefined;
        // The player may be back from the settings. On Android a prompt is itself a return, so this one shows none.
        return clock.onResume(() => locator.locate(null));
    }, [isLocating, isTyping, isFault, isApproximate, clock, locator]);

    function handleType(typed) {
        // A position that came late would take the screen from under the player's thumbs.
        if (isLocating || situation.isListening) locator.stop();
        setField({ text: typed, isTyping: typed.trim() !== '' });
    }

    function endTyping() {
        Keyboard.dismiss();
        setField({ text, isTyping: false });
    }

    function handleOpenSettings() {
        endTyping();
        handoff.openAppSettings();
    }

    async function handleLocate() {
        endTyping();
        await locator.locate(isApproximate ? 'precision' : 'access');
        if (situation.again && situationOf(locator.getState()) === situation) overlay.toast(situation.again);
    }

    const subtitle = manualLocation ? `Set to ${townName(manualLocation)}` : 'Type a town or use your location';
    const header = <Header title="Where are you?" subtitle={subtitle} onBack={navigation.goBack} />;
    const action = situation.needsSettings
        ? { label: 'Open settings', icon: Settings, onPress: handleOpenSettings, testID: 'open-app-settings' }
        : {
              label: isApproximate ? 'Use precise location' : 'Use my location',
              icon: LocateFixed,
              onPress: handleLocate,
              testID: 'use-location',
          };
    const footer = (
        <>
            <Button
                look={isTyping || isFault || situation.isListening ? 'quiet' : 'main'}
                busy={isLocating}
                {...action}
            />
            {isApproximate && !isTyping && withoutPrecision && (
                <Button look="quiet" testID="without-precision" {...withoutPrecision} />
            )}
        </>
    );

    return (
        <Screen header={header} footer={footer}>
            <TextField
                icon={Search}
                label="Town, district or coordinates"
                placeholder="Town or coordinates"
                enterKeyHint="go"
                value={text}
                maxLength={TOWN_QUERY_MAX}
                onChangeText={handleType}
                onSubmitEditing={() => !search.isSearching && search.towns[0] && locator.chooseTown(search.towns[0])}
                testID="town-input"
            />
            {!isTyping && (
                <StateView icon={icon} hue={hue} title={title} text={situation.text} busy={situation.isListening}>
                    {isFault && <SupportLink onPress={() => contactSupport(aboutFailure('Location', title, error))} />}
                </StateView>
            )}
            <TownResults search={search} onChoose={locator.chooseTown} onSupport={contactSupport} />
        </Screen>
    );
}
