import { Matrix3 } from 'three';
import { clampValue, scaleVector } from '../astronomy';
import { createGlyphTexture } from './labels/glyphTexture';

const REFERENCE_FOV_DEG = 80;

/** Wraps each of `values` as a three uniform. */
export function createUniforms(values) {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, { value }]));
}

export function setUniforms(uniforms, values) {
  for (const name in values) uniforms[name].value = values[name];
}

/** Creates the uniforms that the chunks in shaders/ declare. Every layer's material shares them. */
export function createSharedUniforms() {
  const black = [0, 0, 0];
  const zenith = [0, 0, 1];
  return createUniforms({
    skyMatrix: new Matrix3(),
    glyphTexture: createGlyphTexture(),
    elapsedYears: 0,
    viewportPt: [1, 1],
    pixelRatio: 1,
    redMode: 0,
    limitingMagnitude: 0,
    zoomGainMag: 0,
    extinctionStrength: 1,
    glowStrength: 1,
    skyZenith: black,
    skyMiddle: black,
    skyBandSunward: black,
    skyBandOpposite: black,
    skyHorizonSunward: black,
    skyHorizonOpposite: black,
    skySunGlow: black,
    skyMoonGlow: black,
    skySunDirection: zenith,
    skyMoonDirection: zenith,
  });
}

export function updateSharedUniforms(uniforms, { inputs, sky, view, pixelRatio }) {
  const { colors, limitingMagnitude } = sky.lighting;
  // A narrow view lies wholly inside the aureole, which would wash out the disc.
  const glowStrength = clampValue(view.fovDeg / 30, 0.25, 1);
  uniforms.skyMatrix.value.set(...sky.skyMatrix);
  setUniforms(uniforms, {
    elapsedYears: sky.elapsedYears,
    viewportPt: [view.width, view.height],
    pixelRatio,
    redMode: Number(inputs.isRed),
    limitingMagnitude,
    zoomGainMag: Math.min(0.75 * Math.log2(REFERENCE_FOV_DEG / view.fovDeg), 3),
    extinctionStrength: Number(inputs.layers.ground),
    glowStrength,
    skyZenith: colors.zenith,
    skyMiddle: colors.middle,
    skyBandSunward: colors.bandSunward,
    skyBandOpposite: colors.bandOpposite,
    skyHorizonSunward: colors.horizonSunward,
    skyHorizonOpposite: colors.horizonOpposite,
    skySunGlow: scaleVector(colors.sunGlow, glowStrength),
    skyMoonGlow: scaleVector(colors.moonGlow, glowStrength),
    skySunDirection: sky.bodies.sun.apparentDirection,
    skyMoonDirection: sky.bodies.moon.apparentDirection,
  });
}
