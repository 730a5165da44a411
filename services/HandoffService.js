import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';

async function succeeds(attempt) {
    try {
        return (await attempt()) !== false;
    } catch {
        return false;
    }
}

// An iPhone asks before it dials, and reports Cancel just as it would a failure.
const mayBeCancelledCall = (url) => Platform.OS === 'ios' && !Platform.isPad && url.startsWith('tel:');

/** Hands things to other apps. Each call resolves to whether the system took it. */
export default {
    // `canOpenURL` is wrongly false on Android 11 and later, so the only true test is to try.
    open: async (url) => (await succeeds(() => Linking.openURL(url))) || mayBeCancelledCall(url),
    openAppSettings: () => succeeds(() => Linking.openSettings()),
    share: (message) => succeeds(() => Share.share({ message })),
    copy: (text) => succeeds(() => Clipboard.setStringAsync(text)),
};
