import moonImage from '../../../assets/textures/moon.jpg';
import { transformVector, transposeMatrix } from '../../astronomy';
import { computeRamp } from '../../astronomy/interpolation';
import { computeLunarAxes } from '../../astronomy/lunarOrientation';
import { createFrameMatrix } from '../../astronomy/precession';
import { computeDiscRadiusPt, computeMoonOpacity } from '../appearance';
import { loadTexture } from '../loadTexture';
import { convertToDiscFrame, createDiscMesh } from '../meshes/discMesh';
import { RENDER_ORDER } from '../renderOrder';
import { OUTPUT_COLOR_GLSL } from '../shaders/outputColor';
import { SKY_COLOR_GLSL } from '../shaders/skyColor';
import { createUniforms, setUniforms } from '../uniforms';

const NO_SHADOW = [100, 100, 1, 2];
// In a wide view a 2% crescent is half a point wide, although the eye finds the real one easily.
const MINIMUM_CRESCENT_WIDTH_PT = 3;
const MAXIMUM_WIDENED_CRESCENT_RADII = 0.4;
// The Sun's altitudes between which earthshine appears.
const EARTHSHINE_RANGE_DEG = [-1, -7];

const fragmentShader = /* glsl */ `
${OUTPUT_COLOR_GLSL}
${SKY_COLOR_GLSL}
uniform sampler2D surfaceMap;
uniform vec3 discDirection;
uniform vec3 lightDirection;
uniform mat3 bodyAxes;
// The offset of the Moon from the axis of the Earth's shadow, then the umbral and penumbral radii.
uniform vec4 earthShadow;
uniform float umbraExposure;
uniform float sunlitExposure;
uniform float earthshine;
uniform float horizonReddening;
uniform float discOpacity;
uniform float darkSideOpacity;
varying vec2 vDiscPoint;
const float PI = 3.14159265;

vec3 computeEclipseTint() {
  float axisDistance = length(earthShadow.xy + vDiscPoint);
  float penumbra = clamp((axisDistance - earthShadow.z) / (earthShadow.w - earthShadow.z), 0.0, 1.0);
  float sunlit = smoothstep(-0.12, 0.16, axisDistance - earthShadow.z);
  float umbraEdge = smoothstep(0.25, 1.0, axisDistance / earthShadow.z);
  vec3 umbra = mix(vec3(0.36, 0.08, 0.04), vec3(0.92, 0.42, 0.18), umbraEdge * umbraEdge);
  return mix(umbra * umbraExposure, vec3(0.78 + 0.22 * penumbra), sunlit);
}

void main() {
  float radius = length(vDiscPoint);
  float coverage = clamp((1.0 - radius) / length(dFdx(vDiscPoint)) + 0.5, 0.0, 1.0);
  vec3 normal = normalize(vec3(vDiscPoint, sqrt(max(1.0 - radius * radius, 1e-4))));
  vec3 surfacePoint = normal * bodyAxes;
  float longitude = atan(surfacePoint.y, surfacePoint.x);
  float latitude = atan(surfacePoint.z, length(surfacePoint.xy));
  float albedo = texture2D(surfaceMap, 0.5 + vec2(longitude / (2.0 * PI), latitude / PI)).g;

  // Lommel-Seeliger reflectance keeps a full Moon bright to its limb. Albedo stands in for relief.
  float incidence = max(dot(normal, lightDirection) + 0.22 * (albedo - 0.42) * normal.z, 0.0);
  float shading = sunlitExposure * min(pow(2.0 * incidence / (incidence + normal.z + 0.02), 0.62), 1.12);
  vec3 surface = vec3(1.0, 0.98, 0.94) * (0.16 + 1.36 * albedo);
  surface *= mix(vec3(1.0), vec3(1.0, 0.78, 0.52), horizonReddening);
  vec3 light = min(surface * (shading * computeEclipseTint() + earthshine * vec3(0.8, 0.9, 1.1)), 1.0);

  // The air is in front of the Moon, so the unlit side has the colour of the sky and hides stars.
  float alpha = mix(light.g, 1.0, darkSideOpacity);
  vec3 airlight = computeSkyColor(discDirection) * (1.0 - light.r) * darkSideOpacity;
  gl_FragColor = vec4(convertOutputColor(light + airlight), alpha) * coverage * discOpacity;
}
`;

