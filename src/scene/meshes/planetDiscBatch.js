import { addScaledVector, normalizeVector, scaleVector, transformVector } from '../../astronomy';
import { SATURN_POLE } from '../../astronomy/magnitudes';
import { PLANET_COLORS } from '../colors';
import { RENDER_ORDER } from '../renderOrder';
import { OUTPUT_COLOR_GLSL } from '../shaders/outputColor';
import { PROJECTION_GLSL } from '../shaders/projection';
import { createQuadBatch } from './skyMesh';

const BAND_CONTRASTS = { jupiter: 0.3, saturn: 0.08 };

const VARYINGS_GLSL = /* glsl */ `
varying vec2 vDiscPoint;
varying vec3 vLightDirection;
varying vec4 vColor;
varying float vBandContrast;
// The sine of the tilt of the rings toward the observer, or 0 without rings.
varying float vRingOpening;
`;

const vertexShader = /* glsl */ `
${PROJECTION_GLSL}
${VARYINGS_GLSL}
attribute vec3 direction;
attribute vec3 pole;
attribute vec3 lightDirection;
attribute vec4 discColor;
attribute float radiusPt;
attribute float bandContrast;
attribute float hasRings;

void main() {
  vec3 right = normalize(cross(direction, pole));
  vec3 up = cross(right, direction);
  vDiscPoint = position.xy * 4.0;
  vLightDirection = lightDirection * mat3(right, up, -direction);
  vColor = discColor;
  vBandContrast = bandContrast;
  vRingOpening = hasRings * abs(dot(pole, direction));
  gl_Position = projectBillboard(direction, up, vDiscPoint * radiusPt);
}
`;

const fragmentShader = /* glsl */ `
${OUTPUT_COLOR_GLSL}
${VARYINGS_GLSL}

void main() {
  float radius = length(vDiscPoint);
  float pixelSize = length(dFdx(vDiscPoint));
  vec3 normal = normalize(vec3(vDiscPoint, sqrt(max(1.0 - radius * radius, 0.0))));
  float disc = clamp((1.0 - radius) / pixelSize + 0.5, 0.0, 1.0);
  disc *= smoothstep(-0.08, 0.35, dot(normal, vLightDirection));
  float belts = 1.0 - smoothstep(0.05, 0.2, abs(abs(vDiscPoint.y) - 0.28));
  vec3 color = vColor.rgb * (1.0 - vBandContrast * belts * disc * vec3(0.7, 1.0, 1.2));

  // The bright rings span 1.53 to 2.27 planet radii.
  float ringRadius = length(vDiscPoint / vec2(1.0, max(vRingOpening, 0.05)));
  float rings = clamp((0.37 - abs(ringRadius - 1.9)) / fwidth(ringRadius) + 0.5, 0.0, 1.0);
  float glow = 0.22 * pow(max(1.0 - radius / 4.0, 0.0), 2.0);
  float alpha = max(max(disc, 0.85 * rings * min(vRingOpening * 20.0, 1.0)), glow);
  gl_FragColor = vec4(convertOutputColor(color), 1.0) * alpha * vColor.a;
}
`;

function packInstance({ name, radiusPt, opacity }, { bodies, skyMatrix, eclipticPole }) {
  const planet = bodies[name];
  const sunPositionAu = scaleVector(bodies.sun.direction, bodies.sun.distanceAu);
  const isSaturn = name === 'saturn';
  return [
    ...planet.apparentDirection,
    ...(isSaturn ? transformVector(skyMatrix, SATURN_POLE) : eclipticPole),
    ...normalizeVector(addScaledVector(sunPositionAu, planet.direction, -planet.distanceAu)),
    ...PLANET_COLORS[name],
    opacity,
    radiusPt,
    BAND_CONTRASTS[name] ?? 0,
    Number(isSaturn),
  ];
}

/** Creates one draw call of planet discs with phases. A planet is { name, radiusPt, opacity }. */
export function createPlanetDiscBatch(uniforms) {
  const { object, setInstances } = createQuadBatch({
    attributeSizes: {
      direction: 3,
      pole: 3,
      lightDirection: 3,
      discColor: 4,
      radiusPt: 1,
      bandContrast: 1,
      hasRings: 1,
    },
    uniforms,
    vertexShader,
    fragmentShader,
    renderOrder: RENDER_ORDER.planets,
  });

  function drawPlanets(planets, sky) {
    const farthestFirst = [...planets].sort(
      (first, second) => sky.bodies[second.name].distanceAu - sky.bodies[first.name].distanceAu,
    );
    setInstances(farthestFirst.flatMap((planet) => packInstance(planet, sky)));
  }

  return { object, drawPlanets };
}
