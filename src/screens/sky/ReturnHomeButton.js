import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useAppStore } from '../../store/StoreContext';

/** Shown only while another place is visited. */
export function ReturnHomeButton() {
  const { t } = useTranslation('place');
  const isVisiting = useAppStore((state) => state.visitedPlace !== null);
  const name = useAppStore((state) => state.settings.place.name);
  const returnHome = useAppStore((state) => state.returnHome);
  if (!isVisiting) return null;
  return <IconButton icon="home-outline" label={t('returnHome', { name })} onPress={returnHome} />;
}