function packEarthShadow({ axisOffset, umbraRadius, penumbraRadius }, discAxes) {
  const [offsetX, offsetY] = convertToDiscFrame(discAxes, axisOffset);
  return [offsetX, offsetY, umbraRadius, penumbraRadius];
}

function computeBodyAxes({ time, equinox, eclipticPole }, discAxes) {
  const eclipticToEnu = transposeMatrix(createFrameMatrix(equinox, eclipticPole));
  return computeLunarAxes(time.jdTt).flatMap((axis) =>
    convertToDiscFrame(discAxes, transformVector(eclipticToEnu, axis)),
  );
}

/** Turns `lightDirection`, in the disc's frame, until the crescent has its minimum drawn width. */
function widenCrescent(lightDirection, discRadiusPt) {
  const [x, y, z] = lightDirection;
  const minimumZ =
    Math.min(MINIMUM_CRESCENT_WIDTH_PT / discRadiusPt, MAXIMUM_WIDENED_CRESCENT_RADII) - 1;
  if (z >= minimumZ) return lightDirection;
  const limbAngleRad = Math.atan2(y, x);
  const planarLength = Math.sqrt(1 - minimumZ ** 2);
  return [planarLength * Math.cos(limbAngleRad), planarLength * Math.sin(limbAngleRad), minimumZ];
}

/** A small disc is overexposed, as it is to the eye. A magnified one keeps its surface detail. */
function computeSunlitExposure(unlitFraction, discRadiusPt) {
  return (1 + 0.7 * unlitFraction ** 6) * (1 + 0.25 * computeRamp(discRadiusPt, 40, 13));
}

export function createMoonLayer({ uniforms, requestFrame }) {
  const surfaceMap = loadTexture(moonImage, requestFrame, { hasMipmaps: true });
  const ownUniforms = createUniforms({
    surfaceMap,
    lightDirection: null,
    bodyAxes: null,
    earthShadow: NO_SHADOW,
    umbraExposure: 0,
    sunlitExposure: 1,
    earthshine: 0,
    discOpacity: 1,
    darkSideOpacity: 1,
  });
  const { object, placeDisc } = createDiscMesh({
    bodyName: 'moon',
    quadRadius: 1.3,
    uniforms: { ...uniforms, ...ownUniforms },
    fragmentShader,
    renderOrder: RENDER_ORDER.moon,
  });

  function update(frame) {
    const { bodies, lunarEclipse, lighting } = frame.sky;
    const axes = placeDisc(frame);
    if (!object.visible) return;
    const discRadiusPt = computeDiscRadiusPt(frame, 'moon');
    const unlitFraction = 1 - bodies.moon.illuminatedFraction;
    const duskFraction = computeRamp(lighting.effectiveSunAltitudeDeg, ...EARTHSHINE_RANGE_DEG);
    setUniforms(ownUniforms, {
      lightDirection: widenCrescent(convertToDiscFrame(axes, bodies.sun.direction), discRadiusPt),
      bodyAxes: computeBodyAxes(frame.sky, axes),
      earthShadow: lunarEclipse ? packEarthShadow(lunarEclipse, axes) : NO_SHADOW,
      umbraExposure: computeRamp(lunarEclipse?.umbralMagnitude ?? 0, -0.3, 1) ** 2,
      sunlitExposure: computeSunlitExposure(unlitFraction, discRadiusPt),
      earthshine: 0.2 * unlitFraction ** 2 * duskFraction,
      discOpacity: computeMoonOpacity(frame),
      darkSideOpacity: lighting.nightFraction,
    });
  }

  return { object, update, dispose: () => surfaceMap.dispose() };
}
