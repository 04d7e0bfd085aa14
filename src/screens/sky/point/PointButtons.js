import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PillButton } from '../../../components/PillButton';
import { useAppStore } from '../../../store/StoreContext';
import { useThrottledStoreValue } from '../../../store/useThrottledStoreValue';
import { formatHeadingOffset } from '../../../utils/formatDirection';
import { AlignmentSheet } from './AlignmentSheet';

const selectHeadingOffsetDeg = (state) => state.settings.headingOffsetDeg;

/** Turns Point mode on and off. A phone without the sensors has no button. */
export function PointButton({ pointMode: { isAvailable, isActive, setIsEnabled } }) {
  const { t } = useTranslation('point');
  if (!isAvailable) return null;
  return (
    <IconButton
      icon={isActive ? 'navigate' : 'navigate-outline'}
      label={t('title')}
      isActive={isActive}
      onPress={() => setIsEnabled(!isActive)}
    />
  );
}

function ResetOffsetButton() {
  const { t } = useTranslation('point');
  const offsetDeg = useThrottledStoreValue(selectHeadingOffsetDeg);
  const saveHeadingOffset = useAppStore((state) => state.saveHeadingOffset);
  if (offsetDeg === 0) return null;
  const offset = formatHeadingOffset(offsetDeg);
  return (
    <PillButton aria-label={t('resetOffset', { offset })} onPress={() => saveHeadingOffset(0)}>
      <AppText variant="figure" color="accentText">
        {offset}
      </AppText>
      <Icon name="close-circle" size={17} color="textSecondary" />
    </PillButton>
  );
}

/** The compass correction with its reset, and the button that starts an alignment. */
export function CorrectionButtons({ pointMode }) {
  const { t } = useTranslation('point');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ResetOffsetButton />
      <IconButton
        icon="locate-outline"
        label={t('align.title')}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <AlignmentSheet
          getLineOfSight={pointMode.getLineOfSight}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
