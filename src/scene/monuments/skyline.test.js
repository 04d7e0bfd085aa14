import { getSiteMeshes } from '../../../test/monumentRays';
import { DEG_TO_RAD, convertHorizontalToVector, convertVectorToHorizontal } from '../../astronomy';
import { interpolateSkyline } from '../../astronomy/skyline';
import { normalizeVector, subtractVectors } from '../../astronomy/vectors';
import { getMonumentLayout } from '../../content/monumentLayouts';
import { getSite, getSites } from '../../content/sites';
import { getFacingViewpointId, getViewpoint } from '../../content/siteViews';
import { computeHitDistanceM } from './rayCast';
import { buildSkylineMesh } from './skylineMesh';

// A fifth of the Sun's diameter.
const TERRAIN_TOLERANCE_DEG = 0.1;
const HILLS_TOLERANCE_DEG = 0.02;
const MAX_MOON_DECLINATION_DEG = 30;

function listAzimuths(fromDeg, toDeg, stepDeg) {
  return Array.from(
    { length: (toDeg - fromDeg) / stepDeg },
    (_, index) => fromDeg + index * stepDeg,
  );
}

/** Returns isHit(azimuthDeg, offsetDeg) for rays from `position`, `offsetDeg` above the skyline. */
function createHitTest(site, mesh, position) {
  return (azimuthDeg, offsetDeg) => {
    const altitudeDeg = interpolateSkyline(site.skyline, azimuthDeg) + offsetDeg;
    const direction = convertHorizontalToVector(azimuthDeg, altitudeDeg);
    return computeHitDistanceM(mesh, position, direction) < Infinity;
  };
}

function createHillsHitTest(site) {
  return createHitTest(site, buildSkylineMesh(getMonumentLayout(site.id), site.skyline), [0, 0, 0]);
}

function listMismatchedAzimuths(azimuths, isHit, toleranceDeg) {
  return azimuths.filter(
    (azimuthDeg) => isHit(azimuthDeg, toleranceDeg) || !isHit(azimuthDeg, -toleranceDeg),
  );
}

/** Returns the directions of the vertices of `mesh` that are in view above the site's skyline. */
function listProtrusions(site, { positions }, eyePosition) {
  const { monument } = getSiteMeshes(site.id);
  const protrusions = [];
  for (let offset = 0; offset < positions.length; offset += 3) {
    const vector = subtractVectors(positions.subarray(offset, offset + 3), eyePosition);
    const { azimuthDeg, altitudeDeg } = convertVectorToHorizontal(vector);
    if (
      altitudeDeg > interpolateSkyline(site.skyline, azimuthDeg) + TERRAIN_TOLERANCE_DEG &&
      computeHitDistanceM(monument, eyePosition, normalizeVector(vector)) === Infinity
    ) {
      protrusions.push({ azimuthDeg, altitudeDeg });
    }
  }
  return protrusions;
}

describe.each(getSites())('$name', (site) => {
  test.each(site.viewpoints)('shows no terrain above its skyline from $id', ({ position }) => {
    const { ground, landscape } = getSiteMeshes(site.id);
    // Abu Simbel's landscape is the rock in which the temples are cut, so it counts as the monument.
    const terrain = site.id === 'abu-simbel' ? [ground] : [ground, landscape];
    expect(terrain.flatMap((mesh) => listProtrusions(site, mesh, position))).toEqual([]);
  });

  test('has no terrain in front of any rise or set of the Sun or Moon that an event jump faces', () => {
    const { ground, landscape } = getSiteMeshes(site.id);
    const maxAzimuthCosine =
      Math.sin(MAX_MOON_DECLINATION_DEG * DEG_TO_RAD) / Math.cos(site.lat * DEG_TO_RAD);
    const blockedAzimuths = listAzimuths(0, 360, 3)
      .filter((azimuthDeg) => Math.abs(Math.cos(azimuthDeg * DEG_TO_RAD)) < maxAzimuthCosine)
      .filter((azimuthDeg) => {
        const { position } = getViewpoint(site, getFacingViewpointId(azimuthDeg));
        return [ground, landscape].some((mesh) =>
          createHitTest(site, mesh, position)(azimuthDeg, TERRAIN_TOLERANCE_DEG),
        );
      });
    expect(blockedAzimuths).toEqual([]);
  });
});

test.each(getSites().filter(({ id }) => id !== 'chankillo'))(
  'the hills of $name follow its skyline',
  (site) => {
    const azimuths = listAzimuths(0.37, 360, 7.3);
    expect(listMismatchedAzimuths(azimuths, createHillsHitTest(site), HILLS_TOLERANCE_DEG)).toEqual(
      [],
    );
  },
);

describe('the towers of Chankillo', () => {
  const site = getSite('chankillo');

  test('complete the skyline, with the hills, from the main viewpoint', () => {
    const isHillHit = createHillsHitTest(site);
    const isTowerHit = createHitTest(
      site,
      getSiteMeshes(site.id).monument,
      site.viewpoints[0].position,
    );
    // On the side of a tower, a negligible error in azimuth is a large one in altitude.
    const isOnTowerSide = (azimuthDeg) =>
      Math.abs(
        interpolateSkyline(site.skyline, azimuthDeg + 0.05) -
          interpolateSkyline(site.skyline, azimuthDeg - 0.05),
      ) > TERRAIN_TOLERANCE_DEG;
    const azimuths = listAzimuths(0, 280, 0.25).filter((azimuthDeg) => !isOnTowerSide(azimuthDeg));
    const isHit = (...ray) => isHillHit(...ray) || isTowerHit(...ray);
    expect(listMismatchedAzimuths(azimuths, isHit, TERRAIN_TOLERANCE_DEG)).toEqual([]);
  });

  test('are not repeated in the hills', () => {
    const seventhTowerAzimuthDeg = 89.3;
    expect(createHillsHitTest(site)(seventhTowerAzimuthDeg, -1)).toBe(false);
  });
});
