import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { PressFeedback } from './PressFeedback';
import { CARD_GAP } from './useCardWidth';

/** Lays PictureTiles out in two columns. */
export function TileGrid({ children }) {
  return <View style={styles.grid}>{children}</View>;
}

/** A half-width button: `picture`, useCardWidth(2) wide, above its text and any `children`. */
export function PictureTile({
  picture,
  title,
  caption,
  captionColor = 'textSecondary',
  children,
  ...pressableProps
}) {
  return (
    <PressFeedback
      aria-label={`${title}, ${caption}`}
      pressedScale={0.97}
      style={styles.tile}
      {...pressableProps}
    >
      <Card style={styles.card}>
        {picture}
        <View style={styles.text}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" color={captionColor}>
            {caption}
          </AppText>
          {children}
        </View>
      </Card>
    </PressFeedback>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  tile: { flexBasis: '40%', flexGrow: 1, maxWidth: '49%' },
  card: { flexGrow: 1, padding: 0 },
  text: { flexGrow: 1, paddingHorizontal: 12, paddingVertical: 10 },
});
