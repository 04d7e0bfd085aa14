import { TOUCH_TARGET_SIZE } from '../../src/components/theme';
import { areIntersecting, isOverflowing } from './boxes';

// A line's box is taller than its glyphs, so neighbouring lines may intersect by this much.
const TOLERANCE_PX = 3;

/** Runs in the page. Returns the geometry of every displayed text and control. */
function measureLayout() {
  const isDisplayed = (element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  const listElements = (selector) => [...document.querySelectorAll(selector)].filter(isDisplayed);
  const surfaces = [];

  /** The nearest ancestor that paints a background, or clips or scrolls its content. */
  function findSurface(element) {
    const { backgroundColor, overflow } = getComputedStyle(element);
    if (overflow !== 'visible') return { element, isClipping: true };
    if (backgroundColor !== 'rgba(0, 0, 0, 0)') return { element, isClipping: false };
    return findSurface(element.parentElement);
  }

  function measureWords(element) {
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    const words = [];
    while (walker.nextNode()) {
      for (const match of walker.currentNode.data.matchAll(/[\p{L}\p{N}]+/gu)) {
        const range = new Range();
        range.setStart(walker.currentNode, match.index);
        range.setEnd(walker.currentNode, match.index + match[0].length);
        words.push([...range.getClientRects()].map((box) => box.toJSON()));
      }
    }
    return words;
  }

  function measureText(element) {
    const surface = findSurface(element.parentElement);
    if (!surfaces.includes(surface.element)) surfaces.push(surface.element);
    const hasOverflow =
      element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + 8;
    return {
      text: element.textContent,
      isTruncated: hasOverflow && getComputedStyle(element).overflow !== 'visible',
      words: measureWords(element),
      surfaceIndex: surfaces.indexOf(surface.element),
      surfaceBox: surface.isClipping ? null : surface.element.getBoundingClientRect().toJSON(),
    };
  }

  return {
    texts: listElements('[dir="auto"]:not(input)').map(measureText),
    controls: listElements('[role=button], [role=tab], [role=radio], [role=switch]').map(
      (element) => ({
        name: element.ariaLabel ?? element.textContent,
        size: Math.min(element.offsetWidth, element.offsetHeight),
      }),
    ),
  };
}

function areOverlapping(first, second) {
  if (first.surfaceIndex !== second.surfaceIndex || second.isTruncated) return false;
  const secondBoxes = second.words.flat();
  return first.words
    .flat()
    .some((box) => secondBoxes.some((other) => areIntersecting(box, other, TOLERANCE_PX)));
}

function findTextFault(item, laterItems) {
  if (item.isTruncated) return 'is truncated';
  if (item.words.some((boxes) => boxes.at(-1)?.top > boxes[0]?.top + TOLERANCE_PX)) {
    return 'wraps inside a word';
  }
  if (
    item.surfaceBox &&
    item.words.flat().some((box) => isOverflowing(box, item.surfaceBox, TOLERANCE_PX))
  ) {
    return 'overflows its container';
  }
  const overlappingItem = laterItems.find((other) => areOverlapping(item, other));
  return overlappingItem ? `overlaps "${overlappingItem.text}"` : null;
}

/** Resolves to one message for each unreadable text and each control below TOUCH_TARGET_SIZE. */
export async function findLayoutFaults(page) {
  const { texts, controls } = await page.evaluate(measureLayout);
  const textFaults = texts.flatMap((item, index) => {
    const fault = findTextFault(item, texts.slice(index + 1));
    return fault ? [`Text "${item.text}" ${fault}`] : [];
  });
  const controlFaults = controls
    .filter(({ size }) => size < TOUCH_TARGET_SIZE)
    .map(({ name, size }) => `Control "${name}" measures ${size} points`);
  return [...textFaults, ...controlFaults];
}
