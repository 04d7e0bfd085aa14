import { areIntersecting, isOverflowing } from './boxes';

// A text's box is taller than its glyphs by about this fraction at the top and at the bottom.
const LINE_GAP_FRACTION = 0.18;

/** Runs in the page. Returns the unrotated texts of each canvas, whose layers share one frame. */
function measureCanvases(widget) {
  const canvases = new Set(
    [...widget.querySelectorAll('svg')].map((svg) => svg.parentElement.parentElement),
  );
  return [...canvases].map((canvas) => ({
    frame: canvas.getBoundingClientRect().toJSON(),
    // A text with a stroke is the halo of the next one.
    labels: [...canvas.querySelectorAll('text:not([stroke])')]
      .filter((text) => Math.abs(text.getScreenCTM().b) < 1e-6)
      .map((text) => ({ text: text.textContent, box: text.getBoundingClientRect().toJSON() })),
  }));
}

function trimLineGap({ left, right, top, bottom, height }) {
  const gap = LINE_GAP_FRACTION * height;
  return { left, right, top: top + gap, bottom: bottom - gap };
}

/** Resolves to one message for each SVG text of `widget` that is clipped or overlaps another. */
export async function findLabelFaults(widget) {
  const canvases = await widget.evaluate(measureCanvases);
  return canvases.flatMap(({ frame, labels }) =>
    labels.flatMap(({ text, box }, index) => {
      if (isOverflowing(trimLineGap(box), frame)) return [`"${text}" is clipped`];
      return labels
        .slice(index + 1)
        .filter((other) => areIntersecting(trimLineGap(box), trimLineGap(other.box)))
        .map((other) => `"${text}" overlaps "${other.text}"`);
    }),
  );
}
