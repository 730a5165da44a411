import MapPin from 'lucide-react-native/icons/map-pin';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo } from 'react';
import { useStore } from 'zustand';
import Button from '../components/Button.js';
import Delayed from '../components/Delayed.js';
import Failure from '../components/Failure.js';
import Header from '../components/Header.js';
import AdBreak from '../components/loading/AdBreak.js';
import HowToPlay from '../components/loading/HowToPlay.js';
import NoGame from '../components/loading/NoGame.js';
import OtherCategories from '../components/loading/OtherCategories.js';
import Progress from '../components/loading/Progress.js';
import Shortfall from '../components/loading/Shortfall.js';
import Screen from '../components/Screen.js';
import useNow from '../hooks/useNow.js';
import useServices from '../hooks/useServices.js';
import useSettings from '../hooks/useSettings.js';
import useSupport from '../hooks/useSupport.js';
import { CATEGORY_IDS, isCategoryLocked, NIGHT_CLOSES_HOUR, NIGHT_OPENS_HOUR } from '../rules/categories.js';
import { MUST_HAVES, mustHavesIn } from '../rules/mustHaves.js';
import { CATEGORY_LOOKS } from '../styles/looks.js';
import { dotted } from '../utils/format.js';
import { clockTime } from '../utils/time.js';

// A quicker deal would only flash it.
const PROGRESS_AFTER_MS = 200;

function Step({ machine }) {
    const { step, request, measuredFrom, radius, shortfall, coverage, error } = useStore(machine);
    const { category } = request;
    const { name, hue } = CATEGORY_LOOKS[category];
    const { AdSlot } = useServices();
    const { unit, manualLocation } = useSettings();
    const now = useNow();
    const contactSupport = useSupport();

    const handleRestart = () => machine.restart();
    const handleCategory = (id) => machine.restart({ category: id });
    const others = CATEGORY_IDS.filter((id) => id !== category && !isCategoryLocked(id, now));
    const failure = { error, onRetry: handleRestart, onSupport: contactSupport };

    switch (step) {
        case 'locked':
            return (
                <>
                    <NoGame
                        icon={Sunrise}
                        hue={hue}
                        title="That's it for tonight"
                        text={`${name} closes at ${clockTime(NIGHT_CLOSES_HOUR)} and unlocks at ${clockTime(NIGHT_OPENS_HOUR)}.`}
                    />
                    <OtherCategories title="Try another mood" ids={others} onPress={handleCategory} />
                </>
            );
        case 'shortfall':
            return (
                <Shortfall
                    {...shortfall}
                    category={category}
                    others={others}
                    coverage={coverage}
                    town={manualLocation}
                    unit={unit}
                    onCategory={handleCategory}
                    onTown={machine.chooseTown}
                    onSupport={contactSupport}
                />
            );
        case 'failed':
            return <Failure icon={WifiOff} topic="Loading places" title="You're offline" {...failure} />;
        case 'refused':
            return <Failure icon={Users} topic="Hosting" title="Couldn't open a group" {...failure} />;
        case 'ad':
            return <AdBreak AdSlot={AdSlot} onDone={machine.finishAd} />;
        case 'lesson':
            return <HowToPlay onDone={machine.finishLesson} />;
        default:
            return (
                <Delayed ms={PROGRESS_AFTER_MS}>
                    <Progress
                        step={step}
                        category={category}
                        radius={radius}
                        unit={unit}
                        isApproximate={measuredFrom === 'approximate'}
                    />
                </Delayed>
            );
    }
}

function WayOn({ machine, cause, mustHave }) {
    if (cause === 'mustHave') {
        const label = `Drop ${MUST_HAVES[mustHave].label}`;
        return <Button label={label} onPress={() => machine.dropMustHave(mustHave)} testID="drop-must-have" />;
    }
    if (cause === 'shut')
        return <Button label="Play anyway" look="quiet" onPress={machine.playAnyway} testID="play-anyway" />;
    return <Button label="Try another town" icon={MapPin} look="quiet" onPress={machine.changeLocation} />;
}

/** The steps of a quick start redraw nothing round them. */
export default memo(function LoadingScreen({ navigation, machine }) {
    const category = useStore(machine, ({ request }) => request.category);
    const shortfall = useStore(machine, (state) => state.step === 'shortfall' && state.shortfall);
    const { mustHaves } = useSettings();
    const subtitle = dotted(mustHavesIn(category, mustHaves).map((id) => MUST_HAVES[id].label));

    return (
        <Screen
            header={<Header title={CATEGORY_LOOKS[category].name} subtitle={subtitle} onClose={navigation.goBack} />}
            footer={shortfall && <WayOn machine={machine} {...shortfall} />}
        >
            <Step machine={machine} />
        </Screen>
    );
});
