import { NORMAL_THEME } from '../components/theme';
import { parseHexColor } from '../utils/hexColor';

/** Colours of the annotations drawn over the sky. Shaders apply the red-mode conversion. */
export const ANNOTATION_COLORS = {
  selection: parseHexColor('#34d399'),
  sun: parseHexColor('#fbbf24'),
  moon: parseHexColor('#c7d7fe'),
  planet: parseHexColor('#fde9c2'),
  star: parseHexColor('#e4e4e7'),
  constellation: parseHexColor('#9fb9ee'),
  deepSky: parseHexColor('#c4b5fd'),
  userConstellation: parseHexColor(NORMAL_THEME.colors.userConstellation),
  reference: parseHexColor('#7dd3fc'),
  compass: parseHexColor('#d4d4d8'),
};

export const PLANET_COLORS = {
  mercury: parseHexColor('#ead9c6'),
  venus: parseHexColor('#fffaea'),
  mars: parseHexColor('#ff9a66'),
  jupiter: parseHexColor('#ffeccf'),
  saturn: parseHexColor('#f7dfa4'),
  uranus: parseHexColor('#b5eef0'),
  neptune: parseHexColor('#8fb0ff'),
};
