import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

export function SectionHeading({ children, style }) {
  return (
    <AppText
      role="heading"
      variant="overline"
      color="textSecondary"
      style={[styles.heading, style]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 8, marginBottom: 6, marginHorizontal: 4 },
});
