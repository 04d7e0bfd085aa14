import { useTranslation } from 'react-i18next';

import { useAppStore } from '../store/StoreContext';
import { ToggleRow } from './ToggleRow';

export function RedModeToggle() {
  const { t } = useTranslation('components', { keyPrefix: 'redMode' });
  const isRed = useAppStore((state) => state.settings.redMode);
  const updateSettings = useAppStore((state) => state.updateSettings);
  return (
    <ToggleRow
      icon="eye-outline"
      title={t('title')}
      subtitle={t('hint')}
      value={isRed}
      onValueChange={(redMode) => updateSettings({ redMode })}
    />
  );
}
