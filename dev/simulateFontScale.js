import { Dimensions } from 'react-native';

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';
const SCALED_PROPERTIES = ['fontSize', 'lineHeight'];

/** react-native-web drops the font scaling props, so only the component's fiber holds them. */
function getTextProps(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  for (let fiber = element[fiberKey]?.return; fiber && !fiber.stateNode; fiber = fiber.return) {
    if (fiber.memoizedProps.maxFontSizeMultiplier) return fiber.memoizedProps;
  }
  return null;
}

function setElementScale(element, style, scale) {
  const flatStyle = Object.assign({}, ...[style].flat(Infinity));
  for (const property of SCALED_PROPERTIES.filter((name) => flatStyle[name])) {
    element.style[property] = `${flatStyle[property] * scale}px`;
  }
}

function scaleTextElement(element, fontScale) {
  const props = getTextProps(element);
  if (!props) return;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier);
  setElementScale(element, props.style, scale);
  if (props.adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
    setElementScale(
      element,
      props.style,
      (scale * (element.clientWidth - 1)) / element.scrollWidth,
    );
  }
}

/**
 * Makes the browser preview size text as a phone does at the system setting `fontScale`:
 * react-native-web implements neither that setting, `maxFontSizeMultiplier` nor
 * `adjustsFontSizeToFit`.
 */
export function simulateFontScale(fontScale) {
  Dimensions.get('window').fontScale = fontScale;
  new MutationObserver(() => {
    for (const element of document.querySelectorAll(TEXT_SELECTOR)) {
      scaleTextElement(element, fontScale);
    }
  }).observe(document.body, { childList: true, characterData: true, subtree: true });
}
