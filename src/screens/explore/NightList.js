import { useTranslation } from 'react-i18next';

import { getNights, resolveNightPreset } from '../../content/nights';
import { getNightThumbnail } from '../../content/nightThumbnails';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { isItemLocked } from '../../store/accessPolicy';
import { useAppStore } from '../../store/StoreContext';
import { formatYear } from '../../utils/formatTime';
import { ArtCardList } from './ArtCardList';

export function NightList() {
  const { t } = useTranslation('stories');
  const { navigateToPro, navigateToSkyView } = useAppNavigation();
  const entitlement = useAppStore((state) => state.entitlement);

  function openNight(night) {
    const preset = resolveNightPreset(night, night.views[0]);
    if (isItemLocked(night, entitlement)) navigateToPro({ preset });
    else navigateToSkyView(preset);
  }

  return (
    <ArtCardList
      items={getNights()}
      getCardProps={(night) => ({
        title: night.title,
        subtitle: t('night.subtitle', {
          place: night.place.name,
          year: formatYear(night.views[0].moment.year),
        }),
        image: getNightThumbnail(night.id),
        onPress: () => openNight(night),
      })}
    />
  );
}
