import NetInfo from '@react-native-community/netinfo';

export function createDeviceNetwork() {
  // The default reachability test requests a Google URL every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown; a request is then worth attempting.
    isOffline: async () => (await NetInfo.refresh()).isConnected === false,
  };
}
