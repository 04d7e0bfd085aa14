import { REFRACTION_GLSL } from './refraction';

/** Vertex shader functions from catalogue coordinates to the screen. Lengths are layout points. */
export const PROJECTION_GLSL = /* glsl */ `
uniform mat3 skyMatrix;
uniform float elapsedYears;
uniform vec2 viewportPt;
uniform float pixelRatio;
${REFRACTION_GLSL}

const vec4 CULLED_POSITION = vec4(2.0, 2.0, 2.0, 1.0);
// The clip-space w of a unit vector is the cosine of its angle from the view axis.
const float MINIMUM_CLIP_W = 0.05;

vec3 computeApparentDirection(vec3 catalogPosition, vec3 velocityPerYear) {
  return refractDirection(skyMatrix * normalize(catalogPosition + velocityPerYear * elapsedYears));
}

vec4 projectDirection(vec3 direction) {
  vec4 clip = projectionMatrix * viewMatrix * vec4(direction, 0.0);
  return vec4(clip.xy, 0.0, clip.w);
}

// Returns the offset from the centre of the viewport, with y up.
vec2 convertClipToPoints(vec4 clip) {
  return 0.5 * viewportPt * clip.xy / clip.w;
}

vec4 convertPointsToClip(vec2 offsetPt) {
  return vec4(2.0 * offsetPt / viewportPt, 0.0, 1.0);
}

// Layout coordinates start at the top left, with y down.
vec4 convertLayoutToClip(vec2 layoutPt) {
  return convertPointsToClip((layoutPt - 0.5 * viewportPt) * vec2(1.0, -1.0));
}

// Places a vertex of an undistorted quad at direction, with its y axis toward upAxis.
vec4 projectBillboard(vec3 direction, vec3 upAxis, vec2 offsetPt) {
  vec4 clip = projectDirection(direction);
  if (clip.w < MINIMUM_CLIP_W) return CULLED_POSITION;
  vec2 centerPt = convertClipToPoints(clip);
  vec2 up = normalize(convertClipToPoints(projectDirection(direction + 0.01 * upAxis)) - centerPt);
  return convertPointsToClip(centerPt + vec2(up.y, -up.x) * offsetPt.x + up * offsetPt.y);
}
`;
