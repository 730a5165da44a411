import Sparkles from 'lucide-react-native/icons/sparkles';
import Button from '../components/Button.js';
import Header from '../components/Header.js';
import Screen from '../components/Screen.js';
import StateView from '../components/StateView.js';
import { CATEGORY_LOOKS } from '../styles/looks.js';

/** Stands between a purchase and the game that led to it, so that no clock starts under the store's own sheet. */
export default function ThanksScreen({ navigation, request, onPlay }) {
    const label = request.hosting ? 'Host a group' : `Play ${CATEGORY_LOOKS[request.category].name}`;

    return (
        <Screen
            header={<Header title="Whimbout Pro" onClose={navigation.goBack} />}
            footer={<Button label={label} onPress={onPlay} testID="play-when-ready" />}
        >
            <StateView
                icon={Sparkles}
                title="Thank you"
                text="You now have unlimited games, no ads, and groups of your own. Start whenever you're ready."
            />
        </Screen>
    );
}
