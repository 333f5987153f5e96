import NetInfo from '@react-native-community/netinfo';

export function createNetwork(serverUrl) {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.status === 200,
    // Android's own check tells whether the internet is reachable, not whether the server is.
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      // `isInternetReachable` is null while the reachability request is in flight.
      return NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
        listener(isConnected !== false && isInternetReachable !== false),
      );
    },
  };
}
