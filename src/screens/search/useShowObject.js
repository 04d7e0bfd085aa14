import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions } from 'react-native';

import { createAstronomicalTime } from '../../astronomy';
import { computeObjectCamera } from '../../content/objectCamera';
import { findNextRise, isAboveHorizon } from '../../content/objectStatus';
import { computeObjectState, getSkyObject, isObjectPresent } from '../../content/skyObjects';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectTargetJdUt } from '../../store/selectors';
import { useAppStoreApi } from '../../store/StoreContext';

/** Returns the function that leaves Search and shows the chosen object in the sky over `place`. */
export function useShowObject(origin, place) {
  const { t } = useTranslation('search');
  const store = useAppStoreApi();
  const navigation = useNavigation();
  const { navigateToSkyView } = useAppNavigation();

  return useCallback(
    (objectId) => {
      // A second tap during the closing transition would go back twice.
      if (!navigation.isFocused()) return;
      store.getState().refreshLiveTime();
      const state = store.getState();
      const jdUt = origin ? selectTargetJdUt(state) : state.getNowJdUt();
      const time = createAstronomicalTime(jdUt);
      const camera = computeObjectCamera(objectId, time, place, Dimensions.get('window'));

      if (origin) {
        state.selectObject(objectId);
        if (origin === 'sky') state.requestCamera(camera);
        navigation.goBack();
      } else {
        navigateToSkyView(
          { jd: jdUt, ...camera, selectedObjectId: objectId },
          { shouldReplace: true },
        );
        state.returnToNow({ isAnimated: false });
      }
      state.requestSightLine(camera);

      const { name } = getSkyObject(objectId);
      if (!isObjectPresent(objectId, jdUt)) {
        state.showNotice(t('notices.absent', { name }), 'warning');
      } else if (
        origin !== 'point' &&
        !isAboveHorizon(computeObjectState(objectId, time, place), place)
      ) {
        const { outcome, clockTime } = findNextRise(objectId, jdUt, place);
        state.showNotice(t(`notices.${outcome}`, { name, clockTime }), 'warning');
      }
    },
    [origin, place, store, navigation, navigateToSkyView, t],
  );
}
