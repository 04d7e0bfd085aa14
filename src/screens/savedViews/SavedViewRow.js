import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PressFeedback } from '../../components/PressFeedback';
import { ProChip } from '../../components/ProChip';
import { TOUCH_TARGET_SIZE } from '../../components/theme';
import { isSkyLocked } from '../../store/accessPolicy';
import { useAppStore } from '../../store/StoreContext';
import { formatViewDate, ViewDetails } from './ViewDetails';
import { ViewPicture } from './ViewPicture';

const PICTURE_SIZE = 104;

function SwipeBackground() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.swipeBackground}>
      <Icon name="trash-outline" color="danger" />
      <AppText variant="small" color="danger">
        {t('delete')}
      </AppText>
    </View>
  );
}

export const SavedViewRow = memo(function SavedViewRow({ view, onOpen, onDelete }) {
  const { t } = useTranslation('userData');
  const entitlement = useAppStore((state) => state.entitlement);
  const isLocked = isSkyLocked(view.jd, view.place, entitlement);
  const swipeableRef = useRef(null);
  const isSwipingRef = useRef(false);
  const labelParts = [
    view.name,
    view.place.name,
    formatViewDate(view),
    isLocked && t('views.locked'),
  ];

  function openView() {
    // A mouse drag ends in a click on the row, which has moved with the pointer.
    if (!isSwipingRef.current) onOpen(view);
  }

  function finishSwipe() {
    swipeableRef.current.close();
    onDelete(view);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={() => <SwipeBackground />}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableWillOpen={finishSwipe}
    >
      <Card style={styles.card}>
        <PressFeedback
          aria-label={labelParts.filter(Boolean).join(', ')}
          accessibilityHint={t('views.openHint')}
          pressedScale={0.98}
          onPress={openView}
          style={styles.row}
        >
          <ViewPicture view={view} size={PICTURE_SIZE} />
          <View style={styles.text}>
            <AppText variant="subtitle" style={styles.name}>
              {view.name}
            </AppText>
            <ViewDetails view={view} />
          </View>
          {isLocked && <ProChip style={styles.lock} />}
        </PressFeedback>
        <PressFeedback
          aria-label={t('deleteNamed', { name: view.name })}
          onPress={() => onDelete(view)}
          style={styles.deleteButton}
        >
          <Icon name="trash-outline" size={18} color="textSecondary" />
        </PressFeedback>
      </Card>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 8 },
  text: { flex: 1, gap: 3 },
  name: { fontSize: 18, lineHeight: 22, textAlign: 'left' },
  lock: { position: 'absolute', top: 12, left: 12 },
  deleteButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swipeBackground: { width: 96, alignItems: 'center', justifyContent: 'center', gap: 4 },
});
