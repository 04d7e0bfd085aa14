import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { useStyles } from './ThemeContext';

const LIST_PADDING = 14;

export function Card({ style, ...viewProps }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
}

/** A card of rows separated by hairlines, below an optional `picture` of width useCardWidth(). */
export function ListCard({ picture, children, style, ...viewProps }) {
  const styles = useStyles(createStyles);
  return (
    <Card style={[styles.listCard, style]} {...viewProps}>
      {picture && <View style={styles.picture}>{picture}</View>}
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const createStyles = ({ colors, radii }) => ({
  card: {
    padding: 16,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  listCard: { paddingVertical: 0, paddingHorizontal: LIST_PADDING },
  picture: { marginHorizontal: -LIST_PADDING },
  separator: { height: 1, backgroundColor: colors.hairline },
});
