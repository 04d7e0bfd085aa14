import '../src/polyfills';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { applyStartOptions } from './applyStartOptions';
import { createDevServices } from './createDevServices';
import { readDevOptions } from './options';
import { simulateFontScale } from './simulateFontScale';

const options = readDevOptions();
const services = createDevServices(options);

if (Platform.OS === 'web') {
  require('@lottiefiles/dotlottie-react').setWasmUrl('/dotlottie-player.wasm');
  // A sideways swipe, as on a flashcard, would otherwise go back in the browser's history.
  document.documentElement.style.overscrollBehavior = 'none';
  if (options.fontScale) simulateFontScale(Number(options.fontScale));
}

registerRootComponent(function DevRoot() {
  if (options.backdrop) {
    // A static import would load three before the app's first paint.
    const { SceneBackdrop } = require('./SceneBackdrop');
    return <SceneBackdrop services={services} descriptionJson={options.backdrop} />;
  }
  return <App services={services} onReady={(app) => applyStartOptions(options, app)} />;
});
