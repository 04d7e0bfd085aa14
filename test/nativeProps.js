// Finds props that a browser tolerates, but that a phone crashes on or draws differently.
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const NUMBER_PATTERN = /[+-]?(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?/g;
const PATH_ARGUMENT_COUNTS = { m: 2, l: 2, h: 1, v: 1, c: 6, s: 4, q: 4, t: 2, a: 7 };
const BOOLEAN_PROP_NAMES = ['accessible', 'aria-hidden', 'aria-selected', 'aria-checked'];
// react-native-svg on iOS ignores the removal of these props from a mounted element.
const RETAINED_SVG_PROP_NAMES = ['matrix', 'strokeWidth', 'strokeDasharray', 'propList'];

const previousPropsByNode = new WeakMap();

/** Android's path parser throws on what a browser skips. */
export function isValidPathData(pathData) {
  const tokens = pathData.toLowerCase().replace(NUMBER_PATTERN, '#').replace(/[\s,]/g, '');
  const isValidSegment = (segment) =>
    segment === 'z' ||
    (segment.length > 1 && (segment.length - 1) % PATH_ARGUMENT_COUNTS[segment[0]] === 0);
  return tokens === '' || (tokens[0] === 'm' && tokens.match(/[^#]#*/g).every(isValidSegment));
}

function hasInvalidNumber(value) {
  if (typeof value === 'object' && value !== null) {
    return Object.values(value).some(hasInvalidNumber);
  }
  return typeof value === 'string'
    ? /NaN|Infinity/.test(value)
    : typeof value === 'number' && !Number.isFinite(value);
}

const isOptionalBoolean = (value) => value === undefined || typeof value === 'boolean';

const getStyle = (node) => StyleSheet.flatten(node?.props.style) ?? {};
const canGrow = (style) => style.flex > 0 || style.flexGrow > 0;

function findHostParent(node) {
  const parent = node?.parent;
  return !parent || typeof parent.type === 'string' ? parent : findHostParent(parent);
}

/** A browser fits a row without a width to its content. Yoga lets a growing child expand it. */
function isExpandingNestedRow(node) {
  const parent = findHostParent(node);
  const parentStyle = getStyle(parent);
  return (
    canGrow(getStyle(node)) &&
    parentStyle.flexDirection === 'row' &&
    parentStyle.width === undefined &&
    !canGrow(parentStyle) &&
    getStyle(findHostParent(parent)).flexDirection === 'row'
  );
}

/** Returns the retained props that `node` had at the previous check and now lacks. */
function listRemovedSvgProps(node) {
  const previousProps = previousPropsByNode.get(node) ?? {};
  previousPropsByNode.set(node, node.props);
  return RETAINED_SVG_PROP_NAMES.filter((name) => name in previousProps && !(name in node.props));
}

function listHostErrors(node, radialGradientIds) {
  const { type, props, children } = node;
  const { children: _children, ref: _ref, style, ...attributes } = props;
  const isSvg = type.startsWith('RNSVG');
  const sizes = [
    props.r,
    props.width,
    props.height,
    ...(type === 'RNSVGEllipse' ? [props.rx, props.ry] : []),
  ];
  const booleans = [
    ...Object.values(props.accessibilityState ?? {}),
    ...BOOLEAN_PROP_NAMES.map((name) => props[name]),
  ];
  return [
    type === 'RNSVGPath' && !isValidPathData(props.d ?? '') && `invalid path data "${props.d}"`,
    type === 'RNSVGFilter' && 'filters differ between platforms',
    hasInvalidNumber(isSvg ? attributes : StyleSheet.flatten(style)) && 'a number is not finite',
    radialGradientIds.includes(props.fill?.brushRef) &&
      (props.d === '' || sizes.some((size) => size <= 0)) &&
      'Android throws for a radial gradient on an empty shape',
    ...(isSvg ? listRemovedSvgProps(node) : []).map((name) => `iOS retains the removed ${name}`),
    props.adjustsFontSizeToFit &&
      getStyle(node).lineHeight &&
      'iOS can shrink text with adjustsFontSizeToFit and a lineHeight to 4 points',
    props.onAccessibilityEscape &&
      props.collapsable !== false &&
      'a view with onAccessibilityEscape is flattened unless collapsable is false',
    (props['aria-live'] || props.accessibilityLiveRegion) && 'iOS has no live regions',
    isExpandingNestedRow(node) && 'grows inside a nested row that has no width',
    !booleans.every(isOptionalBoolean) && 'an accessibility state is not a boolean',
    type !== 'Text' && children.some((child) => typeof child === 'string') && 'text outside a Text',
  ]
    .filter(Boolean)
    .map((message) => `${type}: ${message}`);
}

/** Returns a message for each such prop in the rendered tree. */
export function listNativePropErrors() {
  const nodes = screen.UNSAFE_root.findAll(() => true);
  const radialGradientIds = nodes
    .filter(({ type }) => type === 'RNSVGRadialGradient')
    .map(({ props }) => props.name);
  return nodes.flatMap((node) => {
    if (typeof node.type === 'string') return listHostErrors(node, radialGradientIds);
    const { stopColor = '#000000' } = node.props;
    return /^#\w{6}$/.test(stopColor) ? [] : [`Stop: a phone ignores the alpha of ${stopColor}`];
  });
}
