import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../components/Card';
import { EmptyState, IllustrationCard } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { TextField } from '../../components/TextField';
import { PlaceTile, WorldMap } from '../../components/WorldMap';
import { searchCities } from '../../content/cities';

export function CitySearch({ onSelect }) {
  const { t } = useTranslation('place', { keyPrefix: 'city' });
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const results = useMemo(() => searchCities(deferredQuery), [deferredQuery]);
  const emptyKey = deferredQuery === '' ? 'prompt' : 'empty';

  function selectOnlyMatch() {
    const matches = searchCities(query);
    if (matches.length === 1) onSelect(matches[0].place);
  }

  return (
    <View style={styles.search}>
      <TextField
        label={t('label')}
        isLabelHidden
        icon="search"
        placeholder={t('placeholder')}
        enterKeyHint="search"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={selectOnlyMatch}
      />
      {results.length === 0 ? (
        <EmptyState
          illustration={
            <IllustrationCard renderPicture={({ width }) => <WorldMap width={width} />} />
          }
          title={t(`${emptyKey}Title`)}
          message={t(`${emptyKey}Message`)}
        />
      ) : (
        <ListCard>
          {results.map(({ place, region }) => (
            <ListRow
              key={place.id}
              title={place.name}
              subtitle={region}
              leading={<PlaceTile place={place} />}
              onPress={() => onSelect(place)}
            />
          ))}
        </ListCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ search: { gap: 12 } });
