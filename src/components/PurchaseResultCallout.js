import { useTranslation } from 'react-i18next';

import { Callout } from './Callout';

const ICONS_BY_STATUS = {
  offline: 'cloud-offline-outline',
  unverified: 'cloud-offline-outline',
  pending: 'time-outline',
  cancelled: 'close-circle-outline',
  notFound: 'search-outline',
  refused: 'alert-circle-outline',
  rejected: 'alert-circle-outline',
};

/** Renders nothing for a status that needs no explanation. `message` is the store's own text. */
export function PurchaseResultCallout({ status, message, style }) {
  const { t } = useTranslation('components', { keyPrefix: 'purchaseResult' });
  const icon = ICONS_BY_STATUS[status];
  if (!icon) return null;
  return (
    <Callout
      icon={icon}
      title={t(`${status}.title`)}
      message={message || t(`${status}.detail`)}
      style={style}
    />
  );
}
