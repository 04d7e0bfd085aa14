import { StatusBar } from 'react-native';

/** Replaces react-native-edge-to-edge's SystemBars. It leaves Android's navigation bar visible. */
export function FakeSystemBars({ style, hidden }) {
  return <StatusBar barStyle={`${style}-content`} hidden={hidden} />;
}
