import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions } from 'react-native';

import { createAstronomicalTime } from '../../astronomy';
import { Button } from '../../components/Button';
import { computeObjectCamera } from '../../content/objectCamera';
import { selectTargetJdUt, selectViewedPlace } from '../../store/selectors';
import { useAppStore, useAppStoreApi } from '../../store/StoreContext';
import { useThrottledStoreValue } from '../../store/useThrottledStoreValue';
import { findObjectViewing } from './objectViewing';

const selectHourJdUt = (state) => Math.round(state.jdUt * 24) / 24;

/** Moves to a viewpoint or a time that shows a hidden object. It renders nothing if none does. */
export function ShowObjectButton({ objectId, hiddenReason }) {
  const { t } = useTranslation('sky');
  const store = useAppStoreApi();
  const place = useAppStore(selectViewedPlace);
  const hourJdUt = useThrottledStoreValue(selectHourJdUt);
  const viewing = useMemo(
    () => findObjectViewing(objectId, hourJdUt, place),
    [objectId, hourJdUt, place],
  );
  if (!viewing) return null;

  function aimCamera(jdUt) {
    const time = createAstronomicalTime(jdUt);
    const camera = computeObjectCamera(objectId, time, place, Dimensions.get('window'));
    store.getState().requestCamera(camera);
    store.getState().requestSightLine(camera);
  }

  function showObject() {
    const { jdUt, openEventTime, overrideLayer, showNotice, dismissNotice } = store.getState();
    // Search may still be showing that the object is below the horizon.
    dismissNotice();
    if (hiddenReason === 'occluded') {
      aimCamera(jdUt);
      return;
    }
    openEventTime(viewing.jdUt, { isAnimated: true });
    aimCamera(selectTargetJdUt(store.getState()));
    if (viewing.needsDarkSky) {
      overrideLayer('daylight', false);
      showNotice(t('info.daylightOff'), 'warning');
    }
  }

  return <Button variant="pill" label={t('info.show')} onPress={showObject} />;
}
