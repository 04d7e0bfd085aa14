import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsScreenActive } from '../../../components/useIsScreenActive';
import { useAppStore, useAppStoreApi, useServices } from '../../../store/StoreContext';
import { startPointSession } from './pointSession';

/** The state of Point mode for one sky screen. Sensors run only while that screen is active. */
export function usePointMode(controller) {
  const { t } = useTranslation('point');
  const store = useAppStoreApi();
  const services = useServices();
  const sessionRef = useRef(null);
  const [isAvailable, setIsAvailable] = useState(false);
  const [isEnabled, setIsEnabled] = useState(false);
  const [isCalibrationPoor, setIsCalibrationPoor] = useState(false);
  const isActive = useIsScreenActive() && isEnabled;
  const isGuiding = useAppStore((state) => isActive && state.selectedObjectId !== null);

  useEffect(() => {
    services.motion.isAvailable().then(setIsAvailable);
  }, [services]);

  useEffect(() => {
    if (!isActive) return undefined;
    const session = startPointSession({
      controller,
      store,
      services,
      onCalibrationChange: setIsCalibrationPoor,
      onTimeout() {
        setIsEnabled(false);
        store.getState().showNotice(t('sensorsSilent'), 'warning');
      },
    });
    sessionRef.current = session;
    return () => {
      session.stop();
      setIsCalibrationPoor(false);
    };
  }, [isActive, controller, store, services, t]);

  return {
    controller,
    isAvailable,
    isActive,
    isGuiding,
    isCalibrationPoor,
    setIsEnabled,
    getLineOfSight: () => sessionRef.current.getLineOfSight(),
  };
}
