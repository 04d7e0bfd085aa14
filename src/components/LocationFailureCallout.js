import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from './Button';
import { Callout } from './Callout';

export function LocationFailureCallout({ status }) {
  const { t } = useTranslation('components', { keyPrefix: 'deviceLocation' });
  return (
    <Callout icon="location-outline" message={t(`failures.${status}`)}>
      {status === 'blocked' && (
        <Button variant="pill" label={t('openSettings')} onPress={() => Linking.openSettings()} />
      )}
    </Callout>
  );
}
