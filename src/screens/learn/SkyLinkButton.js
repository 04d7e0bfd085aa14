import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { resolveSkyPreset } from '../../content/skyPresets';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppStoreApi } from '../../store/StoreContext';

export function SkyLinkButton({ skyLink, style }) {
  const { t } = useTranslation('learn');
  const store = useAppStoreApi();
  const { navigateToSkyView } = useAppNavigation();

  function openSkyLink() {
    const { settings, getNowJdUt } = store.getState();
    navigateToSkyView(
      resolveSkyPreset(skyLink, { homePlace: settings.place, nowJdUt: getNowJdUt() }),
    );
  }

  return (
    <Button icon="telescope" label={t('lesson.skyLink')} onPress={openSkyLink} style={style} />
  );
}
