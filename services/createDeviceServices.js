import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytes } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { v4 } from 'uuid';
import { setPhoneClock } from '../utils/time.js';
import createClockService from './ClockService.js';
import createGroupService from './GroupService.js';
import HandoffService from './HandoffService.js';
import HapticsService from './HapticsService.js';
import createHttpService from './HttpService.js';
import LocationService from './LocationService.js';
import createNetworkService from './NetworkService.js';
import createPlacesService from './PlacesService.js';

/** The services that every entry point shares. Each entry adds the four in `interfaces.js`. */
export default function createDeviceServices(apiUrl) {
    const http = createHttpService(apiUrl);
    const clock = createClockService();
    const readPhoneClock = () => setPhoneClock(getCalendars()[0]);
    readPhoneClock();
    clock.onResume(readPhoneClock);

    return {
        places: createPlacesService(http),
        groups: createGroupService(http),
        clock,
        network: createNetworkService(),
        location: LocationService,
        haptics: HapticsService,
        handoff: HandoffService,
        storage: AsyncStorage,
        region: getLocales()[0].regionCode,
        random: Math.random,
        // Hermes has no `crypto` for uuid to draw on.
        newId: () => v4({ random: getRandomBytes(16) }),
    };
}
