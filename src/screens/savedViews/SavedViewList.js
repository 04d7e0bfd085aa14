import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardEntrance, CardList } from '../../components/CardList';
import { DeleteDialog } from '../../components/DeleteDialog';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { getSitePlace } from '../../content/sites';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MAX_SAVED_VIEW_COUNT } from '../../store/savedViewSlice';
import { useAppStore } from '../../store/StoreContext';
import { SavedViewRow } from './SavedViewRow';
import { ViewChart } from './ViewChart';
import { createViewPreset } from './viewSnapshot';

// Orion and a crescent Moon in the dusk of 20 April 2026.
const ILLUSTRATED_VIEW = {
  jd: 2461151.214,
  place: getSitePlace('giza'),
  azDeg: 266,
  altDeg: 23,
  fovDeg: 60,
  layers: {},
};

function NoSavedViews() {
  const { t } = useTranslation('userData', { keyPrefix: 'views' });
  const navigation = useNavigation();
  const illustration = (
    <Card style={styles.illustration}>
      <ViewChart view={ILLUSTRATED_VIEW} width={232} height={168} />
      <Icon name="bookmark" size={30} color="accentText" style={styles.bookmark} />
    </Card>
  );
  return (
    <EmptyState illustration={illustration} title={t('emptyTitle')} message={t('emptyMessage')}>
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
  illustration: { padding: 0, marginBottom: 4 },
  bookmark: { position: 'absolute', top: -5, right: 14 },
});
