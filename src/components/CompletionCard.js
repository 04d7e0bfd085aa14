import { StyleSheet, View } from 'react-native';

import completionAnimation from '../../assets/lottie/generated/completion.json';
import { AppText } from './AppText';
import { Card } from './Card';
import { ThemedLottie } from './ThemedLottie';

/** `children` are the card's actions. */
export function CompletionCard({ title, message, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ThemedLottie animation={completionAnimation} size={64} isLooping={false} />
        <View style={styles.text}>
          <AppText role="heading" variant="subtitle">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
