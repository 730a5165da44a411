import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';
import Button from '../components/Button.js';
import Failure from '../components/Failure.js';
import Header from '../components/Header.js';
import AdBreak from '../components/loading/AdBreak.js';
import HowToPlay from '../components/loading/HowToPlay.js';
import Shortfall from '../components/loading/Shortfall.js';
import Screen from '../components/Screen.js';
import StateView from '../components/StateView.js';
import SupportLink from '../components/support/SupportLink.js';
import useDeal from '../hooks/useDeal.js';
import useNow from '../hooks/useNow.js';
import useOpenOverHome from '../hooks/useOpenOverHome.js';
import useRunUp from '../hooks/useRunUp.js';
import useSettings from '../hooks/useSettings.js';
import useStartGame from '../hooks/useStartGame.js';
import useStores from '../hooks/useStores.js';
import useSupport from '../hooks/useSupport.js';
import { CATEGORY_LOOKS } from '../styles/looks.js';
import { roundDistance } from '../utils/format.js';
import { aboutFailure } from '../utils/supportMail.js';

export default function LoadingScreen({ navigation, route }) {
    const { wish, point, isRedeal } = route.params;
    const { name, emoji, hue } = CATEGORY_LOOKS[wish.category];
    const { settings } = useStores();
    const { unit } = useSettings();
    const now = useNow();
    const openOverHome = useOpenOverHome();
    const startGame = useStartGame();
    const contactSupport = useSupport();
    const { step, problem, radius, coverage, error, ...dealt } = useDeal(wish, point);
    const { ad, lesson, refusal } = useRunUp(wish, { ...dealt, isRedeal });

    useEffect(() => {
        if (step === 'lost') openOverHome('Location', { wish, problem });
    }, [step, wish, problem, openOverHome]);

    function handleTown(town) {
        settings.chooseTown(town);
        startGame(wish);
    }

    function renderStep() {
        const ways = { onRetry: () => startGame(wish), onSupport: contactSupport };

        if (error)
            return (
                <Failure icon={WifiOff} topic="Loading places" title="You're offline" cause={error.message} {...ways} />
            );
        if (refusal)
            return <Failure icon={Users} topic="Hosting" title="Couldn't open a group" cause={refusal} {...ways} />;
        if (coverage) {
            return (
                <Shortfall
                    category={wish.category}
                    coverage={coverage}
                    now={now}
                    unit={unit}
                    onCategory={(category) => startGame({ ...wish, category })}
                    onTown={handleTown}
                />
            );
        }
        if (ad) return <AdBreak {...ad} />;
        if (lesson) return <HowToPlay {...lesson} />;

        return (
            <StateView
                busy
                emoji={emoji}
                hue={hue}
                title={step === 'locating' ? 'Finding you' : 'Dealing your cards'}
                text={radius ? `Looking within ${roundDistance(radius, unit)}` : 'One moment'}
            />
        );
    }

    const footer = coverage && (
        <Button
            label="Try another town"
            icon={MapPin}
            look="quiet"
            onPress={() => navigation.navigate('Location', { wish })}
        />
    );

    return (
        <Screen header={<Header title={name} onClose={navigation.goBack} />} footer={footer}>
            {renderStep()}
            {coverage && <SupportLink onPress={() => contactSupport(aboutFailure('Too few places', name))} />}
        </Screen>
    );
}
