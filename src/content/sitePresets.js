import { resolveSkyPreset } from './skyPresets';

/** Returns the sky preset of one of a site's alignments or suggested dates. */
export function resolveSitePreset(
  site,
  { viewpointId, moment, markers, highlight, layers },
  nowJdUt,
) {
  const description = { placeId: site.id, viewpointId, moment, markers, highlight, layers };
  return resolveSkyPreset(description, { nowJdUt });
}
