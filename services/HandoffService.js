import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';

async function succeeds(attempt) {
    try {
        return (await attempt()) !== false;
    } catch {
        return false;
    }
}

/** Hands things to other apps. Each call resolves to whether the system took it. */
export default {
    // `canOpenURL` is wrongly false on Android 11 and later, so the only true test is to try.
    open: (url) => succeeds(() => Linking.openURL(url)),
    openAppSettings: () => succeeds(() => Linking.openSettings()),
    share: (message) => succeeds(() => Share.share({ message })),
    copy: (text) => succeeds(() => Clipboard.setStringAsync(text)),
};
