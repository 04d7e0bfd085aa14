import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { FormScrollView } from './FormScrollView';
import { TextField } from './TextField';

const { scrollTo } = ScrollView.prototype;

function Form({ error }) {
  return (
    <FormScrollView testID="form">
      <TextField label="Longitude" error={error} />
    </FormScrollView>
  );
}

function setFieldLayout({ y, height }) {
  View.prototype.measureLayout.mockImplementation((_, onSuccess) => onSuccess(0, y, 300, height));
}

function setViewportHeight(height) {
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(() => {
  scrollTo.mockClear();
  setFieldLayout({ y: 300, height: 70 });
  render(<Form />);
  setViewportHeight(560);
  fireEvent(screen.getByLabelText('Longitude'), 'focus');
});

test('a visible field causes no scroll', () => {
  expect(scrollTo).not.toHaveBeenCalled();
});

test('the focused field scrolls above the keyboard', () => {
  setViewportHeight(282);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 100 });
});

test('a new error scrolls above the keyboard', () => {
  setViewportHeight(282);
  setFieldLayout({ y: 300, height: 110 });
  screen.rerender(<Form error="Longitude is at most 180°." />);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 140 });
});

test('a field that lost focus causes no scroll', () => {
  fireEvent(screen.getByLabelText('Longitude'), 'blur');
  setViewportHeight(282);
  expect(scrollTo).not.toHaveBeenCalled();
});
