import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationFailureCallout } from '../../components/LocationFailureCallout';
import { useCardWidth } from '../../components/useCardWidth';
import { isLocationFailure, useDeviceLocation } from '../../components/useDeviceLocation';
import { WorldMap } from '../../components/WorldMap';
import { useAppStore } from '../../store/StoreContext';
import { formatCoordinates } from '../../utils/formatSky';
import { joinDetails } from '../../utils/joinDetails';
import { SettingsGroup, SettingsRow } from './SettingsGroup';

export function LocationSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const place = useAppStore((state) => state.settings.place);
  const showNotice = useAppStore((state) => state.showNotice);
  const mapWidth = useCardWidth();
  const { isLocating, locateDevice } = useDeviceLocation();
  const [failureStatus, setFailureStatus] = useState(null);
  useFocusEffect(useCallback(() => () => setFailureStatus(null), []));

  async function handleLocatePress() {
    const status = await locateDevice();
    setFailureStatus(isLocationFailure(status) ? status : null);
    if (status === 'located') showNotice(t('location.updated'));
  }

  return (
    <>
      <SettingsGroup
        title={t('location.heading')}
        picture={<WorldMap width={mapWidth} lat={place.lat} lon={place.lon} />}
      >
        <SettingsRow
          icon="home-outline"
          title={place.name}
          subtitle={joinDetails([formatCoordinates(place), t(`location.sources.${place.source}`)])}
        />
        <SettingsRow
          icon="map-outline"
          title={t('place:welcome.choosePlace')}
          onPress={() => navigation.navigate('PlacePicker')}
        />
        <SettingsRow
          icon="navigate-outline"
          title={t(isLocating ? 'place:locating' : 'place:useLocation')}
          hasChevron={false}
          disabled={isLocating}
          onPress={handleLocatePress}
        />
      </SettingsGroup>
      {failureStatus && <LocationFailureCallout status={failureStatus} />}
    </>
  );
}
