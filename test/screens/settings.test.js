import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import STORED_1_0 from '../fixtures/stored-1.0.0.json';
import STORED_1_2 from '../fixtures/stored-1.2.0.json';
import {
    lastOpenedLink,
    launch,
    playToWinner,
    press,
    setAppState,
    setNotificationsAllowed,
    skipReveal,
    startFirstGame,
    wait,
} from './phone.js';

const reminder = () => screen.getByRole('switch', { name: /Streak reminder/ });

function brokenComponent() {
    for (const level of ['error', 'warn']) jest.spyOn(console, level).mockImplementation(() => {});
    return function Broken() {
        throw new Error('Out of pixels');
    };
}

test('with no mail app, Support leaves the address and details to copy', async () => {
    Linking.openURL.mockRejectedValue(new Error('No activity found'));
    await launch();
    await press('open-settings');
    await press('support');

    expect(lastOpenedLink().pathname).toBe('support@example.com');
    expect(screen.getByText(Platform.select({ ios: /Platform: iOS/, android: /Platform: Android/ }))).toBeTruthy();
    await press('copy-address');
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('support@example.com');
});

test('a crash offers Support with what failed, and Retry returns to a Home that kept the game', async () => {
    await launch({ PlaceMap: brokenComponent() });
    await playToWinner();
    await press('contact-support');
    expect(lastOpenedLink().searchParams.get('body')).toContain('Out of pixels');

    await press(/Done/);
    await press('retry');
    await wait(200);
    expect(screen.getByTestId('best-score')).toHaveTextContent('100');
});

test('the reminder is scheduled for 19:00, and its switch follows the real permission', async () => {
    await launch();
    await press('open-settings');
    await press(/Streak reminder/);
    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toMatchObject({
        type: 'daily',
        hour: 19,
        minute: 0,
    });
    expect(reminder()).toBeChecked();

    setNotificationsAllowed(false);
    await setAppState('active');
    expect(reminder()).not.toBeChecked();
    await press(/Streak reminder/);
    expect(screen.getByText('Notifications are off')).toBeTruthy();
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalled();
});

test('Home is right as soon as the app returns from the background', async () => {
    await launch();
    expect(screen.getByTestId('category-night_moves')).toBeDisabled();
    jest.setSystemTime(new Date(2027, 2, 10, 16));
    await setAppState('active');
    expect(screen.getByTestId('category-night_moves')).toBeEnabled();
});

test('a build with no Billing says that purchases are unavailable', async () => {
    await launch();
    await press('host');
    await press('restore');
    expect(screen.getByText('Purchases are unavailable')).toBeTruthy();
});

test('an ad that throws never blocks play', async () => {
    await launch({ AdSlot: brokenComponent() });
    await startFirstGame();
    expect(screen.getByTestId('card-a')).toBeTruthy();
});

test('an ad that never ends can be skipped, and a deck left waiting behind it is dealt again', async () => {
    const { places } = await launch({ AdSlot: () => null });
    await press('category-feed_me');
    await press('use-location');
    await wait(5000);
    jest.setSystemTime(Date.now() + 3600000);
    await press(/Skip ad/);
    await press('intro-start');

    expect(screen.getByTestId('card-a')).toBeTruthy();
    expect(places.nearby).toHaveBeenCalledTimes(2);
});

async function launchOfflineWith(stored) {
    await AsyncStorage.multiSet(Object.entries(stored).map(([key, record]) => [key, JSON.stringify(record)]));
    jest.setSystemTime(Date.parse(stored['whimbout:entitlement'].data.lastVerifiedAt));
    await launch({ places: { nearby: () => Promise.reject(new Error('No signal')) } });
}

test('everything that release 1.0.0 stored still opens', async () => {
    await launchOfflineWith(STORED_1_0);
    expect(screen.getByTestId('games-left')).toHaveTextContent('Unlimited');
    expect(screen.getByTestId('streak')).toHaveTextContent(/1 day/);
    expect(screen.getByTestId('origin')).toHaveTextContent('Fableton');

    await press('open-history');
    expect(screen.getAllByTestId('history-row')).toHaveLength(3);
    expect(screen.getByText('Abandoned')).toBeTruthy();
    await press(/Group/);
    expect(screen.getAllByTestId('ranked-player')).toHaveLength(2);
    expect(screen.getAllByTestId('other-place')).toHaveLength(7);
    await press('back');
    await press('back');

    await press('category-feed_me');
    expect(screen.getByTestId('card-a')).toHaveTextContent(/ mi/);
});

test('the winner that release 1.2.0 left unscratched still waits', async () => {
    await launchOfflineWith(STORED_1_2);
    await press('waiting-winner');
    await skipReveal();
    expect(screen.getAllByTestId('ranked-player')).toHaveLength(2);
    expect(screen.getAllByTestId('other-place')).toHaveLength(7);
});
