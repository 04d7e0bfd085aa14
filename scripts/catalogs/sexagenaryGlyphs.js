// Outlines the characters that name Chinese years, which the app's fonts lack.
const fontkit = require('fontkit');
const { resolveSourcePath } = require('./files');

const STEMS = [...'甲乙丙丁戊己庚辛壬癸'];
const BRANCHES = [...'子丑寅卯辰巳午未申酉戌亥'];
const EM_SIZE = 200;

/** Returns { emSize, stems, branches }: SVG path data in integers, centred on the origin. */
function buildSexagenaryGlyphs() {
  const font = fontkit.openSync(resolveSourcePath('package/400Regular/MaShanZheng_400Regular.ttf'));
  const scale = EM_SIZE / font.unitsPerEm;

  function createOutline(character) {
    const { path, bbox } = font.glyphForCodePoint(character.codePointAt(0));
    return path
      .translate(-(bbox.minX + bbox.maxX) / 2, -(bbox.minY + bbox.maxY) / 2)
      .scale(scale, -scale)
      .toSVG()
      .replace(/-?\d+\.\d+/g, (number) => Math.round(Number(number)));
  }

  return {
    emSize: EM_SIZE,
    stems: STEMS.map(createOutline),
    branches: BRANCHES.map(createOutline),
  };
}

module.exports = { buildSexagenaryGlyphs };
