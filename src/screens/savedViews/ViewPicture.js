import { StyleSheet, View } from 'react-native';

import { ThemedImage } from '../../components/ThemedImage';
import { getPlaceSite } from '../../content/sites';
import { getSiteThumbnail } from '../../content/siteThumbnails';
import { countYearsUntilBuilt } from '../../content/siteViews';
import { ViewChart } from './ViewChart';

const SITE_CHART_HEIGHT_FRACTION = 0.54;

/** A square tile with the view's sky, above its site's thumbnail if the monument stood by then. */
export function ViewPicture({ view, size }) {
  const site = getPlaceSite(view.place);
  const hasMonument = Boolean(site) && countYearsUntilBuilt(site, view.jd) === 0;
  const chartHeight = hasMonument ? Math.round(size * SITE_CHART_HEIGHT_FRACTION) : size;

  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <ViewChart view={view} width={size} height={chartHeight} />
      {hasMonument && <ThemedImage source={getSiteThumbnail(site.id)} style={styles.monument} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 2, borderRadius: 13, overflow: 'hidden' },
  monument: { flex: 1 },
});
