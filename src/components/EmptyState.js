import { View, useWindowDimensions } from 'react-native';

import { clampValue } from '../astronomy';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { useStyles } from './ThemeContext';
import { useCardWidth } from './useCardWidth';

// The window height that a screen's bars, title, message and action need.
const TEXT_HEIGHT = 520;
const MAX_TEXT_WIDTH = 304;
const PICTURE_HEIGHT_RANGE = [150, 240];

/** An empty or failed state. `illustration` replaces `icon`; `children` are its actions. */
export function EmptyState({ icon, illustration, title, message, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.state}>
      {illustration ?? (
        <View style={styles.badge}>
          <Icon name={icon} size={30} color="accentText" />
        </View>
      )}
      <AppText role="heading" variant="subtitle" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

/** A card-wide `illustration`. `renderPicture({ width, height })` draws its content. */
export function IllustrationCard({ renderPicture }) {
  const styles = useStyles(createStyles);
  const width = useCardWidth();
  const height = clampValue(useWindowDimensions().height - TEXT_HEIGHT, ...PICTURE_HEIGHT_RANGE);
  return <Card style={styles.illustration}>{renderPicture({ width, height })}</Card>;
}

const createStyles = ({ colors }) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
  illustration: { padding: 0, marginBottom: 4 },
  message: { marginBottom: 6, maxWidth: MAX_TEXT_WIDTH },
  badge: {
    width: 72,
    height: 72,
    marginTop: 24,
    borderRadius: 36,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
