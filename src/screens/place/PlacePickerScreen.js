import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { LocationFailureCallout } from '../../components/LocationFailureCallout';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { isLocationFailure, useDeviceLocation } from '../../components/useDeviceLocation';
import { useAppStore } from '../../store/StoreContext';
import { CitySearch } from './CitySearch';
import { CoordinateForm } from './CoordinateForm';
import { SiteChooser } from './SiteChooser';

// Each source calls `onSelect(place)`.
const PLACE_SOURCES = { coordinates: CoordinateForm, city: CitySearch, site: SiteChooser };
const HIDDEN_STYLE = { display: 'none' };

/**
 * Route params: `mode` is 'home' (the default), which stores the place, or 'visit', which only
 * shows its sky. `locationFailure` is the status of a location request that led here.
 */
export function PlacePickerScreen({ navigation, route }) {
  const { t } = useTranslation('place');
  const { mode = 'home', locationFailure } = route.params ?? {};
  const applyPlace = useAppStore((state) =>
    mode === 'home' ? state.setHomePlace : state.visitPlace,
  );
  const isFirstRun = useAppStore((state) => state.settings.place === null);
  const { isLocating, locateDevice } = useDeviceLocation();
  const [sourceName, setSourceName] = useState('coordinates');

  function closePicker() {
    // On first run, the navigator removes this screen when the home place is set.
    if (!isFirstRun && navigation.isFocused()) navigation.goBack();
  }

  function selectPlace(place) {
    applyPlace(place);
    closePicker();
  }

  async function handleLocatePress() {
    const status = await locateDevice();
    if (isLocationFailure(status)) navigation.setParams({ locationFailure: status });
    else closePicker();
  }

  function selectSource(name) {
    setSourceName(name);
    // The callout would push city results under the keyboard.
    navigation.setParams({ locationFailure: undefined });
  }

  const locateButton = (
    <Button
      variant="pill"
      icon="navigate"
      label={t('findMe')}
      isBusy={isLocating}
      onPress={handleLocatePress}
    />
  );

  return (
    <Screen title={t(`title.${mode}`)} hasBackButton action={mode === 'home' && locateButton}>
      <SegmentedControl
        label={t('sourceLabel')}
        options={Object.keys(PLACE_SOURCES).map((value) => ({
          value,
          label: t(`sources.${value}`),
        }))}
        value={sourceName}
        onValueChange={selectSource}
      />
      {locationFailure && <LocationFailureCallout status={locationFailure} />}
      {/* A hidden source keeps its state, so typed text survives a look at another source. */}
      {Object.entries(PLACE_SOURCES).map(([name, PlaceSource]) => (
        <View key={name} style={name !== sourceName && HIDDEN_STYLE}>
          <PlaceSource onSelect={selectPlace} />
        </View>
      ))}
    </Screen>
  );
}
