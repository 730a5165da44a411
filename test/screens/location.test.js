import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { FIX, launch, press, setAppState, setLocationPermission, wait } from './phone.js';

const never = () => new Promise(() => {});
const onAndroid = Platform.OS === 'android' ? test : test.skip;

// As each platform's native module words them.
const PRECISE = { status: 'granted', [Platform.OS]: { accuracy: Platform.select({ ios: 'full', android: 'fine' }) } };
const COARSE = { ...PRECISE, [Platform.OS]: { accuracy: Platform.select({ ios: 'reduced', android: 'coarse' }) } };
const EXPIRED = { status: Platform.select({ ios: 'undetermined', android: 'denied' }), canAskAgain: true };
const BLOCKED = { status: 'denied', canAskAgain: false };

const expectLesson = () => expect(screen.getByText('Trust your gut')).toBeTruthy();

async function askForPosition() {
    const services = await launch();
    await press('category-feed_me');
    await press('use-location');
    return services;
}

async function typeTown(text) {
    fireEvent.changeText(screen.getByTestId('town-input'), text);
    await wait(200);
}

async function returnToApp() {
    await setAppState('background');
    await setAppState('active');
    await wait();
}

/** A GPS with no position yet. `deliver` gives one to whoever is watching. */
function startCold() {
    const remove = jest.fn();
    Location.getCurrentPositionAsync.mockImplementation(never);
    Location.watchPositionAsync.mockResolvedValue({ remove });
    return { remove, deliver: () => act(async () => Location.watchPositionAsync.mock.lastCall[1](FIX)) };
}

test('a fix that never arrives falls back to a recent position, with no dialog over the game', async () => {
    startCold();
    Location.getLastKnownPositionAsync.mockResolvedValue({ ...FIX, timestamp: Date.now() - 600000 });
    const { places } = await askForPosition();
    await wait(4000);
    expect(places.nearby).toHaveBeenCalledWith({ lat: 56.5, lng: 3 }, 'feed_me', 3000, []);
    expect(Location.enableNetworkProviderAsync).not.toHaveBeenCalled();
});

test('a cold fix offers better accuracy and the town search, then goes on when it arrives', async () => {
    const gps = startCold();
    Location.enableNetworkProviderAsync.mockRejectedValue(new Error('Declined'));
    await askForPosition();
    await wait(4000);
    expect(Location.enableNetworkProviderAsync).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Still looking for you')).toBeTruthy();

    await wait(45000);
    await gps.deliver();
    expectLesson();
    expect(gps.remove).toHaveBeenCalled();
});

test('a town typed during a cold fix is played, and the GPS is let go', async () => {
    const gps = startCold();
    Location.getLastKnownPositionAsync.mockImplementation(never);
    const { places } = await askForPosition();
    await wait(4700);

    for (const text of ['f', 'fa']) fireEvent.changeText(screen.getByTestId('town-input'), text);
    await typeTown('fab ');
    expect(places.suggestTowns.mock.calls).toEqual([['fab']]);
    expect(screen.getAllByTestId('town-suggestion')[1]).toHaveTextContent(/No places yet/);
    await press(/^Fableton$/);
    expectLesson();
    expect(gps.remove).toHaveBeenCalled();
});

test('a position that comes while a town is being typed starts nothing until it is asked for', async () => {
    const gps = startCold();
    const { places } = await askForPosition();
    await wait(4000);
    await typeTown('fa');
    await gps.deliver();
    expect(places.nearby).not.toHaveBeenCalled();
    expect(screen.getAllByTestId('town-suggestion')).toHaveLength(2);

    Location.getCurrentPositionAsync.mockResolvedValue(FIX);
    await press('use-location');
    expectLesson();
});

test('a return to a half-typed town keeps it, unless the player left for the settings', async () => {
    setLocationPermission(BLOCKED);
    const { places } = await askForPosition();
    await typeTown('fa');
    setLocationPermission(PRECISE);
    await returnToApp();
    expect(places.nearby).not.toHaveBeenCalled();

    setLocationPermission(BLOCKED);
    await press('open-app-settings');
    setLocationPermission(PRECISE);
    await returnToApp();
    expectLesson();
});

