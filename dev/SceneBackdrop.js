import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { AppProviders } from '../src/components/AppProviders';
import { resolveSkyPreset } from '../src/content/skyPresets';
import { SkyCanvas } from '../src/scene/SkyCanvas';
import { createAppStore } from '../src/store/createAppStore';
import { DEV_PRO_ENTITLEMENT } from './applyStartOptions';

/**
 * The GL scene alone, without controls or labels, for the sky description in `descriptionJson`.
 * A script changes the sky, in the same GL context, with `applySkyDescription(description)`.
 */
export function SceneBackdrop({ services, descriptionJson }) {
  const [store, setStore] = useState(null);

  useEffect(() => {
    createAppStore(services).then((createdStore) => {
      createdStore.setState({ entitlement: DEV_PRO_ENTITLEMENT });
      globalThis.applySkyDescription = (description) =>
        createdStore.getState().applySkyPreset(resolveSkyPreset(description));
      globalThis.applySkyDescription(JSON.parse(descriptionJson));
      setStore(createdStore);
    });
  }, [services, descriptionJson]);

  if (!store) return null;
  return (
    <AppProviders services={services} store={store}>
      <NavigationContainer>
        <SkyCanvas isInteractive={false} hasLabels={false} />
      </NavigationContainer>
    </AppProviders>
  );
}
