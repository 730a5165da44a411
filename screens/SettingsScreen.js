import Bell from 'lucide-react-native/icons/bell';
import CreditCard from 'lucide-react-native/icons/credit-card';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ruler from 'lucide-react-native/icons/ruler';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import Choices from '../components/Choices.js';
import Header from '../components/Header.js';
import Row from '../components/Row.js';
import Screen from '../components/Screen.js';
import SectionLabel from '../components/SectionLabel.js';
import EraseRow from '../components/settings/EraseRow.js';
import ReminderProblem from '../components/settings/ReminderProblem.js';
import Answers from '../components/support/Answers.js';
import SwitchRow from '../components/SwitchRow.js';
import { REMINDER_HOUR } from '../constants/times.js';
import useHandoff from '../hooks/useHandoff.js';
import useIsPro from '../hooks/useIsPro.js';
import useReminder from '../hooks/useReminder.js';
import useSettings from '../hooks/useSettings.js';
import useStores from '../hooks/useStores.js';
import useSupport from '../hooks/useSupport.js';
import { FREE_GAMES_PER_DAY } from '../rules/access.js';
import { UNITS } from '../rules/distance.js';
import { counted } from '../utils/format.js';
import { clockTime } from '../utils/time.js';

const SUBSCRIPTIONS_URL = Platform.select({
    android: 'https://play.google.com/store/account/subscriptions',
    default: 'https://apps.apple.com/account/subscriptions',
});

export default function SettingsScreen({ navigation }) {
    const { settings, hidden, overlay, eraseAll } = useStores();
    const { haptics, unit, manualLocation } = useSettings();
    const hiddenCount = useStore(hidden).places.length;
    const isPro = useIsPro();
    const reminder = useReminder();
    const handoff = useHandoff();
    const contactSupport = useSupport();

    async function handleErase() {
        await eraseAll();
        overlay.toast('All local data deleted');
        navigation.popToTop();
    }

    return (
        <Screen header={<Header title="Settings" onBack={navigation.goBack} />}>
            <SectionLabel>Plan</SectionLabel>
            <Row
                icon={Sparkles}
                title={isPro ? 'Pro' : 'Free'}
                subtitle={isPro ? 'Unlimited games, no ads, hosting' : `${FREE_GAMES_PER_DAY} games a day`}
                onPress={() => navigation.navigate('Paywall')}
                testID="plan"
            />
            <Row
                icon={CreditCard}
                title="Manage plan"
                subtitle="In your app store"
                onPress={() => handoff.open(SUBSCRIPTIONS_URL)}
            />

            <SectionLabel>Play</SectionLabel>
            <SwitchRow
                icon={Bell}
                title="Streak reminder"
                subtitle={`Every day at ${clockTime(REMINDER_HOUR)}`}
                isOn={reminder.isOn}
                onChange={reminder.turn}
            />
            <ReminderProblem
                problem={reminder.problem}
                onOpenSettings={handoff.openAppSettings}
                onSupport={contactSupport}
            />
            <SwitchRow
                icon={Vibrate}
                title="Haptics"
                isOn={haptics}
                onChange={(isOn) => settings.change({ haptics: isOn })}
            />
            <Row
                icon={Ruler}
                title="Distance"
                testID="unit-row"
                end={
                    <Choices
                        label="Distance unit"
                        options={UNITS}
                        chosen={unit}
                        onChoose={(chosen) => settings.change({ unit: chosen })}
                    />
                }
            />
            <Row
                icon={MapPin}
                title="Location"
                subtitle={manualLocation?.label ?? 'Using this phone'}
                onPress={() => navigation.navigate('Location')}
                testID="change-location"
            />
            <Row
                icon={EyeOff}
                title="Hidden places"
                subtitle={hiddenCount > 0 ? counted(hiddenCount, 'place') : 'None'}
                onPress={() => navigation.navigate('Hidden')}
                testID="open-hidden"
            />

            <SectionLabel>Help</SectionLabel>
            <Row icon={LifeBuoy} title="Support" subtitle="Write to us" onPress={contactSupport} testID="support" />
            <Answers />

            <SectionLabel>Your data</SectionLabel>
            <Row icon={Info} title="Privacy and data sources" onPress={() => navigation.navigate('Privacy')} />
            <EraseRow onErase={handleErase} onSupport={contactSupport} />
        </Screen>
    );
}
