import configPlugins from 'expo/config-plugins.js';

const { withEntitlementsPlist, withGradleProperties } = configPlugins;

// AsyncStorage holds 6 MB in all on Android unless told otherwise, and a long History outgrows that.
const STORAGE_LIMIT = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '100' };

function withRoomForHistory(config) {
    return withGradleProperties(config, (mod) => ({
        ...mod,
        modResults: [...mod.modResults.filter(({ key }) => key !== STORAGE_LIMIT.key), STORAGE_LIMIT],
    }));
}

// expo-notifications adds the push entitlement, and the reminder is local.
function withoutPush(config) {
    return withEntitlementsPlist(config, (mod) => {
        delete mod.modResults['aps-environment'];
        return mod;
    });
}

export default function withNativeLimits(config) {
    return withoutPush(withRoomForHistory(config));
}
