import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import useOpenOverHome from '../hooks/useOpenOverHome.js';
import useServices from '../hooks/useServices.js';
import useStores from '../hooks/useStores.js';
import createStartMachine from '../stores/startMachine.js';
import HostScreen from './HostScreen.js';
import LoadingScreen from './LoadingScreen.js';
import LocationScreen from './LocationScreen.js';
import PaywallScreen from './PaywallScreen.js';
import ThanksScreen from './ThanksScreen.js';

/** Runs the start of a game, and shows the screen for the step that it has reached. */
export default function StartScreen({ navigation, route }) {
    const stores = useStores();
    const services = useServices();
    const openOverHome = useOpenOverHome();
    const isFocused = useIsFocused();
    const [machine] = useState(() => createStartMachine(route.params, stores, services));
    const { step, request, deal } = useStore(machine);

    useLayoutEffect(() => machine.run(), [machine]);

    useLayoutEffect(() => {
        if (!isFocused) return;
        if (step === 'play') openOverHome('Game', { deal });
        if (step === 'lobby') openOverHome('Group');
        if (step === 'unreachable') navigation.popToTop();
    }, [step, deal, isFocused, navigation, openOverHome]);

    switch (step) {
        case 'gate':
            return null;
        case 'paywall':
            return <PaywallScreen navigation={navigation} request={request} onPlay={() => machine.restart()} />;
        case 'thanks':
            return <ThanksScreen navigation={navigation} request={request} onPlay={() => machine.restart()} />;
        case 'setup':
            return <HostScreen navigation={navigation} request={request} onCreate={machine.restart} />;
        case 'location':
            return <LocationScreen navigation={navigation} />;
        case 'approximate':
            return (
                <LocationScreen
                    navigation={navigation}
                    withoutPrecision={{ label: 'Drop Walkable', onPress: () => machine.dropMustHave('walkable') }}
                />
            );
        default:
            return <LoadingScreen navigation={navigation} machine={machine} />;
    }
}
