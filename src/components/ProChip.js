import { useTranslation } from 'react-i18next';

import { Chip } from './Chip';
import { useTheme } from './ThemeContext';

/** Marks a locked item. Its dark fill keeps it legible over a picture. */
export function ProChip({ style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fillStyle = { backgroundColor: colors.amberOverlay };
  return <Chip tone="amber" icon="lock-closed" label={t('pro')} style={[fillStyle, style]} />;
}
