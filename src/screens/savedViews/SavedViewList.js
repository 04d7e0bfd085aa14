import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardEntrance, CardList } from '../../components/CardList';
import { DeleteDialog } from '../../components/DeleteDialog';
import { EmptyState, IllustrationCard } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MAX_SAVED_VIEW_COUNT } from '../../store/savedViewSlice';
import { useAppStore } from '../../store/StoreContext';
import { SavedViewRow } from './SavedViewRow';
import { ViewChart } from './ViewChart';
import { createViewPreset } from './viewSnapshot';

// Orion and a crescent Moon in the dusk of 20 April 2026.
const ILLUSTRATED_VIEW = {
  jd: 2461151.214,
  place: { lat: 30, lon: 31.1, elevationM: 0 },
  azDeg: 266,
  altDeg: 20,
  fovDeg: 52,
  layers: {},
};

const renderIllustration = (size) => (
  <>
    <ViewChart view={ILLUSTRATED_VIEW} {...size} />
    <Icon name="bookmark" size={30} color="accentText" style={styles.bookmark} />
  </>
);

function NoSavedViews() {
  const { t } = useTranslation('userData', { keyPrefix: 'views' });
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<IllustrationCard renderPicture={renderIllustration} />}
      title={t('emptyTitle')}
      message={t('emptyMessage')}
    >
      <Button
        icon="telescope"
        label={t('emptyAction')}
        onPress={() => navigation.navigate('Sky')}
      />
    </EmptyState>
  );
}

export function SavedViewList() {
  const { t } = useTranslation('userData', { keyPrefix: 'views' });
  const { navigateToSkyView } = useAppNavigation();
  const savedViews = useAppStore((state) => state.savedViews);
  const deleteSavedView = useAppStore((state) => state.deleteSavedView);
  const [viewToDelete, setViewToDelete] = useState(null);
  const openView = useCallback(
    (view) => navigateToSkyView(createViewPreset(view)),
    [navigateToSkyView],
  );
  const renderRow = useCallback(
    ({ item, index }) => (
      <CardEntrance index={index}>
        <SavedViewRow view={item} onOpen={openView} onDelete={setViewToDelete} />
      </CardEntrance>
    ),
    [openView],
  );
  const countCaption = (
    <AppText variant="caption" color="textSecondary" isCentered style={styles.count}>
      {t('count', { viewCount: savedViews.length, maxViewCount: MAX_SAVED_VIEW_COUNT })}
    </AppText>
  );

  return (
    <>
      <CardList
        testID="saved-view-list"
        data={savedViews}
        renderItem={renderRow}
        ListEmptyComponent={NoSavedViews}
        ListFooterComponent={savedViews.length > 0 ? countCaption : null}
      />
      <DeleteDialog
        record={viewToDelete}
        onDelete={deleteSavedView}
        onClose={() => setViewToDelete(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  count: { marginTop: 12 },
  bookmark: { position: 'absolute', top: -5, right: 14 },
});
