import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderApp';
import { getLessons } from '../content/lessons';
import { getWidget } from '.';

test.each(getLessons())(
  'the widget of $id renders without an invalid number or a missing string',
  async ({ widget }) => {
    await renderScreen(getWidget(widget));
    const paths = screen.UNSAFE_root.findAll((node) => typeof node.props.d === 'string');
    expect(paths.filter((node) => /NaN|undefined/.test(node.props.d))).toHaveLength(0);
    expect(screen.queryAllByText(/\w\.[a-z]+\.|\{\{/)).toHaveLength(0);
    expect(screen.getByText(/Try this · 0 of/)).toBeOnTheScreen();
  },
);

test.each([
  ['orbit-cycles', 'climate-timeline', 'decrement', '2,000 years ago'],
  ['zodiac-ages', 'zodiac-dial', 'increment', '2060 BC'],
  ['egyptian-calendar', 'egyptian-strips', 'increment', 'New Year is 15 days early'],
  ['inca-calendar', 'inca-ridge', 'increment', '17 March'],
  ['celtic-calendar', 'coligny-plaque', 'increment', 'Equos'],
  ['metonic-cycle', 'anniversary-moons', 'increment', /^After 2 years/],
])('a screen reader adjusts %s', async (widgetName, testId, actionName, expectedText) => {
  await renderScreen(getWidget(widgetName));
  fireEvent(screen.getByTestId(testId), 'accessibilityAction', { nativeEvent: { actionName } });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
