import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

/** Opens Search. `origin` is the route parameter of SearchScreen. */
export function SearchButton({ origin }) {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="search"
      label={t('title')}
      onPress={() => navigation.navigate('Search', { origin })}
    />
  );
}
