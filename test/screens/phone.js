import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { AccessibilityInfo, AppState } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import App from '../../App.js';
import NativeMap from '../../components/winner/NativeMap.js';
import { CAN_SHOW_MAP } from '../../config.js';
import createDeviceServices from '../../services/createDeviceServices.js';
import NotifierService from '../../services/NotifierService.js';
import PLACES from '../fixtures/places.json';
import TOWNS from '../fixtures/towns.json';
import seededRandom from '../support/seededRandom.js';

export const FIX = { coords: { latitude: TOWNS[0].lat, longitude: TOWNS[0].lng } };

export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export function setLocationPermission(answer) {
    Location.getForegroundPermissionsAsync.mockResolvedValue(answer);
    Location.requestForegroundPermissionsAsync.mockResolvedValue(answer);
}

export function setNotificationsAllowed(granted) {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted });
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
}

beforeEach(async () => {
    jest.clearAllMocks();
    jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
    await AsyncStorage.clear();
    setLocationPermission({ status: 'granted' });
    setNotificationsAllowed(true);
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    Location.getCurrentPositionAsync.mockResolvedValue(FIX);
    Location.enableNetworkProviderAsync.mockResolvedValue();
    Linking.openURL.mockResolvedValue(true);
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
});

/** Opens the app with the release entry's services, but with the fixture files in place of a backend. */
export async function launch(overrides) {
    const places = {
        nearby: jest.fn(async (_origin, category) =>
            PLACES.filter((place) => place.categories.includes(category)).map((place) => ({
                ...place,
                id: place.providerId,
                fetchedAt: new Date().toISOString(),
            })),
        ),
        suggestTowns: jest.fn(async (query) => ({
            towns: TOWNS.filter((town) => town.name.toLowerCase().startsWith(query)),
        })),
    };
    const services = {
        ...createDeviceServices('https://api.example.com'),
        notifier: NotifierService,
        billing: null,
        AdSlot: null,
        PlaceMap: CAN_SHOW_MAP ? NativeMap : null,
        random: seededRandom(1),
        places,
        ...overrides,
    };
    render(<App services={services} />);
    await wait();
    await wait(200);
    return services;
}

/** Takes a test id, or a pattern for the words on the control. */
export async function press(target) {
    fireEvent.press(typeof target === 'string' ? screen.getByTestId(target) : screen.getByText(target));
    await wait();
    await wait();
}

export async function startFirstGame() {
    await press('category-feed_me');
    await press('use-location');
    await press('intro-start');
}

/** One touch, through `points`, on the gesture with this test id. */
export async function touch(gestureId, points) {
    const events = [
        { ...points[0], state: State.BEGAN },
        ...points.map((point) => ({ ...point, state: State.ACTIVE })),
        { ...points.at(-1), state: State.END },
    ];
    await act(async () => fireGestureHandler(getByGestureTestId(gestureId), events));
}

export async function tapCard(side, afterMs) {
    await wait(afterMs);
    await touch(`card-${side}-press`, [{}]);
}

export async function skipReveal() {
    await wait(700);
    await press('reveal-next');
    await press('reveal-next');
}

export async function playToWinner() {
    await startFirstGame();
    for (let pick = 0; pick < 7; pick += 1) await tapCard('a', 300);
    await skipReveal();
}

export function setAppState(state) {
    return act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

export const lastOpenedLink = () => new URL(Linking.openURL.mock.lastCall[0]);
