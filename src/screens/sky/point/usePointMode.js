import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsScreenActive } from '../../../components/useIsScreenActive';
import { useAppStore, useAppStoreApi, useServices } from '../../../store/StoreContext';
import { startPointSession } from './pointSession';

/** Returns the most urgent of PointPanel's cards, or null. */
function selectPanelName({ selectedObjectId, settings }, needsCalibration) {
  if (needsCalibration) return 'calibration';
  if (selectedObjectId) return 'guide';
  return settings.hasSeenDriftHint ? null : 'hint';
}

/** The state of Point mode for one sky screen. Sensors run only while that screen is active. */
export function usePointMode(controller) {
  const { t } = useTranslation('point');
  const store = useAppStoreApi();
  const services = useServices();
  const sessionRef = useRef(null);
  const [isAvailable, setIsAvailable] = useState(false);
  const [isEnabled, setIsEnabled] = useState(false);
  const [isCalibrationPoor, setIsCalibrationPoor] = useState(false);
  const [isCalibrationDismissed, setIsCalibrationDismissed] = useState(false);
  const isActive = useIsScreenActive() && isEnabled;
  const panelName = useAppStore((state) =>
    isActive ? selectPanelName(state, isCalibrationPoor && !isCalibrationDismissed) : null,
  );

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
      setIsCalibrationDismissed(false);
    };
  }, [isActive, controller, store, services, t]);

  return {
    controller,
    isAvailable,
    isActive,
    panelName,
    setIsEnabled,
    dismissCalibration: () => setIsCalibrationDismissed(true),
    getLineOfSight: () => sessionRef.current.getLineOfSight(),
  };
}
