import { Picker } from '@react-native-picker/picker';
import { render, screen } from '@testing-library/react-native';

import { PickerWheel } from './PickerWheel';

function listItemLabels(value) {
  render(<PickerWheel minimum={-14999} maximum={2026} value={value} formatValue={String} />);
  return screen.UNSAFE_getByType(Picker).props.children.map((item) => item.props.label);
}

test('choosing a nearby year leaves the native items unchanged', () => {
  expect(listItemLabels(1010)).toEqual(listItemLabels(1003));
});
