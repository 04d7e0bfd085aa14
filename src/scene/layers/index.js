import { createMonumentLayer } from '../monuments/monumentLayer';
import { createAnnotationLayer } from './annotationLayer';
import { createAtmosphereLayer } from './atmosphereLayer';
import { createDeepSkyLayer } from './deepSkyLayer';
import {
  createConstellationLayer,
  createHighlightedFigureLayer,
  createUserConstellationLayer,
} from './figureLayers';
import { createGroundLayer } from './groundLayer';
import { createMilkyWayLayer } from './milkyWayLayer';
import { createMoonLayer } from './moonLayer';
import { createPlanetLayer } from './planetLayer';
import {
  createEclipticLayer,
  createGridLayer,
  createHorizonLineLayer,
  createSunPathLayer,
} from './referenceLayers';
import { createStarLayer } from './starLayer';
import { createSunLayer } from './sunLayer';

/**
 * A factory takes { uniforms, requestFrame } and returns { object, update(frame), dispose? }.
 * The scene disposes of the geometries and materials under `object`; `dispose` frees the rest.
 */
export const LAYER_FACTORIES = [
  createAtmosphereLayer,
  createMilkyWayLayer,
  createDeepSkyLayer,
  createGridLayer,
  createEclipticLayer,
  createSunPathLayer,
  createHorizonLineLayer,
  createConstellationLayer,
  createUserConstellationLayer,
  createHighlightedFigureLayer,
  createStarLayer,
  createSunLayer,
  createMoonLayer,
  createPlanetLayer,
  createGroundLayer,
  createMonumentLayer,
  createAnnotationLayer,
];
