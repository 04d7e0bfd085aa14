import { i18n } from '../localization/i18n';
import { formatAzimuth, formatCompassPoint, formatDegrees } from '../utils/formatSky';
import { formatMarkerText, listMarkersInView } from './labels/horizonAnnotations';

/** Returns the direction of view and the names drawn in `frame`, as text for a screen reader. */
export function describeView(frame) {
  const { azDeg, altDeg, fovDeg } = frame.view;
  const direction = i18n.t('sky:view.direction', {
    compassPoint: formatCompassPoint(azDeg),
    azimuth: formatAzimuth(azDeg),
    altitude: formatDegrees(altDeg),
    fieldOfView: formatDegrees(fovDeg),
  });
  const names = [
    ...listMarkersInView(frame).map(({ marker }) => formatMarkerText(marker)),
    ...frame.labels.map(({ candidate }) => candidate.text),
  ];
  // Joined outside i18next, which would expand placeholders inside a name that the user typed.
  return names.length > 0
    ? `${direction} ${i18n.t('sky:view.inView')} ${names.join(', ')}.`
    : direction;
}
