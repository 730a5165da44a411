import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { getCalendars } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { Modal, Platform } from 'react-native';
import { ScreenStack } from 'react-native-screens';
import HandoffService from '../../services/HandoffService.js';
import { launch, press, setAppState, setNotificationsAllowed, startFirstGame } from './phone.js';

test("a traveller gets their new zone's Night Moves on returning to the app", async () => {
    jest.setSystemTime(Date.UTC(2027, 2, 10, 12));
    getCalendars.mockReturnValueOnce([{ timeZone: 'Europe/London' }]);
    await launch();
    expect(screen.getByTestId('category-night_moves')).toBeDisabled();

    await setAppState('background');
    getCalendars.mockReturnValueOnce([{ timeZone: 'Asia/Tokyo' }]);
    await setAppState('active');
    expect(screen.getByTestId('category-night_moves')).toBeEnabled();
});

test.each([
    [true, /16:00/, /19:00/],
    [false, /4\sPM/i, /7\sPM/i],
])("Home and Settings follow the phone's 24-hour switch at %s", async (uses24hourClock, unlock, reminder) => {
    getCalendars.mockReturnValueOnce([{ uses24hourClock }]);
    await launch();
    expect(screen.getByText(unlock)).toBeTruthy();
    await press('open-settings');
    expect(screen.getByText(reminder)).toBeTruthy();
});

test.each([true, false])(
    'a launch sets a stored reminder again if notifications are allowed: %s',
    async (isAllowed) => {
        await AsyncStorage.setItem('whimbout:settings', JSON.stringify({ version: 1, data: { reminders: true } }));
        setNotificationsAllowed(isAllowed);
        await launch();
        expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(Number(isAllowed));
        expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(Number(isAllowed));
    },
);

test("cancelling an iPhone's call prompt is no failure", async () => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
    expect(await HandoffService.open('tel:+441632960000')).toBe(Platform.OS === 'ios');
    expect(await HandoffService.open('https://example.com')).toBe(false);
});

test('a dialog is shown from outside the screen that it may remove', async () => {
    await launch();
    await startFirstGame();
    await press('back');
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
    expect(screen.UNSAFE_getByType(ScreenStack).findAllByType(Modal)).toEqual([]);

    await press('confirm');
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
    expect(screen.getByTestId('games-left')).toHaveTextContent('2 of 3 left');
});
