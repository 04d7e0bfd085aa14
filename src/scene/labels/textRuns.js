import atlas from './generated/glyphAtlas.json';

export const GLYPH_ATTRIBUTE_SIZES = {
  labelIndex: 1,
  glyphRect: 4,
  atlasRect: 4,
  glyphColor: 3,
  pointsPerTexel: 1,
};

const LINE_HEIGHT_RATIO = 1.25;
// An upper bound on a character's advance, which emoji reach, and on a label's width.
const NATIVE_ADVANCE_EM = 1.25;
const NATIVE_MAXIMUM_WIDTH_PT = 220;
const runsByStyle = new WeakMap();

export function canShapeText(text) {
  return [...text].every((character) => character in atlas.glyphs);
}

function shapeText(text, { color, letterSpacingPt = 0 }, fontSizePt) {
  const scale = fontSizePt / atlas.emSizePx;
  const glyphs = [];
  let penX = 0;
  let previousCharacter = '';
  for (const character of text) {
    const glyph = atlas.glyphs[character];
    penX += (atlas.kerning[previousCharacter + character] ?? 0) * scale;
    // prettier-ignore
    glyphs.push([
      penX + glyph.left * scale, (glyph.top + atlas.capHeightPx / 2) * scale,
      glyph.width * scale, glyph.height * scale,
      glyph.atlasX / atlas.width, glyph.atlasY / atlas.height,
      glyph.width / atlas.width, glyph.height / atlas.height,
      ...color, scale,
    ]);
    penX += glyph.advance * scale + letterSpacingPt;
    previousCharacter = character;
  }
  return { glyphs, width: penX - letterSpacingPt, height: fontSizePt * LINE_HEIGHT_RATIO };
}

function reserveNativeText(text, fontSizePt) {
  const width = Math.min(
    [...text].length * NATIVE_ADVANCE_EM * fontSizePt,
    NATIVE_MAXIMUM_WIDTH_PT,
  );
  return { glyphs: [], width, height: fontSizePt * LINE_HEIGHT_RATIO, isNative: true };
}

/**
 * Returns the cached { glyphs, width, height } of one line of text, whose origin is the middle of
 * its left edge. `style` is { fontSizePt, color, letterSpacingPt, isUpperCase }. Text with a
 * character that the atlas lacks has `isNative` and no glyphs: NativeLabels draws it.
 */
export function getTextRun(text, style, fontScale) {
  let cache = runsByStyle.get(style);
  if (cache?.fontScale !== fontScale) {
    cache = { fontScale, runsByText: new Map() };
    runsByStyle.set(style, cache);
  }
  if (!cache.runsByText.has(text)) {
    const displayText = style.isUpperCase ? text.toUpperCase() : text;
    const fontSizePt = style.fontSizePt * fontScale;
    const run = canShapeText(displayText)
      ? shapeText(displayText, style, fontSizePt)
      : reserveNativeText(displayText, fontSizePt);
    cache.runsByText.set(text, run);
  }
  return cache.runsByText.get(text);
}
