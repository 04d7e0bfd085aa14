import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { StaggeredEntrance } from '../../components/StaggeredEntrance';
import { useStyles } from '../../components/ThemeContext';
import { selectJdUt, selectViewedPlace } from '../../store/selectors';
import { useAppStore } from '../../store/StoreContext';
import { useThrottledStoreValue } from '../../store/useThrottledStoreValue';
import { formatObjectInfo } from './objectInfo';

function FollowButton() {
  const { t } = useTranslation('sky');
  const styles = useStyles(createStyles);
  const isFollowing = useAppStore((state) => state.isFollowing);
  const setFollowing = useAppStore((state) => state.setFollowing);
  return (
    <Button
      variant="pill"
      label={t(isFollowing ? 'info.following' : 'info.follow')}
      onPress={() => setFollowing(!isFollowing)}
      style={isFollowing && styles.activeButton}
    />
  );
}

function FigureRow({ figures }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.figures}>
      {figures.map(({ label, value }) => (
        <View key={label ?? value} accessible style={styles.figure}>
          {label && (
            <AppText
              variant="small"
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {label}
            </AppText>
          )}
          <AppText variant="figure" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function ObjectCard({ objectId, canFollow }) {
  const { t } = useTranslation('sky');
  const styles = useStyles(createStyles);
  const jdUt = useThrottledStoreValue(selectJdUt);
  const place = useAppStore(selectViewedPlace);
  const selectObject = useAppStore((state) => state.selectObject);
  const { name, type, figures, events } = formatObjectInfo(objectId, jdUt, place);

  return (
    <Card testID="info-card" style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText role="heading" variant="subtitle">
            {name}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {type}
          </AppText>
        </View>
        {canFollow && <FollowButton />}
        <IconButton icon="close" label={t('info.close')} onPress={() => selectObject(null)} />
      </View>
      <FigureRow figures={figures} />
      <FigureRow figures={events} />
    </Card>
  );
}

/** Describes the selected object. It renders nothing without a selection. */
export function InfoCard({ canFollow = true }) {
  const objectId = useAppStore((state) => state.selectedObjectId);
  if (!objectId) return null;
  return (
    <StaggeredEntrance>
      <ObjectCard objectId={objectId} canFollow={canFollow} />
    </StaggeredEntrance>
  );
}

const createStyles = ({ colors }) => ({
  card: {
    gap: 5,
    paddingHorizontal: 14,
    paddingVertical: 10,
    backgroundColor: colors.panel,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  activeButton: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  figures: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  figure: { minWidth: '30%', flexShrink: 1 },
  value: { lineHeight: 18 },
});
