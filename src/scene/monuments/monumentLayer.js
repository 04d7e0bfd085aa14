import { Group } from 'three';

import { getPlaceSite } from '../../content/sites';
import { countYearsUntilBuilt, getViewpoint } from '../../content/siteViews';
import { memoizeLastCall } from '../memoizeLastCall';
import { createSiteRenderer } from './createSiteRenderer';
import { createEyeTransition } from './eyeTransition';
import { createFadeMesh } from './fadeMesh';

/**
 * The scene layer of the viewed site. It holds no GL resources while no site is shown. At a site it
 * sets `frame.isOccluded(direction)`, which tells whether a surface hides that part of the sky.
 * That function keeps its identity for as long as its results stay valid. It also sets
 * `frame.surfaces`, { meshes, eyePosition, isEyeMoving }, for other tests against the opaque meshes.
 */
export function createMonumentLayer({ uniforms, requestFrame }) {
  const object = new Group();
  const eye = createEyeTransition();
  const fade = createFadeMesh();
  let siteRenderer = null;
  let shownSite = null;
  const getOcclusionTest = memoizeLastCall(
    (computeHitDistanceM, eyePosition) => (direction) =>
      computeHitDistanceM(eyePosition, direction) < Infinity,
  );

  function dispose() {
    if (!siteRenderer) return;
    siteRenderer.dispose();
    fade.object.geometry.dispose();
    fade.object.material.dispose();
    siteRenderer = null;
    shownSite = null;
    object.clear();
  }

  function update(frame) {
    const { inputs, sky, deltaMs, isMotionReduced } = frame;
    const site = getPlaceSite(inputs.place);
    if (!site || !inputs.layers.ground) {
      dispose();
      return;
    }
    if (!siteRenderer) {
      siteRenderer = createSiteRenderer({ uniforms, requestFrame });
      object.add(siteRenderer.object, fade.object);
    }
    const viewpoint = getViewpoint(site, inputs.viewpointId);
    const { computeHitDistanceM } = siteRenderer;
    eye.advanceTime(deltaMs);
    eye.setTarget(viewpoint.position, {
      isAnimated: site === shownSite && !isMotionReduced,
      computeHitDistanceM,
    });
    fade.setOpacity(eye.getFadeOpacity());
    if (eye.isMoving()) requestFrame();
    shownSite = site;
    const eyePosition = eye.getPosition();
    const isBuilt = countYearsUntilBuilt(site, inputs.jdUt) === 0;
    // isBuilt is only a cache key.
    frame.isOccluded = getOcclusionTest(computeHitDistanceM, eyePosition, isBuilt);
    siteRenderer.update({ site, sky, viewpointId: viewpoint.id, eyePosition, isBuilt });
    const meshes = siteRenderer.getOpaqueMeshes();
    frame.surfaces = { meshes, eyePosition, isEyeMoving: eye.isMoving() };
  }

  return { object, update, dispose };
}
