import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { computeHorizontalPosition, createAstronomicalTime } from '../../astronomy';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { SCREEN_PADDING } from '../../components/theme';
import { MAX_QUERY_LENGTH, searchSkyObjects } from '../../content/search/searchSkyObjects';
import { selectTargetJdUt, selectViewedPlace } from '../../store/selectors';
import { useAppStoreApi } from '../../store/StoreContext';
import { formatClockTime, formatFullDate } from '../../utils/formatTime';
import { listObjectsUp } from './listObjectsUp';
import { SkyObjectList } from './SkyObjectList';
import { useShowObject } from './useShowObject';

function getSearchedSky(state, origin) {
  const isLive = !origin || state.isLive;
  return {
    isLive,
    time: createAstronomicalTime(isLive ? state.getNowJdUt() : selectTargetJdUt(state)),
    place: origin ? selectViewedPlace(state) : state.settings.place,
  };
}

function SkyHeading({ isLive, time, place }) {
  const { t } = useTranslation('search');
  const isDaytime = computeHorizontalPosition('sun', time, place).altitudeDeg > 0;
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="subtitle">
        {t(isLive ? 'upNow' : 'upThen')}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t('context', {
          place: place.name,
          date: formatFullDate(time.jdUt, place),
          time: formatClockTime(time.jdUt, place),
        })}
      </AppText>
      {isDaytime && (
        <AppText variant="caption" color="amber">
          {t('daylight')}
        </AppText>
      )}
    </View>
  );
}

/**
 * The route parameter `origin` is 'sky' or 'point' above a sky screen, whose time and place then
 * apply. Without it the search is of the home sky now, and a result opens Sky View.
 */
export function SearchScreen({ route }) {
  const origin = route.params?.origin;
  const { t } = useTranslation('search');
  const store = useAppStoreApi();
  const [sky] = useState(() => getSearchedSky(store.getState(), origin));
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const showObject = useShowObject(origin, sky.place);

  const sections = useMemo(() => {
    if (query === '') {
      return listObjectsUp(sky.time, sky.place).map(({ sectionId, objectIds }) => ({
        key: sectionId,
        title: t(`sections.${sectionId}`),
        data: objectIds,
      }));
    }
    const data = searchSkyObjects(query);
    return data.length === 0
      ? []
      : [{ key: 'results', title: t('resultCount', { count: data.length }), data }];
  }, [query, sky, t]);

  function showBestMatch() {
    const [objectId] = searchSkyObjects(text);
    if (objectId) showObject(objectId);
  }

  return (
    <Screen title={t('title')} hasBackButton isScrollable={false}>
      <TextField
        label={t('label')}
        isLabelHidden
        icon="search"
        placeholder={t('placeholder')}
        autoFocus
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={showBestMatch}
        accessory={
          text !== '' && <IconButton icon="close" label={t('clear')} onPress={() => setText('')} />
        }
        style={styles.field}
      />
      <SkyObjectList
        sections={sections}
        query={query}
        time={sky.time}
        place={sky.place}
        onSelect={showObject}
        header={query === '' ? <SkyHeading {...sky} /> : null}
        emptyState={
          <EmptyState
            icon="telescope-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 4 },
  heading: { marginTop: 14, marginHorizontal: 4, gap: 2 },
});
