import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SYDNEY } from '../../../test/places';
import { renderScreen } from '../../../test/renderApp';
import { triggerSelectionHaptic } from '../../components/haptics';
import { LessonScreen } from './LessonScreen';

jest.mock('../../components/haptics');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const getHeadline = () => screen.getByTestId('widget-headline');
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

async function renderLesson(lessonId, options) {
  const renderSpy = jest.fn(LessonScreen);
  const SpiedLessonScreen = (props) => renderSpy(props);
  const result = await renderScreen(SpiedLessonScreen, { params: { lessonId }, ...options });
  return { ...result, renderSpy };
}

/** Drags from `start` to `end`, each [x, y] in canvas units. */
function dragSurface(testId, [startX, startY], [x, y], velocityY = 0) {
  const origin = { x: startX, y: startY, translationX: 0, translationY: 0 };
  const target = { x, y, translationX: x - startX, translationY: y - startY };
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...origin, state: State.BEGAN },
      { ...origin, state: State.ACTIVE },
      { ...target, state: State.ACTIVE },
      { ...target, state: State.END, velocityX: 0, velocityY },
    ]),
  );
}

// The test clock is on 14 December 2026, which is 1 Kimi 19 Mak.
describe.each([
  ['seasons', 'seasons-orbit', [286, 90], [30, 87], '21 Jun', '21 Dec'],
  ['pole-drift', 'pole-chart', [160, 45], [239, 97], '2800 BC', 'AD 2530'],
  [
    'maya-calendar',
    'maya-gears',
    [270, 200],
    [270, 110],
    '3 Lamat 1 K’ank’in',
    '2 Manik’ 0 K’ank’in',
  ],
  ['lunar-standstill', 'standstill-orbit', [200, 82], [60, 130], /20(29|3\d)/, 'Dec 2027'],
])('%s', (lessonId, testId, start, end, expectedAfterDrag, expectedAfterIncrement) => {
  test('a drag updates the widget without rendering the lesson screen', async () => {
    const { renderSpy } = await renderLesson(lessonId);
    renderSpy.mockClear();
    dragSurface(testId, start, end);
    advanceTime(1000);
    expect(getHeadline()).toHaveTextContent(expectedAfterDrag);
    expect(renderSpy).not.toHaveBeenCalled();
  });

  test('a screen reader can adjust the widget', async () => {
    await renderLesson(lessonId);
    fireEvent(screen.getByTestId(testId), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    expect(getHeadline()).toHaveTextContent(expectedAfterIncrement);
  });
});

test('the seasons widget starts at the home latitude', async () => {
  await renderLesson('seasons', { home: SYDNEY });
  expect(screen.getByLabelText('Latitude')).toHaveAccessibilityValue({ text: '34° S' });
});

test('flung Maya wheels turn by inertia, with one haptic tick for each day', async () => {
  await renderLesson('maya-calendar');
  triggerSelectionHaptic.mockClear();
  dragSurface('maya-gears', [270, 131], [270, 130], -560);
  for (let frameIndex = 0; frameIndex < 90; frameIndex += 1) advanceTime(16);
  expect(screen.getByText('19 December 2026')).toBeOnTheScreen();
  expect(triggerSelectionHaptic).toHaveBeenCalledTimes(5);
});

test('playback pauses while another screen covers the lesson', async () => {
  const { navigation } = await renderLesson('maya-calendar');
  fireEvent.press(screen.getByRole('button', { name: 'Play' }));
  advanceTime(2000);
  act(() => navigation.navigate('PlacePicker'));
  advanceTime(10_000);
  act(() => navigation.goBack());
  expect(screen.getByText('17 December 2026')).toBeOnTheScreen();
});
