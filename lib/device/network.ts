import { configure, refresh } from '@react-native-community/netinfo';

// Left on, the reachability check would poll a third party's address.
configure({ reachabilityShouldRun: () => false });

export const isOffline = async () => (await refresh()).isConnected === false;
