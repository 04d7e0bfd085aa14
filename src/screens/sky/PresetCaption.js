import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { useStyles } from '../../components/ThemeContext';
import { selectViewedPlace } from '../../store/selectors';
import { useAppStore } from '../../store/StoreContext';

const VALIDITY_RADIUS_DAYS = 1 / 24;

/**
 * Says what to look for in the sky of `jdUt`. It hides at another time or place, and while the user
 * selects another object, which it could cover.
 */
export function PresetCaption({ caption, jdUt }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isDismissed, setIsDismissed] = useState(false);
  const isCurrent = useAppStore((state) => Math.abs(state.jdUt - jdUt) < VALIDITY_RADIUS_DAYS);
  const place = useAppStore(selectViewedPlace);
  const [captionPlaceName] = useState(place.name);
  const selectedObjectId = useAppStore((state) => state.selectedObjectId);
  const [captionObjectId] = useState(selectedObjectId);
  const hasOtherSelection = selectedObjectId !== null && selectedObjectId !== captionObjectId;
  if (isDismissed || !isCurrent || hasOtherSelection || place.name !== captionPlaceName)
    return null;

  return (
    <Card style={styles.card}>
      <AppText variant="caption" style={styles.text}>
        {caption}
      </AppText>
      <IconButton icon="close" label={t('dismiss')} onPress={() => setIsDismissed(true)} />
    </Card>
  );
}

const createStyles = ({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 8,
    paddingLeft: 14,
    backgroundColor: colors.overlay,
  },
  text: { flex: 1 },
});
