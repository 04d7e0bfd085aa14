import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { J2000_JD, createAstronomicalTimeFromTt } from '../../astronomy';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { SkyObjectPicture } from '../../components/SkyObjectPicture';
import { TextField } from '../../components/TextField';
import { formatObjectType } from '../../content/formatSkyObject';
import { MAX_QUERY_LENGTH, searchSkyObjects } from '../../content/search/searchSkyObjects';
import { computeCatalogDirection, getSkyObject } from '../../content/skyObjects';

const CHART_TIME = createAstronomicalTimeFromTt(J2000_JD);
const FIXED_OBJECT_KINDS = ['star', 'constellation', 'asterism', 'deepSky'];
const SUGGESTED_IDS = ['Ori', 'UMa', 'Sco', 'Cru'].map((id) => `constellation:${id}`);

function searchFixedObjects(query) {
  return (query.trim() === '' ? SUGGESTED_IDS : searchSkyObjects(query))
    .map(getSkyObject)
    .filter(({ kind }) => FIXED_OBJECT_KINDS.includes(kind))
    .slice(0, SUGGESTED_IDS.length);
}

/** Calls `onSelect` with the J2000 unit vector of the chosen object. */
export function FindStarSheet({ onSelect, onClose }) {
  const { t } = useTranslation('userData', { keyPrefix: 'editor' });
  const [query, setQuery] = useState('');
  const objects = searchFixedObjects(query);

  function selectObject(object) {
    onClose();
    onSelect(computeCatalogDirection(object, CHART_TIME.jdTt));
  }

  return (
    <Sheet isVisible title={t('findTitle')} onClose={onClose}>
      <TextField
        label={t('find')}
        isLabelHidden
        icon="search"
        placeholder={t('findPlaceholder')}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => objects.length > 0 && selectObject(objects[0])}
      />
      {objects.map((object) => (
        <ListRow
          key={object.id}
          aria-label={object.name}
          title={object.name}
          subtitle={formatObjectType(object, {})}
          leading={<SkyObjectPicture objectId={object.id} time={CHART_TIME} />}
          onPress={() => selectObject(object)}
        />
      ))}
      {objects.length === 0 && <AppText color="textSecondary">{t('findEmpty')}</AppText>}
    </Sheet>
  );
}
