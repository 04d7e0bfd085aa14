import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

/** Opens Search. `origin` is the route parameter of SearchScreen. */
export function SearchButton({ origin }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="search"
      label={t('search')}
      onPress={() => navigation.navigate('Search', { origin })}
    />
  );
}
