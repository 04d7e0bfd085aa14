import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findNearestCity } from '../content/cities';
import { useAppStoreApi, useServices } from '../store/StoreContext';
import { formatCoordinates } from '../utils/formatSky';

/**
 * `locateDevice()` makes the phone's position the home place. It resolves to the status of the
 * location service, or to 'superseded' if the user chose a home place while it was waiting.
 */
export function useDeviceLocation() {
  const { t } = useTranslation('components', { keyPrefix: 'deviceLocation' });
  const { location, clock } = useServices();
  const store = useAppStoreApi();
  const [isLocating, setIsLocating] = useState(false);

  function createDevicePlace(position) {
    const city = findNearestCity(position);
    const name = city ? t('nearCity', { city: city.name }) : formatCoordinates(position);
    return { ...position, id: 'device', name, source: 'device', timeZone: clock.getTimeZone() };
  }

  async function locateDevice() {
    const initialPlace = store.getState().settings.place;
    setIsLocating(true);
    const { status, position } = await location.requestPosition();
    setIsLocating(false);

    const { settings, setHomePlace } = store.getState();
    if (settings.place !== initialPlace) return 'superseded';
    if (position) setHomePlace(createDevicePlace(position));
    return status;
  }

  return { isLocating, locateDevice };
}

export const isLocationFailure = (status) => status !== 'located' && status !== 'superseded';
