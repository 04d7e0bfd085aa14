import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardEntrance, CardList } from '../../components/CardList';
import { DeleteDialog } from '../../components/DeleteDialog';
import { EmptyState } from '../../components/EmptyState';
import { ExampleDrawing } from '../../components/ExampleDrawing';
import { Screen } from '../../components/Screen';
import { useShowFigure } from '../../navigation/useShowFigure';
import { useAppStore } from '../../store/StoreContext';
import { ConstellationCard } from './ConstellationCard';

const ILLUSTRATION_HEIGHT_FRACTION = 0.32;

function NoConstellations() {
  const { t } = useTranslation('userData', { keyPrefix: 'constellations' });
  const size = Math.round(useWindowDimensions().height * ILLUSTRATION_HEIGHT_FRACTION);
  const illustration = (
    <Card style={styles.illustration}>
      <ExampleDrawing width={size} height={size} padding={size / 6} />
    </Card>
  );
  return (
    <EmptyState illustration={illustration} title={t('emptyTitle')} message={t('emptyMessage')} />
  );
}

export function ConstellationListScreen({ navigation }) {
  const { t } = useTranslation('userData', { keyPrefix: 'constellations' });
  const constellations = useAppStore((state) => state.userConstellations);
  const deleteUserConstellation = useAppStore((state) => state.deleteUserConstellation);
  const [constellationToDelete, setConstellationToDelete] = useState(null);
  const showFigure = useShowFigure();

  const editConstellation = useCallback(
    ({ id }) => navigation.navigate('ConstellationEditor', { constellationId: id }),
    [navigation],
  );
  const showConstellation = useCallback(
    ({ lines }) => showFigure(lines, { layers: { userConstellations: true } }),
    [showFigure],
  );
  const renderCard = useCallback(
    ({ item, index }) => (
      <CardEntrance index={index}>
        <ConstellationCard
          constellation={item}
          onEdit={editConstellation}
          onShow={showConstellation}
          onDelete={setConstellationToDelete}
        />
      </CardEntrance>
    ),
    [editConstellation, showConstellation],
  );
  const createButton = (
    <Button
      icon="brush"
      label={t('create')}
      onPress={() => navigation.navigate('ConstellationEditor')}
    />
  );

  return (
    <Screen title={t('title')} hasBackButton isScrollable={false} footer={createButton}>
      <CardList
        testID="constellation-list"
        data={constellations}
        initialNumToRender={3}
        renderItem={renderCard}
        ListEmptyComponent={NoConstellations}
      />
      <DeleteDialog
        record={constellationToDelete}
        onDelete={deleteUserConstellation}
        onClose={() => setConstellationToDelete(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { padding: 0, marginBottom: 8, borderRadius: '50%' },
});
