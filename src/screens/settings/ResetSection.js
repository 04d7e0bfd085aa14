import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ResetProgressDialog } from '../../components/ResetProgressDialog';
import { useAppStore, useAppStoreApi } from '../../store/StoreContext';
import { formatHeadingOffset } from '../../utils/formatDirection';
import { SettingsGroup, SettingsRow } from './SettingsGroup';

/** A row with nothing to reset is plain text, which keeps its explanation at full contrast. */
export function ResetSection() {
  const { t } = useTranslation('settings', { keyPrefix: 'resets' });
  const store = useAppStoreApi();
  const headingOffsetDeg = useAppStore((state) => state.settings.headingOffsetDeg);
  const lessonCount = useAppStore((state) => Object.keys(state.lessonProgress).length);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const hasOffset = headingOffsetDeg !== 0;

  async function resetHeadingOffset() {
    const { saveHeadingOffset, showNotice } = store.getState();
    if (await saveHeadingOffset(0)) showNotice(t('compassDone'));
  }

  return (
    <>
      <SettingsGroup title={t('heading')}>
        <SettingsRow
          icon="compass-outline"
          title={t('compass')}
          subtitle={t(hasOffset ? 'compassOffset' : 'noCompassOffset', {
            offset: formatHeadingOffset(headingOffsetDeg),
          })}
          hasChevron={false}
          onPress={hasOffset ? resetHeadingOffset : undefined}
        />
        <SettingsRow
          icon="school-outline"
          title={t('lessons')}
          subtitle={lessonCount > 0 ? t('lessonCount', { count: lessonCount }) : t('noLessons')}
          hasChevron={false}
          onPress={lessonCount > 0 ? () => setIsConfirmingReset(true) : undefined}
        />
      </SettingsGroup>
      <ResetProgressDialog
        isVisible={isConfirmingReset}
        onClose={() => setIsConfirmingReset(false)}
      />
    </>
  );
}
