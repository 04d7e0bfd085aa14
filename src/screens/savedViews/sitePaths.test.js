import { createSavedView } from '../../../test/userRecords';
import { createAstronomicalTime } from '../../astronomy';
import { createHorizonProjection } from '../../components/starChart/chartProjection';
import { getSite } from '../../content/sites';
import { createSitePaths } from './sitePaths';

/** Returns the `sunPoint` of a 100-point chart centred on `sun`. */
function findSunPoint(siteId, viewpointId, sun) {
  const site = getSite(siteId);
  const camera = { azDeg: sun.azimuthDeg, altDeg: sun.altitudeDeg, fovDeg: 60 };
  const view = createSavedView({ viewpointId, ...camera });
  const time = createAstronomicalTime(view.jd);
  const projection = createHorizonProjection({
    width: 100,
    height: 100,
    time,
    observer: site,
    ...camera,
  });
  return createSitePaths({ site, view, projection, sun }).sunPoint;
}

test('the Sun does not glow through the Great Pyramid', () => {
  expect(findSunPoint('giza', 'south', { azimuthDeg: 0, altitudeDeg: 8 })).toBeFalsy();
});

test('a view from the chamber of Newgrange is drawn from outside, where the sky is open', () => {
  expect(findSunPoint('newgrange', 'chamber', { azimuthDeg: 135, altitudeDeg: 20 })).toEqual({
    x: expect.closeTo(50, 0),
    y: expect.closeTo(50, 0),
  });
});
