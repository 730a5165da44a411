import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import Button from '../components/Button.js';
import Header from '../components/Header.js';
import Notice from '../components/Notice.js';
import Screen from '../components/Screen.js';
import StateView from '../components/StateView.js';
import SupportLink from '../components/support/SupportLink.js';
import TextButton from '../components/TextButton.js';
import TextField from '../components/TextField.js';
import TownResults from '../components/TownResults.js';
import useHandoff from '../hooks/useHandoff.js';
import useServices from '../hooks/useServices.js';
import useStartGame from '../hooks/useStartGame.js';
import useStores from '../hooks/useStores.js';
import useSupport from '../hooks/useSupport.js';
import useTownSearch from '../hooks/useTownSearch.js';
import { TOWN_QUERY_MAX } from '../rules/search.js';
import { aboutFailure } from '../utils/supportMail.js';

const PROBLEMS = {
    denied: { title: 'Location was not allowed', text: 'No problem. Type a town instead and play around there.' },
    blocked: {
        title: 'Location is blocked for Whimbout',
        text: "Type a town instead, or allow it in your phone's settings.",
    },
    off: { title: 'Location is switched off', text: 'Type a town instead, or switch it on and try again.' },
    'no-fix': { title: "We couldn't find your position", text: 'Type a town instead, or try again near a window.' },
};

export default function LocationScreen({ navigation, route }) {
    const { wish, problem: firstProblem } = route.params ?? {};
    const { location } = useServices();
    const { settings } = useStores();
    const startGame = useStartGame();
    const handoff = useHandoff();
    const contactSupport = useSupport();
    const [problem, setProblem] = useState(firstProblem);
    const [isLocating, setLocating] = useState(false);
    const [text, setText] = useState('');
    const search = useTownSearch(text);
    const notice = PROBLEMS[problem];

    const carryOn = (point) => (wish ? startGame(wish, { point }) : navigation.goBack());

    function handleTown(town) {
        settings.chooseTown(town);
        carryOn();
    }

    async function handleUseLocation() {
        setLocating(true);
        const found = await location.askAndLocate();
        setLocating(false);
        setProblem(found.problem);
        // The player may have picked a town while the prompt was up.
        if (found.problem || !navigation.isFocused()) return;
        settings.chooseDevicePosition();
        carryOn(found.point);
    }

    const header = (
        <Header title="Where are you?" subtitle="Type a town or use your location" onBack={navigation.goBack} />
    );
    const footer = (
        <Button
            label="Use my location"
            icon={LocateFixed}
            look={notice || search.query ? 'quiet' : 'main'}
            busy={isLocating}
            onPress={handleUseLocation}
            testID="use-location"
        />
    );

    return (
        <Screen header={header} footer={footer}>
            <TextField
                icon={Search}
                label="Town or city"
                placeholder="Town or city"
                enterKeyHint="go"
                value={text}
                maxLength={TOWN_QUERY_MAX}
                onChangeText={setText}
                onSubmitEditing={() => !search.isSearching && search.towns[0] && handleTown(search.towns[0])}
                testID="town-input"
            />
            <TownResults search={search} onChoose={handleTown} onSupport={contactSupport} />
            {!search.query && notice && (
                <Notice icon={MapPinOff} {...notice}>
                    {problem === 'blocked' && <TextButton label="Open settings" onPress={handoff.openAppSettings} />}
                    <SupportLink onPress={() => contactSupport(aboutFailure(notice.title))} />
                </Notice>
            )}
            {!search.query && !notice && (
                <StateView
                    icon={MapPin}
                    title="Find what's close"
                    text="Your position is only used to find places. It leaves this phone rounded to about a block."
                />
            )}
        </Screen>
    );
}
