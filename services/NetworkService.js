import NetInfo from '@react-native-community/netinfo';

export default function createNetworkService() {
    // Left on, the reachability test would poll a host that is not ours.
    NetInfo.configure({ reachabilityShouldRun: () => false });

    return {
        isOffline: async () => (await NetInfo.refresh()).isConnected === false,
    };
}
