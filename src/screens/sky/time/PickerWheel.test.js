import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { PickerWheel } from './PickerWheel';

function listItemLabels(value) {
  render(<PickerWheel minimum={-14999} maximum={2026} value={value} formatValue={String} />);
  return screen.UNSAFE_getByType(Picker).props.children.map((item) => item.props.label);
}

test('choosing a nearby year leaves the native items unchanged', () => {
  expect(listItemLabels(1010)).toEqual(listItemLabels(1003));
});

test.each([
  ['decrement', 11],
  ['increment', 12],
])('the screen reader action %s moves month 12 to %i', (actionName, expectedValue) => {
  const wheelProps = { minimum: 1, maximum: 12, formatValue: String, onValueChange: jest.fn() };
  render(<PickerWheel label="Month" value={12} {...wheelProps} />);
  const wheel = screen.getByRole('adjustable', { name: 'Month' });
  fireEvent(wheel, 'accessibilityAction', { nativeEvent: { actionName } });
  expect(wheelProps.onValueChange).toHaveBeenCalledWith(expectedValue);
});
