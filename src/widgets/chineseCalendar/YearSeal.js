import { Path, Rect } from 'react-native-svg';

import { usePalette } from '../../components/usePalette';
import glyphs from '../../content/generated/sexagenaryGlyphs.json';

const CENTER = { x: 253, y: 196 };
const CHARACTER_SIZE = 40;
const COLORS = { lacquer: '#7d1612', gold: '#ffd98a' };

const createFrame = (width, height) => ({
  x: CENTER.x - width / 2,
  y: CENTER.y - height / 2,
  width,
  height,
});

const formatCharacterTransform = (offsetX) =>
  `translate(${CENTER.x + offsetX} ${CENTER.y}) scale(${CHARACTER_SIZE / glyphs.emSize})`;

/** The static plate behind SealCharacters. */
export function SealFrame() {
  const { lacquer, gold } = usePalette(COLORS);
  return (
    <>
      <Rect {...createFrame(100, 60)} rx={7} fill={lacquer} />
      <Rect {...createFrame(92, 52)} rx={4} fill="none" stroke={gold} strokeOpacity={0.7} />
    </>
  );
}

/** The year's Heavenly Stem and Earthly Branch. */
export function SealCharacters({ stemIndex, branchIndex }) {
  const { gold } = usePalette(COLORS);
  return (
    <>
      <Path d={glyphs.stems[stemIndex]} transform={formatCharacterTransform(-20)} fill={gold} />
      <Path d={glyphs.branches[branchIndex]} transform={formatCharacterTransform(20)} fill={gold} />
    </>
  );
}
