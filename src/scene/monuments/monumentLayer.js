import { Group } from 'three';

import { countYearsUntilBuilt, getPlaceSite, getViewpoint } from '../../content/siteViews';
import { createSiteRenderer } from './createSiteRenderer';
import { createEyeTransition } from './eyeTransition';

/** The scene layer of the viewed site. It holds no GL resources while no site is shown. */
export function createMonumentLayer({ uniforms, requestFrame }) {
  const object = new Group();
  const eye = createEyeTransition();
  let siteRenderer = null;
  let shownSite = null;

  function dispose() {
    siteRenderer?.dispose();
    siteRenderer = null;
    shownSite = null;
    object.clear();
  }

  function update({ inputs, sky, deltaMs, isMotionReduced }) {
    const site = getPlaceSite(inputs.place);
    if (!site || !inputs.layers.ground) {
      dispose();
      return;
    }
    if (!siteRenderer) {
      siteRenderer = createSiteRenderer({ uniforms, requestFrame });
      object.add(siteRenderer.object);
    }
    const viewpoint = getViewpoint(site, inputs.viewpointId);
    eye.advanceTime(deltaMs);
    eye.setTarget(viewpoint.position, { isAnimated: site === shownSite && !isMotionReduced });
    if (eye.isMoving()) requestFrame();
    shownSite = site;
    siteRenderer.update({
      site,
      sky,
      viewpointId: viewpoint.id,
      eyePosition: eye.getPosition(),
      isBuilt: countYearsUntilBuilt(site, inputs.jdUt) === 0,
    });
  }

  return { object, update, dispose };
}
