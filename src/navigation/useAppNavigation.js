import { CommonActions, StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';

import { isItemLocked } from '../store/accessPolicy';
import { useAppStoreApi } from '../store/StoreContext';

// 'Sky' is the tab. 'SkyView' is the same screen on the stack, above the screen that opened it.
const SKY_ROUTE_NAMES = ['Sky', 'SkyView'];

/** Navigation that obeys the access policy: a locked destination opens the Pro screen instead. */
export function useAppNavigation() {
  const navigation = useNavigation();
  const store = useAppStoreApi();
  const isSkyRoute = SKY_ROUTE_NAMES.includes(useRoute().name);

  return useMemo(() => {
    /**
     * `target`, { name, params } or { preset }, is what the Pro screen opens after a purchase. A
     * target with neither a name nor a preset is the calling screen.
     */
    function navigateToPro(target) {
      navigation.navigate('Pro', { target });
    }

    function navigateToItem(item, name, params) {
      if (isItemLocked(item, store.getState().entitlement)) navigateToPro({ name, params });
      else navigation.navigate(name, params);
    }

    /**
     * Sky View shows the optional `preset.caption`, or the famous night `preset.nightId`. With
     * `shouldReplace`, it takes the calling stack screen's position in the stack.
     */
    function navigateToSkyView(preset, { shouldReplace = false } = {}) {
      if (!isSkyRoute) store.getState().suspendSkyView();
      const isApplied = store.getState().applySkyPreset(preset, { isAnimated: isSkyRoute });
      if (!isApplied) {
        navigateToPro({ preset });
      } else if (!isSkyRoute) {
        const createAction = shouldReplace ? StackActions.replace : CommonActions.navigate;
        const { nightId, caption, jd } = preset;
        const params = nightId ? { nightId } : caption && { caption, jdUt: jd };
        navigation.dispatch(createAction('SkyView', params));
      }
    }

    return { navigateToPro, navigateToItem, navigateToSkyView };
  }, [navigation, store, isSkyRoute]);
}
