// `top` and `bottom` are the points that controls cover, with the larger phone's system insets.
export const STORY_FRAMES = [
  { width: 360, height: 640, top: 76, bottom: 254 },
  { width: 430, height: 932, top: 135, bottom: 288 },
];
export const NIGHT_FRAMES = [
  { width: 360, height: 640, top: 108, bottom: 254 },
  { width: 430, height: 932, top: 167, bottom: 288 },
];
export const LESSON_FRAMES = [
  { width: 360, height: 640, top: 190, bottom: 240 },
  { width: 430, height: 932, top: 180, bottom: 320 },
];
