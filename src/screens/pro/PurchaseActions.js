import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PurchaseResultCallout } from '../../components/PurchaseResultCallout';
import { selectIsPurchaseBusy } from '../../store/purchaseSlice';
import { useAppStore, useAppStoreApi, useServices } from '../../store/StoreContext';

// A busy button is dimmed, which would make the primary variant's dark label illegible.
const BUSY_BUTTON_PROPS = { isBusy: true, variant: 'secondary' };

/** Loads the price on mount and, until it is available, again after each purchase attempt. */
function usePrice(isPurchaseBusy) {
  const { billing } = useServices();
  const [priceResult, setPriceResult] = useState({ status: 'loading' });
  const shouldLoad = !isPurchaseBusy && priceResult.status !== 'available';

  useEffect(() => {
    let isCurrent = true;
    if (shouldLoad) billing.getPrice().then((result) => isCurrent && setPriceResult(result));
    return () => {
      isCurrent = false;
    };
  }, [billing, shouldLoad]);

  return { price: priceResult.price, isPriceLoading: priceResult.status === 'loading' };
}

export function PurchaseActions() {
  const { t } = useTranslation('pro');
  const { buyPro, restorePro, retryVerification } = useAppStoreApi().getState();
  const { status, message } = useAppStore((state) => state.purchase);
  const isBusy = useAppStore(selectIsPurchaseBusy);
  const { price, isPriceLoading } = usePrice(isBusy);

  function getPrimaryAction() {
    if (status === 'unverified') return { label: t('finish'), onPress: retryVerification };
    if (status === 'buying') return { label: t('buying'), ...BUSY_BUTTON_PROPS };
    if (isPriceLoading) return { label: t('loadingPrice'), ...BUSY_BUTTON_PROPS };
    return { label: price ? t('buy', { price }) : t('buyWithoutPrice'), onPress: buyPro };
  }

  return (
    <>
      <PurchaseResultCallout status={status} message={message} style={styles.result} />
      <AppText variant="caption" color="textSecondary" isCentered style={styles.terms}>
        {t(price || isPriceLoading ? 'terms' : 'priceUnavailable')}
      </AppText>
      <Button disabled={isBusy} {...getPrimaryAction()} />
      <Button
        variant="link"
        label={t(status === 'restoring' ? 'restoring' : 'restore')}
        isBusy={status === 'restoring'}
        disabled={isBusy}
        onPress={restorePro}
      />
    </>
  );
}

const styles = StyleSheet.create({ result: { marginBottom: 12 }, terms: { marginBottom: 10 } });