test('the GPS is let go after two minutes, and when the player leaves', async () => {
    const gps = startCold();
    await askForPosition();
    await wait(124000);
    expect(screen.getByText("We couldn't find your position")).toBeTruthy();
    expect(gps.remove).toHaveBeenCalledTimes(1);

    await press('use-location');
    await wait(4000);
    await press('back');
    expect(gps.remove).toHaveBeenCalledTimes(2);
});

test('location switched off says so at each press, over typed text too, and goes on once it is on', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    await askForPosition();
    await typeTown('fab');
    await press('use-location');
    expect(screen.getByText('Location is switched off')).toBeTruthy();
    expect(screen.getByText('Still switched off')).toBeTruthy();
    expect(screen.getByTestId('town-input').props.value).toBe('fab');

    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    await returnToApp();
    expectLesson();
});

onAndroid("Android's own dialog can switch location on", async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    Location.enableNetworkProviderAsync.mockImplementation(async () => {
        Location.hasServicesEnabledAsync.mockResolvedValue(true);
    });
    await askForPosition();
    expectLesson();
});

test('blocked location leads to the settings, and a return from them prompts for nothing', async () => {
    setLocationPermission(BLOCKED);
    await askForPosition();
    expect(screen.getByText('Location is blocked for Whimbout')).toBeTruthy();
    await press('open-app-settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    await returnToApp();
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);

    setLocationPermission(PRECISE);
    await returnToApp();
    expectLesson();
});

test('a one-time permission that has expired is asked for again', async () => {
    await askForPosition();
    await press('back');
    Location.getForegroundPermissionsAsync.mockResolvedValue(EXPIRED);
    await press('category-feed_me');

    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
    expectLesson();
});

test('the crosshair keeps the town until a position arrives', async () => {
    await launch();
    await press('origin');
    await typeTown('fab');
    await press(/^Fableton$/);

    setLocationPermission(BLOCKED);
    await press('use-device');
    expect(screen.getByText('Location is blocked for Whimbout')).toBeTruthy();
    await press('back');
    expect(screen.getByTestId('origin')).toHaveTextContent('Fableton');

    const gps = startCold();
    setLocationPermission(PRECISE);
    await press('use-device');
    await wait(4000);
    expect(screen.getByText('Still looking for you')).toBeTruthy();
    await gps.deliver();
    expect(screen.getByTestId('origin')).toHaveTextContent('Near you');
});

test('an approximate position plays with no prompt, and Home says that it is approximate', async () => {
    setLocationPermission(COARSE);
    await askForPosition();
    expectLesson();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

    await press('back');
    expect(screen.getByTestId('origin')).toHaveTextContent('Approximate');
    await press('origin');
    expect(screen.getByText('Your position is approximate')).toBeTruthy();
});

async function wantWalkableFromCoarse() {
    setLocationPermission(COARSE);
    const { places } = await launch();
    await press('must-have-walkable');
    await press('category-feed_me');
    await press('use-location');
    expect(screen.getByText('Your position is approximate')).toBeTruthy();
    expect(places.nearby).not.toHaveBeenCalled();
    return places;
}

test('Walkable waits for precise location, from the settings when no prompt gives it', async () => {
    const places = await wantWalkableFromCoarse();
    if (Platform.OS === 'android') await press(/Use precise location/);
    await press('open-app-settings');

    setLocationPermission(PRECISE);
    await returnToApp();
    expect(places.nearby).toHaveBeenCalledWith({ lat: 56.5, lng: 3 }, 'feed_me', 1500, ['walkable']);
});

onAndroid('Android grants precise location from a prompt', async () => {
    const places = await wantWalkableFromCoarse();
    Location.requestForegroundPermissionsAsync.mockResolvedValue(PRECISE);
    await press(/Use precise location/);
    expect(places.nearby).toHaveBeenCalledWith({ lat: 56.5, lng: 3 }, 'feed_me', 1500, ['walkable']);
});
