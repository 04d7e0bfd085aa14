import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { PillButton } from '../../../components/PillButton';
import { useStyles } from '../../../components/ThemeContext';
import { getPlaceSite } from '../../../content/sites';
import { countYearsUntilBuilt, getViewpoint } from '../../../content/siteViews';
import { selectLayers, selectViewedPlace } from '../../../store/selectors';
import { useAppStore } from '../../../store/StoreContext';
import { useThrottledStoreValue } from '../../../store/useThrottledStoreValue';
import { ViewpointSheet } from './ViewpointSheet';

function selectShownSite(state) {
  return selectLayers(state).ground ? getPlaceSite(selectViewedPlace(state)) : undefined;
}

function selectYearsUntilBuilt(state) {
  const site = selectShownSite(state);
  return site ? countYearsUntilBuilt(site, state.jdUt) : 0;
}

function NotBuiltChip() {
  const { t } = useTranslation('monuments');
  const styles = useStyles(createStyles);
  const yearCount = useThrottledStoreValue(selectYearsUntilBuilt);
  if (yearCount === 0) return null;
  return (
    <Chip
      tone="amber"
      icon="hourglass-outline"
      label={t('notBuilt', { count: yearCount })}
      style={styles.chip}
    />
  );
}

/**
 * Sky View's viewpoint picker and building-date notice. Renders nothing away from a site, or while
 * the info card is open: together they would cover half of a small screen.
 */
export function SiteControls({ hasViewpointButton = true }) {
  const { t } = useTranslation('monuments');
  const styles = useStyles(createStyles);
  const site = useAppStore(selectShownSite);
  const viewpointId = useAppStore((state) => state.viewpointId);
  const hasSelection = useAppStore((state) => state.selectedObjectId !== null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!site || hasSelection) return null;
  if (!hasViewpointButton) return <NotBuiltChip />;

  const { id, name } = getViewpoint(site, viewpointId);
  return (
    <View style={styles.container}>
      <NotBuiltChip />
      <PillButton
        aria-label={t('viewpointButton', { name })}
        style={styles.button}
        onPress={() => setIsSheetVisible(true)}
      >
        <Icon name="footsteps-outline" size={16} />
        <AppText variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.label}>
          {name}
        </AppText>
        <Icon name="chevron-up" size={14} color="textSecondary" />
      </PillButton>
      <ViewpointSheet
        site={site}
        selectedId={id}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  container: { alignItems: 'flex-start', gap: 8, pointerEvents: 'box-none' },
  chip: { alignSelf: 'flex-start', backgroundColor: colors.overlay },
  button: { gap: 7, maxWidth: '100%', paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});
