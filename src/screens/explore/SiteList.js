import { useTranslation } from 'react-i18next';

import { getSites } from '../../content/sites';
import { getSiteThumbnail } from '../../content/siteThumbnails';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatYear } from '../../utils/formatTime';
import { ArtCardList } from './ArtCardList';

export function SiteList() {
  const { t } = useTranslation('explore');
  const { navigateToItem } = useAppNavigation();
  return (
    <ArtCardList
      items={getSites()}
      getCardProps={(site) => ({
        title: site.title,
        subtitle: t('siteCaption', { region: site.region, year: formatYear(site.builtYear) }),
        image: getSiteThumbnail(site.id),
        onPress: () => navigateToItem(site, 'SiteDetail', { siteId: site.id }),
      })}
    />
  );
}
