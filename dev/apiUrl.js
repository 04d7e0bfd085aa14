import Constants from 'expo-constants';
import { Platform } from 'react-native';

// The default of server/dev/__main__.py.
const DEV_API_PORT = 8000;

/** The dev API runs on the computer that serves the bundle. */
export function getDevApiUrl() {
  const bundlerHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig.hostUri;
  return `http://${new URL(`http://${bundlerHost}`).hostname}:${DEV_API_PORT}`;
}
