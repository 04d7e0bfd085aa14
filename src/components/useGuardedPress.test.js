import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderScreen } from '../../test/renderApp';
import { Button } from './Button';
import { PlayButton } from './PlayButton';

const getButton = (name) => screen.getByRole('button', { name });

function touchButton(name, { timeMs, y = 500 }) {
  const nativeEvent = { timestamp: timeMs, changedTouches: [{ pageX: 200, pageY: y }] };
  fireEvent(getButton(name), 'touchStart', { nativeEvent });
}

function tapButton(name, touch) {
  touchButton(name, touch);
  fireEvent.press(getButton(name));
}

/** Resolves to the press handler of Buy. */
async function renderOpenAndBuy() {
  const buyPro = jest.fn();
  await renderScreen(() => (
    <>
      <Button label="Open" />
      <Button label="Buy" onPress={buyPro} />
    </>
  ));
  return buyPro;
}

test.each([
  ['is ignored 150 ms later at the same position', { timeMs: 150 }, 0],
  ['is accepted 600 ms later at the same position', { timeMs: 600 }, 1],
  ['is accepted 150 ms later one row lower', { timeMs: 150, y: 544 }, 1],
])('a tap on another control %s', async (description, secondTap, expectedCallCount) => {
  const buyPro = await renderOpenAndBuy();
  tapButton('Open', { timeMs: 0 });
  tapButton('Buy', secondTap);
  expect(buyPro).toHaveBeenCalledTimes(expectedCallCount);
});

test('every rapid tap on one control is accepted', async () => {
  const stepForward = jest.fn();
  await renderScreen(() => <Button label="Step" onPress={stepForward} />);
  [0, 150, 300].forEach((timeMs) => tapButton('Step', { timeMs }));
  expect(stepForward).toHaveBeenCalledTimes(3);
});

test('a press without a touch, as from a screen reader, is accepted', async () => {
  const buyPro = await renderOpenAndBuy();
  tapButton('Open', { timeMs: 0 });
  fireEvent.press(getButton('Buy'));
  expect(buyPro).toHaveBeenCalledTimes(1);
});

test('a second tap is ignored after the first changed the actionName of the control', async () => {
  function StepButton() {
    const [stepIndex, setStepIndex] = useState(0);
    const label = ['Next', 'Finish', 'Finished'][stepIndex];
    return <Button label={label} actionName={label} onPress={() => setStepIndex(stepIndex + 1)} />;
  }
  await renderScreen(StepButton);
  tapButton('Next', { timeMs: 0 });
  tapButton('Finish', { timeMs: 150 });
  expect(getButton('Finish')).toBeOnTheScreen();
});

test('a tap on Pause 150 ms after Play is accepted', async () => {
  function PlayToggle() {
    const [isPlaying, setIsPlaying] = useState(false);
    return <PlayButton isPlaying={isPlaying} onPress={() => setIsPlaying(!isPlaying)} />;
  }
  await renderScreen(PlayToggle);
  tapButton('Play', { timeMs: 0 });
  tapButton('Pause', { timeMs: 150 });
  expect(getButton('Play')).toBeOnTheScreen();
});

test('a press without a touch is accepted after a scroll that began on the control', async () => {
  const buyPro = await renderOpenAndBuy();
  touchButton('Buy', { timeMs: 0 });
  tapButton('Open', { timeMs: 5000 });
  fireEvent.press(getButton('Buy'));
  expect(buyPro).toHaveBeenCalledTimes(1);
});
