import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';

/** The frame of a widget. Canvases run to its edges; controls go in a WidgetPanel. */
export function WidgetCard(viewProps) {
  return <Card style={styles.card} {...viewProps} />;
}

export function WidgetPanel({ style, ...viewProps }) {
  return <View style={[styles.panel, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { padding: 0, userSelect: 'none' },
  panel: { gap: 8, paddingHorizontal: 12, paddingVertical: 10 },
});
