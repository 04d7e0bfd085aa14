import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ArtCard } from '../../components/ArtCard';
import { ListCard } from '../../components/Card';
import { PurchaseResultCallout } from '../../components/PurchaseResultCallout';
import { Section } from '../../components/Section';
import { getSiteThumbnail } from '../../content/siteThumbnails';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PRO_START_YEAR } from '../../store/accessPolicy';
import { selectIsPurchaseBusy } from '../../store/purchaseSlice';
import { selectIsPro } from '../../store/selectors';
import { useAppStore, useAppStoreApi } from '../../store/StoreContext';
import { formatYear } from '../../utils/formatTime';
import { SettingsRow } from './SettingsGroup';

const PICTURED_SITE_ID = 'gobekli-tepe';

export function ProSection() {
  const { t } = useTranslation('settings');
  const store = useAppStoreApi();
  const { navigateToPro } = useAppNavigation();
  const isFocused = useIsFocused();
  const isPro = useAppStore(selectIsPro);
  const isBusy = useAppStore(selectIsPurchaseBusy);
  const purchase = useAppStore((state) => state.purchase);
  useFocusEffect(useCallback(() => store.getState().dismissPurchaseResult, [store]));

  async function restorePurchase() {
    const { restorePro, showNotice } = store.getState();
    await restorePro();
    if (store.getState().purchase.status === 'owned') showNotice(t('pro.restored'));
  }

  return (
    <>
      <Section title={t('common:pro')}>
        <ArtCard
          title={t('pro:title')}
          subtitle={isPro ? t('pro.owned') : t('pro.offer', { year: formatYear(PRO_START_YEAR) })}
          image={getSiteThumbnail(PICTURED_SITE_ID)}
          isLocked={!isPro}
          onPress={() => navigateToPro()}
        />
      </Section>
      <ListCard>
        <SettingsRow
          icon="cloud-download-outline"
          title={t(purchase.status === 'restoring' ? 'pro:restoring' : 'pro:restore')}
          subtitle={t('pro.restoreHint')}
          hasChevron={false}
          disabled={isBusy}
          onPress={restorePurchase}
        />
      </ListCard>
      {/* A hidden tab stays mounted, and would announce the Pro screen's result a second time. */}
      {isFocused && <PurchaseResultCallout {...purchase} />}
    </>
  );
}
