import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressFeedback } from './PressFeedback';

/** `leading` and `trailing` are elements. A row with `onPress` is a button. */
export function ListRow({ title, subtitle, leading, trailing, hasChevron = true, ...props }) {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  if (!props.onPress) {
    return (
      <View style={styles.row} {...props}>
        {content}
      </View>
    );
  }
  return (
    <PressFeedback pressedScale={0.98} style={styles.row} {...props}>
      {content}
      {hasChevron && <Icon name="chevron-forward" size={16} color="textSecondary" />}
    </PressFeedback>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
