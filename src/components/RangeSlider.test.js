import { fireEvent, render, screen } from '@testing-library/react-native';

import { RangeSlider } from './RangeSlider';

test.each([
  { actionName: 'increment', value: 20, step: 0, expectedValue: 22.5 },
  { actionName: 'increment', value: 20, step: 1, expectedValue: 23 },
  { actionName: 'decrement', value: 11, step: 1, expectedValue: 10 },
])(
  '$actionName moves $value to $expectedValue on a slider from 10 to 60 with step $step',
  ({ actionName, value, step, expectedValue }) => {
    const onValueChange = jest.fn();
    const sliderProps = { minimumValue: 10, maximumValue: 60, value, step, onValueChange };
    render(<RangeSlider label="Tilt" {...sliderProps} />);
    const slider = screen.getByRole('adjustable', { name: 'Tilt' });
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
    expect(onValueChange).toHaveBeenCalledWith(expectedValue);
  },
);
