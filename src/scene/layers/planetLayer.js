import { Group, Points } from 'three';
import { DEG_TO_RAD, PLANET_NAMES, computeDotProduct } from '../../astronomy';
import { getSupernovae } from '../../content/supernovae';
import { computeDiscRadiusPt, computePlanetDiscOpacity } from '../appearance';
import { isPointInView, projectDirection } from '../camera/projection';
import { PLANET_COLORS } from '../colors';
import { createPlanetDiscBatch } from '../meshes/planetDiscBatch';
import { createGeometry, createSkyMesh } from '../meshes/skyMesh';
import { RENDER_ORDER } from '../renderOrder';
import { POINT_SOURCE_FRAGMENT_SHADER, POINT_SOURCE_VERTEX_GLSL } from '../shaders/pointSource';

const SUPERNOVA_COLOR = [0.86, 0.92, 1];
const GLARE_RADIUS_PT = 50;

const vertexShader = /* glsl */ `
${POINT_SOURCE_VERTEX_GLSL}
attribute vec3 pointColor;
attribute float magnitude;
attribute float pointOpacity;

void main() {
  emitPointSource(position, magnitude, pointColor, pointOpacity);
}
`;

function isOcculted(direction, { apparentDirection, angularRadiusDeg }) {
  return computeDotProduct(direction, apparentDirection) > Math.cos(angularRadiusDeg * DEG_TO_RAD);
}

/** Draws the planets and any active supernova as points, and magnified planets as discs. */
export function createPlanetLayer({ uniforms }) {
  const capacity = PLANET_NAMES.length + getSupernovae().length;
  const createValues = (size) => [new Float32Array(capacity * size), size];
  const geometry = createGeometry({
    position: createValues(3),
    pointColor: createValues(3),
    magnitude: createValues(1),
    pointOpacity: createValues(1),
  });
  const points = createSkyMesh({
    ObjectClass: Points,
    geometry,
    uniforms,
    vertexShader,
    fragmentShader: POINT_SOURCE_FRAGMENT_SHADER,
    renderOrder: RENDER_ORDER.planets,
  });
  const discs = createPlanetDiscBatch(uniforms);

  function update(frame) {
    const { sky, view } = frame;
    const { position, pointColor, magnitude, pointOpacity } = geometry.attributes;
    const sources = sky.pointSources.filter(
      ({ direction }) =>
        isPointInView(view, projectDirection(view, direction), GLARE_RADIUS_PT) &&
        !isOcculted(direction, sky.bodies.moon) &&
        !isOcculted(direction, sky.bodies.sun),
    );
    const resolvedPlanets = [];
    sources.forEach((source, index) => {
      const opacity = computePlanetDiscOpacity(frame, source.id);
      if (opacity > 0) {
        const radiusPt = computeDiscRadiusPt(frame, source.id);
        resolvedPlanets.push({ name: source.id, radiusPt, opacity });
      }
      position.array.set(source.direction, index * 3);
      pointColor.array.set(PLANET_COLORS[source.id] ?? SUPERNOVA_COLOR, index * 3);
      magnitude.array[index] = source.magnitude;
      pointOpacity.array[index] = 1 - opacity;
    });
    for (const name in geometry.attributes) geometry.attributes[name].needsUpdate = true;
    geometry.setDrawRange(0, sources.length);
    points.visible = sources.length > 0;
    discs.drawPlanets(resolvedPlanets, sky);
  }

  return { object: new Group().add(points, discs.object), update };
}
