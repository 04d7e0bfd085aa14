import { Raycaster, Vector3 } from 'three';

import { AMESBURY } from '../../../test/places';
import { computeSeparationDeg, convertToJulianDay } from '../../astronomy';
import { getSite, getSitePlace } from '../../content/sites';
import { getViewpoint } from '../../content/siteViews';
import { computeSkyState } from '../skyState';
import { EYE_TRANSITION_DURATION_MS } from './eyeTransition';
import { createMonumentLayer } from './monumentLayer';

const STONEHENGE_FIRST_GLEAM_JD = 808492.6556;
const FULL_MOON_JD = convertToJulianDay({ year: 2024, month: 12, day: 15, hour: 0 });
const NEW_MOON_JD = convertToJulianDay({ year: 2024, month: 12, day: 1, hour: 0 });
const MINUTE_DAYS = 1 / 1440;

const getPosition = (viewpointId) => getViewpoint(getSite('stonehenge'), viewpointId).position;

function createTestLayer() {
  const requestFrame = jest.fn();
  const layer = createMonumentLayer({ uniforms: {}, requestFrame });
  const getObject = (name) => layer.object.getObjectByName(name);
  return {
    requestFrame,
    getObject,
    getUniform: (name) => getObject('monument').material.uniforms[name].value,
    updateLayer({ deltaMs = 16, isMotionReduced = false, ...overrides } = {}) {
      const inputs = {
        place: getSitePlace('stonehenge'),
        viewpointId: 'overview',
        jdUt: FULL_MOON_JD,
        layers: { ground: true },
        ...overrides,
      };
      const sky = computeSkyState(inputs.jdUt, inputs.place, true);
      layer.update({ inputs, sky, deltaMs, isMotionReduced });
    },
  };
}

test.each([
  [-2500, 'outlineFaces', 'monument'],
  [-2499, 'monument', 'outlineFaces'],
])('in the year %i Stonehenge is drawn as %s', (year, visibleName, hiddenName) => {
  const { updateLayer, getObject } = createTestLayer();
  updateLayer({ jdUt: convertToJulianDay({ year, month: 7, day: 1, hour: 12 }) });
  expect([getObject(visibleName).visible, getObject(hiddenName).visible]).toEqual([true, false]);
});

test.each([
  ['leaving for a place that is no site', { place: AMESBURY }],
  ['hiding the ground', { layers: { ground: false } }],
  ['changing site', { place: getSitePlace('giza') }],
])('%s disposes of the geometry', (_, inputs) => {
  const { updateLayer, getObject } = createTestLayer();
  const onDispose = jest.fn();
  updateLayer();
  getObject('monument').geometry.addEventListener('dispose', onDispose);
  updateLayer(inputs);
  expect(onDispose).toHaveBeenCalled();
});

test.each([
  ['north-shaft', true],
  ['overview', false],
])('from %s at Giza, the visibility of the shaft line is %s', (viewpointId, isVisible) => {
  const { updateLayer, getObject } = createTestLayer();
  updateLayer({ place: getSitePlace('giza'), viewpointId });
  expect(getObject('conditionalParts').visible).toBe(isVisible);
});

test.each([
  [16, true],
  [24, false],
])('with %i depth bits, HAS_LOG_DEPTH is %s', (bitCount, isExpected) => {
  const { updateLayer, getObject } = createTestLayer();
  updateLayer();
  getObject('ground').onBeforeRender({ getContext: () => ({ getParameter: () => bitCount }) });
  expect('HAS_LOG_DEPTH' in getObject('monument').material.defines).toBe(isExpected);
});

describe('changing viewpoint', () => {
  test('passes the midpoint at half the duration', () => {
    const { updateLayer, getUniform } = createTestLayer();
    updateLayer();
    updateLayer({ viewpointId: 'centre' });
    updateLayer({ viewpointId: 'centre', deltaMs: EYE_TRANSITION_DURATION_MS / 2 });
    expect(getUniform('eyePosition')[1]).toBeCloseTo(
      (getPosition('overview')[1] + getPosition('centre')[1]) / 2,
    );
  });

  test('requests no frames after arriving', () => {
    const { updateLayer, requestFrame } = createTestLayer();
    updateLayer();
    updateLayer({ viewpointId: 'centre' });
    updateLayer({ viewpointId: 'centre', deltaMs: EYE_TRANSITION_DURATION_MS });
    requestFrame.mockClear();
    updateLayer({ viewpointId: 'centre' });
    expect(requestFrame).not.toHaveBeenCalled();
  });

  test.each(['stonehenge', 'newgrange'].map(getSite))(
    'at $id never shows the eye passing through the monument',
    (site) => {
      const { updateLayer, getObject, getUniform } = createTestLayer();
      const place = getSitePlace(site.id);
      updateLayer({ place });
      getObject('monument').geometry.computeBoundingSphere();
      const crossedViewpointIds = [];

      for (const { id: viewpointId } of [...site.viewpoints.slice(1), site.viewpoints[0]]) {
        for (let frameIndex = 0; frameIndex <= 21; frameIndex += 1) {
          const start = new Vector3(...getUniform('eyePosition'));
          updateLayer({ place, viewpointId, deltaMs: EYE_TRANSITION_DURATION_MS / 20 });
          const step = new Vector3(...getUniform('eyePosition')).sub(start);
          const isBlack = getObject('fade').material.uniforms.fadeOpacity.value > 0.98;
          if (isBlack || step.length() === 0) continue;
          const raycaster = new Raycaster(start, step.clone().normalize(), 0, step.length());
          const hits = raycaster.intersectObject(getObject('monument'));
          if (hits.length > 0) crossedViewpointIds.push(viewpointId);
        }
      }

      expect(crossedViewpointIds).toEqual([]);
    },
  );

  test('into a chamber ends with the view clear', () => {
    const { updateLayer, getObject } = createTestLayer();
    const place = getSitePlace('newgrange');
    updateLayer({ place });
    updateLayer({ place, viewpointId: 'chamber' });
    updateLayer({ place, viewpointId: 'chamber', deltaMs: EYE_TRANSITION_DURATION_MS });
    expect(getObject('fade').visible).toBe(false);
  });

  test('is immediate with reduced motion', () => {
    const { updateLayer, getUniform } = createTestLayer();
    updateLayer();
    updateLayer({ viewpointId: 'centre', isMotionReduced: true });
    expect(getUniform('eyePosition')).toEqual(getPosition('centre'));
  });
});

describe('direct light', () => {
  test.each([
    ['five minutes before first gleam', STONEHENGE_FIRST_GLEAM_JD - 5 * MINUTE_DAYS, false],
    ['ten minutes after first gleam', STONEHENGE_FIRST_GLEAM_JD + 10 * MINUTE_DAYS, true],
    ['at midnight under a full Moon', FULL_MOON_JD, true],
    ['at midnight at new Moon', NEW_MOON_JD, false],
  ])('%s (JD %d), isLit is %s', (_, jdUt, isLit) => {
    const { updateLayer, getUniform } = createTestLayer();
    updateLayer({ jdUt });
    expect(getUniform('directColor')[0] > 0).toBe(isLit);
  });

  test('comes from the Moon at night', () => {
    const { updateLayer, getUniform } = createTestLayer();
    updateLayer({ jdUt: FULL_MOON_JD });
    const { moon } = computeSkyState(FULL_MOON_JD, getSitePlace('stonehenge'), true).bodies;
    expect(computeSeparationDeg(getUniform('lightDirection'), moon.direction)).toBeLessThan(0.1);
  });
});
