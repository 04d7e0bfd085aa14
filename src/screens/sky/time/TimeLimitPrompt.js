import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { IconButton } from '../../../components/IconButton';
import { useProAction } from '../../../navigation/useProAction';
import { FREE_START_YEAR, PRO_START_YEAR } from '../../../store/accessPolicy';
import { useAppStore, useAppStoreApi } from '../../../store/StoreContext';
import { formatYear } from '../../../utils/formatTime';

/** Says why time has stopped. `onNavigate` runs before the Pro screen opens. */
export function TimeLimitPrompt({ onNavigate }) {
  const { t } = useTranslation('time');
  const store = useAppStoreApi();
  const runAfterPurchase = useProAction();
  const reachedTimeLimit = useAppStore((state) => state.reachedTimeLimit);
  const dismissTimeLimit = useAppStore((state) => state.dismissTimeLimit);
  if (!reachedTimeLimit) return null;

  function openProScreen() {
    const { requestedJdUt, travelToTime } = store.getState();
    onNavigate?.();
    runAfterPurchase(() => travelToTime(requestedJdUt));
  }

  const isFreeLimit = reachedTimeLimit === 'free';
  const years = { freeYear: formatYear(FREE_START_YEAR), proYear: formatYear(PRO_START_YEAR) };
  return (
    <Callout
      icon={isFreeLimit ? 'lock-closed' : 'hourglass-outline'}
      message={t(`limit.${reachedTimeLimit}`, years)}
      action={
        isFreeLimit ? (
          <Button variant="pill" label={t('limit.unlock')} onPress={openProScreen} />
        ) : (
          <IconButton icon="close" label={t('common:dismiss')} onPress={dismissTimeLimit} />
        )
      }
    />
  );
}
