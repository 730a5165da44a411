import { fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { FIX, launch, press, setLocationPermission, wait } from './phone.js';

const never = () => new Promise(() => {});

async function askForPosition() {
    const services = await launch();
    await press('category-feed_me');
    await press('use-location');
    return services;
}

test('a fix that never arrives falls back to a recent position within 5 s', async () => {
    Location.getCurrentPositionAsync.mockImplementation(never);
    Location.getLastKnownPositionAsync.mockResolvedValue({ ...FIX, timestamp: Date.now() - 600000 });
    const { places } = await askForPosition();
    await wait(4990);
    await wait();
    expect(places.nearby).toHaveBeenCalledWith({ lat: 56.5, lng: 3 }, 'feed_me', 3000);
});

test('with no position at all, it falls back to typing a town within 5 s', async () => {
    Location.getCurrentPositionAsync.mockImplementation(never);
    Location.getLastKnownPositionAsync.mockImplementation(never);
    const { places } = await askForPosition();
    await wait(4990);
    expect(screen.getByText("We couldn't find your position")).toBeTruthy();

    for (const text of ['f', 'fa', 'fab ']) fireEvent.changeText(screen.getByTestId('town-input'), text);
    await wait(200);
    expect(places.suggestTowns.mock.calls).toEqual([['fab']]);
    expect(screen.getAllByTestId('town-suggestion')[1]).toHaveTextContent(/no places yet/);
    await press(/^Fableton$/);
    expect(screen.getByText('Trust your gut')).toBeTruthy();
});

test('location switched off has its own message', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    await askForPosition();
    expect(screen.getByText('Location is switched off')).toBeTruthy();
});

test('permission withdrawn for good leads back to Location, and on to the settings', async () => {
    await askForPosition();
    await press('back');
    setLocationPermission({ status: 'denied', canAskAgain: false });
    await press('category-feed_me');

    expect(screen.getByText('Location is blocked for Whimbout')).toBeTruthy();
    await press(/Open settings/);
    expect(Linking.openSettings).toHaveBeenCalled();
});
