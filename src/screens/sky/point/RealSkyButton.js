import { useTranslation } from 'react-i18next';

import { AppText, COMPACT_FONT_SCALE } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PillButton } from '../../../components/PillButton';
import { useStyles } from '../../../components/ThemeContext';
import { useAppStore, useAppStoreApi } from '../../../store/StoreContext';

function selectDifference({ isLive, visitedPlace }) {
  if (visitedPlace) return isLive ? 'place' : 'placeAndTime';
  return isLive ? null : 'time';
}

/** Says that the map is not the sky above the user, and returns to that sky. */
export function RealSkyButton() {
  const { t } = useTranslation('point', { keyPrefix: 'otherSky' });
  const styles = useStyles(createStyles);
  const store = useAppStoreApi();
  const difference = useAppStore(selectDifference);
  if (!difference) return null;

  function showRealSky() {
    const { visitedPlace, returnToNow, returnHome } = store.getState();
    returnToNow({ isAnimated: !visitedPlace });
    if (visitedPlace) returnHome();
  }

  return (
    <PillButton
      aria-label={t('label', { status: t(difference) })}
      onPress={showRealSky}
      style={styles.button}
    >
      <Icon name={difference === 'place' ? 'earth' : 'time-outline'} size={16} color="amber" />
      <AppText
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        variant="caption"
        color="amber"
        style={styles.status}
      >
        {t(difference)}
      </AppText>
      <AppText
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        variant="button"
        color="accentText"
        style={styles.action}
      >
        {t('action')}
      </AppText>
    </PillButton>
  );
}

const createStyles = ({ colors }) => ({
  button: { alignSelf: 'center', maxWidth: '100%', borderColor: colors.amberBorder },
  status: { flexShrink: 1 },
  action: { flexShrink: 0, marginLeft: 6, fontSize: 13 },
});
