import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PortalHost } from '@rn-primitives/portal';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Boundary from './components/Boundary.js';
import useInviteLinks from './hooks/useInviteLinks.js';
import { ServicesContext } from './hooks/useServices.js';
import { StoresContext } from './hooks/useStores.js';
import ChangeLocationScreen from './screens/ChangeLocationScreen.js';
import CrashScreen from './screens/CrashScreen.js';
import GameScreen from './screens/GameScreen.js';
import GroupScreen from './screens/GroupScreen.js';
import HiddenScreen from './screens/HiddenScreen.js';
import HistoryScreen from './screens/HistoryScreen.js';
import HomeScreen from './screens/HomeScreen.js';
import JoinScreen from './screens/JoinScreen.js';
import Overlays from './screens/Overlays.js';
import PaywallScreen from './screens/PaywallScreen.js';
import PlaceScreen from './screens/PlaceScreen.js';
import PrivacyScreen from './screens/PrivacyScreen.js';
import RevealScreen from './screens/RevealScreen.js';
import SettingsScreen from './screens/SettingsScreen.js';
import StartScreen from './screens/StartScreen.js';
import WinnerScreen from './screens/WinnerScreen.js';
import createStores from './stores/createStores.js';
import { FADE_MS, watchReducedMotion } from './styles/motion.js';
import { palette } from './styles/palette.js';
import { fontFiles } from './styles/type.js';

SplashScreen.preventAutoHideAsync();

const Stack = createNativeStackNavigator();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: palette.ground } };
const FADE = { headerShown: false, animation: 'fade', animationDuration: FADE_MS };
const DRILL_IN = { animation: 'slide_from_right' };

// Swipe-back covers the whole screen on iOS 26, and would take the swipes and scratches.
const MID_GAME = { gestureEnabled: false };
const MID_GAME_SCREENS = ['Game', 'Group', 'Reveal'];

function Navigator({ onScreen }) {
    const inviteLinks = useInviteLinks();

    return (
        <NavigationContainer
            theme={THEME}
            linking={inviteLinks}
            documentTitle={{ enabled: false }}
            onStateChange={({ routes, index }) => onScreen(routes[index].name)}
        >
            <Stack.Navigator screenOptions={FADE}>
                <Stack.Screen name="Home" component={HomeScreen} />
                <Stack.Screen name="Location" component={ChangeLocationScreen} />
                <Stack.Screen name="Start" component={StartScreen} />
                <Stack.Screen name="Winner" component={WinnerScreen} />
                <Stack.Screen name="Paywall" component={PaywallScreen} />
                <Stack.Group screenOptions={MID_GAME}>
                    <Stack.Screen name="Game" component={GameScreen} />
                    <Stack.Screen name="Group" component={GroupScreen} />
                    <Stack.Screen name="Reveal" component={RevealScreen} />
                </Stack.Group>
                <Stack.Group screenOptions={DRILL_IN}>
                    <Stack.Screen name="Join" component={JoinScreen} getId={({ params }) => params?.code} />
                    <Stack.Screen name="Place" component={PlaceScreen} />
                    <Stack.Screen name="History" component={HistoryScreen} />
                    <Stack.Screen name="Settings" component={SettingsScreen} />
                    <Stack.Screen name="Hidden" component={HiddenScreen} />
                    <Stack.Screen name="Privacy" component={PrivacyScreen} />
                </Stack.Group>
            </Stack.Navigator>
        </NavigationContainer>
    );
}

export default function App({ services }) {
    const [stores] = useState(() => createStores(services));
    const [hasLaunched, setLaunched] = useState(false);
    const [hasFonts, fontError] = useFonts(fontFiles);
    const isReady = hasLaunched && (hasFonts || fontError !== null);

    useEffect(() => watchReducedMotion(), []);

    useEffect(() => {
        stores.launch().then(() => setLaunched(true));
        return stores.close;
    }, [stores]);

    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (!isReady) return null;

    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
                <ServicesContext value={services}>
                    <StoresContext value={stores}>
                        <StatusBar style="light" />
                        <Boundary fallback={(error, reset) => <CrashScreen error={error} onRetry={reset} />}>
                            <Navigator
                                onScreen={(name) => stores.overlay.setMidGame(MID_GAME_SCREENS.includes(name))}
                            />
                        </Boundary>
                        <Overlays />
                        <PortalHost />
                    </StoresContext>
                </ServicesContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1, backgroundColor: palette.ground },
});
