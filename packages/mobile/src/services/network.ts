import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Network {
    isOnline(): Promise<boolean>;
    /** Returns the function that stops watching. */
    watch(listener: (online: boolean) => void): () => void;
}

/** Any connection counts, even one with no internet behind it, since the backend may be on the local network. */
const isConnected = (state: NetworkState): boolean => state.isConnected !== false;

export const deviceNetwork: Network = {
    // Where the system cannot say, a request will find out.
    isOnline: () => getNetworkStateAsync().then(isConnected, () => true),
    watch(listener) {
        const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
        return () => subscription.remove();
    },
};
