// Builds the signed-distance-field atlas from which the scene draws its labels.
const fontkit = require('fontkit');
const sharp = require('sharp');
const { roundDecimals } = require('./positions');

const FONT_PATH = require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
const EM_SIZE_PX = 32;
const SPREAD_PX = 5;
const ATLAS_WIDTH_PX = 512;
const SUPERSAMPLING = 8;
const MINIMUM_KERNING_PX = 0.3;
const CHARACTERS = [
  ...Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index)),
  ...'áéíóúñöüÖ·°′″−–’αβγδεζηθικλμνξοπρστυφχψω',
];

async function rasterizeGlyph(glyph, pixelsPerUnit, { left, top, width, height }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${left} ${top} ${width} ${height}"
    width="${width * SUPERSAMPLING}" height="${height * SUPERSAMPLING}">
    <path transform="scale(${pixelsPerUnit} ${-pixelsPerUnit})" d="${glyph.path.toSVG()}"/></svg>`;
  const coverage = await sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
  return coverage.map((alpha) => (alpha > 127 ? 1 : 0));
}

/** Returns the points, in atlas pixels, at which the supersampled `mask` changes value. */
function findOutlinePoints(mask, rowLength) {
  const points = [];
  for (let index = rowLength; index < mask.length; index += 1) {
    const x = index % rowLength;
    const y = Math.floor(index / rowLength);
    if (mask[index] !== mask[index - 1]) points.push([x, y + 0.5]);
    if (mask[index] !== mask[index - rowLength]) points.push([x + 0.5, y]);
  }
  return points.map((point) => point.map((coordinate) => coordinate / SUPERSAMPLING));
}

/** Writes 128 on the outline, 255 at SPREAD_PX inside it and 0 at SPREAD_PX outside it. */
function writeDistanceField(pixels, mask, cell) {
  const rowLength = cell.width * SUPERSAMPLING;
  const outlinePoints = findOutlinePoints(mask, rowLength);
  for (let y = 0.5; y < cell.height; y += 1) {
    for (let x = 0.5; x < cell.width; x += 1) {
      const distancePx = outlinePoints.reduce(
        (minimum, point) => Math.min(minimum, Math.sqrt((point[0] - x) ** 2 + (point[1] - y) ** 2)),
        SPREAD_PX,
      );
      const sign = mask[(y * rowLength + x) * SUPERSAMPLING] ? 1 : -1;
      const index = (cell.atlasY + Math.floor(y)) * ATLAS_WIDTH_PX + cell.atlasX + Math.floor(x);
      pixels[index] = Math.round(127.5 * (1 + (sign * distancePx) / SPREAD_PX));
    }
  }
}

function measureCell(glyph, pixelsPerUnit) {
  const emptyBounds = { minX: 0, minY: 0, maxX: 0, maxY: 0 };
  const bounds = glyph.path.commands.length > 0 ? glyph.path.bbox : emptyBounds;
  const left = Math.floor(bounds.minX * pixelsPerUnit) - SPREAD_PX;
  const top = Math.floor(-bounds.maxY * pixelsPerUnit) - SPREAD_PX;
  return {
    left,
    top,
    width: Math.ceil(bounds.maxX * pixelsPerUnit) + SPREAD_PX - left,
    height: Math.ceil(-bounds.minY * pixelsPerUnit) + SPREAD_PX - top,
    advance: roundDecimals(glyph.advanceWidth * pixelsPerUnit, 2),
  };
}

/** Assigns atlasX and atlasY to each cell, in rows of similar height. Returns the atlas height. */
function packCells(cells) {
  let x = 0;
  let y = 0;
  let atlasHeight = 0;
  for (const cell of [...cells].sort((first, second) => second.height - first.height)) {
    if (x + cell.width > ATLAS_WIDTH_PX) [x, y] = [0, atlasHeight];
    Object.assign(cell, { atlasX: x, atlasY: y });
    x += cell.width;
    atlasHeight = Math.max(atlasHeight, y + cell.height);
  }
  return atlasHeight;
}

function buildKerning(font, pixelsPerUnit) {
  const letters = CHARACTERS.filter((character) => /[A-Za-z’]/.test(character));
  const entries = letters
    .flatMap((first) => letters.map((second) => first + second))
    .map((pair) => {
      const { glyphs, positions } = font.layout(pair);
      return [
        pair,
        roundDecimals((positions[0].xAdvance - glyphs[0].advanceWidth) * pixelsPerUnit, 1),
      ];
    });
  return Object.fromEntries(
    entries.filter(([, kerningPx]) => Math.abs(kerningPx) >= MINIMUM_KERNING_PX),
  );
}

async function buildGlyphAtlas() {
  const font = fontkit.openSync(FONT_PATH);
  const pixelsPerUnit = EM_SIZE_PX / font.unitsPerEm;
  const glyphs = CHARACTERS.map((character) => font.glyphForCodePoint(character.codePointAt(0)));
  const cells = glyphs.map((glyph) => measureCell(glyph, pixelsPerUnit));
  const height = packCells(cells);
  const pixels = Buffer.alloc(ATLAS_WIDTH_PX * height);
  for (const [index, cell] of cells.entries()) {
    writeDistanceField(pixels, await rasterizeGlyph(glyphs[index], pixelsPerUnit, cell), cell);
  }
  return {
    width: ATLAS_WIDTH_PX,
    height,
    emSizePx: EM_SIZE_PX,
    spreadPx: SPREAD_PX,
    capHeightPx: roundDecimals(font.capHeight * pixelsPerUnit, 2),
    glyphs: Object.fromEntries(CHARACTERS.map((character, index) => [character, cells[index]])),
    kerning: buildKerning(font, pixelsPerUnit),
    pixelsBase64: pixels.toString('base64'),
  };
}

module.exports = { buildGlyphAtlas };
