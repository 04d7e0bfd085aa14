import { useFrame } from '@react-three/fiber';
import { render } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createStore } from 'zustand';

import { SkyRenderer } from './SkyRenderer';

const mockFiberState = { invalidate: jest.fn(), size: {}, viewport: { dpr: 3 } };

jest.mock('@react-three/fiber', () => ({
  Canvas: ({ children }) => children,
  useFrame: jest.fn(),
  useThree: (selector) => selector(mockFiberState),
}));
jest.mock('./createSkyScene', () => ({ createSkyScene: () => ({ updateScene() {} }) }));

beforeEach(() => {
  jest.useFakeTimers();
  const controller = { setFrameRequester() {}, isMoving: () => false };
  const store = createStore(() => ({}));
  render(<SkyRenderer store={store} controller={controller} selectInputs={(state) => state} />);
});

afterEach(() => jest.useRealTimers());

/** Runs one frame in `appState`, and returns the names of the GL methods that it called. */
function listFrameCalls(appState) {
  const calls = [];
  const gl = {
    getContext: () => ({ flushEXP: () => calls.push('flushEXP') }),
    render: () => calls.push('render'),
  };
  AppState.currentState = appState;
  const [handleFrame] = useFrame.mock.lastCall;
  handleFrame({ ...mockFiberState, gl }, 0.016);
  return calls;
}

test('each frame waits for the command queue of expo-gl before it renders', () => {
  expect(listFrameCalls('active')).toEqual(['flushEXP', 'render']);
});

test.each(['inactive', 'background'])('a frame makes no GL call in the %s state', (appState) => {
  expect(listFrameCalls(appState)).toEqual([]);
});

test('one more frame is requested after the native surface has its size', () => {
  mockFiberState.invalidate.mockClear();
  jest.advanceTimersByTime(1000);
  expect(mockFiberState.invalidate).toHaveBeenCalledTimes(1);
});
