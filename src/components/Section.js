import { StyleSheet, View } from 'react-native';

import { SectionHeading } from './SectionHeading';

export function Section({ title, children }) {
  return (
    <View>
      <SectionHeading>{title}</SectionHeading>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: 8 } });
