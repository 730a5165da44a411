import { UNITS } from '../rules/distance.js';
import createSavedStore from './savedStore.js';

const REGIONS_THAT_USE_MILES = ['US', 'GB', 'LR', 'MM'];

const isTown = ({ label, lat, lng }) => typeof label === 'string' && Number.isFinite(lat) && Number.isFinite(lng);

export default function createSettingsStore(device, { region }) {
    const store = createSavedStore(device, {
        name: 'settings',
        initial: {
            reminders: false,
            haptics: true,
            unit: REGIONS_THAT_USE_MILES.includes(region) ? 'mi' : 'km',
            manualLocation: null,
            pushToken: null,
            locationChosen: false,
            nickname: '',
        },
        isSound: ({ unit, nickname, manualLocation }) =>
            UNITS.includes(unit) && typeof nickname === 'string' && (!manualLocation || isTown(manualLocation)),
    });
    const change = (fields) => store.update(() => fields);

    return {
        ...store,
        change,
        chooseTown: ({ label, lat, lng }) => change({ manualLocation: { label, lat, lng }, locationChosen: true }),
        chooseDevicePosition: () => change({ manualLocation: null, locationChosen: true }),
    };
}
