import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SCREEN_PADDING } from '../../components/theme';
import { SavedViewList } from '../savedViews/SavedViewList';
import { NightList } from './NightList';
import { SiteList } from './SiteList';
import { StoryList } from './StoryList';

// Each section fills the screen below the segments and scrolls by itself.
const SECTIONS = {
  sites: SiteList,
  stories: StoryList,
  nights: NightList,
  saved: SavedViewList,
};

/** Route params: `section` is a key of SECTIONS. */
export function ExploreScreen({ navigation, route }) {
  const { t } = useTranslation('explore');
  const sectionName = route.params?.section ?? 'sites';
  const Section = SECTIONS[sectionName];

  return (
    <Screen title={t('common:tabs.Explore')} isScrollable={false}>
      <SegmentedControl
        label={t('sectionLabel')}
        options={Object.keys(SECTIONS).map((value) => ({ value, label: t(`sections.${value}`) }))}
        value={sectionName}
        onValueChange={(section) => navigation.setParams({ section })}
        style={styles.segments}
      />
      <Section />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: SCREEN_PADDING, marginBottom: 12 },
});
