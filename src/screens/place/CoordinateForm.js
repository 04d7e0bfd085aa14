import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/TextField';
import { useCardWidth } from '../../components/useCardWidth';
import { WorldMap } from '../../components/WorldMap';
import { splitCoordinatePair } from '../../utils/coordinates';
import { formatCoordinates } from '../../utils/formatSky';
import { MAX_NAME_LENGTH } from '../../utils/recordName';
import { AXES, parseEntry } from './coordinateEntry';
import { CoordinateField } from './CoordinateField';

// In a shorter window the map follows the form, so that the submit button stays in view.
const MIN_MAP_FIRST_HEIGHT = 780;

function createEntries({ latitudeText, longitudeText }) {
  return {
    latitude: { text: latitudeText, hemisphere: 'north', isCommitted: false },
    longitude: { text: longitudeText, hemisphere: 'east', isCommitted: false },
  };
}

export function CoordinateForm({ onSelect }) {
  const { t } = useTranslation('place', { keyPrefix: 'coordinates' });
  const [entries, setEntries] = useState(createEntries({ latitudeText: '', longitudeText: '' }));
  const [name, setName] = useState('');
  const mapWidth = useCardWidth();
  const isMapFirst = useWindowDimensions().height >= MIN_MAP_FIRST_HEIGHT;

  function changeEntry(axis, entry) {
    // A pair that is being typed key by key is split only once it is complete.
    const isKeystroke = entry.text.slice(0, -1) === entries[axis].text;
    const pair = !isKeystroke && splitCoordinatePair(entry.text);
    setEntries(pair ? createEntries(pair) : { ...entries, [axis]: entry });
  }

  function submitForm() {
    const pair = splitCoordinatePair(entries.latitude.text);
    const { latitude, longitude } = pair ? createEntries(pair) : entries;
    setEntries({
      latitude: { ...latitude, isCommitted: true },
      longitude: { ...longitude, isCommitted: true },
    });

    const lat = parseEntry('latitude', latitude).degrees;
    const lon = parseEntry('longitude', longitude).degrees;
    if (lat === undefined || lon === undefined) return;
    const placeName = name.trim() || formatCoordinates({ lat, lon });
    onSelect({ id: 'coordinates', name: placeName, lat, lon, elevationM: 0, source: 'manual' });
  }

  return (
    <Card style={[styles.card, !isMapFirst && styles.reversed]}>
      <WorldMap
        width={mapWidth}
        lat={parseEntry('latitude', entries.latitude).degrees}
        lon={parseEntry('longitude', entries.longitude).degrees}
      />
      <View style={styles.form}>
        {Object.keys(AXES).map((axis) => (
          <CoordinateField
            key={axis}
            axis={axis}
            entry={entries[axis]}
            onChange={(entry) => changeEntry(axis, entry)}
            onSubmit={submitForm}
          />
        ))}
        <TextField
          label={t('name')}
          placeholder={t('namePlaceholder')}
          maxLength={MAX_NAME_LENGTH}
          enterKeyHint="done"
          value={name}
          onChangeText={setName}
          onSubmitEditing={submitForm}
        />
        <Button label={t('submit')} onPress={submitForm} />
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('pasteHint')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  reversed: { flexDirection: 'column-reverse' },
  form: { gap: 14, padding: 16 },
});
