import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';

export function LocationFailureCard({ status }) {
  const { t } = useTranslation('place');
  return (
    <Callout icon="location-outline" message={t(`locationFailure.${status}`)}>
      {status === 'blocked' && (
        <Button variant="pill" label={t('openSettings')} onPress={() => Linking.openSettings()} />
      )}
    </Callout>
  );
}
