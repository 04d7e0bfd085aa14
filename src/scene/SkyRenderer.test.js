import { useFrame } from '@react-three/fiber';
import { render } from '@testing-library/react-native';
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

test('each frame waits for the command queue of expo-gl', () => {
  const context = { flushEXP: jest.fn() };
  const [handleFrame] = useFrame.mock.lastCall;
  handleFrame({ ...mockFiberState, gl: { getContext: () => context } }, 0.016);
  expect(context.flushEXP).toHaveBeenCalledTimes(1);
});

test('one more frame is requested after the native surface has its size', () => {
  mockFiberState.invalidate.mockClear();
  jest.advanceTimersByTime(1000);
  expect(mockFiberState.invalidate).toHaveBeenCalledTimes(1);
});
