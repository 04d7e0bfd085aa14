import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useStyles } from '../../components/ThemeContext';

const ICONS_BY_STATUS = {
  offline: 'cloud-offline-outline',
  unverified: 'cloud-offline-outline',
  pending: 'time-outline',
  cancelled: 'close-circle-outline',
  notFound: 'search-outline',
  refused: 'alert-circle-outline',
  rejected: 'alert-circle-outline',
};

function Banner({ icon, title, detail }) {
  const styles = useStyles(createStyles);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`);
  }, [title, detail]);

  return (
    <View style={styles.banner}>
      <ListRow
        title={title}
        subtitle={detail}
        leading={<Icon name={icon} size={22} color="amber" />}
      />
    </View>
  );
}

/** Renders nothing for a status that needs no explanation. `message` is the store's own text. */
export function PurchaseResultBanner({ status, message }) {
  const { t } = useTranslation('pro', { keyPrefix: 'results' });
  const icon = ICONS_BY_STATUS[status];
  if (!icon) return null;
  return (
    <Banner icon={icon} title={t(`${status}.title`)} detail={message || t(`${status}.detail`)} />
  );
}

const createStyles = ({ colors, radii }) => ({
  banner: {
    marginBottom: 12,
    paddingHorizontal: 14,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.amberBorder,
    backgroundColor: colors.amberTint,
  },
});
