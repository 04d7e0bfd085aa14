import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { selectIsPro } from '../store/selectors';
import { useAppStoreApi } from '../store/StoreContext';
import { useAppNavigation } from './useAppNavigation';

/**
 * Returns `runAfterPurchase(action, params)` for a lock within the calling screen. It opens the Pro
 * screen, which a purchase closes again; `action` then runs. Without a purchase it is discarded.
 * The calling component must stay mounted, so it cannot be the content of a sheet.
 */
export function useProAction() {
  const store = useAppStoreApi();
  const { navigateToPro } = useAppNavigation();
  const actionRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const action = actionRef.current;
      actionRef.current = null;
      if (selectIsPro(store.getState())) action?.();
    }, [store]),
  );

  return function runAfterPurchase(action, params) {
    actionRef.current = action;
    navigateToPro({ params });
  };
}
