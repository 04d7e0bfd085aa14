import { useTranslation } from 'react-i18next';

import { useAppStore } from '../store/StoreContext';
import { ToggleRow } from './ToggleRow';

export function RedModeToggle() {
  const { t } = useTranslation('sky');
  const isRed = useAppStore((state) => state.settings.redMode);
  const updateSettings = useAppStore((state) => state.updateSettings);
  return (
    <ToggleRow
      icon="eye-outline"
      title={t('layers.redMode')}
      subtitle={t('layers.redModeHint')}
      value={isRed}
      onValueChange={(redMode) => updateSettings({ redMode })}
    />
  );
}
