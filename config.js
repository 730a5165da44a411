import Constants from 'expo-constants';
import { Platform } from 'react-native';

const { version, extra } = Constants.expoConfig;

export const APP_VERSION = version;
export const API_URL = extra.apiUrl;
export const SUPPORT_EMAIL = extra.supportEmail;
export const TERMS_URL = extra.termsUrl;
export const PRIVACY_URL = extra.privacyUrl;

// An Android build crashes when a map mounts without a Google Maps key.
export const CAN_SHOW_MAP = Platform.select({ ios: true, android: extra.hasAndroidMapsKey, default: false });
