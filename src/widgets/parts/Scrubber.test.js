import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test/renderApp';
import { Scrubber } from './Scrubber';

/** Moves a slider of 1,000 steps of 10 from step 500 to `stepPosition`. */
async function moveSlider(stepPosition) {
  const onValueChange = jest.fn();
  const props = { minimum: 0, maximum: 10_000, step: 10, value: 5000, onValueChange };
  await renderScreen(() => <Scrubber label="Year" {...props} />);
  fireEvent(screen.getByLabelText('Year'), 'valueChange', stepPosition);
  return onValueChange;
}

test('a movement to another step reports the value of that step', async () => {
  expect(await moveSlider(500.6)).toHaveBeenCalledWith(5010);
});

test('a movement within the current step reports nothing', async () => {
  expect(await moveSlider(500.4)).not.toHaveBeenCalled();
});
