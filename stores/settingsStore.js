import * as v from 'valibot';
import { UNITS } from '../rules/distance.js';
import { MUST_HAVE_IDS } from '../rules/mustHaves.js';
import { Town } from '../rules/replyShapes.js';
import { orNull } from '../rules/shapes.js';
import createPersistedStore from './persistedStore.js';

const REGIONS_THAT_USE_MILES = ['US', 'GB', 'LR', 'MM'];

const ChosenTown = v.object({
    label: v.optional(v.string(), 'Chosen town'),
    ...v.pick(Town, ['lat', 'lng', 'isPin']).entries,
});

const settingsRecord = (region) => ({
    name: 'settings',
    shape: v.object({
        /** Whether the daily streak reminder is on. */
        reminders: v.optional(v.boolean(), false),
        /** Whether picks and the reveal vibrate. */
        haptics: v.optional(v.boolean(), true),
        /** The unit of every distance shown. */
        unit: v.optional(v.picklist(UNITS), REGIONS_THAT_USE_MILES.includes(region) ? 'mi' : 'km'),
        /** The typed town that games are dealt around. Null means the device's position. */
        manualLocation: orNull(ChosenTown),
        /** Always null, since the reminder is local. */
        pushToken: orNull(v.string()),
        /** Whether the player has chosen between their position and a town. */
        locationChosen: v.optional(v.boolean(), false),
        /** What they last called themselves in a group. */
        nickname: v.optional(v.string(), ''),
        /** The must-haves that are switched on. */
        mustHaves: v.optional(v.array(v.picklist(MUST_HAVE_IDS)), []),
    }),
    migrations: [],
});

export default function createSettingsStore(device, { region }) {
    const store = createPersistedStore(device, settingsRecord(region));
    const change = (fields) => store.update(() => fields);

    return {
        ...store,
        change,
        chooseTown: (town) => change({ manualLocation: v.parse(ChosenTown, town), locationChosen: true }),
        chooseDevicePosition: () => change({ manualLocation: null, locationChosen: true }),

        setMustHave: (id, isOn) =>
            store.update(({ mustHaves }) => ({
                mustHaves: MUST_HAVE_IDS.filter((each) => (each === id ? isOn : mustHaves.includes(each))),
            })),
    };
}
