import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { IconButton } from '../../../components/IconButton';
import { FREE_START_YEAR, PRO_START_YEAR } from '../../../store/accessPolicy';
import { useAppStore } from '../../../store/StoreContext';
import { formatYear } from '../../../utils/formatTime';

/** Says why time has stopped. At the free limit, its button calls `onUnlock`. */
export function TimeLimitPrompt({ onUnlock }) {
  const { t } = useTranslation('time');
  const reachedTimeLimit = useAppStore((state) => state.reachedTimeLimit);
  const dismissTimeLimit = useAppStore((state) => state.dismissTimeLimit);
  if (!reachedTimeLimit) return null;

  const isFreeLimit = reachedTimeLimit === 'free';
  const years = { freeYear: formatYear(FREE_START_YEAR), proYear: formatYear(PRO_START_YEAR) };
  return (
    <Callout
      icon={isFreeLimit ? 'lock-closed' : 'hourglass-outline'}
      message={t(`limit.${reachedTimeLimit}`, years)}
      action={
        isFreeLimit ? (
          <Button variant="pill" label={t('limit.unlock')} onPress={onUnlock} />
        ) : (
          <IconButton icon="close" label={t('common:dismiss')} onPress={dismissTimeLimit} />
        )
      }
    />
  );
}
