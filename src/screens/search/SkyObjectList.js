import { Keyboard, SectionList, View } from 'react-native';

import { SectionHeading } from '../../components/SectionHeading';
import { SkyObjectRow } from '../../components/SkyObjectRow';
import { SCREEN_PADDING } from '../../components/theme';
import { useStyles } from '../../components/ThemeContext';
import { findMatchingAlias } from '../../content/search/searchSkyObjects';

/** A virtualized list of `sections`, [{ key, title, data: object ids }], each drawn as one card. */
export function SkyObjectList({ sections, query, time, place, onSelect, header, emptyState }) {
  const styles = useStyles(createStyles);
  return (
    <SectionList
      key={query}
      sections={sections}
      keyExtractor={(objectId) => objectId}
      initialNumToRender={14}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderSectionHeader={({ section }) => (
        <SectionHeading style={styles.heading}>{section.title}</SectionHeading>
      )}
      renderItem={({ item, index, section }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === section.data.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <View style={styles.separator} />}
          <SkyObjectRow
            objectId={item}
            alias={findMatchingAlias(item, query)}
            time={time}
            place={place}
            onSelect={onSelect}
          />
        </View>
      )}
    />
  );
}

const createStyles = ({ colors, radii }) => ({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingBottom: 24 },
  heading: { marginTop: 16, marginBottom: 8 },
  row: {
    paddingHorizontal: 12,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  separator: { height: 1, backgroundColor: colors.hairline },
});
