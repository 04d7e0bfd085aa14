import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import Svg, { Circle, RadialGradient, Stop } from 'react-native-svg';

import { ConfirmDialog } from '../src/components/ConfirmDialog';
import { RangeSlider } from '../src/components/RangeSlider';
import { getLessons } from '../src/content/lessons';
import { getSites } from '../src/content/sites';
import { STACK_ROUTES, TAB_ROUTES, WELCOME_ROUTE } from '../src/navigation/routes';
import { getWidget } from '../src/widgets';
import { DragSurface } from '../src/widgets/parts/DragSurface';
import { isValidPathData, listNativePropErrors } from './nativeProps';
import { KIRITIMATI, SYDNEY, TROMSO } from './places';
import { renderScreen } from './renderApp';

const ROUTES = [...TAB_ROUTES, WELCOME_ROUTE, ...STACK_ROUTES];
const PARAMS_BY_ROUTE_NAME = {
  ...Object.fromEntries(ROUTES.map(({ name }) => [name, {}])),
  SiteDetail: { siteId: 'stonehenge' },
  Lesson: { lessonId: 'seasons' },
  Story: { storyId: 'stonehenge' },
  Flashcards: { deckId: 'easiest' },
};
const SOUTH_POLE = { ...SYDNEY, name: 'South Pole', lat: -90 };
const SLIDER_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
// prettier-ignore
const DRAG_POINTS = [[160, 100], [-40, 100], [160, -40], [360, 100], [160, 400]].map(([x, y]) => ({ x, y }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderRoute(routeName, options) {
  const { getComponent } = ROUTES.find(({ name }) => name === routeName);
  return renderScreen(getComponent(), { pro: true, ...options });
}

/** Moves each slider and drag surface through its range, and returns the errors of every state. */
function sweepControls() {
  return SLIDER_FRACTIONS.flatMap((fraction, index) => {
    for (const { props } of screen.UNSAFE_queryAllByType(RangeSlider)) {
      act(() => props.onValueChange(fraction * props.maximumValue));
    }
    const errors = listNativePropErrors();
    for (const surface of screen.UNSAFE_queryAllByType(DragSurface)) {
      act(() => surface.props.onDragStart?.(DRAG_POINTS.at(index - 1)));
      act(() => surface.props.onDrag(DRAG_POINTS[index], DRAG_POINTS.at(index - 1)));
      errors.push(...listNativePropErrors());
    }
    return errors;
  });
}

test.each([
  ['M0 0L1e-7,-.5a2 2 0 1 0 4 0z', true],
  ['', true],
  ['M', false],
  ['Mz', false],
  ['L1 2', false],
  ['M0 0L1', false],
  ['M0 0LNaN 1', false],
])('the validity of the path data %p is %p', (pathData, expected) => {
  expect(isValidPathData(pathData)).toBe(expected);
});

test('the check reports each kind of error', () => {
  render(
    <View aria-selected="yes" style={{ flexDirection: 'row' }}>
      <View style={{ flexDirection: 'row' }}>
        <View style={{ flexGrow: 1 }} />
      </View>
      <Svg>
        <RadialGradient id="glow">
          <Stop stopColor="#ffffff80" />
        </RadialGradient>
        <Circle cx={NaN} r={0} fill="url(#glow)" />
      </Svg>
      <Text adjustsFontSizeToFit style={{ lineHeight: 20 }} />
      <View aria-live="polite" onAccessibilityEscape={jest.fn()} />
      {0}
    </View>,
  );
  expect(listNativePropErrors()).toEqual([
    'View: an accessibility state is not a boolean',
    'View: text outside a Text',
    'View: grows inside a nested row that has no width',
    'Stop: a phone ignores the alpha of #ffffff80',
    'RNSVGCircle: a number is not finite',
    'RNSVGCircle: Android throws for a radial gradient on an empty shape',
    'Text: iOS can shrink text with adjustsFontSizeToFit and a lineHeight to 4 points',
    'View: a view with onAccessibilityEscape is flattened unless collapsable is false',
    'View: iOS has no live regions',
  ]);
});

test('the check reports a transform that is removed from a mounted SVG element', () => {
  render(<Circle r={1} transform="scale(2)" />, { wrapper: Svg });
  expect(listNativePropErrors()).toEqual([]);
  screen.rerender(<Circle r={1} />);
  expect(listNativePropErrors()).toEqual(['RNSVGCircle: iOS retains the removed matrix']);
});

test('a dialog has valid native props', async () => {
  await renderScreen(() => (
    <ConfirmDialog isVisible title="Delete?" confirmLabel="Delete" onCancel={jest.fn()} />
  ));
  expect(listNativePropErrors()).toEqual([]);
});

test.each(getLessons())('the widget of $id has valid native props', async ({ widget }) => {
  await renderScreen(getWidget(widget));
  const errors = sweepControls();
  for (let index = 1; index < screen.queryAllByRole('radio').length; index += 1) {
    fireEvent.press(screen.getAllByRole('radio')[index]);
    errors.push(...sweepControls());
    fireEvent.press(screen.getAllByRole('radio')[0]);
    errors.push(...listNativePropErrors());
  }
  expect([...new Set(errors)]).toEqual([]);
});

test.each(Object.keys(PARAMS_BY_ROUTE_NAME))(
  '%s has valid native props in red mode',
  async (routeName) => {
    await renderRoute(routeName, {
      params: PARAMS_BY_ROUTE_NAME[routeName],
      pro: false,
      settings: { redMode: true },
    });
    expect(listNativePropErrors()).toEqual([]);
  },
);

describe.each([TROMSO, KIRITIMATI, SOUTH_POLE])('at $name', (home) => {
  test.each(['Tonight', 'SunExplorer', 'MoonExplorer'])(
    '%s has valid native props',
    async (routeName) => {
      await renderRoute(routeName, { home });
      expect(sweepControls()).toEqual([]);
    },
  );
});

test.each(getSites())('the page of $id has valid native props', async ({ id }) => {
  await renderRoute('SiteDetail', { params: { siteId: id } });
  expect(listNativePropErrors()).toEqual([]);
});
