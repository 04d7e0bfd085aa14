import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useStyles } from '../../../components/ThemeContext';
import { useAppStore } from '../../../store/StoreContext';

export function NowButton() {
  const { t } = useTranslation('time');
  const styles = useStyles(createStyles);
  const isLive = useAppStore((state) => state.isLive);
  const returnToNow = useAppStore((state) => state.returnToNow);
  return (
    <Button
      variant="pill"
      label={t('now')}
      aria-selected={isLive}
      onPress={() => returnToNow()}
      style={isLive && styles.live}
    />
  );
}

const createStyles = ({ colors }) => ({
  live: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
});
