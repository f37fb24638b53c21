import NetInfo from '@react-native-community/netinfo';

/**
 * Creates the network status, which probes the app's own server and no other address.
 * @param {string} serverUrl
 */
export function createNetwork(serverUrl) {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });
  return {
    // Both values are null until they are known, which counts as online.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
